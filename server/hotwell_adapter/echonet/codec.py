"""ECHONET Lite frames (format 1) and property maps."""

import struct
from dataclasses import dataclass
from enum import IntEnum
from typing import NamedTuple

CONTROLLER_EOJ = 0x05FF01
NODE_PROFILE_EOJ = 0x0EF001
WATER_HEATER_CLASS = 0x026B

_FORMAT_1 = b"\x10\x81"
# EHD, TID, SEOJ, DEOJ, ESV, OPC
_HEADER = struct.Struct(">2sH3s3sBB")
_EOJ_SIZE = 3
_BITMAP_SIZE = 16
_FIRST_EPC = 0x80


class DecodeError(ValueError):
    pass


class Service(IntEnum):
    """The ESV codes that the bridge sends or handles."""

    SET_REFUSED = 0x51
    GET_PARTIAL = 0x52
    SET = 0x61
    GET = 0x62
    SET_RESPONSE = 0x71
    GET_RESPONSE = 0x72
    ANNOUNCEMENT = 0x73
    CONFIRMED_ANNOUNCEMENT = 0x74
    ANNOUNCEMENT_RESPONSE = 0x7A


class Property(NamedTuple):
    epc: int
    data: bytes = b""


@dataclass(frozen=True)
class Frame:
    transaction_id: int
    source_eoj: int
    destination_eoj: int
    service: Service
    properties: tuple[Property, ...]


def encode_frame(frame: Frame) -> bytes:
    header = _HEADER.pack(
        _FORMAT_1,
        frame.transaction_id,
        frame.source_eoj.to_bytes(_EOJ_SIZE),
        frame.destination_eoj.to_bytes(_EOJ_SIZE),
        frame.service,
        len(frame.properties),
    )
    return header + b"".join(bytes([epc, len(data)]) + data for epc, data in frame.properties)


def decode_frame(datagram: bytes) -> Frame:
    """Raise `DecodeError` unless `datagram` is exactly one frame with a known ESV."""
    if len(datagram) < _HEADER.size or not datagram.startswith(_FORMAT_1):
        raise DecodeError("The datagram has no format 1 header")
    _, transaction_id, source, destination, esv, property_count = _HEADER.unpack_from(datagram)
    try:
        service = Service(esv)
    except ValueError as error:
        raise DecodeError(f"ESV={esv:#04x} is not supported") from error
    properties = _decode_properties(datagram[_HEADER.size :], property_count)
    return Frame(
        transaction_id, int.from_bytes(source), int.from_bytes(destination), service, properties
    )


def _decode_properties(body: bytes, property_count: int) -> tuple[Property, ...]:
    properties = []
    for index in range(property_count):
        if len(body) < 2 or len(body) < (end := 2 + body[1]):
            raise DecodeError(f"The property at index={index} is truncated")
        properties.append(Property(body[0], body[2:end]))
        body = body[end:]
    if body:
        raise DecodeError(f"{len(body)} bytes follow the last property")
    return tuple(properties)


def decode_property_map(data: bytes) -> frozenset[int]:
    """Decode a count followed by a list of EPCs or, from 16 EPCs, by a bitmap."""
    if not data:
        raise DecodeError("The property map is empty")
    count, body = data[0], data[1:]
    is_list = count < _BITMAP_SIZE
    if len(body) != (count if is_list else _BITMAP_SIZE):
        raise DecodeError(f"A property map with count={count} cannot have {len(body)} bytes")
    if is_list:
        return frozenset(body)
    return frozenset(
        _FIRST_EPC + bit * _BITMAP_SIZE + index
        for index, byte in enumerate(body)
        for bit in range(8)
        if byte >> bit & 1
    )


def decode_instance_list(data: bytes) -> list[int]:
    """Return the EOJs in a node profile's instance list (EPC 0xD6)."""
    if not data or len(data) != 1 + data[0] * _EOJ_SIZE:
        raise DecodeError(f"The instance list's count does not match its {len(data)} bytes")
    return [
        int.from_bytes(data[offset : offset + _EOJ_SIZE])
        for offset in range(1, len(data), _EOJ_SIZE)
    ]
