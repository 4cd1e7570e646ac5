from dataclasses import replace

import pytest

from tests.support.smtp_server import create_sender, start_smtp_server

MARKUP = "<b>Aiko</b>\r\nBcc: other@example.com"


@pytest.fixture
def inbox(app):
    with start_smtp_server() as inbox:
        sender = create_sender(inbox.port)
        app.extensions["services"] = replace(app.extensions["services"], send_mail=sender.send_mail)
        yield inbox


@pytest.fixture(params=["invitation", "reset"])
def receive_mail(request, inbox, client, household, invite, run_jobs):
    def send_and_receive():
        if request.param == "invitation":
            invite()
        else:
            client.post("/auth/reset", json={"email": household.owner.email})
        run_jobs()
        (message,) = inbox.messages
        return message

    return send_and_receive


def read_body(message, subtype):
    return message.get_body((subtype,)).get_content()


def test_smtp_server_receives_the_code_as_text_and_html(receive_mail):
    message = receive_mail()
    lines = read_body(message, "plain").splitlines()
    (code,) = [line.strip() for line in lines if line.startswith("    ")]
    assert f">{code}<" in read_body(message, "html")


def test_name_with_markup_and_line_breaks_stays_text(household, receive_mail):
    household.owner.patch("/me", {"displayName": MARKUP})
    message = receive_mail()
    assert "<b>Aiko</b> Bcc: other@example.com" in read_body(message, "plain")
    assert "&lt;b&gt;Aiko&lt;/b&gt;" in read_body(message, "html")
    assert message["Bcc"] is None


def test_heater_name_with_markup_stays_text(household, inbox, invite, run_jobs):
    household.owner.patch(household.path, {"name": MARKUP})
    invite()
    run_jobs()
    assert "<b>" not in read_body(inbox.messages[0], "html")


def test_invitation_is_in_the_invitees_language(inbox, invite, invitee, run_jobs):
    invitee.patch("/me", {"language": "ja"})
    invite()
    run_jobs()
    assert inbox.messages[0]["Subject"] == "Hotwell への招待が届きました"
