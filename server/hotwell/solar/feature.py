from hotwell.feature import Feature

SOLAR = Feature()
