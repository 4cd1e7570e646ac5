"""Runs a job's step for one heater at a time, each in its own transaction."""

import logging
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import datetime
from typing import TypeVar
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import InstrumentedAttribute

from hotwell.adapters.models import HeaterStatus
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.solar.models import HeaterRow

logger = logging.getLogger(__name__)

Row = TypeVar("Row", bound=HeaterRow)


@contextmanager
def commit_or_log(heater_id: UUID) -> Iterator[None]:
    """A failure leaves the heater's row due, and does not stop the job."""
    try:
        yield
        db.session.commit()
    except Exception:
        db.session.rollback()
        logger.exception("A solar job failed for heater_id=%s", heater_id)


def run_for_online_heaters(
    model: type[Row],
    due_at: InstrumentedAttribute[datetime] | InstrumentedAttribute[datetime | None],
    run_step: Callable[[Heater, HeaterStatus, Row], None],
    now: datetime,
) -> None:
    """An offline heater's row stays due, so its step runs as soon as it is online again."""
    due_rows = (
        select(Heater, model)
        .join(model, model.heater_id == Heater.id)
        .join(HeaterStatus, HeaterStatus.adapter_id == Heater.adapter_id)
        .where(due_at <= now, HeaterStatus.online)
        .execution_options(populate_existing=True)
    )
    due_ids = db.session.execute(due_rows.with_only_columns(Heater.id, Heater.adapter_id)).all()
    for heater_id, adapter_id in due_ids:
        with commit_or_log(heater_id):
            status = db.session.get(
                HeaterStatus,
                adapter_id,
                with_for_update={"skip_locked": True},
                populate_existing=True,
            )
            # Read under the lock, because another process may have run the step meanwhile.
            if status and (
                row := db.session.execute(due_rows.where(Heater.id == heater_id)).first()
            ):
                run_step(row[0], status, row[1])
