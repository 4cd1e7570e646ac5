from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, StrictBool

from hotwell.input_types import reject_control_characters
from hotwell.notifications.push_sender import PushPlatform
from hotwell_adapter.camel_model import CamelModel

_SingleLine = Annotated[str, AfterValidator(reject_control_characters)]


class PushTokenRegistration(CamelModel):
    token: str = Field(max_length=1024, pattern=r"^[A-Za-z0-9_:-]+$")
    platform: PushPlatform


class TestNotificationRequest(CamelModel):
    user_id: UUID
    title: _SingleLine = Field(min_length=1, max_length=100)
    body: _SingleLine = Field(max_length=300)
    route: _SingleLine = Field(min_length=1, max_length=200)


class NotificationPreferences(CamelModel):
    """Each field is named after a NotificationKind, and is true if the user receives it."""

    bath_ready: StrictBool
    reservation_skipped: StrictBool
    heater_fault: StrictBool
    heater_offline: StrictBool
    tank_low: StrictBool
    homecoming: StrictBool
    watch_over: StrictBool
    storm_reserve: StrictBool
    household: StrictBool
