from datetime import UTC, datetime

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from pydantic import ValidationError

from hotwell.notifications.apns import ApnsCredentials, ApnsSender
from hotwell.notifications.platform_sender import create_push_sender
from hotwell.notifications.push_sender import RejectedTokenError, UnregisteredTokenError
from hotwell.notifications.service_requests import create_http_client
from hotwell.outbox.errors import PermanentDeliveryError, TemporaryDeliveryError
from tests.support.push_server import PushReply

KEY = ec.generate_private_key(ec.SECP256R1())
PUBLIC_KEY = jwt.Key.load(KEY.public_key(), "ES256")


@pytest.fixture(autouse=True)
def apns_settings(push_server, encode_private_key, tmp_path, monkeypatch):
    (tmp_path / "key.p8").write_bytes(encode_private_key(KEY))
    monkeypatch.setenv("APNS_URL", push_server.url)
    monkeypatch.setenv("APNS_KEY_PATH", str(tmp_path / "key.p8"))
    monkeypatch.setenv("APNS_KEY_ID", "KEY1")
    monkeypatch.setenv("APNS_TEAM_ID", "TEAM1")
    monkeypatch.setenv("APNS_TOPIC", "app.hotwell")


@pytest.fixture
def message(create_message):
    return create_message("ios")


def list_provider_tokens(server):
    return [request.headers["authorization"].removeprefix("bearer ") for request in server.requests]


def test_request_has_the_apns_headers(push_server, message):
    create_push_sender().send_push(message)
    expected = {
        ":path": "/3/device/a1b2c3",
        "apns-topic": "app.hotwell",
        "apns-push-type": "alert",
        "apns-expiration": str(int(message.expires_at.timestamp())),
    }
    assert expected.items() <= push_server.requests[0].headers.items()


def test_route_is_an_object_under_the_body_key(push_server, message):
    create_push_sender().send_push(message)
    assert push_server.requests[0].json == {
        "aps": {"alert": {"title": "お風呂", "body": "Body"}, "sound": "default"},
        "body": {"route": "Home?fillBath=1"},
    }


def test_provider_token_is_signed_with_the_operators_key(push_server, message):
    create_push_sender().send_push(message)
    token = jwt.decode_complete(list_provider_tokens(push_server)[0], PUBLIC_KEY, ["ES256"])
    assert (token["header"]["kid"], token["payload"]["iss"]) == ("KEY1", "TEAM1")


def test_provider_token_is_renewed_between_20_and_60_minutes(
    push_server, message, clock, encode_private_key
):
    credentials = ApnsCredentials(encode_private_key(KEY), "KEY1", "TEAM1", "app.hotwell")
    sender = ApnsSender(create_http_client(push_server.url, 10), credentials, clock.get_now)
    for minutes in (0, 20, 39):
        clock.advance(minutes=minutes)
        sender.send_push(message)
    first, second, third = list_provider_tokens(push_server)
    assert first == second != third


def test_expired_provider_token_is_replaced(push_server, message):
    push_server.replies = [PushReply(403, {"reason": "ExpiredProviderToken"})]
    create_push_sender().send_push(message)
    assert len(set(list_provider_tokens(push_server))) == 2


@pytest.mark.parametrize(
    ("status", "reason", "expected"),
    [
        (410, "Unregistered", UnregisteredTokenError),
        (410, "ExpiredToken", UnregisteredTokenError),
        (400, "BadDeviceToken", RejectedTokenError),
        (400, "DeviceTokenNotForTopic", RejectedTokenError),
        (403, "InvalidProviderToken", PermanentDeliveryError),
        (413, "PayloadTooLarge", PermanentDeliveryError),
        (429, "TooManyRequests", TemporaryDeliveryError),
        (500, "InternalServerError", TemporaryDeliveryError),
        (503, None, TemporaryDeliveryError),
    ],
)
def test_error_reply_is_classified(status, reason, expected, push_server, message):
    push_server.replies = [PushReply(status, reason and {"reason": reason})]
    with pytest.raises(expected) as raised:
        create_push_sender().send_push(message)
    assert raised.type is expected


def test_unregistered_token_has_its_time(push_server, message):
    push_server.replies = [PushReply(410, {"reason": "Unregistered", "timestamp": 86_400_000})]
    with pytest.raises(UnregisteredTokenError) as raised:
        create_push_sender().send_push(message)
    assert raised.value.unregistered_at == datetime(1970, 1, 2, tzinfo=UTC)


def test_connection_is_reused_until_goaway(push_server, message):
    push_server.replies = [PushReply(), "goaway"]
    sender = create_push_sender()
    sender.send_push(message)
    with pytest.raises(TemporaryDeliveryError):
        sender.send_push(message)
    sender.send_push(message)
    assert push_server.connection_count == 2


def test_silent_service_times_out(push_server, message, monkeypatch):
    monkeypatch.setenv("PUSH_TIMEOUT_SECONDS", "0.3")
    push_server.replies = ["silence"]
    with pytest.raises(TemporaryDeliveryError, match="Timeout"):
        create_push_sender().send_push(message)


def test_untrusted_certificate_is_refused(message, monkeypatch):
    monkeypatch.delenv("SSL_CERT_FILE")
    with pytest.raises(TemporaryDeliveryError, match="ConnectError"):
        create_push_sender().send_push(message)


def test_incomplete_settings_are_refused_by_name(monkeypatch):
    monkeypatch.delenv("APNS_TEAM_ID")
    with pytest.raises(ValidationError, match="APNS_TEAM_ID must be set"):
        create_push_sender()


def test_platform_without_settings_fails_at_once(create_message):
    with pytest.raises(PermanentDeliveryError, match="platform=android"):
        create_push_sender().send_push(create_message("android"))
