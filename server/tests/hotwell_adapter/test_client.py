import threading

import pytest

from dev.simulator.driver import SimulatedDriver
from dev.simulator.heater import SimulatedHeater
from hotwell_adapter.client import STATUS_INTERVAL_SECONDS, AdapterClient
from hotwell_adapter.store import AdapterStore
from tests.support.fakes import START_TIME


class FakeConnection:
    is_open = True

    def __init__(self):
        self.statuses = []
        self.is_busy = False

    def send_message(self, event, payload):
        if event == "status":
            self.statuses.append(payload)
        return {"serverTime": START_TIME.isoformat(), "timezone": None, "isBusy": self.is_busy}

    def close(self):
        self.is_open = False


@pytest.fixture
def connection(monkeypatch):
    connection = FakeConnection()
    monkeypatch.setattr("hotwell_adapter.client.ServerConnection", lambda *_: connection)
    return connection


@pytest.fixture
def driver():
    return SimulatedDriver(SimulatedHeater(now=START_TIME), lambda: START_TIME)


@pytest.fixture
def adapter(connection, driver, clock):
    return AdapterClient(
        server_url="",
        adapter_id="",
        secret="",
        driver=driver,
        store=AdapterStore(),
        get_monotonic_seconds=lambda: clock.now.timestamp(),
    )


@pytest.mark.parametrize(
    ("is_busy", "change", "seconds", "expected_count"),
    [
        (False, {}, 1, 1),
        (False, {"tank_remaining_l": 1}, 1, 2),
        (True, {"tank_remaining_l": 1}, 1, 1),
        (True, {"tank_remaining_l": 1}, STATUS_INTERVAL_SECONDS, 2),
        (True, {"error_code": "H59"}, 1, 2),
    ],
)
def test_only_a_gradual_change_waits_for_a_busy_server(
    adapter, connection, driver, clock, is_busy, change, seconds, expected_count
):
    connection.is_busy = is_busy
    adapter.poll_heater()
    driver.reading_overrides = change
    clock.advance(seconds=seconds)
    adapter.poll_heater()
    assert len(connection.statuses) == expected_count


def test_failed_poll_does_not_stop_the_adapter(adapter, connection, driver, monkeypatch):
    stop_event = threading.Event()

    def fail_once():
        monkeypatch.undo()
        monkeypatch.setattr(driver, "take_usage_reports", lambda: stop_event.set() or [])
        raise OSError

    monkeypatch.setattr(driver, "read_status", fail_once)
    adapter.run_until_stopped(stop_event, poll_seconds=0)
    assert len(connection.statuses) == 1
