from contextlib import contextmanager

from sqlalchemy import event

from humula.core.database import db


@contextmanager
def record_queries():
    """Yield a list that receives the SQL of each statement executed inside the block."""
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    try:
        yield statements
    finally:
        event.remove(db.engine, "before_cursor_execute", record_statement)
