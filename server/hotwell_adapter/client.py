import logging
import threading
import time
from collections.abc import Callable
from zoneinfo import ZoneInfo

from pydantic import ValidationError

from hotwell_adapter.command_runner import CommandRunner
from hotwell_adapter.commands import CommandMessage, StatusAcknowledgement
from hotwell_adapter.connection import ConnectionLostError, ServerConnection
from hotwell_adapter.driver import HeaterDriver
from hotwell_adapter.reports import CommandResult, DeviceInfo, PairingReport, StatusReport
from hotwell_adapter.store import AdapterStore

# The server marks a heater offline after 150 s, which allows one lost report.
STATUS_INTERVAL_SECONDS = 60
PAIRING_WINDOW_SECONDS = 600
# These change every few seconds while a bath fills.
_GRADUAL_READINGS = {"tank_remaining_l", "tank_temp_c", "bath_temp_c", "bath_fill_pct"}

logger = logging.getLogger(__name__)


class AdapterClient:
    """Reports a `HeaterDriver` to the server and runs the server's commands on it."""

    def __init__(
        self,
        *,
        server_url: str,
        adapter_id: str,
        secret: str,
        driver: HeaterDriver,
        store: AdapterStore,
        get_monotonic_seconds: Callable[[], float] = time.monotonic,
    ) -> None:
        self._driver = driver
        self._store = store
        self._get_monotonic_seconds = get_monotonic_seconds
        self._connection = ServerConnection(server_url, adapter_id, secret, self.handle_command)
        self._runner = CommandRunner(driver, store, get_monotonic_seconds)
        self._lock = threading.RLock()
        self._unsent_results: list[CommandResult] = []
        self._pairing_pressed_at_seconds: float | None = None
        self._sent_device_info: DeviceInfo | None = None
        self._sent_status: StatusReport | None = None
        self._status_due_at_seconds = 0.0
        self._is_server_busy = False

    def run_until_stopped(self, stop_event: threading.Event, poll_seconds: float = 1) -> None:
        while not stop_event.is_set():
            try:
                self.poll_heater()
            except Exception:
                # An adapter runs unattended, so one failed poll must not end the process.
                logger.exception("The poll failed")
            stop_event.wait(poll_seconds)
        self.disconnect()

    def poll_heater(self) -> None:
        """Read the heater, connect if necessary, and send whatever the server lacks."""
        with self._lock:
            if not self._connection.is_open and self._connection.try_open():
                self._sent_status = None
            status = self._driver.read_status()
            for report in self._driver.take_usage_reports():
                self._store.buffer_report(report)
            if not self._connection.is_open:
                return
            try:
                self._send_command_results()
                self._send_device_info()
                self._send_status(status)
                self._send_pairing()
                self._send_buffered_reports()
            except ConnectionLostError as error:
                logger.warning("%s; reconnecting", error)
                self._connection.close()

    def press_pairing_button(self) -> None:
        """The next poll reports the press, and repeats the device information for the link."""
        self._sent_device_info = None
        self._pairing_pressed_at_seconds = self._get_monotonic_seconds()

    def disconnect(self) -> None:
        with self._lock:
            self._connection.close()

    def handle_command(self, payload: object) -> None:
        try:
            command = CommandMessage.model_validate(payload)
        except ValidationError as error:
            logger.error("Ignored a malformed command: %s", error)
            return
        with self._lock:
            result = self._runner.run_command(command)
            if result is not None:
                self._unsent_results.append(result)
                # Only a status that follows the result confirms the command, changed or not.
                self._sent_status = None
                self.poll_heater()

    def _send_command_results(self) -> None:
        while self._unsent_results:
            result = self._unsent_results[0]
            self._connection.send_message("commandResult", result.model_dump(mode="json"))
            self._unsent_results.pop(0)

    def _send_device_info(self) -> None:
        device_info = self._driver.read_device_info()
        if device_info is not None and device_info != self._sent_device_info:
            self._connection.send_message("deviceInfo", device_info.model_dump(mode="json"))
            self._sent_device_info = device_info

    def _send_status(self, status: StatusReport) -> None:
        now_seconds = self._get_monotonic_seconds()
        if now_seconds < self._status_due_at_seconds and not self._has_change_to_send(status):
            return
        reply = self._connection.send_message("status", status.model_dump(mode="json"))
        acknowledgement = StatusAcknowledgement.model_validate(reply)
        self._runner.synchronize_clock(acknowledgement.server_time, now_seconds)
        if acknowledgement.timezone is not None:
            self._driver.set_timezone(ZoneInfo(acknowledgement.timezone))
        self._sent_status = status
        self._status_due_at_seconds = now_seconds + STATUS_INTERVAL_SECONDS
        self._is_server_busy = acknowledgement.is_busy

    def _has_change_to_send(self, status: StatusReport) -> bool:
        if self._sent_status is None or not self._is_server_busy:
            return status != self._sent_status
        sent_values = self._sent_status.model_dump(exclude=_GRADUAL_READINGS)
        return status.model_dump(exclude=_GRADUAL_READINGS) != sent_values

    def _send_pairing(self) -> None:
        if self._pairing_pressed_at_seconds is None:
            return
        age_seconds = self._get_monotonic_seconds() - self._pairing_pressed_at_seconds
        if age_seconds < PAIRING_WINDOW_SECONDS:
            report = PairingReport(age_seconds=age_seconds)
            self._connection.send_message("pairing", report.model_dump(mode="json"))
        self._pairing_pressed_at_seconds = None

    def _send_buffered_reports(self) -> None:
        for report in self._store.list_buffered_reports():
            self._connection.send_message(report.event, report.payload)
            self._store.remove_report(report)
