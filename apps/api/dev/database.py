"""Creates development and test databases on the PostgreSQL server at DATABASE_URL."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from sqlalchemy import URL

from hoofnote.config import parse_database_url

DEFAULT_DATABASE_URL = "postgresql:///hoofnote_dev"


def get_database_url() -> URL:
    return parse_database_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)


def connect_to_server(url: URL) -> psycopg.Connection:
    maintenance_url = url.set(drivername="postgresql", database="postgres")
    return psycopg.connect(
        maintenance_url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
    )


def ensure_database(url: URL) -> None:
    with connect_to_server(url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [url.database]).fetchone():
            statement = sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
            connection.execute(statement.format(sql.Identifier(str(url.database))))


@contextmanager
def create_temporary_database() -> Iterator[URL]:
    name = f"hoofnote_temporary_{uuid4().hex}"
    url = get_database_url().set(database=name)
    ensure_database(url)
    try:
        yield url
    finally:
        with connect_to_server(url) as connection:
            connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(sql.Identifier(name)))
