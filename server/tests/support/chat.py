from uuid import uuid4

from humula.chat.models import ChatRole
from humula.chat.participants import Participant
from humula.chat.schemas import SendMessageRequest
from humula.chat.service import send_message


def build_payload(order, body="Third floor"):
    return {"orderId": str(order.id), "clientMessageId": str(uuid4()), "body": body}


def send_as_customer(order, body="Third floor"):
    request = SendMessageRequest.model_validate(build_payload(order, body))
    return send_message(Participant(ChatRole.CUSTOMER, order.customer_id), request)


def send_as_driver(order, body="On my way"):
    request = SendMessageRequest.model_validate(build_payload(order, body))
    return send_message(Participant(ChatRole.DRIVER, order.driver_id), request)


def list_bodies(response):
    return [message["body"] for message in response.json["items"]]
