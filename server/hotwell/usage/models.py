import datetime as dt
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import ForeignKey, Index, Integer
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from hotwell.database import Model
from hotwell.usage.local_days import Interval
from hotwell_adapter.reports import DrawKind, HeatingRunKind


class Draw(Model):
    __tablename__ = "draws"
    __table_args__ = (Index(None, "heater_id", "started_at"),)

    heater_id: Mapped[UUID] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    started_at: Mapped[dt.datetime]
    volume_l: Mapped[float]
    kind: Mapped[DrawKind]
    command_id: Mapped[UUID | None]
    """The command that started a bath; null for one started at the wall panel."""
    timezone: Mapped[str] = mapped_column(server_default="UTC")
    """The heater's time zone at the first report, which fixes the draw's local day."""

    @property
    def local_start(self) -> dt.datetime:
        return self.started_at.astimezone(ZoneInfo(self.timezone))


class HeatingRun(Model):
    __tablename__ = "heating_runs"
    __table_args__ = (Index(None, "heater_id", "started_at"),)

    heater_id: Mapped[UUID] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    started_at: Mapped[dt.datetime]
    ended_at: Mapped[dt.datetime | None]
    kind: Mapped[HeatingRunKind]
    timezone: Mapped[str] = mapped_column(server_default="UTC")
    """The heater's time zone at the first report, which fixes the run's local days."""

    @property
    def zone(self) -> ZoneInfo:
        return ZoneInfo(self.timezone)

    @property
    def interval(self) -> Interval:
        """Empty until the end is reported."""
        ended_at = self.ended_at or self.started_at
        return Interval(self.started_at.astimezone(dt.UTC), ended_at.astimezone(dt.UTC))


class UsageDay(Model):
    """The totals of one local day, derived from its draws and finished heating runs."""

    __tablename__ = "usage_days"

    heater_id: Mapped[UUID] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), primary_key=True
    )
    date: Mapped[dt.date] = mapped_column(primary_key=True)
    hourly_litres: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    """24 values by local hour; an hour that a clock change repeats holds both occurrences."""
    hourly_heating_minutes: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    bath_l: Mapped[int]
    bath_count: Mapped[int]
    heating_start: Mapped[dt.time | None]
    heating_end: Mapped[dt.time | None]
    missing_hours: Mapped[list[int] | None] = mapped_column(ARRAY(Integer))
    """The hours without readings, stored at a time zone change; null while they are derived."""

    @property
    def hot_water_l(self) -> int:
        return sum(self.hourly_litres)

    @property
    def heating_minutes(self) -> int:
        return sum(self.hourly_heating_minutes)
