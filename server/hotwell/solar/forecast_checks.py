"""The 18:00 job: claims due heaters, fetches without a transaction, then plans in batches."""

import logging
from collections import defaultdict
from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import TypeVar
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select, update

from hotwell.adapters.models import HeaterStatus
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.local_time import get_local_date
from hotwell.services import get_services
from hotwell.solar.evening_planning import PlanningInput, find_paused_heater_ids, finish_check
from hotwell.solar.forecast import Cell, DayForecast
from hotwell.solar.home_profile import load_usage_histories
from hotwell.solar.models import ForecastCheck, SolarPlan, StormReserve
from hotwell.solar.planning_time import get_tomorrow, is_planning_time

logger = logging.getLogger(__name__)

MAX_CELLS_PER_REQUEST = 50
MAX_HEATERS_PER_TRANSACTION = 50
# A claimed check that its process does not finish is due again after this time.
CLAIM_DURATION = timedelta(minutes=15)

Item = TypeVar("Item")
HeaterForecast = tuple[UUID, DayForecast | None]


def check_forecasts(now: datetime) -> None:
    for zone, heater_ids_by_cell in _claim_due_checks(now).items():
        for cells in _split_into_batches(list(heater_ids_by_cell), MAX_CELLS_PER_REQUEST):
            forecasts = _fetch_forecasts(cells, zone, now)
            heater_forecasts = [
                (heater_id, forecasts.get(cell))
                for cell in cells
                for heater_id in heater_ids_by_cell[cell]
            ]
            for batch in _split_into_batches(heater_forecasts, MAX_HEATERS_PER_TRANSACTION):
                _commit_checks(batch, zone, now)


def _split_into_batches(items: list[Item], size: int) -> Iterator[list[Item]]:
    return (items[index : index + size] for index in range(0, len(items), size))


def _claim_due_checks(now: datetime) -> dict[ZoneInfo, dict[Cell, list[UUID]]]:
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
    homes = select(Heater.id, Heater.timezone, Heater.home_lat, Heater.home_lon)
    rows = db.session.execute(homes.join(claimed, claimed.c.heater_id == Heater.id)).all()
    db.session.commit()
    heater_ids: dict[ZoneInfo, dict[Cell, list[UUID]]] = defaultdict(lambda: defaultdict(list))
    for heater_id, timezone, latitude, longitude in rows:
        if latitude is not None and longitude is not None:
            cell = Cell.from_coordinates(latitude, longitude)
            heater_ids[ZoneInfo(timezone)][cell].append(heater_id)
    return heater_ids


def _fetch_forecasts(cells: list[Cell], zone: ZoneInfo, now: datetime) -> dict[Cell, DayForecast]:
    if not is_planning_time(now, zone):
        return {}
    return get_services().forecast_source.fetch_forecasts(cells, get_tomorrow(now, zone), zone)


def _commit_checks(batch: list[HeaterForecast], zone: ZoneInfo, now: datetime) -> None:
    """A batch that fails is repeated heater by heater, so that one bad row stops no other."""
    forecasts = dict(batch)
    try:
        for planning_input in _lock_planning_inputs(list(forecasts), zone, now):
            finish_check(planning_input, forecasts[planning_input.heater.id], now)
        db.session.commit()
    except Exception:
        db.session.rollback()
        if len(batch) == 1:
            logger.exception("The forecast check failed for heater_id=%s", *forecasts)
            return
        for heater_forecast in batch:
            _commit_checks([heater_forecast], zone, now)


def _lock_planning_inputs(
    heater_ids: list[UUID], zone: ZoneInfo, now: datetime
) -> list[PlanningInput]:
    """Leave out a heater whose check was rescheduled or deleted by a change during the fetch."""
    statuses = (
        select(HeaterStatus)
        .join(Heater, Heater.adapter_id == HeaterStatus.adapter_id)
        .where(Heater.id.in_(heater_ids))
    )
    db.session.execute(statuses.order_by(HeaterStatus.adapter_id).with_for_update(of=HeaterStatus))
    rows = db.session.execute(
        statuses.add_columns(Heater, ForecastCheck, SolarPlan, StormReserve)
        .join(ForecastCheck, ForecastCheck.heater_id == Heater.id)
        .outerjoin(SolarPlan, SolarPlan.heater_id == Heater.id)
        .outerjoin(StormReserve, StormReserve.heater_id == Heater.id)
        .where(ForecastCheck.next_check_at == now + CLAIM_DURATION)
        .execution_options(populate_existing=True)
    ).all()
    histories = load_usage_histories(heater_ids, get_local_date(now, zone))
    paused_heater_ids = find_paused_heater_ids(
        {row.Heater: row.HeaterStatus for row in rows}, get_tomorrow(now, zone)
    )
    return [
        PlanningInput(
            heater=heater,
            status=status,
            check=check,
            plan=plan or SolarPlan(heater_id=heater.id),
            reserve=reserve,
            history=histories.get(heater.id, []),
            is_paused=heater.id in paused_heater_ids,
        )
        for status, heater, check, plan, reserve in rows
    ]
