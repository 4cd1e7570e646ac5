"""Foreign keys cascade from `heaters` and `users`; this module does what they cannot."""

from sqlalchemy import delete

from hotwell.accounts.models import User, UserSession
from hotwell.accounts.sessions import reconnect_phones, revoke_sessions
from hotwell.adapters.service import lock_status
from hotwell.away.service import cancel_away_before_unlink
from hotwell.database import db
from hotwell.heaters.models import Heater, Membership, Role
from hotwell.heaters.service import list_memberships, lock_heater
from hotwell.household.invitations import delete_invitations
from hotwell.household.members import remove_member
from hotwell.household.models import Invitation


def unlink_heater(heater: Heater) -> None:
    lock_heater(heater)
    cancel_away_before_unlink(heater)
    db.session.flush()
    user_ids = db.session.scalars(
        delete(Membership).filter_by(heater_id=heater.id).returning(Membership.user_id)
    ).all()
    reconnect_phones(*user_ids)
    # A press from before the unlinking must not let someone else link the adapter.
    heater.adapter.pairing_pressed_at = None
    db.session.execute(delete(Heater).filter_by(id=heater.id))


def delete_account(user: User) -> None:
    # A fixed order prevents a deadlock between two users who share several heaters.
    for adapter_id in sorted(item.heater.adapter_id for item in list_memberships(user.id)):
        lock_status(adapter_id)
    for membership in list_memberships(user.id):
        if membership.role is Role.OWNER:
            unlink_heater(membership.heater)
        else:
            remove_member(membership.heater, user.id)
    delete_invitations(Invitation.email == user.email)
    revoke_sessions(UserSession.user_id == user.id)
    db.session.execute(delete(User).filter_by(id=user.id))
