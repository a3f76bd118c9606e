"""The entry point of gunicorn and the `flask` command."""

from humula.app import create_app
from humula.core.settings import load_settings

app = create_app(load_settings())
