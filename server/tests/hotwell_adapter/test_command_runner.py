from datetime import timedelta
from uuid import uuid4

import pytest

from hotwell_adapter.command_runner import CommandRunner
from hotwell_adapter.commands import CommandMessage
from hotwell_adapter.store import AdapterStore
from tests.support.fakes import START_TIME


class RecordingDriver:
    def __init__(self):
        self.executed_types = []

    def execute_command(self, command):
        self.executed_types.append(command.type)


@pytest.fixture
def driver():
    return RecordingDriver()


def create_runner(driver, elapsed_seconds=0, store_path=None):
    runner = CommandRunner(driver, AdapterStore(store_path), lambda: elapsed_seconds)
    runner.synchronize_clock(START_TIME, requested_at_seconds=0)
    return runner


def create_command(command_type="fillBath", lifetime_seconds=60):
    expires_at = START_TIME + timedelta(seconds=lifetime_seconds)
    return CommandMessage(id=uuid4(), type=command_type, params={}, expires_at=expires_at)


@pytest.mark.parametrize(("elapsed_seconds", "expected_count"), [(54, 1), (55, 0), (61, 0)])
def test_command_is_dropped_within_5_seconds_of_expiry(driver, elapsed_seconds, expected_count):
    create_runner(driver, elapsed_seconds).run_command(create_command())
    assert len(driver.executed_types) == expected_count


def test_command_runs_once_across_a_restart(driver, tmp_path):
    command = create_command()
    for _ in range(2):
        create_runner(driver, store_path=tmp_path / "adapter.sqlite").run_command(command)
    assert driver.executed_types == ["fillBath"]


def test_fill_that_arrives_after_its_stop_is_dropped(driver):
    runner = create_runner(driver)
    runner.run_command(create_command("stopBath", lifetime_seconds=61))
    runner.run_command(create_command("fillBath", lifetime_seconds=60))
    assert driver.executed_types == ["stopBath"]
