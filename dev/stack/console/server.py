"""Serves the console from a thread of the launcher."""

from collections.abc import Iterator
from contextlib import contextmanager

from apiflask import APIFlask
from flask import Flask
from flask_cors import CORS

from dev.stack.clock import SharedClock
from dev.stack.console import controls, page, routing, sms, streets
from dev.stack.console.context import ConsoleContext
from dev.stack.environment import Stack
from dev.stack.map_extract import get_extract_path
from dev.stack.serving import serve_in_thread
from dev.stack.supervisor import Supervisor

BLUEPRINTS = (
    controls.blueprint,
    routing.blueprint,
    page.blueprint,
    sms.blueprint,
    streets.blueprint,
)


@contextmanager
def serve_console(server_app: Flask, stack: Stack, supervisor: Supervisor) -> Iterator[None]:
    console = APIFlask(__name__, enable_openapi=False)
    clock = SharedClock(stack.redis_namespace)
    console.extensions["console"] = ConsoleContext(server_app, stack, supervisor, clock)
    for blueprint in BLUEPRINTS:
        console.register_blueprint(blueprint)
    # Reading takes a second or more, during which the first map would be blank.
    streets.read_preview_map(get_extract_path(stack))
    # The browser preview reads the streets of its map from the console.
    CORS(console, resources=["/map/.*"])

    with serve_in_thread(console, stack.bind_host, stack.ports.console):
        yield
