"""The production application. `FLASK_APP=hotwell.production` selects it for `flask` commands."""

from apiflask import APIFlask
from pydantic import ValidationError

from hotwell import app
from hotwell.mail.smtp import SmtpSender
from hotwell.notifications.platform_sender import create_push_sender
from hotwell.services import Services, read_system_clock
from hotwell.settings import Settings, SmtpSettings
from hotwell.solar.forecast_client import create_forecast_source


def create_app() -> APIFlask:
    try:
        return app.create_app(Settings(), create_services())
    except ValidationError as error:
        problems = "; ".join(
            f"{'.'.join(map(str, problem['loc'])).upper()}: {problem['msg']}"
            for problem in error.errors()
        )
        raise SystemExit(f"Invalid settings. {problems}") from None


def create_services() -> Services:
    return Services(
        get_now=read_system_clock,
        send_mail=SmtpSender(SmtpSettings()).send_mail,
        push_sender=create_push_sender(),
        forecast_source=create_forecast_source(),
    )
