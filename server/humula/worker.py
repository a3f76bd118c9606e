"""The entry point of the Celery worker and beat."""

from humula.app import create_app
from humula.core.logs import configure_logging
from humula.core.settings import load_settings

settings = load_settings()
configure_logging(settings)
celery = create_app(settings).extensions["celery"]
