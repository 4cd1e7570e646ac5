from hotwell.feature import Feature

SUPPORT = Feature()
