from hotwell.feature import Feature
from hotwell.heaters.namespace import register_phone_namespace
from hotwell.heaters.routes import blueprint

HEATERS = Feature(blueprint=blueprint, initialize=lambda _app: register_phone_namespace())
