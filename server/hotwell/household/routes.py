from apiflask import APIBlueprint

from hotwell.accounts.authentication import token_auth
from hotwell.heaters.access import Permission, require_permission
from hotwell.heaters.models import Membership
from hotwell.household import members
from hotwell.household.schemas import MemberList, MemberResponse

blueprint = APIBlueprint("household", __name__)


@blueprint.get("/heaters/<uuid:heater_id>/members")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(MemberList)
def list_members(membership: Membership) -> MemberList:
    memberships = members.list_members(membership.heater_id)
    return MemberList(items=[MemberResponse.from_membership(item) for item in memberships])
