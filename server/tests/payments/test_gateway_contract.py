"""What every `PaymentGateway` must do. To test another provider, override the three fixtures."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

import httpx
import pytest
from werkzeug.datastructures import Headers

from humula.core.settings import get_settings
from humula.payments.gateway import (
    GatewayRefusedError,
    GatewaySource,
    GatewaySourceType,
    GatewayStatus,
    InvalidWebhookError,
    get_gateway,
)
from test.fake_payments import cards
from test.fake_payments.app import PAGE_SIZE, PUBLISHABLE_KEY
from test.fake_payments.webhooks import build_webhook

TOTAL = 13_225


@pytest.fixture
def gateway(provider):
    return get_gateway()


@pytest.fixture
def tokenize_card(provider):
    """Returns a source for the sandbox's `approved`, `declined` or `verified` card."""
    numbers = {
        "approved": cards.APPROVED_MADA,
        "declined": cards.INSUFFICIENT_FUNDS,
        "verified": cards.THREE_D_SECURE,
    }

    def create_source(kind="approved", *, save=False):
        response = provider.webhooks.client.post(
            f"{provider.public_url}/tokens",
            headers={"Authorization": f"Bearer {PUBLISHABLE_KEY}"},
            json={"number": numbers[kind], "expiryMonth": 12, "expiryYear": 2099, "cvc": "123"},
        )
        return GatewaySource(GatewaySourceType.CARD_TOKEN, response.json()["token"], save)

    return create_source


@pytest.fixture
def sign_webhook():
    """Returns the body and headers of the provider's webhook about a payment."""
    secret = get_settings().payment_webhook_secret.get_secret_value()
    return lambda payment_id: build_webhook(str(payment_id), secret)


@pytest.fixture
def hold(gateway, tokenize_card):
    return gateway.create_payment(uuid4(), TOTAL, tokenize_card(), capture=False)


@pytest.fixture
def charge(gateway, tokenize_card):
    return gateway.create_payment(uuid4(), TOTAL, tokenize_card(save=True), capture=True)


def test_hold_takes_no_money(hold):
    assert (hold.status, hold.captured_halalas) == (GatewayStatus.AUTHORIZED, 0)


def test_charge_takes_the_whole_amount(charge):
    assert (charge.status, charge.captured_halalas) == (GatewayStatus.CAPTURED, TOTAL)


def test_payment_names_a_mada_card(hold):
    assert (hold.card.brand, len(hold.card.last4)) == ("mada", 4)


def test_one_card_has_one_fingerprint(hold, charge):
    assert hold.card.fingerprint == charge.card.fingerprint


def test_decline_is_a_failed_payment_with_a_reason(gateway, tokenize_card):
    payment = gateway.create_payment(uuid4(), TOTAL, tokenize_card("declined"), capture=False)

    assert (payment.status, payment.failure_code) == (GatewayStatus.FAILED, "insufficient_funds")
    assert payment.failure_message


def test_verification_has_a_page(gateway, tokenize_card):
    payment = gateway.create_payment(uuid4(), TOTAL, tokenize_card("verified"), capture=False)

    assert payment.status is GatewayStatus.REQUIRES_ACTION
    assert httpx.get(payment.verification_url).status_code == 200


def test_repeated_id_returns_the_first_payment(gateway, tokenize_card, hold):
    assert gateway.create_payment(hold.id, TOTAL, tokenize_card("declined"), capture=False) == hold


def test_list_has_every_payment(gateway, tokenize_card):
    # More than one page of the fake provider.
    payments = [
        gateway.create_payment(uuid4(), TOTAL, tokenize_card(), capture=False)
        for _ in range(PAGE_SIZE + 1)
    ]

    listed_ids = {payment.id for payment in gateway.list_payments(created_since=None)}

    assert listed_ids >= {payment.id for payment in payments}


def test_list_omits_payments_created_before_the_given_time(gateway, hold):
    assert list(gateway.list_payments(datetime.now(UTC) + timedelta(hours=1))) == []


def test_unknown_token_is_refused_and_creates_nothing(gateway):
    payment_id, source = uuid4(), GatewaySource(GatewaySourceType.CARD_TOKEN, "unknown")

    with pytest.raises(GatewayRefusedError):
        gateway.create_payment(payment_id, TOTAL, source, capture=False)

    assert gateway.fetch_payment(payment_id) is None


def test_partial_capture_ends_the_hold(gateway, hold):
    gateway.capture_payment(hold.id, 1_500)

    payment = gateway.fetch_payment(hold.id)
    assert (payment.status, payment.captured_halalas) == (GatewayStatus.CAPTURED, 1_500)


def test_capture_above_the_hold_is_refused(gateway, hold):
    with pytest.raises(GatewayRefusedError):
        gateway.capture_payment(hold.id, TOTAL + 1)


def test_second_capture_is_refused(gateway, hold):
    gateway.capture_payment(hold.id, 1_500)

    with pytest.raises(GatewayRefusedError):
        gateway.capture_payment(hold.id, 1_500)


def test_void_ends_the_hold(gateway, hold):
    gateway.void_payment(hold.id)

    assert gateway.fetch_payment(hold.id).status is GatewayStatus.VOIDED


def test_void_never_reverses_a_capture(gateway, hold):
    gateway.capture_payment(hold.id, 1_500)

    with pytest.raises(GatewayRefusedError):
        gateway.void_payment(hold.id)


def test_partial_refund_is_reported(gateway, charge):
    gateway.refund_payment(charge.id, 5_000)

    payment = gateway.fetch_payment(charge.id)
    assert (payment.status, payment.refunded_halalas) == (GatewayStatus.CAPTURED, 5_000)


def test_second_refund_is_refused(gateway, charge):
    gateway.refund_payment(charge.id, 5_000)

    with pytest.raises(GatewayRefusedError):
        gateway.refund_payment(charge.id, 5_000)


def test_card_is_saved_only_on_request(hold):
    assert hold.card.saved_token is None


def test_saved_card_can_pay(gateway, charge):
    source = GatewaySource(GatewaySourceType.SAVED_CARD, charge.card.saved_token)

    payment = gateway.create_payment(uuid4(), TOTAL, source, capture=False)

    assert payment.status is GatewayStatus.AUTHORIZED


def test_deleted_card_cannot_pay(gateway, charge):
    source = GatewaySource(GatewaySourceType.SAVED_CARD, charge.card.saved_token)
    gateway.delete_card(charge.card.saved_token)

    with pytest.raises(GatewayRefusedError):
        gateway.create_payment(uuid4(), TOTAL, source, capture=False)


def test_deleting_a_card_twice_succeeds(gateway, charge):
    gateway.delete_card(charge.card.saved_token)

    assert gateway.delete_card(charge.card.saved_token) is None


def test_webhook_names_its_payment(gateway, sign_webhook, hold):
    body, headers = sign_webhook(hold.id)

    assert gateway.read_webhook(body, Headers(headers)) == hold.id


def test_altered_webhook_is_rejected(gateway, sign_webhook, hold):
    _, headers = sign_webhook(hold.id)
    other_body, _ = sign_webhook(uuid4())

    with pytest.raises(InvalidWebhookError):
        gateway.read_webhook(other_body, Headers(headers))
