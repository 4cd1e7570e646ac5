from datetime import timedelta

import pytest

from dev.simulator.profiles import LIMITED_DEVICE, REFERENCE_DEVICE
from hotwell_adapter.quantities import HeatingMode
from tests.solar.solar_home import SOLAR_ON, TOMORROW, SolarHome
from tests.support.push import list_pushes, register_push_token


def create_storm_home(app, fakes, device_info=REFERENCE_DEVICE):
    home = SolarHome(app, fakes, device_info)
    home.update_heater({"isStormReserveEnabled": True})
    home.set_forecast(is_storm=True)
    register_push_token(home.owner)
    return home


def count_storm_pushes(fakes):
    return sum(push.route.startswith("Automation") for push in list_pushes(fakes))


@pytest.fixture
def home(app, fakes):
    return create_storm_home(app, fakes)


def test_reserve_is_off_by_default(app, fakes):
    home = SolarHome(app, fakes)
    home.update_heater(SOLAR_ON)
    home.set_forecast(is_storm=True)
    home.run_until(18)
    assert home.list_commands("storm") == []


def test_calm_forecast_changes_nothing(home):
    home.set_forecast()
    home.run_until(18)
    assert home.list_commands("storm") == []


def test_tank_is_full_by_morning_and_the_mode_is_restored(home):
    home.run_until(18)
    home.run_until(7)
    status = home.household.get_status()
    assert status["tankRemainingL"] == pytest.approx(460, abs=2)
    assert (status["heatingMode"], home.get_reserve()["phase"]) == ("medium", None)


def test_solar_shift_is_skipped(home):
    home.update_heater(SOLAR_ON)
    home.run_until(18)
    plan = home.get_plan()
    assert (plan["outcome"], plan["plannedShiftMinutes"]) == ("stormReserve", 0)


def test_household_is_notified_only_once_the_heater_has_confirmed(home, fakes):
    home.move_clock_to(18)
    assert count_storm_pushes(fakes) == 0
    home.execute_commands()
    assert count_storm_pushes(fakes) == 1


def test_second_check_on_the_same_evening_does_not_notify_again(home, fakes):
    home.run_until(18)
    home.update_heater(SOLAR_ON)
    home.run_until(19)
    assert count_storm_pushes(fakes) == 1


def test_offline_heater_gets_its_mode_back_days_later(home):
    home.run_until(18)
    home.set_forecast()
    home.simulator.is_responding = False
    for _day in range(3):
        home.run_until(20)
    assert home.get_reserve()["phase"] == "restoring"
    home.simulator.is_responding = True
    home.run_until(21)
    assert home.simulator.tank.mode == "medium"


def test_original_mode_survives_a_second_storm_before_it_was_restored(home):
    home.run_until(18)
    home.run_until(18)
    home.run_until(7)
    assert home.simulator.tank.mode == "medium"


def test_mode_is_restored_when_only_the_acknowledgement_was_lost(home):
    home.move_clock_to(18)
    home.adapter.take_commands()
    home.simulator.tank.mode = HeatingMode.MAX
    home.run_until(19)
    home.run_until(7)
    assert home.simulator.tank.mode == "medium"


def test_heater_already_in_max_stays_in_max(home):
    home.simulator.tank.mode = HeatingMode.MAX
    home.run_until(18)
    home.run_until(7)
    assert home.list_commands("storm") == []


@pytest.mark.parametrize("mode", ["low", "max"])
def test_mode_chosen_in_the_app_during_the_reserve_is_kept(home, mode):
    home.run_until(18)
    home.household.send_command({"type": "setSchedule", "params": {"heatingMode": mode}})
    home.execute_commands()
    home.run_until(7)
    assert home.simulator.tank.mode == mode


def test_mode_chosen_at_the_wall_panel_during_the_reserve_is_kept(home):
    home.run_until(18)
    home.simulator.tank.mode = HeatingMode.HIGH
    home.run_until(7)
    assert home.simulator.tank.mode == "high"


def test_turning_the_reserve_off_restores_the_mode_at_once(home):
    home.run_until(18)
    home.update_heater({"isStormReserveEnabled": False})
    home.execute_commands()
    assert home.simulator.tank.mode == "medium"


def test_away_pauses_the_reserve(home):
    home.save_away_period(TOMORROW, "2027-01-15")
    home.run_until(18)
    assert home.list_commands("storm") == []


def test_heater_without_modes_is_filled_by_extra_heating_at_night(app, fakes):
    home = create_storm_home(app, fakes, LIMITED_DEVICE)
    home.run_until(18)
    assert home.list_commands("storm") == []
    for hour in (23, 0, 2, 4, 7):
        home.run_until(hour)
    assert home.simulator.tank.remaining_l == pytest.approx(460, rel=0.02)
    assert count_storm_pushes(fakes) == 1


def test_heater_stopped_at_its_wall_panel_is_not_reported_as_filling(home, fakes):
    home.simulator.tank.away_until = fakes.clock.now + timedelta(days=3)
    home.run_until(18)
    assert (home.get_reserve()["phase"], count_storm_pushes(fakes)) == ("pending", 0)


def test_stopped_heater_is_filled_once_heating_resumes(home, fakes):
    home.simulator.tank.away_until = fakes.clock.now + timedelta(hours=8)
    home.run_until(18)
    home.run_until(21)
    assert home.get_reserve()["phase"] == "filling"
