from collections.abc import Callable
from dataclasses import dataclass
from datetime import UTC, datetime
from typing import cast

from flask import current_app

from hotwell.mail.message import MailMessage
from hotwell.notifications.push_sender import PushSender
from hotwell.settings import Settings
from hotwell.solar.forecast import ForecastSource


@dataclass(frozen=True)
class Services:
    """Everything outside the process and its database. The entry point supplies it."""

    get_now: Callable[[], datetime]
    send_mail: Callable[[MailMessage], None]
    push_sender: PushSender
    forecast_source: ForecastSource


def read_system_clock() -> datetime:
    return datetime.now(UTC)


def get_services() -> Services:
    return cast(Services, current_app.extensions["services"])


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])


def get_now() -> datetime:
    return get_services().get_now()
