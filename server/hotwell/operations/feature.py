from hotwell.feature import Feature

OPERATIONS = Feature()
