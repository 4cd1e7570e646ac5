from uuid import uuid4

import pytest
from sqlalchemy import select

from hotwell.database import db
from hotwell.sockets import socketio
from hotwell.usage.models import Draw, HeatingRun
from hotwell_adapter.reports import NAMESPACE
from tests.support.households import take_events


def select_values(app, column):
    with app.app_context():
        return list(db.session.scalars(select(column)))


def create_draw(clock):
    return {"id": str(uuid4()), "startedAt": clock.now.isoformat(), "volumeL": 12, "kind": "tap"}


def test_incorrect_secret_is_refused(app, household):
    auth = {"adapterId": household.adapter.id, "secret": "incorrect"}
    assert not socketio.test_client(app, NAMESPACE, auth=auth).is_connected(NAMESPACE)


@pytest.mark.parametrize("reading", [None, 65534, 461, -1, "full"])
def test_invalid_tank_reading_is_unknown_and_other_fields_update(household, reading):
    household.adapter.report_status(tankRemainingL=reading, tankTempC=70)
    status = household.get_status()
    assert (status["tankRemainingL"], status["tankTempC"]) == (None, 70)


def test_unknown_enum_member_becomes_null(household):
    household.adapter.report_status(bathState="bubbling")
    assert household.get_status()["bathState"] is None


def test_disconnection_marks_the_heater_offline(household):
    household.adapter.disconnect()
    assert household.get_status()["online"] is False


def test_closing_a_replaced_socket_keeps_the_heater_online(household):
    replaced_socket = household.adapter.socket
    household.adapter.connect()
    replaced_socket.disconnect(NAMESPACE)
    assert household.get_status()["online"] is True


@pytest.mark.parametrize(("seconds", "expected_online"), [(149, True), (150, False)])
def test_silence_marks_the_heater_offline(household, clock, run_jobs, seconds, expected_online):
    clock.advance(seconds=seconds)
    run_jobs()
    assert household.get_status()["online"] is expected_online


def test_heater_without_power_is_offline_and_keeps_its_report_time(household, clock):
    reported_at = household.get_status()["reportedAt"]
    clock.advance(seconds=60)
    household.adapter.report_status(isHeaterResponding=False)
    status = household.get_status()
    assert (status["online"], status["reportedAt"]) == (False, reported_at)


def test_replayed_draw_is_stored_once(app, household, clock):
    draw = create_draw(clock)
    household.adapter.send("draw", draw)
    household.adapter.send("draw", draw)
    assert select_values(app, Draw.volume_l) == [12]


def test_draw_from_before_the_link_is_dropped(app, household, clock):
    clock.advance(minutes=-1)
    household.adapter.send("draw", create_draw(clock))
    assert select_values(app, Draw.volume_l) == []


def test_impossible_draw_is_refused_by_name(household, clock):
    reply = household.adapter.send("draw", create_draw(clock) | {"volumeL": -1})
    assert "volumeL" in reply["message"]


def test_replayed_start_does_not_reopen_a_heating_run(app, household, clock):
    run = {"id": str(uuid4()), "startedAt": clock.now.isoformat(), "kind": "night"}
    clock.advance(hours=1)
    household.adapter.send("heatingRun", run | {"endedAt": clock.now.isoformat()})
    household.adapter.send("heatingRun", run)
    assert select_values(app, HeatingRun.ended_at) == [clock.now]


@pytest.mark.parametrize(
    "solar_shift", [None, {"date": "2027-01-12", "startTime": "10:00", "plannedShiftMinutes": 60}]
)
def test_unchanged_report_is_published_without_reading_the_heater(
    household, clock, monkeypatch, solar_shift
):
    household.adapter.report_status(solarShift=solar_shift)
    previous = household.get_status()
    socket = household.owner.open_socket()
    monkeypatch.delattr("hotwell.adapters.service.find_linked_heater")
    clock.advance(seconds=60)
    assert household.adapter.report_status()["timezone"] == "Asia/Tokyo"
    changes = {"version": previous["version"] + 1, "reportedAt": "2027-01-11T03:01:00Z"}
    assert take_events(socket, "status") == [household.get_status()] == [previous | changes]


def test_server_failure_tells_the_adapter_to_send_the_draw_again(household, clock, monkeypatch):
    def fail_to_record(*_arguments):
        raise ValueError("A defect in the server")

    monkeypatch.setattr("hotwell.adapters.namespace.record_draw", fail_to_record)
    assert household.adapter.send("draw", create_draw(clock))["error"] == "unavailable"
