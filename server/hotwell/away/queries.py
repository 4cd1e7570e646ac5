from collections.abc import Iterable
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from hotwell.away.models import AwayPeriod
from hotwell.database import db
from hotwell.heaters.models import Heater


def find_active_period(heater: Heater) -> AwayPeriod | None:
    query = select(AwayPeriod).where(AwayPeriod.heater_id == heater.id, AwayPeriod.active)
    return db.session.scalar(
        query.options(joinedload(AwayPeriod.command)).execution_options(populate_existing=True)
    )


def group_away_dates(heaters: Iterable[Heater], first: date, last: date) -> dict[UUID, set[date]]:
    """Return the away dates from `first` to `last`, inclusive, by heater ID.

    A period covers its start and return dates, and no date from its cancellation onwards.
    """
    dates: dict[UUID, set[date]] = {heater.id: set() for heater in heaters}
    periods = db.session.execute(
        select(
            AwayPeriod.heater_id, AwayPeriod.start, AwayPeriod.end, AwayPeriod.cancelled_on
        ).where(AwayPeriod.heater_id.in_(dates), AwayPeriod.end >= first, AwayPeriod.start <= last)
    )
    for heater_id, start, end, cancelled_on in periods:
        dates[heater_id].update(
            local_date
            for local_date in _list_dates(max(start, first), min(end, last))
            if cancelled_on is None or local_date < cancelled_on
        )
    return dates


def list_away_dates(heater: Heater, first: date, last: date) -> set[date]:
    return group_away_dates([heater], first, last)[heater.id]


def is_paused_for_away(heater: Heater, local_date: date) -> bool:
    return bool(list_away_dates(heater, local_date, local_date))


def _list_dates(first: date, last: date) -> list[date]:
    return [first + timedelta(days=offset) for offset in range((last - first).days + 1)]
