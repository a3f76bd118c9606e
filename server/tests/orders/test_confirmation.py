import re

import pytest

from humula.core.database import db
from humula.vehicles.models import VehicleCode, VehicleType
from tests.support.factories import OLAYA, create_customer
from tests.support.orders import (
    TOTAL_HALALAS,
    create_pending_order,
    post_cancellation,
    post_order,
    read_balance,
    read_order,
)
from tests.support.payments import fund_wallet
from tests.support.photos import create_photo


def change_van_tariff(**values):
    for name, value in values.items():
        setattr(db.session.get(VehicleType, VehicleCode.VAN), name, value)
    db.session.commit()


def test_wallet_order_is_debited_and_starts_searching(funded_client):
    order = post_order(funded_client).json

    assert (order["status"], order["paymentStatus"]) == ("searching", "held")
    assert read_balance(funded_client) == 20_000 - TOTAL_HALALAS


def test_balance_equal_to_the_total_is_enough(client, customer, provider):
    fund_wallet(provider, customer, TOTAL_HALALAS)

    assert post_order(client).json["status"] == "searching"


def test_insufficient_balance_creates_no_order(client, customer, provider):
    fund_wallet(provider, customer, TOTAL_HALALAS - 1)

    response = post_order(client)

    assert response.json["code"] == "insufficient_balance"
    assert (client.get("/orders").json["items"], read_balance(client)) == ([], TOTAL_HALALAS - 1)


def test_card_order_waits_for_its_payment(client):
    assert post_order(client, paymentMethod="card").json["status"] == "pending_payment"


def test_repeated_key_returns_the_first_order_and_debits_once(funded_client):
    first_order = post_order(funded_client, key="attempt-1").json

    second_order = post_order(funded_client, key="attempt-1").json

    assert second_order["id"] == first_order["id"]
    assert read_balance(funded_client) == 20_000 - TOTAL_HALALAS


def test_repeated_key_returns_the_order_after_its_vehicle_was_withdrawn(funded_client):
    first_order = post_order(funded_client, key="attempt-1").json
    change_van_tariff(active=False)

    assert post_order(funded_client, key="attempt-1").json["id"] == first_order["id"]


def test_same_key_with_another_body_is_refused(funded_client):
    post_order(funded_client, key="attempt-1")

    response = post_order(funded_client, key="attempt-1", itemDescription="A sofa")

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_reused")


def test_keys_of_different_customers_do_not_collide(other_client, client):
    other_order = post_order(other_client, key="attempt-1", paymentMethod="card").json

    order = post_order(client, key="attempt-1", paymentMethod="card").json

    assert order["id"] != other_order["id"]


@pytest.mark.parametrize(("base_fare", "new_total"), [(6_000, 14_375), (4_000, 12_075)])
def test_changed_price_is_refused_with_the_new_one(funded_client, base_fare, new_total):
    change_van_tariff(base_fare_halalas=base_fare)

    response = post_order(funded_client)

    assert (response.status_code, response.json["code"]) == (409, "price_changed")
    assert response.json["details"]["price"]["totalHalalas"] == new_total
    assert read_balance(funded_client) == 20_000


def test_second_active_order_is_refused_with_the_id_of_the_first(client, wallet_order_id):
    response = post_order(client, paymentMethod="card")

    assert (response.status_code, response.json["code"]) == (409, "active_order_exists")
    assert response.json["details"] == {"orderId": wallet_order_id}


def test_customer_can_book_again_after_cancelling(client, wallet_order_id):
    post_cancellation(client, wallet_order_id)

    assert post_order(client).json["status"] == "searching"


def test_next_confirmation_abandons_an_unpaid_order(funded_client):
    unpaid_order_id = create_pending_order(funded_client)

    post_order(funded_client)

    assert read_order(funded_client, unpaid_order_id)["status"] == "abandoned"


def test_refused_confirmation_keeps_an_unpaid_order(client):
    unpaid_order_id = create_pending_order(client)

    post_order(client, paymentMethod="wallet")

    assert read_order(client, unpaid_order_id)["status"] == "pending_payment"


def test_dropoff_outside_saudi_arabia_is_refused(funded_client):
    dubai = {"lat": 25.2048, "lng": 55.2708, "label": "Dubai"}

    assert post_order(funded_client, dropoff=dubai).status_code == 422


def test_order_records_an_estimated_route(funded_client, valhalla):
    valhalla.available = False
    price = post_order(funded_client, expectedTotalHalalas=0).json["details"]["price"]

    order = post_order(funded_client, expectedTotalHalalas=price["totalHalalas"]).json

    assert order["route"]["estimated"] is True


def test_loaders_are_charged_before_vat(funded_client):
    change_van_tariff(loader_fee_halalas=2_000)

    price = post_order(funded_client, loaderCount=2, expectedTotalHalalas=17_825).json["price"]

    assert (price["loaderFeeHalalas"], price["vatHalalas"]) == (4_000, 2_325)


def test_order_keeps_its_items_and_photos(funded_client, customer):
    items = {
        "itemDescription": "كنبة <b>and</b> boxes",
        "itemCounts": {"sofa": 1},
        "photoIds": [str(create_photo(customer).id) for _ in range(3)],
    }

    order = post_order(funded_client, **items).json

    assert {name: order[name] for name in items} == items


def test_another_customers_photo_is_refused_and_nothing_is_debited(funded_client):
    photo = create_photo(create_customer())

    response = post_order(funded_client, photoIds=[str(photo.id)])

    assert (response.status_code, read_balance(funded_client)) == (422, 20_000)


def test_delivery_code_has_four_digits(funded_client):
    order = post_order(funded_client, deliveryCodeRequired=True).json

    assert re.fullmatch("[0-9]{4}", order["deliveryCode"])


def test_order_has_no_delivery_code_by_default(funded_client):
    assert post_order(funded_client).json["deliveryCode"] is None


@pytest.mark.parametrize(
    "fields",
    [
        {"loaderCount": 3},
        {"itemDescription": "x" * 501},
        {"pickup": OLAYA | {"note": "x" * 201}},
        {"itemCounts": {"elephant": 1}},
        {"photoIds": [f"00000000-0000-0000-0000-00000000000{index}" for index in range(4)]},
        {"expectedTotalHalalas": 10**30},
    ],
    ids=lambda fields: next(iter(fields)),
)
def test_input_past_a_limit_is_refused(client, fields):
    assert post_order(client, **fields).json["code"] == "invalid_input"
