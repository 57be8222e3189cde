from dataclasses import replace
from datetime import UTC, datetime

import pytest
from flask_migrate import upgrade
from sqlalchemy import delete

from dev.application import create_app
from dev.database import create_temporary_database
from dev.stand_ins import DirectoryFileStorage
from hoofnote.extensions import db, limiter
from hoofnote.models.files import FileRemoval
from hoofnote.models.user import User
from tests.accounts import sign_up


def pytest_addoption(parser):
    parser.addoption("--installation", help="A virtual environment with the wheel, for tests/deployment.")


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def app(database_url, tmp_path_factory):
    app = create_app(
        tmp_path_factory.mktemp("storage"),
        SQLALCHEMY_DATABASE_URI=database_url,
        PASSWORD_HASH_METHOD="pbkdf2:sha256:1",
        ASSISTANT_MODEL_URL=None,
        CORS_ORIGINS=["https://preview.example.com"],
    )
    with app.app_context():
        upgrade()
    yield app
    with app.app_context():
        db.engine.dispose()


@pytest.fixture
def client(app):
    yield app.test_client()
    with app.app_context():
        db.session.execute(delete(User))
        db.session.execute(delete(FileRemoval))
        db.session.commit()
        limiter.reset()


@pytest.fixture
def external_services(app, client, monkeypatch, tmp_path):
    """The application's stand-ins, with empty storage and mail. A test may replace any of them."""
    external_services = replace(
        app.extensions["external_services"], file_storage=DirectoryFileStorage(tmp_path)
    )
    external_services.mailer.messages.clear()
    monkeypatch.setitem(app.extensions, "external_services", external_services)
    return external_services


@pytest.fixture
def midday_clock(time_machine):
    """Sets the clock to 12:00 UTC, so that the date cannot change during the test."""
    time_machine.move_to(datetime.now(UTC).replace(hour=12))


@pytest.fixture
def account(client):
    return sign_up(client)


@pytest.fixture
def pro_account(client):
    account = sign_up(client)
    account.set_pro_expiry(days=30)
    return account
