"""Derives `UsageDay` rows from draws and heating runs. Callers hold the heater's lock."""

from collections import defaultdict
from collections.abc import Sequence
from datetime import date, time, timedelta
from itertools import accumulate, pairwise
from zoneinfo import ZoneInfo

from sqlalchemy import select

from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.usage.local_days import (
    HOURS_PER_DAY,
    Interval,
    find_overlap,
    get_days_interval,
    list_dates,
    list_hour_intervals,
    split_into_days,
)
from hotwell.usage.models import Draw, HeatingRun, UsageDay
from hotwell_adapter.reports import MAX_HEATING_RUN_HOURS, DrawKind

_MAX_UTC_OFFSET = timedelta(hours=14)


def rebuild_usage_days(heater: Heater, first: date, last: date) -> None:
    """Recompute the days with reports, so that the order of the reports has no effect."""
    draws_by_date = defaultdict(list)
    for draw in _load_draws(heater, first, last):
        draws_by_date[draw.local_start.date()].append(draw)
    runs_by_date = defaultdict(list)
    for run in load_heating_runs(heater, first, last):
        for day in split_into_days(run.interval, run.zone):
            runs_by_date[day].append(run)
    stored_days = load_usage_days(heater, first, last)
    for day in list_dates(first, last):
        if day in draws_by_date or day in runs_by_date:
            usage_day = stored_days.get(day) or UsageDay(heater_id=heater.id, date=day)
            _sum_draws(usage_day, draws_by_date[day])
            _sum_heating_runs(usage_day, runs_by_date[day])
            db.session.add(usage_day)


def load_heating_runs(heater: Heater, first: date, last: date) -> Sequence[HeatingRun]:
    """Return at least the runs that touch the dates from `first` to `last`, oldest first."""
    start, end = _get_interval_in_any_zone(first, last)
    start -= timedelta(hours=MAX_HEATING_RUN_HOURS)
    return db.session.scalars(
        select(HeatingRun)
        .where(HeatingRun.heater_id == heater.id, HeatingRun.started_at.between(start, end))
        .order_by(HeatingRun.started_at, HeatingRun.id)
    ).all()


def load_usage_days(heater: Heater, first: date, last: date) -> dict[date, UsageDay]:
    query = select(UsageDay).where(
        UsageDay.heater_id == heater.id, UsageDay.date.between(first, last)
    )
    return {usage_day.date: usage_day for usage_day in db.session.scalars(query)}


def create_empty_usage_day(heater: Heater, day: date) -> UsageDay:
    usage_day = UsageDay(heater_id=heater.id, date=day)
    _sum_draws(usage_day, [])
    _sum_heating_runs(usage_day, [])
    return usage_day


def _load_draws(heater: Heater, first: date, last: date) -> Sequence[Draw]:
    start, end = _get_interval_in_any_zone(first, last)
    return db.session.scalars(
        select(Draw)
        .where(Draw.heater_id == heater.id, Draw.started_at.between(start, end))
        .order_by(Draw.started_at, Draw.id)
    ).all()


def _get_interval_in_any_zone(first: date, last: date) -> Interval:
    start, end = get_days_interval(first, last, ZoneInfo("UTC"))
    return Interval(start - _MAX_UTC_OFFSET, end + _MAX_UTC_OFFSET)


def _sum_draws(usage_day: UsageDay, draws: Sequence[Draw]) -> None:
    hourly_litres = [0.0] * HOURS_PER_DAY
    for draw in draws:
        hourly_litres[draw.local_start.hour] += draw.volume_l
    bath_volumes = [draw.volume_l for draw in draws if draw.kind is DrawKind.BATH]
    usage_day.hourly_litres = _round_preserving_sum(hourly_litres)
    usage_day.bath_l = round(sum(bath_volumes))
    usage_day.bath_count = len(bath_volumes)


def _sum_heating_runs(usage_day: UsageDay, runs: Sequence[HeatingRun]) -> None:
    hourly_minutes = [0.0] * HOURS_PER_DAY
    local_times: list[time] = []
    for run in runs:
        for hour, hour_interval in enumerate(list_hour_intervals(usage_day.date, run.zone)):
            if overlap := find_overlap(run.interval, hour_interval):
                hourly_minutes[hour] += overlap.duration / timedelta(minutes=1)
                local_times += [instant.astimezone(run.zone).time() for instant in overlap]
    usage_day.hourly_heating_minutes = _round_preserving_sum(hourly_minutes)
    usage_day.heating_start = local_times[0] if local_times else None
    usage_day.heating_end = local_times[-1] if local_times else None


def _round_preserving_sum(values: list[float]) -> list[int]:
    """Round the running total, so that the results add up to the rounded sum of `values`."""
    totals = [round(total) for total in accumulate(values, initial=0.0)]
    return [current - previous for previous, current in pairwise(totals)]
