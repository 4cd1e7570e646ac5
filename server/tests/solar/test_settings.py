import pytest

from hotwell_adapter.reports import DeviceInfo
from tests.solar.solar_home import SOLAR_ON, SolarHome


@pytest.fixture
def home(app, fakes):
    return SolarHome(app, fakes)


@pytest.mark.parametrize("solar_kw", [0, 0.4, 50.1, -3, "many", None])
def test_invalid_panel_size_is_refused_by_name(home, solar_kw):
    response = home.update_heater({"hasSolar": True, "solarKw": solar_kw})
    assert (response.status_code, list(response.json["fields"])) == (422, ["solarKw"])
    assert not home.owner.get(home.household.path).json["hasSolar"]


@pytest.mark.parametrize("field", ["hasSolar", "isStormReserveEnabled"])
def test_heater_without_the_capability_is_refused_by_name(app, fakes, field):
    home = SolarHome(app, fakes, DeviceInfo(capabilities=[]))
    response = home.update_heater({field: True, "solarKw": 4})
    assert (response.json["code"], list(response.json["fields"])) == ("notSupported", [field])


def test_turning_solar_on_in_the_evening_plans_at_once(home):
    home.run_until(20)
    home.update_heater(SOLAR_ON)
    home.execute_commands()
    assert home.get_plan()["appliedAt"] is not None


@pytest.mark.parametrize("changes", [{"hasSolar": False}, {"homeLat": None, "homeLon": None}])
def test_turning_solar_off_or_removing_the_home_clears_the_shift(home, changes):
    home.update_heater(SOLAR_ON)
    home.run_until(18)
    home.update_heater(changes)
    home.execute_commands()
    assert home.household.get_status()["solarShift"] is None


def test_turning_solar_off_clears_a_shift_that_is_still_in_flight(home):
    home.update_heater(SOLAR_ON)
    home.move_clock_to(18)
    home.update_heater({"hasSolar": False})
    home.execute_commands()
    assert home.household.get_status()["solarShift"] is None


def test_offline_heater_has_its_shift_cleared_when_it_is_online_again(home):
    home.update_heater(SOLAR_ON)
    home.run_until(18)
    home.simulator.is_responding = False
    home.run_until(19)
    home.update_heater({"hasSolar": False})
    home.simulator.is_responding = True
    home.run_until(20)
    assert home.household.get_status()["solarShift"] is None


def test_heater_without_a_home_location_is_not_checked(app, fakes):
    home = SolarHome(app, fakes, homeLat=None, homeLon=None)
    home.update_heater(SOLAR_ON)
    assert home.get_plan()["nextCheckAt"] is None


def test_time_zone_change_moves_the_check(home):
    home.update_heater(SOLAR_ON)
    home.update_heater({"timezone": "Asia/Kolkata"})
    assert home.get_plan()["nextCheckAt"] == "2027-01-11T12:30:00Z"


def test_failed_fetch_after_a_change_reuses_the_evening_forecast(home):
    home.update_heater(SOLAR_ON)
    home.run_until(18)
    home.set_forecast(is_failing=True)
    home.update_heater({"solarKw": 1})
    home.execute_commands()
    assert home.get_plan()["outcome"] == "shifted"
