from datetime import timedelta

import pytest
from sqlalchemy import func, select

from hotwell.accounts.models import PasswordReset, UserSession
from hotwell.accounts.sessions import SESSION_LIFETIME
from hotwell.commands.models import Command
from hotwell.database import db
from hotwell.operations import retention
from hotwell.outbox.models import OutboxMessage


@pytest.fixture
def count_retained_rows(app, clock):
    def count_rows(model, elapsed):
        with app.app_context():
            retention.delete_expired_rows(clock.now + elapsed)
            return db.session.scalar(select(func.count()).select_from(model))

    return count_rows


@pytest.mark.parametrize(
    ("model", "lifetime"),
    [
        (UserSession, SESSION_LIFETIME),
        (PasswordReset, timedelta(minutes=30)),
        (OutboxMessage, retention.OUTBOX_RETENTION),
        (Command, retention.COMMAND_RETENTION),
    ],
)
def test_row_is_deleted_when_its_retention_ends(
    client, household, run_jobs, count_retained_rows, model, lifetime
):
    client.post("/auth/reset", json={"email": household.owner.email})
    command = household.send_command().json
    household.adapter.send("commandResult", {"id": command["id"], "accepted": False})
    run_jobs()
    assert count_retained_rows(model, lifetime - timedelta(seconds=1)) > 0
    assert count_retained_rows(model, lifetime) == 0


def test_open_command_is_kept(household, count_retained_rows):
    household.send_command()
    assert count_retained_rows(Command, retention.COMMAND_RETENTION) == 1


def test_backlog_larger_than_a_batch_is_deleted(household, count_retained_rows, monkeypatch):
    monkeypatch.setattr(retention, "BATCH_SIZE", 1)
    household.add_member()
    assert count_retained_rows(UserSession, SESSION_LIFETIME) == 0
