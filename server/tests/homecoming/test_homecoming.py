import pytest

from tests.support.households import (
    ScriptedAdapter,
    create_household,
    run_concurrently,
    take_events,
)
from tests.support.push import list_pushes, mute_notifications, register_push_token

HOME = {"homeLat": 35.6, "homeLon": 139.7}
ENABLED = {"enabled": True, "radiusM": 1000}


@pytest.fixture
def household(app):
    household = create_household(app, **HOME)
    register_push_token(household.owner)
    return household


@pytest.fixture
def save_setting(household):
    return lambda **changes: household.owner.put(f"{household.path}/geo-setting", ENABLED | changes)


@pytest.fixture
def report_entry(household, save_setting):
    save_setting()
    return lambda: household.owner.post(f"{household.path}/geofence-entries").json["isTriggered"]


def test_homecoming_is_off_by_default(household):
    setting = household.owner.get(f"{household.path}/geo-setting").json
    assert (setting["enabled"], setting["radiusM"]) == (False, 1000)


def test_each_member_has_their_own_setting(household, save_setting):
    save_setting()
    assert household.add_member().get(f"{household.path}/geo-setting").json["enabled"] is False


@pytest.mark.parametrize("radius_m", [300, 10_000])
def test_radius_at_a_limit_is_saved(radius_m, save_setting):
    save_setting()
    assert save_setting(radiusM=radius_m).json["radiusM"] == radius_m


@pytest.mark.parametrize("radius_m", [299, 10_001, 10**30, 500.5, "far", None])
def test_invalid_radius_is_refused_by_name(radius_m, save_setting):
    response = save_setting(radiusM=radius_m)
    assert (response.status_code, list(response.json["fields"])) == (422, ["radiusM"])


def test_enabling_needs_a_home_location(app):
    household = create_household(app)
    response = household.owner.put(f"{household.path}/geo-setting", ENABLED)
    assert (response.status_code, response.json["code"]) == (409, "homecomingNeedsHome")


def test_entry_notifies_only_the_member_who_arrived(household, report_entry, fakes, run_jobs):
    register_push_token(household.add_member())
    report_entry()
    run_jobs()
    assert [(str(push.user_id), push.route) for push in list_pushes(fakes)] == [
        (household.owner.id, f"Home?fillBath=1&heaterId={household.heater_id}")
    ]


def test_entry_sends_no_event_to_other_members(household, report_entry):
    socket = household.add_member().open_socket()
    report_entry()
    assert take_events(socket, "changed") == []


def test_alert_repeats_only_after_six_hours(report_entry, clock):
    results = [report_entry()]
    clock.advance(hours=6, seconds=-1)
    results.append(report_entry())
    clock.advance(seconds=1)
    assert [*results, report_entry()] == [True, False, True]


def test_concurrent_entries_give_one_alert(report_entry, fakes, run_jobs):
    run_concurrently(lambda _index: report_entry(), 8)
    run_jobs()
    assert len(list_pushes(fakes)) == 1


def test_limit_is_shared_by_the_users_heaters(app, household, report_entry):
    adapter = ScriptedAdapter(app)
    adapter.press_pairing_button()
    path = f"/heaters/{household.owner.link_heater(adapter.id, **HOME).json['id']}"
    household.owner.put(f"{path}/geo-setting", ENABLED)
    report_entry()
    assert household.owner.post(f"{path}/geofence-entries").json == {"isTriggered": False}


def test_saving_the_setting_keeps_the_limit(report_entry, save_setting):
    report_entry()
    save_setting(radiusM=2000)
    assert report_entry() is False


def test_entry_while_off_does_not_consume_the_limit(report_entry, save_setting):
    save_setting(enabled=False)
    first_result = report_entry()
    save_setting()
    assert (first_result, report_entry()) == (False, True)


def test_entry_while_muted_does_not_consume_the_limit(household, report_entry):
    mute_notifications(household.owner, "homecoming")
    assert report_entry() is False
    assert household.owner.get(f"{household.path}/geo-setting").json["lastTriggeredAt"] is None


def test_alert_says_when_the_heater_is_offline(household, report_entry, fakes, run_jobs):
    household.adapter.disconnect()
    report_entry()
    run_jobs()
    assert "is offline" in list_pushes(fakes)[0].body


def test_alert_says_when_the_bath_is_already_on(household, report_entry, fakes, run_jobs):
    household.adapter.report_status(bathState="filling")
    report_entry()
    run_jobs()
    assert "already on" in list_pushes(fakes)[0].body
