from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import joinedload

from hotwell.database import db
from hotwell.heaters.models import Membership, Role


def list_members(heater_id: UUID) -> list[Membership]:
    """The owner comes first."""
    query = (
        select(Membership)
        .filter_by(heater_id=heater_id)
        .options(joinedload(Membership.user))
        .order_by(Membership.role != Role.OWNER, Membership.invited_at, Membership.user_id)
    )
    return list(db.session.scalars(query))
