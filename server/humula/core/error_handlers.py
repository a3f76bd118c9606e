"""Converts every exception to the one error format."""

import redis
from apiflask import APIFlask, HTTPError
from flask import Response, current_app, jsonify
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

from humula.core.errors import (
    ApiError,
    BadRequestError,
    InternalError,
    InvalidInputError,
    InvalidTokenError,
    NotFoundError,
    RequestTooLargeError,
    ServiceUnavailableError,
)

STORAGE_ERRORS = (OperationalError, PoolTimeoutError, redis.ConnectionError, redis.TimeoutError)

_ERRORS_BY_STATUS_CODE: dict[int, type[ApiError]] = {
    error.status_code: error
    for error in (
        InvalidTokenError,
        NotFoundError,
        RequestTooLargeError,
        InvalidInputError,
        InternalError,
    )
}


def register_error_handlers(app: APIFlask) -> None:
    app.error_processor(_handle_framework_error)
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, _handle_werkzeug_error)
    for error_type in STORAGE_ERRORS:
        app.register_error_handler(error_type, _handle_storage_error)


def handle_api_error(error: ApiError) -> Response:
    response = jsonify(error.build_response().model_dump(mode="json", exclude_none=True))
    response.status_code = error.status_code
    if "retry_after_seconds" in error.details:
        response.headers["Retry-After"] = str(error.details["retry_after_seconds"])
    return response


def _handle_framework_error(error: HTTPError) -> Response:
    error_type = _ERRORS_BY_STATUS_CODE.get(error.status_code, BadRequestError)
    response = handle_api_error(error_type(fields=error.detail) if error.detail else error_type())
    response.status_code = error.status_code
    return response


def _handle_werkzeug_error(error: HTTPException) -> Response:
    response = _handle_framework_error(HTTPError(error.code))
    response.allow.update(error.get_response().allow)
    return response


def _handle_storage_error(error: Exception) -> Response:
    current_app.logger.error("Storage is unavailable: %s", type(error).__name__)
    return handle_api_error(ServiceUnavailableError())
