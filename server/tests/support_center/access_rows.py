ROWS = [
    ("GET", "/heaters/<uuid:heater_id>/manuals", "view"),
    ("GET", "/heaters/<uuid:heater_id>/manuals/model", "view"),
    ("GET", "/heaters/<uuid:heater_id>/manuals/guide", "view"),
]
