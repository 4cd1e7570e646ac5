from hotwell.accounts.routes import blueprint
from hotwell.feature import Feature

ACCOUNTS = Feature(blueprint=blueprint)
