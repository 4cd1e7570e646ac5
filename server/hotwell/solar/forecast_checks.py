"""The 18:00 job: claims due heaters, fetches without a transaction, then plans each heater."""

import logging
from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update

from hotwell.adapters.models import HeaterStatus
from hotwell.adapters.service import lock_status
from hotwell.away.queries import list_away_dates
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.services import get_services
from hotwell.sockets import publish_resource_change
from hotwell.solar import planning_time, plans
from hotwell.solar.forecast import Cell, DayForecast
from hotwell.solar.models import ForecastCheck
from hotwell.solar.planner import PlanOutcome, is_storm
from hotwell.solar.schemas import PLAN_RESOURCE, STORM_RESOURCE
from hotwell.solar.storm_reserve import end_reserve, start_reserve
from hotwell_adapter.reports import HeatingState

logger = logging.getLogger(__name__)

MAX_CELLS_PER_REQUEST = 50
# A claimed check that its process does not finish is due again after this time.
CLAIM_DURATION = timedelta(minutes=15)


@dataclass(frozen=True)
class _Claim:
    heater_id: UUID
    adapter_id: str


_ClaimsByCell = dict[Cell, list[_Claim]]


def check_forecasts(now: datetime) -> None:
    for zone, claims_by_cell in _claim_due_checks(now).items():
        cells = list(claims_by_cell)
        for index in range(0, len(cells), MAX_CELLS_PER_REQUEST):
            batch = cells[index : index + MAX_CELLS_PER_REQUEST]
            forecasts = _fetch_forecasts(batch, zone, now)
            for cell in batch:
                for claim in claims_by_cell[cell]:
                    _commit_check(claim, forecasts.get(cell), now)


def _claim_due_checks(now: datetime) -> dict[ZoneInfo, _ClaimsByCell]:
    due_ids = (
        select(ForecastCheck.heater_id)
        .where(ForecastCheck.next_check_at <= now)
        .with_for_update(skip_locked=True)
    )
    claimed = (
        update(ForecastCheck)
        .where(ForecastCheck.heater_id.in_(due_ids))
        .values(next_check_at=now + CLAIM_DURATION)
        .returning(ForecastCheck.heater_id)
        .cte()
    )
    rows = db.session.execute(
        select(
            Heater.id, Heater.adapter_id, Heater.timezone, Heater.home_lat, Heater.home_lon
        ).join(claimed, claimed.c.heater_id == Heater.id)
    ).all()
    db.session.commit()
    claims: dict[ZoneInfo, _ClaimsByCell] = defaultdict(lambda: defaultdict(list))
    for heater_id, adapter_id, timezone, latitude, longitude in rows:
        if latitude is not None and longitude is not None:
            cell = Cell.from_coordinates(latitude, longitude)
            claims[ZoneInfo(timezone)][cell].append(_Claim(heater_id, adapter_id))
    return claims


def _fetch_forecasts(cells: list[Cell], zone: ZoneInfo, now: datetime) -> dict[Cell, DayForecast]:
    if not planning_time.is_planning_time(now, zone):
        return {}
    tomorrow = planning_time.get_tomorrow(now, zone)
    return get_services().forecast_source.fetch_forecasts(cells, tomorrow, zone)


def _commit_check(claim: _Claim, forecast: DayForecast | None, now: datetime) -> None:
    try:
        _finish_check(claim, forecast, now)
        db.session.commit()
    except Exception:
        db.session.rollback()
        logger.exception("The forecast check failed for heater_id=%s", claim.heater_id)


def _finish_check(claim: _Claim, forecast: DayForecast | None, now: datetime) -> None:
    status = lock_status(claim.adapter_id)
    row = db.session.execute(
        select(Heater, ForecastCheck)
        .join(ForecastCheck)
        .where(Heater.id == claim.heater_id, ForecastCheck.next_check_at == now + CLAIM_DURATION)
        .execution_options(populate_existing=True)
    ).first()
    # A setting that changed during the fetch has rescheduled or deleted the check.
    if row is None:
        return
    heater, check = row
    check.next_check_at = planning_time.find_next_planning_time(now, heater.zone)
    is_configured = get_services().forecast_source.is_configured
    if is_configured and planning_time.is_planning_time(now, heater.zone):
        _store_forecast(check, forecast, planning_time.get_tomorrow(now, heater.zone))
        _plan_tomorrow(heater, status, check, now)
    publish_forecast_change(heater)


def _store_forecast(check: ForecastCheck, forecast: DayForecast | None, day: date) -> None:
    """A failed fetch does not discard a forecast that was fetched earlier for the same `day`."""
    if forecast is not None or check.date != day:
        check.date = day
        check.forecast_values = forecast.model_dump() if forecast else None


def _plan_tomorrow(
    heater: Heater, status: HeaterStatus, check: ForecastCheck, now: datetime
) -> None:
    forecast = check.forecast
    if is_planning_paused(heater, status, now):
        end_reserve(heater, now)
        if heater.has_solar:
            plans.keep_night_heating(heater, PlanOutcome.PAUSED_FOR_AWAY, now)
    elif forecast is None:
        retry_at = planning_time.find_fetch_retry_time(now, heater.zone)
        check.next_check_at = retry_at or check.next_check_at
        if heater.has_solar:
            plans.carry_over_plan(heater, now, is_awaiting_forecast=retry_at is not None)
    elif heater.is_storm_reserve_enabled and is_storm(forecast):
        start_reserve(heater, now)
        if heater.has_solar:
            plans.keep_night_heating(heater, PlanOutcome.STORM_RESERVE, now)
    elif heater.has_solar:
        plans.plan_from_forecast(heater, status, forecast, now)


def is_planning_paused(heater: Heater, status: HeaterStatus, now: datetime) -> bool:
    """Planning resumes on the evening of the return date, when heating has resumed."""
    tomorrow = planning_time.get_tomorrow(now, heater.zone)
    is_stopped = status.heating_state is HeatingState.STOPPED_AWAY
    first = tomorrow - timedelta(days=1) if is_stopped else tomorrow
    return bool(list_away_dates(heater, first, tomorrow))


def publish_forecast_change(heater: Heater) -> None:
    publish_resource_change(heater.id, PLAN_RESOURCE)
    publish_resource_change(heater.id, STORM_RESOURCE)
