"""Creates, migrates and seeds the development database: `python -m dev.prepare`."""

import psycopg
from flask import Flask
from flask_migrate import upgrade

from dev.application import create_app
from dev.database import ensure_database, get_database_url
from dev.seed import FREE_EMAIL, PASSWORD, PRO_EMAIL, seed_accounts


def migrate_and_seed(app: Flask) -> None:
    with app.app_context():
        upgrade()
        seed_accounts()


def prepare_database() -> None:
    url = get_database_url()
    try:
        ensure_database(url)
    except psycopg.Error as error:
        raise SystemExit(
            f"Cannot use PostgreSQL at {url.set(drivername='postgresql')}: start it, or set DATABASE_URL "
            f"to a server where you may create databases ({str(error).splitlines()[0]})."
        ) from None
    migrate_and_seed(create_app())
    print(f"Test logins: {PRO_EMAIL} and {FREE_EMAIL}, password {PASSWORD}")


if __name__ == "__main__":
    prepare_database()
