import socketio

from dev.databases import create_temporary_database
from tests.support.households import FILL_BATH
from tests.support.live_server import start_dev_server, wait_until


def test_acceptance_check_3_fill_goes_from_pending_to_done_over_real_sockets(live_server):
    household = live_server.create_household()
    household.change_adapter(tankRemainingL=200)
    states = set()
    phone = socketio.Client()
    phone.on("command", lambda command: states.add(command["state"]))
    phone.connect(live_server.url, auth={"token": household.token}, transports=["websocket"])
    household.request("POST", "commands", FILL_BATH)
    wait_until(lambda: states == {"pending", "sent", "accepted", "done"})
    phone.disconnect()
    assert household.request("GET", "status")["bathState"] == "filling"


def test_acceptance_check_5_command_expires_without_acknowledgement(live_server):
    household = live_server.create_household()
    household.change_adapter(isAcknowledging=False)
    command = household.request("POST", "commands", FILL_BATH)
    live_server.advance_clock(seconds=60)
    assert household.request("GET", f"commands/{command['id']}")["state"] == "expired"


def test_simulated_heater_keeps_its_state_across_a_restart():
    with create_temporary_database() as database_url:
        with start_dev_server(DATABASE_URL=database_url) as server:
            household = server.create_household()
            household.change_adapter(heatingMode="max")
        with start_dev_server(DATABASE_URL=database_url) as household.server:
            status = household.request("GET", "status")
    assert (status["online"], status["heatingMode"]) == (True, "max")
