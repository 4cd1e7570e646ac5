from datetime import date, datetime, timedelta

from hotwell.away.queries import list_away_dates
from hotwell.heaters.models import Heater
from hotwell.heaters.rules import MAX_AWAY_DAYS
from hotwell.local_time import find_next_occurrence, get_local_date
from hotwell.reservations.models import Reservation
from hotwell.reservations.schemas import ReservationResponse, SkippedRun
from hotwell.services import get_now

# Reaches past the longest away period that can cover a reservation's next occurrence.
_AWAY_SEARCH_RANGE = timedelta(days=MAX_AWAY_DAYS + 3)


def build_responses(heater: Heater, reservations: list[Reservation]) -> list[ReservationResponse]:
    today = get_local_date(get_now(), heater.zone)
    away_dates = list_away_dates(heater, today, today + _AWAY_SEARCH_RANGE)
    return [_build_response(reservation, away_dates) for reservation in reservations]


def _build_response(reservation: Reservation, away_dates: set[date]) -> ReservationResponse:
    next_ready_at = _find_next_bath(reservation, away_dates)
    skipped_at, reason = reservation.last_ready_at, reservation.last_skip_reason
    return ReservationResponse(
        id=reservation.id,
        heater_id=reservation.heater_id,
        ready_at=f"{reservation.ready_at:%H:%M}",
        repeat_daily=reservation.repeat_daily,
        temp_c=reservation.temp_c,
        level=reservation.level,
        enabled=reservation.enabled,
        next_ready_at=next_ready_at,
        is_paused=next_ready_at != reservation.next_ready_at,
        last_sent_ready_at=reservation.last_sent_ready_at,
        last_skip=SkippedRun(ready_at=skipped_at, reason=reason) if skipped_at and reason else None,
    )


def _find_next_bath(reservation: Reservation, away_dates: set[date]) -> datetime | None:
    zone = reservation.heater.zone
    ready_at = reservation.next_ready_at
    while ready_at is not None and get_local_date(ready_at, zone) in away_dates:
        if not reservation.repeat_daily:
            return None
        ready_at = find_next_occurrence(reservation.ready_at, zone, ready_at)
    return ready_at
