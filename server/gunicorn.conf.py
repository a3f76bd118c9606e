"""gunicorn's configuration. WEB_CONCURRENCY sets the worker count, and PORT the port."""

import gc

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
    gc.set_threshold(50_000, 20, 100)
