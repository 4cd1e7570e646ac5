"""Applies the low-tank and top-up rules to status reports, under the heater's lock."""

from contextlib import suppress
from datetime import date, datetime

from sqlalchemy import select

from hotwell.adapters.models import HeaterStatus
from hotwell.adapters.service import lock_status
from hotwell.advice import top_up
from hotwell.advice.history import list_history_days, query_daily_bath_l
from hotwell.advice.models import TankMonitor
from hotwell.advice.tank_low import notify_tank_low
from hotwell.advice.usual_bath import calculate_usual_bath_l
from hotwell.away.queries import is_paused_for_away
from hotwell.commands.models import Command, CommandOrigin, CommandState
from hotwell.commands.service import send_command
from hotwell.database import db
from hotwell.errors import ConflictError
from hotwell.heaters.models import Heater
from hotwell.heaters.signals import StatusChange
from hotwell.services import get_now
from hotwell_adapter.commands import CommandType, ExtraHeatParams
from hotwell_adapter.reports import HeatingState

# A level that hovers around the threshold is one episode.
RECOVERY_MARGIN_L = 25


def check_reported_tank(heater: Heater, change: StatusChange) -> None:
    status = change.status
    previous = top_up.TankReading(change.previous.tank_remaining_l, change.previous.heating_state)
    # No top-up could be sent while the heater was offline.
    is_top_up_possible_again = heater.is_auto_extra_heat_enabled and not change.was_online
    if not is_top_up_possible_again and not top_up.is_check_due(previous, _get_reading(status)):
        return
    now = get_now().astimezone(heater.zone)
    monitor = _load_monitor(heater, status, now.date())
    # Reports of a rising level are skipped, so a recovery can show in `previous` alone.
    peak_l = max(previous.remaining_l or 0, status.tank_remaining_l or 0)
    if peak_l >= monitor.usual_bath_l + RECOVERY_MARGIN_L:
        monitor.is_low = False
    _notify_if_low(heater, status, monitor, now.date())
    if heater.is_auto_extra_heat_enabled:
        _top_up_if_needed(heater, status, monitor, now)


def check_tank_on_enabling(heater: Heater, changed_names: set[str]) -> None:
    if "is_auto_extra_heat_enabled" in changed_names and heater.is_auto_extra_heat_enabled:
        status = lock_status(heater.adapter_id)
        now = get_now().astimezone(heater.zone)
        monitor = _load_monitor(heater, status, now.date(), should_recalculate=True)
        _top_up_if_needed(heater, status, monitor, now)


def _get_reading(status: HeaterStatus) -> top_up.TankReading:
    return top_up.TankReading(status.tank_remaining_l, status.heating_state)


def _load_monitor(
    heater: Heater, status: HeaterStatus, today: date, *, should_recalculate: bool = False
) -> TankMonitor:
    """Usage history is read once per local day, and its costly hours only for top-ups."""
    monitor = db.session.get(TankMonitor, heater.id)
    if monitor is not None and monitor.calculated_on == today and not should_recalculate:
        return monitor
    daily_bath_l = query_daily_bath_l(heater, today)
    days = list_history_days(heater, today) if heater.is_auto_extra_heat_enabled else []
    monitor = monitor or TankMonitor(heater_id=heater.id, is_low=False)
    monitor.calculated_on = today
    monitor.usual_bath_l = calculate_usual_bath_l(daily_bath_l, status.bath_level)
    monitor.hourly_demand_l = top_up.calculate_hourly_demand_l([day.hourly_litres for day in days])
    db.session.add(monitor)
    return monitor


def _notify_if_low(heater: Heater, status: HeaterStatus, monitor: TankMonitor, today: date) -> None:
    remaining_l = status.tank_remaining_l
    if monitor.is_low or remaining_l is None or remaining_l >= monitor.usual_bath_l:
        return
    if status.heating_state is HeatingState.STOPPED_AWAY or is_paused_for_away(heater, today):
        return
    monitor.is_low = True
    notify_tank_low(heater, remaining_l, monitor.usual_bath_l)


def _top_up_if_needed(
    heater: Heater, status: HeaterStatus, monitor: TankMonitor, local_now: datetime
) -> None:
    amount = top_up.choose_top_up(
        _get_reading(status),
        monitor.hourly_demand_l[local_now.hour],
        monitor.usual_bath_l,
        heater.tank_capacity_l,
    )
    if amount is None or status.error_code or is_paused_for_away(heater, local_now.date()):
        return
    if not top_up.is_attempt_allowed(_list_attempts(heater), get_now()):
        return
    # An offline heater, or one without extra heating, is refused before a command exists.
    with suppress(ConflictError):
        params = ExtraHeatParams(amount=amount)
        send_command(heater, CommandType.EXTRA_HEAT, params, origin=CommandOrigin.AUTO_EXTRA_HEAT)


def _list_attempts(heater: Heater) -> list[top_up.TopUpAttempt]:
    rows = db.session.execute(
        select(Command.created_at, Command.state)
        .filter_by(heater_id=heater.id, origin=CommandOrigin.AUTO_EXTRA_HEAT)
        .order_by(Command.sequence.desc())
        .limit(top_up.MAX_ATTEMPT_COUNT)
    )
    return [top_up.TopUpAttempt(sent_at, state is CommandState.DONE) for sent_at, state in rows]
