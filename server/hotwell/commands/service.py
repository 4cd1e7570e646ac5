from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from hotwell.adapters.service import lock_status
from hotwell.commands.batch import CommandBatch
from hotwell.commands.models import Command, CommandOrigin
from hotwell.commands.schemas import CommandQuery
from hotwell.database import db
from hotwell.errors import NotFoundError
from hotwell.heaters.models import Heater
from hotwell_adapter.commands import (
    CommandParams,
    CommandType,
)


def send_command(
    heater: Heater,
    command_type: CommandType,
    params: CommandParams,
    *,
    origin: CommandOrigin,
    user_id: UUID | None = None,
    command_id: UUID | None = None,
) -> Command:
    """Create a command that reaches the adapter on commit, or raise `ConflictError`."""
    heaters = {heater: lock_status(heater.adapter_id)}
    batch = CommandBatch(heaters, origin, user_id, [command_id] if command_id else [])
    command = batch.add_command(heater, command_type, params, command_id)
    batch.send_commands()
    return command


def get_command(heater: Heater, command_id: UUID) -> Command:
    command = db.session.get(Command, command_id)
    if command is None or command.heater_id != heater.id:
        raise NotFoundError(f"No command with id={command_id}")
    return command


def list_commands(heater: Heater, query: CommandQuery) -> list[Command]:
    """Return one page, newest first."""
    statement = (
        select(Command)
        .filter_by(heater_id=heater.id)
        .options(joinedload(Command.user))
        .order_by(Command.sequence.desc())
        .limit(query.limit)
    )
    if query.before is not None:
        statement = statement.where(Command.sequence < query.before)
    return list(db.session.scalars(statement))
