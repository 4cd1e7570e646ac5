from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hotwell.database import Model
from hotwell.heaters.models import Heater, Role
from hotwell.outbox.models import DeliveryState, OutboxMessage


class InvitationState(StrEnum):
    SENDING = "sending"
    SENT = "sent"
    UNDELIVERABLE = "undeliverable"
    EXPIRED = "expired"


_STATE_BY_DELIVERY_STATE = {
    DeliveryState.PENDING: InvitationState.SENDING,
    DeliveryState.DELIVERED: InvitationState.SENT,
    DeliveryState.FAILED: InvitationState.UNDELIVERABLE,
    DeliveryState.EXPIRED: InvitationState.UNDELIVERABLE,
}


class Invitation(Model):
    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("heater_id", "email"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    heater_id: Mapped[UUID] = mapped_column(ForeignKey("heaters.id", ondelete="CASCADE"))
    email: Mapped[str | None] = mapped_column(index=True)
    """Null after acceptance. The row remains so that a used code is told from a wrong one."""
    role: Mapped[Role]
    is_operation_granted: Mapped[bool]
    code_hash: Mapped[str] = mapped_column(unique=True)
    sent_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    delivery_state: Mapped[DeliveryState]
    """Copied from the mail, whose outbox row can be deleted earlier."""
    mail_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("outbox_messages.id", ondelete="SET NULL"), index=True
    )

    heater: Mapped[Heater] = relationship()
    mail: Mapped[OutboxMessage | None] = relationship()

    def get_state(self, now: datetime) -> InvitationState:
        if self.expires_at <= now:
            return InvitationState.EXPIRED
        return _STATE_BY_DELIVERY_STATE[self.delivery_state]
