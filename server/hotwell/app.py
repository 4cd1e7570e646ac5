from pathlib import Path

from apiflask import APIFlask
from flask_jwt_extended import JWTManager
from flask_migrate import Migrate

from hotwell.database import db
from hotwell.error_handlers import register_error_handlers
from hotwell.features import FEATURES
from hotwell.openapi import process_spec
from hotwell.rate_limits import limiter
from hotwell.services import Services
from hotwell.settings import Settings
from hotwell.sockets import socketio

MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"
MAX_BODY_BYTES = 64 * 1024


def create_app(settings: Settings, services: Services) -> APIFlask:
    app = APIFlask("hotwell", title="Hotwell API", version="1.0.0", enable_openapi=False)
    app.extensions.update(settings=settings, services=services)
    app.config.update(
        SECRET_KEY=settings.secret_key.get_secret_value(),
        MAX_CONTENT_LENGTH=MAX_BODY_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.database_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_size": 10,
            "hide_parameters": True,
            "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
        },
        RATELIMIT_STORAGE_URI=settings.redis_url or "memory://",
        RATELIMIT_IN_MEMORY_FALLBACK_ENABLED=True,
    )
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    JWTManager(app)
    limiter.init_app(app)
    socketio.init_app(
        app,
        async_mode="gevent",
        # One client's messages are handled in the order in which it sent them.
        async_handlers=False,
        transports=["websocket"],
        message_queue=settings.redis_url,
        max_http_buffer_size=MAX_BODY_BYTES,
        # Sockets authenticate with a token, never a cookie, so their origin grants nothing.
        cors_allowed_origins=[],
    )
    register_error_handlers(app)
    app.spec_processor(process_spec)
    for feature in FEATURES:
        if feature.blueprint is not None:
            app.register_blueprint(feature.blueprint)
        if feature.initialize is not None:
            feature.initialize(app)
    return app
