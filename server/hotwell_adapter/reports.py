"""Messages that an adapter sends to the server."""

from enum import StrEnum
from typing import Annotated, Self, TypeVar
from uuid import UUID

from pydantic import (
    AwareDatetime,
    Field,
    StringConstraints,
    ValidationError,
    ValidatorFunctionWrapHandler,
    WrapValidator,
    field_validator,
    model_validator,
)

from hotwell_adapter.camel_model import CamelModel
from hotwell_adapter.commands import BathLevel, SolarShift
from hotwell_adapter.quantities import HeatingMode

NAMESPACE = "/adapter"
MAX_TANK_L = 2000
MAX_HEATING_RUN_HOURS = 48


def _replace_invalid_with_null(value: object, handler: ValidatorFunctionWrapHandler) -> object:
    try:
        return handler(value)
    except ValidationError:
        return None


T = TypeVar("T")
Reading = Annotated[T | None, WrapValidator(_replace_invalid_with_null)]
TankLitres = Annotated[int, Field(strict=True, ge=0, le=MAX_TANK_L)]
ZeroToHundred = Annotated[int, Field(strict=True, ge=0, le=100)]
DeviceText = Annotated[str, StringConstraints(pattern=r"^[ -~]{1,64}$")]


class HeatingState(StrEnum):
    IDLE = "idle"
    HEATING = "heating"
    EXTRA = "extra"
    STOPPED_AWAY = "stoppedAway"


class BathState(StrEnum):
    OFF = "off"
    FILLING = "filling"
    KEEPING_WARM = "keepingWarm"
    REHEATING = "reheating"
    ERROR = "error"


class Capability(StrEnum):
    FILL_BATH = "fillBath"
    SET_BATH_TEMPERATURE = "setBathTemperature"
    SET_BATH_LEVEL = "setBathLevel"
    REHEAT_BATH = "reheatBath"
    EXTRA_HEAT = "extraHeat"
    AWAY_STOP = "awayStop"
    SET_HEATING_MODE = "setHeatingMode"
    SHIFT_HEATING = "shiftHeating"
    MEASURE_TANK_TEMPERATURE = "measureTankTemperature"
    MEASURE_BATH_TEMPERATURE = "measureBathTemperature"
    MEASURE_USAGE = "measureUsage"


class RefusalCode(StrEnum):
    HEATER_FAULT = "heaterFault"
    HEATER_NOT_RESPONDING = "heaterNotResponding"
    NOT_SUPPORTED = "notSupported"
    VALUE_REJECTED = "valueRejected"
    NOT_ENOUGH_HOT_WATER = "notEnoughHotWater"
    TANK_FULL = "tankFull"
    REFUSED = "refused"


class DrawKind(StrEnum):
    TAP = "tap"
    BATH = "bath"


class HeatingRunKind(StrEnum):
    NIGHT = "night"
    SOLAR = "solar"
    EXTRA = "extra"


class DeviceInfo(CamelModel):
    model: Reading[DeviceText] = None
    serial: Reading[DeviceText] = None
    tank_capacity_l: Reading[Annotated[TankLitres, Field(gt=0)]] = None
    input_kw: Reading[Annotated[float, Field(gt=0, le=20)]] = None
    capabilities: list[Capability]

    @field_validator("capabilities", mode="before")
    @classmethod
    def drop_unknown_capabilities(cls, value: object) -> object:
        if not isinstance(value, list):
            return value
        return [capability for capability in Capability if capability in value]


class Readings(CamelModel):
    tank_remaining_l: Reading[TankLitres] = None
    tank_temp_c: Reading[ZeroToHundred] = None
    heating_state: Reading[HeatingState] = None
    heating_mode: Reading[HeatingMode] = None
    solar_shift: Reading[SolarShift] = None
    bath_state: Reading[BathState] = None
    bath_temp_c: Reading[ZeroToHundred] = None
    bath_level: Reading[BathLevel] = None
    bath_fill_pct: Reading[ZeroToHundred] = None
    error_code: Reading[DeviceText] = None


class StatusReport(Readings):
    is_heater_responding: bool = True


class PairingReport(CamelModel):
    age_seconds: float = Field(ge=0, le=86_400)
    """The time since the pairing button was pressed."""


class CommandResult(CamelModel):
    id: UUID
    accepted: bool
    code: Reading[RefusalCode] = None


class DrawReport(CamelModel):
    id: UUID
    started_at: AwareDatetime
    volume_l: float = Field(ge=0, le=MAX_TANK_L)
    kind: DrawKind
    command_id: UUID | None = None


class HeatingRunReport(CamelModel):
    id: UUID
    started_at: AwareDatetime
    ended_at: AwareDatetime | None = None
    kind: HeatingRunKind

    @model_validator(mode="after")
    def check_duration(self) -> Self:
        hours = ((self.ended_at or self.started_at) - self.started_at).total_seconds() / 3600
        if not 0 <= hours <= MAX_HEATING_RUN_HOURS:
            raise ValueError(f"endedAt must be 0 to {MAX_HEATING_RUN_HOURS} h after startedAt")
        return self


UsageReport = DrawReport | HeatingRunReport
