"""The independent device and the bridge as processes, each on its own loopback address."""

import json
import os
import socket
import subprocess
import sys
from contextlib import contextmanager, suppress
from pathlib import Path

from hotwell_adapter.echonet.transport import PORT
from tests.support.live_server import SERVER_DIRECTORY

BRIDGE_COMMAND = [sys.executable, "-m", "hotwell_adapter.bridge"]


@contextmanager
def reserve_loopback_address():
    """ECHONET Lite fixes the UDP port, so parallel tests claim an address by its TCP port."""
    with socket.socket() as reservation:
        for index in range(2, 255):
            with suppress(OSError):
                reservation.bind((f"127.0.0.{index}", PORT))
                break
        else:
            raise RuntimeError("No address from 127.0.0.2 to 127.0.0.254 is available")
        yield reservation.getsockname()[0]


class DeviceProcess:
    def __init__(self, address, bridge_address):
        self.address = address
        script_path = Path(__file__).with_name("device.mjs")
        self._process = subprocess.Popen(
            ["node", script_path, address, bridge_address],
            stdin=subprocess.PIPE,
            stdout=subprocess.PIPE,
            text=True,
        )
        assert self._process.stdout.readline() == "ready\n", "The device did not start"

    def announce_values(self, **values):
        """Change `values`, and return all of the device's values."""
        print(json.dumps(values), file=self._process.stdin, flush=True)
        return json.loads(self._process.stdout.readline())

    def read_value(self, epc):
        return self.announce_values()[epc]

    def stop_process(self):
        self._process.stdin.close()
        self._process.wait(timeout=60)


class BridgeProcess:
    def __init__(self, directory, server_url, credentials, address, heater_address):
        self.credentials = credentials
        self.log_path = directory / "bridge.log"
        self.state_path = directory / "state"
        secret_path = directory / "secret"
        secret_path.write_text(credentials["secret"] + "\n")
        self.environment = os.environ | {
            "HOTWELL_SERVER_URL": server_url,
            "HOTWELL_ADAPTER_ID": credentials["adapterId"],
            "HOTWELL_SECRET_FILE": str(secret_path),
            "HOTWELL_HEATER_ADDRESS": heater_address,
            "HOTWELL_LOCAL_ADDRESS": address,
            "HOTWELL_STATE_DIRECTORY": str(self.state_path),
        }
        self.start_process()

    def start_process(self, **environment):
        with self.log_path.open("w") as log_file:
            self._process = subprocess.Popen(
                [*BRIDGE_COMMAND, "run"],
                cwd=SERVER_DIRECTORY,
                env=self.environment | environment,
                stdout=log_file,
                stderr=log_file,
            )

    def run_subcommand(self, name):
        return subprocess.run(
            [*BRIDGE_COMMAND, name],
            cwd=SERVER_DIRECTORY,
            env=self.environment,
            capture_output=True,
            text=True,
            timeout=60,
        )

    def stop_process(self):
        """Return the exit status."""
        self._process.terminate()
        return self._process.wait(timeout=60)
