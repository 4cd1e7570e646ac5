"""Creates and drops databases on the PostgreSQL server that an address names."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import make_url

DEFAULT_DATABASE_URL = "postgresql:///hotwell_dev"


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def create_database_if_absent(database_url: str) -> None:
    name = make_url(database_url).database or ""
    with _connect_to_server(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))


@contextmanager
def create_temporary_database() -> Iterator[str]:
    """Yield the address of an empty database on the server of `DATABASE_URL`."""
    name = f"hotwell_test_{uuid4().hex[:12]}"
    database_url = _replace_database(get_database_url(), name)
    create_database_if_absent(database_url)
    try:
        yield database_url
    finally:
        with _connect_to_server(database_url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name))
            )


def _replace_database(database_url: str, name: str) -> str:
    url = make_url(database_url).set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def _connect_to_server(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        _replace_database(database_url, "postgres"), autocommit=True, connect_timeout=5
    )
