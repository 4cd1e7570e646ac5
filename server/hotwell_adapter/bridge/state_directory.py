import fcntl
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path


class DirectoryLockedError(Exception):
    pass


class StateDirectory:
    """The bridge's files. Write access to them stands for access to the pairing button."""

    def __init__(self, path: Path) -> None:
        self.path = path
        self.store_path = path / "adapter.sqlite3"
        self.driver_state_path = path / "heater.json"
        self._lock_path = path / "bridge.lock"
        self._pairing_request_path = path / "pairing-request"

    @contextmanager
    def acquire_lock(self) -> Iterator[None]:
        """Hold the directory for this process, or raise `DirectoryLockedError`."""
        self.path.mkdir(mode=0o700, parents=True, exist_ok=True)
        with self._lock_path.open("a") as lock_file:
            try:
                fcntl.flock(lock_file, fcntl.LOCK_EX | fcntl.LOCK_NB)
            except BlockingIOError as error:
                raise DirectoryLockedError("another bridge holds its lock") from error
            # A request that the previous process left behind must not open pairing now.
            self.take_pairing_request()
            yield

    def is_bridge_running(self) -> bool:
        try:
            with self._lock_path.open() as lock_file:
                fcntl.flock(lock_file, fcntl.LOCK_SH | fcntl.LOCK_NB)
        except BlockingIOError:
            return True
        except FileNotFoundError:
            return False
        return False

    def request_pairing(self) -> None:
        self._pairing_request_path.touch()

    def take_pairing_request(self) -> bool:
        try:
            self._pairing_request_path.unlink()
        except FileNotFoundError:
            return False
        return True
