from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from hotwell.database import Model
from hotwell_adapter.reports import DrawKind, HeatingRunKind


class Draw(Model):
    __tablename__ = "draws"
    __table_args__ = (Index(None, "heater_id", "started_at"),)

    heater_id: Mapped[UUID] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
    volume_l: Mapped[float]
    kind: Mapped[DrawKind]
    command_id: Mapped[UUID | None]
    """The command that started a bath; null for one started at the wall panel."""


class HeatingRun(Model):
    __tablename__ = "heating_runs"
    __table_args__ = (Index(None, "heater_id", "started_at"),)

    heater_id: Mapped[UUID] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), primary_key=True
    )
    id: Mapped[UUID] = mapped_column(primary_key=True)
    started_at: Mapped[datetime]
    ended_at: Mapped[datetime | None]
    kind: Mapped[HeatingRunKind]
