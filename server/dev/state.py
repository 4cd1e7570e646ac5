"""The development server's own state, in the `dev` schema of the database that it belongs to."""

from sqlalchemy import Column, Engine, MetaData, Table, Text, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.schema import CreateSchema

_TABLE = Table(
    "state",
    MetaData(schema="dev"),
    Column("key", Text, primary_key=True),
    Column("value", Text, nullable=False),
)


class StateStore:
    def __init__(self, engine: Engine) -> None:
        self._engine = engine
        with engine.begin() as connection:
            connection.execute(CreateSchema("dev", if_not_exists=True))
            _TABLE.create(connection, checkfirst=True)

    def read_values(self, key_prefix: str) -> list[str]:
        query = select(_TABLE.c.value).where(_TABLE.c.key.startswith(key_prefix))
        with self._engine.connect() as connection:
            return list(connection.scalars(query.order_by(_TABLE.c.key)))

    def write_value(self, key: str, value: str) -> None:
        statement = insert(_TABLE).values(key=key, value=value)
        with self._engine.begin() as connection:
            connection.execute(
                statement.on_conflict_do_update(index_elements=["key"], set_={"value": value})
            )
