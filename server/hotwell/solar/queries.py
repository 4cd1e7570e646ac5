"""What the app shows of solar heating and storm reserve."""

from datetime import date, datetime

from hotwell.adapters.models import HeaterStatus
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.local_time import get_local_date
from hotwell.services import get_services
from hotwell.solar import planner
from hotwell.solar.evening_planning import find_paused_heater_ids
from hotwell.solar.models import ForecastCheck, StormReserve
from hotwell.solar.planning_time import get_tomorrow
from hotwell.solar.plans import find_plan
from hotwell.solar.schemas import (
    ForecastCheckState,
    SolarPlanResponse,
    StormPhase,
    StormReserveResponse,
)
from hotwell.solar.storm_reserve import find_reserve


def describe_solar_plan(heater: Heater, now: datetime) -> SolarPlanResponse:
    check = db.session.get(ForecastCheck, heater.id)
    plan = find_plan(heater)
    if plan is not None and _has_passed(plan.date, heater, now):
        plan = None
    forecast = check.forecast if check and plan and check.date == plan.date else None
    return SolarPlanResponse(
        **dict(_describe_check(heater, check, now)),
        date=plan.date if plan else None,
        outcome=plan.outcome if plan else None,
        forecast_solar_wm2=forecast.solar_wm2 if forecast else None,
        cloud_pct=forecast.cloud_pct if forecast else None,
        hourly_solar_wm2=forecast.hourly_solar_wm2 if forecast else None,
        planned_shift_minutes=plan.planned_shift_minutes if plan else 0,
        start_time=plan.shift.start_time if plan and plan.planned_shift_minutes else None,
        applied_at=plan.applied_at if plan else None,
        is_delivery_pending=plan is not None and plan.next_delivery_at is not None,
        is_awaiting_forecast=plan is not None and plan.is_awaiting_forecast,
    )


def describe_storm_reserve(heater: Heater, now: datetime) -> StormReserveResponse:
    check = db.session.get(ForecastCheck, heater.id)
    day = check.date if check and check.date and not _has_passed(check.date, heater, now) else None
    forecast = check.forecast if check and day else None
    reserve = find_reserve(heater)
    return StormReserveResponse(
        **dict(_describe_check(heater, check, now)),
        date=day,
        max_gust_kmh=forecast.max_gust_kmh if forecast else None,
        precipitation_mm=forecast.precipitation_mm if forecast else None,
        is_storm_forecast=forecast is not None and planner.is_storm(forecast),
        phase=_get_phase(reserve, now) if reserve else None,
        previous_mode=reserve.previous_mode if reserve else None,
        ends_at=reserve.ends_at if reserve else None,
        storm_gust_kmh=planner.STORM_GUST_KMH,
        storm_precipitation_mm=planner.STORM_PRECIPITATION_MM,
    )


def _describe_check(
    heater: Heater, check: ForecastCheck | None, now: datetime
) -> ForecastCheckState:
    status = db.session.get_one(HeaterStatus, heater.adapter_id)
    paused_heater_ids = find_paused_heater_ids({heater: status}, get_tomorrow(now, heater.zone))
    return ForecastCheckState(
        is_forecast_configured=get_services().forecast_source.is_configured,
        is_paused_for_away=heater.id in paused_heater_ids,
        next_check_at=check.next_check_at if check else None,
    )


def _has_passed(day: date, heater: Heater, now: datetime) -> bool:
    return day < get_local_date(now, heater.zone)


def _get_phase(reserve: StormReserve, now: datetime) -> StormPhase | None:
    if now >= reserve.ends_at:
        return StormPhase.RESTORING if reserve.previous_mode else None
    return StormPhase.FILLING if reserve.applied_at else StormPhase.PENDING
