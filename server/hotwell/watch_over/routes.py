from apiflask import APIBlueprint

from hotwell.accounts.authentication import token_auth
from hotwell.database import db
from hotwell.heaters.access import Permission, require_permission
from hotwell.heaters.models import Membership
from hotwell.watch_over import service
from hotwell.watch_over.schemas import WatchSettingRequest, WatchSettingResponse

blueprint = APIBlueprint(
    "watch_over", __name__, url_prefix="/heaters/<uuid:heater_id>/watch-setting"
)


@blueprint.get("")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(WatchSettingResponse)
def get_watch_setting(membership: Membership) -> WatchSettingResponse:
    return service.describe_setting(membership.heater)


@blueprint.put("")
@blueprint.auth_required(token_auth)
@require_permission(Permission.CONFIGURE)
@blueprint.input(WatchSettingRequest, arg_name="body")
@blueprint.output(WatchSettingResponse)
def save_watch_setting(membership: Membership, body: WatchSettingRequest) -> WatchSettingResponse:
    service.save_setting(membership, body)
    db.session.commit()
    return service.describe_setting(membership.heater)


@blueprint.put("/recipients/me")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(WatchSettingResponse)
def add_caller_as_recipient(membership: Membership) -> WatchSettingResponse:
    service.add_recipient(membership)
    db.session.commit()
    return service.describe_setting(membership.heater)


@blueprint.delete("/recipients/me")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(WatchSettingResponse)
def remove_caller_as_recipient(membership: Membership) -> WatchSettingResponse:
    service.remove_recipient(membership)
    db.session.commit()
    return service.describe_setting(membership.heater)
