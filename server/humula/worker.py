"""The entry point of the Celery worker and beat."""

from humula.app import create_app
from humula.core.settings import load_settings

celery = create_app(load_settings()).extensions["celery"]
