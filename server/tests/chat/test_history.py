from humula.chat.erasure import erase_customer_data
from humula.core.database import db
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status
from tests.support.chat import list_bodies, send_as_customer, send_as_driver


def test_pages_run_from_newest_to_oldest(client, order):
    for number in range(5):
        send_as_customer(order, str(number))

    first_page = client.get(f"/orders/{order.id}/messages?limit=3")
    cursor = first_page.json["nextCursor"]
    second_page = client.get(f"/orders/{order.id}/messages?limit=3&cursor={cursor}")

    assert list_bodies(first_page) + list_bodies(second_page) == ["4", "3", "2", "1", "0"]


def test_order_of_arrival_survives_a_clock_that_goes_back(client, order, clock):
    send_as_customer(order, "Question")
    clock.advance(seconds=-5)
    send_as_driver(order, "Answer")

    assert list_bodies(client.get(f"/orders/{order.id}/messages")) == ["Answer", "Question"]


def test_closed_chat_stays_readable(client, order, clock):
    send_as_customer(order)
    change_status(order, OrderStatus.CANCELLED)
    db.session.commit()
    clock.advance(hours=24)

    response = client.get(f"/orders/{order.id}/messages")

    assert (response.json["state"], list_bodies(response)) == ("closed", ["Third floor"])


def test_erasure_deletes_both_sides_of_the_chat(client, customer, order):
    send_as_customer(order)
    send_as_driver(order)

    erase_customer_data(customer.id)
    db.session.commit()

    assert list_bodies(client.get(f"/orders/{order.id}/messages")) == []
