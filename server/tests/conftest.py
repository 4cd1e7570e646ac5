from functools import partial

import pytest
from flask_migrate import upgrade
from hypothesis import settings as hypothesis_settings
from werkzeug.security import generate_password_hash

from dev.databases import create_temporary_database
from dev.settings import create_dev_settings
from hotwell.app import create_app
from hotwell.database import db
from hotwell.rate_limits import limiter
from hotwell.scheduler import run_all_jobs
from tests.support.fakes import FakeServices
from tests.support.households import create_household, sign_up
from tests.support.live_server import start_dev_server

hypothesis_settings.register_profile(
    "seeded", derandomize=True, max_examples=50, deadline=None, database=None
)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def fast_password_hashing(monkeypatch):
    """Nearly every test signs up; the live server's tests keep the real cost."""
    generate_hash = partial(generate_password_hash, method="pbkdf2:sha256:1")
    monkeypatch.setattr("hotwell.accounts.passwords.generate_password_hash", generate_hash)


@pytest.fixture(scope="session")
def migrated_app():
    with create_temporary_database() as database_url:
        settings = create_dev_settings(database_url).model_copy(update={"redis_url": None})
        app = create_app(settings, FakeServices().create_services())
        with app.app_context():
            upgrade()
        yield app


@pytest.fixture
def fakes():
    return FakeServices()


@pytest.fixture
def clock(fakes):
    return fakes.clock


@pytest.fixture
def app(migrated_app, fakes):
    """The application with empty tables, a stopped clock and no scheduler."""
    migrated_app.extensions["services"] = fakes.create_services()
    limiter.reset()
    with migrated_app.app_context():
        for table in reversed(db.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
    return migrated_app


@pytest.fixture
def client(app):
    return app.test_client()


@pytest.fixture
def run_jobs(app):
    return lambda: run_all_jobs(app)


@pytest.fixture
def user(app):
    return sign_up(app)


@pytest.fixture
def household(app):
    return create_household(app)


@pytest.fixture(scope="session")
def live_server():
    """The development entry in its own process, with real sockets and simulated heaters."""
    with start_dev_server("--temporary-database") as server:
        yield server
