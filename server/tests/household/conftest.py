import re

import pytest

from tests.support.households import sign_up


@pytest.fixture
def take_mailed_code(fakes, run_jobs):
    def deliver_and_read_code():
        run_jobs()
        return re.search(r"code=([\w-]+)", fakes.sent_mail[-1].text)[1]

    return deliver_and_read_code


@pytest.fixture
def invitee(app):
    return sign_up(app, displayName="Ken")


@pytest.fixture
def invite(household, invitee):
    def send_invitation(**fields):
        body = {"email": invitee.email, "role": "member"} | fields
        return household.owner.post(f"{household.path}/invitations", body)

    return send_invitation
