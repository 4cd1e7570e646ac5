from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from flask import render_template

from hotwell.localization import Language
from hotwell.mail.message import MailMessage
from hotwell.outbox.models import Channel, OutboxMessage
from hotwell.outbox.service import deliver_due_messages, enqueue_message
from hotwell.services import get_services


@dataclass(frozen=True)
class MailLink:
    label: str
    url: str


@dataclass(frozen=True)
class MailContent:
    """Plain text throughout; the HTML template escapes it."""

    language: Language
    subject: str
    paragraphs: Sequence[str]
    footer: str
    code: str | None = None
    link: MailLink | None = None


def compose_mail(recipient: str, content: MailContent) -> MailMessage:
    return MailMessage(
        recipient=recipient,
        subject=" ".join(content.subject.split()),
        text=render_template("mail.txt", content=content),
        html=render_template("mail.html", content=content),
    )


def enqueue_mail(
    mail: MailMessage, lifetime: timedelta, *, user_id: UUID | None, heater_id: UUID | None = None
) -> OutboxMessage:
    return enqueue_message(Channel.MAIL, mail, lifetime, user_id=user_id, heater_id=heater_id)


def deliver_due_mail(_now: datetime) -> None:
    deliver_due_messages(Channel.MAIL, _send_mail)


def _send_mail(message: OutboxMessage) -> None:
    get_services().send_mail(MailMessage.model_validate(message.payload))
