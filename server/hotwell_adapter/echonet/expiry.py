"""Ends extra heating, an away stop and a solar shift, for which the standard has no end time."""

from datetime import datetime

from hotwell_adapter.echonet.properties import (
    Epc,
    HeatingSetting,
    PropertyValues,
    ShiftParticipation,
    decode_number,
    decode_switch,
)
from hotwell_adapter.echonet.readings import decode_tank_remaining_l, find_applied_shift
from hotwell_adapter.echonet.state import START_TIMEOUT, DriverState, ExtraHeating
from hotwell_adapter.echonet.writer import PropertyWriter


def end_expired_requests(
    writer: PropertyWriter, values: PropertyValues, state: DriverState, now: datetime
) -> None:
    """A request stays in `state` until the heater has left it, so a failed write is repeated."""
    setting = decode_number(values, Epc.HEATING_SETTING)
    if setting is not None:
        _discard_inactive_requests(setting, state, now)
        if _is_setting_expired(setting, values, state, now):
            writer.write_operation(Epc.HEATING_SETTING, HeatingSetting.AUTOMATIC)
    if state.solar_shift and now >= state.calculate_shift_window(state.solar_shift)[1]:
        if find_applied_shift(values, state) is not None:
            writer.write_setting(Epc.SHIFT_PARTICIPATION, ShiftParticipation.NO)
        state.solar_shift = None


def _discard_inactive_requests(setting: int, state: DriverState, now: datetime) -> None:
    """Without this, the bridge would later undo a setting made on the wall panel."""
    extra, away = state.extra_heating, state.away_stop
    cutoff = now - START_TIMEOUT
    if extra and setting != HeatingSetting.MANUAL_HEATING and extra.requested_at < cutoff:
        state.extra_heating = None
    if away and setting != HeatingSetting.MANUAL_STOP and away.requested_at < cutoff:
        state.away_stop = None


def _is_setting_expired(
    setting: int, values: PropertyValues, state: DriverState, now: datetime
) -> bool:
    if setting == HeatingSetting.MANUAL_HEATING and state.extra_heating is not None:
        # `setting` can lag behind a newer stop, which a return to automatic would cancel.
        away = state.away_stop
        if away is not None and away.requested_at >= state.extra_heating.requested_at:
            return False
        return _is_extra_heating_complete(state.extra_heating, values, now)
    if setting == HeatingSetting.MANUAL_STOP and state.away_stop is not None:
        return state.convert_to_local(now).date() >= state.away_stop.resume_date
    return False


def _is_extra_heating_complete(extra: ExtraHeating, values: PropertyValues, now: datetime) -> bool:
    remaining_l = decode_tank_remaining_l(values)
    if extra.target_l is not None and remaining_l is not None and remaining_l >= extra.target_l:
        return True
    is_idle = decode_switch(values, Epc.IS_HEATING) is False
    return now >= extra.deadline or (is_idle and now >= extra.requested_at + START_TIMEOUT)
