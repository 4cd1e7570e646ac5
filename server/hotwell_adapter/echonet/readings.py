"""Property values as Hotwell's readings. Whatever is missing or invalid becomes None."""

from hotwell_adapter.commands import SolarShift
from hotwell_adapter.echonet.bath_level import decode_bath_level
from hotwell_adapter.echonet.capabilities import PropertyMaps
from hotwell_adapter.echonet.properties import (
    BathOperation,
    Epc,
    HeatingSetting,
    PropertyValues,
    ShiftParticipation,
    TankMode,
    decode_number,
    decode_switch,
    decode_text,
)
from hotwell_adapter.echonet.state import DriverState, get_shift_hour
from hotwell_adapter.quantities import HeatingMode
from hotwell_adapter.reports import MAX_TANK_L, BathState, HeatingState, StatusReport

STATUS_EPCS = (
    Epc.HEATING_SETTING,
    Epc.IS_HEATING,
    Epc.BATH_OPERATION,
    Epc.IS_SUPPLYING,
    Epc.TANK_REMAINING_L,
    Epc.TANK_TEMP_C,
    Epc.TANK_MODE,
    Epc.BATH_TEMP_SETTING_C,
    Epc.BATH_REHEAT,
    Epc.SHIFT_PARTICIPATION,
    Epc.SHIFT_HOUR,
    Epc.ALARMS,
    Epc.HAS_FAULT,
    Epc.MAKER_FAULT_CODE,
    Epc.FAULT_DESCRIPTION,
)
TANK_MODES = {
    HeatingMode.LOW: TankMode.SAVING,
    HeatingMode.MEDIUM: TankMode.STANDARD,
    HeatingMode.HIGH: TankMode.EXTRA,
    HeatingMode.MAX: TankMode.EXTRA,
}
_BATH_STATES: dict[int | None, BathState] = {
    BathOperation.FILLING: BathState.FILLING,
    BathOperation.STOPPED: BathState.OFF,
    BathOperation.KEEPING_WARM: BathState.KEEPING_WARM,
}
# Bits 1 and 2 of the first of four bytes. Bit 0, "out of hot water", is not a fault.
_ALARM_CODES = {0x02000000: "LEAK", 0x04000000: "FROZEN"}
# A size byte and the manufacturer code precede the maker's own fault code.
_MAKER_FAULT_CODE = slice(4, 36)


def build_status(maps: PropertyMaps, values: PropertyValues, state: DriverState) -> StatusReport:
    level_epc = maps.find_bath_level_epc()
    return StatusReport(
        tank_remaining_l=decode_tank_remaining_l(values),
        tank_temp_c=decode_number(values, Epc.TANK_TEMP_C),
        heating_state=_decode_heating_state(values, state),
        heating_mode=_decode_heating_mode(values, state),
        solar_shift=find_applied_shift(values, state),
        bath_state=decode_bath_state(values),
        bath_temp_c=decode_number(values, Epc.BATH_TEMP_SETTING_C),
        bath_level=decode_bath_level(level_epc, values) if level_epc else None,
        error_code=decode_error_code(values),
    )


def decode_tank_remaining_l(values: PropertyValues) -> int | None:
    remaining_l = decode_number(values, Epc.TANK_REMAINING_L)
    max_l = min(decode_number(values, Epc.TANK_CAPACITY_L) or MAX_TANK_L, MAX_TANK_L)
    return remaining_l if remaining_l is not None and remaining_l <= max_l else None


def find_applied_shift(values: PropertyValues, state: DriverState) -> SolarShift | None:
    """Return the requested shift while the heater's own values agree with it."""
    shift = state.solar_shift
    is_applied = (
        shift is not None
        and decode_number(values, Epc.SHIFT_PARTICIPATION) == ShiftParticipation.YES
        and decode_number(values, Epc.SHIFT_HOUR) == get_shift_hour(shift)
    )
    return shift if is_applied else None


def _decode_heating_state(values: PropertyValues, state: DriverState) -> HeatingState | None:
    setting = decode_number(values, Epc.HEATING_SETTING)
    # Heating that starts during a stop is freeze protection; heating that never stopped is not.
    if setting == HeatingSetting.MANUAL_STOP and state.has_stopped_heating:
        return HeatingState.STOPPED_AWAY
    is_heating = decode_switch(values, Epc.IS_HEATING)
    if setting is None or is_heating is None:
        return None
    if not is_heating:
        return HeatingState.IDLE
    return HeatingState.EXTRA if setting == HeatingSetting.MANUAL_HEATING else HeatingState.HEATING


def _decode_heating_mode(values: PropertyValues, state: DriverState) -> HeatingMode | None:
    """Two modes share one tank mode, so the requested mode has precedence."""
    tank_mode = decode_number(values, Epc.TANK_MODE)
    candidates = (state.heating_mode, *HeatingMode)
    return next((mode for mode in candidates if mode and TANK_MODES[mode] == tank_mode), None)


def decode_bath_state(values: PropertyValues) -> BathState | None:
    """A running bath has precedence over a fault, so that it can still be stopped."""
    bath_state = _BATH_STATES.get(decode_number(values, Epc.BATH_OPERATION))
    if bath_state is not BathState.FILLING and decode_switch(values, Epc.BATH_REHEAT):
        return BathState.REHEATING
    if bath_state in (BathState.OFF, None) and decode_switch(values, Epc.HAS_FAULT):
        return BathState.ERROR
    return bath_state


def decode_error_code(values: PropertyValues) -> str | None:
    if not decode_switch(values, Epc.HAS_FAULT):
        alarms = decode_number(values, Epc.ALARMS) or 0
        return next((code for mask, code in _ALARM_CODES.items() if alarms & mask), None)
    maker_code = values.get(Epc.MAKER_FAULT_CODE, b"")[_MAKER_FAULT_CODE]
    if any(maker_code):
        return decode_text(maker_code) or maker_code.hex().upper()
    description = decode_number(values, Epc.FAULT_DESCRIPTION)
    return f"{description:04X}" if description else "FAULT"
