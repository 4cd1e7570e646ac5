from hotwell_adapter.driver import CommandRefusedError
from hotwell_adapter.echonet.capabilities import PropertyMaps
from hotwell_adapter.echonet.device import Device, NoResponseError
from hotwell_adapter.echonet.properties import Epc, decode_number, encode_number, is_valid_number
from hotwell_adapter.reports import RefusalCode

# A wireless adapter acknowledges a write before the heater behind it has applied it.
READ_BACK_DELAYS_SECONDS = (0, 0.5, 1, 1.5)


class PropertyWriter:
    """The only path to a write. Raises `CommandRefusedError` or `NoResponseError`."""

    def __init__(self, device: Device, maps: PropertyMaps) -> None:
        self.maps = maps
        self._device = device

    def write_setting(self, epc: Epc, value: int) -> None:
        """Return only once the heater reads back exactly `value`."""
        self._write_number(epc, value, RefusalCode.VALUE_REJECTED)
        for delay_seconds in READ_BACK_DELAYS_SECONDS:
            self._device.receive_announcements(delay_seconds)
            if self._read_number(epc) == value:
                return
        raise CommandRefusedError(RefusalCode.VALUE_REJECTED)

    def write_operation(self, epc: Epc, value: int) -> None:
        """Start or stop an operation, whose effect the following polls read back."""
        self._write_number(epc, value, RefusalCode.REFUSED)

    def _write_number(self, epc: Epc, value: int, refusal_code: RefusalCode) -> None:
        if not self.maps.can_control(epc):
            raise CommandRefusedError(RefusalCode.NOT_SUPPORTED)
        if not is_valid_number(epc, value):
            raise CommandRefusedError(RefusalCode.VALUE_REJECTED)
        try:
            is_accepted = self._device.write_property(epc, encode_number(epc, value))
        except NoResponseError:
            # Only the response may have been lost. A second write could miss the deadline.
            if self._read_number(epc) == value:
                return
            raise
        if not is_accepted:
            raise CommandRefusedError(refusal_code)

    def _read_number(self, epc: Epc) -> int | None:
        return decode_number(self._device.read_properties([epc]), epc)
