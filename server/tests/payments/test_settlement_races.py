"""A job, a webhook and the periodic task can settle one payment at the same time."""

from humula.core.database import db
from humula.payments.models import PaymentStatus, RefundStatus
from humula.payments.service import request_capture, request_refund
from humula.payments.settlement import settle_payment
from tests.support.concurrency import run_concurrently
from tests.support.payments import fund_wallet, start_order_payment

# Long enough for the second process to overtake the first.
DELAY_SECONDS = 0.2


def settle_twice_concurrently(payment):
    payment_id = payment.id
    db.session.commit()
    run_concurrently(lambda: settle_payment(payment_id), lambda: settle_payment(payment_id))


def test_losing_a_capture_race_does_not_void_the_payment(provider, order):
    hold = start_order_payment(provider, order)
    request_capture(hold, 13_225)
    provider.add_fault("capture", "delay", delay_seconds=DELAY_SECONDS)

    settle_twice_concurrently(hold)

    assert (hold.status, provider.request_counts["void"]) == (PaymentStatus.CAPTURED, 0)


def test_losing_a_refund_race_does_not_fail_the_refund(provider, customer):
    payment = fund_wallet(provider, customer, 10_000)
    request_refund(payment, 10_000)
    provider.add_fault("refund", "delay", delay_seconds=DELAY_SECONDS)
    provider.add_fault("refund", "drop_reply")

    settle_twice_concurrently(payment)

    assert payment.refund_status is RefundStatus.SUCCEEDED
