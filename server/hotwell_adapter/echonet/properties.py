"""The water heater's properties and their valid values, from the appendix's Release R."""

from collections.abc import Container, Mapping
from enum import IntEnum
from typing import NamedTuple

PropertyValues = Mapping[int, bytes]
"""Raw data by EPC. Empty data means that the heater gave no value."""


class Epc(IntEnum):
    IDENTIFICATION_NUMBER = 0x83
    MAKER_FAULT_CODE = 0x86
    HAS_FAULT = 0x88
    FAULT_DESCRIPTION = 0x89
    PRODUCT_CODE = 0x8C
    PRODUCTION_NUMBER = 0x8D
    SET_PROPERTY_MAP = 0x9E
    GET_PROPERTY_MAP = 0x9F
    HEATING_SETTING = 0xB0
    IS_HEATING = 0xB2
    STOP_DAYS = 0xB4
    TANK_MODE = 0xB6
    TANK_TEMP_C = 0xC1
    ALARMS = 0xC2
    IS_SUPPLYING = 0xC3
    SHIFT_PARTICIPATION = 0xC7
    SHIFT_HOUR = 0xCA
    BATH_TEMP_SETTING_C = 0xD3
    BATH_STEP = 0xD4
    MAX_BATH_STEP = 0xD5
    RATED_INPUT_W = 0xDC
    TANK_REMAINING_L = 0xE1
    TANK_CAPACITY_L = 0xE2
    AUTOMATIC_BATH = 0xE3
    BATH_REHEAT = 0xE4
    BATH_VOLUME_8_BIT_L = 0xE7
    BATH_EIGHT_LEVELS = 0xE8
    BATH_OPERATION = 0xEA
    BATH_VOLUME_L = 0xEE


class Switch(IntEnum):
    ON = 0x41
    OFF = 0x42


class HeatingSetting(IntEnum):
    AUTOMATIC = 0x41
    MANUAL_HEATING = 0x42
    MANUAL_STOP = 0x43


class TankMode(IntEnum):
    STANDARD = 0x41
    SAVING = 0x42
    EXTRA = 0x43


class BathOperation(IntEnum):
    FILLING = 0x41
    STOPPED = 0x42
    KEEPING_WARM = 0x43


class ShiftParticipation(IntEnum):
    NO = 0x00
    YES = 0x01


class NumberFormat(NamedTuple):
    size: int
    valid_values: Container[int]


_SWITCH = NumberFormat(1, frozenset(Switch))
_CELSIUS = NumberFormat(1, range(101))
_UINT16 = NumberFormat(2, range(65534))
_STEP = NumberFormat(1, range(1, 256))

_NUMBER_FORMATS = {
    Epc.HAS_FAULT: _SWITCH,
    Epc.FAULT_DESCRIPTION: NumberFormat(2, range(0x400)),
    Epc.HEATING_SETTING: NumberFormat(1, frozenset(HeatingSetting)),
    Epc.IS_HEATING: _SWITCH,
    # Excludes 0xFD (no limit), and 0, which a heater may treat as "no count set".
    Epc.STOP_DAYS: NumberFormat(1, range(1, 253)),
    Epc.TANK_MODE: NumberFormat(1, frozenset(TankMode)),
    Epc.TANK_TEMP_C: _CELSIUS,
    Epc.ALARMS: NumberFormat(4, range(2**32)),
    Epc.IS_SUPPLYING: _SWITCH,
    Epc.SHIFT_PARTICIPATION: NumberFormat(1, frozenset(ShiftParticipation)),
    Epc.SHIFT_HOUR: NumberFormat(1, range(9, 18)),
    Epc.BATH_TEMP_SETTING_C: _CELSIUS,
    Epc.BATH_STEP: _STEP,
    Epc.MAX_BATH_STEP: _STEP,
    Epc.RATED_INPUT_W: _UINT16,
    Epc.TANK_REMAINING_L: _UINT16,
    Epc.TANK_CAPACITY_L: _UINT16,
    Epc.AUTOMATIC_BATH: _SWITCH,
    Epc.BATH_REHEAT: _SWITCH,
    Epc.BATH_VOLUME_8_BIT_L: NumberFormat(1, range(254)),
    Epc.BATH_EIGHT_LEVELS: NumberFormat(1, range(0x31, 0x39)),
    Epc.BATH_OPERATION: NumberFormat(1, frozenset(BathOperation)),
    Epc.BATH_VOLUME_L: _UINT16,
}


def is_valid_number(epc: Epc, value: int) -> bool:
    return value in _NUMBER_FORMATS[epc].valid_values


def encode_number(epc: Epc, value: int) -> bytes:
    return value.to_bytes(_NUMBER_FORMATS[epc].size)


def decode_number(values: PropertyValues, epc: Epc) -> int | None:
    """Return None for a value that is missing, has the wrong size or is out of range."""
    data = values.get(epc, b"")
    value = int.from_bytes(data)
    return value if len(data) == _NUMBER_FORMATS[epc].size and is_valid_number(epc, value) else None


def decode_switch(values: PropertyValues, epc: Epc) -> bool | None:
    value = decode_number(values, epc)
    return None if value is None else value == Switch.ON


def decode_text(data: bytes) -> str | None:
    """Return printable ASCII without its padding, or None."""
    text = data.strip(b"\0 ").decode("latin-1")
    return text if text and text.isascii() and text.isprintable() else None
