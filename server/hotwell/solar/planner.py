"""The rules that turn a forecast into daytime heating. Pure functions, without the database."""

from dataclasses import dataclass
from enum import StrEnum
from statistics import fmean

from hotwell.heaters.rules import MIN_TANK_L_FOR_BATH
from hotwell.solar.forecast import DAYTIME_END_HOUR, DAYTIME_START_HOUR, DayForecast
from hotwell_adapter.quantities import HEATING_L_PER_HOUR

MIN_SOLAR_WM2 = 400
MAX_CLOUD_PCT = 50
STORM_GUST_KMH = 90
STORM_PRECIPITATION_MM = 100

MAX_SHIFTED_SHARE = 0.5
MIN_SHIFT_MINUTES = 10
SHIFT_STEP_MINUTES = 5
MORNING_USE_MARGIN = 1.25
# Panels deliver this share of their rating at 1000 W/m², after heat and inverter losses.
PANEL_PERFORMANCE_RATIO = 0.8

# The weights of the hour before, the hour itself and the hour after.
_SMOOTHING_WEIGHTS = (1, 2, 1)
_NOON_HOUR = 12


class PlanOutcome(StrEnum):
    SHIFTED = "shifted"
    WEAK_SUN = "weakSun"
    CLOUDY = "cloudy"
    STORM_RESERVE = "stormReserve"
    FORECAST_UNAVAILABLE = "forecastUnavailable"
    PAUSED_FOR_AWAY = "pausedForAway"
    OFF = "off"


@dataclass(frozen=True)
class HomeProfile:
    solar_kw: float
    input_kw: float
    target_l: float
    """What the tank holds after a night without a shift."""
    night_heating_l: float
    morning_use_l: float
    """The usual use from midnight to the end of the daytime."""


def is_storm(forecast: DayForecast) -> bool:
    has_storm_gusts = (forecast.max_gust_kmh or 0) >= STORM_GUST_KMH
    return has_storm_gusts or (forecast.precipitation_mm or 0) >= STORM_PRECIPITATION_MM


def classify_forecast(forecast: DayForecast) -> PlanOutcome:
    if forecast.cloud_pct > MAX_CLOUD_PCT:
        return PlanOutcome.CLOUDY
    return PlanOutcome.SHIFTED if forecast.solar_wm2 >= MIN_SOLAR_WM2 else PlanOutcome.WEAK_SUN


def calculate_panel_output_kw(solar_kw: float, solar_wm2: float) -> float:
    return solar_kw * PANEL_PERFORMANCE_RATIO * solar_wm2 / 1000


def calculate_shift_minutes(forecast: DayForecast, home: HomeProfile) -> int:
    """For a forecast that passes the thresholds, so the result is never 0."""
    panel_share = min(
        1, calculate_panel_output_kw(home.solar_kw, forecast.solar_wm2) / home.input_kw
    )
    reserve_l = max(home.morning_use_l * MORNING_USE_MARGIN, MIN_TANK_L_FOR_BATH)
    shifted_l = min(
        home.night_heating_l * MAX_SHIFTED_SHARE * panel_share, home.target_l - reserve_l
    )
    step_count = int(shifted_l / HEATING_L_PER_HOUR * 60 / SHIFT_STEP_MINUTES)
    daytime_minutes = (DAYTIME_END_HOUR - DAYTIME_START_HOUR) * 60
    return min(max(step_count * SHIFT_STEP_MINUTES, MIN_SHIFT_MINUTES), daytime_minutes)


def list_minute_hours(start_hour: int, minutes: int) -> list[int]:
    """Return the local hour of each minute of a shift."""
    return [start_hour + minute // 60 for minute in range(minutes)]


def choose_start_hour(forecast: DayForecast, minutes: int) -> int:
    """Return the sunniest whole hour from which `minutes` end within the daytime.

    A tie, as in a forecast without hourly values, goes to the shift nearest noon.
    """
    radiation = _smooth_daytime_radiation(forecast.hourly_solar_wm2 or [None] * 24)

    def rank_start(hour: int) -> tuple[float, float]:
        total = sum(radiation[minute_hour] for minute_hour in list_minute_hours(hour, minutes))
        return round(total), -abs(hour + minutes / 120 - _NOON_HOUR)

    return max(
        (hour for hour in radiation if hour + minutes / 60 <= DAYTIME_END_HOUR), key=rank_start
    )


def _smooth_daytime_radiation(hourly_wm2: list[float | None]) -> dict[int, float]:
    """Average each hour with its neighbours, because a forecast's single hours are unreliable."""
    return {
        hour: fmean(
            [
                (hourly_wm2[hour] or 0) if value is None else value
                for value in hourly_wm2[hour - 1 : hour + 2]
            ],
            _SMOOTHING_WEIGHTS,
        )
        for hour in range(DAYTIME_START_HOUR, DAYTIME_END_HOUR)
    }
