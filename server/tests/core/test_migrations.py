from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from humula.core.database import Base, db


def test_migrations_produce_the_schema_of_the_models():
    context = MigrationContext.configure(db.session.connection())

    assert compare_metadata(context, Base.metadata) == []
