"""The writers of a heater's `SolarPlan`. Callers hold the heater's lock."""

from datetime import datetime
from zoneinfo import ZoneInfo

from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.local_time import get_local_date
from hotwell.solar.forecast import DAYTIME_START_HOUR
from hotwell.solar.models import SolarPlan
from hotwell.solar.planner import PlanOutcome
from hotwell.solar.planning_time import find_fetch_retry_time, get_tomorrow


def find_plan(heater: Heater) -> SolarPlan | None:
    return db.session.get(SolarPlan, heater.id)


def save_plan(
    plan: SolarPlan,
    zone: ZoneInfo,
    outcome: PlanOutcome,
    now: datetime,
    minutes: int = 0,
    start_hour: int = DAYTIME_START_HOUR,
) -> None:
    """Make `plan` tomorrow's. It is due for delivery unless the heater has confirmed that shift."""
    values = (get_tomorrow(now, zone), start_hour, minutes)
    if values != (plan.date, plan.start_hour, plan.planned_shift_minutes):
        plan.date, plan.start_hour, plan.planned_shift_minutes = values
        plan.applied_at = None
    plan.outcome = outcome
    plan.is_awaiting_forecast = False
    if plan.applied_at is None:
        plan.next_delivery_at = now
        plan.delivery_attempt_count = 0
    db.session.add(plan)


def carry_over_plan(plan: SolarPlan, zone: ZoneInfo, now: datetime) -> None:
    """Repeat today's shift tomorrow. It is sent only once the fetch is no longer retried."""
    outcome = PlanOutcome.FORECAST_UNAVAILABLE
    if plan.planned_shift_minutes and plan.date >= get_local_date(now, zone):
        save_plan(plan, zone, outcome, now, plan.planned_shift_minutes, plan.start_hour)
    else:
        save_plan(plan, zone, outcome, now)
    plan.is_awaiting_forecast = find_fetch_retry_time(now, zone) is not None
    if plan.is_awaiting_forecast and plan.planned_shift_minutes > 0:
        plan.next_delivery_at = None


def cancel_plan(heater: Heater, now: datetime) -> None:
    if (plan := find_plan(heater)) is not None:
        save_plan(plan, heater.zone, PlanOutcome.OFF, now)
