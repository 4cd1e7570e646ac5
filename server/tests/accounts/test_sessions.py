import pytest

from hotwell.sockets import socketio
from tests.support.households import PASSWORD, ApiUser, sign_up

SIGN_UP = {"email": "aiko@example.com", "password": PASSWORD, "displayName": "Aiko"}


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", json={"email": email, "password": password})


def test_sign_up_returns_a_working_token(app):
    user = sign_up(app, displayName="  Aiko \n Sato ")
    assert user.get("/me").json["displayName"] == "Aiko Sato"


@pytest.mark.parametrize("typed_email", [" Aiko@Example.COM ", "ａｉｋｏ＠example.com"])
def test_sign_in_normalizes_the_email(client, typed_email):
    client.post("/auth/signup", json=SIGN_UP)
    assert sign_in(client, typed_email).status_code == 200


def test_sign_up_refuses_a_taken_email(client):
    client.post("/auth/signup", json=SIGN_UP)
    response = client.post("/auth/signup", json=SIGN_UP | {"email": "AIKO@example.com"})
    assert (response.status_code, response.json["code"]) == (409, "emailTaken")


@pytest.mark.parametrize(
    ("field", "value"),
    [("email", "aiko"), ("password", "short"), ("displayName", " "), ("displayName", "a\0b")],
)
def test_sign_up_names_the_invalid_field(client, field, value):
    response = client.post("/auth/signup", json=SIGN_UP | {field: value})
    assert (response.status_code, list(response.json["fields"])) == (422, [field])


@pytest.mark.parametrize("body", [b"{", b"[]", b"\xff"])
def test_malformed_body_is_invalid_input(client, body):
    response = client.post("/auth/signup", data=body, content_type="application/json")
    assert (response.status_code, response.json["code"]) == (422, "invalidInput")


def test_oversized_body_is_refused(client):
    response = client.post("/auth/signup", json=SIGN_UP | {"displayName": "a" * 100_000})
    assert (response.status_code, response.json["code"]) == (413, "payloadTooLarge")


def test_sign_in_answers_alike_for_known_and_unknown_emails(client, user):
    known = sign_in(client, user.email, "incorrect")
    unknown = sign_in(client, "nobody@example.com", "incorrect")
    assert (known.status_code, known.json) == (401, unknown.json)


def test_sign_in_is_rate_limited_per_email(client, user):
    statuses = [sign_in(client, user.email, "incorrect").status_code for _ in range(11)]
    assert statuses == [401] * 10 + [429]


@pytest.mark.parametrize("token", ["", "garbage", "a.b.c"])
def test_malformed_token_gives_401(client, token):
    response = client.get("/me", headers={"Authorization": f"Bearer {token}"})
    assert (response.status_code, response.json["code"]) == (401, "unauthorized")


def test_token_expires_after_90_days(user, clock):
    clock.advance(days=90)
    assert user.get("/me").status_code == 401


def test_renewal_extends_the_session(app, user, clock):
    clock.advance(days=89)
    renewed = ApiUser(app, user.post("/auth/refresh").json)
    clock.advance(days=89)
    assert renewed.get("/me").status_code == 200


def test_sign_out_revokes_only_its_own_session(app, client, user):
    other_phone = ApiUser(app, sign_in(client, user.email).json)
    user.post("/auth/logout")
    assert (user.get("/me").status_code, other_phone.get("/me").status_code) == (401, 200)


def test_sign_out_closes_the_socket(user):
    socket = user.open_socket()
    user.post("/auth/logout")
    assert not socket.is_connected()


@pytest.mark.parametrize("auth", [None, {}, {"token": "garbage"}, {"token": 1}])
def test_socket_refuses_invalid_credentials(app, auth):
    assert not socketio.test_client(app, auth=auth).is_connected()
