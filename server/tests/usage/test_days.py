import pytest

from tests.support.usage import (
    add_away_period,
    create_draw,
    create_heating_run,
    get_usage,
    move_clock,
)


def list_values(household, field, first, last):
    return [day[field] for day in get_usage(household, first, last)["days"]]


def go_offline(household, clock, start, end):
    move_clock(clock, start)
    household.adapter.disconnect()
    move_clock(clock, end)
    household.adapter.connect()
    household.adapter.report_status()


def test_draws_are_summed_by_local_day_and_hour(household, clock):
    move_clock(clock, "2027-01-13 12:00")
    household.adapter.send("draw", create_draw("2027-01-11 23:59", 5))
    household.adapter.send("draw", create_draw("2027-01-12 00:00", 12.4))
    household.adapter.send("draw", create_draw("2027-01-12 20:30", 74.3, kind="bath"))
    (day,) = get_usage(household, "2027-01-12")["days"]
    assert (day["hotWaterL"], day["bathL"], day["bathCount"]) == (87, 74, 1)
    assert (day["hourlyLitres"][0], day["hourlyLitres"][20]) == (12, 75)


def test_heating_from_23_to_03_counts_on_two_days_and_a_replay_adds_nothing(household, clock):
    move_clock(clock, "2027-01-12 12:00")
    run = create_heating_run("2027-01-11 23:00", "2027-01-12 03:00")
    for report in (run | {"endedAt": None}, run, run | {"endedAt": None}, run):
        household.adapter.send("heatingRun", report)
    days = get_usage(household, "2027-01-11", "2027-01-12")["days"]
    assert [(day["heatingMinutes"], day["heatingStart"], day["heatingEnd"]) for day in days] == [
        (60, "23:00", "00:00"),
        (180, "00:00", "03:00"),
    ]
    assert [[run["minutes"] for run in day["heatingRuns"]] for day in days] == [[60], [180]]


@pytest.mark.parametrize("reading", [None, 65534])
def test_missing_tank_reading_records_no_usage(household, clock, reading):
    for value in (reading, 200):
        clock.advance(minutes=1)
        household.adapter.report_status(tankRemainingL=value)
    assert list_values(household, "hotWaterL", "2027-01-11", "2027-01-11") == [0]


def test_online_day_without_a_draw_is_zero_and_other_days_are_gaps(household, clock):
    go_offline(household, clock, "2027-01-12 20:00", "2027-01-14 04:00")
    clock.advance(minutes=1)
    litres = list_values(household, "hotWaterL", "2027-01-10", "2027-01-15")
    assert litres == [None, 0, 0, None, 0, None]


def test_hours_without_readings_are_listed(household, clock):
    go_offline(household, clock, "2027-01-12 09:30", "2027-01-12 12:30")
    move_clock(clock, "2027-01-13 12:00")
    assert list_values(household, "missingHours", "2027-01-12", "2027-01-12") == [[10, 11]]


def test_buffered_draw_fills_an_offline_day(household, clock):
    go_offline(household, clock, "2027-01-11 20:00", "2027-01-13 04:00")
    household.adapter.send("draw", create_draw("2027-01-12 08:00", 30))
    assert list_values(household, "hotWaterL", "2027-01-12", "2027-01-12") == [30]


@pytest.mark.parametrize("timezone", ["America/Los_Angeles", "Pacific/Auckland"])
def test_timezone_change_leaves_past_days_as_they_were(household, clock, timezone):
    go_offline(household, clock, "2027-01-12 23:00", "2027-01-14 01:00")
    move_clock(clock, "2027-01-16 12:00")
    run = create_heating_run("2027-01-11 23:00", "2027-01-12 03:00")
    household.adapter.send("heatingRun", run)
    household.adapter.send("draw", create_draw("2027-01-12 01:00", 30))
    expected_days = get_usage(household, "2027-01-09", "2027-01-15")["days"]
    assert household.owner.patch(household.path, {"timezone": timezone}).status_code == 200
    household.adapter.send("heatingRun", run)
    assert get_usage(household, "2027-01-09", "2027-01-15")["days"] == expected_days


def test_draw_after_a_timezone_change_follows_the_new_zone(household, clock):
    household.owner.patch(household.path, {"timezone": "Europe/London"})
    move_clock(clock, "2027-01-12 08:00")
    household.adapter.send("draw", create_draw("2027-01-12 08:00", 30))
    assert get_usage(household, "2027-01-11")["days"][0]["hourlyLitres"][23] == 30


def test_history_begins_with_a_report_or_the_second_day(household, clock):
    assert get_usage(household, "2027-01-11")["hasHistory"] is False
    move_clock(clock, "2027-01-12 00:00")
    assert get_usage(household, "2027-01-11")["hasHistory"] is True


def test_averages_leave_out_partial_days_away_days_and_today(household, clock):
    add_away_period(household, "2027-01-20", "2027-01-21")
    move_clock(clock, "2027-01-23 23:00")
    litres_by_day = {11: 5, **dict.fromkeys(range(12, 19), 200), 19: 100, 20: 7, 22: 120, 23: 9}
    for day, litres in litres_by_day.items():
        household.adapter.send("draw", create_draw(f"2027-01-{day} 19:00", litres))
    usage = get_usage(household, "2027-01-19", "2027-01-25")
    assert (usage["averageHotWaterL"], usage["usualHotWaterL"]) == (110, 200)
    assert [day["date"] for day in usage["days"] if day["isAway"]] == ["2027-01-20", "2027-01-21"]


def test_usual_needs_seven_complete_days(household, clock):
    move_clock(clock, "2027-01-20 12:00")
    assert get_usage(household, "2027-01-18")["usualHotWaterL"] is None


@pytest.mark.parametrize(
    ("first", "last", "expected_code", "expected_field"),
    [
        ("2027-01-12", "2027-01-11", "dateRangeReversed", "to"),
        ("2026-01-01", "2027-01-02", "dateRangeTooLong", "to"),
        ("0001-01-01", "2027-01-02", "invalidInput", "from"),
        ("2027-01-01", "9999-12-31", "invalidInput", "to"),
        ("2027-02-30", "2027-03-01", "invalidInput", "from"),
    ],
)
def test_bad_range_is_refused_by_name(household, first, last, expected_code, expected_field):
    error = get_usage(household, first, last)
    assert (error["code"], list(error["fields"])) == (expected_code, [expected_field])


def test_longest_range_is_accepted(household):
    assert len(get_usage(household, "2026-01-01", "2027-01-01")["days"]) == 366


@pytest.mark.parametrize(
    ("event", "report", "expected_field"),
    [
        ("draw", create_draw("2027-01-11 12:00", 2001), "volumeL"),
        ("draw", create_draw("2027-01-11 12:11"), "startedAt"),
        ("heatingRun", create_heating_run("2027-01-11 12:00", "2027-01-11 15:00"), "endedAt"),
    ],
)
def test_impossible_report_is_refused_by_name(household, event, report, expected_field):
    assert expected_field in household.adapter.send(event, report)["message"]
    assert get_usage(household, "2027-01-11")["hasHistory"] is False
