from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import select, update
from sqlalchemy.dialects.postgresql import insert

from hotwell.database import db
from hotwell.errors import ConflictError, NotFoundError
from hotwell.heaters.models import Membership
from hotwell.mail.message import MailMessage
from hotwell.mail.service import enqueue_mail
from hotwell.outbox.models import Channel, DeliveryState, OutboxMessage
from hotwell.services import get_now
from hotwell.support.errors import SupportErrorCode
from hotwell.support.models import SupportTicket, TicketStatus
from hotwell.support.schemas import TicketRequest
from hotwell.support.settings import get_support_settings

MAIL_LIFETIME = timedelta(days=3)
LISTED_TICKET_COUNT = 50


def create_ticket(user_id: UUID, request: TicketRequest) -> SupportTicket:
    membership = db.session.get(Membership, (request.heater_id, user_id))
    if membership is None:
        raise NotFoundError(f"No heater with id={request.heater_id}")
    ticket_id = request.id or uuid4()
    ticket = db.session.scalar(
        insert(SupportTicket)
        .values(
            id=ticket_id,
            user_id=user_id,
            heater_id=request.heater_id,
            model=membership.heater.adapter.model,
            serial=membership.heater.adapter.serial,
            category=request.category,
            message=request.message,
            status=TicketStatus.PENDING,
            created_at=get_now(),
        )
        .on_conflict_do_nothing()
        .returning(SupportTicket)
    )
    if ticket is None:
        return _lock_ticket(user_id, ticket_id)
    _enqueue_ticket_mail(ticket)
    return ticket


def retry_ticket(user_id: UUID, ticket_id: UUID) -> SupportTicket:
    """Send a failed ticket now. A mail that the outbox still retries is not duplicated."""
    # The outbox row is locked first, as delivery does.
    waiting_mail = db.session.scalar(
        select(OutboxMessage)
        .join(SupportTicket)
        .where(SupportTicket.id == ticket_id, OutboxMessage.state == DeliveryState.PENDING)
        .with_for_update(of=OutboxMessage)
    )
    ticket = _lock_ticket(user_id, ticket_id)
    if ticket.status is not TicketStatus.FAILED:
        return ticket
    ticket.status = TicketStatus.PENDING
    if waiting_mail is None:
        _enqueue_ticket_mail(ticket)
    else:
        waiting_mail.next_attempt_at = get_now()
    return ticket


def list_tickets(user_id: UUID) -> list[SupportTicket]:
    query = select(SupportTicket).filter_by(user_id=user_id).limit(LISTED_TICKET_COUNT)
    return list(db.session.scalars(query.order_by(SupportTicket.created_at.desc())))


def record_delivery_attempt(message: OutboxMessage) -> None:
    if message.channel is not Channel.MAIL:
        return
    status = TicketStatus.SENT if message.state is DeliveryState.DELIVERED else TicketStatus.FAILED
    db.session.execute(
        update(SupportTicket).filter_by(outbox_message_id=message.id).values(status=status)
    )


def _lock_ticket(user_id: UUID, ticket_id: UUID) -> SupportTicket:
    ticket = db.session.get(SupportTicket, ticket_id, with_for_update=True)
    if ticket is None or ticket.user_id != user_id:
        raise NotFoundError(f"No ticket with id={ticket_id}")
    return ticket


def _enqueue_ticket_mail(ticket: SupportTicket) -> None:
    recipient = get_support_settings().support_email
    if recipient is None:
        raise ConflictError(SupportErrorCode.SUPPORT_UNAVAILABLE, "SUPPORT_EMAIL is not set")
    details = {
        "From": f"{ticket.user.display_name} <{ticket.user.email}>",
        "Language": ticket.user.language,
        "Model": ticket.model or "not reported",
        "Serial": ticket.serial or "not reported",
        "Ticket": ticket.id,
    }
    header = "".join(f"{name}: {value}\n" for name, value in details.items())
    mail = MailMessage(
        recipient=recipient,
        reply_to=ticket.user.email,
        subject=f"Hotwell support: {ticket.category} ({str(ticket.id)[:8]})",
        text=f"{header}\n{ticket.message}\n",
    )
    message = enqueue_mail(mail, MAIL_LIFETIME, user_id=ticket.user_id)
    db.session.flush()
    ticket.outbox_message_id = message.id
