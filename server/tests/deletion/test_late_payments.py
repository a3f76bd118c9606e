"""The provider can approve a payment after its account was deleted."""

import pytest

from humula.audit.service import find_differences
from humula.payments.cards import purge_deleted_cards
from test.fake_payments import cards
from tests.support.orders import create_pending_order, list_holds, post_authorization
from tests.support.payments import build_card_source, deliver_webhooks, post_top_up, run_settlement


@pytest.fixture
def late_hold(client, provider):
    source = build_card_source(provider, cards.THREE_D_SECURE, save=True)
    payment = post_authorization(client, create_pending_order(client), source).json["payment"]
    assert client.delete("/me").status_code == 204
    provider.finish_verification(payment["id"])


@pytest.fixture
def late_top_up(client, provider, clock):
    """The provider's record of a top-up that the server had given up as lost."""
    provider.add_fault("create", "drop_reply")
    post_top_up(client, 10_000, build_card_source(provider))
    _, payment = provider.ledger.payments.popitem()
    clock.advance(minutes=10)
    run_settlement()
    assert client.delete("/me").status_code == 204
    provider.ledger.payments[payment.id] = payment
    return payment


def test_late_hold_is_released(provider, late_hold):
    deliver_webhooks(provider)

    assert list_holds(provider) == [("voided", 0)]


def test_card_saved_by_a_late_hold_is_deleted(provider, late_hold):
    deliver_webhooks(provider)

    purge_deleted_cards()

    assert provider.ledger.saved_cards == {}


def test_late_top_up_returns_to_its_card(provider, late_top_up):
    deliver_webhooks(provider)

    assert (late_top_up.refunded_halalas, find_differences()) == (10_000, [])
