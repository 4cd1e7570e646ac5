"""Claims the heaters that have due rows.

A callback runs under the heaters' locks and must read the due rows again, because another
process may have handled them. A heater that is locked, or for which the callback raises, stays
due for the job's next run.
"""

import logging
from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, select

from hotwell.adapters.models import HeaterStatus
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.services import get_now

# Few enough that a status report waits only briefly for its heater's lock.
BATCH_SIZE = 50

LockedHeaters = dict[Heater, HeaterStatus]
BatchCallback = Callable[[LockedHeaters, datetime], None]

logger = logging.getLogger(__name__)


def process_due_batches(due_heater_ids: Select[UUID], process: BatchCallback) -> None:
    """Call `process` with up to `BATCH_SIZE` heaters in each transaction."""
    heater_ids = list(dict.fromkeys(db.session.scalars(due_heater_ids)))
    for index in range(0, len(heater_ids), BATCH_SIZE):
        _process_batch(heater_ids[index : index + BATCH_SIZE], process)


def _process_batch(heater_ids: list[UUID], process: BatchCallback) -> None:
    try:
        if heaters := _lock_heaters(heater_ids):
            process(heaters, get_now())
        db.session.commit()
    except Exception:
        db.session.rollback()
        logger.exception("Due work failed for heater_ids=%s", ", ".join(map(str, heater_ids)))
        if len(heater_ids) > 1:
            for heater_id in heater_ids:
                _process_batch([heater_id], process)


def _lock_heaters(heater_ids: list[UUID]) -> LockedHeaters:
    rows = db.session.execute(
        select(Heater, HeaterStatus)
        .join(HeaterStatus, HeaterStatus.adapter_id == Heater.adapter_id)
        .where(Heater.id.in_(heater_ids))
        .with_for_update(of=HeaterStatus, skip_locked=True)
        .execution_options(populate_existing=True)
    )
    return {row.Heater: row.HeaterStatus for row in rows}
