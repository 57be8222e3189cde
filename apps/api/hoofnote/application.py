"""The application factory."""

from collections.abc import Mapping
from pathlib import Path
from typing import Any

from flask import Flask
from flask_cors import CORS
from flask_mail import Mail
from flask_migrate import Migrate
from jwt import Key
from socketio import RedisManager
from werkzeug.middleware.proxy_fix import ProxyFix

from hoofnote.adapters.external_services import ExternalServices
from hoofnote.api import Api
from hoofnote.commands import register_commands
from hoofnote.config import BASE_CONFIG, REDIS_TIMEOUTS
from hoofnote.extensions import db, jwt, limiter, socketio
from hoofnote.json_provider import OrjsonProvider
from hoofnote.request_log import register_request_log
from hoofnote.routes import register_routes

MIGRATIONS_DIRECTORY = Path(__file__).parent / "migrations"


def create_app(config: Mapping[str, Any], external_services: ExternalServices) -> Flask:
    app = Flask("hoofnote", static_folder=None)
    app.config.from_mapping({**BASE_CONFIG, **config})
    app.config["JWT_SECRET_KEY"] = Key.load(app.config["SECRET_KEY"], "HS256")
    app.json = OrjsonProvider(app)
    app.extensions["external_services"] = external_services

    register_request_log(app)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    Mail(app)
    jwt.init_app(app)
    limiter.init_app(app)
    if app.config["CORS_ORIGINS"]:
        CORS(app, max_age=600)
    redis_url = app.config["REDIS_URL"]
    redis_manager = (
        RedisManager(redis_url, redis_options=REDIS_TIMEOUTS, logger=app.logger) if redis_url else None
    )
    socketio.init_app(
        app,
        async_mode=app.config["SOCKETIO_ASYNC_MODE"],
        client_manager=redis_manager,
        transports=["websocket"],  # type: ignore[call-arg]
        # A socket authenticates with a token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
    )
    if hop_count := app.config["TRUSTED_PROXY_COUNT"]:
        app.wsgi_app = ProxyFix(app.wsgi_app, x_for=hop_count)  # type: ignore[method-assign]

    register_routes(Api(app))
    register_commands(app)
    return app
