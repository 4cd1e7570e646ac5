"""Planning happens between 18:00 and midnight, local time, for the following date."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from hotwell.local_time import convert_to_instant, find_next_occurrence, get_local_date
from hotwell_adapter.quantities import NIGHT_HEATING_END

PLANNING_TIME = time(18)
LAST_RETRY_TIME = time(21)
RETRY_INTERVAL = timedelta(minutes=15)


def get_tomorrow(now: datetime, zone: ZoneInfo) -> date:
    return get_local_date(now, zone) + timedelta(days=1)


def is_planning_time(now: datetime, zone: ZoneInfo) -> bool:
    return now.astimezone(zone).time() >= PLANNING_TIME


def find_next_planning_time(now: datetime, zone: ZoneInfo) -> datetime:
    return find_next_occurrence(PLANNING_TIME, zone, now)


def find_fetch_retry_time(now: datetime, zone: ZoneInfo) -> datetime | None:
    last_retry_at = convert_to_instant(get_local_date(now, zone), LAST_RETRY_TIME, zone)
    return min(now + RETRY_INTERVAL, last_retry_at) if now < last_retry_at else None


def get_night_end(day: date, zone: ZoneInfo) -> datetime:
    return convert_to_instant(day, NIGHT_HEATING_END, zone)
