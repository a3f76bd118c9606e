"""Serves the stand-ins that are Flask applications."""

import logging
from argparse import ArgumentParser
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Thread

from flask import Flask
from werkzeug.serving import BaseWSGIServer, make_server


def build_argument_parser(description: str | None) -> ArgumentParser:
    """Declare the address that the launcher passes to every stand-in."""
    parser = ArgumentParser(description=description)
    parser.add_argument("--host", required=True)
    parser.add_argument("--port", type=int, required=True)
    return parser


def create_server(app: Flask, host: str, port: int) -> BaseWSGIServer:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    return make_server(host, port, app, threaded=True)


@contextmanager
def serve_in_thread(app: Flask, host: str, port: int) -> Iterator[None]:
    server = create_server(app, host, port)
    Thread(target=server.serve_forever, daemon=True).start()
    try:
        yield
    finally:
        server.shutdown()
