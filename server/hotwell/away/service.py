from datetime import date
from uuid import UUID

from hotwell.adapters.service import lock_status
from hotwell.away.errors import AwayErrorCode
from hotwell.away.lifecycle import advance_periods, reset_attempts
from hotwell.away.models import AwayPeriod, AwayState
from hotwell.away.queries import find_active_period
from hotwell.away.schemas import AwayPeriodRequest
from hotwell.away.signals import away_changed
from hotwell.commands.models import CommandOrigin
from hotwell.commands.refusals import check_capability
from hotwell.commands.service import send_command
from hotwell.database import db
from hotwell.errors import ConflictError, InvalidFieldError, NotFoundError
from hotwell.heaters.models import Heater
from hotwell.heaters.rules import MAX_AWAY_DAYS
from hotwell.local_time import get_local_date
from hotwell.services import get_now
from hotwell_adapter.commands import CommandParams, CommandType
from hotwell_adapter.reports import Capability

MAX_DAYS_UNTIL_START = 365


def save_period(heater: Heater, request: AwayPeriodRequest, user_id: UUID) -> None:
    """Create the heater's period, or change the dates of one that has not started."""
    status = lock_status(heater.adapter_id)
    now = get_now()
    _check_dates(request, get_local_date(now, heater.zone))
    check_capability(heater, Capability.AWAY_STOP)
    period = find_active_period(heater) or AwayPeriod(heater=heater, state=AwayState.SCHEDULED)
    if period.state is not AwayState.SCHEDULED:
        raise ConflictError(AwayErrorCode.ALREADY_STARTED, f"The period has state={period.state}")
    period.start, period.end = request.start, request.end
    db.session.add(period)
    db.session.flush()
    advance_periods([period], {heater: status}, now, user_id)
    away_changed.send(heater)


def _check_dates(request: AwayPeriodRequest, today: date) -> None:
    day_count = (request.end - request.start).days
    if request.start < today:
        raise InvalidFieldError("start", f"must be {today} or later", AwayErrorCode.START_IN_PAST)
    if (request.start - today).days > MAX_DAYS_UNTIL_START:
        message = f"must be at most {MAX_DAYS_UNTIL_START} days after {today}"
        raise InvalidFieldError("start", message, AwayErrorCode.START_TOO_LATE)
    if day_count < 0:
        raise InvalidFieldError("end", "must not precede start", AwayErrorCode.END_BEFORE_START)
    if day_count > MAX_AWAY_DAYS:
        message = f"must be at most {MAX_AWAY_DAYS} days after start"
        raise InvalidFieldError("end", message, AwayErrorCode.TOO_LONG)


def cancel_period(heater: Heater, user_id: UUID) -> None:
    status = lock_status(heater.adapter_id)
    period = find_active_period(heater)
    if period is None:
        return
    now = get_now()
    period.cancelled_on = period.cancelled_on or get_local_date(now, heater.zone)
    advance_periods([period], {heater: status}, now, user_id)
    away_changed.send(heater)


def retry_period(heater: Heater, user_id: UUID) -> None:
    """Send the stop or the resume again, after a failure or a change at the wall panel."""
    status = lock_status(heater.adapter_id)
    period = find_active_period(heater)
    if period is None:
        raise NotFoundError(f"No active away period for heater_id={heater.id}")
    reset_attempts(period)
    advance_periods([period], {heater: status}, get_now(), user_id)


def cancel_away_before_unlink(heater: Heater) -> None:
    """Tell an online heater to resume on commit. An offline one resumes on the return date."""
    status = lock_status(heater.adapter_id)
    period = find_active_period(heater)
    if period is None or not period.has_sent_stop or period.state is AwayState.RESUMED:
        return
    if status.online and heater.has_capability(Capability.AWAY_STOP):
        send_command(heater, CommandType.CANCEL_AWAY, CommandParams(), origin=CommandOrigin.AWAY)
        db.session.flush()
