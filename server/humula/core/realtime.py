"""The Socket.IO server, and events to customers and drivers."""

from collections.abc import Mapping
from typing import Any, ClassVar, cast
from uuid import UUID

from flask import Flask, current_app, request
from flask_socketio import SocketIO
from gevent import monkey
from pydantic import ValidationError

from humula.core.error_handlers import STORAGE_ERRORS
from humula.core.errors import ApiError, InternalError, InvalidInputError, ServiceUnavailableError
from humula.core.outbox import OutboxEvent, enqueue_event
from humula.core.schemas import Schema
from humula.core.settings import Settings
from humula.core.socket_manager import SocketManager

CUSTOMER_NAMESPACE = "/"
DRIVER_NAMESPACE = "/driver"
MAX_EVENT_BYTES = 32 * 1024

socketio = SocketIO()


class SocketSchema(Schema):
    """A payload on the socket. Each subclass becomes a component of the OpenAPI file."""


class ServerEvent(SocketSchema):
    """A payload that the server emits under `event_name`."""

    event_name: ClassVar[str]


def configure_realtime(app: Flask, settings: Settings) -> None:
    socketio.init_app(  # type: ignore[call-arg]  # The stubs omit `transports`.
        app,
        # gunicorn's gevent worker patches the standard library; Celery and commands do not.
        async_mode="gevent" if monkey.is_module_patched("socket") else "threading",
        client_manager=SocketManager(
            app.extensions["redis"], channel=f"{settings.redis_namespace}:socket"
        ),
        # Without long polling, the load balancer needs no sticky sessions.
        transports=["websocket"],
        # Keeps the events of one socket in order.
        async_handlers=False,
        # A socket authenticates with a token, never a cookie, so its origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_EVENT_BYTES,
    )


def close_all_sockets() -> None:
    """Drop this process's connections, so that their clients reconnect to another process."""
    socketio.server.manager.close_local_sockets()  # type: ignore[attr-defined]  # Not in the stubs.


def build_room_name(recipient_id: UUID) -> str:
    """Name the room of all sockets of one customer, driver or token."""
    return str(recipient_id)


def emit_to_customer(customer_id: UUID, event: ServerEvent) -> None:
    """Send `event` to the customer's sockets when the transaction commits."""
    _emit_after_commit(event, CUSTOMER_NAMESPACE, customer_id)


def emit_to_driver(driver_id: UUID, event: ServerEvent) -> None:
    """Send `event` to the driver's sockets when the transaction commits."""
    _emit_after_commit(event, DRIVER_NAMESPACE, driver_id)


def _emit_after_commit(event: ServerEvent, namespace: str, recipient_id: UUID) -> None:
    room, payload = build_room_name(recipient_id), event.model_dump(mode="json")
    enqueue_event(
        OutboxEvent(name=event.event_name, namespace=namespace, room=room, payload=payload)
    )


def emit_event(event: ServerEvent, namespace: str, recipient_id: UUID) -> None:
    """Send `event` now. Only for data that no transaction is about to commit."""
    socketio.emit(
        event.event_name,
        event.model_dump(mode="json"),
        namespace=namespace,
        to=build_room_name(recipient_id),
    )


def emit_batch_to_customers(events: Mapping[UUID, ServerEvent]) -> None:
    """Send each customer their event now. `events` is not empty and has one event type."""
    payloads = [
        (build_room_name(customer_id), event.model_dump(mode="json"))
        for customer_id, event in events.items()
    ]
    event_name = next(iter(events.values())).event_name
    _get_manager().emit_batch(event_name, CUSTOMER_NAMESPACE, payloads)


def disconnect_driver(driver_id: UUID) -> None:
    """Close the driver's sockets in every process."""
    _get_manager().disconnect_room(DRIVER_NAMESPACE, build_room_name(driver_id))


def disconnect_token(token_id: UUID) -> None:
    """Close the sockets of a customer's token in every process."""
    _get_manager().disconnect_room(CUSTOMER_NAMESPACE, build_room_name(token_id))


def _get_manager() -> SocketManager:
    return cast(SocketManager, current_app.extensions["socketio"].server.manager)


def convert_to_api_error(error: BaseException) -> ApiError:
    if isinstance(error, ApiError):
        return error
    if isinstance(error, ValidationError):
        return InvalidInputError()
    if isinstance(error, STORAGE_ERRORS):
        return ServiceUnavailableError()
    current_app.logger.error("A socket handler failed", exc_info=error)
    return InternalError()


@socketio.on_error_default
def _acknowledge_error(error: BaseException) -> dict[str, Any]:
    """Answer a failed event with `{error}` in the format of HTTP errors."""
    # A handler takes one payload, so a second argument fails its call with TypeError.
    if len(request.event["args"]) > 1:  # type: ignore[attr-defined]  # Flask-SocketIO adds `event`.
        error = InvalidInputError()
    return {"error": convert_to_api_error(error).build_response().model_dump(mode="json")}
