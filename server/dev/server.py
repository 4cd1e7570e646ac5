import signal
import socket

import gevent
from apiflask import APIFlask
from flask_cors import CORS
from flask_migrate import upgrade
from gevent.pywsgi import WSGIHandler, WSGIServer
from sqlalchemy import create_engine

from dev import adapter_routes, forecast, push, routes
from dev.clock import MovableClock
from dev.environment import DevEnvironment
from dev.fleet import Fleet
from dev.seed import seed_household
from dev.settings import create_dev_settings
from dev.state import StateStore
from hotwell.app import create_app
from hotwell.mail.message import MailMessage
from hotwell.scheduler import start_scheduler
from hotwell.services import Services

# The browser preview, on any port.
_PREVIEW_ORIGINS = r"http://(localhost|127\.0\.0\.1)(:\d+)?$"


class _RequestHandler(WSGIHandler):
    def run_application(self) -> None:
        # Otherwise gevent reads a WebSocket's closing frame as the next HTTP request.
        if "HTTP_UPGRADE" in (self.environ or {}):
            self.close_connection = True
        super().run_application()


def run_server(database_url: str, host: str, port: int, *, should_seed: bool) -> None:
    settings = create_dev_settings(database_url)
    store = StateStore(create_engine(settings.database_url))
    clock = MovableClock(store)
    sent_mail: list[MailMessage] = []
    services = Services(
        get_now=clock.get_now,
        send_mail=sent_mail.append,
        push_sender=push.RecordingPushSender(),
        forecast_source=forecast.FakeForecastSource(),
    )
    app = create_app(settings, services)
    _add_dev_routes(app)
    with app.app_context():
        upgrade()

    server = WSGIServer((host, port), app, log=None, handler_class=_RequestHandler)
    server.start()
    # As gunicorn does: Nagle's algorithm would hold the second of two events for 40 ms.
    server.socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
    server_url = f"http://{'127.0.0.1' if host == '0.0.0.0' else host}:{server.server_port}"
    fleet = Fleet(server_url, clock, store)
    scheduler = start_scheduler(app)
    app.extensions["dev"] = DevEnvironment(clock, fleet, scheduler, sent_mail)
    if should_seed:
        with app.app_context():
            seed_household(fleet)
    fleet.synchronize_all()
    polling = gevent.spawn(fleet.poll_forever)
    print(f"Hotwell server ready at {server_url}", flush=True)

    for signal_number in (signal.SIGINT, signal.SIGTERM):
        gevent.signal_handler(signal_number, polling.kill)
    polling.join()
    scheduler.shutdown()
    for adapter in fleet.adapters.values():
        adapter.disconnect()
    server.stop(timeout=0.2)


def _add_dev_routes(app: APIFlask) -> None:
    CORS(app, origins=_PREVIEW_ORIGINS, max_age=600)
    for module in (routes, adapter_routes, push, forecast):
        app.register_blueprint(module.blueprint)
