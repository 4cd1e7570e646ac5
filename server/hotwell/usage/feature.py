from hotwell.feature import Feature
from hotwell.usage.routes import blueprint

USAGE = Feature(blueprint=blueprint)
