"""Reconciles this process's phone sockets with the `phone_connections` table."""

from datetime import datetime

from sqlalchemy import delete, select

from hotwell.accounts.models import PhoneConnection, UserSession
from hotwell.database import db
from hotwell.sockets import socketio

_PHONE_NAMESPACE = "/"


def close_revoked_sockets(now: datetime) -> None:
    """Close sockets whose session has expired, or whose revocation was lost in a Redis outage."""
    socket_ids = _list_local_socket_ids()
    if not socket_ids:
        return
    valid_ids = db.session.scalars(
        select(PhoneConnection.socket_id)
        .join(UserSession)
        .where(PhoneConnection.socket_id.in_(socket_ids), UserSession.expires_at > now)
    )
    for socket_id in socket_ids.difference(valid_ids):
        socketio.server.disconnect(socket_id, namespace=_PHONE_NAMESPACE, ignore_queue=True)


def delete_local_connection_rows() -> None:
    socket_ids = _list_local_socket_ids()
    db.session.execute(delete(PhoneConnection).where(PhoneConnection.socket_id.in_(socket_ids)))
    db.session.commit()


def _list_local_socket_ids() -> set[str]:
    """Omit a socket that is still authenticating, since its row is not yet committed."""
    manager = socketio.server.manager
    return {
        socket_id
        for socket_id, _ in manager.get_participants(_PHONE_NAMESPACE, None)
        if manager.is_connected(socket_id, _PHONE_NAMESPACE)
    }
