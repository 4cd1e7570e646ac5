from datetime import date, timedelta

from sqlalchemy import bindparam, select

from hotwell.advice.heating_mode import HISTORY_DAY_COUNT
from hotwell.away.queries import list_away_dates
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.local_time import get_local_date
from hotwell.usage.local_days import get_days_interval
from hotwell.usage.models import UsageDay
from hotwell.usage.queries import DailyUsage, list_daily_usage

_SELECT_BATH_DAYS = select(UsageDay).where(
    UsageDay.heater_id == bindparam("heater_id"),
    UsageDay.date.between(bindparam("first"), bindparam("last")),
    UsageDay.bath_count > 0,
)


def list_history_days(heater: Heater, today: date) -> list[DailyUsage]:
    """Return the complete days, oldest first: no outages, away days or day of the link."""
    first, last = _get_history_dates(heater, today)
    days = list_daily_usage(heater, first, last) if first <= last else []
    return [day for day in days if day.is_fully_measured and not day.is_away]


def query_daily_bath_l(heater: Heater, today: date) -> list[float]:
    """Return the mean tank litres of a bath, for each day at home that had one."""
    first, last = _get_history_dates(heater, today)
    parameters = {"heater_id": heater.id, "first": first, "last": last}
    days = db.session.scalars(_SELECT_BATH_DAYS, parameters).all()
    away_dates = list_away_dates(heater, first, last) if days else set()
    return [day.bath_l / day.bath_count for day in days if day.date not in away_dates]


def _get_history_dates(heater: Heater, today: date) -> tuple[date, date]:
    first_date = get_local_date(heater.linked_at, heater.zone)
    if get_days_interval(first_date, first_date, heater.zone).start < heater.linked_at:
        first_date += timedelta(days=1)
    return max(first_date, today - timedelta(days=HISTORY_DAY_COUNT)), today - timedelta(days=1)
