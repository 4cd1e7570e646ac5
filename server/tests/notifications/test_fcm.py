import json
from datetime import timedelta
from urllib.parse import parse_qs

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from hotwell.notifications.fcm import OAUTH_SCOPE
from hotwell.notifications.platform_sender import create_push_sender
from hotwell.notifications.push_sender import UnregisteredTokenError
from hotwell.outbox.errors import PermanentDeliveryError, TemporaryDeliveryError
from tests.support.push_server import PushReply

KEY = rsa.generate_private_key(public_exponent=65537, key_size=2048)
PUBLIC_KEY = jwt.Key.load(KEY.public_key(), "RS256")


@pytest.fixture
def send_push(push_server, create_message, encode_private_key, tmp_path, monkeypatch):
    account = {
        "project_id": "hotwell-test",
        "client_email": "push@example.com",
        "private_key": encode_private_key(KEY).decode(),
        "token_uri": f"{push_server.url}/token",
    }
    (tmp_path / "account.json").write_text(json.dumps(account))
    monkeypatch.setenv("FCM_URL", push_server.url)
    monkeypatch.setenv("FCM_CREDENTIALS_PATH", str(tmp_path / "account.json"))
    sender = create_push_sender()
    return lambda: sender.send_push(create_message("android"))


def create_error_reply(status, error_code=None, **headers):
    detail = {"@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError"}
    details = [detail | {"errorCode": error_code}] if error_code else []
    return PushReply(status, {"error": {"code": status, "details": details}}, headers)


def list_authorizations(server):
    return [request.headers["authorization"] for request in server.requests]


def test_route_is_a_json_string_under_the_body_key(push_server, send_push):
    send_push()
    (request,) = push_server.requests
    message = request.json["message"]
    assert request.headers[":path"] == "/v1/projects/hotwell-test/messages:send"
    assert message["token"] == "a1b2c3"
    assert message["notification"] == {"title": "お風呂", "body": "Body"}
    assert json.loads(message["data"]["body"]) == {"route": "Home?fillBath=1"}


def test_ttl_is_the_remaining_lifetime(push_server, send_push):
    send_push()
    ttl = push_server.requests[0].json["message"]["android"]["ttl"]
    assert ttl.endswith("s")
    assert 800 < int(ttl[:-1]) <= 900


def test_assertion_is_signed_with_the_service_accounts_key(push_server, send_push):
    send_push()
    (assertion,) = parse_qs(push_server.token_requests[0])["assertion"]
    claims = jwt.decode(assertion, PUBLIC_KEY, ["RS256"], {"verify_aud": False})
    assert (claims["iss"], claims["scope"]) == ("push@example.com", OAUTH_SCOPE)


def test_access_token_is_reused(push_server, send_push):
    send_push()
    send_push()
    assert list_authorizations(push_server) == ["Bearer access-1"] * 2


def test_refused_access_token_is_replaced(push_server, send_push):
    push_server.replies = [create_error_reply(401)]
    send_push()
    assert list_authorizations(push_server) == ["Bearer access-1", "Bearer access-2"]


def test_oauth_failure_is_temporary(push_server, send_push):
    push_server.token_status = 400
    with pytest.raises(TemporaryDeliveryError, match="OAuth"):
        send_push()


@pytest.mark.parametrize(
    ("status", "error_code", "expected"),
    [
        (404, "UNREGISTERED", UnregisteredTokenError),
        (404, None, PermanentDeliveryError),
        (400, "INVALID_ARGUMENT", PermanentDeliveryError),
        (401, "THIRD_PARTY_AUTH_ERROR", PermanentDeliveryError),
        (403, "SENDER_ID_MISMATCH", PermanentDeliveryError),
        (500, "INTERNAL", TemporaryDeliveryError),
    ],
)
def test_error_reply_is_classified(status, error_code, expected, push_server, send_push):
    push_server.replies = [create_error_reply(status, error_code)]
    with pytest.raises(expected) as raised:
        send_push()
    assert raised.type is expected


@pytest.mark.parametrize(
    ("reply", "expected_seconds"),
    [
        (create_error_reply(429, "QUOTA_EXCEEDED"), 60),
        (create_error_reply(503, "UNAVAILABLE", **{"retry-after": "120"}), 120),
    ],
)
def test_retry_waits_as_long_as_the_service_asks(reply, expected_seconds, push_server, send_push):
    push_server.replies = [reply]
    with pytest.raises(TemporaryDeliveryError) as raised:
        send_push()
    assert raised.value.retry_after == timedelta(seconds=expected_seconds)
