import datetime as dt
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from hotwell.watch_over.models import WatchResult
from hotwell_adapter.camel_model import CamelModel
from hotwell_adapter.commands import TimeOfDay


class WatchChannel(StrEnum):
    PUSH = "push"
    EMAIL = "email"


class WatchSettingRequest(CamelModel):
    enabled: bool
    time: TimeOfDay
    recipients: list[UUID] = Field(max_length=100, description="At least one, while enabled.")


class WatchMemberResponse(CamelModel):
    user_id: UUID
    display_name: str
    channel: WatchChannel


class WatchCheckResponse(CamelModel):
    scheduled_at: dt.datetime
    date: dt.date
    result: WatchResult
    last_use_at: dt.datetime | None
    is_away: bool
    is_late: bool


class WatchSettingResponse(CamelModel):
    enabled: bool
    time: TimeOfDay
    recipients: list[UUID]
    next_check_at: dt.datetime | None
    members: list[WatchMemberResponse] = Field(description="Everyone who can be a recipient.")
    checks: list[WatchCheckResponse] = Field(description="The latest results, newest first.")
