"""Notifications are queued in the caller's transaction; the caller commits."""

from collections import defaultdict
from collections.abc import Callable, Iterable
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID, uuid4

from blinker import Signal
from sqlalchemy import Select, exists, select

from hotwell.accounts.models import User, UserSession
from hotwell.database import db
from hotwell.heaters.access import Permission, list_permissions
from hotwell.heaters.models import Heater, Membership
from hotwell.localization import Language
from hotwell.notifications.models import MutedNotification, PushToken
from hotwell.notifications.models import NotificationKind as NotificationKind
from hotwell.notifications.push_sender import PushPlatform
from hotwell.outbox.models import Channel
from hotwell.outbox.service import enqueue_message
from hotwell.services import get_now
from hotwell_adapter.camel_model import CamelModel

# After this time the notification would mislead, so it is no longer delivered.
LIFETIMES = {
    NotificationKind.BATH_READY: timedelta(hours=1),
    NotificationKind.RESERVATION_SKIPPED: timedelta(hours=3),
    NotificationKind.HEATER_FAULT: timedelta(hours=24),
    NotificationKind.HEATER_OFFLINE: timedelta(hours=6),
    NotificationKind.TANK_LOW: timedelta(hours=2),
    NotificationKind.HOMECOMING: timedelta(minutes=15),
    NotificationKind.WATCH_OVER: timedelta(hours=6),
    NotificationKind.STORM_RESERVE: timedelta(hours=12),
    NotificationKind.HOUSEHOLD: timedelta(hours=24),
    NotificationKind.TEST: timedelta(minutes=5),
}
CHANNELS = {PushPlatform.IOS: Channel.APNS, PushPlatform.ANDROID: Channel.FCM}


@dataclass(frozen=True)
class Notification:
    kind: NotificationKind
    heater: Heater | None
    """If set, only its current members receive the notification, and `route` gains its ID."""
    route: str
    compose: Callable[[Language], tuple[str, str]]
    """Returns the title and the body."""


@dataclass(frozen=True)
class UndeliveredPush:
    kind: NotificationKind
    user_id: UUID
    heater_id: UUID | None
    title: str
    body: str
    route: str


class PushPayload(CamelModel):
    """The outbox payload of one notification for one phone."""

    kind: NotificationKind
    user_id: UUID
    session_id: UUID
    permission: Permission
    title: str
    body: str
    route: str


push_undelivered = Signal(
    "Sent with an UndeliveredPush, inside the delivery job's transaction, when a queued "
    "notification has failed or expired on every phone of its user. Never for a former member."
)


def notify_household(notification: Notification, permission: Permission = Permission.VIEW) -> None:
    if notification.heater is None:
        raise ValueError("notification.heater is required to notify a household")
    memberships = db.session.scalars(select(Membership).filter_by(heater_id=notification.heater.id))
    user_ids = [item.user_id for item in memberships if permission in list_permissions(item)]
    notify_users(notification, user_ids, permission)


def notify_users(
    notification: Notification, user_ids: Iterable[UUID], permission: Permission = Permission.VIEW
) -> None:
    """Queue a push for each phone of each user who has not turned `notification.kind` off.

    `permission` on the notification's heater is checked at the time of delivery.
    """
    heater_id = notification.heater.id if notification.heater else None
    group_ids: defaultdict[UUID, UUID] = defaultdict(uuid4)
    phones = db.session.execute(_select_phones(user_ids, notification.kind)).all()
    for user_id, language, session_id, platform in phones:
        title, body = notification.compose(language)
        payload = PushPayload(
            kind=notification.kind,
            user_id=user_id,
            session_id=session_id,
            permission=permission,
            title=title,
            body=body,
            route=_append_heater_id(notification.route, heater_id),
        )
        enqueue_message(
            CHANNELS[platform],
            payload,
            LIFETIMES[notification.kind],
            user_id=user_id,
            heater_id=heater_id,
            group_id=group_ids[user_id],
        )


def find_push_reachable_user_ids(user_ids: Iterable[UUID], kind: NotificationKind) -> set[UUID]:
    """Return those of `user_ids` who have a registered phone and have not turned `kind` off."""
    return set(db.session.scalars(_select_phones(user_ids, kind)))


def _select_phones(
    user_ids: Iterable[UUID], kind: NotificationKind
) -> Select[UUID, Language, UUID, PushPlatform]:
    return (
        select(User.id, User.language, PushToken.session_id, PushToken.platform)
        .join(UserSession, UserSession.user_id == User.id)
        .join(PushToken, PushToken.session_id == UserSession.id)
        .where(
            User.id.in_(list(user_ids)),
            UserSession.expires_at > get_now(),
            ~PushToken.is_rejected,
            ~exists().where(MutedNotification.user_id == User.id, MutedNotification.kind == kind),
        )
    )


def _append_heater_id(route: str, heater_id: UUID | None) -> str:
    if heater_id is None:
        return route
    return f"{route}{'&' if '?' in route else '?'}heaterId={heater_id}"
