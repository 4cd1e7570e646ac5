"""The owner's side of an invitation: send, resend and revoke."""

from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from hotwell.accounts.models import User
from hotwell.accounts.service import find_user
from hotwell.database import db
from hotwell.errors import ConflictError, NotFoundError
from hotwell.heaters.models import Heater, Membership
from hotwell.heaters.service import lock_heater
from hotwell.household.errors import HouseholdErrorCode
from hotwell.household.invitation_mail import compose_invitation_content
from hotwell.household.models import Invitation
from hotwell.household.schemas import InvitationRequest
from hotwell.mail.service import compose_mail, enqueue_mail
from hotwell.outbox.models import Channel, DeliveryState, OutboxMessage
from hotwell.secret_codes import generate_code, hash_code
from hotwell.services import get_now
from hotwell.sockets import publish_resource_change

# The code alone identifies an invitation, so it is longer than a reset code: about 59 bits.
CODE_LENGTH = 12
CODE_LIFETIME = timedelta(days=7)
# After this time the owner sees that the mail could not be delivered.
MAIL_LIFETIME = timedelta(days=1)

_IS_PENDING = Invitation.email.is_not(None)


def list_invitations(heater: Heater) -> list[Invitation]:
    query = select(Invitation).filter_by(heater_id=heater.id).where(_IS_PENDING)
    return list(db.session.scalars(query.order_by(Invitation.email)))


def create_invitation(owner: Membership, request: InvitationRequest) -> Invitation:
    """Replaces an earlier invitation to the same address."""
    heater = owner.heater
    lock_heater(heater)
    invitee = find_user(request.email)
    if invitee is not None and db.session.get(Membership, (heater.id, invitee.id)) is not None:
        raise ConflictError(HouseholdErrorCode.ALREADY_MEMBER, "email belongs to a member")
    delete_invitations(Invitation.heater_id == heater.id, Invitation.email == request.email)
    invitation = Invitation(
        heater=heater,
        email=request.email,
        role=request.role,
        is_operation_granted=request.allows_operation,
    )
    _send_code(invitation, request.email, owner.user)
    return invitation


def resend_invitation(owner: Membership, invitation_id: UUID) -> Invitation:
    """The new code replaces the previous one."""
    invitation, email = _lock_pending_invitation(owner.heater, invitation_id)
    db.session.execute(delete(OutboxMessage).filter_by(id=invitation.mail_id))
    _send_code(invitation, email, owner.user)
    return invitation


def revoke_invitation(heater: Heater, invitation_id: UUID) -> None:
    _lock_pending_invitation(heater, invitation_id)
    delete_invitations(Invitation.id == invitation_id)


def delete_invitations(*conditions: ColumnElement[bool]) -> None:
    """Also deletes their mail, which holds the address and the code until it is sent."""
    mail_ids = select(Invitation.mail_id).where(*conditions)
    db.session.execute(delete(OutboxMessage).where(OutboxMessage.id.in_(mail_ids)))
    deletion = delete(Invitation).where(*conditions).returning(Invitation.heater_id)
    for heater_id in db.session.scalars(deletion):
        publish_resource_change(heater_id, "invitations")


def record_delivery_state(message: OutboxMessage) -> None:
    if message.channel is not Channel.MAIL or message.state is DeliveryState.PENDING:
        return
    heater_id = db.session.scalar(
        update(Invitation)
        .filter_by(mail_id=message.id)
        .values(delivery_state=message.state)
        .returning(Invitation.heater_id)
    )
    if heater_id is not None:
        publish_resource_change(heater_id, "invitations")


def _lock_pending_invitation(heater: Heater, invitation_id: UUID) -> tuple[Invitation, str]:
    """Return the invitation and its address."""
    lock_heater(heater)
    invitation = db.session.get(Invitation, invitation_id)
    if invitation is None or invitation.heater_id != heater.id or invitation.email is None:
        raise NotFoundError(f"No pending invitation with id={invitation_id}")
    return invitation, invitation.email


def _send_code(invitation: Invitation, email: str, inviter: User) -> None:
    language = (find_user(email) or inviter).language
    code = generate_code(CODE_LENGTH)
    invitation.code_hash = hash_code(code)
    invitation.sent_at = get_now()
    invitation.expires_at = invitation.sent_at + CODE_LIFETIME
    content = compose_invitation_content(invitation, inviter.display_name, code, language)
    heater_id = invitation.heater.id
    invitation.mail = enqueue_mail(
        compose_mail(email, content), MAIL_LIFETIME, user_id=None, heater_id=heater_id
    )
    invitation.delivery_state = DeliveryState.PENDING
    db.session.add(invitation)
    publish_resource_change(heater_id, "invitations")
