"""Starts each reservation's fill once, or records why it was skipped."""

from datetime import datetime, timedelta
from uuid import uuid5

from sqlalchemy import select

from hotwell.adapters.models import HeaterStatus
from hotwell.adapters.status import SILENCE_TIMEOUT
from hotwell.away.queries import is_paused_for_away
from hotwell.commands.due_work import process_due_heaters
from hotwell.commands.errors import CommandErrorCode
from hotwell.commands.models import Command, CommandOrigin, CommandState, FailReason
from hotwell.commands.service import send_command
from hotwell.database import db
from hotwell.errors import ConflictError, ErrorCode
from hotwell.heaters.models import Heater
from hotwell.local_time import get_local_date
from hotwell.reservations.models import Reservation, SkipReason
from hotwell.reservations.schedule import schedule_next_run
from hotwell.reservations.service import list_reservations, publish_reservations_change
from hotwell.reservations.skip_notification import notify_skip
from hotwell_adapter.commands import CommandType, FillBathParams
from hotwell_adapter.reports import BathState, HeatingState

# How long after its ready time a fill may still start.
MAX_START_DELAY = timedelta(minutes=15)
OFFLINE_RETRY_INTERVAL = timedelta(seconds=30)

_REASONS_BY_BATH_STATE = {
    None: SkipReason.BATH_STATE_UNKNOWN,
    BathState.ERROR: SkipReason.HEATER_FAULT,
}
_REASONS_BY_ERROR_CODE: dict[ErrorCode, SkipReason] = {
    CommandErrorCode.BATH_COMMAND_IN_FLIGHT: SkipReason.BATH_IN_USE,
    CommandErrorCode.NOT_ENOUGH_HOT_WATER: SkipReason.NOT_ENOUGH_HOT_WATER,
}
_REASONS_BY_FAIL_REASON = {
    None: SkipReason.NOT_CONFIRMED,
    FailReason.NOT_CONFIRMED: SkipReason.NOT_CONFIRMED,
    FailReason.HEATER_FAULT: SkipReason.HEATER_FAULT,
    FailReason.HEATER_NOT_RESPONDING: SkipReason.HEATER_OFFLINE,
    FailReason.NOT_ENOUGH_HOT_WATER: SkipReason.NOT_ENOUGH_HOT_WATER,
    FailReason.SUPERSEDED: SkipReason.CANCELLED,
}


def run_due_reservations(now: datetime) -> None:
    due_heater_ids = select(Reservation.heater_id).where(Reservation.next_run_at <= now)
    process_due_heaters(due_heater_ids, _run_heater_reservations)


def _run_heater_reservations(heater: Heater, status: HeaterStatus, now: datetime) -> None:
    for reservation in list_reservations(heater):
        ready_at, run_at = reservation.next_ready_at, reservation.next_run_at
        if ready_at is not None and run_at is not None and run_at <= now:
            _run_reservation(reservation, status, ready_at, now)


def _run_reservation(
    reservation: Reservation, status: HeaterStatus, ready_at: datetime, now: datetime
) -> None:
    heater = reservation.heater
    is_paused = is_paused_for_away(heater, get_local_date(ready_at, heater.zone))
    reason = SkipReason.AWAY if is_paused else _find_skip_reason(status, ready_at, now)
    if reason is SkipReason.HEATER_OFFLINE and now <= ready_at + MAX_START_DELAY:
        reservation.next_run_at = now + OFFLINE_RETRY_INTERVAL
        return
    reservation.last_ready_at = ready_at
    reservation.last_command_id = reservation.last_skip_reason = None
    reason = reason or _send_fill(reservation, ready_at)
    # The household expects a daily reservation to pause, so that is not reported.
    if reason is not None and not (is_paused and reservation.repeat_daily):
        _record_skip(reservation, reason)
    reservation.enabled = reservation.repeat_daily
    schedule_next_run(reservation, max(ready_at, now - MAX_START_DELAY))
    publish_reservations_change(heater.id)


def _find_skip_reason(status: HeaterStatus, ready_at: datetime, now: datetime) -> SkipReason | None:
    # After a crash `online` is still true, although no adapter has reconnected.
    if not status.online or now - (status.reported_at or now) >= SILENCE_TIMEOUT:
        return SkipReason.HEATER_OFFLINE
    if now > ready_at + MAX_START_DELAY:
        return SkipReason.TOO_LATE
    if status.heating_state is HeatingState.STOPPED_AWAY:
        return SkipReason.AWAY
    if status.bath_state is not BathState.OFF:
        return _REASONS_BY_BATH_STATE.get(status.bath_state, SkipReason.BATH_IN_USE)
    return None


def _send_fill(reservation: Reservation, ready_at: datetime) -> SkipReason | None:
    """The command's ID is the unique key of the reservation and its scheduled instant."""
    try:
        command = send_command(
            reservation.heater,
            CommandType.FILL_BATH,
            FillBathParams(temp_c=reservation.temp_c, level=reservation.level),
            origin=CommandOrigin.RESERVATION,
            command_id=uuid5(reservation.id, str(ready_at.timestamp())),
        )
    except ConflictError as error:
        return _REASONS_BY_ERROR_CODE.get(error.code, SkipReason.REFUSED)
    reservation.last_command_id = command.id
    return None


def handle_command_finished(command: Command) -> None:
    if command.origin is not CommandOrigin.RESERVATION or command.state is CommandState.DONE:
        return
    reservation = db.session.scalar(select(Reservation).filter_by(last_command_id=command.id))
    if reservation is not None:
        reason = _REASONS_BY_FAIL_REASON.get(command.fail_reason, SkipReason.REFUSED)
        _record_skip(reservation, reason)
        publish_reservations_change(command.heater_id)


def _record_skip(reservation: Reservation, reason: SkipReason) -> None:
    reservation.last_skip_reason = reason
    notify_skip(reservation, reason)
