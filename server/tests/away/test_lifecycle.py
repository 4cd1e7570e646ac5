import pytest

from tests.support.control import (
    cancel_away_period,
    complete_latest_command,
    get_away_period,
    list_command_types,
    refuse_latest_command,
    save_away_period,
)


@pytest.fixture
def stopping_period(household):
    save_away_period(household, "2027-01-11", "2027-01-15")


@pytest.fixture
def stopped_period(household, stopping_period, run_jobs):
    complete_latest_command(household, heatingState="stoppedAway")
    run_jobs()


def get_state(household):
    return get_away_period(household)["state"]


def test_stop_is_sent_at_0700_with_the_return_date(household, run_jobs_at):
    save_away_period(household)
    run_jobs_at("2027-01-12 06:59")
    assert household.adapter.take_commands() == []
    run_jobs_at("2027-01-12 07:00")
    (command,) = household.adapter.take_commands()
    assert command["params"] == {"start": "2027-01-12", "end": "2027-01-15"}


def test_stop_for_today_is_sent_at_once_in_the_name_of_its_user(household, stopping_period):
    (command,) = household.list_commands()
    assert (command["origin"], command["userId"]) == ("away", household.owner.id)


def test_period_is_stopped_once_the_status_confirms(household, stopped_period):
    assert get_state(household) == "stopped"


def test_acknowledged_stop_fails_if_the_heater_keeps_heating(
    household, stopping_period, run_jobs_at
):
    complete_latest_command(household, heatingState="heating")
    run_jobs_at("2027-01-11 12:01")
    period = get_away_period(household)
    assert (period["state"], period["command"]["failReason"]) == ("stopFailed", "notConfirmed")


def test_retry_sends_a_failed_stop_again(household, stopping_period, run_jobs):
    refuse_latest_command(household, "refused")
    run_jobs()
    response = household.owner.post(f"{household.path}/away-period/retry")
    assert response.json["period"]["state"] == "stopping"
    assert list_command_types(household) == ["awayStop", "awayStop"]


def test_unanswered_stop_fails_after_3_attempts(household, stopping_period, run_jobs_at):
    for minute in range(1, 6):
        run_jobs_at(f"2027-01-11 12:0{minute}")
    assert (get_state(household), list_command_types(household)) == ("stopFailed", ["awayStop"] * 3)


def test_stop_that_meets_an_offline_heater_is_sent_on_reconnection(household, run_jobs_at):
    save_away_period(household)
    household.adapter.disconnect()
    run_jobs_at("2027-01-12 07:00")
    assert (get_state(household), household.list_commands()) == ("stopping", [])
    household.adapter.connect()
    run_jobs_at("2027-01-12 09:00")
    assert list_command_types(household) == ["awayStop"]


def test_reconnection_during_a_stop_creates_no_command(household, stopped_period, run_jobs_at):
    household.adapter.disconnect()
    household.adapter.connect()
    run_jobs_at("2027-01-12 09:00")
    assert list_command_types(household) == ["awayStop"]


def test_restart_at_the_wall_panel_is_not_overridden(household, stopped_period, run_jobs_at):
    run_jobs_at("2027-01-12 09:00", heatingState="idle")
    assert list_command_types(household) == ["awayStop"]


def test_heater_that_resumes_by_itself_gets_no_command(household, stopped_period, run_jobs_at):
    run_jobs_at("2027-01-15 00:00", heatingState="heating")
    assert (get_state(household), list_command_types(household)) == ("resumed", ["awayStop"])


def test_heater_that_stays_stopped_is_told_to_resume(household, stopped_period, run_jobs_at):
    run_jobs_at("2027-01-15 00:00")
    assert list_command_types(household) == ["awayStop", "cancelAway"]


def test_period_ends_after_the_return_date(household, stopped_period, run_jobs_at):
    run_jobs_at("2027-01-15 23:59", heatingState="idle")
    assert get_state(household) == "resumed"
    run_jobs_at("2027-01-16 00:00")
    assert get_away_period(household) is None


def test_period_that_passed_during_an_outage_sends_nothing(household, run_jobs_at):
    save_away_period(household)
    run_jobs_at("2027-01-16 12:00")
    assert (get_away_period(household), household.list_commands()) == (None, [])


def test_cancelling_a_scheduled_period_sends_nothing(household, run_jobs_at):
    save_away_period(household)
    assert cancel_away_period(household).json["period"] is None
    run_jobs_at("2027-01-12 07:00")
    assert household.list_commands() == []


def test_cancelled_period_lasts_until_the_heater_resumes(household, stopped_period, run_jobs):
    assert cancel_away_period(household).json["period"]["state"] == "resuming"
    complete_latest_command(household, heatingState="idle")
    run_jobs()
    assert get_away_period(household) is None


def test_cancel_that_meets_an_offline_heater_is_sent_on_reconnection(
    household, stopped_period, run_jobs_at
):
    household.adapter.disconnect()
    assert cancel_away_period(household).json["period"]["state"] == "resuming"
    household.adapter.connect()
    run_jobs_at("2027-01-12 09:00")
    assert list_command_types(household) == ["awayStop", "cancelAway"]


def test_cancel_waits_for_a_stop_in_flight(household, stopping_period, run_jobs):
    cancel_away_period(household)
    complete_latest_command(household, heatingState="stoppedAway")
    run_jobs()
    assert list_command_types(household) == ["awayStop", "cancelAway"]


@pytest.fixture
def unconfirmed_period(household, stopping_period, run_jobs_at):
    complete_latest_command(household, heatingState="heating")
    run_jobs_at("2027-01-11 12:01")


def test_cancel_revokes_an_unconfirmed_stop_although_the_heater_is_heating(
    household, unconfirmed_period, run_jobs
):
    cancel_away_period(household)
    complete_latest_command(household, heatingState="heating")
    run_jobs()
    assert list_command_types(household) == ["awayStop", "cancelAway"]
    assert get_away_period(household) is None


def test_cancel_revokes_an_unconfirmed_stop_on_reconnection(
    household, unconfirmed_period, run_jobs_at
):
    household.adapter.disconnect()
    cancel_away_period(household)
    household.adapter.connect()
    run_jobs_at("2027-01-11 12:05", heatingState="heating")
    assert list_command_types(household) == ["awayStop", "cancelAway"]


def test_refused_resume_fails_until_the_wall_panel_resumes(household, stopped_period, run_jobs_at):
    cancel_away_period(household)
    refuse_latest_command(household, "refused")
    run_jobs_at("2027-01-11 12:01")
    assert get_state(household) == "resumeFailed"
    run_jobs_at("2027-01-11 12:02", heatingState="idle")
    assert get_away_period(household) is None


def test_unlinking_resumes_a_stopped_heater(household, stopped_period):
    household.adapter.take_commands()
    assert household.owner.delete(household.path).status_code == 204
    assert [command["type"] for command in household.adapter.take_commands()] == ["cancelAway"]
