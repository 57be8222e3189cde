import pytest
from flask_migrate import upgrade
from sqlalchemy import delete

from dev.application import create_app
from dev.database import create_temporary_database
from hoofnote.extensions import db, limiter
from hoofnote.models.user import User
from tests.accounts import sign_up


@pytest.fixture(scope="session")
def database_url():
    with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
def app(database_url):
    app = create_app(
        SQLALCHEMY_DATABASE_URI=database_url,
        PASSWORD_HASH_METHOD="pbkdf2:sha256:1",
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
        db.session.commit()
        limiter.reset()


@pytest.fixture
def account(client):
    return sign_up(client)


@pytest.fixture
def pro_account(client):
    account = sign_up(client)
    account.set_pro_expiry(days=30)
    return account
