from hotwell.feature import Feature
from hotwell.homecoming.routes import blueprint

HOMECOMING = Feature(blueprint=blueprint)
