from apiflask import APIFlask
from flask_mail import Mail

from hotwell.feature import Feature, Job
from hotwell.mail.service import deliver_due_mail


def _initialize_mail(app: APIFlask) -> None:
    Mail(app)


MAIL = Feature(jobs=[Job(deliver_due_mail, interval_seconds=1)], initialize=_initialize_mail)
