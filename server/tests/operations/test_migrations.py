"""Before each migration, every table that exists is given a row."""

from datetime import UTC, date, datetime, time
from decimal import Decimal
from uuid import UUID

import pytest
from alembic.migration import MigrationContext
from alembic.operations import Operations
from alembic.script import ScriptDirectory
from sqlalchemy import ARRAY, JSON, MetaData, create_engine, func, select

from dev.databases import create_temporary_database
from dev.settings import create_dev_settings
from hotwell.app import MIGRATIONS_DIRECTORY
from hotwell.database import db

# One value per type, so that every foreign key finds the row of its parent table.
SAMPLE_VALUES = {
    UUID: UUID(int=1),
    str: "sample",
    int: 1,
    float: 1.0,
    Decimal: Decimal(1),
    bool: True,
    bytes: b"sample",
    datetime: datetime(2027, 1, 11, tzinfo=UTC),
    date: date(2027, 1, 11),
    time: time(12),
}
REVISIONS = list(ScriptDirectory(str(MIGRATIONS_DIRECTORY)).walk_revisions())[::-1]


@pytest.fixture
def connection():
    with create_temporary_database() as database_url:
        engine = create_engine(create_dev_settings(database_url).database_url)
        with engine.connect() as connection:
            yield connection
        engine.dispose()


def reflect_tables(connection):
    metadata = MetaData()
    metadata.reflect(connection)
    return metadata.sorted_tables


def create_sample_value(column):
    if isinstance(column.type, ARRAY):
        return []
    if isinstance(column.type, JSON):
        return {}
    return "Asia/Tokyo" if column.name == "timezone" else SAMPLE_VALUES[column.type.python_type]


def populate_empty_tables(connection):
    for table in reflect_tables(connection):
        if not connection.scalar(select(func.count()).select_from(table)):
            row = {column.name: create_sample_value(column) for column in table.columns}
            connection.execute(table.insert().values(row))


def read_rows(connection):
    return {
        table.name: dict(row)
        for table in reflect_tables(connection)
        for row in connection.execute(table.select()).mappings()
    }


def run_migration(connection, migrate):
    with Operations.context(MigrationContext.configure(connection)):
        migrate()


def test_every_migration_keeps_the_rows_of_a_populated_database(connection):
    for revision in REVISIONS:
        rows_before = read_rows(connection)
        run_migration(connection, revision.module.upgrade)
        rows_after = read_rows(connection)
        for name, row in rows_before.items():
            assert row.items() <= rows_after[name].items(), f"{revision.revision} changed {name}"
        populate_empty_tables(connection)
    assert read_rows(connection).keys() == db.metadata.tables.keys()


def test_every_migration_of_a_populated_database_can_be_undone(connection):
    for revision in REVISIONS:
        run_migration(connection, revision.module.upgrade)
    populate_empty_tables(connection)
    for revision in reversed(REVISIONS):
        run_migration(connection, revision.module.downgrade)
    assert reflect_tables(connection) == []
