from hotwell.adapters.namespace import register_adapter_namespace
from hotwell.adapters.routes import blueprint
from hotwell.adapters.status import mark_silent_heaters_offline
from hotwell.feature import Feature, Job

ADAPTERS = Feature(
    blueprint=blueprint,
    jobs=[Job(mark_silent_heaters_offline, interval_seconds=5)],
    initialize=lambda _app: register_adapter_namespace(),
)
