from apiflask import APIFlask

from hotwell.commands.lifecycle import confirm_commands, time_out_commands
from hotwell.commands.routes import blueprint
from hotwell.feature import Feature, Job
from hotwell.heaters.signals import status_reported


def _connect_receivers(_app: APIFlask) -> None:
    status_reported.connect(confirm_commands)


COMMANDS = Feature(
    blueprint=blueprint,
    jobs=[Job(time_out_commands, interval_seconds=1)],
    initialize=_connect_receivers,
)
