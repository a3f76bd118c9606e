import socket
from unittest import mock

import pytest
from kombu.exceptions import OperationalError

from humula.core.outbox import publish_overdue_events
from tests.support.production import find_closed_port


def enqueue_job(app, port):
    celery = app.extensions["celery"]
    with celery.connection_for_write(f"redis://127.0.0.1:{port}") as connection:
        celery.send_task(publish_overdue_events.name, connection=connection, retry=False)


def test_refused_connection_is_not_retried(app):
    with mock.patch("kombu.utils.functional.sleep") as sleep, pytest.raises(OperationalError):
        enqueue_job(app, find_closed_port())

    sleep.assert_not_called()


def test_unresponsive_redis_times_out(app):
    with (
        socket.create_server(("127.0.0.1", 0)) as listener,
        pytest.raises(OperationalError, match="Timeout"),
    ):
        enqueue_job(app, listener.getsockname()[1])


def test_concurrent_publishers_do_not_wait_for_each_other(app):
    pool = app.extensions["celery"].pool

    connections = {pool.acquire(block=False) for _ in range(100)}

    assert len(connections) == 100
    for connection in connections:
        connection.release()
