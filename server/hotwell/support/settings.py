from typing import cast

from flask import Flask, current_app
from pydantic import EmailStr, HttpUrl

from hotwell.settings import EnvironmentSettings

_EXTENSION_KEY = "support_settings"


class SupportSettings(EnvironmentSettings):
    support_email: EmailStr | None = None
    support_phone: str | None = None
    support_hours: str | None = None
    support_url: HttpUrl | None = None


def set_support_settings(app: Flask, settings: SupportSettings) -> None:
    app.extensions[_EXTENSION_KEY] = settings


def get_support_settings() -> SupportSettings:
    return cast(SupportSettings, current_app.extensions[_EXTENSION_KEY])
