from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from hotwell.database import Model


class Channel(StrEnum):
    """One outside service. Each has its own job, so that its outage delays no other."""

    MAIL = "mail"
    APNS = "apns"
    FCM = "fcm"


class DeliveryState(StrEnum):
    PENDING = "pending"
    DELIVERED = "delivered"
    FAILED = "failed"
    EXPIRED = "expired"


class OutboxMessage(Model):
    __tablename__ = "outbox_messages"
    __table_args__ = (
        Index(None, "channel", "next_attempt_at", postgresql_where=text("state = 'pending'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    channel: Mapped[Channel]
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    heater_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), index=True
    )
    group_id: Mapped[UUID | None] = mapped_column(index=True)
    """Shared by copies of one message, such as one for each of a user's phones."""
    payload: Mapped[dict[str, Any]]
    """Emptied in a terminal state, because it can hold a code or an address."""
    state: Mapped[DeliveryState] = mapped_column(default=DeliveryState.PENDING)
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    next_attempt_at: Mapped[datetime]
    expires_at: Mapped[datetime]
