"""Hotwell's bath levels, 1 to 10, on whichever volume property a heater can set."""

import math

from hotwell_adapter.echonet.properties import Epc, PropertyValues, decode_number
from hotwell_adapter.quantities import MAX_BATH_LEVEL, MIN_BATH_LEVEL, calculate_bath_volume_l

BATH_LEVEL_EPCS = (
    Epc.BATH_STEP,
    Epc.BATH_VOLUME_L,
    Epc.BATH_VOLUME_8_BIT_L,
    Epc.BATH_EIGHT_LEVELS,
)
"""In order of preference."""

_MAX_8_BIT_VOLUME_L = 253
_EIGHT_LEVELS_OFFSET = 0x30


def encode_bath_level(level: int, epc: Epc, values: PropertyValues) -> int | None:
    """Return the value of `epc` for `level`, or None while the heater's scale is unknown."""
    match epc:
        case Epc.BATH_STEP:
            max_step = decode_number(values, Epc.MAX_BATH_STEP)
            return None if max_step is None else _scale_level(level, max_step)
        case Epc.BATH_EIGHT_LEVELS:
            return _EIGHT_LEVELS_OFFSET + _scale_level(level, 8)
        case Epc.BATH_VOLUME_8_BIT_L:
            return min(calculate_bath_volume_l(level), _MAX_8_BIT_VOLUME_L)
        case _:
            return calculate_bath_volume_l(level)


def decode_bath_level(epc: Epc, values: PropertyValues) -> int | None:
    """Return the level nearest to the heater's setting, or None if that is off the scale."""
    setting = decode_number(values, epc)
    level_by_setting = {
        encoded_level: level
        for level in range(MIN_BATH_LEVEL, MAX_BATH_LEVEL + 1)
        if (encoded_level := encode_bath_level(level, epc, values)) is not None
    }
    if setting is None or not level_by_setting:
        return None
    if not min(level_by_setting) <= setting <= max(level_by_setting):
        return None
    return level_by_setting[min(level_by_setting, key=lambda value: abs(value - setting))]


def _scale_level(level: int, max_step: int) -> int:
    return math.ceil(level * max_step / MAX_BATH_LEVEL)
