import pytest

from hotwell.outbox.errors import PermanentDeliveryError, TemporaryDeliveryError
from tests.support.households import PASSWORD
from tests.support.push import fail_pushes, list_pushes, mute_notifications, register_push_token
from tests.support.usage import move_clock

NO_USE_TITLE = "No hot water used today"


def get_setting(household):
    return household.owner.get(f"{household.path}/watch-setting").json


def list_mail_subjects(fakes, user):
    return [mail.subject for mail in fakes.sent_mail if mail.recipient == user.email]


def test_watch_over_is_off_by_default(household):
    setting = get_setting(household)
    assert (setting["enabled"], setting["time"], setting["recipients"]) == (False, "20:00", [])


def test_empty_recipient_list_is_refused_by_name(save_setting):
    error = save_setting([]).json
    assert (error["code"], list(error["fields"])) == ("recipientsRequired", ["recipients"])


def test_recipient_outside_the_household_is_refused(household, watcher, user, save_setting):
    assert save_setting([household.owner, user]).json["code"] == "recipientNotInHousehold"
    assert get_setting(household)["recipients"] == [watcher.id]


@pytest.mark.parametrize("time", ["24:00", "20:60", "8", ""])
def test_invalid_time_is_refused_by_name(household, save_setting, time):
    assert list(save_setting([household.owner], time=time).json["fields"]) == ["time"]


def test_repeated_recipient_gets_one_report(watcher, save_setting, run_jobs_at):
    save_setting([watcher, watcher])
    assert len(run_jobs_at("2027-01-11 20:00")) == 1


def test_saving_keeps_a_check_that_is_due(clock, watcher, save_setting, run_jobs_at):
    move_clock(clock, "2027-01-11 20:00:02")
    save_setting([watcher], time="07:00")
    assert len(run_jobs_at("2027-01-11 20:00:05")) == 1
    assert len(run_jobs_at("2027-01-12 07:00")) == 1


def test_timezone_change_moves_the_next_check(household, watcher):
    household.owner.patch(household.path, {"timezone": "Europe/London"})
    assert get_setting(household)["nextCheckAt"] == "2027-01-11T20:00:00Z"


def test_recipient_without_push_gets_mail(household, watcher, fakes, save_setting, run_jobs_at):
    setting = save_setting([household.owner, watcher]).json
    run_jobs_at("2027-01-11 20:00")
    assert [member["channel"] for member in setting["members"]] == ["email", "push"]
    assert list_mail_subjects(fakes, household.owner) == [NO_USE_TITLE]
    assert list_mail_subjects(fakes, watcher) == []


def test_recipient_who_muted_the_push_gets_mail(watcher, fakes, run_jobs_at):
    mute_notifications(watcher, "watchOver")
    assert run_jobs_at("2027-01-11 20:00") == []
    assert list_mail_subjects(fakes, watcher) == [NO_USE_TITLE]


@pytest.mark.parametrize(
    "error", [PermanentDeliveryError("refused"), TemporaryDeliveryError("down")]
)
def test_push_that_finally_fails_is_sent_by_mail(watcher, fakes, run_jobs_at, error):
    with fail_pushes(fakes, error):
        for local_time in ("2027-01-11 20:00", "2027-01-12 03:00", "2027-01-12 03:01"):
            run_jobs_at(local_time)
    assert list_mail_subjects(fakes, watcher) == [NO_USE_TITLE]


def test_watcher_adds_and_removes_only_themselves(household, watcher, save_setting):
    save_setting([household.owner])
    path = f"{household.path}/watch-setting/recipients/me"
    assert watcher.put(path, None).json["recipients"] == [household.owner.id, watcher.id]
    assert watcher.delete(path).json["recipients"] == [household.owner.id]


DEPARTURES = {
    "unsubscribes": lambda household, user: user.delete(
        f"{household.path}/watch-setting/recipients/me"
    ),
    "is removed": lambda household, user: household.owner.delete(
        f"{household.path}/members/{user.id}"
    ),
    "deletes the account": lambda _, user: user.request("DELETE", "/me", {"password": PASSWORD}),
}


@pytest.mark.parametrize("departure", DEPARTURES)
def test_owner_is_told_when_the_last_recipient_leaves(
    household, watcher, fakes, run_jobs, departure
):
    assert DEPARTURES[departure](household, watcher).status_code < 300
    run_jobs()
    assert "Nobody gets watch-over now" in list_mail_subjects(fakes, household.owner)
    assert get_setting(household)["recipients"] == []


def test_owner_is_not_told_while_a_recipient_remains(
    household, watcher, fakes, save_setting, run_jobs
):
    register_push_token(household.owner)
    save_setting([household.owner, watcher])
    DEPARTURES["unsubscribes"](household, watcher)
    run_jobs()
    assert list_pushes(fakes) == []


def test_checks_go_on_without_recipients(household, watcher, run_jobs_at):
    DEPARTURES["unsubscribes"](household, watcher)
    run_jobs_at("2027-01-11 20:00")
    assert [check["result"] for check in get_setting(household)["checks"]] == ["notUsed"]


def test_recipient_is_told_when_someone_turns_it_off(watcher, save_setting, run_jobs_at):
    save_setting([watcher], enabled=False)
    assert [push.title for push in run_jobs_at("2027-01-11 12:01")] == ["Watch-over has stopped"]
    assert run_jobs_at("2027-01-11 20:00") == []
