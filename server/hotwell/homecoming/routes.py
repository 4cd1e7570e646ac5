from apiflask import APIBlueprint

from hotwell.accounts.authentication import token_auth
from hotwell.database import db
from hotwell.heaters.access import Permission, require_permission
from hotwell.heaters.models import Membership
from hotwell.homecoming import service
from hotwell.homecoming.schemas import GeofenceEntryResponse, GeoSettingResponse, GeoSettingUpdate

blueprint = APIBlueprint("homecoming", __name__, url_prefix="/heaters/<uuid:heater_id>")


@blueprint.get("/geo-setting")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(GeoSettingResponse)
def get_geo_setting(membership: Membership) -> GeoSettingResponse:
    """Return the caller's own homecoming setting."""
    return GeoSettingResponse.model_validate(service.get_setting(membership))


@blueprint.put("/geo-setting")
@blueprint.auth_required(token_auth)
@require_permission(Permission.OPERATE)
@blueprint.input(GeoSettingUpdate, arg_name="body")
@blueprint.output(GeoSettingResponse)
def set_geo_setting(membership: Membership, body: GeoSettingUpdate) -> GeoSettingResponse:
    service.save_setting(membership, body)
    response = GeoSettingResponse.model_validate(service.get_setting(membership))
    db.session.commit()
    return response


@blueprint.post("/geofence-entries")
@blueprint.auth_required(token_auth)
@require_permission(Permission.OPERATE)
@blueprint.output(GeofenceEntryResponse)
def report_geofence_entry(membership: Membership) -> GeofenceEntryResponse:
    """Report that the caller's phone has moved from outside the radius to inside it."""
    is_triggered = service.record_geofence_entry(membership)
    db.session.commit()
    return GeofenceEntryResponse(is_triggered=is_triggered)
