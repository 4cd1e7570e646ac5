import logging
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import contains_eager

from hotwell.adapters.models import HeaterStatus
from hotwell.away.queries import group_away_dates
from hotwell.database import db
from hotwell.heaters.models import Heater
from hotwell.local_time import find_next_occurrence, get_local_date
from hotwell.notifications.service import Notification, NotificationKind
from hotwell.sockets import publish_resource_change
from hotwell.watch_over.delivery import group_recipients_by_heater, send_notifications
from hotwell.watch_over.evidence import Evidence, decide_result, list_evidence_columns
from hotwell.watch_over.messages import compose_report
from hotwell.watch_over.models import WatchCheck, WatchSetting

# The batch's heaters stay locked until it commits, which delays their reports.
BATCH_SIZE = 50
MAX_PUNCTUAL_DELAY = timedelta(minutes=10)

logger = logging.getLogger(__name__)


@dataclass(frozen=True)
class _DueCheck:
    setting: WatchSetting
    status: HeaterStatus
    evidence: Evidence

    @property
    def local_date(self) -> date:
        return get_local_date(self.evidence.window_end, self.setting.heater.zone)


def run_due_checks(now: datetime) -> None:
    """A check that fails stays due, and is tried again on the next run."""
    failed_heater_ids: list[UUID] = []
    while due_checks := _claim_due_checks(now, failed_heater_ids):
        failed_heater_ids += _run_isolating_failures(due_checks, now)
        db.session.commit()


def _claim_due_checks(now: datetime, excluded_heater_ids: list[UUID]) -> list[_DueCheck]:
    rows = db.session.execute(
        select(WatchSetting, HeaterStatus, *list_evidence_columns())
        .join(WatchSetting.heater)
        .join(HeaterStatus, HeaterStatus.adapter_id == Heater.adapter_id)
        .options(contains_eager(WatchSetting.heater))
        .where(WatchSetting.next_check_at <= now, Heater.id.not_in(excluded_heater_ids))
        .order_by(WatchSetting.next_check_at)
        .limit(BATCH_SIZE)
        .with_for_update(of=[HeaterStatus, WatchSetting], skip_locked=True)
        .execution_options(populate_existing=True)
    )
    return [_DueCheck(setting, status, Evidence(*values)) for setting, status, *values in rows]


def _run_isolating_failures(due_checks: list[_DueCheck], now: datetime) -> list[UUID]:
    """Run the checks together, or one by one if that fails. Return the heaters that failed."""
    heater_ids = [due.setting.heater_id for due in due_checks]
    try:
        with db.session.begin_nested():
            _run_checks(due_checks, now)
    except Exception:
        if len(due_checks) > 1:
            return [key for due in due_checks for key in _run_isolating_failures([due], now)]
        logger.exception("The watch-over check of heater_id=%s failed", heater_ids[0])
        return heater_ids
    return []


def _run_checks(due_checks: list[_DueCheck], now: datetime) -> None:
    heaters = [due.setting.heater for due in due_checks]
    dates = [due.local_date for due in due_checks]
    away_dates = group_away_dates(heaters, min(dates), max(dates))
    recipients = group_recipients_by_heater(heater.id for heater in heaters)
    send_notifications(
        [
            (
                _record_check(due, due.local_date in away_dates[heater.id], now),
                recipients[heater.id],
            )
            for due, heater in zip(due_checks, heaters, strict=True)
        ]
    )


def _record_check(due: _DueCheck, is_away: bool, now: datetime) -> Notification:
    setting, heater, evidence = due.setting, due.setting.heater, due.evidence
    check = WatchCheck(
        heater_id=heater.id,
        scheduled_at=evidence.window_end,
        date=due.local_date,
        result=decide_result(evidence, heater, due.status),
        last_use_at=evidence.last_use_at,
        is_away=is_away,
        is_late=now - evidence.window_end > MAX_PUNCTUAL_DELAY,
    )
    db.session.add(check)
    setting.last_check_at = check.scheduled_at
    setting.next_check_at = find_next_occurrence(setting.time, heater.zone, check.scheduled_at)
    publish_resource_change(heater.id, "watch-setting")
    compose = partial(compose_report, heater, check, evidence, now)
    return Notification(NotificationKind.WATCH_OVER, heater, f"Usage?date={check.date}", compose)
