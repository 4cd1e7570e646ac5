from datetime import datetime
from typing import Literal
from uuid import UUID

from pydantic import Field, RootModel

from hotwell.commands.models import CommandOrigin, CommandState, FailReason
from hotwell_adapter.camel_model import CamelModel
from hotwell_adapter.commands import (
    AwayStopParams,
    CommandParams,
    CommandType,
    ExtraHeatParams,
    FillBathParams,
    SetScheduleParams,
)
from hotwell_adapter.quantities import HeatingMode


class CommandRequestBase(CamelModel):
    id: UUID | None = Field(default=None, description="Repeating an ID returns the first command.")


class FillBathRequest(CommandRequestBase):
    type: Literal[CommandType.FILL_BATH]
    params: FillBathParams


class BathActionRequest(CommandRequestBase):
    type: Literal[CommandType.STOP_BATH, CommandType.REHEAT_BATH]
    params: CommandParams = Field(default_factory=CommandParams)


class ExtraHeatRequest(CommandRequestBase):
    type: Literal[CommandType.EXTRA_HEAT]
    params: ExtraHeatParams


class HeatingModeParams(SetScheduleParams):
    """Only the solar planner sets a shift."""

    heating_mode: HeatingMode
    solar_shift: None = None


class SetScheduleRequest(CommandRequestBase):
    type: Literal[CommandType.SET_SCHEDULE]
    params: HeatingModeParams


class CommandRequest(
    RootModel[FillBathRequest | BathActionRequest | ExtraHeatRequest | SetScheduleRequest]
):
    root: FillBathRequest | BathActionRequest | ExtraHeatRequest | SetScheduleRequest = Field(
        discriminator="type"
    )


class CommandResponse(CamelModel):
    id: UUID
    sequence: int
    heater_id: UUID
    user_id: UUID | None
    user_display_name: str | None
    origin: CommandOrigin
    type: CommandType
    params: FillBathParams | ExtraHeatParams | AwayStopParams | SetScheduleParams | CommandParams
    state: CommandState
    fail_reason: FailReason | None
    created_at: datetime
    updated_at: datetime


class CommandQuery(CamelModel):
    before: int | None = Field(default=None, ge=1, lt=2**63, description="A command's sequence.")
    limit: int = Field(default=30, ge=1, le=100)


class CommandList(CamelModel):
    items: list[CommandResponse]
