from datetime import date, timedelta

from hotwell.advice.heating_mode import HISTORY_DAY_COUNT
from hotwell.heaters.models import Heater
from hotwell.usage.local_days import get_days_interval
from hotwell.usage.queries import DailyUsage, list_daily_usage


def list_history_days(heater: Heater, today: date) -> list[DailyUsage]:
    """Return the complete days, oldest first: no gaps, away days or partial day of the link."""
    days = list_daily_usage(
        heater, today - timedelta(days=HISTORY_DAY_COUNT), today - timedelta(days=1)
    )
    return [
        day
        for day in days
        if day.hot_water_l is not None
        and not day.is_away
        and get_days_interval(day.date, day.date, heater.zone).start >= heater.linked_at
    ]


def list_daily_bath_l(days: list[DailyUsage]) -> list[float]:
    """Return the mean tank litres of a bath, for each day that had one."""
    return [day.bath_l / day.bath_count for day in days if day.bath_count > 0]
