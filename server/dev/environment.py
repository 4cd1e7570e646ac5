from dataclasses import dataclass
from typing import cast

from apscheduler.schedulers.background import BackgroundScheduler
from flask import current_app

from dev.clock import MovableClock
from dev.fleet import Fleet
from hotwell.mail.message import MailMessage


@dataclass(frozen=True)
class DevEnvironment:
    clock: MovableClock
    fleet: Fleet
    scheduler: BackgroundScheduler
    sent_mail: list[MailMessage]


def get_dev_environment() -> DevEnvironment:
    return cast(DevEnvironment, current_app.extensions["dev"])
