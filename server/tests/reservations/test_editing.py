from datetime import datetime

import pytest

from dev.simulator.profiles import LIMITED_DEVICE
from tests.support.control import (
    add_reservation,
    list_reservations,
    parse_local_time,
    update_reservation,
)
from tests.support.households import create_household, run_concurrently, take_events


def get_next_ready_at(household):
    return datetime.fromisoformat(list_reservations(household)[0]["nextReadyAt"])


@pytest.mark.parametrize(
    ("saved_at", "expected_ready_at"),
    [("2027-01-11 20:55", "2027-01-11 21:00"), ("2027-01-11 21:05", "2027-01-12 21:00")],
)
def test_next_run_is_the_first_occurrence_after_saving(
    household, clock, saved_at, expected_ready_at
):
    clock.now = parse_local_time(saved_at)
    add_reservation(household)
    assert get_next_ready_at(household) == parse_local_time(expected_ready_at)


def test_fourth_reservation_is_refused(household):
    responses = [add_reservation(household) for _ in range(4)]
    assert (responses[3].status_code, responses[3].json["code"]) == (409, "reservationLimitReached")


def test_10_concurrent_adds_leave_3(household):
    statuses = run_concurrently(lambda _: add_reservation(household).status_code, 10)
    assert (sorted(statuses), len(list_reservations(household))) == ([201] * 3 + [409] * 7, 3)


def test_off_step_time_has_its_own_error(household):
    response = add_reservation(household, readyAt="21:10")
    assert (response.status_code, response.json["code"]) == (422, "reservationTimeOffStep")


@pytest.mark.parametrize(
    "fields",
    [{"readyAt": "24:00"}, {"readyAt": "21:00\n"}, {"tempC": 49}, {"level": 0}, {"enabled": "no"}],
)
def test_invalid_field_is_named(household, fields):
    response = add_reservation(household, **fields)
    assert (response.status_code, list(response.json["fields"])) == (422, list(fields))


def test_refused_update_changes_nothing(household):
    reservation = add_reservation(household).json
    update_reservation(household, reservation["id"], readyAt="21:10", tempC=45)
    assert list_reservations(household) == [reservation]


def test_update_moves_the_next_run(household):
    update_reservation(household, add_reservation(household).json["id"], readyAt="06:45")
    assert get_next_ready_at(household) == parse_local_time("2027-01-12 06:45")


def test_disabled_reservation_has_no_next_run(household):
    assert add_reservation(household, enabled=False).json["nextReadyAt"] is None


def test_deleted_reservation_leaves_the_list(household):
    reservation_id = add_reservation(household).json["id"]
    response = household.owner.delete(f"{household.path}/reservations/{reservation_id}")
    assert (response.status_code, list_reservations(household)) == (204, [])


def test_reservation_of_another_heater_is_not_found(app, household):
    reservation_id = add_reservation(create_household(app)).json["id"]
    assert update_reservation(household, reservation_id).status_code == 404


def test_heater_that_cannot_fill_refuses_a_reservation(app):
    household = create_household(app, LIMITED_DEVICE.model_copy(update={"capabilities": []}))
    assert add_reservation(household).json["code"] == "notSupported"


def test_other_phones_are_told_of_a_change(household):
    socket = household.add_member().open_socket()
    add_reservation(household)
    assert [event["resource"] for event in take_events(socket, "changed")] == ["reservations"]


def test_time_zone_change_keeps_the_wall_clock_time(household):
    add_reservation(household)
    household.owner.patch(household.path, {"timezone": "Europe/London"})
    assert get_next_ready_at(household) == parse_local_time("2027-01-11 21:00", "Europe/London")
