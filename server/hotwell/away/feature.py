from apiflask import APIFlask

from hotwell.away import jobs
from hotwell.away.routes import blueprint
from hotwell.commands.lifecycle import command_finished
from hotwell.feature import Feature, Job
from hotwell.heaters.signals import heater_updated, status_reported


def _connect_receivers(_app: APIFlask) -> None:
    command_finished.connect(jobs.handle_command_finished)
    status_reported.connect(jobs.handle_status_report)
    heater_updated.connect(jobs.handle_heater_update)


AWAY = Feature(
    blueprint=blueprint,
    jobs=[Job(jobs.advance_due_periods, interval_seconds=1)],
    initialize=_connect_receivers,
)
