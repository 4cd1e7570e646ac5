from uuid import uuid4

import pytest

from dev.simulator.profiles import LIMITED_DEVICE
from hotwell.scheduler import run_all_jobs
from hotwell.watch_over import jobs
from tests.support.households import create_household, run_concurrently
from tests.support.push import list_pushes
from tests.support.usage import add_away_period, create_draw, move_clock

UNKNOWN_TITLE = "Heater offline — status unknown"


def list_checks(household):
    return household.owner.get(f"{household.path}/watch-setting").json["checks"]


def send_draw(household, clock, started_at, **fields):
    move_clock(clock, started_at)
    assert not household.adapter.send("draw", create_draw(started_at) | fields)


def test_acceptance_check_10_no_use_is_reported_at_the_watch_time(household, watcher, run_jobs_at):
    assert run_jobs_at("2027-01-11 19:59:59") == []
    (push,) = run_jobs_at("2027-01-11 20:00")
    assert (str(push.user_id), push.title) == (watcher.id, "No hot water used today")
    assert push.route == f"Usage?date=2027-01-11&heaterId={household.heater_id}"
    assert run_jobs_at("2027-01-11 20:01") == []


def test_use_just_before_the_previous_check_does_not_count(household, clock, watcher, run_jobs_at):
    send_draw(household, clock, "2027-01-11 19:59:59")
    assert run_jobs_at("2027-01-11 20:00")[0].title == "Hot water used"
    (push,) = run_jobs_at("2027-01-12 20:00")
    assert push.title == "No hot water used today"
    assert push.body == "Maple Street: Last used at 19:59 yesterday."


def test_use_just_after_the_previous_check_counts(household, clock, watcher, run_jobs_at):
    send_draw(household, clock, "2027-01-11 20:00:01")
    assert run_jobs_at("2027-01-11 20:00:04")[0].title == "No hot water used today"
    assert run_jobs_at("2027-01-12 20:00")[0].title == "Hot water used"


@pytest.mark.parametrize(
    ("started_at", "expected_result"),
    [("2027-01-11 19:59", "notUsed"), ("2027-01-11 20:01", "used")],
)
def test_first_check_after_a_pause_covers_24_hours(
    household, clock, watcher, save_setting, run_jobs_at, started_at, expected_result
):
    save_setting([watcher], time="13:00")
    run_jobs_at("2027-01-11 13:00")
    save_setting([watcher], enabled=False)
    send_draw(household, clock, started_at)
    move_clock(clock, "2027-01-12 12:00")
    save_setting([watcher])
    run_jobs_at("2027-01-12 20:00")
    assert list_checks(household)[0]["result"] == expected_result


@pytest.mark.parametrize("fields", [{"volumeL": 0}, {"kind": "bath"}])
def test_draw_of_0_litres_or_wall_panel_bath_is_use(household, clock, watcher, run_jobs_at, fields):
    send_draw(household, clock, "2027-01-11 18:20", **fields)
    (push,) = run_jobs_at("2027-01-11 20:00")
    assert (push.title, push.body) == ("Hot water used", "Maple Street: Last used at 18:20 today.")


def test_remote_bath_alone_is_named(household, clock, watcher, run_jobs_at):
    send_draw(household, clock, "2027-01-11 18:20", kind="bath", commandId=str(uuid4()))
    (push,) = run_jobs_at("2027-01-11 20:00")
    assert push.title == "Hot water used: remote bath only"
    assert "18:20 today" in push.body


def test_remote_bath_with_a_tap_is_use(household, clock, watcher, run_jobs_at):
    send_draw(household, clock, "2027-01-11 13:00")
    send_draw(household, clock, "2027-01-11 18:20", kind="bath", commandId=str(uuid4()))
    assert run_jobs_at("2027-01-11 20:00")[0].title == "Hot water used"


def start_filling(household, clock, started_at):
    move_clock(clock, started_at)
    household.adapter.report_status(bathState="filling")


def test_wall_panel_bath_that_is_still_filling_is_use(household, clock, watcher, run_jobs_at):
    start_filling(household, clock, "2027-01-11 19:55")
    (push,) = run_jobs_at("2027-01-11 20:00")
    assert (push.title, push.body) == ("Hot water used", "Maple Street: Last used at 19:55 today.")


def test_remote_bath_that_is_still_filling_is_named(household, clock, watcher, run_jobs_at):
    move_clock(clock, "2027-01-11 19:54:58")
    household.adapter.accept_command(household.send_command().json["id"])
    start_filling(household, clock, "2027-01-11 19:55")
    assert run_jobs_at("2027-01-11 20:00")[0].title == "Hot water used: remote bath only"


def test_bath_that_fills_across_a_check_counts_once(household, clock, watcher, run_jobs_at):
    start_filling(household, clock, "2027-01-11 19:55")
    run_jobs_at("2027-01-11 20:00")
    move_clock(clock, "2027-01-11 20:10")
    household.adapter.report_status(bathState="keepingWarm")
    household.adapter.send("draw", create_draw("2027-01-11 19:55", kind="bath"))
    assert run_jobs_at("2027-01-12 20:00")[0].title == "No hot water used today"


def test_late_check_ignores_a_fill_that_began_after_it(household, clock, watcher, run_jobs_at):
    start_filling(household, clock, "2027-01-11 20:15")
    assert run_jobs_at("2027-01-11 20:16")[0].title == "No hot water used today"


def test_heater_without_power_is_unknown_even_after_use(household, clock, watcher, run_jobs_at):
    send_draw(household, clock, "2027-01-11 13:00")
    household.adapter.report_status(isHeaterResponding=False)
    (push,) = run_jobs_at("2027-01-11 20:00")
    assert push.title == UNKNOWN_TITLE
    assert "13:00 today" in push.body


def test_silent_heater_is_unknown_before_it_is_marked_offline(app, household, clock, watcher):
    move_clock(clock, "2027-01-11 20:00")
    with app.app_context():
        jobs.run_due_checks(clock.now)
    assert list_checks(household)[0]["result"] == "offline"


@pytest.mark.parametrize(
    ("outage_seconds", "expected_title"), [(150, "No hot water used today"), (151, UNKNOWN_TITLE)]
)
def test_no_use_with_a_gap_is_unknown(
    household, clock, watcher, run_jobs_at, outage_seconds, expected_title
):
    household.adapter.disconnect()
    clock.advance(seconds=outage_seconds)
    household.adapter.connect()
    household.adapter.report_status()
    assert run_jobs_at("2027-01-11 20:00")[0].title == expected_title


def test_heater_without_a_meter_or_a_tank_reading_is_unknown(household, watcher, run_jobs_at):
    household.adapter.send("deviceInfo", LIMITED_DEVICE.model_dump(mode="json"))
    household.adapter.report_status(tankRemainingL=None)
    assert run_jobs_at("2027-01-11 20:00")[0].title == UNKNOWN_TITLE


def test_body_says_that_the_household_is_away(household, watcher, run_jobs_at):
    add_away_period(household, "2027-01-11", "2027-01-13")
    assert "marked as away" in run_jobs_at("2027-01-11 20:00")[0].body


def test_missed_checks_are_sent_late_with_their_times(household, clock, watcher, run_jobs_at):
    send_draw(household, clock, "2027-01-12 07:00")
    pushes = run_jobs_at("2027-01-12 23:00")
    assert {(push.title, push.body.split(".")[0]) for push in pushes} == {
        (
            "No hot water used today",
            "Maple Street: This is the check for 20:00 yesterday, sent late",
        ),
        ("Hot water used", "Maple Street: This is the check for 20:00 today, sent late"),
    }


def test_report_is_in_the_language_of_the_recipient(watcher, run_jobs_at):
    watcher.patch("/me", {"language": "ja"})
    assert run_jobs_at("2027-01-11 20:00")[0].title == "今日はお湯の使用がありません"


def test_concurrent_jobs_send_one_report(app, household, clock, fakes, watcher):
    move_clock(clock, "2027-01-11 20:00")
    household.adapter.report_status()
    run_concurrently(lambda _: run_all_jobs(app), 3)
    run_all_jobs(app)
    assert [push.title for push in list_pushes(fakes, watcher)] == ["No hot water used today"]


def test_failing_check_blocks_no_other_and_is_retried(
    app, household, watcher, run_jobs_at, monkeypatch
):
    other = create_household(app)
    setting = {"enabled": True, "time": "19:00", "recipients": [other.owner.id]}
    other.owner.put(f"{other.path}/watch-setting", setting)
    decide_result = jobs.decide_result

    def fail_for_other(evidence, heater, status):
        if str(heater.id) == other.heater_id:
            raise RuntimeError("injected failure")
        return decide_result(evidence, heater, status)

    with monkeypatch.context() as patch:
        patch.setattr(jobs, "decide_result", fail_for_other)
        run_jobs_at("2027-01-11 20:00")
    assert (len(list_checks(household)), len(list_checks(other))) == (1, 0)
    run_jobs_at("2027-01-11 20:01")
    assert len(list_checks(other)) == 1
