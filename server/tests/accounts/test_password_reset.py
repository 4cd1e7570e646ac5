import re

import pytest

NEW_PASSWORD = "a new password"


@pytest.fixture
def code(client, user, fakes, run_jobs):
    client.post("/auth/reset", json={"email": user.email})
    run_jobs()
    return re.search(r"\w{4}-\w{4}", fakes.sent_mail[0].text)[0]


@pytest.fixture
def confirm_reset(client, user):
    return lambda code: client.post(
        "/auth/reset/confirm", json={"email": user.email, "code": code, "password": NEW_PASSWORD}
    )


def test_mailed_code_sets_the_password(client, user, code, confirm_reset):
    confirm_reset(f" {code.lower()} ")
    response = client.post("/auth/login", json={"email": user.email, "password": NEW_PASSWORD})
    assert response.status_code == 200


def test_reset_revokes_earlier_sessions(user, code, confirm_reset):
    confirm_reset(code)
    assert user.get("/me").status_code == 401


def test_code_is_single_use(code, confirm_reset):
    confirm_reset(code)
    assert confirm_reset(code).json["code"] == "invalidResetCode"


def test_code_expires_after_30_minutes(code, confirm_reset, clock):
    clock.advance(minutes=30)
    assert confirm_reset(code).json["code"] == "invalidResetCode"


def test_five_incorrect_attempts_invalidate_the_code(code, confirm_reset):
    for _ in range(5):
        confirm_reset("AAAA-AAAA")
    assert confirm_reset(code).json["code"] == "invalidResetCode"


def test_unknown_email_is_accepted_without_mail(client, fakes, run_jobs):
    response = client.post("/auth/reset", json={"email": "nobody@example.com"})
    run_jobs()
    assert (response.status_code, fakes.sent_mail) == (204, [])
