from hotwell.feature import Feature

HOUSEHOLD = Feature()
