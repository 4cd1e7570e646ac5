from datetime import date, datetime
from uuid import UUID

from pydantic import Field

from hotwell.away.models import AwayState
from hotwell.commands.schemas import CommandResponse
from hotwell_adapter.camel_model import CamelModel


class AwayPeriodRequest(CamelModel):
    start: date
    end: date = Field(description="The return date.")


class AwayPeriodResponse(CamelModel):
    id: UUID
    heater_id: UUID
    start: date
    end: date
    active: bool
    state: AwayState
    is_cancelled: bool
    stops_at: datetime
    resumes_at: datetime
    command: CommandResponse | None = Field(description="The latest attempt to stop or resume.")


class CurrentAwayPeriod(CamelModel):
    period: AwayPeriodResponse | None
