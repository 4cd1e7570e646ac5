from datetime import timedelta
from unittest.mock import DEFAULT, patch

import pytest

from dev.simulator.profiles import LIMITED_DEVICE
from hotwell.database import db
from hotwell.solar import planner
from hotwell.solar.forecast import Cell
from tests.solar.solar_home import SOLAR_ON, TOMORROW, SolarHome
from tests.support.households import run_concurrently


@pytest.fixture
def home(app, fakes):
    home = SolarHome(app, fakes)
    home.update_heater(SOLAR_ON)
    return home


@pytest.fixture
def fetch(fakes):
    source = fakes.forecast_source
    with patch.object(source, "fetch_forecasts", wraps=source.fetch_forecasts) as mock:
        yield mock


def test_there_is_no_plan_before_18(home):
    home.run_until(17, 59)
    assert home.get_plan()["outcome"] is None
    assert home.get_plan()["nextCheckAt"] == "2027-01-11T09:00:00Z"


def test_sunny_forecast_shifts_heating_tomorrow(home):
    home.run_until(18)
    plan = home.get_plan()
    assert (plan["date"], plan["forecastSolarWm2"], plan["cloudPct"]) == (TOMORROW, 650, 20)
    assert plan["plannedShiftMinutes"] > 0


def test_heater_then_heats_by_day_and_less_by_night(app, fakes, home):
    unshifted_home = SolarHome(app, fakes)
    home.run_until(18)
    minutes = home.get_plan()["plannedShiftMinutes"]
    home.run_until(16)
    unshifted_home.report_status()
    unshifted_minutes = unshifted_home.sum_heating_minutes("night")
    assert home.sum_heating_minutes("solar") == minutes <= unshifted_minutes / 2
    assert home.sum_heating_minutes("night") == pytest.approx(unshifted_minutes - minutes, abs=3)


def test_heavy_morning_use_stays_covered_by_night_heating(home):
    for _day in range(3):
        home.run_until(8)
        home.simulator.open_tap(200)
    home.run_until(18)
    home.run_until(8)
    assert home.simulator.tank.remaining_l >= 200


def test_limited_heater_gets_a_shift_on_the_hour(app, fakes):
    home = SolarHome(app, fakes, LIMITED_DEVICE)
    home.update_heater(SOLAR_ON)
    home.run_until(18)
    assert home.household.get_status()["solarShift"]["startTime"].endswith(":00")


def test_cloudy_forecast_after_a_sunny_one_clears_the_shift(home):
    home.run_until(18)
    home.set_forecast(solar_wm2=150, cloud_pct=90)
    home.run_until(18)
    plan = home.get_plan()
    assert (plan["outcome"], plan["plannedShiftMinutes"]) == ("cloudy", 0)
    assert home.household.get_status()["solarShift"] is None


def test_cloudy_forecast_sends_nothing_to_a_heater_without_a_shift(home):
    home.set_forecast(cloud_pct=90)
    home.run_until(18)
    assert home.list_commands("solar") == []


def test_failed_fetch_is_noted_and_keeps_the_previous_schedule(home):
    home.run_until(18)
    previous_shift = home.household.get_status()["solarShift"]
    home.set_forecast(is_failing=True)
    home.run_until(18)
    plan = home.get_plan()
    assert (plan["outcome"], plan["isAwaitingForecast"]) == ("forecastUnavailable", True)
    assert home.household.get_status()["solarShift"] == previous_shift


def test_failed_fetch_is_retried(home):
    home.set_forecast(is_failing=True)
    home.run_until(18)
    home.set_forecast()
    home.run_until(18, 15)
    assert home.get_plan()["outcome"] == "shifted"


def test_previous_plan_carries_over_at_21(home):
    home.run_until(18)
    previous_shift = home.household.get_status()["solarShift"]
    home.set_forecast(is_failing=True)
    for hour, minute in ((18, 0), (20, 55), (21, 0)):
        home.run_until(hour, minute)
    assert home.get_plan()["outcome"] == "forecastUnavailable"
    assert home.household.get_status()["solarShift"] == previous_shift | {"date": "2027-01-13"}


def test_retries_stop_at_21(home, fetch):
    home.set_forecast(is_failing=True)
    home.run_until(21)
    home.run_until(22)
    assert fetch.call_count == 1


def test_server_without_forecast_url_says_so_and_plans_nothing(home):
    home.set_forecast(is_configured=False)
    home.run_until(18)
    plan = home.get_plan()
    assert (plan["isForecastConfigured"], plan["outcome"]) == (False, None)


def test_job_inside_away_sends_no_command_and_resumes_afterwards(home):
    home.run_until(18)
    home.save_away_period("2027-01-13", "2027-01-15")
    for _evening in range(3):
        home.run_until(18)
        assert home.get_plan()["outcome"] == "pausedForAway"
    assert len(home.list_commands("solar")) == 1
    home.run_until(18)
    assert home.household.get_status()["solarShift"]["date"] == "2027-01-16"


def test_job_inside_a_same_day_away_sends_no_command(home):
    home.save_away_period("2027-01-11", "2027-01-11")
    home.execute_commands()
    home.run_until(18)
    assert home.list_commands("solar") == []


def test_cancelling_away_in_the_evening_resumes_planning_at_once(home):
    home.save_away_period("2027-01-11", "2027-01-15")
    home.execute_commands()
    home.run_until(19)
    home.owner.delete(f"{home.household.path}/away-period")
    home.execute_commands()
    assert home.get_plan()["appliedAt"] is not None


def test_away_saved_after_planning_clears_the_shift(home):
    home.run_until(18)
    home.save_away_period(TOMORROW, "2027-01-15")
    home.execute_commands()
    assert home.household.get_status()["solarShift"] is None


def test_evening_missed_during_downtime_is_not_planned_the_next_morning(home):
    home.run_until(9)
    assert home.get_plan()["outcome"] is None
    assert home.get_plan()["nextCheckAt"] == "2027-01-12T09:00:00Z"


def test_one_fetch_with_rounded_coordinates_serves_a_cell(app, fakes, home, fetch):
    neighbour = SolarHome(app, fakes, homeLat=35.58, homeLon=139.71)
    neighbour.update_heater(SOLAR_ON)
    home.run_until(18)
    assert [call.args[0] for call in fetch.call_args_list] == [[Cell(35.6, 139.7)]]
    assert neighbour.get_plan()["outcome"] == "shifted"


def test_no_transaction_is_open_during_the_fetch(home, fetch):
    transaction_states = []
    fetch.side_effect = lambda *_: transaction_states.append(db.session().in_transaction()) or {}
    home.move_clock_to(18)
    assert transaction_states == [False]


def test_concurrent_processes_send_one_command(home, clock, run_jobs):
    clock.now += timedelta(hours=6)
    home.report_status()
    run_concurrently(lambda _index: run_jobs(), 3)
    run_jobs()
    assert len(home.list_commands("solar")) == 1


def test_failure_for_one_heater_does_not_stop_the_others(app, fakes, home):
    neighbour = SolarHome(app, fakes)
    neighbour.update_heater(SOLAR_ON | {"solarKw": 9})

    def fail_for_neighbour(_forecast, profile):
        if profile.solar_kw == 9:
            raise RuntimeError("solar_kw=9")
        return 60

    with patch.object(planner, "calculate_shift_minutes", fail_for_neighbour):
        home.move_clock_to(18)
    assert (home.get_plan()["outcome"], neighbour.get_plan()["outcome"]) == ("shifted", None)


def test_solar_turned_off_during_the_fetch_gets_no_plan(app, home, fetch):
    def turn_solar_off(*_arguments):
        with app.app_context():
            home.update_heater({"hasSolar": False, "isStormReserveEnabled": True})
        return DEFAULT

    fetch.side_effect = turn_solar_off
    home.run_until(18)
    assert home.list_commands("solar") == []
