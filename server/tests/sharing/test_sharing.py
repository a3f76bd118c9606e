from urllib.parse import urlsplit

import pytest

from humula.core.database import db
from humula.orders.status import OrderStatus
from humula.sharing.erasure import erase_customer_data
from tests.support.drivers import create_driver_order, create_searching_order, send_position
from tests.support.factories import create_driver


def share_order(client, order):
    return urlsplit(client.put(f"/orders/{order.id}/share-link").json["url"]).path


@pytest.fixture
def page_path(client, assigned_order, driver):
    send_position(driver)
    return share_order(client, assigned_order)


@pytest.mark.parametrize("text", ["Heading to pickup", "<b>21</b> min", "Khalid Al-Harbi", "ر س د"])
def test_page_shows_status_estimate_driver_and_plate(anonymous_client, page_path, text):
    assert text in anonymous_client.get(page_path).text


def test_page_shows_nothing_private(anonymous_client, client, customer, driver):
    order = create_driver_order(customer, driver, delivery_code="7391")
    send_position(driver)
    secrets = ["132", "7391", customer.phone[4:], "Noura", "Olaya", "Third floor", str(order.id)]

    page = anonymous_client.get(share_order(client, order)).text

    assert [secret for secret in secrets if secret in page] == []


def test_page_follows_the_language_parameter(anonymous_client, page_path):
    assert "في الطريق للاستلام" in anonymous_client.get(f"{page_path}?lang=ar").text


def test_unknown_language_falls_back_to_the_browser_language(anonymous_client, page_path):
    assert '<html lang="en"' in anonymous_client.get(f"{page_path}?lang=xx").text


def test_driver_name_stays_text(anonymous_client, client, customer):
    order = create_driver_order(customer, create_driver(full_name="<i>Khalid</i>"))

    assert "&lt;i&gt;Khalid" in anonymous_client.get(share_order(client, order)).text


def test_page_reports_a_delayed_location(anonymous_client, page_path, clock):
    clock.advance(seconds=61)

    assert "Location delayed" in anonymous_client.get(page_path).text


def test_page_works_while_searching(anonymous_client, client, customer):
    path = share_order(client, create_searching_order(customer))

    assert "<h1>Finding a driver</h1>" in anonymous_client.get(path).text


def test_sharing_again_returns_the_same_link(client, assigned_order, page_path):
    assert share_order(client, assigned_order) == page_path


def test_revoked_link_stays_dead_after_sharing_again(
    anonymous_client, client, assigned_order, page_path
):
    client.delete(f"/orders/{assigned_order.id}/share-link")
    share_order(client, assigned_order)

    assert anonymous_client.get(page_path).status_code == 404


@pytest.mark.parametrize("status", ["delivered", "completed", "cancelled", "expired"])
def test_link_ends_with_the_order(anonymous_client, assigned_order, page_path, status):
    assigned_order.status = OrderStatus(status)
    db.session.commit()

    response = anonymous_client.get(page_path)

    assert response.status_code == 410
    assert "Khalid" not in response.text


def test_ended_order_cannot_be_shared(client, customer, driver):
    order = create_driver_order(customer, driver, OrderStatus.COMPLETED)

    assert client.put(f"/orders/{order.id}/share-link").json["code"] == "order_not_shareable"


@pytest.mark.parametrize("token", ["0" * 32, "%00", "رابط"])
def test_unknown_link_is_not_found(anonymous_client, token):
    assert anonymous_client.get(f"/share/{token}").status_code == 404


def test_erasure_revokes_the_links(anonymous_client, customer, page_path):
    erase_customer_data(customer.id)
    db.session.commit()

    assert anonymous_client.get(page_path).status_code == 404
