ROWS = [
    ("GET", "/heaters/<uuid:heater_id>/commands", "view"),
    ("POST", "/heaters/<uuid:heater_id>/commands", "operate"),
    ("GET", "/heaters/<uuid:heater_id>/commands/<uuid:command_id>", "view"),
]
