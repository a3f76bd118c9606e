"""Every hold ends exactly once."""

from dataclasses import replace
from uuid import uuid4

import pytest

from humula.core.database import db
from humula.core.settings import get_settings
from humula.payments.errors import OrderAlreadyPaidError, PaymentUnconfirmedError
from humula.payments.gateway import GatewayUnavailableError, get_gateway
from humula.payments.http_gateway import HttpPaymentGateway
from humula.payments.models import PaymentStatus
from humula.payments.service import list_order_payments, request_capture, request_release
from humula.payments.transitions import record_gateway_state
from test.fake_payments import cards
from tests.support.payments import (
    deliver_webhooks,
    get_provider_payment,
    post_webhook,
    run_settlement,
    start_order_payment,
)


@pytest.fixture
def hold(provider, order):
    return start_order_payment(provider, order)


@pytest.fixture
def unverified_payment(provider, order):
    return start_order_payment(provider, order, cards.THREE_D_SECURE)


def read_both_sides(provider, payment):
    """Return our status, and the provider's status and captured amount."""
    remote = get_provider_payment(provider, payment)
    return payment.status, remote.status, remote.captured_halalas


def test_hold_stays_open_until_its_end_is_requested(provider, hold):
    run_settlement()

    assert read_both_sides(provider, hold) == (PaymentStatus.AUTHORIZED, "authorized", 0)


@pytest.mark.parametrize("amount_halalas", [13_225, 1_500])
def test_requested_amount_is_captured(provider, hold, amount_halalas):
    request_capture(hold, amount_halalas)

    run_settlement()

    assert read_both_sides(provider, hold) == (PaymentStatus.CAPTURED, "captured", amount_halalas)


def test_release_does_not_override_a_requested_capture(provider, hold):
    request_capture(hold, 1_500)
    request_release(hold)

    run_settlement()

    assert read_both_sides(provider, hold) == (PaymentStatus.CAPTURED, "captured", 1_500)


def test_capture_does_not_override_a_requested_release(provider, hold):
    request_release(hold)
    request_capture(hold, 1_500)

    run_settlement()

    assert read_both_sides(provider, hold) == (PaymentStatus.RELEASED, "voided", 0)


@pytest.mark.parametrize("fault", ["fail", "drop_reply"])
def test_interrupted_capture_is_finished_later(provider, hold, fault):
    request_capture(hold, 13_225)
    provider.add_fault("capture", fault)
    run_settlement()

    run_settlement()

    assert read_both_sides(provider, hold) == (PaymentStatus.CAPTURED, "captured", 13_225)


@pytest.mark.parametrize("fault", ["fail", "drop_reply", "refuse"])
def test_interrupted_release_is_finished_later(provider, hold, fault):
    request_release(hold)
    provider.add_fault("void", fault)
    run_settlement()

    run_settlement()

    assert read_both_sides(provider, hold) == (PaymentStatus.RELEASED, "voided", 0)


def test_refused_capture_releases_the_hold(provider, order):
    payment = start_order_payment(provider, order, cards.CAPTURE_REFUSED)
    request_capture(payment, 13_225)

    run_settlement()

    assert read_both_sides(provider, payment) == (PaymentStatus.CAPTURE_FAILED, "voided", 0)


def test_capture_of_an_expired_hold_fails(provider, hold):
    provider.expire_holds()
    request_capture(hold, 13_225)

    run_settlement()

    assert read_both_sides(provider, hold) == (PaymentStatus.CAPTURE_FAILED, "voided", 0)


def test_success_after_the_release_was_requested_is_voided_once(provider, unverified_payment):
    request_release(unverified_payment)
    db.session.commit()
    provider.finish_verification(unverified_payment.id)

    post_webhook(unverified_payment.id)
    deliver_webhooks(provider)

    assert read_both_sides(provider, unverified_payment) == (PaymentStatus.RELEASED, "voided", 0)
    assert provider.request_counts["void"] == 1


def test_replaced_attempt_is_voided_although_its_capture_was_requested(
    provider, order, unverified_payment
):
    request_capture(unverified_payment, 13_225)
    start_order_payment(provider, order)
    provider.finish_verification(unverified_payment.id)

    deliver_webhooks(provider)

    assert read_both_sides(provider, unverified_payment) == (PaymentStatus.RELEASED, "voided", 0)


def test_hold_that_appears_after_being_given_up_is_voided(provider, order, clock):
    provider.add_fault("create", "drop_reply")
    with pytest.raises(PaymentUnconfirmedError):
        start_order_payment(provider, order)
    [payment] = list_order_payments(order.id)
    late_payment = provider.ledger.payments.pop(str(payment.id))
    clock.advance(minutes=10)
    run_settlement()
    provider.ledger.payments[late_payment.id] = late_payment

    deliver_webhooks(provider)

    assert read_both_sides(provider, payment) == (PaymentStatus.RELEASED, "voided", 0)


def test_held_order_takes_no_second_payment(provider, order, hold):
    with pytest.raises(OrderAlreadyPaidError):
        start_order_payment(provider, order)


def test_stale_reply_does_not_reopen_a_hold(provider, hold):
    stale_state = get_gateway().fetch_payment(hold.id)
    request_release(hold)
    run_settlement()

    record_gateway_state(hold, stale_state)

    assert hold.status is PaymentStatus.RELEASED


def test_provider_error_for_one_payment_does_not_block_the_others(
    provider, unverified_payment, order, clock
):
    clock.advance(seconds=1)
    hold = start_order_payment(provider, order)
    request_release(hold)
    provider.add_fault("fetch", "fail")

    run_settlement()

    assert hold.status is PaymentStatus.RELEASED


def test_payment_that_cannot_be_settled_does_not_block_the_others(provider, order, clock):
    mismatched = start_order_payment(provider, order, cards.THREE_D_SECURE)
    remote = get_provider_payment(provider, mismatched)
    provider.ledger.payments[remote.id] = replace(remote, amount_halalas=100, status="authorized")
    clock.advance(seconds=1)
    hold = start_order_payment(provider, order)
    request_release(hold)

    run_settlement()

    assert (mismatched.status, hold.status) == (
        PaymentStatus.REQUIRES_ACTION,
        PaymentStatus.RELEASED,
    )


def test_no_transaction_is_open_during_a_provider_call(provider, order, monkeypatch):
    transaction_states = []
    hooks = {"request": [lambda _: transaction_states.append(db.session().in_transaction())]}
    monkeypatch.setattr(get_gateway()._client, "event_hooks", hooks)

    request_capture(start_order_payment(provider, order, cards.CAPTURE_REFUSED), 13_225)
    run_settlement()

    assert set(transaction_states) == {False}


def test_slow_provider_counts_as_unavailable(provider):
    settings = get_settings().model_copy(update={"payment_gateway_timeout_seconds": 0.02})
    provider.add_fault("fetch", "delay", delay_seconds=0.5)

    with pytest.raises(GatewayUnavailableError, match="Timeout"):
        HttpPaymentGateway(settings).fetch_payment(uuid4())


def test_hold_that_awaits_its_release_reads_as_released(client, hold):
    request_release(hold)
    db.session.commit()

    assert client.get(f"/payments/{hold.id}").json["status"] == "released"


def test_another_customer_cannot_read_a_payment(other_client, hold):
    assert other_client.get(f"/payments/{hold.id}").status_code == 404
