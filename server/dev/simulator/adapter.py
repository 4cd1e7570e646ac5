from collections.abc import Callable
from datetime import datetime

from pydantic import BaseModel

from dev.simulator.driver import SimulatedDriver
from dev.simulator.heater import SimulatedHeater
from hotwell.adapters.schemas import AdapterCredentials
from hotwell_adapter.client import AdapterClient
from hotwell_adapter.store import AdapterStore


class AdapterState(BaseModel):
    """What survives a restart of the development server."""

    credentials: AdapterCredentials
    heater: SimulatedHeater
    is_connected: bool = True
    is_acknowledging: bool = True
    is_pairing: bool = False


class SimulatedAdapter(AdapterClient):
    """The production client, with switches for the faults of a real adapter."""

    def __init__(self, state: AdapterState, server_url: str, get_now: Callable[[], datetime]):
        self.state = state
        self.driver = SimulatedDriver(state.heater, get_now)
        super().__init__(
            server_url=server_url,
            adapter_id=state.credentials.adapter_id,
            secret=state.credentials.secret,
            driver=self.driver,
            store=AdapterStore(),
            get_monotonic_seconds=lambda: get_now().timestamp(),
        )

    def poll_heater(self) -> None:
        if self.state.is_connected:
            super().poll_heater()
        else:
            self.disconnect()

    def handle_command(self, payload: object) -> None:
        if self.state.is_acknowledging:
            super().handle_command(payload)
