"""The driver's socket. It joins one room, which receives offers and the events of their order."""

from typing import cast
from uuid import UUID

from flask import session
from flask_socketio import join_room

from humula.auth.signing import Role, read_token_id
from humula.core.realtime import DRIVER_NAMESPACE, build_room_name, socketio
from humula.core.socket_auth import count_socket_event, read_handshake_token
from humula.drivers.guards import authenticate_driver
from humula.drivers.models import Driver


@socketio.on("connect", namespace=DRIVER_NAMESPACE)
def connect_driver(auth: object = None) -> None:
    with read_handshake_token(auth) as token:
        driver = authenticate_driver(token)
        session["driver_token"] = token
        session["driver_token_id"] = read_token_id(token, Role.DRIVER)
        join_room(build_room_name(driver.id))


def get_socket_token_id() -> UUID:
    """Return the id of the handshake's token, without checking that it is still valid."""
    return cast(UUID, session["driver_token_id"])


def authenticate_driver_socket() -> Driver:
    """Check the socket's token again, since the driver may have lost access after the handshake."""
    count_socket_event()
    return authenticate_driver(session["driver_token"])
