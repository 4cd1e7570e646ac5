import pytest
from redis import RedisError

from hotwell.app import MAX_BODY_BYTES
from hotwell.rate_limits import limiter


@pytest.fixture
def set_rate_limit(app, monkeypatch):
    return lambda name, limit: monkeypatch.setattr(app.extensions["settings"], name, limit)


def test_body_over_the_limit_is_refused(client):
    response = client.post("/auth/login", json={"email": "a" * MAX_BODY_BYTES})
    assert (response.status_code, response.json["code"]) == (413, "payloadTooLarge")


def test_text_over_the_limit_is_refused_by_name(user):
    response = user.patch("/me", {"displayName": "a" * 61})
    assert (response.status_code, list(response.json["fields"])) == (422, ["displayName"])


@pytest.mark.parametrize(
    "body", [b"{", b"\xff\xfe", b"[" * 30_000, b"9" * 30_000, b"[]", b"null"], ids=lambda b: b[:4]
)
def test_malformed_json_is_invalid_input(client, body):
    response = client.post("/auth/login", data=body, content_type="application/json")
    assert (response.status_code, response.json["code"]) == (422, "invalidInput")


def test_anonymous_requests_are_limited_by_address(client, set_rate_limit):
    set_rate_limit("auth_rate_limit", "2/minute")
    statuses = [client.post("/auth/login", json={}).status_code for _ in range(3)]
    assert statuses == [422, 422, 429]


def test_forwarded_address_is_ignored_without_a_trusted_proxy(client, set_rate_limit):
    set_rate_limit("auth_rate_limit", "1/minute")
    client.post("/auth/login", json={})
    response = client.post("/auth/login", json={}, headers={"X-Forwarded-For": "192.0.2.1"})
    assert response.status_code == 429


def test_users_are_still_limited_while_redis_is_unreachable(user, set_rate_limit, monkeypatch):
    def raise_redis_error(*_arguments):
        raise RedisError

    set_rate_limit("user_rate_limit", "2/minute")
    monkeypatch.setattr(limiter.limiter, "hit", raise_redis_error)
    assert [user.get("/me").status_code for _ in range(3)] == [200, 200, 429]
