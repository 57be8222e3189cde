from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from hoofnote.extensions import db


def test_migrations_build_the_schema_of_the_models(app):
    with app.app_context(), db.engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), db.metadata) == []
