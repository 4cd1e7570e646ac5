"""Conversions between a heater's wall clock and UTC instants."""

from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo


def get_local_date(instant: datetime, zone: ZoneInfo) -> date:
    return instant.astimezone(zone).date()


def convert_to_instant(local_date: date, time_of_day: time, zone: ZoneInfo) -> datetime:
    """Return the one UTC instant of `time_of_day` on `local_date`.

    A time that a clock change repeats is its first occurrence. A time that it skips moves
    forward by the length of the gap.
    """
    return datetime.combine(local_date, time_of_day, zone).astimezone(UTC)


def find_next_occurrence(time_of_day: time, zone: ZoneInfo, after: datetime) -> datetime:
    """Return the first UTC instant of `time_of_day` that is later than `after`."""
    # A gap that ends at midnight moves an occurrence into the following date.
    local_date = get_local_date(after, zone) - timedelta(days=1)
    while (instant := convert_to_instant(local_date, time_of_day, zone)) <= after:
        local_date += timedelta(days=1)
    return instant
