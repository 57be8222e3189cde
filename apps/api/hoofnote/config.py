"""Flask configuration: the values that every entry point shares, and those read from the environment."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from sqlalchemy import URL, make_url

SESSION_LIFETIME = timedelta(days=90)
MAX_JSON_BYTES = 256 * 1024
MIN_SECRET_LENGTH = 32
REQUIRED_VARIABLES = (
    "SECRET_KEY",
    "DATABASE_URL",
    "REDIS_URL",
    "S3_ENDPOINT_URL",
    "S3_BUCKET",
    "S3_ACCESS_KEY_ID",
    "S3_SECRET_ACCESS_KEY",
    "MAIL_SERVER",
    "MAIL_DEFAULT_SENDER",
)
ASSISTANT_VARIABLES = ("ASSISTANT_MODEL_URL", "ASSISTANT_MODEL_NAME", "ASSISTANT_MODEL_API_KEY")
MAIL_PORT_BY_SECURITY = {"starttls": 587, "tls": 465, "none": 25}
# In seconds. They bound what an unresponsive Redis adds to a request.
REDIS_TIMEOUTS = {"socket_connect_timeout": 0.5, "socket_timeout": 0.5}

BASE_CONFIG: dict[str, Any] = {
    "API_TITLE": "Hoofnote API",
    "API_VERSION": "1",
    "OPENAPI_VERSION": "3.1.0",
    "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
    "JWT_ACCESS_TOKEN_EXPIRES": SESSION_LIFETIME,
    # A token is sent with every request, so it has no unused claims.
    "JWT_COOKIE_CSRF_PROTECT": False,
    "JWT_ENCODE_NBF": False,
    "PASSWORD_HASH_METHOD": "scrypt",
    "SQLALCHEMY_ENGINE_OPTIONS": {
        "connect_args": {"options": "-c timezone=UTC", "connect_timeout": 5, "tcp_user_timeout": 15_000},
        # Statement parameters hold users' notes, which must not reach the logs through exceptions.
        "hide_parameters": True,
    },
    "RATELIMIT_STORAGE_URI": "memory://",
    "RATELIMIT_IN_MEMORY_FALLBACK_ENABLED": True,
    # Redis can also fail between a limit's check and its deduction, which the fallback does not cover.
    "RATELIMIT_SWALLOW_ERRORS": True,
    "SOCKETIO_ASYNC_MODE": "threading",
    "REDIS_URL": None,
    "CORS_ORIGINS": [],
    "TRUSTED_PROXY_COUNT": 0,
    "APP_REDIRECT_URI_PATTERN": r"hoofnote://[\w/.-]*",
    "FILE_QUOTA_COUNT": 500,
    "FILE_QUOTA_BYTES": 200 * 1024 * 1024,
}


class ConfigurationError(Exception):
    """The environment lacks a required variable, or holds an invalid value."""


def parse_database_url(database_url: str) -> URL:
    """Return `database_url` with the psycopg driver, which a plain postgresql:// URL does not name."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def read_integer(environment: Mapping[str, str], name: str, default: int) -> int:
    text = environment.get(name) or str(default)
    if not text.isdecimal():
        raise ConfigurationError(f"{name} must be a non-negative integer, not {text!r}.")
    return int(text)


def load_assistant_config(environment: Mapping[str, str]) -> dict[str, str | None]:
    return {name: environment.get(name) or None for name in ASSISTANT_VARIABLES}


def load_mail_config(environment: Mapping[str, str]) -> dict[str, Any]:
    security = environment.get("MAIL_SECURITY") or "starttls"
    if security not in MAIL_PORT_BY_SECURITY:
        raise ConfigurationError(f"MAIL_SECURITY must be one of: {', '.join(MAIL_PORT_BY_SECURITY)}.")
    return {
        "MAIL_SERVER": environment["MAIL_SERVER"],
        "MAIL_PORT": read_integer(environment, "MAIL_PORT", MAIL_PORT_BY_SECURITY[security]),
        "MAIL_USE_TLS": security == "starttls",
        "MAIL_USE_SSL": security == "tls",
        "MAIL_USERNAME": environment.get("MAIL_USERNAME"),
        "MAIL_PASSWORD": environment.get("MAIL_PASSWORD", ""),
        "MAIL_DEFAULT_SENDER": environment["MAIL_DEFAULT_SENDER"],
    }


def load_production_config(environment: Mapping[str, str]) -> dict[str, Any]:
    missing_names = [name for name in REQUIRED_VARIABLES if not environment.get(name)]
    if missing_names:
        raise ConfigurationError(f"Missing environment variables: {', '.join(missing_names)}.")
    if len(environment["SECRET_KEY"]) < MIN_SECRET_LENGTH:
        raise ConfigurationError(f"SECRET_KEY must have at least {MIN_SECRET_LENGTH} characters.")
    return {
        "SECRET_KEY": environment["SECRET_KEY"],
        "SQLALCHEMY_DATABASE_URI": parse_database_url(environment["DATABASE_URL"]),
        "REDIS_URL": environment["REDIS_URL"],
        "RATELIMIT_STORAGE_URI": environment["REDIS_URL"],
        "RATELIMIT_STORAGE_OPTIONS": REDIS_TIMEOUTS,
        "SOCKETIO_ASYNC_MODE": "gevent",
        "CORS_ORIGINS": environment.get("CORS_ORIGINS", "").replace(",", " ").split(),
        "TRUSTED_PROXY_COUNT": read_integer(environment, "TRUSTED_PROXY_COUNT", 0),
        **load_mail_config(environment),
        **load_assistant_config(environment),
    }
