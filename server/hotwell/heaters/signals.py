"""Receivers run inside the sender's transaction. The sender is the `Heater` unless stated."""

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
    "Sent with change=StatusChange under the heater's lock, for each report that changes a "
    "reading, brings the heater online, or arrives while a command is open."
)
heater_updated = Signal("Sent with changed_names=set[str], the Heater attributes that changed.")
member_removing = Signal(
    "Sent with the Membership as the sender, before it is deleted: on removal, on leaving and on "
    "deletion of the member's account. Not sent when the heater itself is deleted."
)
timezone_changing = Signal("Sent under the heater's lock, while `timezone` has its previous value.")
