from collections.abc import Callable
from dataclasses import dataclass
from datetime import datetime, timedelta
from uuid import UUID

from hotwell_adapter import commands, quantities
from hotwell_adapter.commands import CommandMessage, CommandType, SolarShift
from hotwell_adapter.driver import CommandRefusedError
from hotwell_adapter.echonet.bath_level import encode_bath_level
from hotwell_adapter.echonet.properties import (
    Epc,
    HeatingSetting,
    PropertyValues,
    ShiftParticipation,
    Switch,
    decode_number,
)
from hotwell_adapter.echonet.readings import (
    TANK_MODES,
    decode_bath_state,
    decode_error_code,
    decode_tank_remaining_l,
)
from hotwell_adapter.echonet.state import (
    AwayStop,
    BathFill,
    ExtraHeating,
    StateFile,
    get_shift_hour,
)
from hotwell_adapter.echonet.writer import PropertyWriter
from hotwell_adapter.reports import BathState, RefusalCode

# With a tank reading to end it, extra heating may take this multiple of its nominal duration.
EXTRA_HEAT_DEADLINE_FACTOR = 2


@dataclass(frozen=True)
class CommandExecutor:
    """Translates a command into writes. Settings are verified before an operation starts."""

    writer: PropertyWriter
    values: PropertyValues
    state_file: StateFile
    now: datetime
    is_expired: Callable[[], bool]

    def execute_command(self, command: CommandMessage) -> None:
        match command.type:
            case CommandType.FILL_BATH:
                self._fill_bath(command.id, commands.FillBathParams.model_validate(command.params))
            case CommandType.STOP_BATH:
                self._stop_bath()
            case CommandType.REHEAT_BATH:
                self._check_no_fault()
                self.writer.write_operation(Epc.BATH_REHEAT, Switch.ON)
            case CommandType.EXTRA_HEAT:
                self._start_extra_heating(commands.ExtraHeatParams.model_validate(command.params))
            case CommandType.AWAY_STOP:
                self._stop_for_away(commands.AwayStopParams.model_validate(command.params))
            case CommandType.CANCEL_AWAY:
                self.writer.write_operation(Epc.HEATING_SETTING, HeatingSetting.AUTOMATIC)
            case CommandType.SET_SCHEDULE:
                self._set_schedule(commands.SetScheduleParams.model_validate(command.params))

    def _check_no_fault(self) -> None:
        if decode_error_code(self.values) is not None:
            raise CommandRefusedError(RefusalCode.HEATER_FAULT)

    def _check_not_expired(self) -> None:
        """Verifying settings on a slow heater can outlast the command's `expiresAt`."""
        if self.is_expired():
            raise CommandRefusedError(RefusalCode.HEATER_NOT_RESPONDING)

    def _fill_bath(self, command_id: UUID, params: commands.FillBathParams) -> None:
        self._check_no_fault()
        if params.temp_c is not None:
            self.writer.write_setting(Epc.BATH_TEMP_SETTING_C, params.temp_c)
        if params.level is not None:
            epc = self.writer.maps.find_bath_level_epc()
            if epc is None or (value := encode_bath_level(params.level, epc, self.values)) is None:
                raise CommandRefusedError(RefusalCode.NOT_SUPPORTED)
            self.writer.write_setting(epc, value)
        self._check_not_expired()
        request = BathFill(requested_at=self.now, command_id=command_id)
        with self.state_file.record_request("bath_fill", request):
            self.writer.write_operation(Epc.AUTOMATIC_BATH, Switch.ON)

    def _stop_bath(self) -> None:
        """Write both switches: readings lag, and a heater may refuse the one that is off."""
        refusals = {}
        for epc in (Epc.AUTOMATIC_BATH, Epc.BATH_REHEAT):
            try:
                self.writer.write_operation(epc, Switch.OFF)
            except CommandRefusedError as error:
                refusals[epc] = error
        is_reheating = decode_bath_state(self.values) is BathState.REHEATING
        active_epc = Epc.BATH_REHEAT if is_reheating else Epc.AUTOMATIC_BATH
        if active_epc in refusals:
            raise refusals[active_epc]

    def _start_extra_heating(self, params: commands.ExtraHeatParams) -> None:
        amount_l = quantities.EXTRA_HEAT_L[params.amount]
        duration = timedelta(hours=amount_l / quantities.HEATING_L_PER_HOUR)
        target_l = None
        if (remaining_l := decode_tank_remaining_l(self.values)) is not None:
            target_l = remaining_l + amount_l
            target_l = min(target_l, decode_number(self.values, Epc.TANK_CAPACITY_L) or target_l)
            if target_l == remaining_l:
                raise CommandRefusedError(RefusalCode.TANK_FULL)
            duration *= EXTRA_HEAT_DEADLINE_FACTOR
        deadline = self.now + duration
        request = ExtraHeating(requested_at=self.now, target_l=target_l, deadline=deadline)
        with self.state_file.record_request("extra_heating", request):
            self.writer.write_operation(Epc.HEATING_SETTING, HeatingSetting.MANUAL_HEATING)

    def _stop_for_away(self, params: commands.AwayStopParams) -> None:
        state = self.state_file.state
        resume_date = quantities.calculate_resume_date(params.start, params.end)
        first_date = max(params.start, state.convert_to_local(self.now).date())
        self.writer.write_setting(Epc.STOP_DAYS, (resume_date - first_date).days)
        self._check_not_expired()
        request = AwayStop(requested_at=self.now, resume_date=resume_date)
        with self.state_file.record_request("away_stop", request):
            self.writer.write_operation(Epc.HEATING_SETTING, HeatingSetting.MANUAL_STOP)

    def _set_schedule(self, params: commands.SetScheduleParams) -> None:
        if params.heating_mode is not None:
            self.writer.write_setting(Epc.TANK_MODE, TANK_MODES[params.heating_mode])
            self.state_file.state.heating_mode = params.heating_mode
        if params.solar_shift is not None:
            self._set_shift(params.solar_shift)
        self.state_file.save_changes()

    def _set_shift(self, shift: SolarShift) -> None:
        state = self.state_file.state
        if shift.planned_shift_minutes == 0:
            self.writer.write_setting(Epc.SHIFT_PARTICIPATION, ShiftParticipation.NO)
            state.solar_shift = None
            return
        start, _ = state.calculate_shift_window(shift)
        # The heater takes an hour without a date, and applies it to that hour's next occurrence.
        if not timedelta(0) < start - self.now < timedelta(days=1):
            raise CommandRefusedError(RefusalCode.VALUE_REJECTED)
        self.writer.write_setting(Epc.SHIFT_HOUR, get_shift_hour(shift))
        self.writer.write_setting(Epc.SHIFT_PARTICIPATION, ShiftParticipation.YES)
        state.solar_shift = shift
