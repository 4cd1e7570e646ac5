"""Users, adapters and households that drive the application in process."""

from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass
from threading import Barrier
from uuid import uuid4

from dev.simulator.profiles import REFERENCE_DEVICE
from hotwell.adapters.service import issue_adapter
from hotwell.database import db
from hotwell.heaters.models import Membership
from hotwell.services import get_now
from hotwell.sockets import socketio
from hotwell_adapter.reports import NAMESPACE

PASSWORD = "correct horse battery"
FILL_BATH = {"type": "fillBath", "params": {"tempC": 41, "level": 6}}
IDLE_STATUS = {
    "tankRemainingL": 200,
    "tankTempC": 78,
    "heatingState": "idle",
    "heatingMode": "medium",
    "bathState": "off",
    "bathTempC": 19,
    "bathLevel": 6,
    "bathFillPct": 0,
}


def take_events(socket, name, namespace="/"):
    """Return the payloads of the `name` events received since the last call."""
    return [event["args"][0] for event in socket.get_received(namespace) if event["name"] == name]


def run_concurrently(function, count):
    barrier = Barrier(count)

    def run_after_barrier(index):
        barrier.wait()
        return function(index)

    with ThreadPoolExecutor(count) as executor:
        return list(executor.map(run_after_barrier, range(count)))


class ApiUser:
    def __init__(self, app, session):
        self.app = app
        self.token = session["token"]
        self.id = session["user"]["id"]
        self.email = session["user"]["email"]

    def request(self, method, path, body=None):
        headers = {"Authorization": f"Bearer {self.token}"}
        return self.app.test_client().open(path, method=method, json=body, headers=headers)

    def get(self, path):
        return self.request("GET", path)

    def post(self, path, body=None):
        return self.request("POST", path, body)

    def put(self, path, body):
        return self.request("PUT", path, body)

    def patch(self, path, body):
        return self.request("PATCH", path, body)

    def delete(self, path):
        return self.request("DELETE", path)

    def open_socket(self):
        return socketio.test_client(self.app, auth={"token": self.token})

    def link_heater(self, adapter_id, **fields):
        body = {"adapterId": adapter_id, "name": "Maple Street", "timezone": "Asia/Tokyo"}
        return self.post("/heaters", body | fields)


class ScriptedAdapter:
    """Sends exactly the protocol messages that a test asks for."""

    def __init__(self, app, device_info=REFERENCE_DEVICE):
        self.app = app
        with app.app_context():
            self.credentials = issue_adapter()
            db.session.commit()
        self.id = self.credentials.adapter_id
        self.status = dict(IDLE_STATUS)
        self.connect()
        self.send("deviceInfo", device_info.model_dump(mode="json") | {"serial": "SN-1"})
        self.report_status()

    def connect(self):
        self.socket = socketio.test_client(self.app, NAMESPACE, auth=self.credentials.model_dump())

    def disconnect(self):
        self.socket.disconnect(NAMESPACE)

    def send(self, event, payload):
        return self.socket.emit(event, payload, namespace=NAMESPACE, callback=True)

    def report_status(self, **changes):
        self.status |= changes
        return self.send("status", self.status)

    def press_pairing_button(self):
        self.send("pairing", {"ageSeconds": 0})

    def take_commands(self):
        return take_events(self.socket, "command", NAMESPACE)

    def accept_command(self, command_id):
        self.send("commandResult", {"id": command_id, "accepted": True})


@dataclass
class Household:
    owner: ApiUser
    adapter: ScriptedAdapter
    heater_id: str

    @property
    def path(self):
        return f"/heaters/{self.heater_id}"

    def add_member(self, role="member", is_operation_granted=True):
        user = sign_up(self.owner.app)
        with self.owner.app.app_context():
            membership = Membership(
                heater_id=self.heater_id,
                user_id=user.id,
                role=role,
                is_operation_granted=is_operation_granted,
                invited_at=get_now(),
            )
            db.session.add(membership)
            db.session.commit()
        return user

    def get_status(self):
        return self.owner.get(f"{self.path}/status").json

    def send_command(self, body=FILL_BATH):
        return self.owner.post(f"{self.path}/commands", body)

    def get_command(self, command_id):
        return self.owner.get(f"{self.path}/commands/{command_id}").json

    def list_commands(self):
        return self.owner.get(f"{self.path}/commands").json["items"]


def sign_up(app, **fields):
    body = {"email": f"{uuid4().hex}@example.com", "password": PASSWORD, "displayName": "Aiko"}
    return ApiUser(app, app.test_client().post("/auth/signup", json=body | fields).json)


def create_household(app, device_info=REFERENCE_DEVICE, **link_fields):
    owner = sign_up(app)
    adapter = ScriptedAdapter(app, device_info)
    adapter.press_pairing_button()
    return Household(owner, adapter, owner.link_heater(adapter.id, **link_fields).json["id"])
