"""The Celery application. Every task runs inside the Flask application context."""

from collections.abc import Mapping
from datetime import timedelta
from typing import Any

from celery import Celery, Task
from flask import Flask

from humula.core.redis_client import REDIS_TIMEOUT_SECONDS
from humula.core.settings import Settings


def configure_jobs(
    app: Flask, settings: Settings, intervals_by_task_name: Mapping[str, timedelta]
) -> None:
    class ApplicationTask(Task):  # type: ignore[type-arg]  # Task is generic only in its stubs.
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=ApplicationTask)
    celery.conf.update(
        broker_url=settings.redis_url.get_secret_value(),
        broker_transport_options={
            "global_keyprefix": f"{settings.redis_namespace}:jobs:",
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            # For a publisher's connection; a worker follows `broker_connection_max_retries`.
            "max_retries": 0,
        },
        # Opened on demand. With the default of 10, requests queue behind each other's timeouts.
        broker_pool_limit=1_000,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_hijack_root_logger=False,
        # A periodic task repeats whatever a lost message left undone, so a request never waits.
        task_publish_retry=False,
        beat_schedule={
            name: {
                "task": name,
                "schedule": interval,
                "options": {"expires": interval.total_seconds()},
            }
            for name, interval in intervals_by_task_name.items()
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery
