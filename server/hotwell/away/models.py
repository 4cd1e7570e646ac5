from datetime import date, datetime, time, timedelta
from enum import StrEnum
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from hotwell.commands.models import Command
from hotwell.database import Model
from hotwell.heaters.models import Heater
from hotwell.local_time import convert_to_instant
from hotwell_adapter.quantities import NIGHT_HEATING_END, calculate_resume_date


class AwayState(StrEnum):
    """`stopping` and `resuming` include the wait for an offline heater."""

    SCHEDULED = "scheduled"
    STOPPING = "stopping"
    STOPPED = "stopped"
    STOP_FAILED = "stopFailed"
    RESUMING = "resuming"
    RESUME_FAILED = "resumeFailed"
    RESUMED = "resumed"


class AwayPeriod(Model):
    """A heater has at most one active period. The others are kept for its usage history."""

    __tablename__ = "away_periods"
    __table_args__ = (
        Index(None, "heater_id", "end"),
        Index("uq_away_periods_active", "heater_id", unique=True, postgresql_where=text("active")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    heater_id: Mapped[UUID] = mapped_column(ForeignKey("heaters.id", ondelete="CASCADE"))
    start: Mapped[date]
    end: Mapped[date]
    """The return date."""
    active: Mapped[bool] = mapped_column(default=True)
    state: Mapped[AwayState]
    cancelled_on: Mapped[date | None]
    has_sent_stop: Mapped[bool] = mapped_column(default=False)
    command_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("commands.id", ondelete="SET NULL"), index=True
    )
    """The latest attempt to stop or to resume."""
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_run_at: Mapped[datetime | None] = mapped_column(index=True)

    heater: Mapped[Heater] = relationship()
    command: Mapped[Command | None] = relationship()

    @property
    def is_cancelled(self) -> bool:
        return self.cancelled_on is not None

    @property
    def stops_at(self) -> datetime:
        return convert_to_instant(self.start, NIGHT_HEATING_END, self.heater.zone)

    @property
    def resumes_at(self) -> datetime:
        resume_date = calculate_resume_date(self.start, self.end)
        return convert_to_instant(resume_date, time(), self.heater.zone)

    @property
    def ends_at(self) -> datetime:
        """The end of the return date, until which reservations stay paused."""
        return convert_to_instant(self.end + timedelta(days=1), time(), self.heater.zone)
