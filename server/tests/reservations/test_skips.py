import pytest

from tests.support.control import (
    add_reservation,
    cancel_away_period,
    complete_latest_command,
    list_command_types,
    list_reservations,
    refuse_latest_command,
    save_away_period,
)
from tests.support.push import list_pushes, register_push_token


@pytest.fixture(autouse=True)
def registered_phone(household):
    register_push_token(household.owner)


@pytest.fixture
def list_skip_pushes(fakes):
    return lambda: [push for push in list_pushes(fakes) if push.route.startswith("Reservations")]


def get_skip_reason(household):
    return list_reservations(household)[0]["lastSkip"]["reason"]


@pytest.mark.parametrize(
    ("status", "expected_reason"),
    [
        ({"bathState": "keepingWarm"}, "bathInUse"),
        ({"bathState": "filling"}, "bathInUse"),
        ({"bathState": None}, "bathStateUnknown"),
        ({"bathState": "error"}, "heaterFault"),
        ({"tankRemainingL": 59}, "notEnoughHotWater"),
        ({"heatingState": "stoppedAway"}, "away"),
    ],
)
def test_status_skips_the_run(household, run_jobs_at, status, expected_reason):
    add_reservation(household)
    run_jobs_at("2027-01-11 20:45", **status)
    assert (get_skip_reason(household), household.list_commands()) == (expected_reason, [])


def test_household_is_told_the_reason_once(household, run_jobs_at, list_skip_pushes):
    add_reservation(household)
    run_jobs_at("2027-01-11 20:45", tankRemainingL=40)
    run_jobs_at("2027-01-11 20:46")
    assert [(push.title, push.body) for push in list_skip_pushes()] == [
        ("21:00 bath skipped", "Maple Street: There was not enough hot water.")
    ]


def test_notification_is_in_the_language_of_its_user(household, run_jobs_at, list_skip_pushes):
    household.owner.patch("/me", {"language": "ja"})
    add_reservation(household)
    run_jobs_at("2027-01-11 20:45", tankRemainingL=40)
    assert list_skip_pushes()[0].body == "Maple Street：お湯が足りませんでした。"


def test_heater_that_stays_offline_skips_the_run(household, run_jobs_at):
    add_reservation(household)
    household.adapter.disconnect()
    run_jobs_at("2027-01-11 21:15")
    assert list_reservations(household)[0]["lastSkip"] is None
    run_jobs_at("2027-01-11 21:16")
    assert get_skip_reason(household) == "heaterOffline"


def test_run_more_than_15_minutes_late_is_skipped(household, run_jobs_at):
    add_reservation(household)
    run_jobs_at("2027-01-11 21:15:01")
    assert (get_skip_reason(household), household.list_commands()) == ("tooLate", [])


def test_second_reservation_for_the_same_time_is_skipped(household, run_jobs_at):
    add_reservation(household)
    add_reservation(household)
    run_jobs_at("2027-01-11 20:45")
    assert list_reservations(household)[1]["lastSkip"]["reason"] == "bathInUse"


def test_refusal_by_the_heater_is_reported(household, run_jobs_at):
    add_reservation(household)
    run_jobs_at("2027-01-11 20:45")
    refuse_latest_command(household, "valueRejected")
    assert get_skip_reason(household) == "refused"


def test_expired_fill_is_reported_as_unconfirmed(household, run_jobs_at, list_skip_pushes):
    add_reservation(household)
    run_jobs_at("2027-01-11 20:45")
    run_jobs_at("2027-01-11 20:46")
    assert [push.title for push in list_skip_pushes()] == ["21:00 bath not confirmed"]


def test_confirmed_fill_reports_no_skip(household, run_jobs_at, list_skip_pushes):
    add_reservation(household)
    run_jobs_at("2027-01-11 20:45")
    complete_latest_command(household, bathState="filling")
    run_jobs_at("2027-01-11 20:50")
    assert (list_reservations(household)[0]["lastSkip"], list_skip_pushes()) == (None, [])


def test_daily_reservation_pauses_silently_through_the_return_date(
    household, run_jobs_at, list_skip_pushes
):
    add_reservation(household)
    save_away_period(household, "2027-01-11", "2027-01-13")
    complete_latest_command(household, heatingState="stoppedAway")
    run_jobs_at("2027-01-11 20:45")
    run_jobs_at("2027-01-12 20:45")
    run_jobs_at("2027-01-13 20:45", heatingState="idle")
    assert (list_command_types(household), list_skip_pushes()) == (["awayStop"], [])
    run_jobs_at("2027-01-14 20:45")
    assert list_command_types(household) == ["awayStop", "fillBath"]


def test_paused_reservation_shows_its_first_bath_after_the_return(household):
    add_reservation(household)
    save_away_period(household, "2027-01-11", "2027-01-25")
    (reservation,) = list_reservations(household)
    assert (reservation["isPaused"], reservation["nextReadyAt"]) == (True, "2027-01-26T12:00:00Z")


def test_cancelling_away_resumes_the_same_evening(household, run_jobs_at):
    add_reservation(household)
    save_away_period(household, "2027-01-11", "2027-01-13")
    complete_latest_command(household, heatingState="stoppedAway")
    cancel_away_period(household)
    complete_latest_command(household, heatingState="idle")
    run_jobs_at("2027-01-11 20:45")
    assert list_command_types(household) == ["awayStop", "cancelAway", "fillBath"]


def test_one_time_reservation_inside_away_is_skipped_and_disabled(household, run_jobs_at):
    add_reservation(household, repeatDaily=False)
    save_away_period(household, "2027-01-11", "2027-01-13")
    run_jobs_at("2027-01-11 20:45")
    assert (get_skip_reason(household), list_reservations(household)[0]["enabled"]) == (
        "away",
        False,
    )
