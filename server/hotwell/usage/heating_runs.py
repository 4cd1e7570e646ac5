"""The record of heating runs: as pages, and cut into local days."""

from collections import defaultdict
from datetime import date, timedelta

from sqlalchemy import select, tuple_

from hotwell.database import db
from hotwell.errors import InvalidFieldError
from hotwell.heaters.models import Heater
from hotwell.usage.aggregation import load_heating_runs
from hotwell.usage.local_days import Interval, split_into_days
from hotwell.usage.models import HeatingRun
from hotwell.usage.schemas import HeatingRunList, HeatingRunQuery, HeatingRunResponse


def list_heating_runs(heater: Heater, query: HeatingRunQuery) -> HeatingRunList:
    statement = (
        select(HeatingRun)
        .filter_by(heater_id=heater.id)
        .order_by(HeatingRun.started_at.desc(), HeatingRun.id.desc())
        .limit(query.limit + 1)
    )
    if query.before is not None:
        cursor = db.session.get(HeatingRun, (heater.id, query.before))
        if cursor is None:
            raise InvalidFieldError("before", f"No heating run with id={query.before}")
        statement = statement.where(
            tuple_(HeatingRun.started_at, HeatingRun.id) < (cursor.started_at, cursor.id)
        )
    runs = db.session.scalars(statement).all()
    page = runs[: query.limit]
    return HeatingRunList(
        items=[_describe_run(run, run.interval) for run in page],
        next_cursor=page[-1].id if len(runs) > query.limit else None,
    )


def group_heating_runs_by_date(
    heater: Heater, first: date, last: date
) -> defaultdict[date, list[HeatingRunResponse]]:
    runs_by_date = defaultdict(list)
    for run in load_heating_runs(heater, first, last):
        for local_date, part in split_into_days(run.interval, run.zone).items():
            runs_by_date[local_date].append(_describe_run(run, part))
    return runs_by_date


def _describe_run(run: HeatingRun, part: Interval) -> HeatingRunResponse:
    local_start = part.start.astimezone(run.zone)
    has_ended = run.ended_at is not None
    return HeatingRunResponse(
        id=run.id,
        kind=run.kind,
        date=local_start.date(),
        start_time=local_start.time(),
        end_time=part.end.astimezone(run.zone).time() if has_ended else None,
        minutes=round(part.duration / timedelta(minutes=1)) if has_ended else None,
    )
