from datetime import date
from uuid import UUID

from sqlalchemy import ForeignKey, Integer, Numeric
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from hotwell.advice.currencies import Currency
from hotwell.database import Model


class Tariff(Model):
    __tablename__ = "tariffs"

    heater_id: Mapped[UUID] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), primary_key=True
    )
    price_per_kwh: Mapped[float] = mapped_column(Numeric(8, 4, asdecimal=False))
    currency: Mapped[Currency]


class TankMonitor(Model):
    """What a status report is compared with. Written under the heater's lock."""

    __tablename__ = "tank_monitors"

    heater_id: Mapped[UUID] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), primary_key=True
    )
    is_low: Mapped[bool]
    """True from a `tankLow` notification until the tank has recovered."""
    calculated_on: Mapped[date]
    """The local date on which `usual_bath_l` and `hourly_demand_l` were derived from usage."""
    usual_bath_l: Mapped[int]
    hourly_demand_l: Mapped[list[int]] = mapped_column(ARRAY(Integer))
