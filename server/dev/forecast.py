"""The fake forecast, and the route that sets it."""

import datetime as dt
import math
from collections.abc import Sequence
from statistics import fmean
from typing import cast
from zoneinfo import ZoneInfo

from apiflask import APIBlueprint
from pydantic import ConfigDict, Field

from hotwell.services import get_services
from hotwell.solar.forecast import DAYTIME_END_HOUR, DAYTIME_START_HOUR, Cell, DayForecast
from hotwell_adapter.camel_model import CamelModel

# A clear day's radiation by local hour, from sunrise at 06:00 to sunset at 18:00.
_DAYLIGHT_CURVE = [max(0, math.sin(math.pi * (hour - 5.5) / 12)) ** 2 for hour in range(24)]

blueprint = APIBlueprint("dev_forecast", __name__, url_prefix="/dev")


class FakeForecast(CamelModel):
    model_config = ConfigDict(extra="forbid")

    date: dt.date | None = None
    """If set, every other date gets the defaults."""
    solar_wm2: float = Field(default=650, ge=0, le=1500)
    cloud_pct: int = Field(default=20, ge=0, le=100)
    has_hourly_values: bool = True
    is_storm: bool = False
    is_failing: bool = False
    is_configured: bool = True
    """False acts as a server without FORECAST_URL."""

    def create_day_forecast(self) -> DayForecast:
        scale = self.solar_wm2 / fmean(_DAYLIGHT_CURVE[DAYTIME_START_HOUR:DAYTIME_END_HOUR])
        return DayForecast(
            solar_wm2=self.solar_wm2,
            cloud_pct=self.cloud_pct,
            hourly_solar_wm2=(
                [round(share * scale) for share in _DAYLIGHT_CURVE]
                if self.has_hourly_values
                else None
            ),
            max_gust_kmh=112 if self.is_storm else 24,
            precipitation_mm=130 if self.is_storm else 0,
        )


class FakeForecastSource:
    def __init__(self) -> None:
        self.forecast = FakeForecast()

    @property
    def is_configured(self) -> bool:
        return self.forecast.is_configured

    def fetch_forecasts(
        self, cells: Sequence[Cell], day: dt.date, zone: ZoneInfo
    ) -> dict[Cell, DayForecast]:
        forecast = self.forecast if self.forecast.date in (None, day) else FakeForecast()
        return {} if forecast.is_failing else dict.fromkeys(cells, forecast.create_day_forecast())


def get_fake_source() -> FakeForecastSource:
    return cast(FakeForecastSource, get_services().forecast_source)


@blueprint.get("/forecast")
@blueprint.output(FakeForecast)
def get_forecast() -> FakeForecast:
    return get_fake_source().forecast


@blueprint.put("/forecast")
@blueprint.input(FakeForecast, arg_name="body")
@blueprint.output(FakeForecast)
def set_forecast(body: FakeForecast) -> FakeForecast:
    get_fake_source().forecast = body
    return body
