from datetime import datetime
from enum import StrEnum
from uuid import UUID, uuid4
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, Numeric
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hotwell.accounts.models import User
from hotwell.adapters.models import Adapter
from hotwell.database import Model
from hotwell_adapter.reports import Capability


class Role(StrEnum):
    OWNER = "owner"
    MEMBER = "member"
    WATCHER = "watcher"


class Heater(Model):
    """An adapter linked to a household. Deleting the row deletes the household's data."""

    __tablename__ = "heaters"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    adapter_id: Mapped[str] = mapped_column(ForeignKey("adapters.id"), unique=True)
    owner_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    name: Mapped[str]
    timezone: Mapped[str]
    home_lat: Mapped[float | None]
    home_lon: Mapped[float | None]
    entered_capacity_l: Mapped[int | None]
    linked_at: Mapped[datetime]
    has_solar: Mapped[bool] = mapped_column(default=False)
    solar_kw: Mapped[float | None] = mapped_column(Numeric(4, 1, asdecimal=False))
    is_storm_reserve_enabled: Mapped[bool] = mapped_column(default=False)
    is_auto_extra_heat_enabled: Mapped[bool] = mapped_column(default=False)

    adapter: Mapped[Adapter] = relationship(lazy="joined", innerjoin=True)

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @property
    def tank_capacity_l(self) -> int | None:
        return self.adapter.tank_capacity_l or self.entered_capacity_l

    def has_capability(self, capability: Capability) -> bool:
        return capability in self.adapter.capabilities


class Membership(Model):
    __tablename__ = "memberships"

    heater_id: Mapped[UUID] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True, index=True
    )
    role: Mapped[Role]
    is_operation_granted: Mapped[bool] = mapped_column(default=True)
    """The owner's decision for a watcher."""
    are_controls_enabled: Mapped[bool] = mapped_column(default=True)
    """A watcher's own decision."""
    invited_at: Mapped[datetime]

    heater: Mapped[Heater] = relationship(lazy="joined", innerjoin=True)
    user: Mapped[User] = relationship()

    @property
    def can_operate(self) -> bool:
        return self.is_operation_granted and self.are_controls_enabled


class OfflinePeriod(Model):
    """A time without readings; `ended_at` is null while it lasts."""

    __tablename__ = "offline_periods"
    __table_args__ = (Index(None, "heater_id", "ended_at"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    heater_id: Mapped[UUID] = mapped_column(ForeignKey("heaters.id", ondelete="CASCADE"))
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
