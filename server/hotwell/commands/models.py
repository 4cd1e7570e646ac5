from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hotwell.accounts.models import User
from hotwell.database import Model
from hotwell.heaters.models import Heater
from hotwell_adapter.commands import CommandType


class CommandState(StrEnum):
    PENDING = "pending"
    SENT = "sent"
    ACCEPTED = "accepted"
    DONE = "done"
    FAILED = "failed"
    EXPIRED = "expired"


class CommandOrigin(StrEnum):
    USER = "user"
    RESERVATION = "reservation"
    SOLAR = "solar"
    AWAY = "away"
    AUTO_EXTRA_HEAT = "autoExtraHeat"
    STORM = "storm"


class FailReason(StrEnum):
    """The adapter's `RefusalCode` values, and the server's own two."""

    HEATER_FAULT = "heaterFault"
    HEATER_NOT_RESPONDING = "heaterNotResponding"
    NOT_SUPPORTED = "notSupported"
    VALUE_REJECTED = "valueRejected"
    NOT_ENOUGH_HOT_WATER = "notEnoughHotWater"
    TANK_FULL = "tankFull"
    REFUSED = "refused"
    NOT_CONFIRMED = "notConfirmed"
    SUPERSEDED = "superseded"


OPEN_STATES = (CommandState.PENDING, CommandState.SENT, CommandState.ACCEPTED)
# Literal SQL, so that PostgreSQL matches queries to the partial indexes.
IS_OPEN = text("state IN ('pending', 'sent', 'accepted')")


class Command(Model):
    __tablename__ = "commands"
    __table_args__ = (
        Index(None, "heater_id", "sequence"),
        Index("ix_commands_open", "heater_id", postgresql_where=IS_OPEN),
        Index(
            "uq_commands_open_bath",
            "heater_id",
            unique=True,
            postgresql_where=text(f"{IS_OPEN} AND type IN ('fillBath', 'stopBath', 'reheatBath')"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True)
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    heater_id: Mapped[UUID] = mapped_column(ForeignKey("heaters.id", ondelete="CASCADE"))
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    origin: Mapped[CommandOrigin]
    type: Mapped[CommandType]
    params: Mapped[dict[str, Any]]
    state: Mapped[CommandState]
    fail_reason: Mapped[FailReason | None]
    created_at: Mapped[datetime]
    updated_at: Mapped[datetime]
    deadline_at: Mapped[datetime]
    """When the current state times out: first for acceptance, then for confirmation."""

    heater: Mapped[Heater] = relationship()
    # A lazy load would run inside Pydantic, which reports a database error as invalid data.
    user: Mapped[User | None] = relationship(lazy="selectin")

    @property
    def user_display_name(self) -> str | None:
        return self.user.display_name if self.user else None
