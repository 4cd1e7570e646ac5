import datetime as dt
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hotwell.database import Model
from hotwell.heaters.models import Heater


class WatchResult(StrEnum):
    USED = "used"
    REMOTE_BATH_ONLY = "remoteBathOnly"
    NOT_USED = "notUsed"
    OFFLINE = "offline"
    """The status is unknown, because the heater was offline at the check."""
    DATA_GAP = "dataGap"
    """The status is unknown, because the window has no use and lacks readings."""


class WatchSetting(Model):
    __tablename__ = "watch_settings"

    heater_id: Mapped[UUID] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), primary_key=True
    )
    time: Mapped[dt.time]
    next_check_at: Mapped[dt.datetime | None] = mapped_column(index=True)
    """Null while watch-over is off."""
    last_check_at: Mapped[dt.datetime | None]
    """The scheduled instant of the last completed check since watch-over was turned on."""

    heater: Mapped[Heater] = relationship()

    @property
    def is_enabled(self) -> bool:
        return self.next_check_at is not None


class WatchRecipient(Model):
    __tablename__ = "watch_recipients"
    __table_args__ = (
        ForeignKeyConstraint(
            ["heater_id", "user_id"],
            ["memberships.heater_id", "memberships.user_id"],
            ondelete="CASCADE",
        ),
    )

    heater_id: Mapped[UUID] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True)


class WatchCheck(Model):
    __tablename__ = "watch_checks"

    heater_id: Mapped[UUID] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), primary_key=True
    )
    scheduled_at: Mapped[dt.datetime] = mapped_column(primary_key=True)
    """The end of the window, inclusive."""
    date: Mapped[dt.date]
    result: Mapped[WatchResult]
    last_use_at: Mapped[dt.datetime | None]
    """The last draw that needed somebody at home, in the window or before it."""
    is_away: Mapped[bool]
    is_late: Mapped[bool]
