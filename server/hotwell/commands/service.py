from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from hotwell.adapters.service import get_adapter_room, lock_status
from hotwell.commands import lifecycle
from hotwell.commands.errors import CommandErrorCode
from hotwell.commands.models import Command, CommandOrigin, CommandState, FailReason
from hotwell.commands.refusals import check_command_allowed
from hotwell.commands.schemas import CommandQuery
from hotwell.database import db
from hotwell.errors import ConflictError, NotFoundError
from hotwell.heaters.models import Heater
from hotwell.services import get_now
from hotwell.sockets import emit_after_commit
from hotwell_adapter.commands import (
    BATH_COMMAND_TYPES,
    CommandMessage,
    CommandParams,
    CommandType,
    FillBathParams,
)
from hotwell_adapter.reports import NAMESPACE, Capability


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
    status = lock_status(heater.adapter_id)
    if command_id is not None and (existing := db.session.get(Command, command_id)) is not None:
        if existing.heater_id != heater.id:
            raise ConflictError(CommandErrorCode.COMMAND_ID_IN_USE, f"id={command_id} is in use")
        return existing
    check_command_allowed(heater, status, command_type, params)
    if command_type in BATH_COMMAND_TYPES:
        _resolve_open_bath_command(heater, command_type)
    if isinstance(params, FillBathParams):
        params = _drop_unsupported_values(heater, params)
    now = get_now()
    command = Command(
        id=command_id or uuid4(),
        heater_id=heater.id,
        user_id=user_id,
        origin=origin,
        type=command_type,
        params=params.model_dump(mode="json"),
        state=CommandState.PENDING,
        created_at=now,
        updated_at=now,
        deadline_at=now + lifecycle.ACCEPTANCE_TIMEOUT,
    )
    db.session.add(command)
    db.session.flush()
    lifecycle.publish_command(command)
    lifecycle.change_state(command, CommandState.SENT)
    message = CommandMessage(
        id=command.id, type=command.type, params=command.params, expires_at=command.deadline_at
    )
    emit_after_commit("command", message, get_adapter_room(heater.adapter_id), NAMESPACE)
    return command


def _resolve_open_bath_command(heater: Heater, new_type: CommandType) -> None:
    """A stop supersedes the bath command in flight; any other bath command is refused."""
    now = get_now()
    for command in lifecycle.list_open_commands(heater):
        if command.type not in BATH_COMMAND_TYPES or lifecycle.time_out_if_overdue(command, now):
            continue
        if new_type is not CommandType.STOP_BATH:
            raise ConflictError(
                CommandErrorCode.BATH_COMMAND_IN_FLIGHT, f"Command id={command.id} is in flight"
            )
        lifecycle.change_state(command, CommandState.FAILED, FailReason.SUPERSEDED)
    db.session.flush()


def _drop_unsupported_values(heater: Heater, params: FillBathParams) -> FillBathParams:
    return FillBathParams(
        temp_c=params.temp_c if heater.has_capability(Capability.SET_BATH_TEMPERATURE) else None,
        level=params.level if heater.has_capability(Capability.SET_BATH_LEVEL) else None,
    )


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
