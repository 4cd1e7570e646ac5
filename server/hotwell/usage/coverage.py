"""When the server had readings from a heater, and when it had none."""

from datetime import date
from zoneinfo import ZoneInfo

from sqlalchemy import or_, select

from hotwell.database import db
from hotwell.heaters.models import Heater, OfflinePeriod
from hotwell.services import get_now
from hotwell.usage.local_days import (
    Interval,
    find_overlap,
    get_days_interval,
    list_hour_intervals,
)


def list_online_intervals(heater: Heater, window: Interval) -> list[Interval]:
    """Return the parts of `window` after the link, before now and outside offline periods."""
    start, end = max(window.start, heater.linked_at), min(window.end, get_now())
    offline_periods = db.session.execute(
        select(OfflinePeriod.started_at, OfflinePeriod.ended_at)
        .where(
            OfflinePeriod.heater_id == heater.id,
            OfflinePeriod.started_at < end,
            or_(OfflinePeriod.ended_at.is_(None), OfflinePeriod.ended_at > start),
        )
        .order_by(OfflinePeriod.started_at)
    )
    intervals = []
    for started_at, ended_at in offline_periods:
        intervals.append(Interval(start, started_at))
        start = max(start, ended_at or end)
    intervals.append(Interval(start, end))
    return [interval for interval in intervals if interval.start < interval.end]


def list_missing_hours(day: date, zone: ZoneInfo, online_intervals: list[Interval]) -> list[int]:
    """Return the local hours of `day` that no interval of `online_intervals` touches."""
    day_interval = get_days_interval(day, day, zone)
    overlaps = [
        overlap for online in online_intervals if (overlap := find_overlap(online, day_interval))
    ]
    if overlaps == [day_interval]:
        return []
    return [
        hour
        for hour, interval in enumerate(list_hour_intervals(day, zone))
        if not any(
            online.start < interval.end and interval.start < online.end for online in overlaps
        )
    ]
