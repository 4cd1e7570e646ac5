from tests.support.households import PASSWORD, ApiUser

CHANGE = {"currentPassword": PASSWORD, "newPassword": "a new password"}


def sign_in(client, user, password):
    return client.post("/auth/login", json={"email": user.email, "password": password})


def test_new_password_replaces_the_old_one(client, user):
    user.put("/me/password", CHANGE)
    statuses = [sign_in(client, user, password).status_code for password in CHANGE.values()]
    assert statuses == [401, 200]


def test_change_revokes_only_the_other_sessions(app, client, user):
    other_phone = ApiUser(app, sign_in(client, user, PASSWORD).json)
    user.put("/me/password", CHANGE)
    assert (user.get("/me").status_code, other_phone.get("/me").status_code) == (200, 401)


def test_incorrect_current_password_changes_nothing(client, user):
    response = user.put("/me/password", CHANGE | {"currentPassword": "incorrect"})
    assert (response.status_code, response.json["code"]) == (422, "incorrectPassword")
    assert sign_in(client, user, PASSWORD).status_code == 200


def test_short_new_password_is_refused(user):
    assert "newPassword" in user.put("/me/password", CHANGE | {"newPassword": "x"}).json["fields"]
