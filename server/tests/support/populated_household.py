from datetime import timedelta
from uuid import uuid4

from dev.simulator.profiles import REFERENCE_DEVICE
from dev.support import SAMPLE_SUPPORT_SETTINGS
from hotwell.database import db
from hotwell.support.manuals import store_manual
from hotwell.support.settings import set_support_settings

RESERVATION = {"readyAt": "21:00", "repeatDaily": True, "tempC": 41, "level": 6}
SOLAR_HOME = {"homeLat": 35.7, "homeLon": 139.8, "hasSolar": True, "solarKw": 4}


def populate_household(household, now):
    """Use each feature once, and return the ID of each resource by its path parameter."""
    owner, path = household.owner, household.path

    def write_resource(method, resource, body):
        response = owner.request(method, resource, body)
        assert response.status_code < 300, response.text
        return response.get_json(silent=True)

    set_support_settings(owner.app, SAMPLE_SUPPORT_SETTINGS)
    with owner.app.app_context():
        store_manual(REFERENCE_DEVICE.model, b"%PDF-1.7")
        db.session.commit()
    start, end = (str(now.date() + timedelta(days=days)) for days in (5, 7))
    draw = {"id": str(uuid4()), "startedAt": now.isoformat(), "volumeL": 12, "kind": "tap"}
    watch_setting = {"enabled": True, "time": "20:00", "recipients": [owner.id]}
    household.adapter.send("draw", draw)
    household.adapter.send("heatingRun", draw | {"endedAt": now.isoformat(), "kind": "night"})
    write_resource("PATCH", path, SOLAR_HOME)
    write_resource("PUT", f"{path}/away-period", {"start": start, "end": end})
    write_resource("PUT", f"{path}/tariff", {"currency": "JPY", "pricePerKwh": 28})
    write_resource("PUT", f"{path}/geo-setting", {"enabled": True, "radiusM": 1000})
    write_resource("PUT", f"{path}/watch-setting", watch_setting)
    write_resource("POST", "/me/push-tokens", {"platform": "ios", "token": uuid4().hex})
    invitation = {"email": "ken@example.com", "role": "member"}
    ticket = {"heaterId": household.heater_id, "category": "app", "message": "A question for you"}
    return {
        "heater_id": household.heater_id,
        "adapter_id": household.adapter.id,
        "user_id": household.add_member(role="watcher").id,
        "command_id": household.send_command().json["id"],
        "reservation_id": write_resource("POST", f"{path}/reservations", RESERVATION)["id"],
        "invitation_id": write_resource("POST", f"{path}/invitations", invitation)["id"],
        "ticket_id": write_resource("POST", "/support/tickets", ticket)["id"],
    }
