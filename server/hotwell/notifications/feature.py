from apiflask import APIFlask

from hotwell.feature import Feature, Job
from hotwell.heaters.signals import status_reported
from hotwell.notifications import delivery, heater_alerts
from hotwell.notifications.routes import blueprint
from hotwell.outbox.service import group_undelivered


def _connect_receivers(_app: APIFlask) -> None:
    group_undelivered.connect(delivery.announce_undelivered_push)
    status_reported.connect(heater_alerts.notify_status_change)


NOTIFICATIONS = Feature(
    blueprint=blueprint,
    jobs=[
        # The first run comes one interval after a start. By then adapters that lost contact only
        # because the server was down have reconnected, and their households get no false alert.
        Job(heater_alerts.notify_long_offline_periods, interval_seconds=120),
        Job(delivery.deliver_due_apns_pushes, interval_seconds=1),
        Job(delivery.deliver_due_fcm_pushes, interval_seconds=1),
    ],
    initialize=_connect_receivers,
)
