"""The development entry point of gunicorn, Celery and the `flask` command."""

from dev.stack.application import create_dev_app

app = create_dev_app()
celery = app.extensions["celery"]
