"""Receivers get the `Heater` as the sender, and run inside the sender's transaction."""

from dataclasses import dataclass

from blinker import Signal

from hotwell.adapters.models import HeaterStatus
from hotwell_adapter.reports import Readings


@dataclass(frozen=True)
class StatusChange:
    previous: Readings
    was_online: bool
    status: HeaterStatus


status_reported = Signal(
    "Sent with change=StatusChange on every report, under the heater's lock. "
    "Most reports change nothing, so a receiver returns before any query in that case."
)
heater_updated = Signal("Sent with changed_names=set[str], the Heater attributes that changed.")
