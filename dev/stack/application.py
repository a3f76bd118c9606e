"""The server as it runs in development: the production application with the shared clock."""

from apiflask import APIFlask
from flask_cors import CORS

from dev.stack.clock import SharedClock
from humula.app import create_app
from humula.core.settings import load_settings


def create_dev_app() -> APIFlask:
    settings = load_settings()
    app = create_app(settings, SharedClock(settings.redis_namespace))
    # Only the browser preview is subject to the same-origin policy.
    CORS(app, expose_headers="*", max_age=3600)
    return app
