"""Fills the tank in the night before a storm. Every function runs under the heater's lock.

A heater with modes is set to `max` for that night, so that it fills even if it then loses its
connection. Any other heater gets extra heating from the start of the night.
"""

from contextlib import suppress
from datetime import datetime, timedelta
from math import ceil

from hotwell.adapters.models import HeaterStatus
from hotwell.commands.due_work import process_due_heaters
from hotwell.commands.lifecycle import list_open_commands
from hotwell.commands.models import Command, CommandOrigin, CommandState, FailReason
from hotwell.commands.service import send_command
from hotwell.database import db
from hotwell.errors import ConflictError
from hotwell.heaters.models import Heater
from hotwell.local_time import convert_to_instant, get_local_date
from hotwell.sockets import publish_resource_change
from hotwell.solar.models import StormReserve
from hotwell.solar.planning_time import RETRY_INTERVAL, get_night_end, get_tomorrow
from hotwell.solar.schemas import STORM_RESOURCE
from hotwell.solar.storm_notification import notify_storm_reserve
from hotwell_adapter import quantities
from hotwell_adapter.commands import CommandParams, CommandType, ExtraHeatParams, SetScheduleParams
from hotwell_adapter.quantities import ExtraHeatAmount, HeatingMode
from hotwell_adapter.reports import Capability, HeatingState

# Standing loss keeps a filled tank just below its capacity.
FULL_TANK_SHARE = 0.98


def find_reserve(heater: Heater) -> StormReserve | None:
    return db.session.get(StormReserve, heater.id)


def start_reserve(heater: Heater, now: datetime) -> None:
    """An earlier reserve's `previous_mode` is kept, because it may not be restored yet."""
    ends_at = get_night_end(get_tomorrow(now, heater.zone), heater.zone)
    reserve = find_reserve(heater) or StormReserve(heater_id=heater.id)
    if reserve.ends_at == ends_at:
        return
    capacity_l = heater.tank_capacity_l or quantities.REFERENCE_CAPACITY_L
    reserve.ends_at = ends_at
    reserve.next_action_at = now
    reserve.applied_at = None
    reserve.remaining_extra_heat_count = ceil(
        capacity_l / quantities.EXTRA_HEAT_L[ExtraHeatAmount.LARGE]
    )
    db.session.add(reserve)


def end_reserve(heater: Heater, now: datetime) -> None:
    if (reserve := find_reserve(heater)) is not None and reserve.ends_at > now:
        reserve.ends_at = reserve.next_action_at = now


def advance_storm_reserves(now: datetime) -> None:
    due_ids = StormReserve.select_online_heater_ids().where(StormReserve.next_action_at <= now)
    process_due_heaters(due_ids, _advance_reserve)


def _advance_reserve(heater: Heater, status: HeaterStatus, now: datetime) -> None:
    reserve = find_reserve(heater)
    if reserve is None or reserve.next_action_at > now:
        return
    reserve.next_action_at = now + RETRY_INTERVAL
    if any(command.origin is CommandOrigin.STORM for command in list_open_commands(heater)):
        return
    if now >= reserve.ends_at:
        _restore_mode(heater, status, reserve)
    elif heater.has_capability(Capability.SET_HEATING_MODE) and status.heating_mode is not None:
        _fill_by_mode(heater, status, reserve, now)
    else:
        _fill_by_extra_heating(heater, status, reserve, now)
    publish_resource_change(heater.id, STORM_RESOURCE)


def _fill_by_mode(
    heater: Heater, status: HeaterStatus, reserve: StormReserve, now: datetime
) -> None:
    if status.heating_mode is HeatingMode.MAX:
        _record_applied(heater, reserve, now)
    if reserve.applied_at is not None:
        reserve.next_action_at = reserve.ends_at
        return
    reserve.previous_mode = status.heating_mode
    _try_command(heater, CommandType.SET_SCHEDULE, SetScheduleParams(heating_mode=HeatingMode.MAX))


def _fill_by_extra_heating(
    heater: Heater, status: HeaterStatus, reserve: StormReserve, now: datetime
) -> None:
    eve = get_local_date(reserve.ends_at, heater.zone) - timedelta(days=1)
    night_start = convert_to_instant(eve, quantities.NIGHT_HEATING_START, heater.zone)
    if now < night_start:
        reserve.next_action_at = night_start
    elif reserve.remaining_extra_heat_count <= 0 or _is_tank_full(heater, status):
        _record_applied(heater, reserve, now)
        reserve.next_action_at = reserve.ends_at
    elif status.heating_state is not HeatingState.EXTRA:
        _try_command(heater, CommandType.EXTRA_HEAT, ExtraHeatParams(amount=ExtraHeatAmount.LARGE))


def _is_tank_full(heater: Heater, status: HeaterStatus) -> bool:
    capacity_l = heater.tank_capacity_l
    return capacity_l is not None and (status.tank_remaining_l or 0) >= capacity_l * FULL_TANK_SHARE


def _restore_mode(heater: Heater, status: HeaterStatus, reserve: StormReserve) -> None:
    """Any reported mode but `max` is restored already, or is the household's own new choice."""
    if reserve.previous_mode is None or status.heating_mode not in (HeatingMode.MAX, None):
        db.session.delete(reserve)
    elif status.heating_mode is HeatingMode.MAX:
        params = SetScheduleParams(heating_mode=reserve.previous_mode)
        _try_command(heater, CommandType.SET_SCHEDULE, params)


def _try_command(heater: Heater, command_type: CommandType, params: CommandParams) -> None:
    """A refused command is tried again at `next_action_at`."""
    with suppress(ConflictError):
        send_command(heater, command_type, params, origin=CommandOrigin.STORM)


def _record_applied(heater: Heater, reserve: StormReserve, now: datetime) -> None:
    if reserve.applied_at is None:
        reserve.applied_at = now
        notify_storm_reserve(heater)


def record_command_outcome(command: Command) -> None:
    is_mode_choice = (
        command.origin is CommandOrigin.USER and command.type is CommandType.SET_SCHEDULE
    )
    if command.origin is not CommandOrigin.STORM and not is_mode_choice:
        return
    if (reserve := find_reserve(command.heater)) is None:
        return
    if command.fail_reason is FailReason.TANK_FULL:
        reserve.remaining_extra_heat_count = 0
    elif command.state is not CommandState.DONE:
        return
    elif is_mode_choice:
        reserve.previous_mode = None
    elif command.type is CommandType.EXTRA_HEAT:
        reserve.remaining_extra_heat_count -= 1
        _record_applied(command.heater, reserve, command.updated_at)
    reserve.next_action_at = command.updated_at
