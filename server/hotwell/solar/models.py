import datetime as dt
from typing import Any
from uuid import UUID

from sqlalchemy import ForeignKey, Select, select
from sqlalchemy.orm import Mapped, mapped_column

from hotwell.adapters.models import HeaterStatus
from hotwell.database import Model
from hotwell.heaters.models import Heater
from hotwell.solar.forecast import DayForecast
from hotwell.solar.planner import PlanOutcome
from hotwell_adapter.commands import SolarShift
from hotwell_adapter.quantities import HeatingMode


class HeaterRow(Model):
    """A table with at most one row per heater."""

    __abstract__ = True

    heater_id: Mapped[UUID] = mapped_column(
        ForeignKey("heaters.id", ondelete="CASCADE"), primary_key=True, sort_order=-1
    )

    @classmethod
    def select_online_heater_ids(cls) -> Select[UUID]:
        """An offline heater's row stays due, and is handled as soon as the heater is online."""
        return (
            select(cls.heater_id)
            .join(Heater)
            .join(HeaterStatus, HeaterStatus.adapter_id == Heater.adapter_id)
            .where(HeaterStatus.online)
        )


class ForecastCheck(HeaterRow):
    """Exists while the heater has a home location, and solar heating or storm reserve is on."""

    __tablename__ = "forecast_checks"

    next_check_at: Mapped[dt.datetime] = mapped_column(index=True)
    date: Mapped[dt.date | None]
    """The local date for which the last check was made."""
    forecast_values: Mapped[dict[str, Any] | None]

    @property
    def forecast(self) -> DayForecast | None:
        return DayForecast.model_validate(self.forecast_values) if self.forecast_values else None


class SolarPlan(HeaterRow):
    """The latest plan. Each evening's replaces it."""

    __tablename__ = "solar_plans"

    date: Mapped[dt.date]
    outcome: Mapped[PlanOutcome]
    start_hour: Mapped[int]
    planned_shift_minutes: Mapped[int]
    is_awaiting_forecast: Mapped[bool] = mapped_column(default=False)
    """The fetch is being retried; the shift is the previous plan's, and is not sent yet."""
    applied_at: Mapped[dt.datetime | None]
    next_delivery_at: Mapped[dt.datetime | None] = mapped_column(index=True)
    delivery_attempt_count: Mapped[int] = mapped_column(default=0)

    @property
    def shift(self) -> SolarShift:
        return SolarShift(
            date=self.date,
            start_time=f"{self.start_hour:02}:00",
            planned_shift_minutes=self.planned_shift_minutes,
        )


class StormReserve(HeaterRow):
    """Exists from a storm forecast until the heater is back in the household's mode."""

    __tablename__ = "storm_reserves"

    ends_at: Mapped[dt.datetime]
    next_action_at: Mapped[dt.datetime] = mapped_column(index=True)
    applied_at: Mapped[dt.datetime | None]
    previous_mode: Mapped[HeatingMode | None]
    """The mode to restore; null if the reserve did not replace one."""
    remaining_extra_heat_count: Mapped[int]
    """For a heater without modes, which extra heating fills."""
