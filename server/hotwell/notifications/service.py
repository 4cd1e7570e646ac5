"""Notifications are queued in the caller's transaction; the caller commits."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from itertools import starmap
from uuid import UUID, uuid4

from blinker import Signal
from sqlalchemy import exists, select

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


@dataclass(frozen=True)
class _Phone:
    user_id: UUID
    language: Language
    session_id: UUID
    platform: PushPlatform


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
    notify_households([notification], permission)


def notify_households(
    notifications: Sequence[Notification], permission: Permission = Permission.VIEW
) -> None:
    """Notify the members of each notification's heater, in a constant number of queries."""
    heater_ids = [_get_heater_id(notification) for notification in notifications]
    if None in heater_ids:
        raise ValueError("notification.heater is required to notify a household")
    user_ids: defaultdict[UUID | None, list[UUID]] = defaultdict(list)
    for item in db.session.scalars(select(Membership).where(Membership.heater_id.in_(heater_ids))):
        if permission in list_permissions(item):
            user_ids[item.heater_id].append(item.user_id)
    notify_recipients(
        [(item, user_ids[_get_heater_id(item)]) for item in notifications], permission
    )


def notify_users(
    notification: Notification, user_ids: Iterable[UUID], permission: Permission = Permission.VIEW
) -> None:
    notify_recipients([(notification, list(user_ids))], permission)


def notify_recipients(
    deliveries: Sequence[tuple[Notification, Sequence[UUID]]],
    permission: Permission = Permission.VIEW,
) -> None:
    """Queue each notification for every phone of its users, unless they turned its kind off.

    `permission` on the notification's heater is checked at the time of delivery.
    """
    all_user_ids = {user_id for _, user_ids in deliveries for user_id in user_ids}
    kinds = {notification.kind for notification, _ in deliveries}
    phones = {kind: _find_phones(all_user_ids, kind) for kind in kinds}
    for notification, user_ids in deliveries:
        for user_id in set(user_ids):
            _enqueue_pushes(notification, phones[notification.kind].get(user_id, []), permission)


def find_push_reachable_user_ids(user_ids: Iterable[UUID], kind: NotificationKind) -> set[UUID]:
    """Return those of `user_ids` who have a registered phone and have not turned `kind` off."""
    return set(_find_phones(user_ids, kind))


def _find_phones(user_ids: Iterable[UUID], kind: NotificationKind) -> dict[UUID, list[_Phone]]:
    rows = db.session.execute(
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
    phones: dict[UUID, list[_Phone]] = {}
    for phone in starmap(_Phone, rows):
        phones.setdefault(phone.user_id, []).append(phone)
    return phones


def _enqueue_pushes(
    notification: Notification, phones: Sequence[_Phone], permission: Permission
) -> None:
    """`phones` belong to one user."""
    heater_id = _get_heater_id(notification)
    group_id = uuid4()
    for phone in phones:
        title, body = notification.compose(phone.language)
        payload = PushPayload(
            kind=notification.kind,
            user_id=phone.user_id,
            session_id=phone.session_id,
            permission=permission,
            title=title,
            body=body,
            route=_append_heater_id(notification.route, heater_id),
        )
        enqueue_message(
            CHANNELS[phone.platform],
            payload,
            LIFETIMES[notification.kind],
            user_id=phone.user_id,
            heater_id=heater_id,
            group_id=group_id,
        )


def _get_heater_id(notification: Notification) -> UUID | None:
    return notification.heater.id if notification.heater else None


def _append_heater_id(route: str, heater_id: UUID | None) -> str:
    if heater_id is None:
        return route
    return f"{route}{'&' if '?' in route else '?'}heaterId={heater_id}"
