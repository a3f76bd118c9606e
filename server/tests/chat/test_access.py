import pytest

from humula.core.database import db
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status
from tests.support.chat import build_payload, list_bodies, send_as_customer, send_as_driver
from tests.support.factories import (
    create_customer,
    create_driver,
    create_driver_token,
    create_order,
    create_token,
)


def replace_driver(order):
    replacement = create_driver(full_name="Fahad Al-Otaibi")
    change_status(order, OrderStatus.SEARCHING)
    change_status(order, OrderStatus.ASSIGNED, replacement)
    db.session.commit()
    return replacement


def request_driver_history(client, driver, order):
    client.use_token(create_driver_token(driver))
    return client.get(f"/driver/orders/{order.id}/messages")


def test_another_customer_cannot_read_the_chat(other_client, order):
    response = other_client.get(f"/orders/{order.id}/messages")

    assert response.status_code == 404


def test_another_driver_cannot_read_the_chat(anonymous_client, order):
    assert request_driver_history(anonymous_client, create_driver(), order).status_code == 404


@pytest.mark.parametrize("event_name", ["chat:send", "chat:read"])
def test_another_customer_cannot_use_the_chat(connect_socket, order, event_name):
    socket = connect_socket(create_token(create_customer()))

    assert socket.send_event(event_name, build_payload(order))["error"]["code"] == "not_found"


def test_message_reaches_nobody_on_another_order(connect_socket, order):
    other_customer, other_driver = create_customer(), create_driver()
    other_order = create_order(
        other_customer, status=OrderStatus.ASSIGNED, driver_id=other_driver.id
    )
    sockets = [
        connect_socket(create_token(other_customer)),
        connect_socket(create_driver_token(other_driver), "/driver"),
    ]

    send_as_customer(order, "Private")
    send_as_customer(other_order, "Their own")

    assert {socket.receive_event("chat:message")["body"] for socket in sockets} == {"Their own"}


def test_replacement_driver_cannot_read_earlier_messages(anonymous_client, order):
    send_as_customer(order, "To the first driver")
    send_as_driver(order, "From the first driver")
    replacement = replace_driver(order)
    send_as_customer(order, "To the replacement")

    response = request_driver_history(anonymous_client, replacement, order)

    assert list_bodies(response) == ["To the replacement"]


def test_replacement_driver_cannot_fetch_a_message_by_its_client_id(
    connect_socket, order, driver_socket
):
    payload = build_payload(order)
    driver_socket.send_event("chat:send", payload)
    socket = connect_socket(create_driver_token(replace_driver(order)), "/driver")

    assert socket.send_event("chat:send", payload)["error"]["code"] == "client_message_id_conflict"


def test_replacement_driver_does_not_mark_earlier_messages_read(client, connect_socket, order):
    send_as_customer(order)
    socket = connect_socket(create_driver_token(replace_driver(order)), "/driver")

    socket.send_event("chat:read", {"orderId": str(order.id)})

    assert client.get(f"/orders/{order.id}/messages").json["items"][0]["readAt"] is None


def test_replaced_driver_cannot_send(order, driver_socket):
    replace_driver(order)

    acknowledgement = driver_socket.send_event("chat:send", build_payload(order))

    assert acknowledgement["error"]["code"] == "not_found"


def test_customer_keeps_the_messages_of_a_replaced_driver(client, order):
    send_as_driver(order, "First driver")
    replace_driver(order)
    send_as_driver(order, "Replacement")

    response = client.get(f"/orders/{order.id}/messages")

    assert list_bodies(response) == ["Replacement", "First driver"]
