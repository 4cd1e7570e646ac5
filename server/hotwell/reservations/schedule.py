from datetime import datetime, timedelta

from hotwell.local_time import find_next_occurrence
from hotwell.reservations.models import Reservation
from hotwell_adapter.quantities import BATH_FILL_L_PER_MINUTE, calculate_bath_volume_l


def schedule_next_run(reservation: Reservation, after: datetime) -> None:
    """Schedule the first occurrence later than `after` for which no fill has been sent."""
    if not reservation.enabled:
        reservation.next_ready_at = reservation.next_run_at = None
        return
    zone = reservation.heater.zone
    ready_at = find_next_occurrence(reservation.ready_at, zone, after)
    if ready_at == reservation.last_sent_ready_at:
        ready_at = find_next_occurrence(reservation.ready_at, zone, ready_at)
    fill_minutes = calculate_bath_volume_l(reservation.level) / BATH_FILL_L_PER_MINUTE
    reservation.next_ready_at = ready_at
    reservation.next_run_at = ready_at - timedelta(minutes=fill_minutes)
