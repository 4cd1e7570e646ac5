from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hotwell.database import Model
from hotwell.heaters.models import OfflinePeriod
from hotwell.notifications.push_sender import PushPlatform


class NotificationKind(StrEnum):
    BATH_READY = "bathReady"
    RESERVATION_SKIPPED = "reservationSkipped"
    HEATER_FAULT = "heaterFault"
    HEATER_OFFLINE = "heaterOffline"
    TANK_LOW = "tankLow"
    HOMECOMING = "homecoming"
    WATCH_OVER = "watchOver"
    STORM_RESERVE = "stormReserve"
    HOUSEHOLD = "household"
    TEST = "test"


class PushToken(Model):
    """A signed-in phone's push address. It is deleted with the session."""

    __tablename__ = "push_tokens"

    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("user_sessions.id", ondelete="CASCADE"), primary_key=True
    )
    token: Mapped[str] = mapped_column(unique=True)
    platform: Mapped[PushPlatform]
    registered_at: Mapped[datetime]
    is_rejected: Mapped[bool]
    """The push service refused the token. Registering it again clears this."""


class MutedNotification(Model):
    """A kind that the user has turned off. Every kind is on by default."""

    __tablename__ = "muted_notifications"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[NotificationKind] = mapped_column(primary_key=True)


class OfflineAlert(Model):
    """Records that the household was told of an offline period."""

    __tablename__ = "offline_alerts"

    offline_period_id: Mapped[UUID] = mapped_column(
        ForeignKey("offline_periods.id", ondelete="CASCADE"), primary_key=True
    )


Index(
    "ix_offline_periods_ongoing",
    OfflinePeriod.started_at,
    postgresql_where=OfflinePeriod.ended_at.is_(None),
)
