from apiflask import APIFlask

from hotwell.feature import Feature, Job
from hotwell.notifications import delivery
from hotwell.notifications.routes import blueprint
from hotwell.outbox.service import group_undelivered


def _connect_receivers(_app: APIFlask) -> None:
    group_undelivered.connect(delivery.announce_undelivered_push)


NOTIFICATIONS = Feature(
    blueprint=blueprint,
    jobs=[
        Job(delivery.deliver_due_apns_pushes, interval_seconds=1),
        Job(delivery.deliver_due_fcm_pushes, interval_seconds=1),
    ],
    initialize=_connect_receivers,
)
