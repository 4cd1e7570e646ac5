"""Keeps checks, plans and reserves in step with a heater's settings."""

from sqlalchemy import delete

from hotwell.commands.errors import CommandErrorCode
from hotwell.database import db
from hotwell.errors import InvalidFieldError
from hotwell.heaters.models import Heater
from hotwell.services import get_now
from hotwell.solar.evening_planning import publish_forecast_change
from hotwell.solar.models import ForecastCheck
from hotwell.solar.planning_time import find_next_planning_time, is_planning_time
from hotwell.solar.plans import cancel_plan
from hotwell.solar.storm_reserve import end_reserve, find_reserve
from hotwell_adapter.reports import Capability

_PLANNING_INPUT_NAMES = {
    "has_solar",
    "solar_kw",
    "is_storm_reserve_enabled",
    "home_lat",
    "home_lon",
    "timezone",
}


def apply_heater_update(heater: Heater, changed_names: set[str]) -> None:
    if not changed_names & _PLANNING_INPUT_NAMES:
        return
    if "has_solar" in changed_names and heater.has_solar:
        _check_solar_allowed(heater)
    if "is_storm_reserve_enabled" in changed_names and heater.is_storm_reserve_enabled:
        _check_storm_reserve_allowed(heater)
    is_solar_turned_off = "has_solar" in changed_names and not heater.has_solar
    if is_solar_turned_off or (heater.has_solar and heater.home_lat is None):
        cancel_plan(heater, get_now())
    if not heater.is_storm_reserve_enabled:
        end_reserve(find_reserve(heater), get_now())
    schedule_forecast_check(heater)


def _check_solar_allowed(heater: Heater) -> None:
    if not heater.has_capability(Capability.SHIFT_HEATING):
        raise InvalidFieldError(
            "hasSolar", "requires capability shiftHeating", CommandErrorCode.NOT_SUPPORTED
        )
    if heater.solar_kw is None:
        raise InvalidFieldError("solarKw", "is required when hasSolar is true")


def _check_storm_reserve_allowed(heater: Heater) -> None:
    if not any(map(heater.has_capability, (Capability.SET_HEATING_MODE, Capability.EXTRA_HEAT))):
        raise InvalidFieldError(
            "isStormReserveEnabled",
            "requires capability setHeatingMode or extraHeat",
            CommandErrorCode.NOT_SUPPORTED,
        )


def schedule_forecast_check(heater: Heater) -> None:
    """After 18:00 the check is due at once, so that a change still applies to tomorrow."""
    if heater.home_lat is not None and (heater.has_solar or heater.is_storm_reserve_enabled):
        now = get_now()
        due_at = (
            now if is_planning_time(now, heater.zone) else find_next_planning_time(now, heater.zone)
        )
        db.session.merge(ForecastCheck(heater_id=heater.id, next_check_at=due_at))
    else:
        db.session.execute(delete(ForecastCheck).filter_by(heater_id=heater.id))
    publish_forecast_change(heater)
