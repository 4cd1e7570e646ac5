"""Messages that the server sends to an adapter."""

import datetime as dt
from enum import StrEnum
from typing import Annotated, Self
from uuid import UUID

from pydantic import (
    AwareDatetime,
    ConfigDict,
    Field,
    JsonValue,
    StringConstraints,
    model_validator,
)

from hotwell_adapter import quantities
from hotwell_adapter.camel_model import CamelModel
from hotwell_adapter.quantities import ExtraHeatAmount, HeatingMode

BathTempC = Annotated[
    int, Field(strict=True, ge=quantities.MIN_BATH_TEMP_C, le=quantities.MAX_BATH_TEMP_C)
]
BathLevel = Annotated[
    int, Field(strict=True, ge=quantities.MIN_BATH_LEVEL, le=quantities.MAX_BATH_LEVEL)
]
TimeOfDay = Annotated[str, StringConstraints(pattern=r"^([01][0-9]|2[0-3]):[0-5][0-9]$")]


class CommandType(StrEnum):
    FILL_BATH = "fillBath"
    STOP_BATH = "stopBath"
    REHEAT_BATH = "reheatBath"
    EXTRA_HEAT = "extraHeat"
    AWAY_STOP = "awayStop"
    CANCEL_AWAY = "cancelAway"
    SET_SCHEDULE = "setSchedule"


BATH_COMMAND_TYPES = (CommandType.FILL_BATH, CommandType.STOP_BATH, CommandType.REHEAT_BATH)


class CommandParams(CamelModel):
    """The parameters of a command that takes none."""

    model_config = ConfigDict(extra="forbid")


class FillBathParams(CommandParams):
    """A null value keeps the heater's own setting."""

    temp_c: BathTempC | None
    level: BathLevel | None


class ExtraHeatParams(CommandParams):
    amount: ExtraHeatAmount


class AwayStopParams(CommandParams):
    start: dt.date
    end: dt.date


class SolarShift(CamelModel):
    """Heating moved from the night before `date` into that day; 0 minutes clears the shift."""

    date: dt.date
    start_time: TimeOfDay
    planned_shift_minutes: int = Field(ge=0, le=480)


class SetScheduleParams(CommandParams):
    """A null value stays as it is."""

    heating_mode: HeatingMode | None = None
    solar_shift: SolarShift | None = None

    @model_validator(mode="after")
    def require_one_value(self) -> Self:
        if self.heating_mode is None and self.solar_shift is None:
            raise ValueError("heatingMode or solarShift is required")
        return self


class CommandMessage(CamelModel):
    id: UUID
    type: CommandType
    params: dict[str, JsonValue]
    expires_at: AwareDatetime


class StatusAcknowledgement(CamelModel):
    server_time: AwareDatetime
    timezone: str | None
    """The IANA zone of the linked heater; null while the adapter is unlinked."""
    is_busy: bool = False
    """Asks the adapter to keep gradual changes for its next periodic report."""
