import random
from collections.abc import Sequence
from ipaddress import IPv4Address

from hotwell_adapter.echonet.codec import (
    CONTROLLER_EOJ,
    WATER_HEATER_CLASS,
    Frame,
    Property,
    Service,
)
from hotwell_adapter.echonet.properties import PropertyValues
from hotwell_adapter.echonet.transport import Transport

RESPONSE_TIMEOUT_SECONDS = 5
# A device may process only the first few properties of a request.
MAX_PROPERTIES_PER_REQUEST = 4
_TRANSACTION_ID_COUNT = 0x10000
_RESPONSE_SERVICES = {
    Service.GET: (Service.GET_RESPONSE, Service.GET_PARTIAL),
    Service.SET: (Service.SET_RESPONSE, Service.SET_REFUSED),
}


class NoResponseError(Exception):
    pass


class Device:
    """Requests to one water heater object, and the values that it returns or announces."""

    def __init__(self, transport: Transport, address: IPv4Address, instance: int) -> None:
        self.address = address
        self._transport = transport
        self._eoj = WATER_HEATER_CLASS << 8 | instance
        # A random start keeps a late response to the previous process from matching.
        self._transaction_id = random.randrange(_TRANSACTION_ID_COUNT)
        self._updates: list[PropertyValues] = []

    def read_properties(self, epcs: Sequence[int]) -> PropertyValues:
        """Return data for each of `epcs`, empty if it was left out; or raise `NoResponseError`."""
        values: dict[int, bytes] = {}
        for offset in range(0, len(epcs), MAX_PROPERTIES_PER_REQUEST):
            batch = epcs[offset : offset + MAX_PROPERTIES_PER_REQUEST]
            response = self._send_request(Service.GET, tuple(Property(epc) for epc in batch))
            returned_values = dict(response.properties)
            update = {epc: returned_values.get(epc, b"") for epc in batch}
            self._updates.append(update)
            values |= update
        return values

    def write_property(self, epc: int, data: bytes) -> bool:
        """Return whether the heater accepted `data`, or raise `NoResponseError`."""
        response = self._send_request(Service.SET, (Property(epc, data),))
        return response.service is Service.SET_RESPONSE

    def receive_announcements(self, duration_seconds: float = 0) -> None:
        for address, frame in self._transport.receive_frames(duration_seconds):
            if self._is_from_heater(address, frame):
                self._record_announcement(frame)

    def take_updates(self) -> list[PropertyValues]:
        """Return the values read or announced since the last call, in order of arrival."""
        updates, self._updates = self._updates, []
        return updates

    def _send_request(self, service: Service, properties: tuple[Property, ...]) -> Frame:
        self._transaction_id = (self._transaction_id + 1) % _TRANSACTION_ID_COUNT
        request = Frame(self._transaction_id, CONTROLLER_EOJ, self._eoj, service, properties)
        self._transport.send_frame(self.address, request)
        for address, frame in self._transport.receive_frames(RESPONSE_TIMEOUT_SECONDS):
            if not self._is_from_heater(address, frame):
                continue
            if (
                frame.transaction_id == request.transaction_id
                and frame.service in _RESPONSE_SERVICES[service]
            ):
                return frame
            self._record_announcement(frame)
        raise NoResponseError(f"No response to {service.name} from address={self.address}")

    def _is_from_heater(self, address: IPv4Address, frame: Frame) -> bool:
        return address == self.address and frame.source_eoj == self._eoj

    def _record_announcement(self, frame: Frame) -> None:
        if frame.service in (Service.ANNOUNCEMENT, Service.CONFIRMED_ANNOUNCEMENT):
            self._updates.append(dict(frame.properties))
        if frame.service is Service.CONFIRMED_ANNOUNCEMENT:
            properties = tuple(Property(epc) for epc, _ in frame.properties)
            service = Service.ANNOUNCEMENT_RESPONSE
            response = Frame(frame.transaction_id, CONTROLLER_EOJ, self._eoj, service, properties)
            self._transport.send_frame(self.address, response)
