from uuid import UUID

from apiflask import APIBlueprint

from hotwell.accounts.authentication import get_current_session, token_auth
from hotwell.database import db
from hotwell.heaters.access import Permission, require_permission
from hotwell.heaters.models import Membership
from hotwell.heaters.schemas import HeaterResponse
from hotwell.household import acceptance, deletion, invitations, members
from hotwell.household.schemas import (
    InvitationAcceptance,
    InvitationList,
    InvitationRequest,
    InvitationResponse,
    MemberAccess,
    MemberList,
    MemberResponse,
    OwnControls,
)
from hotwell.rate_limits import enforce_rate_limit, limit_anonymous_requests
from hotwell.services import get_now

INVITATION_MAIL_LIMIT_PER_USER = "20/hour"
ACCEPTANCE_LIMIT_PER_USER = "10/15 minutes"

blueprint = APIBlueprint("household", __name__)


@blueprint.get("/heaters/<uuid:heater_id>/members")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(MemberList)
def list_members(membership: Membership) -> MemberList:
    memberships = members.list_members(membership.heater_id)
    return MemberList(items=[MemberResponse.from_membership(item) for item in memberships])


@blueprint.put("/heaters/<uuid:heater_id>/members/<uuid:user_id>")
@blueprint.auth_required(token_auth)
@require_permission(Permission.ADMINISTER)
@blueprint.input(MemberAccess, arg_name="body")
@blueprint.output(MemberResponse)
def change_access(membership: Membership, user_id: UUID, body: MemberAccess) -> MemberResponse:
    changed = members.change_access(membership.heater, user_id, body)
    db.session.commit()
    return MemberResponse.from_membership(changed)


@blueprint.delete("/heaters/<uuid:heater_id>/members/<uuid:user_id>")
@blueprint.auth_required(token_auth)
@require_permission(Permission.ADMINISTER)
@blueprint.output({}, status_code=204)
def remove_member(membership: Membership, user_id: UUID) -> str:
    members.remove_member(membership.heater, user_id)
    db.session.commit()
    return ""


@blueprint.put("/heaters/<uuid:heater_id>/membership")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.input(OwnControls, arg_name="body")
@blueprint.output(HeaterResponse)
def set_own_controls(membership: Membership, body: OwnControls) -> HeaterResponse:
    changed = members.set_own_controls(
        membership.heater, membership.user_id, body.are_controls_enabled
    )
    db.session.commit()
    return HeaterResponse.from_membership(changed)


@blueprint.delete("/heaters/<uuid:heater_id>/membership")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output({}, status_code=204)
def leave_household(membership: Membership) -> str:
    members.remove_member(membership.heater, membership.user_id)
    db.session.commit()
    return ""


@blueprint.get("/heaters/<uuid:heater_id>/invitations")
@blueprint.auth_required(token_auth)
@require_permission(Permission.ADMINISTER)
@blueprint.output(InvitationList)
def list_invitations(membership: Membership) -> InvitationList:
    pending = invitations.list_invitations(membership.heater)
    return InvitationList(
        items=[InvitationResponse.from_invitation(item, get_now()) for item in pending]
    )


@blueprint.post("/heaters/<uuid:heater_id>/invitations")
@blueprint.auth_required(token_auth)
@require_permission(Permission.ADMINISTER)
@blueprint.input(InvitationRequest, arg_name="body")
@blueprint.output(InvitationResponse, status_code=201)
def create_invitation(membership: Membership, body: InvitationRequest) -> InvitationResponse:
    enforce_rate_limit(INVITATION_MAIL_LIMIT_PER_USER, "invitation", membership.user_id)
    invitation = invitations.create_invitation(membership, body)
    db.session.commit()
    return InvitationResponse.from_invitation(invitation, get_now())


@blueprint.post("/heaters/<uuid:heater_id>/invitations/<uuid:invitation_id>/resend")
@blueprint.auth_required(token_auth)
@require_permission(Permission.ADMINISTER)
@blueprint.output(InvitationResponse)
def resend_invitation(membership: Membership, invitation_id: UUID) -> InvitationResponse:
    enforce_rate_limit(INVITATION_MAIL_LIMIT_PER_USER, "invitation", membership.user_id)
    invitation = invitations.resend_invitation(membership, invitation_id)
    db.session.commit()
    return InvitationResponse.from_invitation(invitation, get_now())


@blueprint.delete("/heaters/<uuid:heater_id>/invitations/<uuid:invitation_id>")
@blueprint.auth_required(token_auth)
@require_permission(Permission.ADMINISTER)
@blueprint.output({}, status_code=204)
def revoke_invitation(membership: Membership, invitation_id: UUID) -> str:
    invitations.revoke_invitation(membership.heater, invitation_id)
    db.session.commit()
    return ""


@blueprint.post("/invitations/accept")
@limit_anonymous_requests
@blueprint.auth_required(token_auth)
@blueprint.input(InvitationAcceptance, arg_name="body")
@blueprint.output(HeaterResponse)
def accept_invitation(body: InvitationAcceptance) -> HeaterResponse:
    user = get_current_session().user
    enforce_rate_limit(ACCEPTANCE_LIMIT_PER_USER, "acceptance", user.id)
    membership = acceptance.accept_invitation(user, body.code)
    db.session.commit()
    return HeaterResponse.from_membership(membership)


@blueprint.delete("/heaters/<uuid:heater_id>")
@blueprint.auth_required(token_auth)
@require_permission(Permission.ADMINISTER)
@blueprint.output({}, status_code=204)
def unlink_heater(membership: Membership) -> str:
    deletion.unlink_heater(membership.heater)
    db.session.commit()
    return ""


@blueprint.delete("/me")
@blueprint.auth_required(token_auth)
@blueprint.output({}, status_code=204)
def delete_account() -> str:
    deletion.delete_account(get_current_session().user)
    db.session.commit()
    return ""
