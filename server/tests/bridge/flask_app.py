"""The application for `flask adapters create`, on the database of DATABASE_URL."""

from dev.databases import get_database_url
from dev.settings import create_dev_settings
from hotwell.app import create_app
from tests.support.fakes import FakeServices

app = create_app(create_dev_settings(get_database_url()), FakeServices().create_services())
