"""The `/adapter` socket namespace; see docs/adapter-protocol.md."""

from collections.abc import Callable
from dataclasses import dataclass
from datetime import timedelta
from functools import partial
from typing import Any, TypeVar

from flask import session
from flask_socketio import ConnectionRefusedError, join_room
from pydantic import BaseModel, ValidationError

from hotwell.adapters import service
from hotwell.adapters.admission import message_queue
from hotwell.adapters.models import Adapter, HeaterStatus
from hotwell.adapters.redelivery import resend_unanswered_commands
from hotwell.adapters.schemas import AdapterCredentials
from hotwell.adapters.status import apply_status_report, mark_offline
from hotwell.adapters.unchanged_status import renew_unchanged_status
from hotwell.commands.lifecycle import apply_command_result
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.services import get_now
from hotwell.sockets import get_socket_id, publish_resource_change, socketio
from hotwell.usage.recording import InvalidReportError, record_draw, record_heating_run
from hotwell_adapter import reports
from hotwell_adapter.commands import StatusAcknowledgement

Message = TypeVar("Message", bound=BaseModel)


@dataclass(frozen=True)
class _Source:
    """The sender of a message: its locked status, and its heater if it is linked."""

    status: HeaterStatus
    heater: Heater | None


def register_adapter_namespace() -> None:
    socketio.on_event("connect", _accept_connection, reports.NAMESPACE)
    socketio.on_event("disconnect", _handle_disconnection, reports.NAMESPACE)
    _register_handler("deviceInfo", reports.DeviceInfo, _store_device_info)
    _register_handler("pairing", reports.PairingReport, _store_pairing)
    _register_handler("status", reports.StatusReport, _store_status)
    _register_handler("commandResult", reports.CommandResult, _store_command_result)
    _register_handler("draw", reports.DrawReport, _store_draw)
    _register_handler("heatingRun", reports.HeatingRunReport, _store_heating_run)


def _register_handler(
    event: str, schema: type[Message], store: Callable[[Message], BaseModel | None]
) -> None:
    socketio.on_event(event, partial(_handle_message, schema, store), reports.NAMESPACE)


def _handle_message(
    schema: type[Message], store: Callable[[Message], BaseModel | None], *arguments: object
) -> dict[str, Any]:
    """Acknowledge only after commit, because the adapter then forgets the message."""
    try:
        message = schema.model_validate(arguments[0] if arguments else None)
    except ValidationError as error:
        return _describe_refusal(error)
    try:
        with message_queue.acquire_slot():
            reply = store(message)
            db.session.commit()
    except InvalidReportError as error:
        return _describe_refusal(error)
    return reply.model_dump(mode="json") if reply else {}


def _describe_refusal(error: Exception) -> dict[str, str]:
    return {"error": "invalid", "message": str(error)}


def _lock_source() -> _Source:
    adapter_id = session["adapter_id"]
    return _Source(service.lock_status(adapter_id), service.find_linked_heater(adapter_id))


def _accept_connection(auth: object = None) -> None:
    try:
        credentials = AdapterCredentials.model_validate(auth)
    except ValidationError:
        raise ConnectionRefusedError("unauthorized") from None
    with message_queue.acquire_slot():
        if not service.assign_socket(credentials, get_socket_id()):
            raise ConnectionRefusedError("unauthorized")
        db.session.commit()
    session.update(adapter_id=credentials.adapter_id, is_first_status=True)
    join_room(service.get_adapter_room(credentials.adapter_id))


def _handle_disconnection(reason: str) -> None:
    # The server is restarting. An adapter that does not return goes offline by its silence.
    if reason == socketio.reason.SERVER_DISCONNECT:
        return
    with message_queue.acquire_slot():
        source = _lock_source()
        # A replaced socket can close after its successor has connected.
        if source.status.socket_id == get_socket_id():
            mark_offline(source.status, source.heater, get_now())
        db.session.commit()


def _store_device_info(device_info: reports.DeviceInfo) -> None:
    source = _lock_source()
    adapter = db.session.get_one(Adapter, source.status.adapter_id)
    for name, value in device_info:
        setattr(adapter, name, value)
    if source.heater is not None and db.session.is_modified(adapter):
        publish_resource_change(source.heater.id, "")


def _store_pairing(report: reports.PairingReport) -> None:
    source = _lock_source()
    adapter = db.session.get_one(Adapter, source.status.adapter_id)
    adapter.pairing_pressed_at = get_now() - timedelta(seconds=report.age_seconds)


def _store_status(report: reports.StatusReport) -> StatusAcknowledgement:
    is_first = session.pop("is_first_status", False)
    timezone = renew_unchanged_status(session["adapter_id"], report, get_now())
    if timezone is None:
        source = _lock_source()
        # The first acknowledgement gives the adapter the clock by which it checks deadlines.
        if is_first and source.heater is not None:
            resend_unanswered_commands(source.heater)
        apply_status_report(source.status, source.heater, report, get_now())
        timezone = source.heater.timezone if source.heater else None
    return StatusAcknowledgement(
        server_time=get_now(), timezone=timezone, is_busy=message_queue.is_busy
    )


def _store_command_result(result: reports.CommandResult) -> None:
    source = _lock_source()
    if source.heater is not None:
        apply_command_result(source.heater, result)


def _store_draw(report: reports.DrawReport) -> None:
    source = _lock_source()
    if source.heater is not None:
        record_draw(source.heater, report)


def _store_heating_run(report: reports.HeatingRunReport) -> None:
    source = _lock_source()
    if source.heater is not None:
        record_heating_run(source.heater, report)
