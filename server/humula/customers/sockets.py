"""The customer's socket. It joins the room of their events, and that of its token."""

from flask import session
from flask_socketio import join_room

from humula.auth.signing import Role, read_token_id
from humula.core.realtime import CUSTOMER_NAMESPACE, build_room_name, socketio
from humula.core.socket_auth import count_socket_event, read_handshake_token
from humula.customers.guards import authenticate_customer
from humula.customers.models import Customer


@socketio.on("connect", namespace=CUSTOMER_NAMESPACE)
def connect_customer(auth: object = None) -> None:
    with read_handshake_token(auth) as token:
        customer = authenticate_customer(token)
        session["token"] = token
        join_room(build_room_name(customer.id))
        join_room(build_room_name(read_token_id(token, Role.CUSTOMER)))


def authenticate_customer_socket() -> Customer:
    """Check the socket's token again, since it may have been revoked after the handshake."""
    count_socket_event()
    return authenticate_customer(session["token"])
