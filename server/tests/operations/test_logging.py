import json
import logging

import pytest

from hotwell.operations.log_format import JsonFormatter
from tests.support.households import PASSWORD


@pytest.fixture
def read_log(caplog):
    caplog.set_level(logging.INFO, logger="hotwell")
    caplog.handler.setFormatter(JsonFormatter())
    caplog.clear()
    return lambda: [json.loads(line) for line in caplog.text.splitlines()]


def test_request_is_logged_by_route_with_the_id_of_its_response(household, read_log):
    response = household.owner.get(f"{household.path}/status")
    entry = read_log()[-1]
    assert (entry["route"], entry["status"]) == ("/heaters/<uuid:heater_id>/status", 200)
    assert entry["requestId"] == response.headers["X-Request-ID"]


@pytest.mark.parametrize(("sent_id", "is_kept"), [("proxy-0001", True), ("a@example.com", False)])
def test_only_a_well_formed_request_id_is_kept(client, sent_id, is_kept):
    response = client.get("/health", headers={"X-Request-ID": sent_id})
    assert (response.headers["X-Request-ID"] == sent_id) is is_kept


def test_log_holds_no_credential_or_address(client, user, read_log):
    client.post("/auth/login", json={"email": user.email, "password": PASSWORD})
    user.get(f"/unknown/{user.email}?token={user.token}")
    text = json.dumps(read_log())
    assert "/auth/login" in text
    assert not any(value in text for value in (user.email, user.token, PASSWORD))


def test_exception_is_logged_without_its_message(read_log):
    try:
        raise ValueError("Key (email)=(aiko@example.com) already exists")
    except ValueError:
        logging.getLogger("hotwell").exception("The request failed")
    [entry] = read_log()
    assert entry["exception"]["type"] == "builtins.ValueError"
    assert "aiko" not in json.dumps(entry)


@pytest.mark.parametrize(
    "message", ["Exception on /adapters/192.0.2.7 [GET]", "Invalid request from ip=192.0.2.7: Bad"]
)
def test_library_message_loses_its_path_and_address(message):
    assert "192.0.2.7" not in JsonFormatter().format(logging.makeLogRecord({"msg": message}))
