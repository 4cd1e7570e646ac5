"""The job that advances away periods, and the events that make one due."""

from datetime import datetime

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from hotwell.away.lifecycle import advance_periods
from hotwell.away.models import AwayPeriod
from hotwell.away.queries import find_active_period
from hotwell.commands.due_work import LockedHeaters, process_due_batches
from hotwell.commands.models import Command, CommandOrigin
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.heaters.signals import StatusChange
from hotwell.services import get_now
from hotwell_adapter.reports import HeatingState


def advance_due_periods(now: datetime) -> None:
    due_heater_ids = select(AwayPeriod.heater_id).where(AwayPeriod.next_run_at <= now)
    process_due_batches(due_heater_ids, _advance_batch)


def _advance_batch(heaters: LockedHeaters, now: datetime) -> None:
    periods = db.session.scalars(
        select(AwayPeriod)
        .where(AwayPeriod.heater_id.in_([heater.id for heater in heaters]))
        .where(AwayPeriod.next_run_at <= now)
        .options(joinedload(AwayPeriod.command))
        .execution_options(populate_existing=True)
    )
    advance_periods(periods.all(), heaters, now)


def handle_command_finished(command: Command) -> None:
    if command.origin is CommandOrigin.AWAY:
        _mark_period_due(command.heater)


def handle_status_report(heater: Heater, change: StatusChange) -> None:
    previous_state, state = change.previous.heating_state, change.status.heating_state
    may_have_been_stopped = previous_state in (HeatingState.STOPPED_AWAY, None)
    has_resumed = may_have_been_stopped and state is not previous_state
    if change.was_online and not has_resumed:
        return
    period = _mark_period_due(heater)
    if period is not None and not change.was_online:
        period.attempt_count = 0


def handle_heater_update(heater: Heater, changed_names: set[str]) -> None:
    if "timezone" in changed_names:
        _mark_period_due(heater)


def _mark_period_due(heater: Heater) -> AwayPeriod | None:
    period = find_active_period(heater)
    if period is not None:
        period.next_run_at = get_now()
    return period
