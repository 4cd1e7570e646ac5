import logging
import random
import time
from collections.abc import Callable
from contextlib import suppress
from typing import Any

import socketio

from hotwell_adapter.reports import NAMESPACE

# Marks a handshake as one that may wait: a busy server admits phones first.
ADAPTER_HEADER = "X-Hotwell-Adapter"
HANDSHAKE_TIMEOUT_SECONDS = 45
REPLY_TIMEOUT_SECONDS = 30
# The random delay spreads a fleet's reconnections after a server restart.
MIN_RECONNECT_DELAY_SECONDS = 1
MAX_RECONNECT_DELAY_SECONDS = 15

logger = logging.getLogger(__name__)


class ConnectionLostError(Exception):
    pass


class ServerConnection:
    """The adapter's socket: authentication, reconnection backoff and acknowledged messages."""

    def __init__(
        self, server_url: str, adapter_id: str, secret: str, on_command: Callable[[object], None]
    ) -> None:
        self._server_url = server_url
        self._credentials = {"adapterId": adapter_id, "secret": secret}
        self._on_command = on_command
        self._socket: socketio.Client | None = None
        self._retry_at_seconds = 0.0
        self._max_delay_seconds = MIN_RECONNECT_DELAY_SECONDS

    @property
    def is_open(self) -> bool:
        return self._socket is not None and self._socket.connected

    def try_open(self) -> bool:
        """Connect unless the backoff delay is still running; return whether it succeeded."""
        if time.monotonic() < self._retry_at_seconds:
            return False
        self.close()
        socket = socketio.Client(
            reconnection=False, handle_sigint=False, request_timeout=HANDSHAKE_TIMEOUT_SECONDS
        )
        socket.on("command", self._on_command, namespace=NAMESPACE)
        try:
            socket.connect(
                self._server_url,
                headers={ADAPTER_HEADER: "1"},
                auth=self._credentials,
                transports=["websocket"],
                namespaces=[NAMESPACE],
                wait_timeout=REPLY_TIMEOUT_SECONDS,
            )
        except socketio.exceptions.ConnectionError as error:
            logger.warning("Connection to %s failed: %s", self._server_url, error)
            self._max_delay_seconds = min(self._max_delay_seconds * 2, MAX_RECONNECT_DELAY_SECONDS)
            delay_seconds = random.uniform(MIN_RECONNECT_DELAY_SECONDS, self._max_delay_seconds)
            self._retry_at_seconds = time.monotonic() + delay_seconds
            return False
        self._socket = socket
        self._max_delay_seconds = MIN_RECONNECT_DELAY_SECONDS
        return True

    def close(self) -> None:
        socket, self._socket = self._socket, None
        if socket is not None:
            with suppress(socketio.exceptions.SocketIOError):
                socket.disconnect()

    def send_message(self, event: str, payload: object) -> dict[str, Any]:
        """Return the server's acknowledgement, or raise `ConnectionLostError`."""
        if self._socket is None:
            raise ConnectionLostError(f"Cannot send event={event} while disconnected")
        try:
            reply = self._socket.call(event, payload, NAMESPACE, timeout=REPLY_TIMEOUT_SECONDS)
        except socketio.exceptions.SocketIOError as error:
            raise ConnectionLostError(f"No acknowledgement for event={event}") from error
        if not isinstance(reply, dict) or reply.get("error") == "unavailable":
            raise ConnectionLostError(f"The server could not store event={event}")
        if "error" in reply:
            logger.error("The server rejected event=%s: %s", event, reply)
        return reply
