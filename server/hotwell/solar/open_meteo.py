"""Reduces a reply in Open-Meteo's format to one local day."""

from datetime import date, datetime, time, timedelta, timezone
from statistics import fmean
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import BaseModel, Field

from hotwell.solar.forecast import DAYTIME_END_HOUR, DAYTIME_START_HOUR, DayForecast

HOURLY_VARIABLES = ("shortwave_radiation", "cloud_cover", "wind_gusts_10m", "precipitation")

_HOUR_SECONDS = 3600

Series = dict[float, float | None]
"""Values by Unix time."""


class HourlyColumns(BaseModel):
    """`cloud_cover` is an instant's value. The others describe the hour before `time`."""

    time: list[datetime]
    shortwave_radiation: list[Annotated[float, Field(ge=0, le=2000)] | None]
    cloud_cover: list[Annotated[float, Field(ge=0, le=100)] | None]
    wind_gusts_10m: list[Annotated[float, Field(ge=0, le=1000)] | None] | None = None
    precipitation: list[Annotated[float, Field(ge=0, le=1000)] | None] | None = None


class LocationReply(BaseModel):
    utc_offset_seconds: int = Field(default=0, gt=-86_400, lt=86_400)
    hourly: HourlyColumns

    def index_by_time(self, values: list[float | None] | None) -> Series:
        if values is None:
            return {}
        offset = timezone(timedelta(seconds=self.utc_offset_seconds))
        times = (row.replace(tzinfo=row.tzinfo or offset).timestamp() for row in self.hourly.time)
        return dict(zip(times, values, strict=True))


def parse_day_forecast(payload: object, day: date, zone: ZoneInfo) -> DayForecast:
    """Raise `ValueError` unless radiation and cloud cover are known for all of the daytime."""
    reply = LocationReply.model_validate(payload)
    hour_starts = [datetime.combine(day, time(hour), zone).timestamp() for hour in range(24)]
    radiation = reply.index_by_time(reply.hourly.shortwave_radiation)
    hourly_solar_wm2 = [_calculate_hour_mean(radiation, start) for start in hour_starts]
    cloud_values = [
        value
        for instant, value in reply.index_by_time(reply.hourly.cloud_cover).items()
        if hour_starts[DAYTIME_START_HOUR] <= instant <= hour_starts[DAYTIME_END_HOUR]
    ]
    solar_values = hourly_solar_wm2[DAYTIME_START_HOUR:DAYTIME_END_HOUR]
    gusts = _list_day_values(reply.index_by_time(reply.hourly.wind_gusts_10m), day, zone)
    rainfall = _list_day_values(reply.index_by_time(reply.hourly.precipitation), day, zone)
    return DayForecast(
        solar_wm2=round(_calculate_complete_mean("shortwave_radiation", solar_values), 1),
        cloud_pct=round(_calculate_complete_mean("cloud_cover", cloud_values)),
        hourly_solar_wm2=hourly_solar_wm2,
        max_gust_kmh=max(gusts, default=None),
        precipitation_mm=round(sum(rainfall), 1) if rainfall else None,
    )


def _calculate_hour_mean(series: Series, start: float) -> float | None:
    """In a zone with a fractional offset, a local hour overlaps two rows."""
    values, weights = [], []
    for row_end, value in series.items():
        overlap_seconds = _HOUR_SECONDS - abs(row_end - (start + _HOUR_SECONDS))
        if overlap_seconds > 0 and value is not None:
            values.append(value)
            weights.append(overlap_seconds)
    return fmean(values, weights) if sum(weights) == _HOUR_SECONDS else None


def _calculate_complete_mean(name: str, values: list[float | None]) -> float:
    known_values = [value for value in values if value is not None]
    if not values or len(known_values) < len(values):
        raise ValueError(f"{name} lacks daytime values")
    return fmean(known_values)


def _list_day_values(series: Series, day: date, zone: ZoneInfo) -> list[float]:
    """Return the known values of the rows whose hour has its midpoint on `day`."""
    start, end = (
        datetime.combine(day + timedelta(days=offset), time(), zone).timestamp()
        for offset in (0, 1)
    )
    return [
        value
        for row_end, value in series.items()
        if value is not None and start <= row_end - _HOUR_SECONDS / 2 < end
    ]
