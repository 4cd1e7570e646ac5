from datetime import datetime
from typing import Literal, Self
from uuid import UUID

from hotwell.heaters.models import Membership, Role
from hotwell.household.models import Invitation, InvitationState
from hotwell.input_types import Email, TypedCode
from hotwell_adapter.camel_model import CamelModel


class MemberResponse(CamelModel):
    user_id: UUID
    display_name: str
    email: str
    role: Role
    can_operate: bool
    is_operation_granted: bool
    are_controls_enabled: bool
    invited_at: datetime

    @classmethod
    def from_membership(cls, membership: Membership) -> Self:
        return cls(
            user_id=membership.user_id,
            display_name=membership.user.display_name,
            email=membership.user.email,
            role=membership.role,
            can_operate=membership.can_operate,
            is_operation_granted=membership.is_operation_granted,
            are_controls_enabled=membership.are_controls_enabled,
            invited_at=membership.invited_at,
        )


class MemberList(CamelModel):
    items: list[MemberResponse]


class MemberAccess(CamelModel):
    """What the owner gives someone. `isOperationGranted` concerns a watcher only."""

    role: Literal[Role.MEMBER, Role.WATCHER]
    is_operation_granted: bool = False

    @property
    def allows_operation(self) -> bool:
        return self.role is Role.MEMBER or self.is_operation_granted


class OwnControls(CamelModel):
    are_controls_enabled: bool


class InvitationRequest(MemberAccess):
    email: Email


class InvitationAcceptance(CamelModel):
    code: TypedCode


class InvitationResponse(CamelModel):
    id: UUID
    email: str
    role: Role
    is_operation_granted: bool
    state: InvitationState
    expires_at: datetime

    @classmethod
    def from_invitation(cls, invitation: Invitation, now: datetime) -> Self:
        return cls(
            id=invitation.id,
            email=invitation.email,
            role=invitation.role,
            is_operation_granted=invitation.is_operation_granted,
            state=invitation.get_state(now),
            expires_at=invitation.expires_at,
        )


class InvitationList(CamelModel):
    items: list[InvitationResponse]
