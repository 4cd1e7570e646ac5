from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import AfterValidator, ConfigDict, Field, model_validator

from hotwell.adapters.models import HeaterStatus
from hotwell.adapters.schemas import AdapterId
from hotwell.heaters.access import Permission, list_permissions
from hotwell.heaters.models import Membership, Role
from hotwell.heaters.rules import (
    HEATER_RULES,
    MAX_SOLAR_KW,
    MIN_SOLAR_KW,
    MIN_TANK_CAPACITY_L,
    HeaterRules,
)
from hotwell.input_types import Name, Timezone
from hotwell_adapter.camel_model import CamelModel
from hotwell_adapter.commands import SolarShift
from hotwell_adapter.quantities import HeatingMode
from hotwell_adapter.reports import MAX_TANK_L, BathState, Capability, HeatingState, Readings

SolarKw = Annotated[
    float, Field(ge=MIN_SOLAR_KW, le=MAX_SOLAR_KW), AfterValidator(lambda kw: round(kw, 1))
]


class HomeLocation(CamelModel):
    home_lat: Annotated[float, Field(ge=-90, le=90)] | None = None
    home_lon: Annotated[float, Field(ge=-180, le=180)] | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        is_one_sent = len(self.model_fields_set & {"home_lat", "home_lon"}) == 1
        if is_one_sent or (self.home_lat is None) != (self.home_lon is None):
            raise ValueError("homeLat and homeLon must be set together")
        return self


class LinkRequest(HomeLocation):
    adapter_id: AdapterId
    name: Name
    timezone: Timezone


class HeaterUpdate(HomeLocation):
    """An absent field stays as it is. Null clears the home location, and is ignored elsewhere."""

    model_config = ConfigDict(extra="forbid")

    name: Name | None = None
    timezone: Timezone | None = None
    entered_capacity_l: Annotated[int, Field(ge=MIN_TANK_CAPACITY_L, le=MAX_TANK_L)] | None = Field(
        default=None, alias="tankCapacityL"
    )
    has_solar: bool | None = None
    solar_kw: SolarKw | None = None
    is_storm_reserve_enabled: bool | None = None
    is_auto_extra_heat_enabled: bool | None = None


class HeaterResponse(CamelModel):
    id: UUID
    adapter_id: str
    owner_id: UUID
    name: str
    timezone: str
    model: str | None
    serial: str | None
    tank_capacity_l: int | None
    is_capacity_reported: bool
    capabilities: list[Capability]
    home_lat: float | None
    home_lon: float | None
    has_home_location: bool
    linked_at: datetime
    has_solar: bool
    solar_kw: float | None
    is_storm_reserve_enabled: bool
    is_auto_extra_heat_enabled: bool
    role: Role
    can_operate: bool
    permissions: list[Permission]
    rules: HeaterRules

    @classmethod
    def from_membership(cls, membership: Membership) -> Self:
        heater = membership.heater
        permissions = list_permissions(membership)
        is_location_visible = Permission.VIEW_HOME_LOCATION in permissions
        return cls(
            id=heater.id,
            adapter_id=heater.adapter_id,
            owner_id=heater.owner_id,
            name=heater.name,
            timezone=heater.timezone,
            model=heater.adapter.model,
            serial=heater.adapter.serial,
            tank_capacity_l=heater.tank_capacity_l,
            is_capacity_reported=heater.adapter.tank_capacity_l is not None,
            capabilities=[Capability(name) for name in heater.adapter.capabilities],
            home_lat=heater.home_lat if is_location_visible else None,
            home_lon=heater.home_lon if is_location_visible else None,
            has_home_location=heater.home_lat is not None,
            linked_at=heater.linked_at,
            has_solar=heater.has_solar,
            solar_kw=heater.solar_kw,
            is_storm_reserve_enabled=heater.is_storm_reserve_enabled,
            is_auto_extra_heat_enabled=heater.is_auto_extra_heat_enabled,
            role=membership.role,
            can_operate=membership.can_operate,
            permissions=permissions,
            rules=HEATER_RULES,
        )


class HeaterList(CamelModel):
    items: list[HeaterResponse]


class StatusResponse(CamelModel):
    heater_id: UUID
    version: int
    online: bool
    reported_at: datetime | None
    tank_remaining_l: int | None
    tank_temp_c: int | None
    heating_state: HeatingState | None
    heating_mode: HeatingMode | None
    solar_shift: SolarShift | None
    bath_state: BathState | None
    bath_state_since: datetime | None
    bath_temp_c: int | None
    bath_level: int | None
    bath_fill_pct: int | None
    error_code: str | None

    @classmethod
    def from_status(cls, heater_id: UUID, status: HeaterStatus) -> Self:
        return cls(
            heater_id=heater_id,
            version=status.version,
            online=status.online,
            reported_at=status.reported_at,
            bath_state_since=status.bath_state_since,
            **{name: getattr(status, name) for name in Readings.model_fields},
        )


class TimezoneResponse(CamelModel):
    name: str
    utc_offset_minutes: int


class TimezoneList(CamelModel):
    items: list[TimezoneResponse]
