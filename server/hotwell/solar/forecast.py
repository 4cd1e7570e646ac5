"""What the planner knows about one local day's weather, and where it comes from."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from typing import Protocol, Self
from zoneinfo import ZoneInfo

from hotwell_adapter.camel_model import CamelModel

DAYTIME_START_HOUR = 10
DAYTIME_END_HOUR = 15


@dataclass(frozen=True)
class Cell:
    """A home's coordinates rounded to 0.1°, the only form in which they leave the server."""

    latitude: float
    longitude: float

    @classmethod
    def from_coordinates(cls, latitude: float, longitude: float) -> Self:
        return cls(round(latitude, 1), round(longitude, 1))


class DayForecast(CamelModel):
    solar_wm2: float
    """The daytime mean."""
    cloud_pct: int
    """The daytime mean."""
    hourly_solar_wm2: list[float | None] | None = None
    """24 means, indexed by the local hour at which each starts. No daytime value is null."""
    max_gust_kmh: float | None = None
    precipitation_mm: float | None = None


class ForecastSource(Protocol):
    @property
    def is_configured(self) -> bool: ...

    def fetch_forecasts(
        self, cells: Sequence[Cell], day: date, zone: ZoneInfo
    ) -> dict[Cell, DayForecast]:
        """Make one request. A cell whose forecast is unavailable is absent from the result."""
        ...
