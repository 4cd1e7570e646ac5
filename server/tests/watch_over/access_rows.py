ROWS = [
    ("GET", "/heaters/<uuid:heater_id>/watch-setting", "view"),
    ("PUT", "/heaters/<uuid:heater_id>/watch-setting", "configure"),
    ("PUT", "/heaters/<uuid:heater_id>/watch-setting/recipients/me", "view"),
    ("DELETE", "/heaters/<uuid:heater_id>/watch-setting/recipients/me", "view"),
]
