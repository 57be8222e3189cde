"""Flask configuration: the values that every entry point shares, and those read from the environment."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from sqlalchemy import URL, make_url

SESSION_LIFETIME = timedelta(days=90)
MAX_JSON_BYTES = 256 * 1024
MIN_SECRET_LENGTH = 32
REQUIRED_VARIABLES = ("SECRET_KEY", "DATABASE_URL", "REDIS_URL")

BASE_CONFIG: dict[str, Any] = {
    "API_TITLE": "Hoofnote API",
    "API_VERSION": "1",
    "OPENAPI_VERSION": "3.1.0",
    "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
    "JWT_ACCESS_TOKEN_EXPIRES": SESSION_LIFETIME,
    "PASSWORD_HASH_METHOD": "scrypt",
    "SQLALCHEMY_ENGINE_OPTIONS": {
        "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5},
        # Statement parameters hold users' notes, which must not reach the logs through exceptions.
        "hide_parameters": True,
    },
    "RATELIMIT_STORAGE_URI": "memory://",
    "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    "SOCKETIO_ASYNC_MODE": "threading",
    "SOCKETIO_MESSAGE_QUEUE": None,
    "CORS_ORIGINS": [],
    "ASSISTANT_MODEL_URL": None,
    "ASSISTANT_MODEL_NAME": None,
    "ASSISTANT_MODEL_API_KEY": None,
}


class ConfigurationError(Exception):
    """The environment lacks a required variable, or holds an invalid value."""


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver, which a plain postgresql:// URL does not name."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def load_production_config(environment: Mapping[str, str]) -> dict[str, Any]:
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise ConfigurationError(f"Missing environment variables: {', '.join(missing_names)}.")
    if len(environment["SECRET_KEY"]) < MIN_SECRET_LENGTH:
        raise ConfigurationError(f"SECRET_KEY must have at least {MIN_SECRET_LENGTH} characters.")
    return {
        "SECRET_KEY": environment["SECRET_KEY"],
        "SQLALCHEMY_DATABASE_URI": parse_database_url(environment["DATABASE_URL"]),
        "RATELIMIT_STORAGE_URI": environment["REDIS_URL"],
        "SOCKETIO_ASYNC_MODE": "gevent",
        "SOCKETIO_MESSAGE_QUEUE": environment["REDIS_URL"],
        "CORS_ORIGINS": environment.get("CORS_ORIGINS", "").replace(",", " ").split(),
        "ASSISTANT_MODEL_URL": environment.get("ASSISTANT_MODEL_URL"),
        "ASSISTANT_MODEL_NAME": environment.get("ASSISTANT_MODEL_NAME"),
        "ASSISTANT_MODEL_API_KEY": environment.get("ASSISTANT_MODEL_API_KEY"),
    }
