"""Stores the adapter's draws and heating runs, so that a replay changes nothing."""

from datetime import datetime, timedelta

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.services import get_now
from hotwell.usage.models import Draw, HeatingRun
from hotwell_adapter.reports import DrawReport, HeatingRunReport

MAX_CLOCK_SKEW = timedelta(minutes=10)


def record_draw(heater: Heater, report: DrawReport) -> None:
    if not _belongs_to_household(heater, report.started_at):
        return
    db.session.execute(
        insert(Draw)
        .values(heater_id=heater.id, **dict(report))
        .on_conflict_do_update(
            index_elements=[Draw.heater_id, Draw.id],
            set_={"volume_l": func.greatest(Draw.volume_l, report.volume_l)},
        )
    )


def record_heating_run(heater: Heater, report: HeatingRunReport) -> None:
    if not _belongs_to_household(heater, report.started_at):
        return
    db.session.execute(
        insert(HeatingRun)
        .values(heater_id=heater.id, **dict(report))
        .on_conflict_do_update(
            index_elements=[HeatingRun.heater_id, HeatingRun.id],
            set_={"ended_at": func.greatest(HeatingRun.ended_at, report.ended_at)},
        )
    )


def _belongs_to_household(heater: Heater, started_at: datetime) -> bool:
    """A report from before the link belongs to the adapter's previous household."""
    if started_at > get_now() + MAX_CLOCK_SKEW:
        raise ValueError(f"startedAt={started_at.isoformat()} is in the future")
    return started_at >= heater.linked_at
