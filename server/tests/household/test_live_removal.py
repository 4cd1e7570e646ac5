import re

import socketio

from tests.support.live_server import wait_until


def join_household(server, household):
    token = server.sign_up()
    user = server.request("GET", "/me", token=token)
    household.request("POST", "invitations", {"email": user["email"], "role": "member"})

    def find_mail():
        mails = server.request("GET", "/dev/mail")["items"]
        return next((mail for mail in mails if mail["recipient"] == user["email"]), None)

    code = re.search(r"code=([\w-]+)", wait_until(find_mail)["text"])[1]
    server.request("POST", "/invitations/accept", {"code": code}, token)
    return token, user["id"]


def record_bath_levels(server, token):
    """Return a connected client, and the list that collects each status event's bath level."""
    bath_levels = []
    phone = socketio.Client(reconnection=False)
    phone.on("status", lambda status: bath_levels.append(status["bathLevel"]))
    phone.connect(server.url, auth={"token": token}, transports=["websocket"], wait_timeout=30)
    return phone, bath_levels


def test_removed_members_open_socket_receives_no_further_event(live_server):
    household = live_server.create_household()
    token, user_id = join_household(live_server, household)
    member_phone, member_levels = record_bath_levels(live_server, token)
    owner_phone, owner_levels = record_bath_levels(live_server, household.token)
    household.change_adapter(bathLevel=2)
    wait_until(lambda: 2 in member_levels)

    household.request("DELETE", f"members/{user_id}")
    household.change_adapter(bathLevel=3)
    wait_until(lambda: 3 in owner_levels and not member_phone.connected)
    owner_phone.disconnect()
    member_phone.disconnect()

    assert 3 not in member_levels
