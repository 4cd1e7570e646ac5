from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st
from sqlalchemy import delete

from hotwell.database import db
from hotwell.usage.models import Draw, HeatingRun, UsageDay
from tests.support.households import create_household
from tests.support.usage import get_usage, parse_local_time

# The second of each three days is ordinary, or has a clock change.
PERIODS = [
    ("Asia/Kolkata", "2027-01-12", "2027-01-14", 1440),
    ("Europe/London", "2027-03-27", "2027-03-29", 1380),
    ("America/New_York", "2027-11-06", "2027-11-08", 1500),
    ("Australia/Lord_Howe", "2027-04-03", "2027-04-05", 1470),
    ("America/Santiago", "2027-09-04", "2027-09-06", 1380),
]
START_MINUTES = st.integers(0, 60 * 60)
DRAWS = st.lists(st.tuples(START_MINUTES, st.floats(0, 300)), max_size=5)
RUNS = st.lists(st.tuples(START_MINUTES, st.integers(0, 8 * 60)), max_size=2)


@pytest.fixture(params=PERIODS, ids=lambda period: period[0])
def period(request, app, clock):
    timezone, first, last, day_minutes = request.param
    start = parse_local_time(first, timezone).astimezone(UTC)
    clock.now = start
    household = create_household(app, timezone=timezone)
    clock.advance(days=4)
    return household, start, first, last, day_minutes


def create_reports(start, draws, runs):
    """Each draw and run is reported when it begins, and again when it has ended."""

    def format_offset(minutes):
        return datetime.isoformat(start + timedelta(minutes=minutes))

    reports = []
    for minutes, volume_l in draws:
        draw = {"id": str(uuid4()), "startedAt": format_offset(minutes), "kind": "tap"}
        reports += [("draw", draw | {"volumeL": litres}) for litres in (0, volume_l)]
    for minutes, duration in runs:
        run = {"id": str(uuid4()), "startedAt": format_offset(minutes), "kind": "night"}
        ended_run = run | {"endedAt": format_offset(minutes + duration)}
        reports += [("heatingRun", run), ("heatingRun", ended_run)]
    return reports


def replace_history(app, household, reports):
    with app.app_context():
        for model in (Draw, HeatingRun, UsageDay):
            db.session.execute(delete(model))
        db.session.commit()
    for event, report in reports:
        assert not household.adapter.send(event, report)


@settings(max_examples=8, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(draws=DRAWS, runs=RUNS, data=st.data())
def test_totals_survive_replay_and_reordering_and_hours_add_up(app, period, draws, runs, data):
    household, start, first, last, _ = period
    reports = create_reports(start, draws, runs)
    replace_history(app, household, reports)
    days = get_usage(household, first, last)["days"]

    replace_history(app, household, data.draw(st.permutations(reports * 2)))
    assert get_usage(household, first, last)["days"] == days
    for day in days:
        assert sum(day["hourlyLitres"]) == day["hotWaterL"]
        assert sum(day["hourlyHeatingMinutes"]) == day["heatingMinutes"]
    assert sum(day["heatingMinutes"] for day in days) == sum(minutes for _, minutes in runs)
    expected_litres = pytest.approx(sum(litres for _, litres in draws), abs=0.5 * len(days))
    assert sum(day["hotWaterL"] for day in days) == expected_litres


def test_heating_all_day_counts_the_real_length_of_the_day(app, period):
    household, start, first, last, expected_minutes = period
    replace_history(app, household, create_reports(start, [], [(12 * 60, 48 * 60)]))
    assert get_usage(household, first, last)["days"][1]["heatingMinutes"] == expected_minutes
