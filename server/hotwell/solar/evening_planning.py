"""Decides what tomorrow's forecast means for one heater, under that heater's lock."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID

from hotwell.adapters.models import HeaterStatus
from hotwell.away.queries import group_away_dates
from hotwell.heaters.models import Heater
from hotwell.services import get_services
from hotwell.sockets import publish_resource_change
from hotwell.solar import planner, planning_time, plans
from hotwell.solar.forecast import DayForecast
from hotwell.solar.home_profile import UsageHistory, estimate_home_profile
from hotwell.solar.models import ForecastCheck, SolarPlan, StormReserve
from hotwell.solar.planner import PlanOutcome
from hotwell.solar.schemas import PLAN_RESOURCE, STORM_RESOURCE
from hotwell.solar.storm_reserve import end_reserve, start_reserve
from hotwell_adapter.reports import HeatingState


@dataclass(frozen=True)
class PlanningInput:
    heater: Heater
    status: HeaterStatus
    check: ForecastCheck
    plan: SolarPlan
    """Unsaved and empty if the heater has had none."""
    reserve: StormReserve | None
    history: UsageHistory
    is_paused: bool


def finish_check(home: PlanningInput, forecast: DayForecast | None, now: datetime) -> None:
    heater, check = home.heater, home.check
    check.next_check_at = planning_time.find_next_planning_time(now, heater.zone)
    publish_forecast_change(heater)
    is_configured = get_services().forecast_source.is_configured
    if not is_configured or not planning_time.is_planning_time(now, heater.zone):
        return
    _store_forecast(check, forecast, planning_time.get_tomorrow(now, heater.zone))
    forecast = check.forecast
    if home.is_paused:
        end_reserve(home.reserve, now)
    elif forecast is None:
        retry_at = planning_time.find_fetch_retry_time(now, heater.zone)
        check.next_check_at = retry_at or check.next_check_at
    elif _needs_reserve(heater, forecast):
        start_reserve(heater, home.reserve, now)
    if heater.has_solar:
        _plan_solar_heating(home, forecast, now)


def _store_forecast(check: ForecastCheck, forecast: DayForecast | None, day: date) -> None:
    """A failed fetch does not discard a forecast that was fetched earlier for the same `day`."""
    if forecast is not None or check.date != day:
        check.date = day
        check.forecast_values = forecast.model_dump() if forecast else None


def _needs_reserve(heater: Heater, forecast: DayForecast) -> bool:
    return heater.is_storm_reserve_enabled and planner.is_storm(forecast)


def _plan_solar_heating(home: PlanningInput, forecast: DayForecast | None, now: datetime) -> None:
    heater, plan = home.heater, home.plan
    if home.is_paused:
        plans.save_plan(plan, heater.zone, PlanOutcome.PAUSED_FOR_AWAY, now)
    elif forecast is None:
        plans.carry_over_plan(plan, heater.zone, now)
    elif _needs_reserve(heater, forecast):
        plans.save_plan(plan, heater.zone, PlanOutcome.STORM_RESERVE, now)
    elif (outcome := planner.classify_forecast(forecast)) is not PlanOutcome.SHIFTED:
        plans.save_plan(plan, heater.zone, outcome, now)
    else:
        profile = estimate_home_profile(heater, home.status, home.history, now)
        minutes = planner.calculate_shift_minutes(forecast, profile)
        start_hour = planner.choose_start_hour(forecast, minutes)
        plans.save_plan(plan, heater.zone, outcome, now, minutes, start_hour)


def find_paused_heater_ids(statuses: dict[Heater, HeaterStatus], tomorrow: date) -> set[UUID]:
    """Planning resumes on the evening of the return date, when heating has resumed."""
    today = tomorrow - timedelta(days=1)
    away_dates = group_away_dates(statuses, today, tomorrow)
    return {
        heater.id
        for heater, status in statuses.items()
        if tomorrow in away_dates[heater.id]
        or (today in away_dates[heater.id] and status.heating_state is HeatingState.STOPPED_AWAY)
    }


def publish_forecast_change(heater: Heater) -> None:
    publish_resource_change(heater.id, PLAN_RESOURCE)
    publish_resource_change(heater.id, STORM_RESOURCE)
