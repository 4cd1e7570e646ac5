ROWS = [
    ("GET", "/heaters/<uuid:heater_id>", "view"),
    ("PATCH", "/heaters/<uuid:heater_id>", "configure"),
    ("GET", "/heaters/<uuid:heater_id>/status", "view"),
]
