from hotwell.feature import Feature
from hotwell.household.routes import blueprint

HOUSEHOLD = Feature(blueprint=blueprint)
