"""State transitions of a command. Each runs under its heater's lock."""

from datetime import datetime, timedelta

from blinker import Signal
from sqlalchemy import bindparam, select

from hotwell.adapters.service import get_adapter_room
from hotwell.commands.confirmation import is_confirmed_by
from hotwell.commands.due_work import LockedHeaters, process_due_batches
from hotwell.commands.models import IS_OPEN, OPEN_STATES, Command, CommandState, FailReason
from hotwell.commands.schemas import CommandResponse
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.heaters.signals import StatusChange
from hotwell.services import get_now
from hotwell.sockets import emit_after_commit, publish_to_household
from hotwell_adapter.commands import CommandMessage
from hotwell_adapter.reports import NAMESPACE, CommandResult

ACCEPTANCE_TIMEOUT = timedelta(seconds=60)
CONFIRMATION_TIMEOUT = timedelta(seconds=60)

command_finished = Signal("Sent with the Command when it reaches a terminal state.")

# Built once, because it runs on every status report.
_OPEN_COMMANDS = (
    select(Command)
    .where(Command.heater_id.in_(bindparam("heater_ids", expanding=True)), IS_OPEN)
    .execution_options(populate_existing=True)
)


def list_open_commands(*heaters: Heater) -> list[Command]:
    heater_ids = [heater.id for heater in heaters]
    return list(db.session.scalars(_OPEN_COMMANDS, {"heater_ids": heater_ids}))


def publish_command(command: Command) -> None:
    publish_to_household(command.heater_id, "command", CommandResponse.model_validate(command))


def emit_to_adapter(command: Command) -> None:
    message = CommandMessage(
        id=command.id, type=command.type, params=command.params, expires_at=command.deadline_at
    )
    emit_after_commit("command", message, get_adapter_room(command.heater.adapter_id), NAMESPACE)


def change_state(command: Command, state: CommandState, reason: FailReason | None = None) -> None:
    command.state = state
    command.fail_reason = reason
    command.updated_at = get_now()
    publish_command(command)
    if state not in OPEN_STATES:
        command_finished.send(command)


def time_out_if_overdue(command: Command, now: datetime) -> bool:
    if command.deadline_at > now:
        return False
    if command.state is CommandState.ACCEPTED:
        change_state(command, CommandState.FAILED, FailReason.NOT_CONFIRMED)
    else:
        change_state(command, CommandState.EXPIRED)
    return True


def apply_command_result(heater: Heater, result: CommandResult) -> None:
    command = db.session.get(Command, result.id)
    if command is None or command.heater_id != heater.id or command.state is not CommandState.SENT:
        return
    now = get_now()
    if time_out_if_overdue(command, now):
        return
    if result.accepted:
        command.deadline_at = now + CONFIRMATION_TIMEOUT
        change_state(command, CommandState.ACCEPTED)
    else:
        change_state(command, CommandState.FAILED, FailReason(result.code or FailReason.REFUSED))


def confirm_commands(heater: Heater, change: StatusChange) -> None:
    now = get_now()
    for command in list_open_commands(heater):
        if command.state is not CommandState.ACCEPTED or time_out_if_overdue(command, now):
            continue
        if is_confirmed_by(command, change.status):
            change_state(command, CommandState.DONE)


def time_out_commands(now: datetime) -> None:
    overdue_heater_ids = select(Command.heater_id).where(IS_OPEN, Command.deadline_at <= now)
    process_due_batches(overdue_heater_ids, _time_out_batch)


def _time_out_batch(heaters: LockedHeaters, now: datetime) -> None:
    for command in list_open_commands(*heaters):
        time_out_if_overdue(command, now)
