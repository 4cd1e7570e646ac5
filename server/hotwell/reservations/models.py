from datetime import datetime, time
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hotwell.commands.models import Command
from hotwell.database import Model
from hotwell.heaters.models import Heater


class SkipReason(StrEnum):
    AWAY = "away"
    BATH_IN_USE = "bathInUse"
    BATH_STATE_UNKNOWN = "bathStateUnknown"
    CANCELLED = "cancelled"
    HEATER_FAULT = "heaterFault"
    HEATER_OFFLINE = "heaterOffline"
    NOT_CONFIRMED = "notConfirmed"
    NOT_ENOUGH_HOT_WATER = "notEnoughHotWater"
    REFUSED = "refused"
    TOO_LATE = "tooLate"


class Reservation(Model):
    """Belongs to the household, so it outlasts the membership of whoever made it."""

    __tablename__ = "reservations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    heater_id: Mapped[UUID] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), index=True
    )
    ready_at: Mapped[time]
    repeat_daily: Mapped[bool]
    temp_c: Mapped[int]
    level: Mapped[int]
    enabled: Mapped[bool]
    next_ready_at: Mapped[datetime | None]
    """The next occurrence of `ready_at`; null while the reservation is disabled."""
    next_run_at: Mapped[datetime | None] = mapped_column(index=True)
    """When to start filling for `next_ready_at`, or to look again for an offline heater."""
    last_ready_at: Mapped[datetime | None]
    last_command_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("commands.id", ondelete="SET NULL"), index=True
    )
    last_skip_reason: Mapped[SkipReason | None]

    heater: Mapped[Heater] = relationship()
    last_command: Mapped[Command | None] = relationship()

    @property
    def last_sent_ready_at(self) -> datetime | None:
        """`last_ready_at`, if a fill was sent for it."""
        return self.last_ready_at if self.last_command else None
