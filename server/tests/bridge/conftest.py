import pytest

from tests.bridge.processes import DeviceProcess, reserve_loopback_address


@pytest.fixture
def bridge_address():
    with reserve_loopback_address() as address:
        yield address


@pytest.fixture
def device_address():
    with reserve_loopback_address() as address:
        yield address


@pytest.fixture
def device(device_address, bridge_address):
    process = DeviceProcess(device_address, bridge_address)
    yield process
    process.stop_process()
