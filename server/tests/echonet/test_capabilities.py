import pytest

from dev.simulator.driver import SimulatedDriver
from dev.simulator.heater import SimulatedHeater
from dev.simulator.profiles import LIMITED_DEVICE
from hotwell_adapter.reports import Capability


def read_device_info(harness):
    harness.read_status()
    return harness.driver.read_device_info()


def test_limited_profile_has_the_device_info_of_the_real_unit(harness):
    names = {"model", "serial"}
    expected = LIMITED_DEVICE.model_dump(exclude=names)
    assert read_device_info(harness).model_dump(exclude=names) == expected


def test_limited_profile_has_the_same_readings_as_the_real_unit(harness):
    heater = SimulatedHeater(now=harness.now, device_info=LIMITED_DEVICE)
    simulated_status = SimulatedDriver(heater, lambda: harness.now).read_status()
    expected_names = simulated_status.model_dump(exclude_none=True).keys()
    assert harness.read_status().model_dump(exclude_none=True).keys() == expected_names


def test_identification_number_stands_in_for_a_missing_serial(harness):
    info = read_device_info(harness)
    assert (info.model, info.serial) == ("HE-WU46KQ", "FE00000B" + "01" * 13)


def test_optional_constants_are_reported(heater, harness):
    values = {0x8D: b"SN-42       ".hex(), 0xE2: "0172", 0xDC: "0532"}
    heater.add_properties(values, is_settable=False)
    info = read_device_info(harness)
    assert (info.serial, info.tank_capacity_l, info.input_kw) == ("SN-42", 370, 1.33)


def test_invalid_constants_are_unknown(heater, harness):
    heater.add_properties({0x8C: "ff00fe", 0xE2: "fffe", 0xDC: "0000"}, is_settable=False)
    info = read_device_info(harness)
    assert (info.model, info.tank_capacity_l, info.input_kw) == (None, None, None)


def test_constant_missing_from_a_partial_response_is_read_again(heater, harness):
    heater.readable.add(0xE2)
    assert read_device_info(harness).tank_capacity_l is None
    heater.values[0xE2] = "0172"
    harness.advance_clock()
    assert read_device_info(harness).tank_capacity_l == 370


@pytest.mark.parametrize(
    ("values", "capability"),
    [
        ({0xD3: "29"}, Capability.SET_BATH_TEMPERATURE),
        ({0xD4: "03", 0xD5: "05"}, Capability.SET_BATH_LEVEL),
        ({0xE4: "42"}, Capability.REHEAT_BATH),
        ({0xB6: "41"}, Capability.SET_HEATING_MODE),
        ({0xC1: "4e"}, Capability.MEASURE_TANK_TEMPERATURE),
    ],
)
def test_optional_property_adds_its_capability(heater, harness, values, capability):
    heater.add_properties(values)
    assert set(read_device_info(harness).capabilities) == {*LIMITED_DEVICE.capabilities, capability}


def test_bath_step_without_its_maximum_is_not_a_level(heater, harness):
    heater.add_properties({0xD4: "03"})
    assert Capability.SET_BATH_LEVEL not in read_device_info(harness).capabilities


def test_heater_without_stop_days_cannot_stop_for_away(heater, harness):
    heater.settable.remove(0xB4)
    assert Capability.AWAY_STOP not in read_device_info(harness).capabilities


def test_heater_with_a_malformed_property_map_is_offline(heater, harness):
    heater.values[0x9F] = "29ff"
    assert not harness.read_status().is_heater_responding
    assert harness.driver.read_device_info() is None
