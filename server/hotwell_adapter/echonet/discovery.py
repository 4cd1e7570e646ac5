import logging
from contextlib import suppress
from dataclasses import dataclass
from ipaddress import IPv4Address

from hotwell_adapter.echonet.capabilities import (
    CONSTANT_EPCS,
    build_device_info,
    read_property_maps,
)
from hotwell_adapter.echonet.codec import (
    CONTROLLER_EOJ,
    NODE_PROFILE_EOJ,
    WATER_HEATER_CLASS,
    DecodeError,
    Frame,
    Property,
    Service,
    decode_instance_list,
)
from hotwell_adapter.echonet.device import Device, NoResponseError
from hotwell_adapter.echonet.transport import Transport
from hotwell_adapter.reports import DeviceInfo

INSTANCE_LIST_EPC = 0xD6

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class DiscoveredHeater:
    address: IPv4Address
    instance: int
    device_info: DeviceInfo


def discover_heaters(
    transport: Transport, search_address: IPv4Address, timeout_seconds: float
) -> list[DiscoveredHeater]:
    """Ask `search_address`, one node or the multicast group, for its water heaters."""
    heaters = []
    for address, instance in sorted(_find_instances(transport, search_address, timeout_seconds)):
        device = Device(transport, address, instance)
        try:
            maps = read_property_maps(device)
            values = device.read_properties([epc for epc in CONSTANT_EPCS if epc in maps.readable])
        except (NoResponseError, DecodeError) as error:
            logger.warning("The heater at address=%s did not identify itself: %s", address, error)
            continue
        heaters.append(DiscoveredHeater(address, instance, build_device_info(maps, values)))
    return heaters


def _find_instances(
    transport: Transport, search_address: IPv4Address, timeout_seconds: float
) -> set[tuple[IPv4Address, int]]:
    request = Frame(
        1, CONTROLLER_EOJ, NODE_PROFILE_EOJ, Service.GET, (Property(INSTANCE_LIST_EPC),)
    )
    transport.send_frame(search_address, request)
    instances = set()
    for address, frame in transport.receive_frames(timeout_seconds):
        if frame.source_eoj != NODE_PROFILE_EOJ:
            continue
        with suppress(DecodeError):
            for eoj in decode_instance_list(dict(frame.properties).get(INSTANCE_LIST_EPC, b"")):
                device_class, instance = divmod(eoj, 0x100)
                if device_class == WATER_HEATER_CLASS:
                    instances.add((address, instance))
    return instances
