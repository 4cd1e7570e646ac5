from datetime import datetime

from hotwell.adapters.models import HeaterStatus
from hotwell.commands.models import Command
from hotwell_adapter.commands import CommandType, SetScheduleParams
from hotwell_adapter.reports import BathState, HeatingState


def is_confirmed_by(command: Command, status: HeaterStatus) -> bool:
    """Return whether `status` shows the effect of `command`. An unknown reading never does."""
    match command.type:
        case CommandType.FILL_BATH:
            return _has_started_filling(status, command.created_at)
        case CommandType.STOP_BATH:
            return status.bath_state is BathState.OFF
        case CommandType.REHEAT_BATH:
            return status.bath_state is BathState.REHEATING
        case CommandType.EXTRA_HEAT:
            return status.heating_state is HeatingState.EXTRA
        case CommandType.AWAY_STOP:
            return status.heating_state is HeatingState.STOPPED_AWAY
        case CommandType.CANCEL_AWAY:
            return status.heating_state not in (HeatingState.STOPPED_AWAY, None)
        case CommandType.SET_SCHEDULE:
            return _has_schedule(status, SetScheduleParams.model_validate(command.params))


def _has_started_filling(status: HeaterStatus, requested_at: datetime) -> bool:
    """A short fill can end between two reports, but an earlier `keepingWarm` shows no effect."""
    if status.bath_state is BathState.KEEPING_WARM:
        return status.bath_state_since is not None and status.bath_state_since >= requested_at
    return status.bath_state is BathState.FILLING


def _has_schedule(status: HeaterStatus, params: SetScheduleParams) -> bool:
    if params.heating_mode not in (None, status.heating_mode):
        return False
    if params.solar_shift is None:
        return True
    if params.solar_shift.planned_shift_minutes == 0 and status.solar_shift is None:
        return True
    return params.solar_shift.model_dump(mode="json") == status.solar_shift
