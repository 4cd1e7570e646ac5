"""The writers of a heater's `SolarPlan`. Callers hold the heater's lock."""

from datetime import date, datetime, timedelta

from hotwell.adapters.models import HeaterStatus
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.solar import planner
from hotwell.solar.forecast import DAYTIME_START_HOUR, DayForecast
from hotwell.solar.home_profile import estimate_home_profile
from hotwell.solar.models import SolarPlan
from hotwell.solar.planner import PlanOutcome
from hotwell.solar.planning_time import get_tomorrow


def find_plan(heater: Heater) -> SolarPlan | None:
    return db.session.get(SolarPlan, heater.id, populate_existing=True)


def plan_from_forecast(
    heater: Heater, status: HeaterStatus, forecast: DayForecast, now: datetime
) -> None:
    outcome = planner.classify_forecast(forecast)
    if outcome is not PlanOutcome.SHIFTED:
        keep_night_heating(heater, outcome, now)
        return
    minutes = planner.calculate_shift_minutes(forecast, estimate_home_profile(heater, status, now))
    _save_plan(heater, outcome, now, minutes, planner.choose_start_hour(forecast, minutes))


def keep_night_heating(heater: Heater, outcome: PlanOutcome, now: datetime) -> None:
    _save_plan(heater, outcome, now)


def carry_over_plan(heater: Heater, now: datetime, *, is_awaiting_forecast: bool) -> None:
    """Repeat today's shift tomorrow. It is sent only once the fetch is no longer retried."""
    previous = find_plan(heater)
    if previous is not None and _is_recent(previous, get_tomorrow(now, heater.zone)):
        minutes, start_hour = previous.planned_shift_minutes, previous.start_hour
        plan = _save_plan(heater, PlanOutcome.FORECAST_UNAVAILABLE, now, minutes, start_hour)
    else:
        plan = _save_plan(heater, PlanOutcome.FORECAST_UNAVAILABLE, now)
    plan.is_awaiting_forecast = is_awaiting_forecast
    if is_awaiting_forecast and plan.planned_shift_minutes > 0:
        plan.next_delivery_at = None


def _is_recent(plan: SolarPlan, tomorrow: date) -> bool:
    return plan.date >= tomorrow - timedelta(days=1)


def _save_plan(
    heater: Heater,
    outcome: PlanOutcome,
    now: datetime,
    minutes: int = 0,
    start_hour: int = DAYTIME_START_HOUR,
) -> SolarPlan:
    plan = find_plan(heater) or SolarPlan(heater_id=heater.id)
    values = (get_tomorrow(now, heater.zone), start_hour, minutes)
    if values != (plan.date, plan.start_hour, plan.planned_shift_minutes):
        plan.date, plan.start_hour, plan.planned_shift_minutes = values
        plan.applied_at = None
    plan.outcome = outcome
    plan.is_awaiting_forecast = False
    if plan.applied_at is None:
        plan.next_delivery_at = now
        plan.delivery_attempt_count = 0
    db.session.add(plan)
    return plan
