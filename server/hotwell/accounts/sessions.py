from datetime import timedelta
from functools import partial
from uuid import UUID

from flask_jwt_extended import create_access_token, decode_token
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import ColumnElement, bindparam, delete, select

from hotwell.accounts.models import PhoneConnection, User, UserSession
from hotwell.accounts.schemas import SessionResponse, UserResponse
from hotwell.database import db
from hotwell.services import get_now
from hotwell.sockets import run_after_commit, socketio

SESSION_LIFETIME = timedelta(days=90)
# Built once, because it runs for every request.
_SELECT_SESSION = select(UserSession).filter_by(id=bindparam("id"))


def start_session(user: User) -> SessionResponse:
    session = UserSession(user=user, expires_at=get_now())
    db.session.add(session)
    db.session.flush()
    return renew_session(session)


def renew_session(session: UserSession) -> SessionResponse:
    session.expires_at = get_now() + SESSION_LIFETIME
    token = create_access_token(
        str(session.user_id),
        expires_delta=SESSION_LIFETIME,
        additional_claims={"sid": str(session.id)},
    )
    return SessionResponse(token=token, user=UserResponse.model_validate(session.user))


def decode_session_id(token: str) -> UUID | None:
    """Return None unless `token` is well formed, signed by this server and unexpired."""
    try:
        return UUID(decode_token(token)["sid"])
    except (PyJWTError, JWTExtendedException, KeyError, ValueError):
        return None


def find_session(token: str) -> UserSession | None:
    session_id = decode_session_id(token)
    session = db.session.scalar(_SELECT_SESSION, {"id": session_id}) if session_id else None
    return session if session is not None and session.expires_at > get_now() else None


def revoke_sessions(condition: ColumnElement[bool]) -> None:
    # The lock waits for a socket that is connecting, so that it is closed too.
    db.session.execute(select(UserSession.id).where(condition).with_for_update())
    _close_sockets(condition)
    db.session.execute(delete(UserSession).where(condition))


def reconnect_phones(*user_ids: UUID) -> None:
    """Close the users' sockets after commit. Each app reconnects, into its current rooms.

    Call this after flushing or locking any membership of theirs that changes.
    """
    _close_sockets(UserSession.user_id.in_(user_ids))


def _close_sockets(condition: ColumnElement[bool]) -> None:
    socket_ids = db.session.scalars(
        delete(PhoneConnection)
        .where(PhoneConnection.session_id.in_(select(UserSession.id).where(condition)))
        .returning(PhoneConnection.socket_id)
    )
    for socket_id in socket_ids:
        run_after_commit(partial(socketio.server.disconnect, socket_id, namespace="/"))
