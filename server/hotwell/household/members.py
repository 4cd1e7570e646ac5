from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from hotwell.accounts.models import User
from hotwell.accounts.sessions import reconnect_phones
from hotwell.database import db
from hotwell.errors import ConflictError, ForbiddenError, NotFoundError
from hotwell.heaters.models import Heater, Membership, Role
from hotwell.heaters.service import list_memberships, lock_heater
from hotwell.heaters.signals import member_removing
from hotwell.household.errors import HouseholdErrorCode
from hotwell.household.schemas import MemberAccess
from hotwell.sockets import publish_resource_change


def list_members(heater_id: UUID) -> list[Membership]:
    """The owner comes first."""
    query = (
        select(Membership)
        .filter_by(heater_id=heater_id)
        .options(joinedload(Membership.user))
        .order_by(Membership.role != Role.OWNER, Membership.invited_at, Membership.user_id)
    )
    return list(db.session.scalars(query))


def change_access(heater: Heater, user_id: UUID, access: MemberAccess) -> Membership:
    membership = _lock_member(heater, user_id)
    membership.role = access.role
    membership.is_operation_granted = access.allows_operation
    # Only a watcher has the switch that would turn the controls on again.
    if access.role is Role.MEMBER:
        membership.are_controls_enabled = True
    publish_membership_change(membership)
    return membership


def set_own_controls(heater: Heater, user_id: UUID, are_controls_enabled: bool) -> Membership:
    membership = _lock_member(heater, user_id)
    if membership.role is not Role.WATCHER:
        raise ConflictError(HouseholdErrorCode.NOT_WATCHER, "Only a watcher sets own controls")
    if are_controls_enabled and not membership.is_operation_granted:
        raise ForbiddenError("areControlsEnabled=true requires isOperationGranted=true")
    membership.are_controls_enabled = are_controls_enabled
    publish_membership_change(membership)
    return membership


def remove_member(heater: Heater, user_id: UUID) -> None:
    membership = _lock_member(heater, user_id)
    # Callbacks run in order, so the sockets close before any event that the removal causes.
    publish_membership_change(membership)
    member_removing.send(membership)
    db.session.delete(membership)
    db.session.flush()


def publish_membership_change(membership: Membership) -> None:
    db.session.flush()
    reconnect_phones(membership.user_id)
    publish_resource_change(membership.heater_id, "members")


def publish_new_name(user: User) -> None:
    for membership in list_memberships(user.id):
        publish_resource_change(membership.heater_id, "members")


def _lock_member(heater: Heater, user_id: UUID) -> Membership:
    """Return a membership other than the owner's, which lasts as long as the link."""
    lock_heater(heater)
    membership = db.session.get(
        Membership, (heater.id, user_id), with_for_update={"of": Membership}, populate_existing=True
    )
    if membership is None:
        raise NotFoundError(f"No member with userId={user_id}")
    if membership.role is Role.OWNER:
        raise ConflictError(
            HouseholdErrorCode.OWNER_MEMBERSHIP_FIXED, "A membership with role=owner cannot change"
        )
    return membership
