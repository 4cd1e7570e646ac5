import socket
import ssl

import pytest
import trustme

from hotwell.mail.message import MailMessage
from hotwell.outbox.errors import TemporaryDeliveryError
from tests.support.smtp_server import create_sender, start_smtp_server

MAIL = MailMessage(recipient="aiko@example.com", subject="Subject", text="Text")


@pytest.fixture
def failed_first_attempt(client, user, fakes, run_jobs):
    fakes.mail_error = TemporaryDeliveryError("The server is down")
    client.post("/auth/reset", json={"email": user.email})
    run_jobs()
    fakes.mail_error = None


@pytest.fixture
def authority():
    return trustme.CA()


@pytest.fixture
def tls_inbox(app, authority):
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    with app.app_context(), start_smtp_server(tls_context=context) as inbox:
        yield inbox


def test_mail_is_delivered_once_after_an_outage(failed_first_attempt, fakes, clock, run_jobs):
    for _ in range(2):
        clock.advance(minutes=5)
        run_jobs()
    assert len(fakes.sent_mail) == 1


def test_expired_mail_is_not_delivered(failed_first_attempt, fakes, clock, run_jobs):
    clock.advance(minutes=30)
    run_jobs()
    assert fakes.sent_mail == []


def test_sender_delivers_over_verified_tls(tls_inbox, authority, monkeypatch):
    with authority.cert_pem.tempfile() as path:
        monkeypatch.setenv("SSL_CERT_FILE", path)
        create_sender(tls_inbox.port, smtp_security="starttls").send_mail(MAIL)
    assert tls_inbox.messages[0]["To"] == MAIL.recipient


def test_sender_refuses_an_untrusted_certificate(tls_inbox):
    with pytest.raises(TemporaryDeliveryError, match="SSLCertVerificationError"):
        create_sender(tls_inbox.port, smtp_security="starttls").send_mail(MAIL)


def test_sender_times_out_on_a_silent_server(app):
    with app.app_context(), socket.create_server(("127.0.0.1", 0)) as listener:
        sender = create_sender(listener.getsockname()[1], smtp_timeout_seconds=0.1)
        with pytest.raises(TemporaryDeliveryError):
            sender.send_mail(MAIL)


@pytest.mark.parametrize(
    ("settings", "expected_name"),
    [({"mail_sender": None}, "MAIL_SENDER"), ({"smtp_password": "secret"}, "SMTP_SECURITY")],
)
def test_incomplete_or_unencrypted_settings_are_refused(settings, expected_name):
    with pytest.raises(ValueError, match=expected_name):
        create_sender(25, **settings)
