"""Fills the tank in the night before a storm. Every function runs under the heater's lock.

A heater with modes is set to `max` for that night, so that it fills even if it then loses its
connection. Any other heater gets extra heating from the start of the night.
"""

from contextlib import suppress
from datetime import datetime, timedelta
from math import ceil

from sqlalchemy import select

from hotwell.adapters.models import HeaterStatus
from hotwell.commands.batch import CommandBatch
from hotwell.commands.due_work import LockedHeaters, process_due_batches
from hotwell.commands.models import Command, CommandOrigin, CommandState, FailReason
from hotwell.database import db
from hotwell.errors import ConflictError
from hotwell.heaters.models import Heater
from hotwell.local_time import convert_to_instant, get_local_date
from hotwell.notifications.service import notify_household, notify_households
from hotwell.sockets import publish_resource_change
from hotwell.solar.models import StormReserve
from hotwell.solar.open_commands import find_heater_ids_with_open_command
from hotwell.solar.planning_time import RETRY_INTERVAL, get_night_end, get_tomorrow
from hotwell.solar.schemas import STORM_RESOURCE
from hotwell.solar.storm_notification import create_storm_notification
from hotwell_adapter import quantities
from hotwell_adapter.commands import CommandParams, CommandType, ExtraHeatParams, SetScheduleParams
from hotwell_adapter.quantities import ExtraHeatAmount, HeatingMode
from hotwell_adapter.reports import Capability, HeatingState

# Standing loss keeps a filled tank just below its capacity.
FULL_TANK_SHARE = 0.98


def find_reserve(heater: Heater) -> StormReserve | None:
    return db.session.get(StormReserve, heater.id)


def start_reserve(heater: Heater, reserve: StormReserve | None, now: datetime) -> None:
    """An earlier reserve's `previous_mode` is kept, because it may not be restored yet."""
    ends_at = get_night_end(get_tomorrow(now, heater.zone), heater.zone)
    reserve = reserve or StormReserve(heater_id=heater.id)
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


def end_reserve(reserve: StormReserve | None, now: datetime) -> None:
    if reserve is not None and reserve.ends_at > now:
        reserve.ends_at = reserve.next_action_at = now


def advance_storm_reserves(now: datetime) -> None:
    due_ids = StormReserve.select_online_heater_ids().where(StormReserve.next_action_at <= now)
    process_due_batches(due_ids, _advance_batch)


def _advance_batch(heaters: LockedHeaters, now: datetime) -> None:
    heaters_by_id = {heater.id: heater for heater in heaters}
    due_reserves = db.session.scalars(
        select(StormReserve)
        .where(StormReserve.heater_id.in_(heaters_by_id), StormReserve.next_action_at <= now)
        .execution_options(populate_existing=True)
    ).all()
    batch = CommandBatch(heaters, CommandOrigin.STORM)
    busy_heater_ids = find_heater_ids_with_open_command(heaters, CommandOrigin.STORM)
    notifications = []
    for reserve in due_reserves:
        reserve.next_action_at = now + RETRY_INTERVAL
        if reserve.heater_id in busy_heater_ids:
            continue
        heater = heaters_by_id[reserve.heater_id]
        was_applied = reserve.applied_at is not None
        _advance_reserve(batch, heater, reserve, now)
        if not was_applied and reserve.applied_at is not None:
            notifications.append(create_storm_notification(heater))
        publish_resource_change(heater.id, STORM_RESOURCE)
    batch.send_commands()
    notify_households(notifications)


def _advance_reserve(
    batch: CommandBatch, heater: Heater, reserve: StormReserve, now: datetime
) -> None:
    status = batch.heaters[heater]
    if now >= reserve.ends_at:
        _restore_mode(batch, heater, reserve)
    elif status.heating_state is HeatingState.STOPPED_AWAY:
        # No mode fills a stopped heater, so the reserve stays unconfirmed until heating resumes.
        return
    elif heater.has_capability(Capability.SET_HEATING_MODE) and status.heating_mode is not None:
        _fill_by_mode(batch, heater, reserve, now)
    else:
        _fill_by_extra_heating(batch, heater, reserve, now)


def _fill_by_mode(
    batch: CommandBatch, heater: Heater, reserve: StormReserve, now: datetime
) -> None:
    mode = batch.heaters[heater].heating_mode
    if mode is HeatingMode.MAX or reserve.applied_at is not None:
        _finish_filling(reserve, now)
        return
    reserve.previous_mode = mode
    params = SetScheduleParams(heating_mode=HeatingMode.MAX)
    _try_command(batch, heater, CommandType.SET_SCHEDULE, params)


def _fill_by_extra_heating(
    batch: CommandBatch, heater: Heater, reserve: StormReserve, now: datetime
) -> None:
    status = batch.heaters[heater]
    previous_date = get_local_date(reserve.ends_at, heater.zone) - timedelta(days=1)
    night_start = convert_to_instant(previous_date, quantities.NIGHT_HEATING_START, heater.zone)
    if now < night_start:
        reserve.next_action_at = night_start
    elif reserve.remaining_extra_heat_count <= 0 or _is_tank_full(heater, status):
        _finish_filling(reserve, now)
    elif status.heating_state is not HeatingState.EXTRA:
        params = ExtraHeatParams(amount=ExtraHeatAmount.LARGE)
        _try_command(batch, heater, CommandType.EXTRA_HEAT, params)


def _is_tank_full(heater: Heater, status: HeaterStatus) -> bool:
    capacity_l = heater.tank_capacity_l
    return capacity_l is not None and (status.tank_remaining_l or 0) >= capacity_l * FULL_TANK_SHARE


def _finish_filling(reserve: StormReserve, now: datetime) -> None:
    """No further command is needed before `ends_at`."""
    reserve.applied_at = reserve.applied_at or now
    reserve.next_action_at = reserve.ends_at


def _restore_mode(batch: CommandBatch, heater: Heater, reserve: StormReserve) -> None:
    """Any reported mode but `max` is restored already, or is the household's own new choice."""
    mode = batch.heaters[heater].heating_mode
    if reserve.previous_mode is None or mode not in (HeatingMode.MAX, None):
        db.session.delete(reserve)
    elif mode is HeatingMode.MAX:
        params = SetScheduleParams(heating_mode=reserve.previous_mode)
        _try_command(batch, heater, CommandType.SET_SCHEDULE, params)


def _try_command(
    batch: CommandBatch, heater: Heater, command_type: CommandType, params: CommandParams
) -> None:
    """A refused command is tried again at `next_action_at`."""
    with suppress(ConflictError):
        batch.add_command(heater, command_type, params)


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
        if reserve.applied_at is None:
            reserve.applied_at = command.updated_at
            notify_household(create_storm_notification(command.heater))
    reserve.next_action_at = command.updated_at
