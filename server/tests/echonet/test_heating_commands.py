from datetime import date, timedelta

import pytest

from hotwell_adapter.commands import SolarShift

AWAY = {"start": "2027-03-01", "end": "2027-03-04"}
SHIFT = {"date": "2027-03-02", "startTime": "11:00", "plannedShiftMinutes": 90}


def start_extra_heating(heater, harness, amount="medium"):
    assert harness.run_command("extraHeat", amount=amount) is None
    heater.announce_value(0xB2, "41")
    assert harness.read_status().heating_state == "extra"


def test_extra_heating_ends_at_its_amount_across_a_restart(heater, harness):
    start_extra_heating(heater, harness)
    harness.restart_driver()
    heater.values[0xE1] = f"{299:04x}"
    harness.advance_clock(hours=1)
    assert heater.values[0xB0] == "42"
    heater.values[0xE1] = f"{300:04x}"
    harness.advance_clock()
    assert heater.values[0xB0] == "41"


@pytest.mark.parametrize(("tank_value", "minutes"), [("fffe", 75), ("00c8", 150)])
def test_extra_heating_ends_on_a_timer_if_the_tank_never_shows_it(
    heater, harness, tank_value, minutes
):
    heater.values[0xE1] = tank_value
    start_extra_heating(heater, harness)
    harness.advance_clock(minutes=minutes - 1)
    assert heater.values[0xB0] == "42"
    harness.advance_clock(minutes=1)
    assert heater.values[0xB0] == "41"


def test_heater_that_finishes_early_returns_to_automatic(heater, harness):
    start_extra_heating(heater, harness)
    heater.announce_value(0xB2, "42")
    harness.advance_clock(minutes=10)
    assert heater.values[0xB0] == "41"


def test_refused_end_of_extra_heating_is_repeated(heater, harness):
    start_extra_heating(heater, harness)
    heater.refused_epcs = {0xB0}
    harness.advance_clock(hours=3)
    heater.refused_epcs = set()
    harness.advance_clock()
    assert heater.writes == [(0xB0, "42"), (0xB0, "41"), (0xB0, "41")]


def test_refused_extra_heating_keeps_the_earlier_amount(heater, harness):
    start_extra_heating(heater, harness, amount="small")
    heater.refused_epcs = {0xB0}
    assert harness.run_command("extraHeat", amount="large") == "refused"
    heater.refused_epcs = set()
    heater.values[0xE1] = f"{250:04x}"
    harness.restart_driver()
    harness.advance_clock()
    assert heater.values[0xB0] == "41"


def stop_with_a_lagging_setting(heater, harness):
    start_extra_heating(heater, harness)
    harness.advance_clock(minutes=10)
    heater.clamped_values[0xB0] = "42"
    harness.run_command("awayStop", **AWAY)
    heater.announce_value(0xB2, "42")


def test_end_of_extra_heating_does_not_cancel_a_newer_away_stop(heater, harness):
    stop_with_a_lagging_setting(heater, harness)
    harness.read_status()
    assert heater.writes[-1] == (0xB0, "43")


def test_extra_heating_ends_if_the_newer_away_stop_never_applies(heater, harness):
    stop_with_a_lagging_setting(heater, harness)
    harness.advance_clock(minutes=6)
    assert heater.writes[-1] == (0xB0, "41")


def test_away_stop_does_not_start_after_its_deadline(heater, harness):
    harness.read_status()
    harness.command_lifetime = timedelta(seconds=6)
    harness.delay_responses(seconds=4)
    assert harness.run_command("awayStop", **AWAY) == "heaterNotResponding"
    assert heater.values[0xB0] == "41"


def test_full_tank_refuses_extra_heating(heater, harness):
    heater.add_properties({0xE2: "00c8"}, is_settable=False)
    assert harness.run_command("extraHeat", amount="small") == "tankFull"


@pytest.mark.parametrize(
    ("command_type", "params", "setting"),
    [("extraHeat", {"amount": "small"}, "42"), ("awayStop", AWAY, "43")],
)
def test_later_setting_on_the_wall_panel_is_left_alone(
    heater, harness, command_type, params, setting
):
    harness.run_command(command_type, **params)
    heater.announce_value(0xB0, "41")
    harness.advance_clock(minutes=10)
    heater.announce_value(0xB0, setting)
    harness.advance_clock(days=10)
    assert heater.values[0xB0] == setting


@pytest.mark.parametrize(
    ("period", "days"),
    [
        (AWAY, "03"),
        ({"start": "2027-03-01", "end": "2027-03-01"}, "01"),
        ({"start": "2027-02-25", "end": "2027-03-03"}, "02"),
    ],
)
def test_away_writes_the_remaining_days_before_the_stop(heater, harness, period, days):
    harness.run_command("awayStop", **period)
    assert heater.writes == [(0xB4, days), (0xB0, "43")]
    assert harness.read_status().heating_state == "stoppedAway"


@pytest.mark.parametrize("day_count", [-1, 0, 253, 254, 1000])
def test_away_without_a_valid_day_count_writes_nothing(heater, harness, day_count):
    end = date(2027, 3, 1) + timedelta(days=day_count)
    assert harness.run_command("awayStop", start="2027-02-20", end=str(end)) == "valueRejected"
    assert heater.writes == []


def test_heater_that_keeps_an_unlimited_day_count_is_not_stopped(heater, harness):
    heater.clamped_values[0xB4] = "fd"
    assert harness.run_command("awayStop", **AWAY) == "valueRejected"
    assert heater.values[0xB0] == "41"


def test_heater_that_keeps_heating_is_not_reported_as_stopped(heater, harness):
    heater.values[0xB2] = "41"
    harness.run_command("awayStop", **AWAY)
    assert harness.read_status().heating_state == "heating"


def test_freeze_protection_does_not_end_the_away_state(heater, harness):
    harness.run_command("awayStop", **AWAY)
    harness.read_status()
    heater.announce_value(0xB2, "41")
    assert harness.advance_clock(hours=8).heating_state == "stoppedAway"


def test_heating_resumes_at_local_midnight_across_a_restart(heater, harness):
    harness.run_command("awayStop", **AWAY)
    harness.restart_driver()
    harness.advance_clock(days=2, hours=5, minutes=59)
    assert heater.values[0xB0] == "43"
    harness.advance_clock(minutes=1)
    assert heater.values[0xB0] == "41"


def test_cancelling_away_returns_to_automatic(harness):
    harness.run_command("awayStop", **AWAY)
    harness.run_command("cancelAway")
    assert harness.read_status().heating_state == "idle"


@pytest.mark.parametrize(
    ("mode", "value"), [("low", "42"), ("medium", "41"), ("high", "43"), ("max", "43")]
)
def test_mode_is_written_and_reported_across_a_restart(heater, harness, mode, value):
    heater.add_properties({0xB6: "41"})
    harness.run_command("setSchedule", heatingMode=mode)
    harness.restart_driver()
    assert (heater.values[0xB6], harness.read_status().heating_mode) == (value, mode)


def test_mode_set_on_the_wall_panel_replaces_the_requested_mode(heater, harness):
    heater.add_properties({0xB6: "41"})
    harness.run_command("setSchedule", heatingMode="max")
    heater.announce_value(0xB6, "42")
    assert harness.read_status().heating_mode == "low"


def test_shift_is_written_and_reported_across_a_restart(heater, harness):
    harness.run_command("setSchedule", solarShift=SHIFT)
    harness.restart_driver()
    assert heater.writes == [(0xCA, "0b"), (0xC7, "01")]
    assert harness.read_status().solar_shift == SolarShift(**SHIFT)


@pytest.mark.parametrize("change", [{0xC7: "00"}, {0xCA: "0c"}, {0xCA: ""}])
def test_shift_is_not_reported_once_the_heater_disagrees(heater, harness, change):
    harness.run_command("setSchedule", solarShift=SHIFT)
    heater.values |= change
    assert harness.read_status().solar_shift is None


def test_zero_minutes_clear_the_shift(heater, harness):
    harness.run_command("setSchedule", solarShift=SHIFT)
    harness.run_command("setSchedule", solarShift=SHIFT | {"plannedShiftMinutes": 0})
    assert (heater.values[0xC7], harness.read_status().solar_shift) == ("00", None)


def test_shift_that_the_heater_keeps_is_not_reported_as_cleared(heater, harness):
    harness.run_command("setSchedule", solarShift=SHIFT)
    heater.clamped_values[0xC7] = "01"
    cleared_shift = SHIFT | {"plannedShiftMinutes": 0}
    assert harness.run_command("setSchedule", solarShift=cleared_shift) == "valueRejected"
    assert harness.read_status().solar_shift == SolarShift(**SHIFT)


@pytest.mark.parametrize(
    "change", [{"startTime": "08:00"}, {"date": "2027-03-01"}, {"date": "2027-03-03"}]
)
def test_shift_that_the_heater_cannot_express_is_refused(heater, harness, change):
    assert harness.run_command("setSchedule", solarShift=SHIFT | change) == "valueRejected"
    assert heater.writes == []


def test_shift_that_did_not_clear_itself_is_cleared_after_its_window(heater, harness):
    harness.run_command("setSchedule", solarShift=SHIFT)
    assert harness.advance_clock(hours=19).solar_shift is None
    assert heater.values[0xC7] == "00"
