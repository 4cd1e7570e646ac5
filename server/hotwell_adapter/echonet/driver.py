import logging
from collections.abc import Callable
from datetime import UTC, datetime, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from hotwell_adapter.command_runner import DEADLINE_MARGIN_SECONDS
from hotwell_adapter.commands import CommandMessage
from hotwell_adapter.driver import CommandRefusedError
from hotwell_adapter.echonet.capabilities import (
    CONSTANT_EPCS,
    PropertyMaps,
    build_device_info,
    read_property_maps,
)
from hotwell_adapter.echonet.codec import DecodeError
from hotwell_adapter.echonet.device import Device, NoResponseError
from hotwell_adapter.echonet.draws import DrawTracker
from hotwell_adapter.echonet.executor import CommandExecutor
from hotwell_adapter.echonet.expiry import end_expired_requests
from hotwell_adapter.echonet.heating_runs import HeatingRunTracker
from hotwell_adapter.echonet.properties import Epc, HeatingSetting, decode_number, decode_switch
from hotwell_adapter.echonet.readings import STATUS_EPCS, build_status
from hotwell_adapter.echonet.state import StateFile
from hotwell_adapter.echonet.writer import PropertyWriter
from hotwell_adapter.reports import DeviceInfo, RefusalCode, StatusReport, UsageReport

POLL_INTERVAL = timedelta(seconds=30)
# Polling is faster for as long as the server waits for a command's confirmation.
CONFIRMATION_POLL_INTERVAL = timedelta(seconds=3)
CONFIRMATION_DURATION = timedelta(seconds=60)
MAX_FAILED_POLL_COUNT = 3

logger = logging.getLogger(__name__)


class EchonetDriver:
    """The `HeaterDriver` of an ECHONET Lite water heater."""

    def __init__(
        self,
        device: Device,
        state_file: StateFile,
        get_now: Callable[[], datetime] = lambda: datetime.now(UTC),
    ) -> None:
        self._device = device
        self._state_file = state_file
        self._state = state_file.state
        self._get_now = get_now
        self._trackers = (DrawTracker(self._state), HeatingRunTracker(self._state))
        self._usage_reports: dict[UUID, UsageReport] = {}
        # None while the heater is offline.
        self._maps: PropertyMaps | None = None
        self._values: dict[int, bytes] = {}
        self._failed_poll_count = 0
        self._polled_at: datetime | None = None
        self._commanded_at: datetime | None = None

    def read_device_info(self) -> DeviceInfo | None:
        return None if self._maps is None else build_device_info(self._maps, self._values)

    def read_status(self) -> StatusReport:
        had_fault = decode_switch(self._values, Epc.HAS_FAULT)
        self._device.receive_announcements()
        self._apply_updates()
        # A fault is announced without its code, and the cached code belongs to an earlier one.
        has_new_fault = decode_switch(self._values, Epc.HAS_FAULT) and not had_fault
        if has_new_fault or self._is_poll_due():
            self._poll_heater()
        self._state_file.save_changes()
        if self._maps is None:
            return StatusReport(is_heater_responding=False)
        return build_status(self._maps, self._values, self._state)

    def take_usage_reports(self) -> list[UsageReport]:
        reports, self._usage_reports = self._usage_reports, {}
        return list(reports.values())

    def execute_command(self, command: CommandMessage) -> None:
        if self._maps is None:
            raise CommandRefusedError(RefusalCode.HEATER_NOT_RESPONDING)
        now = self._get_now()
        self._commanded_at, self._polled_at = now, None
        # The local clock may be ahead; `CommandRunner` checked the margin by the server's clock.
        deadline = max(command.expires_at, now + timedelta(seconds=DEADLINE_MARGIN_SECONDS))
        writer = PropertyWriter(self._device, self._maps)
        executor = CommandExecutor(
            writer, self._values, self._state_file, now, lambda: self._get_now() >= deadline
        )
        try:
            executor.execute_command(command)
        except NoResponseError as error:
            raise CommandRefusedError(RefusalCode.HEATER_NOT_RESPONDING) from error

    def set_timezone(self, timezone: ZoneInfo) -> None:
        self._state.timezone = timezone
        self._state_file.save_changes()

    def _is_poll_due(self) -> bool:
        now = self._get_now()
        is_confirming = _is_within(CONFIRMATION_DURATION, self._commanded_at, now)
        interval = CONFIRMATION_POLL_INTERVAL if is_confirming else POLL_INTERVAL
        return not _is_within(interval, self._polled_at, now)

    def _poll_heater(self) -> None:
        try:
            maps = self._maps or read_property_maps(self._device)
            self._read_values(maps)
        except (NoResponseError, DecodeError) as error:
            self._record_failed_poll(error)
            return
        if self._maps is None:
            logger.info("The heater at address=%s is responding", self._device.address)
        self._maps, self._failed_poll_count, self._polled_at = maps, 0, self._get_now()
        self._apply_updates()
        writer = PropertyWriter(self._device, maps)
        try:
            end_expired_requests(writer, self._values, self._state, self._get_now())
        except (CommandRefusedError, NoResponseError) as error:
            logger.warning("Ending an expired request failed; the next poll retries: %s", error)

    def _read_values(self, maps: PropertyMaps) -> None:
        epcs = [epc for epc in STATUS_EPCS if epc in maps.readable]
        if (level_epc := maps.find_bath_level_epc()) is not None:
            epcs.append(level_epc)
        self._device.read_properties(
            [epc for epc in CONSTANT_EPCS if epc in maps.readable and not self._values.get(epc)]
        )
        # A wireless adapter that has lost its heater still responds, but without values.
        if not any(self._device.read_properties(epcs).values()):
            raise NoResponseError(f"No values in the response from address={self._device.address}")

    def _record_failed_poll(self, error: Exception) -> None:
        self._apply_updates()
        self._failed_poll_count += 1
        if self._failed_poll_count < MAX_FAILED_POLL_COUNT:
            return
        if self._failed_poll_count == MAX_FAILED_POLL_COUNT:
            logger.warning("The heater is offline: %s", error)
        self._maps, self._values, self._polled_at = None, {}, self._get_now()
        for tracker in self._trackers:
            tracker.reset_tracking()

    def _apply_updates(self) -> None:
        now = self._get_now()
        for update in self._device.take_updates():
            self._values.update(update)
            self._track_manual_stop()
            for tracker in self._trackers:
                if (report := tracker.observe_values(self._values, now)) is not None:
                    self._usage_reports[report.id] = report

    def _track_manual_stop(self) -> None:
        setting = decode_number(self._values, Epc.HEATING_SETTING)
        if setting == HeatingSetting.MANUAL_STOP:
            self._state.has_stopped_heating |= decode_switch(self._values, Epc.IS_HEATING) is False
        elif setting is not None:
            self._state.has_stopped_heating = False


def _is_within(duration: timedelta, start: datetime | None, now: datetime) -> bool:
    """Also false when the clock has been set back to before `start`."""
    return start is not None and start <= now < start + duration
