"""Derives `UsageDay` rows from draws and heating runs. Callers hold the heater's lock."""

from collections.abc import Iterable, Sequence
from datetime import UTC, date, time, timedelta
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
    list_hour_intervals,
)
from hotwell.usage.models import Draw, HeatingRun, UsageDay
from hotwell_adapter.reports import MAX_HEATING_RUN_HOURS, DrawKind

_MAX_UTC_OFFSET = timedelta(hours=14)


def rebuild_usage_days(heater: Heater, dates: Sequence[date]) -> None:
    """Recompute `dates` from their reports, so that the order of the reports has no effect."""
    window = get_days_interval(min(dates), max(dates), ZoneInfo("UTC"))
    start, end = window.start - _MAX_UTC_OFFSET, window.end + _MAX_UTC_OFFSET
    draws = db.session.scalars(
        select(Draw)
        .where(Draw.heater_id == heater.id, Draw.started_at.between(start, end))
        .order_by(Draw.started_at, Draw.id)
    ).all()
    earliest_run_start = start - timedelta(hours=MAX_HEATING_RUN_HOURS)
    runs = db.session.scalars(
        select(HeatingRun)
        .where(
            HeatingRun.heater_id == heater.id,
            HeatingRun.started_at.between(earliest_run_start, end),
        )
        .order_by(HeatingRun.started_at, HeatingRun.id)
    ).all()
    stored_days = load_usage_days(heater, min(dates), max(dates))
    for day in dates:
        usage_day = stored_days.get(day) or UsageDay(heater_id=heater.id, date=day)
        _sum_draws(usage_day, draws)
        _sum_heating_runs(usage_day, runs)
        db.session.add(usage_day)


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


def _sum_draws(usage_day: UsageDay, draws: Iterable[Draw]) -> None:
    hourly_litres = [0.0] * HOURS_PER_DAY
    bath_volumes = []
    for draw in draws:
        local_start = draw.started_at.astimezone(ZoneInfo(draw.timezone))
        if local_start.date() == usage_day.date:
            hourly_litres[local_start.hour] += draw.volume_l
            if draw.kind is DrawKind.BATH:
                bath_volumes.append(draw.volume_l)
    usage_day.hourly_litres = _round_preserving_sum(hourly_litres)
    usage_day.bath_l = round(sum(bath_volumes))
    usage_day.bath_count = len(bath_volumes)


def _sum_heating_runs(usage_day: UsageDay, runs: Iterable[HeatingRun]) -> None:
    hourly_minutes = [0.0] * HOURS_PER_DAY
    local_times: list[time] = []
    for run in runs:
        zone = ZoneInfo(run.timezone)
        run_interval = Interval(
            run.started_at.astimezone(UTC), (run.ended_at or run.started_at).astimezone(UTC)
        )
        part = find_overlap(run_interval, get_days_interval(usage_day.date, usage_day.date, zone))
        if part is None:
            continue
        local_times += [instant.astimezone(zone).time() for instant in part]
        for hour, hour_interval in enumerate(list_hour_intervals(usage_day.date, zone)):
            if overlap := find_overlap(part, hour_interval):
                hourly_minutes[hour] += (overlap.end - overlap.start) / timedelta(minutes=1)
    usage_day.hourly_heating_minutes = _round_preserving_sum(hourly_minutes)
    usage_day.heating_start = local_times[0] if local_times else None
    usage_day.heating_end = local_times[-1] if local_times else None


def _round_preserving_sum(values: list[float]) -> list[int]:
    """Round the running total, so that the results add up to the rounded sum of `values`."""
    totals = [round(total) for total in accumulate(values, initial=0.0)]
    return [current - previous for previous, current in pairwise(totals)]
