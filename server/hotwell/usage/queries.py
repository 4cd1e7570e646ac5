"""A heater's usage by local day, for every feature that reads it."""

from dataclasses import dataclass
from datetime import date, time

from hotwell.away.queries import list_away_dates
from hotwell.heaters.models import Heater
from hotwell.usage.aggregation import create_empty_usage_day, load_usage_days
from hotwell.usage.coverage import list_missing_hours, list_online_intervals
from hotwell.usage.local_days import HOURS_PER_DAY, get_days_interval, list_dates
from hotwell.usage.models import UsageDay

# A router that is switched off overnight still leaves a day fit for averages.
MAX_MISSING_HOURS = 8


@dataclass(frozen=True)
class DailyUsage:
    date: date
    hot_water_l: int | None
    """Tank litres; None for a gap: a day with no readings and no reports."""
    heating_minutes: int | None
    heating_start: time | None
    heating_end: time | None
    bath_l: int
    bath_count: int
    is_away: bool
    hourly_litres: list[int]
    hourly_heating_minutes: list[int]
    missing_hours: list[int]
    """Local hours with no readings and no reports: offline, before the link, or still to come."""
    is_fully_measured: bool
    """False if `hot_water_l` can be far below the real use, as after a long power cut."""


def list_daily_usage(heater: Heater, first: date, last: date) -> list[DailyUsage]:
    """Return one item for each local date from `first` to `last`, inclusive."""
    away_dates = list_away_dates(heater, first, last)
    return [
        _describe_day(day, offline_hours, is_away=day.date in away_dates)
        for day, offline_hours in list_days_with_offline_hours(heater, first, last)
    ]


def list_days_with_offline_hours(
    heater: Heater, first: date, last: date
) -> list[tuple[UsageDay, list[int]]]:
    """Return each date's stored row, or an empty unsaved one, with its hours without readings."""
    stored_days = load_usage_days(heater, first, last)
    online_intervals = list_online_intervals(heater, get_days_interval(first, last, heater.zone))
    results = []
    for local_date in list_dates(first, last):
        day = stored_days.get(local_date) or create_empty_usage_day(heater, local_date)
        offline_hours = day.missing_hours
        if offline_hours is None:
            offline_hours = list_missing_hours(local_date, heater.zone, online_intervals)
        results.append((day, offline_hours))
    return results


def _describe_day(day: UsageDay, offline_hours: list[int], *, is_away: bool) -> DailyUsage:
    # An adapter that loses only its network keeps measuring, and delivers the reports afterwards.
    has_buffered_draws = any(day.hourly_litres[hour] for hour in offline_hours)
    missing_hours = [
        hour
        for hour in offline_hours
        if day.hourly_litres[hour] == 0 and day.hourly_heating_minutes[hour] == 0
    ]
    is_gap = len(missing_hours) == HOURS_PER_DAY
    return DailyUsage(
        date=day.date,
        hot_water_l=None if is_gap else day.hot_water_l,
        heating_minutes=None if is_gap else day.heating_minutes,
        heating_start=day.heating_start,
        heating_end=day.heating_end,
        bath_l=day.bath_l,
        bath_count=day.bath_count,
        is_away=is_away,
        hourly_litres=day.hourly_litres,
        hourly_heating_minutes=day.hourly_heating_minutes,
        missing_hours=missing_hours,
        is_fully_measured=has_buffered_draws or len(missing_hours) <= MAX_MISSING_HOURS,
    )
