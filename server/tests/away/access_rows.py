ROWS = [
    ("GET", "/heaters/<uuid:heater_id>/away-period", "view"),
    ("PUT", "/heaters/<uuid:heater_id>/away-period", "operate"),
    ("DELETE", "/heaters/<uuid:heater_id>/away-period", "operate"),
    ("POST", "/heaters/<uuid:heater_id>/away-period/retry", "operate"),
]
