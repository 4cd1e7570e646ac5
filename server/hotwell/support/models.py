from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hotwell.accounts.models import User
from hotwell.database import Model


class ManualFormat(StrEnum):
    PDF = "pdf"
    HTML = "html"


class TicketCategory(StrEnum):
    FAULT = "fault"
    CONNECTION = "connection"
    APP = "app"
    ACCOUNT = "account"
    OTHER = "other"


class TicketStatus(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    FAILED = "failed"


class Manual(Model):
    __tablename__ = "manuals"

    model: Mapped[str] = mapped_column(primary_key=True)
    format: Mapped[ManualFormat]
    checksum: Mapped[str]
    content: Mapped[bytes] = mapped_column(deferred=True)


class SupportTicket(Model):
    """A ticket belongs to its author, so it outlives the link to its heater."""

    __tablename__ = "support_tickets"

    id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    heater_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("heaters.id", ondelete="SET NULL"), index=True
    )
    model: Mapped[str | None]
    serial: Mapped[str | None]
    category: Mapped[TicketCategory]
    message: Mapped[str]
    status: Mapped[TicketStatus]
    outbox_message_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbox_messages.id", ondelete="SET NULL"), index=True
    )
    created_at: Mapped[datetime]

    user: Mapped[User] = relationship()
