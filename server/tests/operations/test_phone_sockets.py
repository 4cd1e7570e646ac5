from sqlalchemy import delete

from hotwell.accounts.models import PhoneConnection
from hotwell.database import db


def test_socket_of_a_valid_session_stays_open(user, run_jobs):
    socket = user.open_socket()
    run_jobs()
    assert socket.is_connected()


def test_socket_closes_when_its_session_expires(user, clock, run_jobs):
    socket = user.open_socket()
    clock.advance(days=90)
    run_jobs()
    assert not socket.is_connected()


def test_socket_closes_when_the_message_that_revoked_it_was_lost(app, user, run_jobs):
    socket = user.open_socket()
    with app.app_context():
        db.session.execute(delete(PhoneConnection))
        db.session.commit()
    run_jobs()
    assert not socket.is_connected()
