from uuid import uuid4

import pytest

from test.fake_payments import cards
from tests.support.payments import build_card_source, post_top_up, post_webhook, read_wallet


@pytest.fixture
def payment_id(client, provider):
    """A top-up that the provider has approved, and of which the server has not heard."""
    source = build_card_source(provider, cards.THREE_D_SECURE)
    payment = post_top_up(client, 10_000, source).json["payment"]
    provider.finish_verification(payment["id"])
    return payment["id"]


def test_repeated_webhook_credits_once(client, payment_id):
    post_webhook(payment_id)
    post_webhook(payment_id)

    assert read_wallet(client) == (10_000, ["succeeded"])


@pytest.mark.parametrize("headers", [{}, {"X-Signature": "0" * 64}, {"X-Signature": "é"}])
def test_webhook_without_a_valid_signature_changes_nothing(client, payment_id, headers):
    response = client.post("/webhooks/payments", json={"paymentId": payment_id}, headers=headers)

    assert (response.status_code, read_wallet(client)) == (400, (0, ["pending"]))


def test_webhook_about_an_unknown_payment_is_acknowledged(provider):
    assert post_webhook(uuid4()).status_code == 204


def test_webhook_is_refused_for_a_retry_while_the_provider_is_unavailable(provider, payment_id):
    provider.add_fault("fetch", "fail")

    assert post_webhook(payment_id).status_code == 503
