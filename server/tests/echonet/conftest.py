import pytest

from tests.echonet.fake_heater import DriverHarness, FakeHeater


@pytest.fixture
def heater():
    return FakeHeater()


@pytest.fixture
def harness(heater, tmp_path):
    return DriverHarness(heater, tmp_path / "heater.json")
