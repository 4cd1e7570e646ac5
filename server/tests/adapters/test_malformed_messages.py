from uuid import uuid4

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from hotwell.sockets import socketio
from hotwell_adapter.reports import NAMESPACE
from tests.support.fakes import START_TIME
from tests.support.households import IDLE_STATUS

NOW = START_TIME.isoformat()
SOLAR_SHIFT = {"date": "2027-01-12", "startTime": "10:00", "plannedShiftMinutes": 60}
VALID_MESSAGES = {
    "deviceInfo": {
        "model": "HW-460",
        "serial": "SN-1",
        "tankCapacityL": 460,
        "inputKw": 1.33,
        "capabilities": ["fillBath"],
    },
    "pairing": {"ageSeconds": 0},
    "status": IDLE_STATUS
    | {"errorCode": None, "solarShift": SOLAR_SHIFT, "isHeaterResponding": True},
    "commandResult": {"id": str(uuid4()), "accepted": False, "code": "refused"},
    "draw": {"id": str(uuid4()), "startedAt": NOW, "volumeL": 1, "kind": "tap", "commandId": None},
    "heatingRun": {"id": str(uuid4()), "startedAt": NOW, "endedAt": NOW, "kind": "night"},
}
BOUNDARY_VALUES = [
    None,
    True,
    -1,
    0,
    2**63,
    1e308,
    float("nan"),
    "",
    "\x00",
    "\ud800",
    "x" * 10_000,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    [],
    [{}],
    {},
    SOLAR_SHIFT | {"date": "0001-01-01"},
    SOLAR_SHIFT | {"date": "9999-12-31"},
]
json_values = st.recursive(
    st.none() | st.booleans() | st.integers(-(2**70), 2**70) | st.floats() | st.text(),
    lambda children: st.lists(children) | st.dictionaries(st.text(), children),
    max_leaves=5,
)
share_fixtures = settings(suppress_health_check=list(HealthCheck), max_examples=25)


def assert_stored_or_refused(household, event, payload):
    """`unavailable` would make the adapter send the message again for ever."""
    reply = household.adapter.send(event, payload)
    assert reply.get("error", "invalid") == "invalid", (event, payload)


def assert_heater_is_usable(household):
    for path in (household.path, f"{household.path}/status"):
        assert household.owner.get(path).status_code == 200
    assert "serverTime" in household.adapter.report_status()


@pytest.mark.parametrize("event", VALID_MESSAGES)
def test_boundary_value_in_any_field_is_stored_or_refused(household, run_jobs, event):
    for field in VALID_MESSAGES[event]:
        for value in BOUNDARY_VALUES:
            assert_stored_or_refused(household, event, VALID_MESSAGES[event] | {field: value})
    run_jobs()
    assert_heater_is_usable(household)


@pytest.mark.parametrize("event", VALID_MESSAGES)
@share_fixtures
@given(data=st.data())
def test_arbitrary_message_is_stored_or_refused(household, event, data):
    message = VALID_MESSAGES[event]
    changes = st.dictionaries(st.sampled_from(list(message)), json_values)
    payload = data.draw(json_values | changes.map(lambda changed: message | changed))
    assert_stored_or_refused(household, event, payload)
    assert_heater_is_usable(household)


@pytest.mark.parametrize("event", VALID_MESSAGES)
def test_message_without_a_body_is_refused(household, event):
    reply = household.adapter.socket.emit(event, namespace=NAMESPACE, callback=True)
    assert reply["error"] == "invalid"


@pytest.mark.parametrize("namespace", ["/", NAMESPACE])
@share_fixtures
@given(value=json_values | st.sampled_from(BOUNDARY_VALUES))
def test_malformed_credentials_are_refused(app, household, namespace, value):
    auth = {"adapterId": household.adapter.id, "secret": value, "token": value}
    assert not socketio.test_client(app, namespace, auth=auth).is_connected(namespace)
