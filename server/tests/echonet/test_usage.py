from datetime import timedelta

import pytest

from hotwell_adapter.echonet.codec import Service
from hotwell_adapter.echonet.driver import MAX_FAILED_POLL_COUNT


def list_draws(harness):
    return [(draw.kind, draw.volume_l) for draw in harness.list_reports()]


def announce_short_draw(heater, harness):
    harness.read_status()
    heater.announce_value(0xC3, "41")
    heater.announce_value(0xC3, "42")
    harness.read_status()


def start_remote_bath(heater, harness):
    harness.run_command("fillBath", tempC=None, level=None)
    heater.announce_value(0xC3, "41")
    heater.announce_value(0xEA, "41")
    harness.read_status()


def test_supply_without_a_fall_is_a_draw_of_zero_litres(heater, harness):
    announce_short_draw(heater, harness)
    assert list_draws(harness) == [("tap", 0)]


def test_fall_at_the_next_poll_is_the_volume_of_the_draw(heater, harness):
    announce_short_draw(heater, harness)
    heater.values[0xE1] = f"{170:04x}"
    harness.advance_clock()
    assert list_draws(harness) == [("tap", 30)]


def test_fall_long_after_a_draw_is_not_usage(heater, harness):
    announce_short_draw(heater, harness)
    heater.values[0xE1] = f"{170:04x}"
    harness.advance_clock(minutes=10)
    assert list_draws(harness) == [("tap", 0)]


def test_fall_without_supply_is_not_usage(heater, harness):
    harness.read_status()
    heater.values[0xE1] = f"{170:04x}"
    harness.advance_clock()
    assert list_draws(harness) == []


@pytest.mark.parametrize("tank_values", [["fffe", "0064"], ["", "0064"], ["012c"]])
def test_unknown_or_rising_tank_adds_no_volume(heater, harness, tank_values):
    announce_short_draw(heater, harness)
    for value in tank_values:
        heater.values[0xE1] = value
        harness.advance_clock()
    assert list_draws(harness) == [("tap", 0)]


def test_fall_while_offline_is_not_usage(heater, harness):
    heater.values[0xC3] = "41"
    harness.read_status()
    heater.ignored_services = {Service.GET}
    for _ in range(MAX_FAILED_POLL_COUNT):
        harness.advance_clock()
    heater.ignored_services = set()
    heater.values |= {0xC3: "42", 0xE1: "0000"}
    harness.advance_clock()
    assert list_draws(harness) == [("tap", 0)]


def test_remote_bath_is_one_draw_with_its_command(heater, harness):
    start_remote_bath(heater, harness)
    heater.values[0xE1] = f"{125:04x}"
    heater.announce_value(0xEA, "43")
    harness.advance_clock(minutes=15)
    assert list_draws(harness) == [("bath", 75)]
    assert harness.list_reports()[0].command_id == harness.command_id


def test_remote_bath_keeps_its_command_across_a_restart(heater, harness):
    start_remote_bath(heater, harness)
    harness.restart_driver()
    harness.advance_clock(minutes=5)
    assert {draw.command_id for draw in harness.list_reports()} == {harness.command_id}


def test_remote_bath_that_starts_late_keeps_its_command(heater, harness):
    harness.run_command("fillBath", tempC=None, level=None)
    harness.advance_clock(minutes=2)
    heater.announce_value(0xEA, "41")
    harness.read_status()
    assert [draw.command_id for draw in harness.list_reports()] == [harness.command_id]


def test_tap_after_a_refused_fill_is_a_draw(heater, harness):
    heater.refused_epcs = {0xE3}
    harness.run_command("fillBath", tempC=None, level=None)
    announce_short_draw(heater, harness)
    assert list_draws(harness) == [("tap", 0)]


def test_later_bath_from_the_wall_panel_has_no_command(heater, harness):
    start_remote_bath(heater, harness)
    heater.announce_value(0xEA, "42")
    heater.announce_value(0xEA, "41")
    harness.read_status()
    assert [draw.command_id for draw in harness.list_reports()] == [harness.command_id, None]


def test_heating_run_follows_the_heating_status(heater, harness):
    heater.values[0xB2] = "41"
    harness.read_status()
    for _ in range(20):
        harness.advance_clock()
    heater.announce_value(0xB2, "42")
    harness.advance_clock(seconds=10)
    (run,) = harness.list_reports()
    assert run.ended_at - run.started_at == timedelta(minutes=10, seconds=10)


def test_heating_run_does_not_span_a_gap_in_the_readings(heater, harness):
    heater.values[0xB2] = "41"
    harness.read_status()
    harness.advance_clock(minutes=2)
    heater.values[0xB2] = "42"
    harness.advance_clock(hours=6)
    (run,) = harness.list_reports()
    assert run.ended_at - run.started_at == timedelta(minutes=2)


@pytest.mark.parametrize(
    ("hours_after_18", "setting", "expected_kind"),
    [(8, "41", "night"), (8, "42", "extra"), (17, "41", "solar"), (22, "41", "extra")],
)
def test_heating_run_kind(heater, harness, hours_after_18, setting, expected_kind):
    shift = {"date": "2027-03-02", "startTime": "11:00", "plannedShiftMinutes": 90}
    harness.run_command("setSchedule", solarShift=shift)
    heater.values |= {0xB0: setting, 0xB2: "41"}
    harness.advance_clock(hours=hours_after_18)
    assert [run.kind for run in harness.list_reports()] == [expected_kind]
