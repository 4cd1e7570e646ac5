import pytest

from tests.support.households import run_concurrently, sign_up
from tests.support.push import list_pushes, mute_notifications, register_push_token

PREFERENCES_PATH = "/me/notification-preferences"


def send_test(user, **changes):
    body = {"userId": user.id, "title": "Test", "body": "It works", "route": "Home"}
    return user.post("/me/notifications", body | changes)


def test_test_notification_reaches_the_latest_token_of_the_session(user, fakes, run_jobs):
    register_push_token(user)
    token = register_push_token(user, "android")
    send_test(user)
    run_jobs()
    assert [(push.token, push.title) for push in list_pushes(fakes)] == [(token, "Test")]


def test_test_notification_for_another_user_is_refused(app, user):
    assert send_test(user, userId=sign_up(app).id).status_code == 403


@pytest.mark.parametrize("title", ["", "a\x00b", "x" * 101])
def test_invalid_title_is_refused_by_name(title, user):
    assert list(send_test(user, title=title).json["fields"]) == ["title"]


@pytest.mark.parametrize("token", ["", "two words", "a/b", "a\n", "x" * 1025])
def test_malformed_token_is_refused_by_name(token, user):
    response = user.post("/me/push-tokens", {"token": token, "platform": "ios"})
    assert list(response.json["fields"]) == ["token"]


def test_token_moves_to_the_next_user_of_the_phone(app, user, fakes, run_jobs):
    register_push_token(sign_up(app), token=register_push_token(user))
    send_test(user)
    run_jobs()
    assert list_pushes(fakes) == []


def test_concurrent_registrations_of_one_token_all_succeed(app):
    users = [sign_up(app) for _ in range(4)]
    body = {"token": "a1b2c3", "platform": "ios"}
    responses = run_concurrently(lambda index: users[index].post("/me/push-tokens", body), 4)
    assert [response.status_code for response in responses] == [204] * 4


def test_deleted_token_receives_nothing(user, fakes, run_jobs):
    register_push_token(user)
    user.delete("/me/push-tokens")
    send_test(user)
    run_jobs()
    assert list_pushes(fakes) == []


def test_every_kind_is_on_by_default(user):
    assert set(user.get(PREFERENCES_PATH).json.values()) == {True}


def test_preferences_are_saved(user):
    mute_notifications(user, "tankLow", "watchOver")
    user.put(PREFERENCES_PATH, user.get(PREFERENCES_PATH).json | {"tankLow": True})
    preferences = user.get(PREFERENCES_PATH).json
    assert [kind for kind, is_enabled in preferences.items() if not is_enabled] == ["watchOver"]
