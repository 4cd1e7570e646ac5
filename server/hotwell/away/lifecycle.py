"""Moves an away period towards what the clock requires. Callers hold the heater's lock."""

from collections.abc import Iterable
from datetime import datetime
from uuid import UUID

from hotwell.away.models import AwayPeriod, AwayState
from hotwell.commands.batch import CommandBatch
from hotwell.commands.due_work import LockedHeaters
from hotwell.commands.models import OPEN_STATES, Command, CommandOrigin, CommandState, FailReason
from hotwell.errors import ConflictError
from hotwell.sockets import publish_resource_change
from hotwell_adapter.commands import AwayStopParams, CommandParams, CommandType
from hotwell_adapter.reports import HeatingState

# For a heater that is online but does not answer. A reconnection resets the count.
MAX_ATTEMPT_COUNT = 3

_RESUME_STATES = (AwayState.RESUMING, AwayState.RESUME_FAILED, AwayState.RESUMED)


def advance_periods(
    periods: Iterable[AwayPeriod],
    heaters: LockedHeaters,
    now: datetime,
    user_id: UUID | None = None,
) -> None:
    """`user_id` is the user whose request causes any command that this call sends."""
    batch = CommandBatch(heaters, CommandOrigin.AWAY, user_id)
    for period in periods:
        _advance_period(period, batch, now)
        for resource in ("away-period", "reservations"):
            publish_resource_change(period.heater_id, resource)
    batch.send_commands()


def _advance_period(period: AwayPeriod, batch: CommandBatch, now: datetime) -> None:
    if period.is_cancelled or now >= period.resumes_at or period.state in _RESUME_STATES:
        _resume_heating(period, batch)
        _schedule_end(period, now)
    elif now >= period.stops_at or period.state is not AwayState.SCHEDULED:
        _stop_heating(period, batch)
        period.next_run_at = period.resumes_at
    else:
        period.next_run_at = period.stops_at


def reset_attempts(period: AwayPeriod) -> None:
    if not _is_open(period.command):
        period.command = None
        period.attempt_count = 0


def _stop_heating(period: AwayPeriod, batch: CommandBatch) -> None:
    if period.command is not None and period.command.state is CommandState.DONE:
        period.state = AwayState.STOPPED
        return
    params = AwayStopParams(start=period.start, end=period.end)
    is_pending = _attempt_command(period, batch, CommandType.AWAY_STOP, params)
    period.state = AwayState.STOPPING if is_pending else AwayState.STOP_FAILED
    if period.command is not None:
        period.has_sent_stop = True


def _resume_heating(period: AwayPeriod, batch: CommandBatch) -> None:
    if period.state is AwayState.RESUMED:
        return
    period.state = AwayState.RESUMING
    # A stop in flight can still take effect, so its result comes first.
    if _is_open(period.command):
        return
    status = batch.heaters[period.heater]
    # A heater can hold an unconfirmed stop while it still reports heating, and stop later.
    may_stop_later = period.is_cancelled and _is_unconfirmed_stop(period.command)
    if may_stop_later and not status.online:
        return
    if period.command is not None and period.command.type is CommandType.AWAY_STOP:
        reset_attempts(period)
    is_running = status.online and status.heating_state not in (HeatingState.STOPPED_AWAY, None)
    if (is_running and not may_stop_later) or not period.has_sent_stop:
        period.state = AwayState.RESUMED
    elif not _attempt_command(period, batch, CommandType.CANCEL_AWAY, CommandParams()):
        period.state = AwayState.RESUME_FAILED


def _schedule_end(period: AwayPeriod, now: datetime) -> None:
    has_resumed = period.state is AwayState.RESUMED
    period.active = not (has_resumed and (period.is_cancelled or now >= period.ends_at))
    period.next_run_at = period.ends_at if has_resumed and period.active else None


def _attempt_command(
    period: AwayPeriod, batch: CommandBatch, command_type: CommandType, params: CommandParams
) -> bool:
    """Send the command if an attempt is due. Return False when it has finally failed."""
    if _is_open(period.command):
        return True
    if period.command is not None and not _is_unanswered(period.command):
        return False
    if not batch.heaters[period.heater].online:
        return True
    if period.attempt_count >= MAX_ATTEMPT_COUNT:
        return False
    try:
        period.command = batch.add_command(period.heater, command_type, params)
    except ConflictError:
        return False
    period.attempt_count += 1
    return True


def _is_open(command: Command | None) -> bool:
    return command is not None and command.state in OPEN_STATES


def _is_unconfirmed_stop(command: Command | None) -> bool:
    if command is None or command.type is not CommandType.AWAY_STOP:
        return False
    return _is_unanswered(command) or command.fail_reason is FailReason.NOT_CONFIRMED


def _is_unanswered(command: Command) -> bool:
    return (
        command.state is CommandState.EXPIRED
        or command.fail_reason is FailReason.HEATER_NOT_RESPONDING
    )
