from apiflask import APIFlask

from hotwell.feature import Feature
from hotwell.heaters.signals import timezone_changing
from hotwell.usage.routes import blueprint
from hotwell.usage.service import freeze_past_days


def _connect_receivers(_app: APIFlask) -> None:
    timezone_changing.connect(freeze_past_days)


USAGE = Feature(blueprint=blueprint, initialize=_connect_receivers)
