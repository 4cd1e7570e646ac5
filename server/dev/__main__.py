from gevent import monkey

monkey.patch_all()

import errno
import logging
from contextlib import ExitStack

import click
import psycopg
from sqlalchemy.exc import ArgumentError

from dev.databases import create_database_if_absent, create_temporary_database, get_database_url
from dev.server import run_server


@click.command()
@click.option("--host", envvar="HOST", default="127.0.0.1")
@click.option("--port", envvar="PORT", default=5050, help="0 selects a free port.")
@click.option("--seed/--no-seed", "should_seed", default=True, help="Add the sample household.")
@click.option("--temporary-database", is_flag=True, help="Use a new database and drop it on exit.")
def main(host: str, port: int, should_seed: bool, temporary_database: bool) -> None:
    """Run the development server on the database of DATABASE_URL."""
    logging.basicConfig(level=logging.WARNING, format="%(levelname)s %(name)s: %(message)s")
    # APScheduler warns on every tick that finds its job still running.
    logging.getLogger("apscheduler").setLevel(logging.ERROR)
    with ExitStack() as stack:
        database_url = get_database_url()
        try:
            if temporary_database:
                database_url = stack.enter_context(create_temporary_database())
            create_database_if_absent(database_url)
        except (psycopg.Error, ArgumentError) as error:
            raise SystemExit(
                "Cannot use PostgreSQL: start it, or set DATABASE_URL to a server on which you "
                f"may create databases ({str(error).splitlines()[0]})"
            ) from None
        try:
            run_server(database_url, host, port, should_seed=should_seed)
        except OSError as error:
            if error.errno != errno.EADDRINUSE:
                raise
            raise SystemExit(f"Port {port} is in use: stop its process, or set PORT") from None


main()
