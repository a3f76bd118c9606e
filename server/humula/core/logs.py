"""JSON logs with request ids and without personal data.

Paths, query strings and exception messages can hold phone numbers, coordinates or share tokens.
A line therefore has the route's pattern, and only the type and stack of an exception.
"""

import logging
import re
import time
import traceback
from typing import Any
from uuid import uuid4

import structlog
from flask import Flask, Response, g, has_request_context, request
from structlog.typing import EventDict

from humula.core.settings import Settings

REQUEST_ID_HEADER = "X-Request-Id"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)
# At level INFO these log outgoing URLs, client addresses and the results of tasks.
VERBOSE_LOGGER_NAMES = (
    "httpx",
    "flask-limiter",
    "celery.app.trace",
    "celery.worker.strategy",
    "celery.beat",
)

logger = logging.getLogger(__name__)


def configure_logging(settings: Settings) -> None:
    handler = logging.StreamHandler()
    handler.setFormatter(build_formatter())
    logging.basicConfig(level=settings.log_level, handlers=[handler])
    logging.captureWarnings(True)
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)


def build_formatter() -> logging.Formatter:
    return structlog.stdlib.ProcessorFormatter(
        processors=[
            structlog.processors.TimeStamper(fmt="iso"),
            structlog.stdlib.add_log_level,
            structlog.stdlib.add_logger_name,
            structlog.stdlib.ExtraAdder(allow=["status", "duration_ms"]),
            _add_request_fields,
            _describe_exception,
            structlog.stdlib.ProcessorFormatter.remove_processors_meta,
            structlog.processors.JSONRenderer(),
        ]
    )


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_finish_request)


def _start_request() -> None:
    given_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = given_id if REQUEST_ID_PATTERN.fullmatch(given_id) else uuid4().hex
    g.request_start = time.perf_counter()


def _finish_request(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    duration_ms = round((time.perf_counter() - g.request_start) * 1000, 1)
    logger.info("Request", extra={"status": response.status_code, "duration_ms": duration_ms})
    return response


def _add_request_fields(_logger: Any, _method_name: str, event: EventDict) -> EventDict:
    if has_request_context() and "request_id" in g:
        route = request.url_rule.rule if request.url_rule else None
        event.update(request_id=g.request_id, method=request.method, route=route)
        # Flask's message for an unhandled exception names the path.
        event["event"] = event["event"].replace(f"on {request.path} ", f"on {route} ")
    return event


def _describe_exception(_logger: Any, _method_name: str, event: EventDict) -> EventDict:
    _, error, _ = event.pop("exc_info", (None, None, None))
    while error is not None:
        error_type = f"{type(error).__module__}.{type(error).__qualname__}"
        # Celery's message for a failed task includes the exception.
        event["event"] = event["event"].replace(repr(error), error_type)
        stack = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(error.__traceback__)
        ]
        event.setdefault("exceptions", []).append({"type": error_type, "stack": stack})
        error = error.__cause__
    return event
