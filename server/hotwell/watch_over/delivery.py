"""Reaches each recipient by push, and by e-mail where push cannot."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import select

from hotwell.accounts.models import User
from hotwell.database import db
from hotwell.localization import LocalizedText
from hotwell.mail.service import MailContent, compose_mail, enqueue_mail
from hotwell.notifications.service import (
    Notification,
    NotificationKind,
    UndeliveredPush,
    find_push_reachable_user_ids,
    notify_recipients,
)
from hotwell.watch_over.models import WatchRecipient
from hotwell.watch_over.schemas import WatchChannel

MAIL_LIFETIME = timedelta(hours=24)

_MAIL_FOOTER = LocalizedText(
    "You get this by e-mail because a notification couldn't reach your phone. "
    "You can change watch-over in the app, under Automation.",
    "スマートフォンに通知を届けられなかったため、メールでお知らせしています。"
    "見守りの設定はアプリで変更できます。",
)


@dataclass(frozen=True)
class Contact:
    user: User
    channel: WatchChannel


def list_contacts(users: Sequence[User]) -> list[Contact]:
    push_user_ids = find_push_reachable_user_ids(
        [user.id for user in users], NotificationKind.WATCH_OVER
    )
    return [
        Contact(user, WatchChannel.PUSH if user.id in push_user_ids else WatchChannel.EMAIL)
        for user in users
    ]


def group_recipients_by_heater(heater_ids: Iterable[UUID]) -> defaultdict[UUID, list[Contact]]:
    rows = db.session.execute(
        select(WatchRecipient.heater_id, User)
        .join(User, User.id == WatchRecipient.user_id)
        .where(WatchRecipient.heater_id.in_(list(heater_ids)))
    ).all()
    recipients = defaultdict(list)
    for (heater_id, _), contact in zip(rows, list_contacts([row[1] for row in rows]), strict=True):
        recipients[heater_id].append(contact)
    return recipients


def send_notifications(deliveries: Sequence[tuple[Notification, Sequence[Contact]]]) -> None:
    notify_recipients(
        [
            (notification, [item.user.id for item in contacts if item.channel is WatchChannel.PUSH])
            for notification, contacts in deliveries
        ]
    )
    for notification, contacts in deliveries:
        heater_id = notification.heater.id if notification.heater else None
        for user in (item.user for item in contacts if item.channel is WatchChannel.EMAIL):
            _send_mail(user, heater_id, *notification.compose(user.language))


def mail_undelivered_push(push: UndeliveredPush) -> None:
    user = db.session.get(User, push.user_id) if push.kind is NotificationKind.WATCH_OVER else None
    if user is not None:
        _send_mail(user, push.heater_id, push.title, push.body)


def _send_mail(user: User, heater_id: UUID | None, title: str, body: str) -> None:
    content = MailContent(
        language=user.language,
        subject=title,
        paragraphs=[body],
        footer=_MAIL_FOOTER.format_in(user.language),
    )
    mail = compose_mail(user.email, content)
    enqueue_mail(mail, MAIL_LIFETIME, user_id=user.id, heater_id=heater_id)
