from datetime import timedelta

import pytest

from hotwell_adapter.echonet.codec import Service

HEATER_SETTINGS = {"tempC": None, "level": None}


def test_fill_writes_only_the_bath_switch_on_the_real_unit(heater, harness):
    assert harness.run_command("fillBath", **HEATER_SETTINGS) is None
    assert heater.writes == [(0xE3, "41")]


def test_accepted_fill_shows_only_once_the_heater_reads_back_filling(heater, harness):
    harness.run_command("fillBath", **HEATER_SETTINGS)
    assert harness.read_status().bath_state == "off"
    heater.values[0xEA] = "41"
    assert harness.advance_clock(seconds=3).bath_state == "filling"


def test_fill_writes_its_settings_before_the_switch(heater, harness):
    heater.add_properties({0xD3: "28", 0xD4: "01", 0xD5: "0a"})
    harness.run_command("fillBath", tempC=41, level=6)
    assert heater.writes == [(0xD3, "29"), (0xD4, "06"), (0xE3, "41")]


@pytest.mark.parametrize(
    ("values", "level", "expected_write"),
    [
        ({0xD4: "01", 0xD5: "05"}, 6, (0xD4, "03")),
        ({0xEE: "0064"}, 6, (0xEE, "00b4")),
        ({0xE7: "64"}, 10, (0xE7, "fd")),
        ({0xE8: "35"}, 1, (0xE8, "31")),
        ({0xE8: "35"}, 10, (0xE8, "38")),
    ],
)
def test_level_uses_the_heaters_own_scale(heater, harness, values, level, expected_write):
    heater.add_properties(values)
    harness.run_command("fillBath", tempC=None, level=level)
    assert heater.writes[0] == expected_write
    assert harness.read_status().bath_level == level


@pytest.mark.parametrize(
    ("command_type", "params"),
    [
        ("fillBath", {"tempC": 41, "level": None}),
        ("fillBath", {"tempC": None, "level": 6}),
        ("reheatBath", {}),
        ("setSchedule", {"heatingMode": "low"}),
    ],
)
def test_property_that_is_not_settable_is_never_written(heater, harness, command_type, params):
    assert harness.run_command(command_type, **params) == "notSupported"
    assert heater.writes == []


def test_clamped_temperature_refuses_the_fill_and_shows_the_real_value(heater, harness):
    heater.add_properties({0xD3: "29"})
    heater.clamped_values[0xD3] = "2d"
    assert harness.run_command("fillBath", tempC=48, level=None) == "valueRejected"
    assert (heater.values[0xE3], harness.read_status().bath_temp_c) == ("42", 45)


def test_refused_temperature_refuses_the_fill(heater, harness):
    heater.add_properties({0xD3: "29"})
    heater.refused_epcs = {0xD3}
    assert harness.run_command("fillBath", tempC=48, level=None) == "valueRejected"
    assert (heater.values[0xE3], harness.read_status().bath_temp_c) == ("42", 41)


def test_refused_switch_refuses_the_command(heater, harness):
    heater.refused_epcs = {0xE3}
    assert harness.run_command("fillBath", **HEATER_SETTINGS) == "refused"


def test_fault_refuses_the_fill(heater, harness):
    heater.values[0x88] = "41"
    assert harness.run_command("fillBath", **HEATER_SETTINGS) == "heaterFault"


@pytest.mark.parametrize("services", [{Service.SET}, {Service.SET, Service.GET}])
def test_unanswered_write_refuses_the_command(heater, harness, services):
    harness.read_status()
    heater.ignored_services = services
    assert harness.run_command("fillBath", **HEATER_SETTINGS) == "heaterNotResponding"


def test_command_to_an_offline_heater_is_refused_without_a_write(heater, harness):
    heater.ignored_services = {Service.GET}
    assert harness.run_command("stopBath") == "heaterNotResponding"
    assert heater.writes == []


def test_lost_response_is_replaced_by_the_read_back(heater, harness):
    heater.change_response = lambda frame: None if frame.service is Service.SET_RESPONSE else frame
    assert harness.run_command("fillBath", **HEATER_SETTINGS) is None
    assert heater.writes == [(0xE3, "41")]


def test_stop_also_ends_reheating(heater, harness):
    heater.add_properties({0xE4: "42"})
    harness.run_command("reheatBath")
    assert harness.read_status().bath_state == "reheating"
    harness.run_command("stopBath")
    assert harness.read_status().bath_state == "off"


def test_stop_ends_reheating_that_the_heater_does_not_show_yet(heater, harness):
    heater.add_properties({0xE4: "42"})
    heater.clamped_values[0xE4] = "42"
    harness.run_command("reheatBath")
    harness.run_command("stopBath")
    assert heater.writes[-1] == (0xE4, "42")


def test_stop_ends_reheating_when_the_bath_switch_is_refused(heater, harness):
    heater.add_properties({0xE4: "41"})
    heater.refused_epcs = {0xE3}
    assert harness.run_command("stopBath") is None
    assert harness.read_status().bath_state == "off"


@pytest.mark.parametrize(
    ("values", "epc"), [({0xEA: "41", 0xE4: "42"}, 0xE3), ({0xEA: "43", 0xE4: "41"}, 0xE4)]
)
def test_refusal_of_the_active_switch_refuses_the_stop(heater, harness, values, epc):
    heater.add_properties(values)
    heater.refused_epcs = {epc}
    assert harness.run_command("stopBath") == "refused"


@pytest.mark.parametrize("alarms", ["02000000", "04000000"], ids=["leak", "frozen"])
def test_alarm_refuses_the_fill(heater, harness, alarms):
    heater.add_properties({0xC2: alarms}, is_settable=False)
    assert harness.run_command("fillBath", **HEATER_SETTINGS) == "heaterFault"
    assert heater.writes == []


def test_fill_does_not_start_after_its_deadline(heater, harness):
    heater.add_properties({0xD3: "28"})
    harness.read_status()
    harness.command_lifetime = timedelta(seconds=6)
    harness.delay_responses(seconds=4)
    assert harness.run_command("fillBath", tempC=41, level=None) == "heaterNotResponding"
    assert heater.values[0xE3] == "42"


def test_fill_starts_when_the_local_clock_is_ahead(harness):
    harness.command_lifetime = timedelta(minutes=-10)
    assert harness.run_command("fillBath", **HEATER_SETTINGS) is None
