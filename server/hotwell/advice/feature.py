from apiflask import APIFlask

from hotwell.advice.recommendations import publish_mode_change
from hotwell.advice.routes import blueprint
from hotwell.advice.tank_monitor import check_reported_tank, check_tank_on_enabling
from hotwell.feature import Feature
from hotwell.heaters.signals import heater_updated, status_reported


def _connect_receivers(_app: APIFlask) -> None:
    status_reported.connect(check_reported_tank)
    status_reported.connect(publish_mode_change)
    heater_updated.connect(check_tank_on_enabling)


ADVICE = Feature(blueprint=blueprint, initialize=_connect_receivers)
