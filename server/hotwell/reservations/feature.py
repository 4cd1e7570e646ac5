from hotwell.feature import Feature

RESERVATIONS = Feature()
