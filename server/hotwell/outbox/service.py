"""Messages stored with the transaction that causes them, and delivered at least once."""

import logging
from collections.abc import Callable
from datetime import timedelta
from uuid import UUID

from blinker import Signal
from pydantic import BaseModel
from sqlalchemy import select, update

from hotwell.database import db
from hotwell.outbox.errors import PermanentDeliveryError, TemporaryDeliveryError
from hotwell.outbox.models import Channel, DeliveryState, OutboxMessage
from hotwell.services import get_now

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=5)
# If a process dies while sending, another takes the message over after this time.
CLAIM_DURATION = timedelta(minutes=2)

logger = logging.getLogger(__name__)

delivery_attempted = Signal("Sent with the OutboxMessage after each attempt and on expiry.")


def enqueue_message(
    channel: Channel,
    payload: BaseModel,
    lifetime: timedelta,
    *,
    user_id: UUID | None,
    heater_id: UUID | None = None,
) -> OutboxMessage:
    """The message is deleted with the user or heater that it names."""
    now = get_now()
    message = OutboxMessage(
        channel=channel,
        user_id=user_id,
        heater_id=heater_id,
        payload=payload.model_dump(mode="json"),
        created_at=now,
        next_attempt_at=now,
        expires_at=now + lifetime,
    )
    db.session.add(message)
    return message


def deliver_due_messages(channel: Channel, send: Callable[[OutboxMessage], None]) -> None:
    while (message := _claim_message(channel)) is not None:
        values = _attempt_delivery(message, send)
        # No row matches if the message's user or heater was deleted during the attempt.
        updated = db.session.scalar(
            update(OutboxMessage).filter_by(id=message.id).values(values).returning(OutboxMessage)
        )
        if updated is not None:
            delivery_attempted.send(updated)
        db.session.commit()


def _claim_message(channel: Channel) -> OutboxMessage | None:
    now = get_now()
    message = db.session.scalar(
        select(OutboxMessage)
        .filter_by(channel=channel, state=DeliveryState.PENDING)
        .where(OutboxMessage.next_attempt_at <= now)
        .order_by(OutboxMessage.next_attempt_at)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    if message is not None:
        message.next_attempt_at = now + CLAIM_DURATION
        message.attempt_count += 1
    db.session.commit()
    return message


def _attempt_delivery(
    message: OutboxMessage, send: Callable[[OutboxMessage], None]
) -> dict[str, object]:
    """Return the column values that record the outcome."""
    if message.expires_at <= get_now():
        return {"state": DeliveryState.EXPIRED, "payload": {}}
    try:
        send(message)
    except PermanentDeliveryError as error:
        logger.error("Delivery of message id=%s failed: %s", message.id, error)
        return {"state": DeliveryState.FAILED, "payload": {}}
    except TemporaryDeliveryError as error:
        logger.warning("Delivery of message id=%s will be retried: %s", message.id, error)
        backoff = min(FIRST_RETRY_DELAY * 2 ** min(message.attempt_count - 1, 10), MAX_RETRY_DELAY)
        return {"next_attempt_at": get_now() + max(backoff, error.retry_after)}
    return {"state": DeliveryState.DELIVERED, "payload": {}}
