import pytest

from hotwell.solar.plan_delivery import MAX_DELIVERY_ATTEMPTS
from hotwell_adapter.reports import RefusalCode
from tests.solar.solar_home import SOLAR_ON, TOMORROW, SolarHome


@pytest.fixture
def home(app, fakes):
    home = SolarHome(app, fakes)
    home.update_heater(SOLAR_ON)
    return home


def test_accepted_plan_is_not_applied_until_a_status_confirms_it(home):
    home.move_clock_to(18)
    (command,) = home.adapter.take_commands()
    home.adapter.accept_command(command["id"])
    assert home.get_plan()["appliedAt"] is None
    home.adapter.report_status(solarShift=command["params"]["solarShift"])
    assert home.get_plan()["appliedAt"] == "2027-01-11T09:00:00Z"


def test_offline_heater_gets_the_plan_when_it_is_online_again(home):
    home.simulator.is_responding = False
    home.run_until(18)
    assert home.get_plan()["isDeliveryPending"]
    home.simulator.is_responding = True
    home.run_until(18, 1)
    assert home.household.get_status()["solarShift"]["date"] == TOMORROW


def test_plan_is_not_sent_after_its_night(home):
    home.simulator.is_responding = False
    home.run_until(18)
    home.simulator.is_responding = True
    home.run_until(7)
    assert home.list_commands("solar") == []


def test_expired_command_is_sent_again(home):
    home.move_clock_to(18)
    home.adapter.take_commands()
    home.run_until(18, 15)
    assert [command["state"] for command in home.list_commands("solar")] == ["done", "expired"]


def test_refused_plan_stays_unapplied_after_the_last_attempt(home):
    home.driver.refusal_code = RefusalCode.VALUE_REJECTED
    for hour in range(18, 24):
        home.run_until(hour)
    plan = home.get_plan()
    assert (plan["appliedAt"], plan["isDeliveryPending"]) == (None, False)
    assert len(home.list_commands("solar")) == MAX_DELIVERY_ATTEMPTS


def test_reconnection_does_not_repeat_an_applied_plan(home):
    home.run_until(18)
    home.adapter.disconnect()
    home.adapter.connect()
    home.run_until(19)
    assert len(home.list_commands("solar")) == 1
