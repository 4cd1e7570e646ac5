"""gunicorn finishes open requests on SIGTERM, but knows nothing of sockets and jobs."""

import logging
from collections.abc import Callable

import gevent
from apscheduler.schedulers.base import BaseScheduler
from flask import Flask
from sqlalchemy.exc import SQLAlchemyError

from hotwell.operations.phone_sockets import delete_local_connection_rows
from hotwell.sockets import socketio

POLL_INTERVAL_SECONDS = 0.25

logger = logging.getLogger(__name__)


def prepare_graceful_shutdown(
    app: Flask, scheduler: BaseScheduler, is_running: Callable[[], bool]
) -> None:
    gevent.spawn(_shut_down_when_stopped, app, scheduler, is_running)


def _shut_down_when_stopped(
    app: Flask, scheduler: BaseScheduler, is_running: Callable[[], bool]
) -> None:
    while is_running():
        gevent.sleep(POLL_INTERVAL_SECONDS)
    logger.info("Shutting down")
    scheduler.pause()
    try:
        with app.app_context():
            delete_local_connection_rows()
    except SQLAlchemyError:
        logger.exception("Could not delete this process's phone_connections rows")
    # Repeats until the process exits, because gunicorn accepts connections for up to 1 s more.
    while True:
        _close_all_sockets()
        gevent.sleep(POLL_INTERVAL_SECONDS)


def _close_all_sockets() -> None:
    """Close them concurrently, since closing one waits for its peer."""
    engine = socketio.server.eio
    for connection_id, connection in list(engine.sockets.items()):
        if not connection.closing:
            gevent.spawn(engine.disconnect, connection_id)
