from functools import partial

import pytest

from humula.chat.models import ChatRole
from humula.chat.participants import Participant
from humula.chat.schemas import SendMessageRequest
from humula.chat.service import MAX_MESSAGES_PER_WINDOW, send_message
from humula.core.database import db
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status
from tests.support.chat import build_payload, list_bodies, send_as_customer
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_order


def test_customer_message_reaches_the_driver(order, customer_socket, driver_socket):
    acknowledgement = customer_socket.send_event("chat:send", build_payload(order))

    assert driver_socket.receive_event("chat:message") == acknowledgement["message"]


def test_driver_message_reaches_the_customer(order, customer_socket, driver_socket):
    driver_socket.send_event("chat:send", build_payload(order, "أنا في الطريق"))

    message = customer_socket.receive_event("chat:message")
    assert (message["senderRole"], message["body"]) == ("driver", "أنا في الطريق")


def test_repeated_client_id_is_delivered_once(order, customer_socket, driver_socket):
    payload = build_payload(order, "First")

    customer_socket.send_event("chat:send", payload)
    customer_socket.send_event("chat:send", payload)
    customer_socket.send_event("chat:send", build_payload(order, "Second"))

    bodies = [driver_socket.receive_event("chat:message")["body"] for _ in range(2)]
    assert bodies == ["First", "Second"]


def test_concurrent_repeats_store_one_message(client, customer, order):
    request = SendMessageRequest.model_validate(build_payload(order))
    send = partial(send_message, Participant(ChatRole.CUSTOMER, customer.id), request)

    run_concurrently(send, send, send)

    assert list_bodies(client.get(f"/orders/{order.id}/messages")) == ["Third floor"]


def test_client_id_with_another_body_is_refused(order, customer_socket):
    payload = build_payload(order)
    customer_socket.send_event("chat:send", payload)

    acknowledgement = customer_socket.send_event("chat:send", payload | {"body": "Other"})

    assert acknowledgement["error"]["code"] == "client_message_id_conflict"


def test_body_of_1000_characters_is_accepted(order, customer_socket):
    acknowledgement = customer_socket.send_event("chat:send", build_payload(order, "🚚" * 1_000))

    assert len(acknowledgement["message"]["body"]) == 1_000


@pytest.mark.parametrize(
    "body", ["", " \n ", "a" * 1_001, "a\x00", "\ud800", 7], ids=lambda body: ascii(body)[:10]
)
def test_invalid_body_is_refused(order, customer_socket, body):
    acknowledgement = customer_socket.send_event("chat:send", build_payload(order, body))

    assert acknowledgement["error"]["code"] == "invalid_input"


def test_order_without_a_driver_refuses_messages(customer, customer_socket):
    acknowledgement = customer_socket.send_event("chat:send", build_payload(create_order(customer)))

    assert acknowledgement["error"]["code"] == "chat_without_driver"


def test_chat_is_open_until_24_hours_after_the_order_ends(order, clock, customer_socket):
    change_status(order, OrderStatus.CANCELLED)
    db.session.commit()
    clock.advance(hours=24, seconds=-1)

    assert "message" in customer_socket.send_event("chat:send", build_payload(order))


@pytest.mark.parametrize("socket_fixture", ["customer_socket", "driver_socket"])
def test_chat_closes_24_hours_after_the_order_ends(order, clock, request, socket_fixture):
    socket = request.getfixturevalue(socket_fixture)
    change_status(order, OrderStatus.CANCELLED)
    db.session.commit()
    clock.advance(hours=24)

    acknowledgement = socket.send_event("chat:send", build_payload(order))

    assert acknowledgement["error"]["code"] == "chat_closed"


def test_repeat_after_closing_returns_the_stored_message(order, clock, customer_socket):
    payload = build_payload(order)
    first_acknowledgement = customer_socket.send_event("chat:send", payload)
    change_status(order, OrderStatus.CANCELLED)
    db.session.commit()
    clock.advance(hours=25)

    assert customer_socket.send_event("chat:send", payload) == first_acknowledgement


def test_chat_closes_when_the_account_is_deleted(customer, order, driver_socket):
    customer.auth_user_id = None
    db.session.commit()

    acknowledgement = driver_socket.send_event("chat:send", build_payload(order))

    assert acknowledgement["error"]["code"] == "chat_closed"


def test_messages_past_the_rate_limit_are_refused(order, customer_socket):
    for _ in range(MAX_MESSAGES_PER_WINDOW):
        send_as_customer(order)

    acknowledgement = customer_socket.send_event("chat:send", build_payload(order))

    assert acknowledgement["error"]["code"] == "rate_limited"
