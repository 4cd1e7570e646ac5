from datetime import datetime
from typing import Self
from uuid import UUID

from hotwell.heaters.models import Membership, Role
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
