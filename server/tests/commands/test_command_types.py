import pytest

from dev.simulator.profiles import LIMITED_DEVICE
from tests.support.control import complete_latest_command
from tests.support.households import create_household

REHEAT_BATH = {"type": "reheatBath"}
EXTRA_HEAT = {"type": "extraHeat", "params": {"amount": "medium"}}
SET_MODE = {"type": "setSchedule", "params": {"heatingMode": "high"}}


@pytest.mark.parametrize(
    ("body", "status", "expected_state"),
    [
        (REHEAT_BATH, {"bathState": "reheating"}, "done"),
        (REHEAT_BATH, {"bathState": "keepingWarm"}, "accepted"),
        (EXTRA_HEAT, {"heatingState": "extra"}, "done"),
        (EXTRA_HEAT, {"heatingState": "heating"}, "accepted"),
        (SET_MODE, {"heatingMode": "high"}, "done"),
        (SET_MODE, {"heatingMode": None}, "accepted"),
    ],
)
def test_only_the_matching_status_confirms(household, body, status, expected_state):
    household.send_command(body)
    complete_latest_command(household, **status)
    assert household.list_commands()[0]["state"] == expected_state


@pytest.mark.parametrize(
    ("body", "status", "expected_code"),
    [
        (REHEAT_BATH, {"bathState": "filling"}, "bathAlreadyFilling"),
        (REHEAT_BATH, {"bathState": "reheating"}, "bathAlreadyReheating"),
        (REHEAT_BATH, {"bathState": "error"}, "heaterFault"),
        (EXTRA_HEAT, {"tankRemainingL": 460}, "tankFull"),
        (EXTRA_HEAT, {"heatingState": "stoppedAway"}, "heatingStoppedForAway"),
        (SET_MODE, {"isHeaterResponding": False}, "heaterOffline"),
    ],
)
def test_refused_command_is_not_created(household, body, status, expected_code):
    household.adapter.report_status(**status)
    assert household.send_command(body).json["code"] == expected_code
    assert household.list_commands() == []


def test_reheat_is_refused_while_a_fill_is_in_flight(household):
    household.send_command()
    assert household.send_command(REHEAT_BATH).json["code"] == "bathCommandInFlight"


def test_60_litre_rule_does_not_apply_to_reheat(household):
    household.adapter.report_status(tankRemainingL=40)
    assert household.send_command(REHEAT_BATH).status_code == 201


@pytest.mark.parametrize("body", [REHEAT_BATH, SET_MODE])
def test_limited_heater_refuses_what_it_lacks(app, body):
    assert create_household(app, LIMITED_DEVICE).send_command(body).json["code"] == "notSupported"


def test_away_commands_cannot_bypass_the_away_period(household):
    body = {"type": "awayStop", "params": {"start": "2027-01-11", "end": "2027-03-01"}}
    assert household.send_command(body).status_code == 422


def test_pages_list_each_command_once_newest_first(household):
    command_ids = [household.send_command(SET_MODE).json["id"] for _ in range(3)]
    path = f"{household.path}/commands?limit=2"
    first_page = household.owner.get(path).json["items"]
    second_page = household.owner.get(f"{path}&before={first_page[-1]['sequence']}").json["items"]
    assert [command["id"] for command in first_page + second_page] == command_ids[::-1]
