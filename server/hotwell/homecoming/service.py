from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from hotwell.database import db
from hotwell.errors import ConflictError
from hotwell.heaters.access import Permission
from hotwell.heaters.models import Membership
from hotwell.homecoming.alert import create_homecoming_alert
from hotwell.homecoming.errors import HomecomingErrorCode
from hotwell.homecoming.models import GeoSetting
from hotwell.homecoming.schemas import GeoSettingUpdate
from hotwell.notifications.service import (
    NotificationKind,
    find_push_reachable_user_ids,
    notify_users,
)
from hotwell.services import get_now
from hotwell.sockets import publish_resource_change

DEFAULT_RADIUS_M = 1000
MIN_ALERT_INTERVAL = timedelta(hours=6)


def get_setting(membership: Membership) -> GeoSetting:
    """Return an unsaved default if the member has never changed the setting."""
    key = {"user_id": membership.user_id, "heater_id": membership.heater_id}
    stored = db.session.get(GeoSetting, key)
    return stored or GeoSetting(**key, enabled=False, radius_m=DEFAULT_RADIUS_M)


def save_setting(membership: Membership, update: GeoSettingUpdate) -> None:
    if update.enabled and membership.heater.home_lat is None:
        raise ConflictError(
            HomecomingErrorCode.HOMECOMING_NEEDS_HOME,
            "enabled=true requires the heater's homeLat and homeLon",
        )
    values = dict(update)
    db.session.execute(
        insert(GeoSetting)
        .values(user_id=membership.user_id, heater_id=membership.heater_id, **values)
        .on_conflict_do_update(index_elements=["user_id", "heater_id"], set_=values)
    )
    publish_resource_change(membership.heater_id, "geo-setting")


def record_geofence_entry(membership: Membership) -> bool:
    """Queue the homecoming alert if it is due, and return whether it was.

    No `changed` event is published, because it would reveal the arrival to the whole household.
    """
    # The limit is per user, so the user's settings for every heater are locked together.
    settings = db.session.scalars(
        select(GeoSetting)
        .filter_by(user_id=membership.user_id)
        .order_by(GeoSetting.heater_id)
        .with_for_update()
    ).all()
    setting = next((item for item in settings if item.heater_id == membership.heater_id), None)
    if setting is None or not setting.enabled or membership.heater.home_lat is None:
        return False
    if not find_push_reachable_user_ids([membership.user_id], NotificationKind.HOMECOMING):
        return False
    now = get_now()
    trigger_times = [item.last_triggered_at for item in settings if item.last_triggered_at]
    if trigger_times and now - max(trigger_times) < MIN_ALERT_INTERVAL:
        return False
    setting.last_triggered_at = now
    alert = create_homecoming_alert(membership.heater)
    notify_users(alert, [membership.user_id], Permission.OPERATE)
    return True
