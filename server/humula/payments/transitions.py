"""The only place where a payment's status changes. Each function is one transaction."""

from uuid import UUID

from blinker import Signal

from humula.core.database import db, lock_row
from humula.customers.models import Customer
from humula.payments.cards import save_card
from humula.payments.gateway import GatewayPayment, GatewayStatus
from humula.payments.models import UNDECIDED_STATUSES, Payment, PaymentStatus, RefundStatus

# Both are sent as `(payment)` inside the transaction, with the customer's row locked. A hold
# whose release is already requested is not announced as `AUTHORIZED`.
payment_status_changed = Signal()
refund_status_changed = Signal()

# Replies and webhooks arrive in any order, so a status only ever moves to a higher rank.
# `FAILED` is not final, because a request given up as lost can still reach the provider.
_STATUS_RANKS = {
    PaymentStatus.PENDING: 0,
    PaymentStatus.REQUIRES_ACTION: 1,
    PaymentStatus.FAILED: 2,
    PaymentStatus.AUTHORIZED: 3,
    PaymentStatus.CAPTURED: 4,
    PaymentStatus.RELEASED: 4,
    PaymentStatus.CAPTURE_FAILED: 4,
}


def record_gateway_state(payment: Payment, state: GatewayPayment) -> None:
    """Apply the provider's view of `payment`, unless it is older than the stored one."""
    if (state.id, state.amount_halalas) != (payment.id, payment.amount_halalas):
        raise ValueError(
            f"Payment {payment.id} of {payment.amount_halalas} halalas does not match the"
            f" provider's payment {state.id} of {state.amount_halalas}"
        )
    customer = _lock_payment(payment.customer_id, payment.id)
    status = _convert_status(payment, state.status)
    if _STATUS_RANKS[status] > _STATUS_RANKS[payment.status]:
        is_first_approval = (
            _STATUS_RANKS[payment.status]
            < _STATUS_RANKS[PaymentStatus.AUTHORIZED]
            <= _STATUS_RANKS[status]
        )
        if is_first_approval:
            save_card(customer, state.card)
        if customer.auth_user_id is not None:
            payment.card_brand, payment.card_last4 = state.card.brand, state.card.last4
        payment.captured_halalas = state.captured_halalas
        payment.verification_url = state.verification_url
        payment.failure_code, payment.failure_message = state.failure_code, state.failure_message
        _change_status(payment, status)
    db.session.commit()


def record_failure(payment: Payment, code: str, message: str | None = None) -> None:
    """Fail a payment that the provider refused to create or does not know."""
    _lock_payment(payment.customer_id, payment.id)
    if payment.status in UNDECIDED_STATUSES:
        payment.verification_url = None
        payment.failure_code, payment.failure_message = code, message
        _change_status(payment, PaymentStatus.FAILED)
    db.session.commit()


def record_refund_result(payment: Payment, status: RefundStatus) -> None:
    _lock_payment(payment.customer_id, payment.id)
    if payment.refund_status is RefundStatus.PENDING:
        payment.refund_status = status
        refund_status_changed.send(payment)
    db.session.commit()


def _lock_payment(customer_id: UUID, payment_id: UUID) -> Customer:
    """Lock the customer, and reread the session's copy of the payment under that lock."""
    customer = lock_row(Customer, customer_id)
    lock_row(Payment, payment_id)
    return customer


def _convert_status(payment: Payment, status: GatewayStatus) -> PaymentStatus:
    if status is not GatewayStatus.VOIDED:
        return PaymentStatus(status.value)
    return PaymentStatus.RELEASED if payment.release_requested else PaymentStatus.CAPTURE_FAILED


def _change_status(payment: Payment, status: PaymentStatus) -> None:
    if payment.status is PaymentStatus.FAILED and status is PaymentStatus.AUTHORIZED:
        # The customer was told that this payment failed, and may have paid again since.
        payment.release_requested, payment.requested_capture_halalas = True, None
    payment.status = status
    if not (status is PaymentStatus.AUTHORIZED and payment.release_requested):
        payment_status_changed.send(payment)
