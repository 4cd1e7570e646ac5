import time

import gevent

from dev.clock import MovableClock
from dev.simulator.adapter import AdapterState, SimulatedAdapter
from dev.simulator.heater import SimulatedHeater
from dev.state import StateStore
from hotwell.adapters.service import issue_adapter
from hotwell.database import db
from hotwell.errors import NotFoundError

POLL_INTERVAL_SECONDS = 1
# An adapter left in pairing mode presses its button again this often.
PAIRING_REPEAT_POLL_COUNT = 60


class Fleet:
    """The simulated adapters, which reach the server over its real socket."""

    def __init__(self, server_url: str, clock: MovableClock, store: StateStore) -> None:
        self._server_url = server_url
        self._clock = clock
        self._store = store
        self.adapters: dict[str, SimulatedAdapter] = {}
        for text in store.read_values("adapter:"):
            self._add_adapter(AdapterState.model_validate_json(text))

    def create_adapter(self, heater: SimulatedHeater) -> SimulatedAdapter:
        """Return a new adapter that is online, with its pairing button just pressed."""
        credentials = issue_adapter()
        db.session.commit()
        serial = f"SIM-{credentials.adapter_id[-6:]}"
        heater.device_info = heater.device_info.model_copy(update={"serial": serial})
        adapter = self._add_adapter(AdapterState(credentials=credentials, heater=heater))
        adapter.press_pairing_button()
        self.synchronize_adapter(adapter)
        return adapter

    def get_adapter(self, adapter_id: str) -> SimulatedAdapter:
        if adapter_id not in self.adapters:
            raise NotFoundError(f"No simulated adapter with id={adapter_id}")
        return self.adapters[adapter_id]

    def synchronize_adapter(self, adapter: SimulatedAdapter) -> None:
        """Report to the server now, and save the adapter's state."""
        adapter.poll_heater()
        key = f"adapter:{adapter.state.credentials.adapter_id}"
        self._store.write_value(key, adapter.state.model_dump_json())

    def synchronize_all(self) -> None:
        adapters = list(self.adapters.values())
        gevent.joinall([gevent.spawn(self.synchronize_adapter, adapter) for adapter in adapters])

    def poll_forever(self) -> None:
        poll_count = 0
        while True:
            for adapter in self.adapters.values():
                if adapter.state.is_pairing and poll_count % PAIRING_REPEAT_POLL_COUNT == 0:
                    adapter.press_pairing_button()
            self.synchronize_all()
            poll_count += 1
            time.sleep(POLL_INTERVAL_SECONDS)

    def _add_adapter(self, state: AdapterState) -> SimulatedAdapter:
        adapter = SimulatedAdapter(state, self._server_url, self._clock.get_now)
        self.adapters[state.credentials.adapter_id] = adapter
        return adapter
