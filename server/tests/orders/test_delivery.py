import pytest

from humula.payments.settlement import settle_open_payments
from test.fake_payments import cards
from tests.support.factories import create_token
from tests.support.orders import (
    TOTAL_HALALAS,
    book_by_card,
    create_pending_order,
    create_unpaid_order,
    deliver_searching_order,
    list_holds,
    post_authorization,
    post_order,
    read_balance,
    read_order,
    read_statuses,
)
from tests.support.payments import build_card_source, deliver_webhooks

WALLET_SOURCE = {"type": "wallet"}
CAPTURED_HOLD = ("captured", TOTAL_HALALAS)


@pytest.fixture
def unpaid_order_id(client, provider):
    return create_unpaid_order(client, provider)


def post_capture(client, order_id):
    return client.post("/payments/capture", json={"orderId": order_id})


def test_wallet_order_completes_at_delivery_without_a_second_debit(client, wallet_order_id):
    deliver_searching_order(wallet_order_id)

    assert read_statuses(client, wallet_order_id) == ("completed", "captured")
    assert read_balance(client) == 20_000 - TOTAL_HALALAS


def test_card_order_is_not_completed_before_its_capture(client, card_order_id):
    deliver_searching_order(card_order_id)

    assert read_statuses(client, card_order_id) == ("delivered", "held")


def test_card_order_is_captured_unasked(client, provider, card_order_id):
    deliver_searching_order(card_order_id)

    settle_open_payments()

    assert read_statuses(client, card_order_id) == ("completed", "captured")
    assert list_holds(provider) == [CAPTURED_HOLD]


@pytest.mark.parametrize("fault", ["fail", "drop_reply"])
def test_interrupted_capture_is_finished_once(client, provider, card_order_id, fault):
    deliver_searching_order(card_order_id)
    provider.add_fault("capture", fault)

    settle_open_payments()
    settle_open_payments()

    assert read_statuses(client, card_order_id) == ("completed", "captured")
    assert list_holds(provider) == [CAPTURED_HOLD]


def test_capture_route_is_idempotent(client, provider, card_order_id):
    deliver_searching_order(card_order_id)

    statuses = [post_capture(client, card_order_id).json["status"] for _ in range(2)]

    assert (statuses, provider.request_counts["capture"]) == (["completed", "completed"], 1)


def test_capture_route_is_refused_before_delivery(client, provider, card_order_id):
    response = post_capture(client, card_order_id)

    assert (response.status_code, list_holds(provider)) == (409, [("authorized", 0)])


def test_capture_route_reports_an_unavailable_provider(client, provider, card_order_id):
    deliver_searching_order(card_order_id)
    provider.add_fault("fetch", "fail")

    assert post_capture(client, card_order_id).status_code == 503


def test_capture_route_is_for_the_owner_only(other_client, card_order_id):
    deliver_searching_order(card_order_id)

    assert post_capture(other_client, card_order_id).status_code == 404


def test_refused_capture_leaves_the_order_delivered_and_unpaid(client, provider, unpaid_order_id):
    assert read_statuses(client, unpaid_order_id) == ("delivered", "failed")
    assert list_holds(provider) == [("voided", 0)]


def test_expired_hold_leaves_the_order_unpaid(client, provider, card_order_id):
    provider.expire_holds()
    deliver_searching_order(card_order_id)

    settle_open_payments()

    assert read_statuses(client, card_order_id) == ("delivered", "failed")


def test_refused_capture_reaches_the_socket(client, customer, provider, connect_socket):
    order_id = book_by_card(client, provider, cards.CAPTURE_REFUSED)
    deliver_searching_order(order_id)
    version = read_order(client, order_id)["version"]
    socket = connect_socket(create_token(customer))

    settle_open_payments()

    assert socket.receive_event("order:status")["version"] == version + 1


@pytest.mark.usefixtures("unpaid_order_id")
def test_unpaid_order_blocks_the_next_booking(client):
    assert post_order(client, paymentMethod="card").json["code"] == "active_order_exists"


def test_another_card_completes_an_unpaid_order(client, provider, unpaid_order_id):
    source = build_card_source(provider, cards.APPROVED_MADA)

    order = post_authorization(client, unpaid_order_id, source).json["order"]

    assert (order["status"], order["cardBrand"]) == ("completed", "mada")
    assert list_holds(provider) == [("voided", 0), CAPTURED_HOLD]


@pytest.mark.parametrize("number", [cards.DECLINED, cards.CAPTURE_REFUSED])
def test_another_refused_card_leaves_the_order_unpaid(client, provider, unpaid_order_id, number):
    post_authorization(client, unpaid_order_id, build_card_source(provider, number))

    assert read_statuses(client, unpaid_order_id) == ("delivered", "failed")


def test_wallet_pays_for_an_unpaid_order_once(funded_client, unpaid_order_id):
    post_authorization(funded_client, unpaid_order_id, WALLET_SOURCE)

    order = post_authorization(funded_client, unpaid_order_id, WALLET_SOURCE).json["order"]

    assert (order["status"], order["paymentMethod"]) == ("completed", "wallet")
    assert read_balance(funded_client) == 20_000 - TOTAL_HALALAS


def test_empty_wallet_leaves_the_order_unpaid(client, unpaid_order_id):
    response = post_authorization(client, unpaid_order_id, WALLET_SOURCE)

    assert response.json["code"] == "insufficient_balance"
    assert read_statuses(client, unpaid_order_id) == ("delivered", "failed")


def test_hold_that_succeeds_after_the_wallet_paid_is_released(
    funded_client, provider, unpaid_order_id
):
    source = build_card_source(provider, cards.THREE_D_SECURE)
    payment = post_authorization(funded_client, unpaid_order_id, source).json["payment"]
    post_authorization(funded_client, unpaid_order_id, WALLET_SOURCE)

    provider.finish_verification(payment["id"])
    deliver_webhooks(provider)

    assert read_statuses(funded_client, unpaid_order_id) == ("completed", "captured")
    assert list_holds(provider) == [("voided", 0), ("voided", 0)]


def test_wallet_source_is_refused_for_a_new_order(funded_client):
    response = post_authorization(funded_client, create_pending_order(funded_client), WALLET_SOURCE)

    assert (response.json["code"], read_balance(funded_client)) == ("payment_not_due", 20_000)


def test_hold_that_the_provider_voids_during_the_move_leaves_the_order_unpaid(
    client, provider, card_order_id
):
    [hold] = provider.ledger.payments.values()
    provider.ledger.void_payment(hold)
    deliver_webhooks(provider)

    deliver_searching_order(card_order_id)

    assert read_statuses(client, card_order_id) == ("delivered", "failed")
