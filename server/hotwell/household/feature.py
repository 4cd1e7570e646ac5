from apiflask import APIFlask

from hotwell.accounts.signals import user_renamed
from hotwell.feature import Feature
from hotwell.household.invitations import record_delivery_state
from hotwell.household.members import publish_new_name
from hotwell.household.routes import blueprint
from hotwell.outbox.service import delivery_attempted


def _connect_receivers(_app: APIFlask) -> None:
    delivery_attempted.connect(record_delivery_state)
    user_renamed.connect(publish_new_name)


HOUSEHOLD = Feature(blueprint=blueprint, initialize=_connect_receivers)
