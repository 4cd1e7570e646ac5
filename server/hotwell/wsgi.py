"""The production entry, for gunicorn's gevent worker."""

from hotwell.production import create_app
from hotwell.scheduler import start_scheduler

app = create_app()
scheduler = start_scheduler(app)
