import datetime as dt
from enum import StrEnum

from pydantic import Field

from hotwell.solar.planner import PlanOutcome
from hotwell_adapter.camel_model import CamelModel
from hotwell_adapter.quantities import HeatingMode

PLAN_RESOURCE = "solar-plan"
STORM_RESOURCE = "storm-reserve"


class ForecastCheckState(CamelModel):
    is_forecast_configured: bool
    is_paused_for_away: bool
    next_check_at: dt.datetime | None


class SolarPlanResponse(ForecastCheckState):
    """The plan for today, or from 18:00 for tomorrow."""

    date: dt.date | None = Field(description="Null, like `outcome`, when there is no plan.")
    outcome: PlanOutcome | None
    forecast_solar_wm2: float | None
    cloud_pct: int | None
    hourly_solar_wm2: list[float | None] | None = Field(description="By local hour.")
    planned_shift_minutes: int
    start_time: str | None
    applied_at: dt.datetime | None = Field(description="When the heater confirmed the plan.")
    is_delivery_pending: bool
    is_awaiting_forecast: bool = Field(description="A failed fetch is being retried.")


class StormPhase(StrEnum):
    PENDING = "pending"
    FILLING = "filling"
    RESTORING = "restoring"


class StormReserveResponse(ForecastCheckState):
    date: dt.date | None = Field(description="Of the last check, unless that date has passed.")
    max_gust_kmh: float | None
    precipitation_mm: float | None
    is_storm_forecast: bool
    phase: StormPhase | None
    previous_mode: HeatingMode | None
    ends_at: dt.datetime | None
    storm_gust_kmh: int
    storm_precipitation_mm: int
