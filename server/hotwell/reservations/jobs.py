"""Starts each reservation's fill once, or records why it was skipped."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID, uuid5

from sqlalchemy import select

from hotwell.adapters.models import HeaterStatus
from hotwell.adapters.status import SILENCE_TIMEOUT
from hotwell.away.queries import group_away_dates
from hotwell.commands.batch import CommandBatch
from hotwell.commands.due_work import LockedHeaters, process_due_batches
from hotwell.commands.errors import CommandErrorCode
from hotwell.commands.models import Command, CommandOrigin, CommandState, FailReason
from hotwell.database import db
from hotwell.errors import ConflictError, ErrorCode
from hotwell.local_time import get_local_date
from hotwell.notifications.service import Notification, notify_household, notify_households
from hotwell.reservations.models import Reservation, SkipReason
from hotwell.reservations.schedule import schedule_next_run
from hotwell.reservations.service import publish_reservations_change
from hotwell.reservations.skip_notification import build_skip_notification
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


@dataclass(frozen=True)
class _Run:
    reservation: Reservation
    ready_at: datetime

    @property
    def local_date(self) -> date:
        return get_local_date(self.ready_at, self.reservation.heater.zone)

    @property
    def command_id(self) -> UUID:
        """The unique key of the reservation and its scheduled instant."""
        return uuid5(self.reservation.id, str(self.ready_at.timestamp()))


def run_due_reservations(now: datetime) -> None:
    due_heater_ids = select(Reservation.heater_id).where(Reservation.next_run_at <= now)
    process_due_batches(due_heater_ids, _run_batch)


def _run_batch(heaters: LockedHeaters, now: datetime) -> None:
    runs = _list_due_runs(heaters, now)
    if not runs:
        return
    dates = [run.local_date for run in runs]
    away_dates = group_away_dates(heaters, min(dates), max(dates))
    command_ids = [run.command_id for run in runs]
    batch = CommandBatch(heaters, CommandOrigin.RESERVATION, command_ids=command_ids)
    notifications = []
    for run in runs:
        is_paused = run.local_date in away_dates[run.reservation.heater_id]
        if reason := _attempt_run(run, batch, now, is_paused=is_paused):
            notifications.append(_record_skip(run.reservation, reason))
    batch.send_commands()
    if notifications:
        notify_households(notifications)


def _list_due_runs(heaters: LockedHeaters, now: datetime) -> list[_Run]:
    reservations = db.session.scalars(
        select(Reservation)
        .where(Reservation.heater_id.in_([heater.id for heater in heaters]))
        .where(Reservation.next_run_at <= now)
        .order_by(Reservation.next_ready_at, Reservation.id)
        .execution_options(populate_existing=True)
    )
    return [_Run(item, item.next_ready_at) for item in reservations if item.next_ready_at]


def _attempt_run(
    run: _Run, batch: CommandBatch, now: datetime, *, is_paused: bool
) -> SkipReason | None:
    """Fill, skip, or wait for an offline heater. Return the reason to report, if any."""
    reservation = run.reservation
    status = batch.heaters[reservation.heater]
    reason = SkipReason.AWAY if is_paused else _find_skip_reason(status, run.ready_at, now)
    if reason is SkipReason.HEATER_OFFLINE and now <= run.ready_at + MAX_START_DELAY:
        reservation.next_run_at = now + OFFLINE_RETRY_INTERVAL
        return None
    reservation.last_ready_at = run.ready_at
    reservation.last_command = reservation.last_skip_reason = None
    reason = reason or _add_fill(run, batch)
    reservation.enabled = reservation.repeat_daily
    schedule_next_run(reservation, max(run.ready_at, now - MAX_START_DELAY))
    publish_reservations_change(reservation.heater_id)
    # The household expects a daily reservation to pause, so that is not reported.
    return None if is_paused and reservation.repeat_daily else reason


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


def _add_fill(run: _Run, batch: CommandBatch) -> SkipReason | None:
    reservation = run.reservation
    params = FillBathParams(temp_c=reservation.temp_c, level=reservation.level)
    try:
        reservation.last_command = batch.add_command(
            reservation.heater, CommandType.FILL_BATH, params, run.command_id
        )
    except ConflictError as error:
        return _REASONS_BY_ERROR_CODE.get(error.code, SkipReason.REFUSED)
    return None


def handle_command_finished(command: Command) -> None:
    if command.origin is not CommandOrigin.RESERVATION or command.state is CommandState.DONE:
        return
    reservation = db.session.scalar(select(Reservation).filter_by(last_command_id=command.id))
    if reservation is not None:
        reason = _REASONS_BY_FAIL_REASON.get(command.fail_reason, SkipReason.REFUSED)
        notify_household(_record_skip(reservation, reason))
        publish_reservations_change(command.heater_id)


def _record_skip(reservation: Reservation, reason: SkipReason) -> Notification:
    reservation.last_skip_reason = reason
    return build_skip_notification(reservation, reason)
