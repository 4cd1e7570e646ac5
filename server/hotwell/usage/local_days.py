"""Local days and hours as UTC intervals."""

from datetime import date, datetime, time, timedelta
from itertools import pairwise
from typing import NamedTuple
from zoneinfo import ZoneInfo

from hotwell.local_time import convert_to_instant, get_local_date

HOURS_PER_DAY = 24


class Interval(NamedTuple):
    """From `start`, inclusive, to `end`, exclusive."""

    start: datetime
    end: datetime

    @property
    def duration(self) -> timedelta:
        return self.end - self.start


def list_dates(first: date, last: date) -> list[date]:
    return [first + timedelta(days=offset) for offset in range((last - first).days + 1)]


def get_days_interval(first: date, last: date, zone: ZoneInfo) -> Interval:
    return Interval(_get_instant(first, 0, zone), _get_instant(last, HOURS_PER_DAY, zone))


def list_hour_intervals(day: date, zone: ZoneInfo) -> list[Interval]:
    """Return 24 intervals. A clock change makes one of them empty, or twice as long."""
    boundaries = [_get_instant(day, hour, zone) for hour in range(HOURS_PER_DAY + 1)]
    return [Interval(start, end) for start, end in pairwise(boundaries)]


def find_overlap(first: Interval, second: Interval) -> Interval | None:
    overlap = Interval(max(first.start, second.start), min(first.end, second.end))
    return overlap if overlap.start < overlap.end else None


def split_into_days(interval: Interval, zone: ZoneInfo) -> dict[date, Interval]:
    """Return the part of `interval` on each local date. An empty interval stays on its date."""
    first = get_local_date(interval.start, zone)
    parts = {
        day: part
        for day in list_dates(first, get_local_date(interval.end, zone))
        if (part := find_overlap(interval, get_days_interval(day, day, zone)))
    }
    return parts or {first: interval}


def _get_instant(day: date, hour: int, zone: ZoneInfo) -> datetime:
    day_offset, hour_of_day = divmod(hour, HOURS_PER_DAY)
    return convert_to_instant(day + timedelta(days=day_offset), time(hour_of_day), zone)
