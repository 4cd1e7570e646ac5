"""Writes or checks the files that are generated from the server's code."""

import json
from pathlib import Path

import click
from apiflask import APIFlask
from flask_migrate import check, upgrade

from dev.databases import create_temporary_database, get_database_url
from dev.settings import create_dev_settings
from hotwell.app import create_app
from hotwell.production import create_services

OPENAPI_PATH = Path(__file__).parent.parent / "openapi.json"


@click.group()
def main() -> None:
    pass


@main.command("write")
def write_openapi() -> None:
    """Write openapi.json."""
    OPENAPI_PATH.write_text(_render_openapi(_create_app(get_database_url())))


@main.command("check")
def check_files() -> None:
    """Fail if openapi.json or the migrations are stale."""
    with create_temporary_database() as database_url:
        app = _create_app(database_url)
        if OPENAPI_PATH.read_text() != _render_openapi(app):
            raise SystemExit("openapi.json is stale: run `npm run generate`")
        with app.app_context():
            upgrade()
            check()


def _create_app(database_url: str) -> APIFlask:
    return create_app(create_dev_settings(database_url), create_services())


def _render_openapi(app: APIFlask) -> str:
    with app.app_context():
        return json.dumps(app.spec, indent=2, sort_keys=True, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    main()
