"""Brings a payment and the provider into agreement. Every step is safe to repeat.

The provider has no idempotency key for a capture, void or refund, so each follows a fetch.
"""

import logging
from datetime import timedelta
from uuid import UUID

from celery import shared_task
from sqlalchemy import select, update

from humula.core.batches import process_batch
from humula.core.clock import get_current_time
from humula.core.database import db
from humula.payments.failures import NOT_RECEIVED_CODE
from humula.payments.gateway import (
    GatewayPayment,
    GatewayRefusedError,
    GatewayUnavailableError,
    get_gateway,
)
from humula.payments.models import IS_UNSETTLED, Payment, PaymentStatus, RefundStatus
from humula.payments.transitions import record_failure, record_gateway_state, record_refund_result

# A payment is sent only in its first minutes, and given up as lost well after them.
SUBMISSION_WINDOW = timedelta(minutes=5)
LOST_REQUEST_TIMEOUT = timedelta(minutes=10)
# Longer than a provider waits for 3-D Secure.
SETTLEMENT_DEADLINE = timedelta(minutes=30)
SETTLEMENT_BATCH_SIZE = 200

logger = logging.getLogger(__name__)


def settle_payment(payment_id: UUID) -> bool:
    """Fetch the payment's state, then carry out a requested capture, release or refund.

    Commits the caller's transaction. Returns False if the provider was unavailable, in which
    case the periodic settlement continues later.
    """
    try:
        _synchronize_payment(payment_id)
    except GatewayUnavailableError as error:
        logger.warning("Payment %s is not settled yet: %s", payment_id, error)
        return False
    return True


def end_hold(payment: Payment) -> None:
    """Capture or void a hold, if either is requested."""
    if payment.status is not PaymentStatus.AUTHORIZED:
        return
    if payment.requested_capture_halalas is not None:
        _capture_hold(payment, payment.requested_capture_halalas)
    elif payment.release_requested:
        _void_hold(payment)


@shared_task
def settle_payment_later(payment_id: str) -> None:
    settle_payment(UUID(payment_id))


@shared_task
def settle_open_payments() -> None:
    """Settle what a crash, timeout or lost webhook left open, least recently tried first."""
    statement = (
        select(Payment.id)
        .where(IS_UNSETTLED)
        .order_by(Payment.settlement_attempted_at)
        .limit(SETTLEMENT_BATCH_SIZE)
    )
    process_batch(db.session.scalars(statement).all(), _retry_settlement)


def _retry_settlement(payment_id: UUID) -> None:
    db.session.execute(
        update(Payment)
        .where(Payment.id == payment_id)
        .values(settlement_attempted_at=get_current_time())
    )
    _synchronize_payment(payment_id)


def _synchronize_payment(payment_id: UUID) -> None:
    payment = db.session.get_one(Payment, payment_id, populate_existing=True)
    db.session.commit()
    state = _refresh_payment(payment)
    end_hold(payment)
    if state is not None and payment.refund_status is RefundStatus.PENDING:
        _send_refund(payment, state)


def _refresh_payment(payment: Payment) -> GatewayPayment | None:
    state = get_gateway().fetch_payment(payment.id)
    if state is not None:
        record_gateway_state(payment, state)
    elif get_current_time() >= payment.created_at + LOST_REQUEST_TIMEOUT:
        record_failure(payment, NOT_RECEIVED_CODE)
    return state


def _capture_hold(payment: Payment, amount_halalas: int) -> None:
    try:
        record_gateway_state(payment, get_gateway().capture_payment(payment.id, amount_halalas))
    except GatewayRefusedError:
        # Another process may have captured first; otherwise the refusal is permanent.
        _refresh_payment(payment)
        if payment.status is PaymentStatus.AUTHORIZED:
            _void_hold(payment)


def _void_hold(payment: Payment) -> None:
    try:
        record_gateway_state(payment, get_gateway().void_payment(payment.id))
    except GatewayRefusedError:
        _refresh_payment(payment)


def _send_refund(payment: Payment, state: GatewayPayment) -> None:
    refunded_halalas = state.refunded_halalas or _request_gateway_refund(payment)
    is_refunded = refunded_halalas >= payment.refund_halalas
    record_refund_result(payment, RefundStatus.SUCCEEDED if is_refunded else RefundStatus.FAILED)


def _request_gateway_refund(payment: Payment) -> int:
    """Return the amount that the provider has refunded after the request."""
    try:
        return get_gateway().refund_payment(payment.id, payment.refund_halalas).refunded_halalas
    except GatewayRefusedError:
        # Another process may have refunded first.
        state = get_gateway().fetch_payment(payment.id)
        return state.refunded_halalas if state else 0
