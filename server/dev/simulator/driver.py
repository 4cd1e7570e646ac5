from collections.abc import Callable
from datetime import datetime, time
from zoneinfo import ZoneInfo

from dev.simulator.heater import SimulatedHeater
from hotwell_adapter import commands, quantities
from hotwell_adapter.commands import CommandMessage, CommandType
from hotwell_adapter.driver import CommandRefusedError
from hotwell_adapter.reports import Capability, DeviceInfo, RefusalCode, StatusReport, UsageReport


class SimulatedDriver:
    """The `HeaterDriver` of a `SimulatedHeater`."""

    def __init__(self, heater: SimulatedHeater, get_now: Callable[[], datetime]) -> None:
        self.heater = heater
        self.reading_overrides: dict[str, object] = {}
        """Values reported in place of the model's, for readings that it cannot produce."""
        self.refusal_code: RefusalCode | None = None
        self.is_applying_commands = True
        self._get_now = get_now

    def read_device_info(self) -> DeviceInfo:
        return self.heater.device_info

    def read_status(self) -> StatusReport:
        self.heater.advance_to(self._get_now())
        if not self.heater.is_responding:
            return StatusReport(is_heater_responding=False)
        tank, bath = self.heater.tank, self.heater.bath
        report = StatusReport(
            tank_remaining_l=round(tank.remaining_l),
            tank_temp_c=tank.temp_c,
            heating_state=tank.heating_state,
            heating_mode=tank.mode,
            solar_shift=tank.solar_shift,
            bath_state=bath.state,
            bath_temp_c=bath.measured_temp_c,
            bath_level=bath.level,
            bath_fill_pct=round(bath.fill_ratio * 100),
            error_code=self.heater.error_code,
        )
        return report.model_copy(update=self._hide_unsupported_readings() | self.reading_overrides)

    def _hide_unsupported_readings(self) -> dict[str, object]:
        replacements: dict[Capability, dict[str, object]] = {
            Capability.MEASURE_TANK_TEMPERATURE: {"tank_temp_c": None},
            Capability.MEASURE_BATH_TEMPERATURE: {"bath_temp_c": self.heater.bath.temp_setting_c},
            Capability.SET_HEATING_MODE: {"heating_mode": None},
            Capability.SET_BATH_LEVEL: {"bath_level": None, "bath_fill_pct": None},
        }
        return {
            name: value
            for capability, values in replacements.items()
            if capability not in self.heater.device_info.capabilities
            for name, value in values.items()
        }

    def take_usage_reports(self) -> list[UsageReport]:
        reports, self.heater.unreported_usage = self.heater.unreported_usage, []
        return reports

    def set_timezone(self, timezone: ZoneInfo) -> None:
        self.heater.timezone = timezone.key

    def execute_command(self, command: CommandMessage) -> None:
        self.heater.advance_to(self._get_now())
        if not self.heater.is_responding:
            raise CommandRefusedError(RefusalCode.HEATER_NOT_RESPONDING)
        if self.refusal_code is not None:
            raise CommandRefusedError(self.refusal_code)
        if self.is_applying_commands:
            self._apply_command(command)

    def _apply_command(self, command: CommandMessage) -> None:
        match command.type:
            case CommandType.FILL_BATH:
                self._fill_bath(command)
            case CommandType.STOP_BATH:
                self.heater.bath.stop()
            case CommandType.REHEAT_BATH:
                self.heater.bath.start_reheating(self.heater.now)
            case CommandType.EXTRA_HEAT:
                self._start_extra_heating(commands.ExtraHeatParams.model_validate(command.params))
            case CommandType.AWAY_STOP:
                self._stop_for_away(commands.AwayStopParams.model_validate(command.params))
            case CommandType.CANCEL_AWAY:
                self.heater.tank.away_until = None
            case CommandType.SET_SCHEDULE:
                self._set_schedule(commands.SetScheduleParams.model_validate(command.params))

    def _fill_bath(self, command: CommandMessage) -> None:
        params = commands.FillBathParams.model_validate(command.params)
        bath = self.heater.bath
        bath.temp_setting_c = params.temp_c or bath.temp_setting_c
        bath.level = params.level or bath.level
        bath.start_filling(self.heater.now, command.id)

    def _start_extra_heating(self, params: commands.ExtraHeatParams) -> None:
        tank = self.heater.tank
        if round(tank.remaining_l) >= tank.capacity_l:
            raise CommandRefusedError(RefusalCode.TANK_FULL)
        tank.start_extra_heating(quantities.EXTRA_HEAT_L[params.amount])

    def _stop_for_away(self, params: commands.AwayStopParams) -> None:
        resume_date = quantities.calculate_resume_date(params.start, params.end)
        zone = ZoneInfo(self.heater.timezone)
        self.heater.tank.away_until = datetime.combine(resume_date, time(), zone)
        self.heater.tank.extra_heat_pending_l = 0

    def _set_schedule(self, params: commands.SetScheduleParams) -> None:
        tank = self.heater.tank
        tank.mode = params.heating_mode or tank.mode
        if (shift := params.solar_shift) is not None:
            tank.solar_shift = shift if shift.planned_shift_minutes > 0 else None
