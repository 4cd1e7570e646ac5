"""Most reports repeat the last one. One statement stores those, without loading any row."""

from datetime import datetime

from sqlalchemy import bindparam, exists, update

from hotwell.adapters.models import HeaterStatus
from hotwell.commands.models import IS_OPEN, Command
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.heaters.schemas import StatusResponse
from hotwell.sockets import publish_to_household
from hotwell_adapter.reports import Readings, StatusReport

_RENEW_STATUS = (
    update(HeaterStatus)
    .where(
        HeaterStatus.adapter_id == bindparam("reporting_adapter_id"),
        HeaterStatus.adapter_id == Heater.adapter_id,
        HeaterStatus.online,
        *(
            getattr(HeaterStatus, name).is_not_distinct_from(bindparam(f"reported_{name}"))
            for name in Readings.model_fields
        ),
        ~exists().where(Command.heater_id == Heater.id, IS_OPEN),
    )
    .values(reported_at=bindparam("now"), version=HeaterStatus.version + 1)
    .returning(Heater.id, Heater.timezone, HeaterStatus.version, HeaterStatus.bath_state_since)
)


def renew_unchanged_status(adapter_id: str, report: StatusReport, now: datetime) -> str | None:
    """Return the heater's time zone, or None if `report` needs `apply_status_report`.

    It does unless the heater is linked and online, has no open command, and has the same readings.
    """
    if not report.is_heater_responding:
        return None
    readings = {name: getattr(report, name) for name in Readings.model_fields}
    if report.solar_shift is not None:
        readings["solar_shift"] = report.solar_shift.model_dump(mode="json")
    parameters = {f"reported_{name}": value for name, value in readings.items()}
    parameters |= {"reporting_adapter_id": adapter_id, "now": now}
    row = db.session.connection().execute(_RENEW_STATUS, parameters).first()
    if row is None:
        return None
    heater_id, timezone, version, bath_state_since = row
    response = StatusResponse(
        heater_id=heater_id,
        version=version,
        online=True,
        reported_at=now,
        bath_state_since=bath_state_since,
        **readings,
    )
    publish_to_household(heater_id, "status", response)
    return timezone
