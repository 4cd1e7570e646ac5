from apiflask import APIFlask

from hotwell.feature import Feature, Job
from hotwell.heaters.signals import heater_updated, member_removing
from hotwell.notifications.service import push_undelivered
from hotwell.watch_over.delivery import mail_undelivered_push
from hotwell.watch_over.jobs import run_due_checks
from hotwell.watch_over.routes import blueprint
from hotwell.watch_over.service import remove_recipient, reschedule_for_timezone


def _connect_receivers(_app: APIFlask) -> None:
    heater_updated.connect(reschedule_for_timezone)
    member_removing.connect(remove_recipient)
    push_undelivered.connect(mail_undelivered_push)


WATCH_OVER = Feature(
    blueprint=blueprint,
    # Adapters reconnect first, so that a check missed during an outage does not report "offline".
    jobs=[Job(run_due_checks, interval_seconds=5, start_delay_seconds=60)],
    initialize=_connect_receivers,
)
