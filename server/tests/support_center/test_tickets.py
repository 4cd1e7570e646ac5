from dataclasses import replace
from uuid import uuid4

import pytest

from dev.support import SAMPLE_SUPPORT_SETTINGS
from hotwell.support.settings import SupportSettings, set_support_settings
from tests.support.smtp_server import create_sender, find_free_port, start_smtp_server


@pytest.fixture(autouse=True)
def smtp_port(app):
    """Mail goes to this loopback port, where nothing listens until a test starts a server."""
    port = find_free_port()
    set_support_settings(app, SAMPLE_SUPPORT_SETTINGS)
    services = app.extensions["services"]
    app.extensions["services"] = replace(services, send_mail=create_sender(port).send_mail)
    return port


@pytest.fixture
def inbox(smtp_port):
    with start_smtp_server(smtp_port) as inbox:
        yield inbox


@pytest.fixture
def failed_ticket(household, run_jobs):
    ticket = send_ticket(household).json
    run_jobs()
    return ticket


def send_ticket(household, **fields):
    body = {"heaterId": household.heater_id, "category": "fault", "message": "No hot water"}
    return household.owner.post("/support/tickets", body | fields)


def list_statuses(user):
    return [ticket["status"] for ticket in user.get("/support/tickets").json["items"]]


def test_ticket_reaches_the_smtp_server_with_model_and_serial(household, inbox, run_jobs):
    send_ticket(household)
    run_jobs()
    (mail,) = inbox.messages
    assert mail["To"] == "support@example.com"
    assert {"Model: HW-460", "Serial: SN-1"} <= set(mail.get_content().splitlines())


def test_ticket_is_sent_only_after_delivery(household, inbox, run_jobs):
    send_ticket(household)
    assert list_statuses(household.owner) == ["pending"]
    run_jobs()
    assert list_statuses(household.owner) == ["sent"]


def test_message_stays_plain_text(household, inbox, run_jobs):
    send_ticket(household, message="<b>お湯</b> {{ x }}\r\nBcc: other@example.com")
    run_jobs()
    (mail,) = inbox.messages
    assert (mail.get_content_type(), mail["Bcc"]) == ("text/plain", None)
    assert "<b>お湯</b> {{ x }}" in mail.get_content()


def test_ticket_fails_while_the_smtp_server_is_down(household, failed_ticket):
    assert list_statuses(household.owner) == ["failed"]


def test_failed_ticket_is_sent_when_the_server_returns(
    household, failed_ticket, inbox, clock, run_jobs
):
    clock.advance(minutes=5)
    run_jobs()
    assert list_statuses(household.owner) == ["sent"]


@pytest.mark.parametrize("outage_days", [0, 4])
def test_retry_sends_one_mail(household, failed_ticket, smtp_port, clock, run_jobs, outage_days):
    clock.advance(days=outage_days)
    run_jobs()
    with start_smtp_server(smtp_port) as inbox:
        for _ in range(2):
            household.owner.post(f"/support/tickets/{failed_ticket['id']}/retry")
            run_jobs()
    assert len(inbox.messages) == 1


def test_repeated_id_creates_one_ticket(household):
    ticket_id = str(uuid4())
    for _ in range(2):
        send_ticket(household, id=ticket_id)
    assert list_statuses(household.owner) == ["pending"]


def test_ticket_is_private_to_its_author(household, failed_ticket):
    member = household.add_member()
    response = member.post(f"/support/tickets/{failed_ticket['id']}/retry")
    assert (response.status_code, list_statuses(member)) == (404, [])


def test_ticket_cannot_name_another_households_heater(household):
    assert send_ticket(household, heaterId=str(uuid4())).status_code == 404


@pytest.mark.parametrize(
    ("field", "value"),
    [("message", " \n"), ("message", "a" * 4001), ("message", "a\0"), ("category", "billing")],
    ids=["empty", "over-long", "control character", "unknown category"],
)
def test_invalid_ticket_is_refused_by_name(household, field, value):
    assert list(send_ticket(household, **{field: value}).json["fields"]) == [field]


def test_ticket_is_refused_without_a_support_address(app, household):
    set_support_settings(app, SupportSettings(support_email=None))
    assert send_ticket(household).json["code"] == "supportUnavailable"
