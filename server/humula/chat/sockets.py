"""The chat events, which are the same on the customer's socket and the driver's."""

from typing import Any

from humula.chat import service
from humula.chat.models import ChatRole
from humula.chat.participants import Participant
from humula.chat.schemas import ReadMessagesRequest, SendMessageAcknowledgement, SendMessageRequest
from humula.core.realtime import CUSTOMER_NAMESPACE, DRIVER_NAMESPACE, socketio
from humula.customers.sockets import authenticate_customer_socket
from humula.drivers.sockets import authenticate_driver_socket


@socketio.on("chat:send", namespace=CUSTOMER_NAMESPACE)
def send_customer_message(payload: object = None) -> dict[str, Any]:
    return _send_message(_authenticate_customer(), payload)


@socketio.on("chat:send", namespace=DRIVER_NAMESPACE)
def send_driver_message(payload: object = None) -> dict[str, Any]:
    return _send_message(_authenticate_driver(), payload)


@socketio.on("chat:read", namespace=CUSTOMER_NAMESPACE)
def mark_read_by_customer(payload: object = None) -> dict[str, Any]:
    return _mark_messages_read(_authenticate_customer(), payload)


@socketio.on("chat:read", namespace=DRIVER_NAMESPACE)
def mark_read_by_driver(payload: object = None) -> dict[str, Any]:
    return _mark_messages_read(_authenticate_driver(), payload)


def _authenticate_customer() -> Participant:
    return Participant(ChatRole.CUSTOMER, authenticate_customer_socket().id)


def _authenticate_driver() -> Participant:
    return Participant(ChatRole.DRIVER, authenticate_driver_socket().id)


def _send_message(sender: Participant, payload: object) -> dict[str, Any]:
    message = service.send_message(sender, SendMessageRequest.model_validate(payload))
    return SendMessageAcknowledgement(message=message).model_dump(mode="json")


def _mark_messages_read(reader: Participant, payload: object) -> dict[str, Any]:
    service.mark_messages_read(reader, ReadMessagesRequest.model_validate(payload))
    return {}
