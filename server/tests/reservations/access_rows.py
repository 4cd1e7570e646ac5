ROWS = [
    ("GET", "/heaters/<uuid:heater_id>/reservations", "view"),
    ("POST", "/heaters/<uuid:heater_id>/reservations", "operate"),
    ("PUT", "/heaters/<uuid:heater_id>/reservations/<uuid:reservation_id>", "operate"),
    ("DELETE", "/heaters/<uuid:heater_id>/reservations/<uuid:reservation_id>", "operate"),
]
