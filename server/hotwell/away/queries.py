from datetime import date, timedelta

from sqlalchemy import select

from hotwell.away.models import AwayPeriod
from hotwell.database import db
from hotwell.heaters.models import Heater


def find_active_period(heater: Heater) -> AwayPeriod | None:
    query = select(AwayPeriod).where(AwayPeriod.heater_id == heater.id, AwayPeriod.active)
    return db.session.scalar(query.execution_options(populate_existing=True))


def list_away_dates(heater: Heater, first: date, last: date) -> set[date]:
    """Return the away dates from `first` to `last`, inclusive.

    A period covers its start and return dates, and no date from its cancellation onwards.
    """
    periods = db.session.execute(
        select(AwayPeriod.start, AwayPeriod.end, AwayPeriod.cancelled_on).where(
            AwayPeriod.heater_id == heater.id, AwayPeriod.end >= first, AwayPeriod.start <= last
        )
    )
    return {
        local_date
        for start, end, cancelled_on in periods
        for local_date in _list_dates(max(start, first), min(end, last))
        if cancelled_on is None or local_date < cancelled_on
    }


def is_paused_for_away(heater: Heater, local_date: date) -> bool:
    return bool(list_away_dates(heater, local_date, local_date))


def _list_dates(first: date, last: date) -> list[date]:
    return [first + timedelta(days=offset) for offset in range((last - first).days + 1)]
