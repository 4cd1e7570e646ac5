from hotwell.feature import Feature

WATCH_OVER = Feature()
