from datetime import UTC, datetime, timedelta

import pytest

from hotwell.advice.top_up import (
    TankReading,
    TopUpAttempt,
    calculate_hourly_demand_l,
    choose_top_up,
    is_attempt_allowed,
)
from hotwell.advice.usual_bath import calculate_usual_bath_l
from hotwell_adapter.reports import HeatingState

NOW = datetime(2027, 1, 11, tzinfo=UTC)


@pytest.mark.parametrize(
    ("remaining_l", "demand_l", "expected_amount"),
    [
        (74, 0, None),
        (73, 0, "small"),
        (10, 0, "medium"),
        (150, 150, None),
        (100, 150, "small"),
        (0, 300, "large"),
        (368, 900, None),
        (None, 150, None),
    ],
)
def test_amount_is_the_smallest_that_restores_the_reserve(remaining_l, demand_l, expected_amount):
    reading = TankReading(remaining_l, HeatingState.IDLE)
    assert choose_top_up(reading, demand_l, 74, 460) == expected_amount


@pytest.mark.parametrize(
    "state", [HeatingState.HEATING, HeatingState.EXTRA, HeatingState.STOPPED_AWAY, None]
)
def test_only_an_idle_heater_is_topped_up(state):
    assert choose_top_up(TankReading(0, state), 0, 74, 460) is None


def test_demand_looks_three_hours_ahead():
    demand_l = calculate_hourly_demand_l([[120 if hour == 19 else 0 for hour in range(24)]])
    assert demand_l[15:20] == [0, 120, 120, 120, 0]


def test_demand_ignores_one_exceptional_day_in_20():
    assert calculate_hourly_demand_l([[1] * 24] * 19 + [[100] * 24]) == [3] * 24


@pytest.mark.parametrize(
    ("ages_minutes", "is_confirmed", "is_expected"),
    [
        ([], True, True),
        ([29], True, False),
        ([30], True, True),
        ([119], False, False),
        ([120], False, True),
        ([600, 1439], False, False),
        ([600, 1440], False, True),
        ([60, 120, 180, 240, 300], True, True),
        ([60, 120, 180, 240, 300, 360], True, False),
    ],
)
def test_attempts_are_limited(ages_minutes, is_confirmed, is_expected):
    attempts = [TopUpAttempt(NOW - timedelta(minutes=age), is_confirmed) for age in ages_minutes]
    assert is_attempt_allowed(attempts, NOW) is is_expected


@pytest.mark.parametrize(
    ("daily_bath_l", "level", "expected_l"),
    [([], None, 74), ([150], 10, 107), ([90, 95, 200], 6, 95), ([20, 20, 20], 6, 60)],
)
def test_usual_bath(daily_bath_l, level, expected_l):
    assert calculate_usual_bath_l(daily_bath_l, level) == expected_l
