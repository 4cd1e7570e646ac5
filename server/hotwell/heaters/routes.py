from apiflask import APIBlueprint

from hotwell.accounts.authentication import get_current_session, token_auth
from hotwell.adapters.service import read_status
from hotwell.database import db
from hotwell.heaters import service
from hotwell.heaters.access import Permission, require_permission
from hotwell.heaters.models import Membership
from hotwell.heaters.schemas import (
    HeaterList,
    HeaterResponse,
    HeaterUpdate,
    LinkRequest,
    StatusResponse,
    TimezoneList,
)
from hotwell.heaters.timezones import describe_timezones
from hotwell.rate_limits import enforce_rate_limit
from hotwell.services import get_now

LINK_LIMIT_PER_USER = "20/minute"

blueprint = APIBlueprint("heaters", __name__)


@blueprint.get("/heaters")
@blueprint.auth_required(token_auth)
@blueprint.output(HeaterList)
def list_heaters() -> HeaterList:
    memberships = service.list_memberships(get_current_session().user_id)
    return HeaterList(items=[HeaterResponse.from_membership(item) for item in memberships])


@blueprint.post("/heaters")
@blueprint.auth_required(token_auth)
@blueprint.input(LinkRequest, arg_name="body")
@blueprint.output(HeaterResponse, status_code=201)
def link_heater(body: LinkRequest) -> HeaterResponse:
    user_id = get_current_session().user_id
    enforce_rate_limit(LINK_LIMIT_PER_USER, "link", user_id)
    membership = service.link_heater(user_id, body)
    db.session.commit()
    return HeaterResponse.from_membership(membership)


@blueprint.get("/heaters/<uuid:heater_id>")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(HeaterResponse)
def get_heater(membership: Membership) -> HeaterResponse:
    return HeaterResponse.from_membership(membership)


@blueprint.patch("/heaters/<uuid:heater_id>")
@blueprint.auth_required(token_auth)
@require_permission(Permission.CONFIGURE)
@blueprint.input(HeaterUpdate, arg_name="body")
@blueprint.output(HeaterResponse)
def update_heater(membership: Membership, body: HeaterUpdate) -> HeaterResponse:
    service.update_heater(membership, body)
    db.session.commit()
    return HeaterResponse.from_membership(membership)


@blueprint.get("/heaters/<uuid:heater_id>/status")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(StatusResponse)
def get_status(membership: Membership) -> StatusResponse:
    status = read_status(membership.heater.adapter_id)
    return StatusResponse.from_status(membership.heater_id, status)


@blueprint.get("/timezones")
@blueprint.auth_required(token_auth)
@blueprint.output(TimezoneList)
def list_timezones() -> TimezoneList:
    return TimezoneList(items=describe_timezones(get_now()))
