ROWS = [
    ("GET", "/heaters/<uuid:heater_id>/usage", "view"),
    ("GET", "/heaters/<uuid:heater_id>/heating-runs", "view"),
]
