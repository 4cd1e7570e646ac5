import pytest
from hypothesis import given
from hypothesis import strategies as st

from hotwell_adapter.echonet.codec import (
    CONTROLLER_EOJ,
    DecodeError,
    Frame,
    Property,
    Service,
    decode_frame,
    decode_instance_list,
    decode_property_map,
    encode_frame,
)
from tests.echonet.fake_heater import HEATER_EOJ, encode_property_map

SET_MAP = "235b2b006a784868734222100000104001"
GET_MAP = "465b7b597b796969737373533131335313"

# Captured from elemu, the emulator of the Kanagawa Institute of Technology.
# Each row: datagram, TID, ESV, properties.
REQUESTS = [
    (
        "1081000105ff01026b0162058000e100e300ea00b200",
        1,
        Service.GET,
        {0x80: "", 0xE1: "", 0xE3: "", 0xEA: "", 0xB2: ""},
    ),
    ("1081000205ff01026b0162029e009f00", 2, Service.GET, {0x9E: "", 0x9F: ""}),
    ("1081000305ff01026b016101e30142", 3, Service.SET, {0xE3: "42"}),
    (
        "1081000505ff01026b016103d30129d40106e30141",
        5,
        Service.SET,
        {0xD3: "29", 0xD4: "06", 0xE3: "41"},
    ),
    ("1081000705ff01026b016101d30178", 7, Service.SET, {0xD3: "78"}),
    ("1081000805ff01026b016101e1020010", 8, Service.SET, {0xE1: "0010"}),
    ("1081000905ff01026b0162028000f500", 9, Service.GET, {0x80: "", 0xF5: ""}),
    ("1081000a05ff01026b016101ca0108", 10, Service.SET, {0xCA: "08"}),
    ("1081000b05ff01026b016101ca010a", 11, Service.SET, {0xCA: "0a"}),
]
RESPONSES = [
    (
        "10810001026b0105ff017205800130e1020000e30141ea0141b20141",
        1,
        Service.GET_RESPONSE,
        {0x80: "30", 0xE1: "0000", 0xE3: "41", 0xEA: "41", 0xB2: "41"},
    ),
    (
        "10810002026b0105ff0172029e11235b2b006a7848687342221000001040019f11465b7b597b796969737373533131335313",
        2,
        Service.GET_RESPONSE,
        {0x9E: SET_MAP, 0x9F: GET_MAP},
    ),
    ("10810003026b0105ff017101e300", 3, Service.SET_RESPONSE, {0xE3: ""}),
    (
        "10810005026b0105ff017103d300d400e300",
        5,
        Service.SET_RESPONSE,
        {0xD3: "", 0xD4: "", 0xE3: ""},
    ),
    ("10810007026b0105ff015101d30178", 7, Service.SET_REFUSED, {0xD3: "78"}),
    ("10810008026b0105ff015101e1020010", 8, Service.SET_REFUSED, {0xE1: "0010"}),
    ("10810009026b0105ff015202800130f500", 9, Service.GET_PARTIAL, {0x80: "30", 0xF5: ""}),
    ("1081000a026b0105ff015101ca0108", 10, Service.SET_REFUSED, {0xCA: "08"}),
    ("1081000b026b0105ff017101ca00", 11, Service.SET_RESPONSE, {0xCA: ""}),
]
VECTORS = [(CONTROLLER_EOJ, HEATER_EOJ, *row) for row in REQUESTS] + [
    (HEATER_EOJ, CONTROLLER_EOJ, *row) for row in RESPONSES
]

eojs = st.integers(0, 0xFFFFFF)
frames = st.builds(
    Frame,
    st.integers(0, 0xFFFF),
    eojs,
    eojs,
    st.sampled_from(Service),
    st.lists(st.builds(Property, st.integers(0, 255), st.binary(max_size=255))).map(tuple),
)


@pytest.mark.parametrize(
    ("source", "destination", "datagram", "transaction_id", "service", "values"), VECTORS
)
def test_captured_frame_encodes_and_decodes_exactly(
    source, destination, datagram, transaction_id, service, values
):
    properties = tuple(Property(epc, bytes.fromhex(data)) for epc, data in values.items())
    frame = Frame(transaction_id, source, destination, service, properties)
    assert encode_frame(frame).hex() == datagram
    assert decode_frame(bytes.fromhex(datagram)) == frame


def test_captured_bitmaps_list_as_many_properties_as_their_counts():
    settable = decode_property_map(bytes.fromhex(SET_MAP))
    readable = decode_property_map(bytes.fromhex(GET_MAP))
    assert (len(settable), len(readable)) == (0x23, 0x46)
    assert {0xD3, 0xD4, 0xE3, 0xCA} <= settable
    assert 0xE1 in readable - settable
    assert 0xF5 not in readable


@given(frames)
def test_frame_survives_a_round_trip(frame):
    assert decode_frame(encode_frame(frame)) == frame


@given(frames)
def test_every_truncation_of_a_frame_is_rejected(frame):
    datagram = encode_frame(frame)
    for length in range(len(datagram)):
        with pytest.raises(DecodeError):
            decode_frame(datagram[:length])


@given(frames, st.binary(min_size=1))
def test_frame_with_trailing_bytes_is_rejected(frame, suffix):
    with pytest.raises(DecodeError):
        decode_frame(encode_frame(frame) + suffix)


@given(frames, st.integers(min_value=0), st.integers(0, 255))
def test_corrupted_frame_is_rejected_or_decoded_without_loss(frame, index, byte):
    datagram = bytearray(encode_frame(frame))
    datagram[index % len(datagram)] = byte
    try:
        decoded_frame = decode_frame(bytes(datagram))
    except DecodeError:
        return
    assert encode_frame(decoded_frame) == datagram


@pytest.mark.parametrize(
    "datagram",
    [
        b"M-SEARCH * HTTP/1.1\r\n",
        bytes.fromhex("10820003026b0105ff017101e300"),
        bytes.fromhex("10810003026b0105ff019901e300"),
    ],
)
def test_foreign_datagram_is_rejected(datagram):
    with pytest.raises(DecodeError):
        decode_frame(datagram)


@given(st.integers(0, 128), st.permutations(range(0x80, 0x100)))
def test_property_map_survives_a_round_trip(count, epcs):
    assert decode_property_map(encode_property_map(epcs[:count])) == set(epcs[:count])


@pytest.mark.parametrize("data", ["", "0280", "018081", "10" + "ff" * 15])
def test_property_map_of_the_wrong_length_is_rejected(data):
    with pytest.raises(DecodeError):
        decode_property_map(bytes.fromhex(data))


def test_instance_list_is_decoded():
    assert decode_instance_list(bytes.fromhex("02026b01013001")) == [0x026B01, 0x013001]


@pytest.mark.parametrize("data", ["", "02026b01", "01026b"])
def test_instance_list_of_the_wrong_length_is_rejected(data):
    with pytest.raises(DecodeError):
        decode_instance_list(bytes.fromhex(data))
