"""The invitee's side of an invitation."""

from sqlalchemy import delete, select
from sqlalchemy.orm import joinedload

from hotwell.accounts.models import User
from hotwell.adapters.service import lock_status
from hotwell.database import db
from hotwell.errors import ConflictError, InvalidFieldError
from hotwell.heaters.models import Membership
from hotwell.household.errors import HouseholdErrorCode
from hotwell.household.invitations import delete_invitations
from hotwell.household.members import publish_membership_change
from hotwell.household.models import Invitation
from hotwell.localization import Language, LocalizedText
from hotwell.notifications.service import Notification, NotificationKind, notify_users
from hotwell.outbox.models import OutboxMessage
from hotwell.secret_codes import hash_code
from hotwell.services import get_now
from hotwell.sockets import publish_resource_change

_JOINED_TITLE = LocalizedText("{name} joined your household", "{name} さんが参加しました")
_JOINED_BODY = LocalizedText(
    "They now have access to {heater}. You can change that in Settings.",
    "{heater} を利用できるようになりました。権限は設定で変更できます。",
)


def accept_invitation(user: User, code: str) -> Membership:
    """The code grants access whatever the address of `user`, and an address alone grants none."""
    invitation = _lock_invitation(code)
    heater = invitation.heater
    # Checked first, so that a repeated request is not told to ask for a new invitation.
    if db.session.get(Membership, (heater.id, user.id)) is not None:
        raise ConflictError(HouseholdErrorCode.ALREADY_JOINED, "The caller is already a member")
    if invitation.email is None:
        raise InvalidFieldError("code", "has been used", HouseholdErrorCode.INVITATION_USED)
    if invitation.expires_at <= get_now():
        raise InvalidFieldError("code", "has expired", HouseholdErrorCode.INVITATION_EXPIRED)
    membership = Membership(
        heater=heater,
        user=user,
        role=invitation.role,
        is_operation_granted=invitation.is_operation_granted,
        invited_at=invitation.sent_at,
    )
    db.session.add(membership)
    db.session.execute(delete(OutboxMessage).filter_by(id=invitation.mail_id))
    invitation.email = None
    delete_invitations(Invitation.heater_id == heater.id, Invitation.email == user.email)
    publish_membership_change(membership)
    publish_resource_change(heater.id, "invitations")
    _notify_owner(membership)
    return membership


def _lock_invitation(code: str) -> Invitation:
    query = select(Invitation).filter_by(code_hash=hash_code(code))
    invitation = db.session.scalar(query.options(joinedload(Invitation.heater)))
    if invitation is not None:
        lock_status(invitation.heater.adapter_id)
        # The request that held the lock may have used or revoked the code.
        invitation = db.session.scalar(query.execution_options(populate_existing=True))
    if invitation is None:
        raise InvalidFieldError("code", "is unknown", HouseholdErrorCode.INVITATION_UNKNOWN)
    return invitation


def _notify_owner(membership: Membership) -> None:
    heater = membership.heater

    def compose_text(language: Language) -> tuple[str, str]:
        return (
            _JOINED_TITLE.format_in(language, name=membership.user.display_name),
            _JOINED_BODY.format_in(language, heater=heater.name),
        )

    notification = Notification(NotificationKind.HOUSEHOLD, heater, "Home", compose_text)
    notify_users(notification, [heater.owner_id])
