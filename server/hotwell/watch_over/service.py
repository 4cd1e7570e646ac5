from collections.abc import Callable, Iterable
from datetime import time
from functools import partial
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from hotwell.accounts.models import User
from hotwell.adapters.service import lock_status
from hotwell.database import db
from hotwell.errors import ErrorCode, InvalidFieldError
from hotwell.heaters.models import Heater, Membership
from hotwell.local_time import find_next_occurrence
from hotwell.localization import Language
from hotwell.notifications.service import Notification, NotificationKind
from hotwell.services import get_now
from hotwell.sockets import publish_resource_change
from hotwell.watch_over.delivery import list_contacts, send_notifications
from hotwell.watch_over.messages import compose_no_recipient_notice, compose_stopped_notice
from hotwell.watch_over.models import WatchCheck, WatchRecipient, WatchSetting
from hotwell.watch_over.schemas import (
    WatchCheckResponse,
    WatchMemberResponse,
    WatchSettingRequest,
    WatchSettingResponse,
)

DEFAULT_TIME = time(20)
LISTED_CHECK_COUNT = 7


class WatchOverErrorCode(ErrorCode):
    RECIPIENTS_REQUIRED = "recipientsRequired"
    RECIPIENT_NOT_IN_HOUSEHOLD = "recipientNotInHousehold"


def describe_setting(heater: Heater) -> WatchSettingResponse:
    setting = _get_setting(heater)
    recipient_ids = _list_recipient_ids(heater)
    members = _list_members(heater)
    checks = db.session.scalars(
        select(WatchCheck)
        .filter_by(heater_id=heater.id)
        .order_by(WatchCheck.scheduled_at.desc())
        .limit(LISTED_CHECK_COUNT)
    ).all()
    return WatchSettingResponse(
        enabled=setting.is_enabled,
        time=f"{setting.time:%H:%M}",
        recipients=[user.id for user in members if user.id in recipient_ids],
        next_check_at=setting.next_check_at,
        members=[
            WatchMemberResponse(
                user_id=item.user.id, display_name=item.user.display_name, channel=item.channel
            )
            for item in list_contacts(members)
        ],
        checks=[WatchCheckResponse.model_validate(check) for check in checks],
    )


def save_setting(membership: Membership, request: WatchSettingRequest) -> None:
    heater = membership.heater
    lock_status(heater.adapter_id)
    _check_recipients(heater, request)
    setting = _get_setting(heater)
    notified_ids = _list_recipient_ids(heater) if setting.is_enabled else set()
    setting.time = time.fromisoformat(request.time)
    if request.enabled:
        _schedule_next_check(setting, heater)
    else:
        setting.next_check_at = setting.last_check_at = None
    db.session.add(setting)
    db.session.execute(delete(WatchRecipient).filter_by(heater_id=heater.id))
    for user_id in set(request.recipients):
        db.session.add(WatchRecipient(heater_id=heater.id, user_id=user_id))
    dropped_ids = notified_ids - {
        membership.user_id,
        *(request.recipients if request.enabled else ()),
    }
    compose = partial(compose_stopped_notice, heater, membership.user.display_name)
    _send_notice(heater, dropped_ids, compose)
    publish_resource_change(heater.id, "watch-setting")


def add_recipient(membership: Membership) -> None:
    lock_status(membership.heater.adapter_id)
    db.session.execute(
        insert(WatchRecipient)
        .values(heater_id=membership.heater_id, user_id=membership.user_id)
        .on_conflict_do_nothing()
    )
    publish_resource_change(membership.heater_id, "watch-setting")


def remove_recipient(membership: Membership) -> None:
    """Tell the owner if nobody is left. Checks go on, and still appear in the app."""
    heater = membership.heater
    lock_status(heater.adapter_id)
    if _list_recipient_ids(heater) == {membership.user_id} and _get_setting(heater).is_enabled:
        compose = partial(compose_no_recipient_notice, heater, membership.user.display_name)
        _send_notice(heater, [heater.owner_id], compose)
    db.session.execute(
        delete(WatchRecipient).filter_by(heater_id=heater.id, user_id=membership.user_id)
    )
    publish_resource_change(heater.id, "watch-setting")


def reschedule_for_timezone(heater: Heater, changed_names: set[str]) -> None:
    if "timezone" in changed_names and (setting := _get_setting(heater)).is_enabled:
        _schedule_next_check(setting, heater)
        publish_resource_change(heater.id, "watch-setting")


def _get_setting(heater: Heater) -> WatchSetting:
    """Return the stored setting, or an unsaved default one."""
    stored = db.session.get(WatchSetting, heater.id)
    return stored or WatchSetting(heater_id=heater.id, time=DEFAULT_TIME)


def _schedule_next_check(setting: WatchSetting, heater: Heater) -> None:
    """A check that is already due stays so; the job then schedules the following one."""
    now = get_now()
    if setting.next_check_at is None or setting.next_check_at > now:
        setting.next_check_at = find_next_occurrence(setting.time, heater.zone, now)


def _check_recipients(heater: Heater, request: WatchSettingRequest) -> None:
    if request.enabled and not request.recipients:
        raise InvalidFieldError(
            "recipients", "must not be empty while enabled", WatchOverErrorCode.RECIPIENTS_REQUIRED
        )
    if unknown_ids := set(request.recipients) - {user.id for user in _list_members(heater)}:
        raise InvalidFieldError(
            "recipients",
            f"userId={min(unknown_ids)} is not in the household",
            WatchOverErrorCode.RECIPIENT_NOT_IN_HOUSEHOLD,
        )


def _list_members(heater: Heater) -> list[User]:
    query = (
        select(User)
        .join(Membership)
        .where(Membership.heater_id == heater.id)
        .order_by(User.id != heater.owner_id, Membership.invited_at, User.display_name)
    )
    return list(db.session.scalars(query))


def _list_recipient_ids(heater: Heater) -> set[UUID]:
    return set(db.session.scalars(select(WatchRecipient.user_id).filter_by(heater_id=heater.id)))


def _send_notice(
    heater: Heater, user_ids: Iterable[UUID], compose: Callable[[Language], tuple[str, str]]
) -> None:
    users = db.session.scalars(select(User).where(User.id.in_(list(user_ids)))).all()
    notification = Notification(NotificationKind.WATCH_OVER, heater, "Automation", compose)
    send_notifications([(notification, list_contacts(users))])
