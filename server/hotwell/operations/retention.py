from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.orm import InstrumentedAttribute

from hotwell.accounts.models import PasswordReset, UserSession
from hotwell.commands.models import OPEN_STATES, Command
from hotwell.database import db
from hotwell.outbox.models import DeliveryState, OutboxMessage

OUTBOX_RETENTION = timedelta(days=30)
COMMAND_RETENTION = timedelta(days=400)
# Short transactions keep locks brief when a large backlog is deleted.
BATCH_SIZE = 5000


def delete_expired_rows(now: datetime) -> None:
    _delete_in_batches(UserSession.id, UserSession.expires_at <= now)
    _delete_in_batches(PasswordReset.user_id, PasswordReset.expires_at <= now)
    _delete_in_batches(
        OutboxMessage.id,
        OutboxMessage.state != DeliveryState.PENDING,
        OutboxMessage.created_at <= now - OUTBOX_RETENTION,
    )
    _delete_in_batches(
        Command.id, Command.state.not_in(OPEN_STATES), Command.created_at <= now - COMMAND_RETENTION
    )


def _delete_in_batches(key: InstrumentedAttribute[UUID], *conditions: ColumnElement[bool]) -> None:
    batch = select(key).where(*conditions).limit(BATCH_SIZE).with_for_update(skip_locked=True)
    while keys := db.session.scalars(batch).all():
        db.session.execute(delete(key.class_).where(key.in_(keys)))
        db.session.commit()
