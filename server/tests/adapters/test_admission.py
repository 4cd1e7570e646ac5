from contextlib import ExitStack

import pytest

from hotwell.adapters import admission
from hotwell_adapter.connection import ADAPTER_HEADER


@pytest.fixture
def saturated_server(monkeypatch):
    monkeypatch.setattr(admission, "MAX_HANDSHAKE_WAIT_SECONDS", 0.01)
    with ExitStack() as stack:
        for _ in range(admission.MAX_CONCURRENT_MESSAGES):
            stack.enter_context(admission.message_queue.acquire_slot())
        yield


def test_adapter_is_admitted_while_no_message_waits(client):
    assert client.get("/health", headers={ADAPTER_HEADER: "1"}).status_code == 200


def test_adapter_that_waits_too_long_is_refused(client, saturated_server):
    assert client.get("/socket.io/", headers={ADAPTER_HEADER: "1"}).status_code == 503


def test_phone_does_not_wait_behind_adapters(user, saturated_server):
    assert user.get("/me").status_code == 200


@pytest.mark.parametrize(("busy_count", "expected_is_busy"), [(0, True), (1, False)])
def test_acknowledgement_says_whether_the_server_is_busy(
    household, monkeypatch, busy_count, expected_is_busy
):
    monkeypatch.setattr(admission, "BUSY_MESSAGE_COUNT", busy_count)
    assert household.adapter.report_status()["isBusy"] is expected_is_busy
