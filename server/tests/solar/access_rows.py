ROWS = [
    ("GET", "/heaters/<uuid:heater_id>/solar-plan", "view"),
    ("GET", "/heaters/<uuid:heater_id>/storm-reserve", "view"),
]
