"""From the HTTP API of a real server, through the bridge process, to the independent device."""

import json
import os
import subprocess
import sys
import time
from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest

from dev.databases import create_temporary_database
from hotwell_adapter.bridge.state_directory import StateDirectory
from hotwell_adapter.echonet.transport import PORT
from hotwell_adapter.store import AdapterStore
from tests.bridge.processes import BridgeProcess
from tests.support.households import FILL_BATH
from tests.support.live_server import SERVER_DIRECTORY, LiveHousehold, start_dev_server, wait_until

# It is about noon there, so an away stop starts at once and the date does not change.
NOON_ZONE = ZoneInfo(f"Etc/GMT{datetime.now(UTC).hour - 12:+d}")


@pytest.fixture(scope="module")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="module")
def server(database_url):
    with start_dev_server(DATABASE_URL=database_url) as live_server:
        yield live_server


@pytest.fixture
def bridge(server, database_url, device, bridge_address, tmp_path):
    output = subprocess.check_output(
        [sys.executable, "-m", "flask", "adapters", "create", f"--label-directory={tmp_path}"],
        cwd=SERVER_DIRECTORY,
        env=os.environ | {"FLASK_APP": "tests.bridge.flask_app", "DATABASE_URL": database_url},
    )
    process = BridgeProcess(
        tmp_path, server.url, json.loads(output), bridge_address, device.address
    )
    yield process
    process.stop_process()


@pytest.fixture
def linked_household(server, bridge):
    token = server.sign_up()
    adapter_id = bridge.credentials["adapterId"]
    wait_until(lambda: bridge.run_subcommand("pair").returncode == 0)
    pairing_path = f"/adapters/{adapter_id}/pairing"
    wait_until(lambda: read_pairing_state(server, pairing_path, token) == "ready")
    body = {"adapterId": adapter_id, "name": "Maple Street", "timezone": NOON_ZONE.key}
    heater = server.request("POST", "/heaters", body, token)
    return LiveHousehold(server, token, adapter_id, heater["id"])


def read_pairing_state(server, path, token):
    time.sleep(0.7)  # Stays below the route's rate limit.
    return server.request("GET", path, token=token)["state"]


def run_command(household, body):
    household.wait_for_command_state(household.request("POST", "commands", body), "done")


def get_reading(household, name):
    return household.request("GET", "status")[name]


def test_linked_heater_fills_and_stops_the_bath_and_starts_and_cancels_away(
    linked_household, device
):
    household = linked_household
    status = household.request("GET", "status")
    assert (status["online"], status["tankRemainingL"], status["tankTempC"]) == (True, 200, None)

    run_command(household, FILL_BATH)
    assert (device.read_value("e3"), get_reading(household, "bathState")) == ("41", "filling")

    run_command(household, {"type": "stopBath", "params": {}})
    assert (device.read_value("e3"), get_reading(household, "bathState")) == ("42", "off")

    today = datetime.now(NOON_ZONE).date()
    period = {"start": str(today), "end": str(today + timedelta(days=3))}
    household.request("PUT", "away-period", period)
    wait_until(lambda: household.request("GET", "away-period")["period"]["state"] == "stopped")
    assert (device.read_value("b0"), device.read_value("b4")) == ("43", "03")

    household.request("DELETE", "away-period")
    wait_until(lambda: household.request("GET", "away-period")["period"] is None)
    assert (device.read_value("b0"), get_reading(household, "heatingState")) == ("41", "idle")


def test_extra_heating_and_buffered_draws_survive_restarts(
    linked_household, bridge, device, bridge_address
):
    household = linked_household
    run_command(household, {"type": "extraHeat", "params": {"amount": "small"}})
    assert bridge.stop_process() == 0

    # The address is reserved but nothing listens on it, so the server is unreachable.
    bridge.start_process(HOTWELL_SERVER_URL=f"http://{bridge_address}:{PORT}")
    wait_until(lambda: "is responding" in bridge.log_path.read_text())
    device.announce_values(c3="41", e1=f"{180:04x}")
    device.announce_values(c3="42")
    store = AdapterStore(StateDirectory(bridge.state_path).store_path)
    wait_until(
        lambda: 20 in [item.payload.get("volumeL") for item in store.list_buffered_reports()]
    )
    bridge.stop_process()
    assert bridge.credentials["secret"] not in bridge.log_path.read_text()

    device.announce_values(e1=f"{250:04x}")
    bridge.start_process()
    wait_until(lambda: device.read_value("b0") == "41")
    today = datetime.now(NOON_ZONE).date()
    usage_path = f"usage?from={today}&to={today}"
    wait_until(lambda: household.request("GET", usage_path)["days"][0]["hotWaterL"] == 20)


def test_heater_that_stops_answering_goes_offline(linked_household, device):
    device.stop_process()
    command = linked_household.request("POST", "commands", FILL_BATH)
    wait_until(lambda: not get_reading(linked_household, "online"), timeout_seconds=60)
    result = linked_household.request("GET", f"commands/{command['id']}")
    assert (result["state"], result["failReason"]) == ("failed", "heaterNotResponding")


def test_bridge_keeps_running_after_a_failed_poll(linked_household, bridge, device):
    # A directory at the temporary file's path makes every write of the state file fail.
    temporary_path = StateDirectory(bridge.state_path).driver_state_path.with_suffix(".tmp")
    temporary_path.mkdir()
    device.announce_values(b0="43")
    wait_until(lambda: "IsADirectoryError" in bridge.log_path.read_text())
    temporary_path.rmdir()
    wait_until(lambda: get_reading(linked_household, "heatingState") == "stoppedAway")
