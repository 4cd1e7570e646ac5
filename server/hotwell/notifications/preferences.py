from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from hotwell.database import db
from hotwell.notifications.models import MutedNotification, NotificationKind
from hotwell.notifications.schemas import NotificationPreferences


def read_preferences(user_id: UUID) -> NotificationPreferences:
    muted_kinds = set(db.session.scalars(select(MutedNotification.kind).filter_by(user_id=user_id)))
    return NotificationPreferences.model_validate(
        {
            kind.value: kind not in muted_kinds
            for kind in NotificationKind
            if kind is not NotificationKind.TEST
        }
    )


def write_preferences(user_id: UUID, preferences: NotificationPreferences) -> None:
    rows = [
        {"user_id": user_id, "kind": NotificationKind(name)}
        for name, is_enabled in preferences.model_dump(by_alias=True).items()
        if not is_enabled
    ]
    db.session.execute(delete(MutedNotification).filter_by(user_id=user_id))
    if rows:
        db.session.execute(insert(MutedNotification).values(rows).on_conflict_do_nothing())
