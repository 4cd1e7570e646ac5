"""Reasons to refuse a command before it is created."""

from hotwell.adapters.models import HeaterStatus
from hotwell.commands.errors import CommandErrorCode
from hotwell.errors import ConflictError
from hotwell.heaters.models import Heater
from hotwell.heaters.rules import MIN_TANK_L_FOR_BATH
from hotwell_adapter.commands import CommandParams, CommandType, SetScheduleParams
from hotwell_adapter.reports import BathState, Capability, HeatingState

_CAPABILITY_BY_TYPE = {
    CommandType.FILL_BATH: Capability.FILL_BATH,
    CommandType.STOP_BATH: Capability.FILL_BATH,
    CommandType.REHEAT_BATH: Capability.REHEAT_BATH,
    CommandType.EXTRA_HEAT: Capability.EXTRA_HEAT,
    CommandType.AWAY_STOP: Capability.AWAY_STOP,
    CommandType.CANCEL_AWAY: Capability.AWAY_STOP,
}


def check_command_allowed(
    heater: Heater, status: HeaterStatus, command_type: CommandType, params: CommandParams
) -> None:
    if not status.online:
        raise ConflictError(CommandErrorCode.HEATER_OFFLINE, "The heater is offline")
    for capability in _list_required_capabilities(command_type, params):
        check_capability(heater, capability)
    if command_type in (CommandType.FILL_BATH, CommandType.REHEAT_BATH):
        _check_bath_state(status)
    if command_type is CommandType.FILL_BATH:
        _check_hot_water(status)
    if command_type is CommandType.REHEAT_BATH and status.bath_state is BathState.REHEATING:
        raise ConflictError(CommandErrorCode.BATH_ALREADY_REHEATING, "bathState is reheating")
    if command_type is CommandType.EXTRA_HEAT:
        _check_extra_heat(heater, status)


def check_capability(heater: Heater, capability: Capability) -> None:
    if not heater.has_capability(capability):
        raise ConflictError(
            CommandErrorCode.NOT_SUPPORTED, f"The heater lacks capability={capability}"
        )


def _list_required_capabilities(
    command_type: CommandType, params: CommandParams
) -> list[Capability]:
    if not isinstance(params, SetScheduleParams):
        return [_CAPABILITY_BY_TYPE[command_type]]
    values = {
        Capability.SET_HEATING_MODE: params.heating_mode,
        Capability.SHIFT_HEATING: params.solar_shift,
    }
    return [capability for capability, value in values.items() if value is not None]


def _check_bath_state(status: HeaterStatus) -> None:
    if status.bath_state is BathState.FILLING:
        raise ConflictError(CommandErrorCode.BATH_ALREADY_FILLING, "bathState is filling")
    if status.bath_state is BathState.ERROR:
        raise ConflictError(CommandErrorCode.HEATER_FAULT, "bathState is error")


def _check_hot_water(status: HeaterStatus) -> None:
    if status.tank_remaining_l is not None and status.tank_remaining_l < MIN_TANK_L_FOR_BATH:
        raise ConflictError(
            CommandErrorCode.NOT_ENOUGH_HOT_WATER,
            f"tankRemainingL={status.tank_remaining_l} is below {MIN_TANK_L_FOR_BATH}",
        )


def _check_extra_heat(heater: Heater, status: HeaterStatus) -> None:
    if status.heating_state is HeatingState.STOPPED_AWAY:
        raise ConflictError(
            CommandErrorCode.HEATING_STOPPED_FOR_AWAY, "heatingState is stoppedAway"
        )
    remaining_l, capacity_l = status.tank_remaining_l, heater.tank_capacity_l
    if remaining_l is not None and capacity_l is not None and remaining_l >= capacity_l:
        raise ConflictError(CommandErrorCode.TANK_FULL, f"tankRemainingL={remaining_l} is full")
