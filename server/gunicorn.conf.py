"""gunicorn's configuration. WEB_CONCURRENCY sets the worker count, and PORT the port."""

import gc

import gevent
from gunicorn.workers.base import Worker

wsgi_app = "humula.wsgi:app"

# Never set `preload_app`: loaded before gevent's patches, psycopg blocks the whole worker.
worker_class = "gevent"
# Every open socket is a connection.
worker_connections = 20_000
graceful_timeout = 10
control_socket_disable = True


def post_worker_init(worker: Worker) -> None:
    # A full collection over the imported modules would pause every socket of the worker.
    gc.freeze()
    # Each socket event leaves cyclic garbage. A larger young generation means longer pauses.
    gc.set_threshold(5_000, 10, 100)
    gevent.spawn(_close_sockets_at_shutdown, worker)


def _close_sockets_at_shutdown(worker: Worker) -> None:
    """Requests finish by themselves, but an open socket would last until `graceful_timeout`."""
    # Imported in the worker, after gevent's patches.
    from humula.core.realtime import close_all_sockets

    while True:
        gevent.sleep(0.5)
        if not worker.alive:
            close_all_sockets()
