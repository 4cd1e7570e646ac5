from datetime import time
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from hotwell.adapters.service import lock_status
from hotwell.commands.refusals import check_capability
from hotwell.database import db
from hotwell.errors import ConflictError, InvalidFieldError, NotFoundError
from hotwell.heaters.models import Heater
from hotwell.heaters.rules import MAX_RESERVATION_COUNT, RESERVATION_STEP_MINUTES
from hotwell.reservations.errors import ReservationErrorCode
from hotwell.reservations.models import Reservation
from hotwell.reservations.schedule import schedule_next_run
from hotwell.reservations.schemas import ReservationRequest
from hotwell.services import get_now
from hotwell.sockets import publish_resource_change
from hotwell_adapter.reports import Capability


def publish_reservations_change(heater_id: UUID) -> None:
    publish_resource_change(heater_id, "reservations")


def list_reservations(heater: Heater) -> list[Reservation]:
    query = (
        select(Reservation)
        .filter_by(heater_id=heater.id)
        .options(joinedload(Reservation.last_command))
        .order_by(Reservation.ready_at, Reservation.id)
        .execution_options(populate_existing=True)
    )
    return list(db.session.scalars(query))


def add_reservation(heater: Heater, request: ReservationRequest) -> Reservation:
    lock_status(heater.adapter_id)
    check_capability(heater, Capability.FILL_BATH)
    if len(list_reservations(heater)) >= MAX_RESERVATION_COUNT:
        raise ConflictError(
            ReservationErrorCode.LIMIT_REACHED,
            f"A heater has at most {MAX_RESERVATION_COUNT} reservations",
        )
    return _save_reservation(Reservation(heater=heater), request)


def update_reservation(
    heater: Heater, reservation_id: UUID, request: ReservationRequest
) -> Reservation:
    return _save_reservation(_lock_reservation(heater, reservation_id), request)


def delete_reservation(heater: Heater, reservation_id: UUID) -> None:
    db.session.delete(_lock_reservation(heater, reservation_id))
    publish_reservations_change(heater.id)


def handle_heater_update(heater: Heater, changed_names: set[str]) -> None:
    if "timezone" not in changed_names:
        return
    for reservation in list_reservations(heater):
        schedule_next_run(reservation, get_now())
    publish_reservations_change(heater.id)


def _lock_reservation(heater: Heater, reservation_id: UUID) -> Reservation:
    lock_status(heater.adapter_id)
    reservation = db.session.get(Reservation, reservation_id)
    if reservation is None or reservation.heater_id != heater.id:
        raise NotFoundError(f"No reservation with id={reservation_id}")
    return reservation


def _save_reservation(reservation: Reservation, request: ReservationRequest) -> Reservation:
    reservation.ready_at = _parse_ready_at(request.ready_at)
    reservation.repeat_daily = request.repeat_daily
    reservation.temp_c = request.temp_c
    reservation.level = request.level
    reservation.enabled = request.enabled
    reservation.last_skip_reason = None
    schedule_next_run(reservation, get_now())
    db.session.add(reservation)
    db.session.flush()
    publish_reservations_change(reservation.heater_id)
    return reservation


def _parse_ready_at(text: str) -> time:
    ready_at = time.fromisoformat(text)
    if ready_at.minute % RESERVATION_STEP_MINUTES != 0:
        raise InvalidFieldError(
            "readyAt",
            f"must be a multiple of {RESERVATION_STEP_MINUTES} minutes",
            ReservationErrorCode.TIME_OFF_STEP,
        )
    return ready_at
