import pytest

from humula.core.database import db
from humula.orders.status import CUSTOMER_ACTIVE_STATUSES, ENDED_STATUSES
from humula.payments.service import request_refund
from test.fake_payments import cards
from tests.support.client import get_refusal
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_driver, create_order
from tests.support.payments import build_card_source, fund_wallet, post_top_up


@pytest.mark.parametrize("status", CUSTOMER_ACTIVE_STATUSES)
def test_active_order_blocks_deletion(client, customer, status):
    create_order(customer, status=status, driver_id=create_driver().id)

    assert get_refusal(client.delete("/me")) == (409, "deletion_blocked_by_order")


@pytest.mark.parametrize("status", ENDED_STATUSES)
def test_ended_order_does_not_block_deletion(client, customer, status):
    create_order(customer, status=status)

    assert client.delete("/me").status_code == 204


def test_balance_blocks_deletion_and_is_named(client, customer, provider):
    fund_wallet(provider, customer, 10_000)

    response = client.delete("/me")

    assert get_refusal(response) == (409, "deletion_blocked_by_balance")
    assert "100.00 SAR" in response.json["message"]


def test_refunded_balance_does_not_block_deletion(client, customer, provider):
    fund_wallet(provider, customer, 10_000)
    client.post("/wallet/refund")

    assert client.delete("/me").status_code == 204


def test_pending_top_up_blocks_deletion(client, provider):
    post_top_up(client, 10_000, build_card_source(provider, cards.THREE_D_SECURE))

    assert get_refusal(client.delete("/me")) == (409, "deletion_blocked_by_pending_payment")


def test_unconfirmed_refund_blocks_deletion(client, customer, provider):
    request_refund(fund_wallet(provider, customer, 10_000), 10_000)
    db.session.commit()

    assert get_refusal(client.delete("/me")) == (409, "deletion_blocked_by_pending_payment")


def test_top_up_and_deletion_never_both_succeed(client, provider):
    source = build_card_source(provider)

    top_up, deletion = run_concurrently(
        lambda: post_top_up(client, 10_000, source), lambda: client.delete("/me")
    )

    assert (top_up.status_code, deletion.status_code) in [(200, 409), (401, 204)]


def test_blockers_are_listed_together(client, customer, provider):
    fund_wallet(provider, customer, 10_000)
    order = create_order(customer)

    assert client.get("/me/deletion-blockers").json == {
        "activeOrder": {"id": str(order.id), "status": "searching"},
        "balanceHalalas": 10_000,
        "hasPendingPayment": False,
    }
