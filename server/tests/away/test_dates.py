from datetime import date, datetime

import pytest

from dev.simulator.profiles import LIMITED_DEVICE
from hotwell.away.queries import list_away_dates
from hotwell.database import db
from hotwell.heaters.models import Heater
from tests.support.control import (
    cancel_away_period,
    get_away_period,
    parse_local_time,
    save_away_period,
)
from tests.support.households import create_household, run_concurrently


def list_away_days(app, household):
    with app.app_context():
        heater = db.session.get(Heater, household.heater_id)
        dates = list_away_dates(heater, date(2027, 1, 1), date(2027, 1, 31))
    return sorted(item.day for item in dates)


@pytest.mark.parametrize(
    ("start", "end", "expected_code"),
    [
        ("2027-01-10", "2027-01-12", "awayStartInPast"),
        ("0001-01-01", "0001-01-02", "awayStartInPast"),
        ("9999-12-31", "9999-12-31", "awayStartTooLate"),
        ("2027-01-13", "2027-01-12", "awayEndBeforeStart"),
        ("2027-02-01", "2027-02-16", "awayTooLong"),
        ("2027-02-01", "2027-02-20", "awayTooLong"),
        ("2027-02-30", "2027-03-01", "invalidInput"),
    ],
)
def test_invalid_dates_are_refused(household, start, end, expected_code):
    response = save_away_period(household, start, end)
    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert get_away_period(household) is None


def test_14_days_are_accepted(household):
    assert save_away_period(household, "2027-02-01", "2027-02-15").status_code == 200


def test_today_is_the_date_in_the_time_zone_of_the_heater(app):
    household = create_household(app, timezone="America/Los_Angeles")
    assert save_away_period(household, "2027-01-10", "2027-01-12").status_code == 200


@pytest.mark.parametrize(
    ("end", "expected_resume_time"),
    [("2027-01-15", "2027-01-15 00:00"), ("2027-01-12", "2027-01-13 00:00")],
)
def test_heating_resumes_at_midnight(household, end, expected_resume_time):
    resumes_at = save_away_period(household, "2027-01-12", end).json["period"]["resumesAt"]
    assert datetime.fromisoformat(resumes_at) == parse_local_time(expected_resume_time)


def test_scheduled_period_can_be_changed(app, household):
    save_away_period(household)
    save_away_period(household, "2027-01-20", "2027-01-21")
    assert list_away_days(app, household) == [20, 21]


def test_started_period_cannot_be_changed(household):
    save_away_period(household, "2027-01-11", "2027-01-15")
    assert save_away_period(household).json["code"] == "awayAlreadyStarted"


def test_concurrent_saves_send_one_stop(household):
    run_concurrently(lambda _: save_away_period(household, "2027-01-11", "2027-01-15"), 5)
    assert len(household.list_commands()) == 1


def test_heater_without_away_stop_refuses_a_period(app):
    household = create_household(app, LIMITED_DEVICE.model_copy(update={"capabilities": []}))
    assert save_away_period(household).json["code"] == "notSupported"


def test_cancelled_period_keeps_only_the_days_that_had_passed(app, household, run_jobs_at):
    save_away_period(household, "2027-01-12", "2027-01-20")
    run_jobs_at("2027-01-14 12:00")
    cancel_away_period(household)
    assert list_away_days(app, household) == [12, 13]


def test_time_zone_change_moves_the_stop(household, run_jobs_at):
    save_away_period(household)
    household.owner.patch(household.path, {"timezone": "Australia/Brisbane"})
    run_jobs_at("2027-01-12 05:59")
    assert get_away_period(household)["state"] == "scheduled"
    run_jobs_at("2027-01-12 06:00")
    assert get_away_period(household)["state"] == "stopping"
