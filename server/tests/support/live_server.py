import os
import subprocess
import sys
import time
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import datetime, timedelta
from pathlib import Path
from uuid import uuid4

import requests

SERVER_DIRECTORY = Path(__file__).parents[2]


def wait_until(condition, timeout_seconds=30):
    deadline = time.monotonic() + timeout_seconds
    while not (result := condition()):
        assert time.monotonic() < deadline, f"The condition was false for {timeout_seconds} s"
        time.sleep(0.05)
    return result


@dataclass
class LiveServer:
    url: str
    process: subprocess.Popen

    def request(self, method, path, body=None, token=None):
        headers = {"Authorization": f"Bearer {token}"} if token else {}
        response = requests.request(method, self.url + path, json=body, headers=headers, timeout=60)
        assert response.ok, response.text
        return response.json() if response.content else None

    def advance_clock(self, **duration):
        now = datetime.fromisoformat(self.request("GET", "/dev/clock")["now"])
        self.request("PUT", "/dev/clock", {"now": (now + timedelta(**duration)).isoformat()})

    def sign_up(self):
        body = {
            "email": f"{uuid4().hex}@example.com",
            "password": "long enough",
            "displayName": "A",
        }
        return self.request("POST", "/auth/signup", body)["token"]

    def create_household(self, timezone="Asia/Tokyo"):
        token = self.sign_up()
        adapter_id = self.request("POST", "/dev/adapters")["adapterId"]
        body = {"adapterId": adapter_id, "name": "Maple Street", "timezone": timezone}
        heater = self.request("POST", "/heaters", body, token)
        return LiveHousehold(self, token, adapter_id, heater["id"])


@dataclass
class LiveHousehold:
    server: LiveServer
    token: str
    adapter_id: str
    heater_id: str

    def request(self, method, resource, body=None):
        return self.server.request(
            method, f"/heaters/{self.heater_id}/{resource}", body, self.token
        )

    def change_adapter(self, **changes):
        self.server.request("PATCH", f"/dev/adapters/{self.adapter_id}", changes)

    def wait_for_command_state(self, command, state):
        wait_until(lambda: self.request("GET", f"commands/{command['id']}")["state"] == state)


@contextmanager
def start_dev_server(*arguments, **environment):
    process = subprocess.Popen(
        [sys.executable, "-m", "dev", "--host=127.0.0.1", "--port=0", "--no-seed", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | environment,
        stdout=subprocess.PIPE,
        text=True,
    )
    try:
        ready_line = process.stdout.readline()
        assert "ready at" in ready_line, "The development server did not start"
        yield LiveServer(ready_line.split()[-1], process)
    finally:
        process.terminate()
        process.wait(timeout=60)
