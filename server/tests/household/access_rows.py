_HEATER = "/heaters/<uuid:heater_id>"

ROWS = [
    ("DELETE", _HEATER, "administer"),
    ("GET", f"{_HEATER}/members", "view"),
    ("PUT", f"{_HEATER}/members/<uuid:user_id>", "administer"),
    ("DELETE", f"{_HEATER}/members/<uuid:user_id>", "administer"),
    ("PUT", f"{_HEATER}/membership", "view"),
    ("DELETE", f"{_HEATER}/membership", "view"),
    ("GET", f"{_HEATER}/invitations", "administer"),
    ("POST", f"{_HEATER}/invitations", "administer"),
    ("POST", f"{_HEATER}/invitations/<uuid:invitation_id>/resend", "administer"),
    ("DELETE", f"{_HEATER}/invitations/<uuid:invitation_id>", "administer"),
]
