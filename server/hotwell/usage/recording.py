"""Stores the adapter's draws and heating runs, so that a replay changes nothing.

Callers hold the heater's lock.
"""

from datetime import datetime, timedelta

from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.local_time import get_local_date
from hotwell.services import get_now
from hotwell.sockets import publish_resource_change
from hotwell.usage.aggregation import rebuild_usage_days
from hotwell.usage.models import Draw, HeatingRun
from hotwell_adapter.reports import DrawReport, HeatingRunReport

MAX_CLOCK_SKEW = timedelta(minutes=10)


class InvalidReportError(Exception):
    """A report that can never be stored, so the adapter must not send it again."""


def record_draw(heater: Heater, report: DrawReport) -> None:
    _check_not_in_future("startedAt", report.started_at)
    if _predates_link(heater, report.started_at):
        return
    draw = db.session.get(Draw, (heater.id, report.id))
    if draw is None:
        draw = Draw(heater_id=heater.id, timezone=heater.timezone, **dict(report))
        db.session.add(draw)
    elif report.volume_l > draw.volume_l:
        draw.volume_l = report.volume_l
    else:
        return
    rebuild_usage_days(heater, draw.local_start.date(), draw.local_start.date())
    publish_resource_change(heater.id, "usage")


def record_heating_run(heater: Heater, report: HeatingRunReport) -> None:
    _check_not_in_future("startedAt", report.started_at)
    _check_not_in_future("endedAt", report.ended_at or report.started_at)
    if _predates_link(heater, report.started_at):
        return
    run = db.session.get(HeatingRun, (heater.id, report.id))
    if run is None:
        run = HeatingRun(heater_id=heater.id, timezone=heater.timezone, **dict(report))
        db.session.add(run)
    elif report.ended_at is not None and (run.ended_at is None or report.ended_at > run.ended_at):
        if report.started_at != run.started_at:
            raise InvalidReportError(f"startedAt differs from the first report of id={report.id}")
        run.ended_at = report.ended_at
    else:
        return
    first, last = (get_local_date(instant, run.zone) for instant in run.interval)
    rebuild_usage_days(heater, first, last)
    publish_resource_change(heater.id, "usage")
    publish_resource_change(heater.id, "heating-runs")


def _check_not_in_future(field: str, instant: datetime) -> None:
    if instant > get_now() + MAX_CLOCK_SKEW:
        raise InvalidReportError(f"{field}={instant.isoformat()} is in the future")


def _predates_link(heater: Heater, started_at: datetime) -> bool:
    """A report from before the link belongs to the adapter's previous household."""
    return started_at < heater.linked_at
