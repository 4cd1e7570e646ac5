"""Every right on a heater is decided here."""

from collections.abc import Callable
from enum import StrEnum
from functools import wraps
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, select

from hotwell.accounts.authentication import get_current_session
from hotwell.database import db
from hotwell.errors import ForbiddenError, NotFoundError
from hotwell.heaters.models import Membership, Role

View = Callable[..., Any]

# Built once, because it runs for nearly every request.
_SELECT_MEMBERSHIP = select(Membership).filter_by(
    heater_id=bindparam("heater_id"), user_id=bindparam("user_id")
)


class Permission(StrEnum):
    VIEW = "view"
    OPERATE = "operate"
    """Send commands, and change what sends them."""
    VIEW_HOME_LOCATION = "viewHomeLocation"
    CONFIGURE = "configure"
    """Change the household's shared settings."""
    ADMINISTER = "administer"
    """Unlink, set the home location, invite and remove."""


def list_permissions(membership: Membership) -> list[Permission]:
    is_watcher = membership.role is Role.WATCHER
    decisions = {
        Permission.VIEW: True,
        Permission.OPERATE: membership.can_operate,
        Permission.VIEW_HOME_LOCATION: not is_watcher or membership.can_operate,
        Permission.CONFIGURE: not is_watcher,
        Permission.ADMINISTER: membership.role is Role.OWNER,
    }
    return [permission for permission, is_granted in decisions.items() if is_granted]


def check_permission(membership: Membership, permission: Permission) -> None:
    if permission not in list_permissions(membership):
        raise ForbiddenError(f"role={membership.role} lacks permission={permission}")


def require_permission(permission: Permission) -> Callable[[View], View]:
    """Replace a view's `heater_id` argument with the caller's `membership`."""

    def decorate_view(view: View) -> View:
        @wraps(view)
        def call_view(heater_id: UUID, **arguments: object) -> Any:
            key = {"heater_id": heater_id, "user_id": get_current_session().user_id}
            membership = db.session.scalar(_SELECT_MEMBERSHIP, key)
            if membership is None:
                raise NotFoundError(f"No heater with id={heater_id}")
            check_permission(membership, permission)
            return view(membership=membership, **arguments)

        return call_view

    return decorate_view
