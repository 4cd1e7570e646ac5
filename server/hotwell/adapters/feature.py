from apiflask import APIFlask

from hotwell.adapters.admission import HandshakeQueue
from hotwell.adapters.namespace import register_adapter_namespace
from hotwell.adapters.routes import blueprint
from hotwell.adapters.status import mark_silent_heaters_offline
from hotwell.feature import Feature, Job


def _initialize_adapters(app: APIFlask) -> None:
    register_adapter_namespace()
    app.wsgi_app = HandshakeQueue(app.wsgi_app)  # type: ignore[method-assign]


ADAPTERS = Feature(
    blueprint=blueprint,
    jobs=[Job(mark_silent_heaters_offline, interval_seconds=5)],
    initialize=_initialize_adapters,
)
