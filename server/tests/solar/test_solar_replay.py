import pytest

from benchmarks.solar_replay import WeatherDay, replay_days


def test_replay_credits_a_start_in_the_sunnier_hours():
    solar_wm2 = [{10: 332.5, 11: 332.5}.get(hour, 665) for hour in range(24)]
    result = replay_days([WeatherDay(solar_wm2, [0] * 24)], solar_kw=2.5, error=0, seed=0)
    assert (result.planner_pct, result.baseline_pct) == pytest.approx((100, 50))


def test_weather_without_a_sunny_day_is_a_named_error():
    with pytest.raises(ValueError, match="no complete day passes"):
        replay_days([WeatherDay([0] * 24, [100] * 24)], solar_kw=4, error=0, seed=0)
