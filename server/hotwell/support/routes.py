from io import BytesIO
from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response, send_file

from hotwell.accounts.authentication import get_current_session, token_auth
from hotwell.database import db
from hotwell.errors import NotFoundError
from hotwell.heaters.access import Permission, require_permission
from hotwell.heaters.models import Membership
from hotwell.rate_limits import enforce_rate_limit
from hotwell.support import articles, manuals, tickets
from hotwell.support.schemas import (
    MAX_MESSAGE_LENGTH,
    FaqList,
    LanguageQuery,
    ManualList,
    SupportContacts,
    TicketList,
    TicketRequest,
    TicketResponse,
)
from hotwell.support.settings import get_support_settings

TICKET_LIMIT_PER_USER = "10/hour"
RETRY_LIMIT_PER_USER = "30/hour"
# A download is never rendered on the API's origin.
DOWNLOAD_TYPE = "application/octet-stream"

blueprint = APIBlueprint("support", __name__, template_folder="templates")


@blueprint.get("/support/faq")
@blueprint.auth_required(token_auth)
@blueprint.input(LanguageQuery, location="query", arg_name="query")
@blueprint.output(FaqList)
def list_faq_entries(query: LanguageQuery) -> FaqList:
    return FaqList(items=articles.list_faq_entries(query.language))


@blueprint.get("/support/contacts")
@blueprint.auth_required(token_auth)
@blueprint.output(SupportContacts)
def get_contacts() -> SupportContacts:
    settings = get_support_settings()
    return SupportContacts(
        email=settings.support_email,
        phone=settings.support_phone,
        hours=settings.support_hours,
        url=str(settings.support_url) if settings.support_url else None,
        max_message_length=MAX_MESSAGE_LENGTH,
    )


@blueprint.get("/support/tickets")
@blueprint.auth_required(token_auth)
@blueprint.output(TicketList)
def list_tickets() -> TicketList:
    return TicketList.model_validate({"items": tickets.list_tickets(get_current_session().user_id)})


@blueprint.post("/support/tickets")
@blueprint.auth_required(token_auth)
@blueprint.input(TicketRequest, arg_name="body")
@blueprint.output(TicketResponse, status_code=201)
def create_ticket(body: TicketRequest) -> TicketResponse:
    user_id = get_current_session().user_id
    enforce_rate_limit(TICKET_LIMIT_PER_USER, "ticket", user_id)
    ticket = tickets.create_ticket(user_id, body)
    db.session.commit()
    return TicketResponse.model_validate(ticket)


@blueprint.post("/support/tickets/<uuid:ticket_id>/retry")
@blueprint.auth_required(token_auth)
@blueprint.output(TicketResponse)
def retry_ticket(ticket_id: UUID) -> TicketResponse:
    user_id = get_current_session().user_id
    enforce_rate_limit(RETRY_LIMIT_PER_USER, "ticket-retry", user_id)
    ticket = tickets.retry_ticket(user_id, ticket_id)
    db.session.commit()
    return TicketResponse.model_validate(ticket)


@blueprint.get("/heaters/<uuid:heater_id>/manuals")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.input(LanguageQuery, location="query", arg_name="query")
@blueprint.output(ManualList)
def list_manuals(membership: Membership, query: LanguageQuery) -> ManualList:
    return ManualList(items=manuals.list_manuals(membership.heater, query.language))


@blueprint.get("/heaters/<uuid:heater_id>/manuals/model")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.output(FileSchema(), content_type=DOWNLOAD_TYPE)
def download_model_manual(membership: Membership) -> Response:
    manual = manuals.find_manual(membership.heater)
    if manual is None:
        raise NotFoundError(f"No manual for model={membership.heater.adapter.model}")
    return _send_download(manual.content, f"manual.{manual.format}")


@blueprint.get("/heaters/<uuid:heater_id>/manuals/guide")
@blueprint.auth_required(token_auth)
@require_permission(Permission.VIEW)
@blueprint.input(LanguageQuery, location="query", arg_name="query")
@blueprint.output(FileSchema(), content_type=DOWNLOAD_TYPE)
def download_guide(membership: Membership, query: LanguageQuery) -> Response:
    return _send_download(articles.render_guide(query.language), "guide.html")


def _send_download(content: bytes, name: str) -> Response:
    return send_file(BytesIO(content), DOWNLOAD_TYPE, as_attachment=True, download_name=name)
