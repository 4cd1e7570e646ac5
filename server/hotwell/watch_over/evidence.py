"""What is known about a check's window, and the result that follows from it."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, and_, case, exists, func, select

from hotwell.adapters.models import HeaterStatus
from hotwell.adapters.status import SILENCE_TIMEOUT
from hotwell.commands.models import Command
from hotwell.heaters.models import Heater, OfflinePeriod
from hotwell.usage.models import Draw
from hotwell.watch_over.models import WatchResult, WatchSetting
from hotwell_adapter.commands import CommandType
from hotwell_adapter.reports import BathState, Capability

FIRST_WINDOW_DURATION = timedelta(hours=24)
# The largest bath fills in 22 minutes.
MAX_FILL_DURATION = timedelta(minutes=30)


@dataclass(frozen=True)
class Evidence:
    window_start: datetime
    """Exclusive."""
    window_end: datetime
    last_use_at: datetime | None
    last_remote_bath_at: datetime | None
    has_offline_period: bool

    def is_in_window(self, instant: datetime | None) -> bool:
        return instant is not None and instant > self.window_start


def list_evidence_columns() -> list[Any]:
    """Return the fields of `Evidence`, for a query of `WatchSetting`, `Heater` and its status."""
    window_end = WatchSetting.next_check_at
    window_start = func.coalesce(WatchSetting.last_check_at, window_end - FIRST_WINDOW_DURATION)
    # A shorter outage is a reconnection, across which the adapter buffers its reports.
    has_offline_period = exists().where(
        OfflinePeriod.heater_id == Heater.id,
        OfflinePeriod.started_at < window_end,
        OfflinePeriod.ended_at > window_start,
        OfflinePeriod.ended_at - OfflinePeriod.started_at > SILENCE_TIMEOUT,
    )
    last_use_at = func.greatest(
        _select_last_draw(Draw.command_id.is_(None)), _select_fill_start(is_remote=False)
    )
    last_remote_bath_at = func.greatest(
        _select_last_draw(Draw.command_id.is_not(None), Draw.started_at > window_start),
        _select_fill_start(is_remote=True),
    )
    return [window_start, window_end, last_use_at, last_remote_bath_at, has_offline_period]


def _select_fill_start(*, is_remote: bool) -> ColumnElement[datetime]:
    """An adapter may report a bath's draw only after the fill; until then the status shows it."""
    started_at = HeaterStatus.bath_state_since
    has_command = exists().where(
        Command.heater_id == Heater.id,
        Command.type == CommandType.FILL_BATH,
        Command.created_at.between(started_at - MAX_FILL_DURATION, started_at),
    )
    is_filling = and_(
        HeaterStatus.bath_state == BathState.FILLING,
        started_at.between(
            WatchSetting.next_check_at - MAX_FILL_DURATION, WatchSetting.next_check_at
        ),
    )
    return case((and_(is_filling, has_command if is_remote else ~has_command), started_at))


def _select_last_draw(*conditions: ColumnElement[bool]) -> ScalarSelect[datetime]:
    """The volume is ignored: an adapter that estimates litres can report a use as 0 L."""
    return (
        select(func.max(Draw.started_at))
        .where(Draw.heater_id == Heater.id, Draw.started_at <= WatchSetting.next_check_at)
        .where(*conditions)
        .scalar_subquery()
    )


def decide_result(evidence: Evidence, heater: Heater, status: HeaterStatus) -> WatchResult:
    # After a server outage, `online` is outdated until the silent heater is noticed.
    is_silent = status.reported_at is None or (
        status.reported_at <= evidence.window_end - SILENCE_TIMEOUT
    )
    if not status.online or is_silent:
        return WatchResult.OFFLINE
    if evidence.is_in_window(evidence.last_use_at):
        return WatchResult.USED
    if evidence.last_remote_bath_at is not None:
        return WatchResult.REMOTE_BATH_ONLY
    # A heater without a meter shows use only as a fall in its tank reading.
    is_measuring = (
        heater.has_capability(Capability.MEASURE_USAGE) or status.tank_remaining_l is not None
    )
    if evidence.has_offline_period or not is_measuring:
        return WatchResult.DATA_GAP
    return WatchResult.NOT_USED
