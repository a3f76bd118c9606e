"""Two transactions at once. The second starts just before the first commits."""

from contextlib import suppress

import pytest
from sqlalchemy.exc import IntegrityError

from humula.orders.errors import InvalidTransitionError
from humula.orders.tasks import abandon_unpaid_orders, expire_overdue_searches
from humula.payments.settlement import settle_open_payments
from test.fake_payments import cards
from tests.support.factories import create_driver, create_order
from tests.support.interleaving import overlap_transactions
from tests.support.orders import (
    TOTAL_HALALAS,
    assign_driver,
    create_pending_order,
    create_unpaid_order,
    list_holds,
    post_authorization,
    post_cancellation,
    post_order,
    read_balance,
    read_order,
    read_statuses,
)
from tests.support.payments import build_card_source, fund_wallet, post_webhook


@pytest.fixture
def second_client(app, customer):
    return app.test_client().sign_in(customer)


@pytest.fixture
def try_to_accept():
    driver_id = create_driver().id

    def accept_unless_refused(order_id):
        with suppress(InvalidTransitionError):
            assign_driver(order_id, driver_id)

    return accept_unless_refused


@pytest.fixture
def verified_attempt(client, provider):
    """The ids of an unpaid order and of its hold, of which only the provider knows yet."""
    order_id = create_pending_order(client)
    source = build_card_source(provider, cards.THREE_D_SECURE)
    payment_id = post_authorization(client, order_id, source).json["payment"]["id"]
    provider.finish_verification(payment_id)
    return order_id, payment_id


def read_timeline(client, order_id):
    return [entry["status"] for entry in read_order(client, order_id)["timeline"]]


def test_database_refuses_a_second_active_order(customer):
    create_order(customer)

    with pytest.raises(IntegrityError, match="uq_orders_active_customer"):
        create_order(customer)


def test_two_checkouts_of_one_balance_have_one_winner(client, second_client, customer, provider):
    fund_wallet(provider, customer, 2 * TOTAL_HALALAS)

    first, second = overlap_transactions(
        lambda: post_order(client), lambda: post_order(second_client)
    )

    assert (first.status_code, second.json["code"]) == (201, "active_order_exists")
    assert read_balance(client) == TOTAL_HALALAS


def test_double_tap_creates_one_order(funded_client, second_client):
    first, second = overlap_transactions(
        lambda: post_order(funded_client, key="attempt-1"),
        lambda: post_order(second_client, key="attempt-1"),
    )

    assert first.json["id"] == second.json["id"]
    assert read_balance(funded_client) == 20_000 - TOTAL_HALALAS


def test_double_tap_makes_one_hold(client, second_client, provider):
    order_id, source = create_pending_order(client), build_card_source(provider)

    responses = overlap_transactions(
        lambda: post_authorization(client, order_id, source, key="attempt-1"),
        lambda: post_authorization(second_client, order_id, source, key="attempt-1"),
    )

    assert [response.json["order"]["status"] for response in responses] == ["searching"] * 2
    assert list_holds(provider) == [("authorized", 0)]


def test_webhook_and_app_together_start_one_search(client, provider, verified_attempt):
    order_id, payment_id = verified_attempt

    overlap_transactions(
        lambda: post_webhook(payment_id), lambda: client.get(f"/payments/{payment_id}")
    )

    assert read_timeline(client, order_id) == ["searching"]
    assert list_holds(provider) == [("authorized", 0)]


def test_hold_that_beats_the_abandonment_keeps_its_order(client, clock, verified_attempt):
    order_id, payment_id = verified_attempt
    clock.advance(minutes=20)

    overlap_transactions(lambda: post_webhook(payment_id), abandon_unpaid_orders)

    assert read_statuses(client, order_id) == ("searching", "held")


def test_hold_that_loses_to_the_next_confirmation_is_released(
    funded_client, provider, verified_attempt
):
    order_id, payment_id = verified_attempt

    overlap_transactions(lambda: post_order(funded_client), lambda: post_webhook(payment_id))

    assert read_order(funded_client, order_id)["status"] == "abandoned"
    assert list_holds(provider) == [("voided", 0)]


def test_accept_during_a_cancel_loses(client, try_to_accept, wallet_order_id):
    overlap_transactions(
        lambda: post_cancellation(client, wallet_order_id), lambda: try_to_accept(wallet_order_id)
    )

    assert read_timeline(client, wallet_order_id) == ["searching", "cancelled"]


def test_accept_during_an_expiry_loses(client, clock, try_to_accept, wallet_order_id):
    clock.advance(minutes=10)

    overlap_transactions(expire_overdue_searches, lambda: try_to_accept(wallet_order_id))

    assert read_timeline(client, wallet_order_id) == ["searching", "expired"]


def test_expiry_during_an_accept_loses(client, clock, try_to_accept, wallet_order_id):
    clock.advance(minutes=10)

    overlap_transactions(lambda: try_to_accept(wallet_order_id), expire_overdue_searches)

    assert read_statuses(client, wallet_order_id) == ("assigned", "held")


def test_cancel_during_an_expiry_refunds_once(client, clock, wallet_order_id):
    clock.advance(minutes=10)

    _, response = overlap_transactions(
        expire_overdue_searches, lambda: post_cancellation(client, wallet_order_id)
    )

    assert (response.json["status"], read_balance(client)) == ("expired", 20_000)


def test_wallet_and_card_together_pay_an_unpaid_order_once(funded_client, second_client, provider):
    order_id = create_unpaid_order(funded_client, provider)

    _, card_response = overlap_transactions(
        lambda: post_authorization(funded_client, order_id, {"type": "wallet"}),
        lambda: post_authorization(second_client, order_id, build_card_source(provider)),
    )
    settle_open_payments()

    assert card_response.json["code"] == "payment_not_due"
    assert list_holds(provider) == [("voided", 0)]
