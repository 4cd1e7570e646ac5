"""The production entry, for gunicorn's gevent worker."""

import gc

import gevent

from hotwell.production import create_app
from hotwell.scheduler import start_scheduler

app = create_app()

# Each socket starts several greenlets, and by default each of them captures its parent's stack.
gevent.config.track_greenlet_tree = False
# Sockets are long-lived objects, which the default thresholds would scan again and again.
gc.freeze()
gc.set_threshold(20_000, 20, 20)

scheduler = start_scheduler(app)
