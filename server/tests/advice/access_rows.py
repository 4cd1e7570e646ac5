ROWS = [
    ("GET", "/heaters/<uuid:heater_id>/recommendations", "view"),
    ("GET", "/heaters/<uuid:heater_id>/tariff", "view"),
    ("PUT", "/heaters/<uuid:heater_id>/tariff", "configure"),
    ("DELETE", "/heaters/<uuid:heater_id>/tariff", "configure"),
]
