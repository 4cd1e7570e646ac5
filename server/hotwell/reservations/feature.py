from apiflask import APIFlask

from hotwell.commands.lifecycle import command_finished
from hotwell.feature import Feature, Job
from hotwell.heaters.signals import heater_updated
from hotwell.reservations.jobs import handle_command_finished, run_due_reservations
from hotwell.reservations.routes import blueprint
from hotwell.reservations.service import handle_heater_update


def _connect_receivers(_app: APIFlask) -> None:
    command_finished.connect(handle_command_finished)
    heater_updated.connect(handle_heater_update)


RESERVATIONS = Feature(
    blueprint=blueprint,
    jobs=[Job(run_due_reservations, interval_seconds=5)],
    initialize=_connect_receivers,
)
