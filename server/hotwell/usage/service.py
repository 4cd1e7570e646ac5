from datetime import date, timedelta
from statistics import mean

from sqlalchemy import func, select

from hotwell.database import db
from hotwell.errors import ErrorCode, InvalidFieldError
from hotwell.heaters.models import Heater
from hotwell.local_time import get_local_date
from hotwell.services import get_now
from hotwell.usage.heating_runs import group_heating_runs_by_date
from hotwell.usage.models import UsageDay
from hotwell.usage.queries import DailyUsage, list_daily_usage, list_days_with_offline_hours
from hotwell.usage.schemas import UsageDayResponse, UsageResponse

MAX_RANGE_DAYS = 366
USUAL_PERIOD_DAYS = 28
MIN_USUAL_DAY_COUNT = 7


class UsageErrorCode(ErrorCode):
    DATE_RANGE_REVERSED = "dateRangeReversed"
    DATE_RANGE_TOO_LONG = "dateRangeTooLong"


def get_usage(heater: Heater, first: date, last: date) -> UsageResponse:
    _check_range(first, last)
    today = get_local_date(get_now(), heater.zone)
    all_days = list_daily_usage(heater, first - timedelta(days=USUAL_PERIOD_DAYS), last)
    preceding_days, days = all_days[:USUAL_PERIOD_DAYS], all_days[USUAL_PERIOD_DAYS:]
    runs_by_date = group_heating_runs_by_date(heater, first, last)
    link_date = get_local_date(heater.linked_at, heater.zone)
    first_stored_date = db.session.scalar(
        select(func.min(UsageDay.date)).where(UsageDay.heater_id == heater.id)
    )
    return UsageResponse(
        days=[UsageDayResponse(**vars(day), heating_runs=runs_by_date[day.date]) for day in days],
        first_date=min(link_date, first_stored_date or link_date),
        has_history=first_stored_date is not None or link_date < today,
        average_hot_water_l=_average_complete_days(days, today, min_day_count=1),
        usual_hot_water_l=_average_complete_days(preceding_days, today, MIN_USUAL_DAY_COUNT),
    )


def freeze_past_days(heater: Heater) -> None:
    """Store each past day's hours without readings, which another time zone would move."""
    # In a zone further west, the link can fall on the previous date.
    first = get_local_date(heater.linked_at, heater.zone) - timedelta(days=1)
    yesterday = get_local_date(get_now(), heater.zone) - timedelta(days=1)
    if first >= yesterday:
        return
    for day, offline_hours in list_days_with_offline_hours(heater, first, yesterday):
        day.missing_hours = offline_hours
        db.session.add(day)


def _check_range(first: date, last: date) -> None:
    if last < first:
        raise InvalidFieldError(
            "to", f"must not be before from={first}", UsageErrorCode.DATE_RANGE_REVERSED
        )
    if (last - first).days >= MAX_RANGE_DAYS:
        raise InvalidFieldError(
            "to",
            f"the range must not exceed {MAX_RANGE_DAYS} days",
            UsageErrorCode.DATE_RANGE_TOO_LONG,
        )


def _average_complete_days(days: list[DailyUsage], today: date, min_day_count: int) -> int | None:
    litres = [
        sum(day.hourly_litres)
        for day in days
        if day.date < today and day.is_fully_measured and not day.is_away
    ]
    return round(mean(litres)) if len(litres) >= min_day_count else None
