import pytest

from humula.dispatch.tasks import announce_offer
from humula.orders.status import OrderStatus
from humula.vehicles.models import VehicleCode
from tests.support.drivers import create_driver_order, create_searching_order, send_position
from tests.support.factories import create_customer, create_driver_token


@pytest.fixture(autouse=True)
def _send_driver_position(driver):
    send_position(driver)


def list_offer_ids(driver_client):
    return [offer["id"] for offer in driver_client.get("/driver/offers").json["items"]]


def test_offer_shows_price_loaders_and_items(customer, driver_client):
    create_searching_order(customer, loader_count=2, item_counts={"sofa": 1})

    [offer] = driver_client.get("/driver/offers").json["items"]

    assert (offer["totalHalalas"], offer["loaderCount"], offer["items"]) == (
        13_225,
        2,
        [{"code": "sofa", "name": "Sofa", "count": 1}],
    )


@pytest.mark.parametrize(
    "secret", ["Building 7", "Third floor", "24.6951", "Noura", "Call 0551234567", '"7391"']
)
def test_offer_hides_the_customer_and_the_address(customer, driver_client, secret):
    create_searching_order(
        customer,
        pickup_label="Building 7",
        item_description="Call 0551234567",
        delivery_code="7391",
    )

    response = driver_client.get("/driver/offers")

    assert len(response.json["items"]) == 1
    assert secret not in response.text


def test_nearest_offer_comes_first(driver_client):
    far_order = create_searching_order(create_customer(), pickup_lat=24.85)
    near_order = create_searching_order(create_customer())

    assert list_offer_ids(driver_client) == [str(near_order.id), str(far_order.id)]


@pytest.mark.parametrize(
    "overrides",
    [
        {"vehicle_code": VehicleCode.BOX},
        {"pickup_lng": 47},
        {"status": OrderStatus.PENDING_PAYMENT},
    ],
)
def test_unsuitable_order_is_not_offered(customer, driver_client, overrides):
    create_searching_order(customer, **overrides)

    assert list_offer_ids(driver_client) == []


def test_driver_without_a_fresh_position_gets_no_offer(customer, driver_client, clock):
    create_searching_order(customer)

    clock.advance(seconds=61)

    assert list_offer_ids(driver_client) == []


def test_unavailable_driver_gets_no_offer(customer, driver_client):
    create_searching_order(customer)

    driver_client.put("/driver/availability", json={"available": False})

    assert list_offer_ids(driver_client) == []


def test_busy_driver_gets_no_offer(customer, driver, driver_client):
    create_searching_order(customer)
    create_driver_order(create_customer(), driver)

    assert list_offer_ids(driver_client) == []


def test_nearby_driver_is_told_of_a_new_offer(customer, driver, connect_socket):
    socket = connect_socket(create_driver_token(driver), "/driver")
    order = create_searching_order(customer)

    announce_offer(str(order.id))

    assert socket.receive_event("driver:offer") == {"orderId": str(order.id)}
