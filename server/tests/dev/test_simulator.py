from datetime import timedelta

import pytest

from dev.simulator.heater import SimulatedHeater
from dev.simulator.tank import Tank
from tests.support.fakes import START_TIME


@pytest.fixture
def heater():
    return SimulatedHeater(now=START_TIME, timezone="Asia/Tokyo", tank=Tank(remaining_l=200))


def test_night_heating_reaches_the_mode_target_by_morning(heater):
    heater.advance_to(START_TIME + timedelta(hours=19))
    assert heater.tank.remaining_l == pytest.approx(276, abs=2)


def test_level_6_bath_is_full_after_15_minutes(heater):
    heater.bath.start_filling(START_TIME, None)
    heater.advance_to(START_TIME + timedelta(minutes=15))
    assert heater.bath.state == "keepingWarm"


def test_bath_draw_is_in_tank_litres(heater):
    heater.bath.start_filling(START_TIME, None)
    heater.advance_to(START_TIME + timedelta(minutes=20))
    (draw,) = heater.unreported_usage
    assert draw.volume_l == pytest.approx(180 * 26 / 63)


def test_keeping_warm_ends_after_4_hours(heater):
    heater.bath.keep_warm(START_TIME)
    heater.advance_to(START_TIME + timedelta(hours=4))
    assert heater.bath.state == "off"
