import psycopg
import pytest
from sqlalchemy import func, select

from humula.core.database import db, run_after_commit

DROP_TIMEOUT_MILLISECONDS = 10_000


@pytest.fixture
def drop_connections(stack):
    def terminate_backends():
        with psycopg.connect(stack.database_url, autocommit=True) as connection:
            connection.execute(
                "SELECT pg_terminate_backend(pid, %s) FROM pg_stat_activity"
                " WHERE datname = current_database() AND pid <> pg_backend_pid()"
                " AND backend_type = 'client backend'",
                [DROP_TIMEOUT_MILLISECONDS],
            )

    return terminate_backends


def test_request_replaces_a_pooled_connection_that_was_dropped(client, drop_connections):
    drop_connections()

    assert client.get("/wallet").status_code == 200


def test_teardown_tolerates_a_connection_dropped_after_the_last_query(app, drop_connections):
    with app.app_context():
        db.session.execute(select(func.now()))
        drop_connections()

    assert db.engine.pool.checkedout() == 0


def test_commit_callback_holds_no_connection():
    connection_counts = []
    db.session.execute(select(func.now()))
    run_after_commit(lambda: connection_counts.append(db.engine.pool.checkedout()))

    db.session.commit()

    assert connection_counts == [0]
