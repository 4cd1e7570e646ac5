"""Changes to a `HeaterStatus`. Callers hold the row's lock."""

from datetime import datetime, timedelta

from sqlalchemy import select, update

from hotwell.adapters.models import HeaterStatus
from hotwell.adapters.service import find_linked_heater
from hotwell.database import db
from hotwell.heaters.models import Heater, OfflinePeriod
from hotwell.heaters.schemas import StatusResponse
from hotwell.heaters.signals import StatusChange, status_reported
from hotwell.sockets import publish_to_household
from hotwell_adapter.reports import Readings, StatusReport

SILENCE_TIMEOUT = timedelta(seconds=150)


def apply_status_report(
    status: HeaterStatus, heater: Heater | None, report: StatusReport, now: datetime
) -> None:
    if not report.is_heater_responding:
        mark_offline(status, heater, now)
        return
    change = StatusChange(
        previous=Readings.model_validate(status), was_online=status.online, status=status
    )
    if report.bath_state != status.bath_state:
        status.bath_state_since = now
    for name in Readings.model_fields:
        setattr(status, name, getattr(report, name))
    status.solar_shift = report.solar_shift.model_dump(mode="json") if report.solar_shift else None
    if status.tank_remaining_l is not None and _exceeds_capacity(status.tank_remaining_l, heater):
        status.tank_remaining_l = None
    status.online = True
    status.reported_at = now
    status.version += 1
    if heater is None:
        return
    if not change.was_online:
        db.session.execute(
            update(OfflinePeriod).filter_by(heater_id=heater.id, ended_at=None).values(ended_at=now)
        )
    publish_to_household(heater.id, "status", StatusResponse.from_status(heater.id, status))
    status_reported.send(heater, change=change)


def _exceeds_capacity(remaining_l: int, heater: Heater | None) -> bool:
    capacity_l = heater.adapter.tank_capacity_l if heater else None
    return capacity_l is not None and remaining_l > capacity_l


def mark_offline(status: HeaterStatus, heater: Heater | None, since: datetime) -> None:
    if not status.online:
        return
    status.online = False
    status.version += 1
    if heater is not None:
        db.session.add(OfflinePeriod(heater_id=heater.id, started_at=since))
        publish_to_household(heater.id, "status", StatusResponse.from_status(heater.id, status))


def mark_silent_heaters_offline(now: datetime) -> None:
    next_silent_status = (
        select(HeaterStatus)
        .where(HeaterStatus.online, HeaterStatus.reported_at <= now - SILENCE_TIMEOUT)
        .limit(1)
        .with_for_update(skip_locked=True)
    )
    while (status := db.session.scalar(next_silent_status)) is not None:
        mark_offline(status, find_linked_heater(status.adapter_id), status.reported_at or now)
        db.session.commit()
