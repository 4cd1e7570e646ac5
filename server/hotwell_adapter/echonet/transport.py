import logging
import select
import socket
import time
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from ipaddress import IPv4Address
from typing import Protocol

from hotwell_adapter.echonet.codec import DecodeError, Frame, decode_frame, encode_frame

PORT = 3610
MULTICAST_GROUP = IPv4Address("224.0.23.0")
_MAX_DATAGRAM_SIZE = 65_535
# Bounds the work of one call when datagrams arrive faster than they are read.
_MAX_OVERDUE_DATAGRAM_COUNT = 1000

logger = logging.getLogger(__name__)


class Transport(Protocol):
    def send_frame(self, address: IPv4Address, frame: Frame) -> None:
        """Send `frame` once. A network error counts as a lost datagram."""

    def receive_frames(self, timeout_seconds: float) -> Iterator[tuple[IPv4Address, Frame]]:
        """Yield the well-formed frames that are queued or arrive within `timeout_seconds`."""


class UdpTransport:
    def __init__(self, sockets: list[socket.socket]) -> None:
        """Receive on all `sockets`, and send on the first."""
        self._sockets = sockets

    def send_frame(self, address: IPv4Address, frame: Frame) -> None:
        try:
            self._sockets[0].sendto(encode_frame(frame), (str(address), PORT))
        except OSError as error:
            logger.warning("Sending to address=%s failed: %s", address, error)

    def receive_frames(self, timeout_seconds: float) -> Iterator[tuple[IPv4Address, Frame]]:
        deadline = time.monotonic() + timeout_seconds
        overdue_count = 0
        while overdue_count < _MAX_OVERDUE_DATAGRAM_COUNT:
            remaining_seconds = max(deadline - time.monotonic(), 0)
            readable_sockets, _, _ = select.select(self._sockets, [], [], remaining_seconds)
            if not readable_sockets:
                return
            if remaining_seconds == 0:
                overdue_count += 1
            try:
                datagram, (host, _) = readable_sockets[0].recvfrom(_MAX_DATAGRAM_SIZE)
                frame = decode_frame(datagram)
            except (OSError, DecodeError) as error:
                logger.debug("Ignored a datagram: %s", error)
                continue
            yield IPv4Address(host), frame


@contextmanager
def open_udp_transport(local_address: IPv4Address) -> Iterator[UdpTransport]:
    """Bind port 3610, to which devices reply, and join the group to which they announce."""
    with ExitStack() as stack:
        unicast_socket = stack.enter_context(_create_socket())
        unicast_socket.bind((str(local_address), PORT))
        sockets = [unicast_socket]
        if local_address.is_unspecified:
            _join_group(unicast_socket, local_address)
        elif not local_address.is_loopback:
            unicast_socket.setsockopt(
                socket.IPPROTO_IP, socket.IP_MULTICAST_IF, local_address.packed
            )
            # A socket that is bound to a unicast address receives no multicast.
            group_socket = stack.enter_context(_create_socket())
            group_socket.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
            group_socket.bind((str(MULTICAST_GROUP), PORT))
            _join_group(group_socket, local_address)
            sockets.append(group_socket)
        yield UdpTransport(sockets)


def _create_socket() -> socket.socket:
    udp_socket = socket.socket(socket.AF_INET, socket.SOCK_DGRAM)
    udp_socket.setblocking(False)
    return udp_socket


def _join_group(udp_socket: socket.socket, local_address: IPv4Address) -> None:
    membership = MULTICAST_GROUP.packed + local_address.packed
    udp_socket.setsockopt(socket.IPPROTO_IP, socket.IP_ADD_MEMBERSHIP, membership)
