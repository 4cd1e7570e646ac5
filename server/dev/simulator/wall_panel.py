"""Changes to a simulated heater that do not come from the server."""

from datetime import timedelta

from pydantic import ConfigDict

from dev.simulator.driver import SimulatedDriver
from dev.simulator.heater import SimulatedHeater
from hotwell_adapter import quantities
from hotwell_adapter.camel_model import CamelModel
from hotwell_adapter.commands import BathLevel, SolarShift
from hotwell_adapter.quantities import HeatingMode
from hotwell_adapter.reports import BathState, HeatingState, RefusalCode

_PANEL_AWAY_DURATION = timedelta(days=14)


class HeaterChange(CamelModel):
    """An absent field stays as it is. A null reading is reported as unknown."""

    model_config = ConfigDict(extra="forbid")

    tank_remaining_l: int | None = None
    tank_temp_c: int | None = None
    heating_state: HeatingState | None = None
    heating_mode: HeatingMode | None = None
    solar_shift: SolarShift | None = None
    bath_state: BathState | None = None
    bath_temp_c: int | None = None
    bath_level: BathLevel | None = None
    bath_fill_pct: int | None = None
    error_code: str | None = None
    is_heater_responding: bool = True
    is_applying_commands: bool = True
    refusal_code: RefusalCode | None = None


def apply_heater_change(driver: SimulatedDriver, change: HeaterChange) -> None:
    for name in HeaterChange.model_fields:
        if name in change.model_fields_set:
            value = getattr(change, name)
            driver.reading_overrides.pop(name, None)
            if not _set_model_value(driver, name, value):
                driver.reading_overrides[name] = value


def _set_model_value(driver: SimulatedDriver, name: str, value: object) -> bool:
    """Return False for a reading that the physical model cannot take."""
    heater = driver.heater
    match name, value:
        case "tank_remaining_l", int(litres) if 0 <= litres <= heater.tank.capacity_l:
            heater.tank.remaining_l = litres
        case "tank_temp_c", int(temp_c) if quantities.MAX_BATH_TEMP_C < temp_c <= 100:
            heater.tank.temp_c = temp_c
        case "heating_state", HeatingState() as state if state is not HeatingState.HEATING:
            _set_heating_state(heater, state)
        case "heating_mode", HeatingMode() as mode:
            heater.tank.mode = mode
        case "solar_shift", (SolarShift() | None) as shift:
            heater.tank.solar_shift = shift
        case "bath_state", BathState() as bath_state:
            _set_bath_state(heater, bath_state)
        case "bath_temp_c", int(temp_c) if quantities.MAINS_TEMP_C < temp_c < heater.tank.temp_c:
            heater.bath.temp_setting_c = temp_c
        case "bath_level", int(level):
            heater.bath.level = level
        case "bath_fill_pct", int(percent) if 0 <= percent <= 100:
            heater.bath.fill_ratio = percent / 100
        case "error_code", (str() | None) as code:
            heater.error_code = code
        case "is_heater_responding", bool(is_responding):
            heater.is_responding = is_responding
        case "is_applying_commands", bool(is_applying):
            driver.is_applying_commands = is_applying
        case "refusal_code", (RefusalCode() | None) as refusal_code:
            driver.refusal_code = refusal_code
        case _:
            return False
    return True


def _set_heating_state(heater: SimulatedHeater, state: HeatingState) -> None:
    is_away = state is HeatingState.STOPPED_AWAY
    heater.tank.away_until = heater.now + _PANEL_AWAY_DURATION if is_away else None
    heater.tank.start_extra_heating(heater.tank.capacity_l if state is HeatingState.EXTRA else 0)


def _set_bath_state(heater: SimulatedHeater, state: BathState) -> None:
    match state:
        case BathState.FILLING:
            heater.bath.start_filling(heater.now, command_id=None)
        case BathState.KEEPING_WARM:
            heater.bath.keep_warm(heater.now)
        case BathState.REHEATING:
            heater.bath.start_reheating(heater.now)
        case BathState.OFF | BathState.ERROR:
            heater.bath.stop()
            heater.bath.state = state
