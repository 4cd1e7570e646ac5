from uuid import UUID

from apiflask import APIBlueprint

from hotwell.accounts.authentication import token_auth
from hotwell.database import db
from hotwell.heaters.access import Permission, require_permission
from hotwell.heaters.models import Membership
from hotwell.reservations import service
from hotwell.reservations.responses import build_responses
from hotwell.reservations.schemas import ReservationList, ReservationRequest, ReservationResponse

blueprint = APIBlueprint(
    "reservations", __name__, url_prefix="/heaters/<uuid:heater_id>/reservations"
)


@blueprint.get("")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(ReservationList)
def list_reservations(membership: Membership) -> ReservationList:
    heater = membership.heater
    return ReservationList(items=build_responses(heater, service.list_reservations(heater)))


@blueprint.post("")
@blueprint.auth_required(token_auth)
@require_permission(Permission.OPERATE)
@blueprint.input(ReservationRequest, arg_name="body")
@blueprint.output(ReservationResponse, status_code=201)
def add_reservation(membership: Membership, body: ReservationRequest) -> ReservationResponse:
    reservation = service.add_reservation(membership.heater, body)
    db.session.commit()
    return build_responses(membership.heater, [reservation])[0]


@blueprint.put("/<uuid:reservation_id>")
@blueprint.auth_required(token_auth)
@require_permission(Permission.OPERATE)
@blueprint.input(ReservationRequest, arg_name="body")
@blueprint.output(ReservationResponse)
def update_reservation(
    membership: Membership, reservation_id: UUID, body: ReservationRequest
) -> ReservationResponse:
    reservation = service.update_reservation(membership.heater, reservation_id, body)
    db.session.commit()
    return build_responses(membership.heater, [reservation])[0]


@blueprint.delete("/<uuid:reservation_id>")
@blueprint.auth_required(token_auth)
@require_permission(Permission.OPERATE)
@blueprint.output({}, status_code=204)
def delete_reservation(membership: Membership, reservation_id: UUID) -> str:
    service.delete_reservation(membership.heater, reservation_id)
    db.session.commit()
    return ""
