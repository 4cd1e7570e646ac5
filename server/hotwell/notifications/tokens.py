from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from hotwell.database import db
from hotwell.notifications.models import PushToken
from hotwell.notifications.schemas import PushTokenRegistration
from hotwell.services import get_now


def register_token(session_id: UUID, registration: PushTokenRegistration) -> None:
    """A token belongs to the last session that registered it, as a phone has one user at a time."""
    # Concurrent registrations would otherwise violate the unique constraint on `token`.
    db.session.execute(select(func.pg_advisory_xact_lock(func.hashtext(registration.token))))
    db.session.execute(
        delete(PushToken).where(
            PushToken.token == registration.token, PushToken.session_id != session_id
        )
    )
    values = {
        "token": registration.token,
        "platform": registration.platform,
        "registered_at": get_now(),
        "is_rejected": False,
    }
    db.session.execute(
        insert(PushToken)
        .values(session_id=session_id, **values)
        .on_conflict_do_update(index_elements=[PushToken.session_id], set_=values)
    )


def delete_session_token(session_id: UUID) -> None:
    db.session.execute(delete(PushToken).filter_by(session_id=session_id))


def delete_unregistered_token(token: str, unregistered_at: datetime) -> None:
    """A token that the phone registered again after `unregistered_at` is kept."""
    db.session.execute(
        delete(PushToken).filter_by(token=token).where(PushToken.registered_at <= unregistered_at)
    )


def mark_token_rejected(token: str) -> None:
    db.session.execute(update(PushToken).filter_by(token=token).values(is_rejected=True))
