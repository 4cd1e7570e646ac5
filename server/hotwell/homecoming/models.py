from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKeyConstraint
from sqlalchemy.orm import Mapped, mapped_column

from hotwell.database import Model


class GeoSetting(Model):
    """One member's homecoming alert for one heater. It is deleted with the membership."""

    __tablename__ = "geo_settings"
    __table_args__ = (
        ForeignKeyConstraint(
            ["heater_id", "user_id"],
            ["memberships.heater_id", "memberships.user_id"],
            ondelete="CASCADE",
        ),
    )

    user_id: Mapped[UUID] = mapped_column(primary_key=True)
    heater_id: Mapped[UUID] = mapped_column(primary_key=True)
    enabled: Mapped[bool]
    radius_m: Mapped[int]
    last_triggered_at: Mapped[datetime | None]
