from datetime import datetime, timedelta

from dev.state import StateStore
from hotwell.services import read_system_clock

_STATE_KEY = "clock_offset_seconds"


class MovableClock:
    """The system clock plus a stored offset."""

    def __init__(self, store: StateStore) -> None:
        self._store = store
        (seconds,) = store.read_values(_STATE_KEY) or ["0"]
        self._offset = timedelta(seconds=float(seconds))

    def get_now(self) -> datetime:
        return read_system_clock() + self._offset

    def move_to(self, target: datetime) -> None:
        self._offset = target - read_system_clock()
        self._store.write_value(_STATE_KEY, str(self._offset.total_seconds()))
