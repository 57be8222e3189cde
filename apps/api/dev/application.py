"""The application with development settings and stand-ins. `flask --app dev.application` finds it."""

import os
from pathlib import Path
from typing import Any

from flask import Flask, abort, request

from dev import identity_issuer
from dev.database import get_database_url
from dev.stand_ins import ConsoleMailer, DirectoryFileStorage, FakeReceiptVerifier, InProcessJobRunner
from hoofnote import application
from hoofnote.adapters.external_services import ExternalServices
from hoofnote.config import load_assistant_config

STORAGE_DIRECTORY = Path(__file__).parent / "storage"
PREVIEW_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1):\d+"
# A development build, Expo Go, or the browser preview.
REDIRECT_URI_PATTERN = rf"((hoofnote[\w-]*|exp)://[\w.:-]*|{PREVIEW_ORIGIN_PATTERN})(/[\w/.-]*)?"


def add_mailbox_route(app: Flask, mailer: ConsoleMailer) -> None:
    @app.get("/dev/mail")
    def list_mail() -> list[dict[str, str]]:
        """List the mail to `?to=<email>`, newest first, for this machine only."""
        if request.remote_addr != "127.0.0.1":
            abort(404)
        return mailer.list_messages(request.args["to"].lower())


def create_app(storage_directory: Path = STORAGE_DIRECTORY, **config: Any) -> Flask:
    mailer = ConsoleMailer()
    app = application.create_app(
        {
            "SECRET_KEY": "development-secret-key-never-used-in-production",
            "SQLALCHEMY_DATABASE_URI": get_database_url(),
            "CORS_ORIGINS": [f"^{PREVIEW_ORIGIN_PATTERN}$"],
            "APP_REDIRECT_URI_PATTERN": REDIRECT_URI_PATTERN,
            **load_assistant_config(os.environ),
            **config,
        },
        ExternalServices(
            file_storage=DirectoryFileStorage(storage_directory),
            mailer=mailer,
            receipt_verifier=FakeReceiptVerifier(),
            identity_providers=[identity_issuer.build_test_provider()],
            job_runner=InProcessJobRunner(),
        ),
    )
    app.register_blueprint(identity_issuer.blueprint)
    add_mailbox_route(app, mailer)
    return app
