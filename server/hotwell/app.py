from pathlib import Path

from apiflask import APIFlask
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from hotwell.database import db
from hotwell.error_handlers import register_error_handlers
from hotwell.features import FEATURES
from hotwell.json_provider import StrictJsonProvider
from hotwell.openapi import process_spec
from hotwell.operations.request_log import register_request_log
from hotwell.rate_limits import limiter
from hotwell.services import Services
from hotwell.settings import Settings
from hotwell.sockets import initialize_sockets

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_BODY_BYTES = 64 * 1024


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask("hotwell", title="Hotwell API", version="1.0.0", enable_openapi=False)
    app.extensions.update(settings=settings, services=services)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS=_create_engine_options(settings),
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_STORAGE_OPTIONS={"socket_timeout": 1, "socket_connect_timeout": 1},
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    app.json = StrictJsonProvider(app)
    register_request_log(app)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    JWTManager(app)
    limiter.init_app(app)
    initialize_sockets(app, settings.redis_url, max_message_bytes=MAX_BODY_BYTES)
    if proxy_count := settings.trusted_proxy_count:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=proxy_count)  # type: ignore[method-assign]
    register_error_handlers(app)
    app.spec_processor(process_spec)
    for feature in FEATURES:
        if feature.blueprint is not None:
            app.register_blueprint(feature.blueprint)
        if feature.initialize is not None:
            feature.initialize(app)
    return app


def _create_engine_options(settings: Settings) -> dict[str, object]:
    """`pool_pre_ping` would add a round trip to every report, and is not needed.

    After PostgreSQL restarts, the first failed query discards the whole pool, and jobs make
    one every second.
    """
    return {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        "hide_parameters": True,
        "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
    }
