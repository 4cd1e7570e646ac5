from datetime import datetime
from uuid import UUID

from pydantic import Field, StrictBool

from hotwell.reservations.models import SkipReason
from hotwell_adapter.camel_model import CamelModel
from hotwell_adapter.commands import BathLevel, BathTempC, TimeOfDay


class ReservationRequest(CamelModel):
    ready_at: TimeOfDay = Field(description="In the heater's time zone, on a 15-minute step.")
    repeat_daily: StrictBool = False
    temp_c: BathTempC
    level: BathLevel
    enabled: StrictBool = True


class SkippedRun(CamelModel):
    ready_at: datetime
    reason: SkipReason


class ReservationResponse(CamelModel):
    id: UUID
    heater_id: UUID
    ready_at: TimeOfDay
    repeat_daily: bool
    temp_c: int
    level: int
    enabled: bool
    next_ready_at: datetime | None = Field(description="The next bath outside an away period.")
    is_paused: bool = Field(description="An away period covers the next occurrence of readyAt.")
    last_sent_ready_at: datetime | None = Field(
        description="The latest occurrence, if a fill was sent for it. It cannot run again."
    )
    last_skip: SkippedRun | None = Field(description="Set if the latest run was skipped.")


class ReservationList(CamelModel):
    items: list[ReservationResponse]
