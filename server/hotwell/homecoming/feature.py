from hotwell.feature import Feature

HOMECOMING = Feature()
