"""Messages stored with the transaction that causes them, and delivered at least once."""

import logging
from collections.abc import Callable, Sequence
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from datetime import datetime, timedelta
from functools import partial
from typing import Any
from uuid import UUID, uuid4

from blinker import Signal
from flask import current_app
from flask.ctx import AppContext
from pydantic import BaseModel
from sqlalchemy import func, select, update

from hotwell.database import db
from hotwell.outbox.errors import PermanentDeliveryError, TemporaryDeliveryError
from hotwell.outbox.models import Channel, DeliveryState, OutboxMessage
from hotwell.services import get_now

FIRST_RETRY_DELAY = timedelta(seconds=5)
MAX_RETRY_DELAY = timedelta(minutes=5)
# If a process dies while sending, another takes the message over after this time.
CLAIM_DURATION = timedelta(minutes=2)
# A batch in which every attempt times out must still end within CLAIM_DURATION.
MESSAGES_PER_WORKER = 4
DEFAULT_WORKER_COUNT = 5
_GROUP_LOCK_KEY = 1

Send = Callable[[OutboxMessage], None]

logger = logging.getLogger(__name__)

delivery_attempted = Signal("Sent with the OutboxMessage after each attempt and on expiry.")
group_undelivered = Signal(
    "Sent once, with an OutboxMessage and its payload=dict, "
    "when every message with its group_id has failed or expired."
)


@dataclass(frozen=True)
class _Outcome:
    state: DeliveryState
    next_attempt_at: datetime | None = None


def enqueue_message(
    channel: Channel,
    payload: BaseModel,
    lifetime: timedelta,
    *,
    user_id: UUID | None,
    heater_id: UUID | None = None,
    group_id: UUID | None = None,
) -> OutboxMessage:
    """The message is deleted with the user or heater that it names."""
    now = get_now()
    message = OutboxMessage(
        id=uuid4(),
        channel=channel,
        user_id=user_id,
        heater_id=heater_id,
        group_id=group_id,
        payload=payload.model_dump(mode="json"),
        created_at=now,
        next_attempt_at=now,
        expires_at=now + lifetime,
    )
    db.session.add(message)
    return message


def deliver_due_messages(channel: Channel, send: Send) -> None:
    deliver_due_batches(channel, lambda _messages: send, DEFAULT_WORKER_COUNT)


def deliver_due_batches(
    channel: Channel, prepare_send: Callable[[Sequence[OutboxMessage]], Send], worker_count: int
) -> None:
    """`prepare_send` loads what a batch needs; its result runs in up to `worker_count` threads."""
    with ThreadPoolExecutor(worker_count) as executor:
        while messages := _claim_messages(channel, worker_count * MESSAGES_PER_WORKER):
            attempt = partial(_attempt_delivery, prepare_send(messages))
            # No lock or database connection is held while the service answers.
            db.session.commit()
            futures = {
                message.id: executor.submit(attempt, message, current_app.app_context())
                for message in messages
            }
            _record_outcomes({key: future.result() for key, future in futures.items()})
            db.session.commit()
        db.session.rollback()


def _claim_messages(channel: Channel, limit: int) -> Sequence[OutboxMessage]:
    now = get_now()
    due = (
        select(OutboxMessage.id)
        .filter_by(channel=channel, state=DeliveryState.PENDING)
        .where(OutboxMessage.next_attempt_at <= now)
        .order_by(OutboxMessage.next_attempt_at)
        .limit(limit)
        .with_for_update(skip_locked=True)
        .cte()
    )
    claimed = db.session.scalars(
        update(OutboxMessage)
        .where(OutboxMessage.id == due.c.id)
        .values(next_attempt_at=now + CLAIM_DURATION, attempt_count=OutboxMessage.attempt_count + 1)
        .returning(OutboxMessage)
        .execution_options(populate_existing=True, synchronize_session=False)
    )
    return sorted(claimed, key=lambda message: message.created_at)


def _attempt_delivery(send: Send, message: OutboxMessage, context: AppContext) -> _Outcome:
    with context:
        if message.expires_at <= get_now():
            return _Outcome(DeliveryState.EXPIRED)
        try:
            send(message)
        except PermanentDeliveryError as error:
            logger.error("Delivery of message id=%s failed: %s", message.id, error)
            return _Outcome(DeliveryState.FAILED)
        except TemporaryDeliveryError as error:
            logger.warning("Delivery of message id=%s will be retried: %s", message.id, error)
            return _schedule_retry(message, error.retry_after)
        except Exception:
            logger.exception("Delivery of message id=%s raised an unexpected error", message.id)
            return _schedule_retry(message, MAX_RETRY_DELAY)
        return _Outcome(DeliveryState.DELIVERED)


def _schedule_retry(message: OutboxMessage, min_delay: timedelta) -> _Outcome:
    backoff = min(FIRST_RETRY_DELAY * 2 ** min(message.attempt_count - 1, 10), MAX_RETRY_DELAY)
    next_attempt_at = min(get_now() + max(backoff, min_delay), message.expires_at)
    return _Outcome(DeliveryState.PENDING, next_attempt_at)


def _record_outcomes(outcomes: dict[UUID, _Outcome]) -> None:
    # A row is missing if its user or heater was deleted during the attempt.
    messages = db.session.scalars(
        select(OutboxMessage).where(OutboxMessage.id.in_(outcomes)).with_for_update()
    ).all()
    failures: dict[UUID, tuple[OutboxMessage, dict[str, Any]]] = {}
    for message in messages:
        outcome = outcomes[message.id]
        message.state = outcome.state
        if outcome.next_attempt_at is not None:
            message.next_attempt_at = outcome.next_attempt_at
            continue
        if outcome.state is not DeliveryState.DELIVERED and message.group_id is not None:
            failures[message.group_id] = (message, message.payload)
        message.payload = {}
    for message in messages:
        delivery_attempted.send(message)
    for group_id in _find_undelivered_group_ids(set(failures)):
        message, payload = failures[group_id]
        try:
            with db.session.begin_nested():
                group_undelivered.send(message, payload=payload)
        except Exception:
            # A rollback of the whole batch would send its delivered messages again.
            logger.exception("A receiver of undelivered group_id=%s raised an error", group_id)


def _find_undelivered_group_ids(group_ids: set[UUID]) -> set[UUID]:
    if not group_ids:
        return set()
    # Without the lock, two channels that fail at once would each see the other's copy as pending.
    db.session.execute(select(func.pg_advisory_xact_lock(_GROUP_LOCK_KEY)))
    return group_ids.difference(
        db.session.scalars(
            select(OutboxMessage.group_id).where(
                OutboxMessage.group_id.in_(group_ids),
                OutboxMessage.state.in_([DeliveryState.PENDING, DeliveryState.DELIVERED]),
            )
        )
    )
