ROWS = [
    ("GET", "/heaters/<uuid:heater_id>/geo-setting", "view"),
    ("PUT", "/heaters/<uuid:heater_id>/geo-setting", "operate"),
    ("POST", "/heaters/<uuid:heater_id>/geofence-entries", "operate"),
]
