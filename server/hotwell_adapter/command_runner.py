import logging
from collections.abc import Callable
from datetime import datetime

from pydantic import ValidationError

from hotwell_adapter.commands import BATH_COMMAND_TYPES, CommandMessage
from hotwell_adapter.driver import CommandRefusedError, HeaterDriver
from hotwell_adapter.reports import CommandResult, RefusalCode
from hotwell_adapter.store import AdapterStore

# Time for the heater to act and for the result to reach the server before `expiresAt`.
DEADLINE_MARGIN_SECONDS = 5

logger = logging.getLogger(__name__)


class CommandRunner:
    """Runs each command at most once, and only before its deadline by the server's clock."""

    def __init__(
        self, driver: HeaterDriver, store: AdapterStore, get_monotonic_seconds: Callable[[], float]
    ) -> None:
        self._driver = driver
        self._store = store
        self._get_monotonic_seconds = get_monotonic_seconds
        self._server_clock_offset_seconds: float | None = None
        self._last_bath_deadline: datetime | None = None

    def synchronize_clock(self, server_time: datetime, requested_at_seconds: float) -> None:
        """Measuring from the request makes network delay shorten deadlines, never extend them."""
        self._server_clock_offset_seconds = server_time.timestamp() - requested_at_seconds

    def run_command(self, command: CommandMessage) -> CommandResult | None:
        """Return the result to report, or None if `command` was dropped."""
        if self._is_late(command) or self._is_superseded(command):
            logger.warning(
                "Dropped command id=%s with expiresAt=%s", command.id, command.expires_at
            )
            return None
        if not self._store.claim_command(command.id):
            return None
        if command.type in BATH_COMMAND_TYPES:
            self._last_bath_deadline = command.expires_at
        try:
            self._driver.execute_command(command)
        except CommandRefusedError as error:
            return CommandResult(id=command.id, accepted=False, code=error.code)
        except ValidationError:
            return CommandResult(id=command.id, accepted=False, code=RefusalCode.VALUE_REJECTED)
        return CommandResult(id=command.id, accepted=True)

    def _is_late(self, command: CommandMessage) -> bool:
        if self._server_clock_offset_seconds is None:
            return True
        server_seconds = self._get_monotonic_seconds() + self._server_clock_offset_seconds
        return server_seconds >= command.expires_at.timestamp() - DEADLINE_MARGIN_SECONDS

    def _is_superseded(self, command: CommandMessage) -> bool:
        """A fill that arrives after the stop that followed it must not run."""
        return (
            command.type in BATH_COMMAND_TYPES
            and self._last_bath_deadline is not None
            and command.expires_at < self._last_bath_deadline
        )
