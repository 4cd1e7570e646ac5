from datetime import datetime, timedelta
from uuid import uuid4

from hotwell_adapter.echonet.properties import (
    BathOperation,
    Epc,
    PropertyValues,
    decode_number,
    decode_switch,
)
from hotwell_adapter.echonet.readings import decode_tank_remaining_l
from hotwell_adapter.echonet.state import START_TIMEOUT, DriverState
from hotwell_adapter.reports import MAX_TANK_L, DrawKind, DrawReport

# The tank's sensors and the next poll both lag behind the end of a draw.
SETTLING_DURATION = timedelta(minutes=2)
MAX_FILL_DURATION = timedelta(hours=1)


class DrawTracker:
    """Estimates draws: the supply or bath status starts one, and falls in the tank measure it."""

    def __init__(self, state: DriverState) -> None:
        self._state = state
        self.reset_tracking()

    def reset_tracking(self) -> None:
        """Called at a gap in the readings, across which no fall can be attributed."""
        self._draw: DrawReport | None = None
        self._flow_ended_at: datetime | None = None
        self._remaining_l: int | None = None
        self._is_supplying = False
        self._is_filling = False

    def observe_values(self, values: PropertyValues, now: datetime) -> DrawReport | None:
        """Return the draw that `values` started or enlarged."""
        previous_draw = self._draw
        if self._flow_ended_at is not None and now - self._flow_ended_at > SETTLING_DURATION:
            self._draw = None
        self._observe_bath(values, now)
        self._observe_supply(values, now)
        if self._is_supplying or self._is_filling:
            self._flow_ended_at = None
        elif self._flow_ended_at is None:
            self._flow_ended_at = now
        self._observe_tank(values)
        return self._draw if self._draw != previous_draw else None

    def _observe_bath(self, values: PropertyValues, now: datetime) -> None:
        operation = decode_number(values, Epc.BATH_OPERATION)
        was_filling = self._is_filling
        if operation is not None:
            self._is_filling = operation == BathOperation.FILLING
            self._update_requested_fill(now)
        if self._is_filling and not was_filling:
            fill = self._state.bath_fill
            self._draw = DrawReport(
                id=uuid4(),
                started_at=now,
                volume_l=0,
                kind=DrawKind.BATH,
                command_id=fill.command_id if fill else None,
            )

    def _update_requested_fill(self, now: datetime) -> None:
        if (fill := self._state.bath_fill) is None:
            return
        timeout = MAX_FILL_DURATION if fill.has_started else START_TIMEOUT
        if now - fill.requested_at > timeout or (fill.has_started and not self._is_filling):
            self._state.bath_fill = None
        elif self._is_filling:
            fill.has_started = True

    def _observe_supply(self, values: PropertyValues, now: datetime) -> None:
        is_supplying = decode_switch(values, Epc.IS_SUPPLYING)
        if is_supplying is None:
            return
        # A remote bath's own supply must not tell watch-over that somebody opened a tap.
        is_for_bath = self._is_filling or self._state.bath_fill is not None
        if is_supplying and not self._is_supplying and not is_for_bath:
            self._draw = DrawReport(id=uuid4(), started_at=now, volume_l=0, kind=DrawKind.TAP)
        self._is_supplying = is_supplying

    def _observe_tank(self, values: PropertyValues) -> None:
        previous_l, self._remaining_l = self._remaining_l, decode_tank_remaining_l(values)
        if self._draw is None or previous_l is None or self._remaining_l is None:
            return
        volume_l = self._draw.volume_l + max(previous_l - self._remaining_l, 0)
        self._draw = self._draw.model_copy(update={"volume_l": min(volume_l, MAX_TANK_L)})
