from hotwell.feature import Feature

AWAY = Feature()
