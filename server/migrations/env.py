"""Runs the migrations on the application's database."""

from alembic import context
from flask import current_app
from sqlalchemy import text

from humula.core.database import Base, db

with db.engine.begin() as connection:
    # Building an index on a large table outlasts the timeout that requests have.
    connection.execute(text("SET LOCAL statement_timeout = 0"))
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        **current_app.extensions["migrate"].configure_args,
    )
    context.run_migrations()
