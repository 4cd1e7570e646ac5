"""Two production processes that share PostgreSQL and Redis."""

import pytest
import socketio

from benchmarks.harness.deployment import start_deployment
from benchmarks.harness.phones import Phone
from hotwell.database import db
from hotwell.heaters.models import Membership, Role
from hotwell.services import get_now
from tests.support.live_server import wait_until

pytestmark = pytest.mark.cluster


@pytest.fixture
def deployment():
    with start_deployment() as deployment:
        deployment.start_redis()
        yield deployment


def insert_member(deployment, heater_id, user_id):
    with deployment.app.app_context():
        db.session.add(
            Membership(heater_id=heater_id, user_id=user_id, role=Role.MEMBER, invited_at=get_now())
        )
        db.session.commit()


def record_changes(server, token):
    """Return a connected client, and the list that collects each `changed` event's resource."""
    resources = []
    client = socketio.Client(reconnection=False)
    client.on("changed", lambda change: resources.append(change["resource"]))
    client.connect(server.url, auth={"token": token}, transports=["websocket"], wait_timeout=30)
    return client, resources


def test_removed_members_socket_on_another_process_receives_no_further_event(deployment):
    owner, member = deployment.create_households(2)
    insert_member(deployment, owner.heater_id, member.user_id)
    request_server, socket_server = deployment.start_server(), deployment.start_server()
    owner_phone = Phone(request_server.url, owner)
    member_socket, member_resources = record_changes(socket_server, member.token)
    owner_socket, owner_resources = record_changes(socket_server, owner.token)

    def is_member_subscribed():
        owner_phone.send_request("PATCH", owner.path, {"name": "Cedar Lane"})
        return bool(member_resources)

    # A process subscribes to Redis some time after its first socket connects.
    wait_until(is_member_subscribed)
    owner_phone.send_request("DELETE", f"{owner.path}/members/{member.user_id}")
    wait_until(lambda: "members" in owner_resources and not member_socket.connected)
    owner_socket.disconnect()

    assert "members" not in member_resources
