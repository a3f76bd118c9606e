"""The entry point of gunicorn and the `flask` command."""

from humula.app import create_app
from humula.core.logs import configure_logging
from humula.core.settings import load_settings

settings = load_settings()
configure_logging(settings)
app = create_app(settings)
