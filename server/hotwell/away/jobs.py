"""The job that advances away periods, and the events that make one due."""

from datetime import datetime

from sqlalchemy import select

from hotwell.adapters.models import HeaterStatus
from hotwell.away.lifecycle import advance_period, publish_period_change
from hotwell.away.models import AwayPeriod
from hotwell.away.queries import find_active_period
from hotwell.commands.due_work import process_due_heaters
from hotwell.commands.models import Command, CommandOrigin
from hotwell.heaters.models import Heater
from hotwell.heaters.signals import StatusChange
from hotwell.services import get_now
from hotwell_adapter.reports import HeatingState


def advance_due_periods(now: datetime) -> None:
    due_heater_ids = select(AwayPeriod.heater_id).where(AwayPeriod.next_run_at <= now)
    process_due_heaters(due_heater_ids, _advance_active_period)


def _advance_active_period(heater: Heater, status: HeaterStatus, now: datetime) -> None:
    period = find_active_period(heater)
    if period is not None and period.next_run_at is not None and period.next_run_at <= now:
        advance_period(period, status, now)
        publish_period_change(heater.id)


def handle_command_finished(command: Command) -> None:
    if command.origin is CommandOrigin.AWAY:
        _mark_period_due(command.heater)


def handle_status_report(heater: Heater, change: StatusChange) -> None:
    previous_state, state = change.previous.heating_state, change.status.heating_state
    has_resumed = previous_state is not state and previous_state in (
        HeatingState.STOPPED_AWAY,
        None,
    )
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
