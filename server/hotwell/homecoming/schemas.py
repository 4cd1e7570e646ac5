from datetime import datetime
from uuid import UUID

from pydantic import Field, StrictBool

from hotwell.heaters.rules import MAX_HOMECOMING_RADIUS_M, MIN_HOMECOMING_RADIUS_M
from hotwell_adapter.camel_model import CamelModel


class GeoSettingUpdate(CamelModel):
    enabled: StrictBool
    radius_m: int = Field(ge=MIN_HOMECOMING_RADIUS_M, le=MAX_HOMECOMING_RADIUS_M)


class GeoSettingResponse(CamelModel):
    user_id: UUID
    heater_id: UUID
    enabled: bool
    radius_m: int
    last_triggered_at: datetime | None


class GeofenceEntryResponse(CamelModel):
    is_triggered: bool
    """False if homecoming is off, push cannot reach the user, or the 6-hour limit applies."""
