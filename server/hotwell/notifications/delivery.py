"""Hands queued notifications to the push sender."""

from collections.abc import Sequence
from datetime import datetime
from functools import partial
from typing import Any
from uuid import UUID

from sqlalchemy import select

from hotwell.accounts.models import UserSession
from hotwell.database import db
from hotwell.heaters.access import Permission, list_permissions
from hotwell.heaters.models import Membership
from hotwell.notifications.models import PushToken
from hotwell.notifications.push_sender import (
    PushMessage,
    RejectedTokenError,
    UnregisteredTokenError,
)
from hotwell.notifications.service import CHANNELS, PushPayload, UndeliveredPush, push_undelivered
from hotwell.notifications.tokens import delete_unregistered_token, mark_token_rejected
from hotwell.outbox.errors import PermanentDeliveryError
from hotwell.outbox.models import Channel, OutboxMessage
from hotwell.outbox.service import Send, deliver_due_batches
from hotwell.services import get_now, get_services

# At 200 ms a request, 50 concurrent requests deliver 5,000 notifications in 20 s.
WORKER_COUNT = 50


def deliver_due_apns_pushes(_now: datetime) -> None:
    deliver_due_batches(Channel.APNS, _prepare_send, WORKER_COUNT)


def deliver_due_fcm_pushes(_now: datetime) -> None:
    deliver_due_batches(Channel.FCM, _prepare_send, WORKER_COUNT)


def announce_undelivered_push(message: OutboxMessage, payload: dict[str, Any]) -> None:
    if message.channel not in CHANNELS.values() or not push_undelivered.receivers:
        return
    push = PushPayload.model_validate(payload)
    if message.heater_id and not db.session.get(Membership, (message.heater_id, push.user_id)):
        return
    push_undelivered.send(
        UndeliveredPush(
            push.kind, push.user_id, message.heater_id, push.title, push.body, push.route
        )
    )


def _prepare_send(messages: Sequence[OutboxMessage]) -> Send:
    user_ids = {message.user_id for message in messages}
    tokens = db.session.scalars(
        select(PushToken)
        .join(UserSession)
        .where(UserSession.user_id.in_(user_ids))
        .execution_options(populate_existing=True)
    )
    memberships = db.session.scalars(select(Membership).where(Membership.user_id.in_(user_ids)))
    return partial(
        _send_message,
        {token.session_id: token for token in tokens},
        {(item.heater_id, item.user_id): list_permissions(item) for item in memberships},
    )


def _send_message(
    tokens: dict[UUID, PushToken],
    permissions: dict[tuple[UUID, UUID], list[Permission]],
    message: OutboxMessage,
) -> None:
    payload = PushPayload.model_validate(message.payload)
    token = tokens.get(payload.session_id)
    if token is None:
        raise PermanentDeliveryError("The session no longer has a push token")
    if message.heater_id is not None and payload.permission not in permissions.get(
        (message.heater_id, payload.user_id), []
    ):
        raise PermanentDeliveryError(f"The user no longer has permission={payload.permission}")
    _send_push(
        PushMessage(
            id=message.id,
            user_id=payload.user_id,
            platform=token.platform,
            token=token.token,
            title=payload.title,
            body=payload.body,
            route=payload.route,
            expires_at=message.expires_at,
        )
    )


def _send_push(push: PushMessage) -> None:
    try:
        get_services().push_sender.send_push(push)
    except UnregisteredTokenError as error:
        delete_unregistered_token(push.token, error.unregistered_at or get_now())
        db.session.commit()
        raise
    except RejectedTokenError:
        mark_token_rejected(push.token)
        db.session.commit()
        raise
