from datetime import datetime, timedelta

import pytest

from dev.simulator.profiles import LIMITED_DEVICE
from hotwell.reservations import jobs
from tests.support.control import (
    RESERVATION,
    add_reservation,
    complete_latest_command,
    list_command_types,
    list_reservations,
    parse_local_time,
    update_reservation,
)
from tests.support.households import create_household, run_concurrently


@pytest.mark.parametrize(
    ("level", "local_time", "expected_count"),
    [(6, "20:44:59", 0), (6, "20:45:00", 1), (10, "20:38:19", 0), (10, "20:38:20", 1)],
)
def test_fill_starts_at_the_ready_time_minus_the_fill_time(
    household, run_jobs_at, level, local_time, expected_count
):
    add_reservation(household, level=level)
    run_jobs_at(f"2027-01-11 {local_time}")
    assert len(household.adapter.take_commands()) == expected_count


def test_command_has_the_reservation_settings_and_origin(household, run_jobs_at):
    add_reservation(household, tempC=39, level=7)
    run_jobs_at("2027-01-11 20:45")
    (command,) = household.list_commands()
    assert (command["origin"], command["params"]) == ("reservation", {"tempC": 39, "level": 7})


def test_reservation_saved_at_2055_for_2100_starts_now(household, run_jobs_at, run_jobs):
    run_jobs_at("2027-01-11 20:55")
    add_reservation(household)
    run_jobs()
    assert list_command_types(household) == ["fillBath"]


def test_one_time_reservation_disables_itself(household, run_jobs_at):
    add_reservation(household, repeatDaily=False)
    run_jobs_at("2027-01-11 20:45")
    run_jobs_at("2027-01-12 20:45")
    assert list_reservations(household)[0]["enabled"] is False
    assert list_command_types(household) == ["fillBath"]


def test_disabled_reservation_does_not_run(household, run_jobs_at):
    update_reservation(household, add_reservation(household).json["id"], enabled=False)
    run_jobs_at("2027-01-11 20:45")
    assert household.list_commands() == []


def test_edit_during_the_fill_applies_from_tomorrow(household, run_jobs_at):
    reservation_id = add_reservation(household).json["id"]
    run_jobs_at("2027-01-11 20:45")
    next_ready_at = update_reservation(household, reservation_id, tempC=40).json["nextReadyAt"]
    assert datetime.fromisoformat(next_ready_at) == parse_local_time("2027-01-12 21:00")


def test_response_names_the_occurrence_whose_fill_was_sent(household, run_jobs_at):
    add_reservation(household)
    run_jobs_at("2027-01-11 20:45")
    sent_ready_at = list_reservations(household)[0]["lastSentReadyAt"]
    assert datetime.fromisoformat(sent_ready_at) == parse_local_time("2027-01-11 21:00")


def test_skipped_reservation_can_be_saved_again_for_the_same_time(household, run_jobs_at):
    reservation_id = add_reservation(household, repeatDaily=False).json["id"]
    run_jobs_at("2027-01-11 20:45", bathState="keepingWarm")
    update_reservation(household, reservation_id)
    run_jobs_at("2027-01-11 20:50", bathState="off")
    assert list_command_types(household) == ["fillBath"]


def test_concurrent_jobs_send_one_command(household, clock, run_jobs):
    add_reservation(household)
    clock.now = parse_local_time("2027-01-11 20:45")
    household.adapter.report_status()
    run_concurrently(lambda _: run_jobs(), 4)
    assert len(household.adapter.take_commands()) == 1


def test_offline_heater_that_returns_in_time_fills(household, clock, run_jobs_at):
    add_reservation(household)
    household.adapter.disconnect()
    run_jobs_at("2027-01-11 20:45")
    household.adapter.connect()
    run_jobs_at("2027-01-11 21:15")
    assert list_command_types(household) == ["fillBath"]


def test_status_from_before_a_crash_starts_no_fill(app, household, clock):
    add_reservation(household)
    clock.now = parse_local_time("2027-01-11 20:45")
    with app.app_context():
        jobs.run_due_reservations(clock.now)
    assert (household.list_commands(), list_reservations(household)[0]["lastSkip"]) == ([], None)


def test_days_missed_during_an_outage_are_not_made_up(household, run_jobs_at):
    add_reservation(household)
    for local_time in ("2027-01-14 20:50", "2027-01-14 20:51", "2027-01-14 20:52"):
        run_jobs_at(local_time)
    assert list_command_types(household) == ["fillBath"]


def test_reconnecting_adapter_causes_no_second_fill(household, run_jobs_at):
    add_reservation(household)
    run_jobs_at("2027-01-11 20:45")
    household.adapter.disconnect()
    household.adapter.connect()
    run_jobs_at("2027-01-11 20:50")
    assert list_command_types(household) == ["fillBath"]


@pytest.mark.parametrize(
    ("first_time", "ready_at", "expected_start"),
    [
        ("2027-03-14 00:00", "02:30", "2027-03-14T07:15:00Z"),
        ("2027-11-07 00:00", "01:30", "2027-11-07T05:15:00Z"),
    ],
    ids=["skipped hour", "repeated hour"],
)
def test_reservation_runs_once_on_a_clock_change_day(
    app, clock, first_time, ready_at, expected_start
):
    clock.now = parse_local_time(first_time, "America/New_York")
    household = create_household(app, timezone="America/New_York")
    add_reservation(household, readyAt=ready_at)
    for _ in range(timedelta(hours=5) // timedelta(minutes=15)):
        clock.advance(minutes=15)
        household.adapter.report_status()
        with app.app_context():
            jobs.run_due_reservations(clock.now)
    start_times = [datetime.fromisoformat(item["createdAt"]) for item in household.list_commands()]
    assert start_times == [datetime.fromisoformat(expected_start)]


def test_daily_reservation_runs_again_the_next_day(household, run_jobs_at):
    add_reservation(household)
    run_jobs_at("2027-01-11 20:45")
    complete_latest_command(household, bathState="filling")
    run_jobs_at("2027-01-12 20:45", bathState="off")
    assert list_command_types(household) == ["fillBath", "fillBath"]


def test_limited_heater_fills_with_its_wall_panel_settings(app, clock, run_jobs):
    household = create_household(app, LIMITED_DEVICE)
    add_reservation(household)
    clock.now = parse_local_time("2027-01-11 20:45")
    household.adapter.report_status()
    run_jobs()
    assert household.adapter.take_commands()[0]["params"] == {"tempC": None, "level": None}


def test_reservation_of_a_removed_member_still_runs(household, run_jobs_at):
    member = household.add_member()
    member.post(f"{household.path}/reservations", RESERVATION)
    assert household.owner.delete(f"{household.path}/members/{member.id}").status_code == 204
    run_jobs_at("2027-01-11 20:45")
    assert list_command_types(household) == ["fillBath"]


def test_failure_for_one_heater_sends_it_nothing_and_delays_no_other(
    app, household, clock, run_jobs, monkeypatch
):
    households = [household, create_household(app)]
    for item in households:
        add_reservation(item)
    clock.now = parse_local_time("2027-01-11 20:45")
    for item in households:
        item.adapter.report_status()

    def fail_for_first_heater(heater_id):
        if str(heater_id) == household.heater_id:
            raise RuntimeError("injected failure")

    monkeypatch.setattr(jobs, "publish_reservations_change", fail_for_first_heater)
    run_jobs()
    assert [len(item.adapter.take_commands()) for item in households] == [0, 1]
