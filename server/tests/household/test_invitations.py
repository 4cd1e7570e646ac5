import pytest

from hotwell.outbox.errors import PermanentDeliveryError
from tests.support.households import create_household, run_concurrently, sign_up, take_events
from tests.support.push import list_pushes, register_push_token


@pytest.fixture
def invitation_path(household, invite):
    return f"{household.path}/invitations/{invite().json['id']}"


@pytest.fixture
def code(invitation_path, take_mailed_code):
    return take_mailed_code()


def accept_code(user, code):
    return user.post("/invitations/accept", {"code": code})


def list_states(household):
    items = household.owner.get(f"{household.path}/invitations").json["items"]
    return [item["state"] for item in items]


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({"role": "member"}, ("member", True)),
        ({"role": "watcher"}, ("watcher", False)),
        ({"role": "watcher", "isOperationGranted": True}, ("watcher", True)),
    ],
)
def test_code_grants_the_invited_access(invite, invitee, take_mailed_code, fields, expected):
    invite(**fields)
    accept_code(invitee, take_mailed_code())
    (heater,) = invitee.get("/heaters").json["items"]
    assert (heater["role"], heater["canOperate"]) == expected


def test_someone_without_an_account_joins_after_signing_up(app, invite, take_mailed_code):
    invite(email=" New.Person@Example.com ")
    assert accept_code(sign_up(app), take_mailed_code()).json["name"] == "Maple Street"


def test_matching_address_alone_grants_nothing(household, invitee, code):
    assert invitee.get(household.path).status_code == 404


def test_code_is_accepted_as_people_type_it(invitee, code):
    full_width = "".join(chr(ord(character) + 0xFEE0) for character in code.lower())
    assert accept_code(invitee, f" {full_width} ").status_code == 200


def test_new_member_receives_events_after_reconnecting(household, invitee, code):
    earlier_socket = invitee.open_socket()
    accept_code(invitee, code)
    socket = invitee.open_socket()
    household.adapter.report_status()
    assert (earlier_socket.is_connected(), len(take_events(socket, "status"))) == (False, 1)


def test_accepted_invitation_leaves_the_pending_list(household, invitee, code):
    accept_code(invitee, code)
    assert list_states(household) == []


@pytest.mark.parametrize("email", ["", "ken", "ken@", "a@example.com\nBcc: b@example.com"])
def test_malformed_address_is_refused(invite, email):
    assert "email" in invite(email=email).json["fields"]


def test_owner_role_cannot_be_offered(invite):
    assert "role" in invite(role="owner").json["fields"]


def test_existing_member_cannot_be_invited(household, invite):
    assert invite(email=household.add_member().email.upper()).json["code"] == "alreadyMember"


def test_existing_member_does_not_use_up_a_code(household, invitee, code):
    assert accept_code(household.owner, code).json["code"] == "alreadyJoined"
    assert accept_code(invitee, code).status_code == 200


def test_wrong_code_is_named(invitee, code):
    assert accept_code(invitee, "AAAA-AAAA-AAAA").json["code"] == "invitationUnknown"


def test_used_code_is_named(user, invitee, code):
    accept_code(invitee, code)
    assert accept_code(user, code).json["code"] == "invitationUsed"


def test_repeated_acceptance_reports_the_membership(invitee, code):
    accept_code(invitee, code)
    assert accept_code(invitee, code).json["code"] == "alreadyJoined"


def test_code_expires_after_7_days(household, invitee, code, clock):
    clock.advance(days=7)
    assert accept_code(invitee, code).json["code"] == "invitationExpired"
    assert list_states(household) == ["expired"]


def test_concurrent_acceptances_admit_one_user(app, code):
    users = [sign_up(app) for _ in range(4)]
    statuses = run_concurrently(lambda index: accept_code(users[index], code).status_code, 4)
    assert sorted(statuses) == [200, 422, 422, 422]


def test_attempts_are_limited(invitee, code):
    for _ in range(10):
        accept_code(invitee, "AAAA-AAAA-AAAA")
    assert accept_code(invitee, code).status_code == 429


def test_resending_replaces_the_code(household, invitee, invitation_path, code, take_mailed_code):
    household.owner.post(f"{invitation_path}/resend")
    assert accept_code(invitee, code).json["code"] == "invitationUnknown"
    assert accept_code(invitee, take_mailed_code()).status_code == 200


def test_inviting_again_replaces_the_invitation(household, invite, code):
    invite(role="watcher")
    items = household.owner.get(f"{household.path}/invitations").json["items"]
    assert [item["role"] for item in items] == ["watcher"]


def test_revoked_code_is_refused(household, invitee, invitation_path, code):
    household.owner.delete(invitation_path)
    assert accept_code(invitee, code).json["code"] == "invitationUnknown"


def test_revoking_cancels_unsent_mail(household, invitation_path, fakes, run_jobs):
    household.owner.delete(invitation_path)
    run_jobs()
    assert fakes.sent_mail == []


def test_another_owner_cannot_revoke_the_invitation(app, household, invitation_path):
    other = create_household(app)
    path = invitation_path.replace(household.path, other.path)
    assert other.owner.delete(path).status_code == 404


def test_state_follows_the_delivery(household, invitation_path, run_jobs):
    assert list_states(household) == ["sending"]
    run_jobs()
    assert list_states(household) == ["sent"]


def test_refused_mail_is_shown_as_undeliverable(household, invitation_path, fakes, run_jobs):
    fakes.mail_error = PermanentDeliveryError("The recipient was refused with status=550")
    run_jobs()
    assert list_states(household) == ["undeliverable"]


def test_owner_is_told_who_joined(household, invitee, code, fakes, run_jobs):
    register_push_token(household.owner)
    accept_code(invitee, code)
    run_jobs()
    assert [push.title for push in list_pushes(fakes)] == ["Ken joined your household"]
