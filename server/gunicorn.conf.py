"""Read by `gunicorn` in this directory; see docs/deployment.md.

The master process runs this file before the worker has patched the standard library for gevent.
psycopg and ssl must be imported after that, so the application is imported only inside hooks.
"""

import resource
from typing import Any

from hotwell.operations.log_format import LOGGING_CONFIG

wsgi_app = "hotwell.wsgi:app"
bind = "127.0.0.1:8000"
worker_class = "gevent"
workers = 1
worker_connections = 10_000
backlog = 4096
keepalive = 5
graceful_timeout = 15
control_socket_disable = True
logconfig_dict = LOGGING_CONFIG


def on_starting(_arbiter: Any) -> None:
    """Each socket needs a file descriptor, and the usual soft limit is 1,024."""
    soft_limit, hard_limit = resource.getrlimit(resource.RLIMIT_NOFILE)
    required_limit = min(2 * worker_connections, hard_limit)
    resource.setrlimit(resource.RLIMIT_NOFILE, (max(soft_limit, required_limit), hard_limit))


def post_worker_init(worker: Any) -> None:
    from hotwell.operations.shutdown import prepare_graceful_shutdown
    from hotwell.wsgi import app, scheduler

    prepare_graceful_shutdown(app, scheduler, is_running=lambda: worker.alive)


def worker_exit(_arbiter: Any, worker: Any) -> None:
    """Wait for running jobs. The master calls this too, with a worker that has not booted."""
    if worker.booted:
        from hotwell.wsgi import scheduler

        scheduler.shutdown()
