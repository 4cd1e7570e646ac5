"""A heater in memory, and a driver connected to it on a clock that tests move."""

from collections import deque
from datetime import datetime, timedelta
from ipaddress import IPv4Address
from uuid import uuid4
from zoneinfo import ZoneInfo

from hotwell_adapter.commands import CommandMessage
from hotwell_adapter.driver import CommandRefusedError
from hotwell_adapter.echonet.codec import CONTROLLER_EOJ, Frame, Property, Service
from hotwell_adapter.echonet.device import Device
from hotwell_adapter.echonet.driver import POLL_INTERVAL, EchonetDriver
from hotwell_adapter.echonet.state import StateFile

ADDRESS = IPv4Address("127.0.0.2")
HEATER_EOJ = 0x026B01
TOKYO = ZoneInfo("Asia/Tokyo")

# The property maps that one real Panasonic HE-WU46KQ advertises.
REAL_UNIT_READABLE = bytes.fromhex(
    "80 81 82 83 85 86 88 89 8a 8c 93 9d 9e 9f b0 b2 b4 c0 c3 c7 c8 c9 ca cb cc d1 d3 e1 e3 ea ee"
    "f0 f1 f2 f3 f4 f5 f6 f7 f8 fe"
)
REAL_UNIT_SETTABLE = bytes.fromhex("81 93 b0 b4 c0 c7 ca e3")
IDLE_VALUES = {
    0x83: "fe00000b" + "01" * 13,
    0x88: "42",
    0x8C: b"HE-WU46KQ\0\0\0".hex(),
    0xB0: "41",
    0xB2: "42",
    0xB4: "00",
    0xC3: "42",
    0xC7: "00",
    0xCA: "00",
    0xD3: "29",
    0xE1: "00c8",
    0xE3: "42",
    0xEA: "42",
    0xEE: "00b4",
}


def encode_property_map(epcs):
    if len(epcs) < 16:
        return bytes([len(epcs), *sorted(epcs)])
    bitmap = bytearray(16)
    for epc in epcs:
        bitmap[epc & 0x0F] |= 1 << (epc >> 4) - 8
    return bytes([len(epcs)]) + bitmap


class FakeHeater:
    """A `Transport` with the real unit's properties behind it. Values are hexadecimal strings."""

    def __init__(self):
        self.readable = set(REAL_UNIT_READABLE)
        self.settable = set(REAL_UNIT_SETTABLE)
        self.values = dict(IDLE_VALUES)
        self.writes = []
        self.refused_epcs = set()
        self.clamped_values = {}
        self.ignored_services = set()
        self.change_response = lambda frame: frame
        self.received_frames = []
        self.outgoing_frames = deque()

    def add_properties(self, values, is_settable=True):
        self.values |= values
        self.readable |= set(values)
        if is_settable:
            self.settable |= set(values)

    def announce_value(self, epc, value, service=Service.ANNOUNCEMENT):
        self.values[epc] = value
        properties = (Property(epc, bytes.fromhex(value)),)
        self.outgoing_frames.append(
            (ADDRESS, Frame(0, HEATER_EOJ, CONTROLLER_EOJ, service, properties))
        )

    def send_frame(self, address, frame):
        self.received_frames.append(frame)
        handlers = {Service.GET: self._handle_get, Service.SET: self._handle_set}
        if frame.service not in handlers or frame.service in self.ignored_services:
            return
        service, properties = handlers[frame.service](frame.properties)
        response = Frame(frame.transaction_id, HEATER_EOJ, CONTROLLER_EOJ, service, properties)
        if (response := self.change_response(response)) is not None:
            self.outgoing_frames.append((address, response))

    def receive_frames(self, timeout_seconds):
        while self.outgoing_frames:
            yield self.outgoing_frames.popleft()

    def _handle_get(self, requested_properties):
        values = {
            0x9E: encode_property_map(self.settable).hex(),
            0x9F: encode_property_map(self.readable).hex(),
        } | self.values
        properties = tuple(
            Property(epc, bytes.fromhex(values.get(epc, ""))) for epc, _ in requested_properties
        )
        is_complete = all(data for _, data in properties)
        return Service.GET_RESPONSE if is_complete else Service.GET_PARTIAL, properties

    def _handle_set(self, properties):
        ((epc, data),) = properties
        assert epc in self.settable
        self.writes.append((epc, data.hex()))
        if epc in self.refused_epcs:
            return Service.SET_REFUSED, properties
        self.values[epc] = self.clamped_values.get(epc, data.hex())
        return Service.SET_RESPONSE, (Property(epc),)


class DriverHarness:
    def __init__(self, heater, state_path):
        self.now = datetime(2027, 3, 1, 18, tzinfo=TOKYO)
        self.command_lifetime = timedelta(seconds=60)
        self.state_path = state_path
        self._heater = heater
        self._reports = {}
        self.restart_driver()
        self.driver.set_timezone(TOKYO)

    def restart_driver(self):
        device = Device(self._heater, ADDRESS, instance=1)
        self.driver = EchonetDriver(device, StateFile(self.state_path), lambda: self.now)

    def read_status(self):
        status = self.driver.read_status()
        self._reports |= {report.id: report for report in self.driver.take_usage_reports()}
        return status

    def advance_clock(self, **duration):
        """Move the clock, by one poll interval without `duration`, and return the status."""
        self.now += timedelta(**duration) or POLL_INTERVAL
        return self.read_status()

    def delay_responses(self, seconds):
        def delay_response(frame):
            self.now += timedelta(seconds=seconds)
            return frame

        self._heater.change_response = delay_response

    def run_command(self, command_type, **params):
        """Return the refusal code, or None if the command was accepted."""
        self.read_status()
        self.command_id = uuid4()
        expires_at = self.now + self.command_lifetime
        command = CommandMessage(
            id=self.command_id, type=command_type, params=params, expires_at=expires_at
        )
        try:
            self.driver.execute_command(command)
        except CommandRefusedError as error:
            return error.code
        return None

    def list_reports(self):
        """Return the latest version of each draw and heating run."""
        return list(self._reports.values())
