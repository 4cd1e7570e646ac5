from hotwell.feature import Feature

ADVICE = Feature()
