"""Concurrent requests, each on its own PostgreSQL connection."""

from contextlib import suppress

import pytest
from sqlalchemy import update
from sqlalchemy.exc import IntegrityError

from humula.core.database import db
from humula.orders.status import OrderStatus
from humula.payments.gateway import get_gateway
from humula.payments.models import Payment
from humula.payments.transitions import record_gateway_state
from humula.wallet.errors import InsufficientBalanceError
from humula.wallet.models import Wallet
from humula.wallet.service import debit_wallet, get_balance, refund_to_wallet
from test.fake_payments import cards
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_order
from tests.support.payments import (
    build_card_source,
    fund_wallet,
    post_top_up,
    post_webhook,
    read_wallet,
)

REQUEST_COUNT = 4


@pytest.fixture
def clients(app, customer):
    return [app.test_client().sign_in(customer) for _ in range(REQUEST_COUNT)]


@pytest.fixture
def verified_payment_id(client, provider):
    source = build_card_source(provider, cards.THREE_D_SECURE)
    payment_id = post_top_up(client, 10_000, source).json["payment"]["id"]
    provider.finish_verification(payment_id)
    return payment_id


def run_for_each(items, function):
    return run_concurrently(*(lambda item=item: function(item) for item in items))


def test_webhook_and_app_confirming_together_credit_once(client, verified_payment_id):
    responses = run_concurrently(
        lambda: post_webhook(verified_payment_id),
        lambda: post_webhook(verified_payment_id),
        lambda: client.get(f"/payments/{verified_payment_id}"),
    )

    assert [response.status_code for response in responses] == [204, 204, 200]
    assert read_wallet(client) == (10_000, ["succeeded"])


def test_confirmation_rereads_a_payment_that_was_loaded_before_the_lock(
    client, verified_payment_id
):
    stale_payment = db.session.get_one(Payment, verified_payment_id)
    state = get_gateway().fetch_payment(stale_payment.id)
    db.session.expunge(stale_payment)
    post_webhook(verified_payment_id)
    db.session.add(stale_payment)

    record_gateway_state(stale_payment, state)

    assert read_wallet(client) == (10_000, ["succeeded"])


def test_double_tap_with_one_key_charges_once(client, clients, provider):
    source = build_card_source(provider)

    responses = run_for_each(clients, lambda each: post_top_up(each, 10_000, source, "attempt-1"))

    assert {response.status_code for response in responses} == {200}
    assert (len(provider.ledger.payments), read_wallet(client)) == (1, (10_000, ["succeeded"]))


def test_concurrent_top_ups_stay_within_the_cap(customer, clients, provider):
    fund_wallet(provider, customer, 200_000)

    run_for_each(clients, lambda each: post_top_up(each, 200_000, build_card_source(provider)))

    assert get_balance(customer.id) == 400_000


def test_concurrent_balance_refunds_pay_out_once(customer, clients, provider):
    payment = fund_wallet(provider, customer, 10_000)

    responses = run_for_each(clients, lambda each: each.post("/wallet/refund"))

    assert {response.status_code for response in responses} == {200}
    assert (get_balance(customer.id), payment.refund_halalas) == (0, 10_000)


def test_concurrent_debits_spend_the_balance_once(customer, provider):
    fund_wallet(provider, customer, 20_000)
    customer_id = customer.id
    order_ids = [create_order(customer, status=OrderStatus.ABANDONED).id for _ in range(2)]

    def debit_if_covered(order_id):
        with suppress(InsufficientBalanceError):
            debit_wallet(customer_id, 13_225, order_id)
            db.session.commit()

    run_for_each(order_ids, debit_if_covered)

    assert get_balance(customer.id) == 6_775


def test_debit_ignores_a_balance_that_the_session_loaded_earlier(client, customer, provider):
    fund_wallet(provider, customer, 20_000)
    order = create_order(customer)
    stale_wallet = db.session.get_one(Wallet, customer.id)
    db.session.expunge(stale_wallet)
    client.post("/wallet/refund")
    db.session.add(stale_wallet)

    with pytest.raises(InsufficientBalanceError):
        debit_wallet(customer.id, 13_225, order.id)


def test_database_refuses_a_negative_balance(customer, provider):
    fund_wallet(provider, customer, 10_000)

    with pytest.raises(IntegrityError, match="ck_wallets_balance"):
        db.session.execute(update(Wallet).values(balance_halalas=-1))


def test_database_refuses_a_second_refund_of_an_order(customer):
    order = create_order(customer)
    refund_to_wallet(customer.id, 13_225, order.id)

    with pytest.raises(IntegrityError, match="uq_wallet_transactions_order_id_type"):
        refund_to_wallet(customer.id, 13_225, order.id)
