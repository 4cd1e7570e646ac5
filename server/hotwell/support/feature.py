from apiflask import APIFlask

from hotwell.feature import Feature
from hotwell.outbox.service import delivery_attempted
from hotwell.support.cli import manual_commands
from hotwell.support.routes import blueprint
from hotwell.support.settings import SupportSettings, set_support_settings
from hotwell.support.tickets import record_delivery_attempt


def _initialize_support(app: APIFlask) -> None:
    set_support_settings(app, SupportSettings())
    app.cli.add_command(manual_commands)
    delivery_attempted.connect(record_delivery_attempt)


SUPPORT = Feature(blueprint=blueprint, initialize=_initialize_support)
