import pytest

from humula.orders.status import OrderStatus
from humula.orders.tasks import expire_overdue_searches
from humula.payments.settlement import settle_open_payments
from test.fake_payments import cards
from tests.support.orders import (
    TOTAL_HALALAS,
    advance_order,
    assign_driver,
    book_by_card,
    create_pending_order,
    list_holds,
    post_cancellation,
    read_balance,
    read_order,
    read_statuses,
)
from tests.support.payments import post_webhook

FEE_HALALAS = 1_500


def make_fee_due(order_id, clock):
    assign_driver(order_id)
    clock.advance(minutes=5)


def post_release(client, order_id):
    return client.post("/payments/release", json={"orderId": order_id})


def test_cancel_while_searching_refunds_the_wallet_in_full(client, wallet_order_id):
    post_cancellation(client, wallet_order_id)

    assert read_statuses(client, wallet_order_id) == ("cancelled", "refunded")
    assert read_balance(client) == 20_000


def test_cancel_while_searching_releases_the_hold(client, provider, card_order_id):
    post_cancellation(client, card_order_id)

    settle_open_payments()

    assert read_statuses(client, card_order_id) == ("cancelled", "refunded")
    assert list_holds(provider) == [("voided", 0)]


@pytest.mark.parametrize(("seconds", "fee_halalas"), [(120, 0), (120.001, FEE_HALALAS)])
def test_fee_starts_after_120_seconds(client, clock, wallet_order_id, seconds, fee_halalas):
    assign_driver(wallet_order_id)

    clock.advance(seconds=seconds)

    assert read_order(client, wallet_order_id)["cancellation"]["feeHalalas"] == fee_halalas


def test_fee_is_kept_from_the_wallet_refund(client, clock, wallet_order_id):
    make_fee_due(wallet_order_id, clock)

    order = post_cancellation(client, wallet_order_id, FEE_HALALAS).json

    assert (order["paymentStatus"], order["refundedHalalas"]) == ("captured", 11_725)
    assert read_balance(client) == 20_000 - FEE_HALALAS


def test_fee_is_captured_from_the_hold(client, provider, clock, card_order_id):
    make_fee_due(card_order_id, clock)
    post_cancellation(client, card_order_id, FEE_HALALAS)

    settle_open_payments()

    assert read_statuses(client, card_order_id) == ("cancelled", "captured")
    assert list_holds(provider) == [("captured", FEE_HALALAS)]


def test_fee_that_cannot_be_captured_is_waived(client, provider, clock):
    order_id = book_by_card(client, provider, cards.CAPTURE_REFUSED)
    make_fee_due(order_id, clock)
    post_cancellation(client, order_id, FEE_HALALAS)

    settle_open_payments()

    order = read_order(client, order_id)
    assert (order["cancelFeeHalalas"], order["refundedHalalas"]) == (0, TOTAL_HALALAS)


def test_fee_that_the_customer_did_not_see_is_refused(client, clock, wallet_order_id):
    make_fee_due(wallet_order_id, clock)

    response = post_cancellation(client, wallet_order_id, fee_halalas=0)

    assert (response.status_code, response.json["details"]) == (409, {"feeHalalas": FEE_HALALAS})
    assert read_order(client, wallet_order_id)["status"] == "assigned"


def test_cancel_is_free_again_after_the_driver_withdraws(client, clock, wallet_order_id):
    make_fee_due(wallet_order_id, clock)
    advance_order(wallet_order_id, OrderStatus.SEARCHING)

    post_cancellation(client, wallet_order_id, fee_halalas=0)

    assert read_balance(client) == 20_000


def test_cancel_after_arrival_needs_support(client, wallet_order_id):
    assign_driver(wallet_order_id)
    advance_order(wallet_order_id, OrderStatus.ARRIVED_PICKUP)

    assert post_cancellation(client, wallet_order_id).json["code"] == "support_required"
    assert read_order(client, wallet_order_id)["cancellation"] is None


def test_repeated_cancel_refunds_once(client, wallet_order_id):
    post_cancellation(client, wallet_order_id)

    response = post_cancellation(client, wallet_order_id)

    assert (response.status_code, read_balance(client)) == (200, 20_000)


def test_reason_is_stored(client, wallet_order_id):
    order = post_cancellation(client, wallet_order_id, reason=" Plans changed ").json

    assert order["cancelReason"] == "Plans changed"


def test_unpaid_order_cannot_be_cancelled(client):
    response = post_cancellation(client, create_pending_order(client))

    assert response.json["code"] == "invalid_transition"


def test_another_customers_order_cannot_be_cancelled(other_client, wallet_order_id):
    assert post_cancellation(other_client, wallet_order_id).status_code == 404


def test_success_webhook_after_the_release_leaves_the_order_closed(client, provider, card_order_id):
    [payment_id] = provider.ledger.payments
    post_cancellation(client, card_order_id)

    post_webhook(payment_id)
    post_webhook(payment_id)

    assert read_statuses(client, card_order_id) == ("cancelled", "refunded")
    assert provider.request_counts["void"] == 1


def test_release_route_is_idempotent(client, provider, card_order_id):
    post_cancellation(client, card_order_id)

    statuses = [post_release(client, card_order_id).json["paymentStatus"] for _ in range(2)]

    assert (statuses, provider.request_counts["void"]) == (["refunded", "refunded"], 1)


def test_release_route_is_refused_for_an_active_order(client, provider, card_order_id):
    response = post_release(client, card_order_id)

    assert (response.status_code, list_holds(provider)) == (409, [("authorized", 0)])


def test_release_route_does_not_avoid_the_fee(client, provider, clock, card_order_id):
    make_fee_due(card_order_id, clock)
    post_cancellation(client, card_order_id, FEE_HALALAS)

    post_release(client, card_order_id)

    assert list_holds(provider) == [("captured", FEE_HALALAS)]


@pytest.mark.parametrize(("seconds", "status"), [(599, "searching"), (600, "expired")])
def test_search_expires_after_10_minutes(client, clock, wallet_order_id, seconds, status):
    clock.advance(seconds=seconds)

    expire_overdue_searches()

    assert read_order(client, wallet_order_id)["status"] == status


@pytest.mark.usefixtures("wallet_order_id")
def test_repeated_expiry_refunds_the_wallet_once(client, clock):
    clock.advance(minutes=10)

    expire_overdue_searches()
    expire_overdue_searches()

    assert read_balance(client) == 20_000


def test_expiry_releases_the_hold(client, provider, clock, card_order_id):
    clock.advance(minutes=10)

    expire_overdue_searches()
    settle_open_payments()

    assert read_statuses(client, card_order_id) == ("expired", "refunded")
    assert list_holds(provider) == [("voided", 0)]


def test_withdrawal_starts_a_new_search_deadline(client, clock, wallet_order_id):
    assign_driver(wallet_order_id)
    clock.advance(minutes=9)
    advance_order(wallet_order_id, OrderStatus.SEARCHING)
    clock.advance(minutes=9)

    expire_overdue_searches()

    assert read_order(client, wallet_order_id)["status"] == "searching"
