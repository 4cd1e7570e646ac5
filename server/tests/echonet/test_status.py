from dataclasses import replace
from ipaddress import IPv4Address

import pytest
from hypothesis import given
from hypothesis import strategies as st

from hotwell_adapter.echonet.codec import CONTROLLER_EOJ, Frame, Property, Service
from hotwell_adapter.echonet.driver import MAX_FAILED_POLL_COUNT
from hotwell_adapter.echonet.properties import Epc
from hotwell_adapter.reports import StatusReport
from tests.echonet.fake_heater import ADDRESS, HEATER_EOJ, DriverHarness, FakeHeater

OFFLINE = StatusReport(is_heater_responding=False)
FILLING = Frame(
    0, HEATER_EOJ, CONTROLLER_EOJ, Service.ANNOUNCEMENT, (Property(0xEA, bytes([0x41])),)
)


def poll_until_offline_threshold(harness):
    return [harness.advance_clock() for _ in range(MAX_FAILED_POLL_COUNT)]


def test_idle_heater_reports_only_what_it_has(harness):
    assert harness.read_status() == StatusReport(
        tank_remaining_l=200, heating_state="idle", bath_state="off", bath_temp_c=41
    )


@pytest.mark.parametrize(
    ("values", "name", "expected"),
    [
        ({0xB2: "41"}, "heating_state", "heating"),
        ({0xB0: "42", 0xB2: "41"}, "heating_state", "extra"),
        ({0xB0: "42"}, "heating_state", "idle"),
        ({0xB0: "43"}, "heating_state", "stoppedAway"),
        ({0xEA: "41"}, "bath_state", "filling"),
        ({0xEA: "43"}, "bath_state", "keepingWarm"),
        ({0xEA: "43", 0xE4: "41"}, "bath_state", "reheating"),
        ({0x88: "41"}, "bath_state", "error"),
        ({0x88: "41", 0xEA: "41"}, "bath_state", "filling"),
        ({0xB6: "42"}, "heating_mode", "low"),
        ({0xC1: "4e"}, "tank_temp_c", 78),
        ({0xEE: "00aa"}, "bath_level", 5),
        ({0x88: "41", 0x86: "0300000b" + b"H54".hex()}, "error_code", "H54"),
        ({0x88: "41", 0x86: "0200000b01f4"}, "error_code", "01F4"),
        ({0x88: "41", 0x89: "001e"}, "error_code", "001E"),
        ({0x88: "41"}, "error_code", "FAULT"),
        ({0xC2: "02000000"}, "error_code", "LEAK"),
        ({0xC2: "01000006"}, "error_code", None),
        ({0x89: "001e"}, "error_code", None),
    ],
)
def test_property_maps_to_its_reading(heater, harness, values, name, expected):
    heater.add_properties(values)
    assert getattr(harness.read_status(), name) == expected


@pytest.mark.parametrize(
    ("values", "name"),
    [
        ({0xE1: "fffe"}, "tank_remaining_l"),
        ({0xE1: "0fff"}, "tank_remaining_l"),
        ({0xE1: "0173", 0xE2: "0172"}, "tank_remaining_l"),
        ({0xE1: "c8"}, "tank_remaining_l"),
        ({0xE1: ""}, "tank_remaining_l"),
        ({0xD3: "fd"}, "bath_temp_c"),
        ({0xEA: "44"}, "bath_state"),
        ({0xB0: "00"}, "heating_state"),
        ({0xB2: "ff"}, "heating_state"),
        ({0xEE: "0400"}, "bath_level"),
    ],
)
def test_invalid_value_makes_only_its_reading_unknown(heater, harness, values, name):
    heater.add_properties(dict.fromkeys(values, "") | heater.values)
    valid_status = harness.read_status()
    heater.values |= values
    assert getattr(valid_status, name) is not None
    assert harness.advance_clock() == valid_status.model_copy(update={name: None})


def test_property_left_out_of_a_response_is_unknown(heater, harness):
    harness.read_status()
    heater.change_response = lambda frame: replace(
        frame, properties=tuple(item for item in frame.properties if item.epc != 0xE1)
    )
    status = harness.advance_clock()
    assert (status.tank_remaining_l, status.bath_state) == (None, "off")


def test_announcement_updates_the_status_between_polls(heater, harness):
    harness.read_status()
    request_count = len(heater.received_frames)
    heater.announce_value(0xEA, "41")
    assert harness.read_status().bath_state == "filling"
    assert len(heater.received_frames) == request_count


def test_announced_fault_is_reported_with_its_current_code(heater, harness):
    heater.values[0x86] = "0300000b" + b"U22".hex()
    harness.read_status()
    heater.values[0x86] = "0300000b" + b"H54".hex()
    heater.announce_value(0x88, "41")
    assert harness.read_status().error_code == "H54"


def test_confirmed_announcement_gets_its_response(heater, harness):
    harness.read_status()
    heater.announce_value(0xEA, "41", Service.CONFIRMED_ANNOUNCEMENT)
    assert harness.read_status().bath_state == "filling"
    assert heater.received_frames[-1] == Frame(
        0, CONTROLLER_EOJ, HEATER_EOJ, Service.ANNOUNCEMENT_RESPONSE, (Property(0xEA),)
    )


@pytest.mark.parametrize(
    ("address", "frame"),
    [
        (IPv4Address("127.0.0.3"), FILLING),
        (ADDRESS, replace(FILLING, source_eoj=0x026B02)),
        (ADDRESS, replace(FILLING, service=Service.SET_REFUSED)),
        (ADDRESS, replace(FILLING, service=Service.GET_RESPONSE)),
    ],
    ids=["other node", "other object", "echo of a refused value", "late response"],
)
def test_foreign_frame_produces_no_reading(heater, harness, address, frame):
    harness.read_status()
    heater.outgoing_frames.append((address, frame))
    assert harness.read_status().bath_state == "off"


def test_response_to_another_transaction_is_ignored(heater, harness):
    heater.change_response = lambda frame: replace(frame, transaction_id=frame.transaction_id ^ 1)
    assert harness.read_status() == OFFLINE


def test_heater_is_offline_after_consecutive_unanswered_polls(heater, harness):
    online_status = harness.read_status()
    heater.ignored_services = {Service.GET}
    assert poll_until_offline_threshold(harness) == [online_status, online_status, OFFLINE]


def test_adapter_that_responds_without_values_is_offline(heater, harness):
    harness.read_status()
    heater.values.clear()
    assert poll_until_offline_threshold(harness)[-1] == OFFLINE


def test_heater_that_responds_again_is_online(heater, harness):
    heater.ignored_services = {Service.GET}
    poll_until_offline_threshold(harness)
    heater.ignored_services = set()
    assert harness.advance_clock().tank_remaining_l == 200


def test_polling_continues_after_the_clock_is_set_back(heater, harness):
    harness.read_status()
    heater.values[0xE1] = "0064"
    assert harness.advance_clock(hours=-5).tank_remaining_l == 100


def test_invalid_state_file_does_not_stop_the_driver(harness):
    harness.state_path.write_bytes(b'{"timezone": "\xff')
    harness.restart_driver()
    assert harness.read_status().is_heater_responding


@given(
    st.lists(
        st.dictionaries(
            st.sampled_from([epc for epc in Epc if epc not in (0x9E, 0x9F)]),
            st.sampled_from([b"\x41", b"\x42", b"\x43"]) | st.binary(max_size=40),
        ),
        max_size=5,
    )
)
def test_arbitrary_values_never_stop_the_driver(tmp_path_factory, changes):
    heater = FakeHeater()
    heater.readable |= set(Epc)
    heater.settable |= set(Epc)
    harness = DriverHarness(heater, tmp_path_factory.mktemp("state") / "heater.json")
    assert harness.read_status().is_heater_responding
    for values in changes:
        for epc, data in values.items():
            heater.announce_value(epc, data.hex())
        assert harness.advance_clock().is_heater_responding
        assert harness.driver.read_device_info() is not None
