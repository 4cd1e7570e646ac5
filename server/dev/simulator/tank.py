from datetime import datetime, time, timedelta, tzinfo
from uuid import uuid4

from pydantic import BaseModel

from hotwell_adapter import quantities
from hotwell_adapter.commands import SolarShift
from hotwell_adapter.quantities import HeatingMode
from hotwell_adapter.reports import HeatingRunKind, HeatingRunReport, HeatingState

# Night heating aims to finish this long before the night ends.
_NIGHT_END_MARGIN_HOURS = 0.25


class Tank(BaseModel):
    """Stored hot water: standing loss, and night, solar and extra heating."""

    capacity_l: int = quantities.REFERENCE_CAPACITY_L
    remaining_l: float = 320
    temp_c: int = quantities.REFERENCE_TANK_TEMP_C
    mode: HeatingMode = HeatingMode.MEDIUM
    solar_shift: SolarShift | None = None
    extra_heat_pending_l: float = 0
    away_until: datetime | None = None
    heating_run: HeatingRunReport | None = None
    night_finished_at: datetime | None = None

    @property
    def heating_state(self) -> HeatingState:
        if self.away_until is not None:
            return HeatingState.STOPPED_AWAY
        if self.extra_heat_pending_l > 0:
            return HeatingState.EXTRA
        return HeatingState.IDLE if self.heating_run is None else HeatingState.HEATING

    def draw_water(self, volume_l: float) -> float:
        """Return the litres that the tank could supply."""
        supplied_l = min(volume_l, self.remaining_l)
        self.remaining_l -= supplied_l
        return supplied_l

    def start_extra_heating(self, volume_l: float) -> None:
        self.extra_heat_pending_l = min(volume_l, self.capacity_l - self.remaining_l)

    def advance(self, start: datetime, step: timedelta, zone: tzinfo) -> list[HeatingRunReport]:
        """Simulate one `step`, and return the heating runs that began or ended at `start`."""
        if self.away_until is not None and start >= self.away_until:
            self.away_until = None
        hours = step / timedelta(hours=1)
        kind = self._choose_heating_kind(start.astimezone(zone))
        reports = self._switch_heating_run(kind, start)
        self.remaining_l *= (1 - quantities.STANDING_LOSS_PER_DAY) ** (hours / 24)
        if kind is not None:
            heated_l = quantities.HEATING_L_PER_HOUR * hours
            self.remaining_l = min(self.remaining_l + heated_l, self.capacity_l)
            self.extra_heat_pending_l = max(self.extra_heat_pending_l - heated_l, 0)
        if self.remaining_l >= self.capacity_l:
            self.extra_heat_pending_l = 0
        return reports

    def _choose_heating_kind(self, local_time: datetime) -> HeatingRunKind | None:
        if self.away_until is not None:
            return None
        if self.extra_heat_pending_l > 0:
            return HeatingRunKind.EXTRA
        if self._is_solar_heating_due(local_time):
            return HeatingRunKind.SOLAR
        return HeatingRunKind.NIGHT if self._is_night_heating_due(local_time) else None

    def _is_solar_heating_due(self, local_time: datetime) -> bool:
        shift = self.solar_shift
        if shift is None:
            return False
        start_time = time.fromisoformat(shift.start_time)
        start = datetime.combine(shift.date, start_time, local_time.tzinfo)
        is_in_window = start <= local_time < start + timedelta(minutes=shift.planned_shift_minutes)
        return is_in_window and self.remaining_l < self.capacity_l - 1

    def _is_night_heating_due(self, local_time: datetime) -> bool:
        if quantities.NIGHT_HEATING_END <= local_time.time() < quantities.NIGHT_HEATING_START:
            return False
        morning = (local_time + timedelta(hours=12)).date()
        night_end = datetime.combine(morning, quantities.NIGHT_HEATING_END, local_time.tzinfo)
        if self.night_finished_at == night_end:
            return False
        target_l = quantities.calculate_mode_target_l(self.mode, self.capacity_l)
        if self.solar_shift is not None and self.solar_shift.date == morning:
            target_l -= self.solar_shift.planned_shift_minutes / 60 * quantities.HEATING_L_PER_HOUR
        required_hours = (target_l - self.remaining_l) / quantities.HEATING_L_PER_HOUR
        if self.heating_run is not None and self.heating_run.kind is HeatingRunKind.NIGHT:
            if required_hours <= 0:
                self.night_finished_at = night_end
            return required_hours > 0
        available_hours = (night_end.timestamp() - local_time.timestamp()) / 3600
        return required_hours > 0 and required_hours >= available_hours - _NIGHT_END_MARGIN_HOURS

    def _switch_heating_run(
        self, kind: HeatingRunKind | None, now: datetime
    ) -> list[HeatingRunReport]:
        previous_run = self.heating_run
        if kind is (previous_run.kind if previous_run else None):
            return []
        reports = [previous_run.model_copy(update={"ended_at": now})] if previous_run else []
        self.heating_run = HeatingRunReport(id=uuid4(), started_at=now, kind=kind) if kind else None
        return [*reports, self.heating_run] if self.heating_run else reports
