import pytest

from tests.support.households import FILL_BATH, create_household, take_events
from tests.support.push import list_pushes, register_push_token

HOME = {"homeLat": 35.6, "homeLon": 139.7}


def set_controls(user, household, are_controls_enabled):
    return user.put(f"{household.path}/membership", {"areControlsEnabled": are_controls_enabled})


def test_members_are_listed_with_the_owner_first(household):
    watcher = household.add_member("watcher", False)
    items = watcher.get(f"{household.path}/members").json["items"]
    assert [(item["role"], item["canOperate"]) for item in items] == [
        ("owner", True),
        ("watcher", False),
    ]


def test_acceptance_check_12_watcher_without_operation_cannot_send_a_command(household):
    watcher = household.add_member("watcher", False)
    assert watcher.post(f"{household.path}/commands", FILL_BATH).status_code == 403
    assert household.adapter.take_commands() == []


def test_owner_grants_a_watcher_operation(household):
    watcher = household.add_member("watcher", False)
    access = {"role": "watcher", "isOperationGranted": True}
    household.owner.put(f"{household.path}/members/{watcher.id}", access)
    assert watcher.post(f"{household.path}/commands", FILL_BATH).status_code == 201


def test_watcher_turns_their_controls_off_and_on(household):
    watcher = household.add_member("watcher", True)
    set_controls(watcher, household, False)
    assert watcher.post(f"{household.path}/commands", FILL_BATH).status_code == 403
    assert set_controls(watcher, household, True).json["canOperate"] is True


def test_watcher_cannot_turn_on_controls_that_were_not_granted(household):
    watcher = household.add_member("watcher", False)
    assert set_controls(watcher, household, True).status_code == 403


def test_member_has_no_controls_switch(household):
    assert set_controls(household.add_member(), household, False).json["code"] == "notWatcher"


def test_watcher_who_becomes_a_member_gets_the_controls_back(household):
    watcher = household.add_member("watcher", True)
    set_controls(watcher, household, False)
    household.owner.put(f"{household.path}/members/{watcher.id}", {"role": "member"})
    assert watcher.get(household.path).json["canOperate"] is True


@pytest.mark.parametrize(("is_operation_granted", "expected"), [(True, 35.6), (False, None)])
def test_watcher_sees_the_home_location_only_with_operation(app, is_operation_granted, expected):
    household = create_household(app, **HOME)
    watcher = household.add_member("watcher", is_operation_granted)
    assert watcher.get(household.path).json["homeLat"] == expected


@pytest.mark.parametrize("fields", [HOME, {"tankCapacityL": 370}])
def test_member_cannot_change_the_owners_settings(household, fields):
    assert household.add_member().patch(household.path, fields).status_code == 403


def test_owner_cannot_leave(household):
    response = household.owner.delete(f"{household.path}/membership")
    assert response.json["code"] == "ownerMembershipFixed"


def test_member_who_leaves_loses_the_heater(household):
    member = household.add_member()
    member.delete(f"{household.path}/membership")
    assert member.get("/heaters").json["items"] == []


def test_removed_member_receives_no_event_after_reconnecting(household):
    member = household.add_member()
    household.owner.delete(f"{household.path}/members/{member.id}")
    socket = member.open_socket()
    household.adapter.report_status()
    assert socket.get_received() == []


def test_new_display_name_reaches_the_household(household):
    socket = household.owner.open_socket()
    household.add_member().patch("/me", {"displayName": "Ken"})
    assert [change["resource"] for change in take_events(socket, "changed")] == ["members"]


def test_removed_member_gets_no_notification_that_was_queued(household, fakes, run_jobs):
    member = household.add_member()
    for user in (household.owner, member):
        register_push_token(user)
    household.adapter.report_status(errorCode="H54")
    household.owner.delete(f"{household.path}/members/{member.id}")
    run_jobs()
    assert [str(push.user_id) for push in list_pushes(fakes)] == [household.owner.id]
