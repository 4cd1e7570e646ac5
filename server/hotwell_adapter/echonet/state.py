"""What the heater cannot store for the bridge, in a file that survives a restart."""

import logging
import os
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import date, datetime, time, timedelta
from pathlib import Path
from uuid import UUID
from zoneinfo import ZoneInfo

from pydantic import AwareDatetime, BaseModel, ValidationError

from hotwell_adapter.commands import SolarShift
from hotwell_adapter.driver import CommandRefusedError
from hotwell_adapter.quantities import HeatingMode

# The time that a heater may take to show a request and to start or stop its pump or compressor.
START_TIMEOUT = timedelta(minutes=5)

logger = logging.getLogger(__name__)


class ExtraHeating(BaseModel):
    requested_at: AwareDatetime
    target_l: int | None
    deadline: AwareDatetime


class AwayStop(BaseModel):
    requested_at: AwareDatetime
    resume_date: date


class BathFill(BaseModel):
    requested_at: AwareDatetime
    command_id: UUID
    has_started: bool = False


class DriverState(BaseModel):
    timezone: ZoneInfo | None = None
    """The computer's own zone applies until the server has named the heater's."""
    extra_heating: ExtraHeating | None = None
    away_stop: AwayStop | None = None
    has_stopped_heating: bool = False
    """Whether heating has been seen to stop during the current manual stop."""
    bath_fill: BathFill | None = None
    heating_mode: HeatingMode | None = None
    solar_shift: SolarShift | None = None

    def convert_to_local(self, instant: datetime) -> datetime:
        return instant.astimezone(self.timezone)

    def calculate_shift_window(self, shift: SolarShift) -> tuple[datetime, datetime]:
        """The heater starts on the hour and decides the duration, so allow at least one hour."""
        start_time = time(get_shift_hour(shift))
        start = datetime.combine(shift.date, start_time, self.timezone).astimezone()
        return start, start + timedelta(minutes=max(shift.planned_shift_minutes, 60))


def get_shift_hour(shift: SolarShift) -> int:
    return time.fromisoformat(shift.start_time).hour


class StateFile:
    def __init__(self, path: Path) -> None:
        self._path = path
        self.state = self._load_state()
        self._saved_json = self.state.model_dump_json()

    def save_changes(self) -> None:
        """Replace the file atomically, and only on a change, to spare flash storage."""
        state_json = self.state.model_dump_json()
        if state_json == self._saved_json:
            return
        temporary_path = self._path.with_suffix(".tmp")
        with temporary_path.open("w") as file:
            file.write(state_json)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(self._path)
        self._saved_json = state_json

    @contextmanager
    def record_request(self, name: str, request: BaseModel) -> Iterator[None]:
        """Save `request` as the field `name` before its write, so that a restart cannot lose it.

        A refusal restores the previous request. An unanswered write may have been applied.
        """
        previous_request = getattr(self.state, name)
        setattr(self.state, name, request)
        self.save_changes()
        try:
            yield
        except CommandRefusedError:
            setattr(self.state, name, previous_request)
            self.save_changes()
            raise

    def _load_state(self) -> DriverState:
        try:
            return DriverState.model_validate_json(self._path.read_bytes())
        except FileNotFoundError:
            return DriverState()
        except ValidationError:
            logger.error("Ignored the invalid state file at path=%s", self._path)
            return DriverState()
