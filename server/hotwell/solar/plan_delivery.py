"""Sends a plan's shift to its heater, and records the confirmation."""

from contextlib import suppress
from datetime import datetime

from sqlalchemy import select

from hotwell.adapters.models import HeaterStatus
from hotwell.commands.batch import CommandBatch
from hotwell.commands.due_work import LockedHeaters, process_due_batches
from hotwell.commands.models import Command, CommandOrigin, CommandState
from hotwell.database import db
from hotwell.errors import ConflictError
from hotwell.heaters.models import Heater
from hotwell.sockets import publish_resource_change
from hotwell.solar.models import SolarPlan
from hotwell.solar.open_commands import find_heater_ids_with_open_command
from hotwell.solar.planner import PlanOutcome
from hotwell.solar.planning_time import RETRY_INTERVAL, get_night_end
from hotwell.solar.plans import find_plan
from hotwell.solar.schemas import PLAN_RESOURCE
from hotwell_adapter.commands import CommandType, SetScheduleParams, SolarShift

MAX_DELIVERY_ATTEMPTS = 4


def deliver_solar_plans(now: datetime) -> None:
    due_ids = SolarPlan.select_online_heater_ids().where(SolarPlan.next_delivery_at <= now)
    process_due_batches(due_ids, _deliver_batch)


def _deliver_batch(heaters: LockedHeaters, now: datetime) -> None:
    heaters_by_id = {heater.id: heater for heater in heaters}
    due_plans = db.session.scalars(
        select(SolarPlan)
        .where(SolarPlan.heater_id.in_(heaters_by_id), SolarPlan.next_delivery_at <= now)
        .execution_options(populate_existing=True)
    ).all()
    batch = CommandBatch(heaters, CommandOrigin.SOLAR)
    busy_heater_ids = find_heater_ids_with_open_command(heaters, CommandOrigin.SOLAR)
    for plan in due_plans:
        heater = heaters_by_id[plan.heater_id]
        is_exhausted = plan.delivery_attempt_count >= MAX_DELIVERY_ATTEMPTS
        has_open_command = heater.id in busy_heater_ids
        if is_exhausted or not _is_delivery_useful(
            heater, heaters[heater], plan, has_open_command, now
        ):
            plan.next_delivery_at = None
            publish_resource_change(heater.id, PLAN_RESOURCE)
        else:
            _add_delivery(batch, heater, plan, now)
    batch.send_commands()


def _add_delivery(batch: CommandBatch, heater: Heater, plan: SolarPlan, now: datetime) -> None:
    params = SetScheduleParams(solar_shift=plan.shift)
    with suppress(ConflictError):
        batch.add_command(heater, CommandType.SET_SCHEDULE, params)
    plan.delivery_attempt_count += 1
    plan.next_delivery_at = now + RETRY_INTERVAL


def _is_delivery_useful(
    heater: Heater, status: HeaterStatus, plan: SolarPlan, has_open_command: bool, now: datetime
) -> bool:
    if plan.planned_shift_minutes > 0:
        return now < get_night_end(plan.date, heater.zone)
    # A shift of 0 minutes clears the one that the heater holds, or is about to hold.
    if has_open_command:
        return True
    if status.solar_shift is None:
        return False
    is_held_shift_past = SolarShift.model_validate(status.solar_shift).date < plan.date
    return not (plan.outcome is PlanOutcome.PAUSED_FOR_AWAY and is_held_shift_past)


def record_applied_plan(command: Command) -> None:
    if command.origin is not CommandOrigin.SOLAR or command.state is not CommandState.DONE:
        return
    plan = find_plan(command.heater)
    if plan and plan.shift == SetScheduleParams.model_validate(command.params).solar_shift:
        plan.applied_at = command.updated_at
        plan.next_delivery_at = None
        publish_resource_change(command.heater_id, PLAN_RESOURCE)
