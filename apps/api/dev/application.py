"""The application with development settings. `flask --app dev.application` finds `create_app`."""

from typing import Any

from flask import Flask

from dev.database import get_database_url
from hoofnote import application


def create_app(**config: Any) -> Flask:
    return application.create_app(
        {
            "SECRET_KEY": "development-secret-key-never-used-in-production",
            "SQLALCHEMY_DATABASE_URI": get_database_url(),
            "CORS_ORIGINS": [r"^http://(localhost|127\.0\.0\.1):\d+$"],
            **config,
        }
    )
