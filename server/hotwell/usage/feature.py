from hotwell.feature import Feature

USAGE = Feature()
