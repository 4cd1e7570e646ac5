from uuid import UUID

from sqlalchemy import select

from hotwell.accounts.sessions import reconnect_phones
from hotwell.adapters.models import HeaterStatus
from hotwell.adapters.schemas import PairingState
from hotwell.adapters.service import get_pairing_state, lock_status
from hotwell.database import db
from hotwell.errors import ConflictError, NotFoundError
from hotwell.heaters.access import Permission, check_permission
from hotwell.heaters.errors import HeaterErrorCode
from hotwell.heaters.models import Heater, Membership, Role
from hotwell.heaters.schemas import HeaterUpdate, LinkRequest
from hotwell.heaters.signals import heater_updated, timezone_changing
from hotwell.services import get_now
from hotwell.sockets import publish_resource_change

_LOCATION_NAMES = {"home_lat", "home_lon"}
_OWNER_ONLY_NAMES = {*_LOCATION_NAMES, "entered_capacity_l"}


def list_memberships(user_id: UUID) -> list[Membership]:
    query = select(Membership).filter_by(user_id=user_id).order_by(Membership.invited_at)
    return list(db.session.scalars(query))


def lock_heater(heater: Heater) -> None:
    """Take the heater's lock. Raises `NotFoundError` if a concurrent request has unlinked it."""
    lock_status(heater.adapter_id)
    if db.session.scalar(select(Heater.id).filter_by(id=heater.id)) is None:
        raise NotFoundError(f"No heater with id={heater.id}")


def link_heater(user_id: UUID, request: LinkRequest) -> Membership:
    # The lock makes a concurrent request for the same adapter see this link.
    db.session.get(HeaterStatus, request.adapter_id, with_for_update=True)
    state = get_pairing_state(request.adapter_id)
    if state is PairingState.ALREADY_LINKED:
        raise ConflictError(HeaterErrorCode.ADAPTER_ALREADY_LINKED, "adapterId is already linked")
    if state is PairingState.WAITING:
        raise ConflictError(
            HeaterErrorCode.ADAPTER_NOT_PAIRING, "adapterId is not online in pairing mode"
        )
    now = get_now()
    heater = Heater(owner_id=user_id, linked_at=now, **dict(request))
    membership = Membership(heater=heater, user_id=user_id, role=Role.OWNER, invited_at=now)
    db.session.add(membership)
    db.session.flush()
    heater.adapter.pairing_pressed_at = None
    reconnect_phones(user_id)
    return membership


def update_heater(membership: Membership, update: HeaterUpdate) -> None:
    if update.model_fields_set & _OWNER_ONLY_NAMES:
        check_permission(membership, Permission.ADMINISTER)
    heater = membership.heater
    lock_heater(heater)
    changes = {
        name: value
        for name, value in update
        if name in update.model_fields_set
        and (value is not None or name in _LOCATION_NAMES)
        and value != getattr(heater, name)
    }
    if "timezone" in changes:
        timezone_changing.send(heater)
    for name, value in changes.items():
        setattr(heater, name, value)
    heater_updated.send(heater, changed_names=set(changes))
    publish_resource_change(heater.id, "")
