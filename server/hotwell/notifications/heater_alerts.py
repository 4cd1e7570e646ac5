"""Notifications about the heater itself: bath ready, a fault, and an hour offline."""

from datetime import datetime, timedelta

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from hotwell.adapters.models import HeaterStatus
from hotwell.database import db
from hotwell.heaters.access import Permission
from hotwell.heaters.models import Heater, OfflinePeriod
from hotwell.heaters.signals import StatusChange
from hotwell.localization import LocalizedText
from hotwell.notifications.models import NotificationKind, OfflineAlert
from hotwell.notifications.service import Notification, notify_household, notify_households
from hotwell_adapter.reports import BathState, Readings

OFFLINE_ALERT_DELAY = timedelta(hours=1)
BATCH_SIZE = 200

_TITLES = {
    NotificationKind.BATH_READY: LocalizedText(en="Your bath is ready", ja="お風呂が沸きました"),
    NotificationKind.HEATER_FAULT: LocalizedText(
        en="The heater has a fault", ja="給湯機に異常があります"
    ),
    NotificationKind.HEATER_OFFLINE: LocalizedText(
        en="The heater is offline", ja="給湯機がオフラインです"
    ),
}
_BATH_READY = LocalizedText(
    en="The bath at {name} is full and keeping warm.",
    ja="{name}の湯はりが終わりました。保温しています。",
)
_FAULT_WITH_CODE = LocalizedText(
    en="{name} reports error {code}. Check the wall panel, or look the code up in Support.",
    ja="{name}でエラー{code}が発生しました。リモコンを確認するか、サポートでコードを検索してください。",
)
_FAULT = LocalizedText(
    en="{name} reports a problem with the bath. Check the wall panel.",
    ja="{name}のお風呂に異常があります。リモコンを確認してください。",
)
_OFFLINE = LocalizedText(
    en="{name} has been out of contact for over an hour. Check its power and the home Wi-Fi.",
    ja="{name}と1時間以上通信できていません。電源とご自宅のWi-Fiを確認してください。",
)


def notify_status_change(heater: Heater, change: StatusChange) -> None:
    previous, status = change.previous, change.status
    if previous.bath_state == BathState.FILLING and status.bath_state == BathState.KEEPING_WARM:
        alert = _create_alert(NotificationKind.BATH_READY, heater, _BATH_READY)
        notify_household(alert, Permission.OPERATE)
    if _has_new_fault(previous, status):
        body = _FAULT_WITH_CODE if status.error_code else _FAULT
        notify_household(
            _create_alert(NotificationKind.HEATER_FAULT, heater, body, code=status.error_code)
        )


def _has_new_fault(previous: Readings, status: HeaterStatus) -> bool:
    if status.error_code is not None:
        return status.error_code != previous.error_code
    had_fault = previous.error_code is not None or previous.bath_state == BathState.ERROR
    return status.bath_state == BathState.ERROR and not had_fault


def notify_long_offline_periods(now: datetime) -> None:
    due_periods = (
        select(OfflinePeriod.id)
        .where(
            OfflinePeriod.ended_at.is_(None),
            OfflinePeriod.started_at <= now - OFFLINE_ALERT_DELAY,
            ~exists().where(OfflineAlert.offline_period_id == OfflinePeriod.id),
        )
        .limit(BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    claim_periods = (
        insert(OfflineAlert)
        .from_select([OfflineAlert.offline_period_id], due_periods)
        .on_conflict_do_nothing()
        .returning(OfflineAlert.offline_period_id)
    )
    while period_ids := db.session.scalars(claim_periods).all():
        heaters = db.session.scalars(
            select(Heater).join(OfflinePeriod).where(OfflinePeriod.id.in_(period_ids))
        )
        notify_households(
            [_create_alert(NotificationKind.HEATER_OFFLINE, heater, _OFFLINE) for heater in heaters]
        )
        db.session.commit()


def _create_alert(
    kind: NotificationKind, heater: Heater, body: LocalizedText, **values: object
) -> Notification:
    return Notification(
        kind,
        heater,
        "Home",
        lambda language: (
            _TITLES[kind].format_in(language),
            body.format_in(language, name=heater.name, **values),
        ),
    )
