from uuid import uuid4

import pytest

from tests.support.households import FILL_BATH, create_household, run_concurrently, take_events


@pytest.fixture
def command_id(household):
    return household.send_command().json["id"]


def get_outcome(household, command_id):
    command = household.get_command(command_id)
    return command["state"], command["failReason"]


def test_each_state_is_published_in_order(household):
    socket = household.owner.open_socket()
    household.adapter.accept_command(household.send_command().json["id"])
    household.adapter.report_status(bathState="filling")
    states = [event["state"] for event in take_events(socket, "command")]
    assert states == ["pending", "sent", "accepted", "done"]


def test_acceptance_does_not_change_the_status(household, command_id):
    household.adapter.accept_command(command_id)
    assert household.get_status()["bathState"] == "off"


@pytest.mark.parametrize(
    ("initial_bath_state", "expected_state"), [("off", "done"), ("keepingWarm", "accepted")]
)
def test_keeping_warm_confirms_a_fill_only_if_it_began_after_the_command(
    household, clock, initial_bath_state, expected_state
):
    household.adapter.report_status(bathState=initial_bath_state)
    clock.advance(seconds=10)
    command_id = household.send_command().json["id"]
    household.adapter.accept_command(command_id)
    household.adapter.report_status(bathState="keepingWarm")
    assert household.get_command(command_id)["state"] == expected_state


@pytest.mark.parametrize(("seconds", "expected_state"), [(59, "sent"), (60, "expired")])
def test_command_expires_without_acceptance(
    household, command_id, clock, run_jobs, seconds, expected_state
):
    clock.advance(seconds=seconds)
    run_jobs()
    assert household.get_command(command_id)["state"] == expected_state


def test_late_acknowledgement_leaves_the_command_expired(household, command_id, clock):
    clock.advance(seconds=61)
    household.adapter.accept_command(command_id)
    household.adapter.report_status(bathState="filling")
    assert get_outcome(household, command_id) == ("expired", None)


def test_accepted_command_fails_without_confirmation(household, command_id, clock, run_jobs):
    household.adapter.accept_command(command_id)
    household.adapter.report_status(bathState="off")
    clock.advance(seconds=60)
    run_jobs()
    assert get_outcome(household, command_id) == ("failed", "notConfirmed")


@pytest.mark.parametrize(
    ("code", "expected_reason"), [("valueRejected", "valueRejected"), ("E99", "refused")]
)
def test_refusal_fails_the_command_at_once(household, command_id, code, expected_reason):
    household.adapter.send("commandResult", {"id": command_id, "accepted": False, "code": code})
    assert get_outcome(household, command_id) == ("failed", expected_reason)


def test_another_adapter_cannot_answer_a_command(app, household, command_id):
    create_household(app).adapter.accept_command(command_id)
    assert get_outcome(household, command_id) == ("sent", None)


def test_stop_supersedes_a_fill_in_flight(household, command_id):
    household.send_command({"type": "stopBath"})
    assert get_outcome(household, command_id) == ("failed", "superseded")


def test_repeated_id_reaches_the_adapter_once(household):
    body = FILL_BATH | {"id": str(uuid4())}
    returned_ids = {household.send_command(body).json["id"] for _ in range(2)}
    assert (returned_ids, len(household.adapter.take_commands())) == ({body["id"]}, 1)


def test_20_concurrent_fill_requests_create_one_command(household):
    statuses = run_concurrently(lambda _: household.send_command().status_code, 20)
    assert (sorted(statuses), len(household.list_commands())) == ([201] + [409] * 19, 1)


@pytest.mark.parametrize(
    ("status", "expected_code"),
    [
        ({"tankRemainingL": 59}, "notEnoughHotWater"),
        ({"bathState": "filling"}, "bathAlreadyFilling"),
        ({"bathState": "error"}, "heaterFault"),
        ({"isHeaterResponding": False}, "heaterOffline"),
    ],
)
def test_refused_fill_creates_no_command(household, status, expected_code):
    household.adapter.report_status(**status)
    assert (household.send_command().json["code"], household.list_commands()) == (expected_code, [])


@pytest.mark.parametrize("remaining_l", [60, None])
def test_fill_is_allowed_at_60_litres_or_an_unknown_reading(household, remaining_l):
    household.adapter.report_status(tankRemainingL=remaining_l)
    assert household.send_command().status_code == 201


def test_stop_is_allowed_with_an_empty_tank(household):
    household.adapter.report_status(tankRemainingL=0, bathState="filling")
    assert household.send_command({"type": "stopBath"}).status_code == 201


@pytest.mark.parametrize(
    "params",
    [{}, {"tempC": 34, "level": 6}, {"tempC": 49, "level": 6}, {"tempC": 41, "level": 11}],
)
def test_fill_refuses_invalid_params(household, params):
    assert household.send_command({"type": "fillBath", "params": params}).status_code == 422
