"""The phones' socket namespace. A socket joins the rooms of its user's heaters and no others."""

from flask_socketio import ConnectionRefusedError, join_room
from sqlalchemy import delete, select

from hotwell.accounts.models import PhoneConnection
from hotwell.accounts.sessions import find_session
from hotwell.database import db
from hotwell.heaters.models import Membership
from hotwell.sockets import get_heater_room, get_socket_id, socketio


def register_phone_namespace() -> None:
    socketio.on_event("connect", _accept_connection)
    socketio.on_event("disconnect", _handle_disconnection)


def _accept_connection(auth: object = None) -> None:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_session(token) if isinstance(token, str) else None
    if session is None:
        raise ConnectionRefusedError("unauthorized")
    db.session.add(PhoneConnection(socket_id=get_socket_id(), session_id=session.id))
    # The share lock makes a concurrent removal wait, and then find this socket to close.
    heater_ids = db.session.scalars(
        select(Membership.heater_id).filter_by(user_id=session.user_id).with_for_update(read=True)
    )
    for heater_id in heater_ids:
        join_room(get_heater_room(heater_id))
    db.session.commit()


def _handle_disconnection(reason: str) -> None:
    # The server closes a socket after deleting its row.
    if reason != socketio.reason.SERVER_DISCONNECT:
        db.session.execute(delete(PhoneConnection).filter_by(socket_id=get_socket_id()))
        db.session.commit()
