from tests.support.chat import send_as_customer, send_as_driver


def list_read_bodies(client, order):
    messages = client.get(f"/orders/{order.id}/messages").json["items"]
    return [message["body"] for message in messages if message["readAt"]]


def test_customer_is_told_when_the_driver_reads(order, customer_socket, driver_socket):
    message = send_as_customer(order)

    driver_socket.send_event("chat:read", {"orderId": str(order.id)})

    assert customer_socket.receive_event("chat:read")["messageIds"] == [str(message.id)]


def test_reading_marks_only_the_other_sides_messages(client, order, customer_socket):
    send_as_customer(order, "Mine")
    send_as_driver(order, "Theirs")

    customer_socket.send_event("chat:read", {"orderId": str(order.id)})

    assert list_read_bodies(client, order) == ["Theirs"]


def test_message_after_the_last_seen_one_stays_unread(client, order, customer_socket):
    seen_message = send_as_driver(order, "Seen")
    send_as_driver(order, "Still on its way")

    payload = {"orderId": str(order.id), "lastMessageId": str(seen_message.id)}
    customer_socket.send_event("chat:read", payload)

    assert list_read_bodies(client, order) == ["Seen"]
