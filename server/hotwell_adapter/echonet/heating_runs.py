from datetime import datetime, time, timedelta
from uuid import uuid4

from hotwell_adapter.echonet.properties import (
    Epc,
    HeatingSetting,
    PropertyValues,
    decode_number,
    decode_switch,
)
from hotwell_adapter.echonet.state import DriverState
from hotwell_adapter.quantities import NIGHT_HEATING_END
from hotwell_adapter.reports import HeatingRunKind, HeatingRunReport

# The earliest start of night heating that the standard allows (EPC 0xC8).
EARLIEST_NIGHT_HEATING_START = time(20)
REPORT_INTERVAL = timedelta(minutes=1)
MAX_OBSERVATION_GAP = timedelta(minutes=5)
MAX_RUN_DURATION = timedelta(hours=24)


class HeatingRunTracker:
    """Derives runs from the heating status.

    Every report ends at the latest observation, so a run that is interrupted by a power cut or a
    restart never stays open on the server.
    """

    def __init__(self, state: DriverState) -> None:
        self._state = state
        self._run: HeatingRunReport | None = None

    def reset_tracking(self) -> None:
        self._run = None

    def observe_values(self, values: PropertyValues, now: datetime) -> HeatingRunReport | None:
        """Return the run that `values` started, extended or ended."""
        is_heating = decode_switch(values, Epc.IS_HEATING)
        if is_heating is None:
            return None
        if self._run is not None and not _can_extend_run(self._run, now):
            self._run = None
        if self._run is None:
            if is_heating:
                kind = self._classify_run(values, now)
                self._run = HeatingRunReport(id=uuid4(), started_at=now, ended_at=now, kind=kind)
            return self._run
        if is_heating and _get_time_since_report(self._run, now) < REPORT_INTERVAL:
            return None
        report = self._run.model_copy(update={"ended_at": now})
        self._run = report if is_heating else None
        return report

    def _classify_run(self, values: PropertyValues, now: datetime) -> HeatingRunKind:
        is_manual = decode_number(values, Epc.HEATING_SETTING) == HeatingSetting.MANUAL_HEATING
        if is_manual or self._state.extra_heating is not None:
            return HeatingRunKind.EXTRA
        if (shift := self._state.solar_shift) is not None:
            start, end = self._state.calculate_shift_window(shift)
            if start - MAX_OBSERVATION_GAP <= now < end:
                return HeatingRunKind.SOLAR
        local_time = self._state.convert_to_local(now).time()
        is_daytime = NIGHT_HEATING_END <= local_time < EARLIEST_NIGHT_HEATING_START
        return HeatingRunKind.EXTRA if is_daytime else HeatingRunKind.NIGHT


def _get_time_since_report(run: HeatingRunReport, now: datetime) -> timedelta:
    return now - (run.ended_at or run.started_at)


def _can_extend_run(run: HeatingRunReport, now: datetime) -> bool:
    is_continuous = timedelta(0) <= _get_time_since_report(run, now) <= MAX_OBSERVATION_GAP
    return is_continuous and now - run.started_at <= MAX_RUN_DURATION
