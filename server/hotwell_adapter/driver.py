from typing import Protocol
from zoneinfo import ZoneInfo

from hotwell_adapter.commands import CommandMessage
from hotwell_adapter.reports import DeviceInfo, RefusalCode, StatusReport, UsageReport


class CommandRefusedError(Exception):
    def __init__(self, code: RefusalCode) -> None:
        super().__init__(f"The heater refused the command with code={code}")
        self.code = code


class HeaterDriver(Protocol):
    """One heater, as `AdapterClient` sees it. The client never calls two methods at once."""

    def read_device_info(self) -> DeviceInfo | None:
        """Return None until the heater has identified itself."""

    def read_status(self) -> StatusReport:
        """Return the current readings. Called on every poll, also while disconnected."""

    def take_usage_reports(self) -> list[UsageReport]:
        """Return the draws and heating runs that started or changed since the last call."""

    def execute_command(self, command: CommandMessage) -> None:
        """Apply `command`, or raise `CommandRefusedError`."""

    def set_timezone(self, timezone: ZoneInfo) -> None:
        """Set the zone in which the dates and times of commands are read."""
