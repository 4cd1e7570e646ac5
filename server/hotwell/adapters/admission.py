"""Flow control for adapters, so that a whole fleet arriving at once slows down and never fails.

Without it, new handshakes take the CPU from the adapters that are already connected. Those time
out and connect again, and the process never recovers.
"""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from wsgiref.types import StartResponse, WSGIApplication, WSGIEnvironment

import gevent
from gevent.lock import BoundedSemaphore
from werkzeug.datastructures import EnvironHeaders
from werkzeug.exceptions import ServiceUnavailable

from hotwell_adapter.connection import ADAPTER_HEADER, HANDSHAKE_TIMEOUT_SECONDS

# Enough to keep the CPU busy, and few enough to leave database connections for phones and jobs.
MAX_CONCURRENT_MESSAGES = 8
# Answer before the adapter gives up, so that no handshake is completed for a closed socket.
MAX_HANDSHAKE_WAIT_SECONDS = HANDSHAKE_TIMEOUT_SECONDS - 5
HANDSHAKE_INTERVAL_SECONDS = 0.001
BUSY_MESSAGE_COUNT = 4 * MAX_CONCURRENT_MESSAGES


class MessageQueue:
    """Lets `MAX_CONCURRENT_MESSAGES` handlers run; the others wait in their order of arrival."""

    def __init__(self) -> None:
        self._semaphore = BoundedSemaphore(MAX_CONCURRENT_MESSAGES)
        self._message_count = 0

    @property
    def is_busy(self) -> bool:
        return self._message_count > BUSY_MESSAGE_COUNT

    @contextmanager
    def acquire_slot(self) -> Iterator[None]:
        self._message_count += 1
        try:
            with self._semaphore:
                yield
        finally:
            self._message_count -= 1


message_queue = MessageQueue()


class HandshakeQueue:
    """WSGI middleware that admits adapters one by one, each behind the messages already waiting."""

    def __init__(self, application: WSGIApplication) -> None:
        self._application = application
        self._lock = BoundedSemaphore()

    def __call__(self, environ: WSGIEnvironment, start_response: StartResponse) -> Iterable[bytes]:
        if ADAPTER_HEADER in EnvironHeaders(environ) and not self._wait_for_admission():
            return ServiceUnavailable()(environ, start_response)
        return self._application(environ, start_response)

    def _wait_for_admission(self) -> bool:
        with (
            gevent.Timeout(MAX_HANDSHAKE_WAIT_SECONDS, False),
            self._lock,
            message_queue.acquire_slot(),
        ):
            gevent.sleep(HANDSHAKE_INTERVAL_SECONDS)
            return True
        return False
