from dataclasses import replace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from hotwell.solar import planner
from hotwell.solar.forecast import DayForecast

HOME = planner.HomeProfile(
    solar_kw=4, input_kw=1.33, target_l=276, night_heating_l=240, morning_use_l=50
)
SUNNY = DayForecast(solar_wm2=650, cloud_pct=20)


def create_forecast(wm2_by_hour):
    hourly = [wm2_by_hour.get(hour, 300) for hour in range(24)]
    return SUNNY.model_copy(update={"hourly_solar_wm2": hourly})


@pytest.mark.parametrize(
    ("solar_wm2", "cloud_pct", "expected"),
    [(399, 20, "weakSun"), (400, 20, "shifted"), (650, 50, "shifted"), (650, 51, "cloudy")],
)
def test_solar_thresholds(solar_wm2, cloud_pct, expected):
    forecast = DayForecast(solar_wm2=solar_wm2, cloud_pct=cloud_pct)
    assert planner.classify_forecast(forecast) == expected


@pytest.mark.parametrize(
    ("gust_kmh", "precipitation_mm", "expected"),
    [(89.9, 99.9, False), (90, 0, True), (0, 100, True), (None, None, False)],
)
def test_storm_thresholds(gust_kmh, precipitation_mm, expected):
    values = {"max_gust_kmh": gust_kmh, "precipitation_mm": precipitation_mm}
    assert planner.is_storm(SUNNY.model_copy(update=values)) is expected


def test_large_panels_take_half_of_the_night_heating():
    assert planner.calculate_shift_minutes(SUNNY, HOME) == 90


def test_small_panels_take_less():
    assert planner.calculate_shift_minutes(SUNNY, replace(HOME, solar_kw=1)) == 35


def test_usual_morning_use_limits_the_shift():
    assert planner.calculate_shift_minutes(SUNNY, replace(HOME, morning_use_l=180)) == 35


def test_shift_starts_in_the_sunniest_hours():
    assert planner.choose_start_hour(create_forecast({13: 800, 14: 800}), 120) == 13


def test_forecast_without_hourly_values_centres_the_shift_on_noon():
    assert planner.choose_start_hour(SUNNY, 120) == 11


@given(
    hourly=st.lists(st.floats(0, 1200), min_size=24, max_size=24),
    solar_kw=st.floats(0.5, 50),
    night_heating_l=st.floats(0, 2000),
    morning_use_l=st.floats(0, 2000),
)
def test_shift_is_positive_inside_the_daytime_and_at_most_half(
    hourly, solar_kw, night_heating_l, morning_use_l
):
    home = planner.HomeProfile(solar_kw, 1.33, 2000, night_heating_l, morning_use_l)
    forecast = create_forecast(dict(enumerate(hourly)))
    minutes = planner.calculate_shift_minutes(forecast, home)
    start_hour = planner.choose_start_hour(forecast, minutes)
    assert 10 <= start_hour < start_hour + minutes / 60 <= 15
    assert minutes <= max(night_heating_l / 80 * 60 / 2, planner.MIN_SHIFT_MINUTES)
