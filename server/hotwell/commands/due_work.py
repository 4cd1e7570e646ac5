import logging
from collections.abc import Callable
from datetime import datetime
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from hotwell.adapters.models import HeaterStatus
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.services import get_now

logger = logging.getLogger(__name__)

_CLAIM_HEATER = (
    select(Heater, HeaterStatus)
    .join(HeaterStatus, HeaterStatus.adapter_id == Heater.adapter_id)
    .where(Heater.id == bindparam("heater_id"))
    .with_for_update(of=HeaterStatus, skip_locked=True)
    .execution_options(populate_existing=True)
)


def process_due_heaters(
    due_heater_ids: Select[UUID], process: Callable[[Heater, HeaterStatus, datetime], None]
) -> None:
    """Call `process` for each heater under its lock, in a transaction of its own.

    `process` must read the due rows again, because another process may have handled them. A
    heater that is locked, or for which `process` raises, stays due for the job's next run.
    """
    for heater_id in dict.fromkeys(db.session.scalars(due_heater_ids)):
        try:
            if claimed := db.session.execute(_CLAIM_HEATER, {"heater_id": heater_id}).first():
                process(claimed.Heater, claimed.HeaterStatus, get_now())
            db.session.commit()
        except Exception:
            db.session.rollback()
            logger.exception("%s failed for heater_id=%s", process.__name__, heater_id)
