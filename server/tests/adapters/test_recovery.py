import pytest
from sqlalchemy.exc import OperationalError

from hotwell.sockets import socketio
from hotwell_adapter.reports import NAMESPACE


@pytest.fixture
def fail_database(monkeypatch):
    def raise_outage(*_arguments, **_options):
        raise OperationalError("SELECT", None, ConnectionError())

    return lambda: monkeypatch.setattr("sqlalchemy.engine.Engine.connect", raise_outage)


def reconnect_adapter(adapter):
    adapter.disconnect()
    adapter.connect()
    adapter.report_status()


def test_unanswered_command_is_sent_again_after_a_reconnection(household):
    household.send_command()
    first_delivery = household.adapter.take_commands()
    reconnect_adapter(household.adapter)
    assert household.adapter.take_commands() == first_delivery


def test_accepted_command_is_not_sent_again(household):
    household.adapter.accept_command(household.send_command().json["id"])
    reconnect_adapter(household.adapter)
    assert household.adapter.take_commands() == []


def test_overdue_command_is_not_sent_again(household, clock):
    household.send_command()
    clock.advance(seconds=60)
    reconnect_adapter(household.adapter)
    assert household.adapter.take_commands() == []


def test_report_during_a_database_outage_is_answered_as_unavailable(household, fail_database):
    fail_database()
    assert household.adapter.report_status() == {"error": "unavailable"}


def test_connection_during_a_database_outage_is_refused(household, fail_database):
    fail_database()
    household.adapter.connect()
    assert not household.adapter.socket.is_connected(NAMESPACE)


def test_disconnection_during_a_database_outage_releases_the_socket(household, fail_database):
    fail_database()
    household.adapter.disconnect()
    room = f"adapter:{household.adapter.id}"
    assert room not in socketio.server.manager.rooms.get(NAMESPACE, {})
