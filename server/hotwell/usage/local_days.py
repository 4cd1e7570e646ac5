"""Local days and hours as UTC intervals."""

from datetime import UTC, date, datetime, time, timedelta
from itertools import pairwise
from typing import NamedTuple
from zoneinfo import ZoneInfo

HOURS_PER_DAY = 24


class Interval(NamedTuple):
    """From `start`, inclusive, to `end`, exclusive."""

    start: datetime
    end: datetime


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


def _get_instant(day: date, hour: int, zone: ZoneInfo) -> datetime:
    return (datetime.combine(day, time(), zone) + timedelta(hours=hour)).astimezone(UTC)
