"""The Socket.IO server, and socket calls that wait for the transaction to commit."""

import logging
from collections.abc import Callable
from typing import cast
from uuid import UUID

from flask import Flask, request
from flask_socketio import ConnectionRefusedError, SocketIO
from pydantic import BaseModel
from sqlalchemy import event
from sqlalchemy.orm import Session, SessionTransaction

from hotwell.database import db
from hotwell_adapter.camel_model import CamelModel

socketio = SocketIO()
logger = logging.getLogger(__name__)

_CALLBACKS_KEY = "after_commit_callbacks"


class ResourceChange(CamelModel):
    heater_id: UUID
    resource: str


def initialize_sockets(app: Flask, redis_url: str | None, *, max_message_bytes: int) -> None:
    socketio.init_app(
        app,
        async_mode="gevent",
        # One client's messages are handled in the order in which it sent them.
        async_handlers=False,
        transports=["websocket"],
        # With the default of 20 s, an adapter disconnects when a heartbeat is just 5 s late.
        ping_timeout=40,
        message_queue=redis_url,
        max_http_buffer_size=max_message_bytes,
        # Sockets authenticate with a token, never a cookie, so their origin grants nothing.
        cors_allowed_origins=[],
    )
    socketio.on_error_default(_handle_event_failure)


def _handle_event_failure(error: Exception) -> dict[str, str]:
    """Without this, a failed handler never answers, and a failed disconnection leaks its socket."""
    event_name = request.event["message"]  # type: ignore[attr-defined]  # Added by Flask-SocketIO.
    logger.error("Socket event=%s failed", event_name, exc_info=error)
    if event_name == "connect":
        raise ConnectionRefusedError("unavailable")
    return {"error": "unavailable"}


def get_socket_id() -> str:
    """Return the ID of the socket whose event is being handled."""
    return cast(str, request.sid)  # type: ignore[attr-defined]  # Flask-SocketIO adds `sid`.


def get_heater_room(heater_id: UUID) -> str:
    return f"heater:{heater_id}"


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` if the current transaction commits. It must not use the database."""
    db.session.info.setdefault(_CALLBACKS_KEY, []).append(callback)


def emit_after_commit(event_name: str, body: BaseModel, room: str, namespace: str = "/") -> None:
    payload = body.model_dump(mode="json")
    run_after_commit(lambda: socketio.emit(event_name, payload, to=room, namespace=namespace))


def publish_to_household(heater_id: UUID, event_name: str, body: BaseModel) -> None:
    emit_after_commit(event_name, body, get_heater_room(heater_id))


def publish_resource_change(heater_id: UUID, resource: str) -> None:
    """Tell the household's phones to fetch `/heaters/<heater_id>/<resource>` again."""
    publish_to_household(
        heater_id, "changed", ResourceChange(heater_id=heater_id, resource=resource)
    )


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(_CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            # The data is committed; clients recover the event when they next fetch.
            logger.exception("A socket call after commit failed")


@event.listens_for(Session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(_CALLBACKS_KEY, None)
