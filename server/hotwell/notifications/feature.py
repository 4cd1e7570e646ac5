from hotwell.feature import Feature

NOTIFICATIONS = Feature()
