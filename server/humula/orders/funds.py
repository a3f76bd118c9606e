"""Decides what becomes of an order's money. The caller locks the order and commits.

Wallet money moves in the caller's transaction. For a card, only the intent is recorded here, and
`payment_results` updates the order when the provider has carried it out.
"""

from humula.core.database import lock_row
from humula.orders.models import Order, OrderPaymentStatus, PaymentMethod
from humula.payments.models import UNDECIDED_STATUSES, Payment
from humula.payments.service import find_live_payment, request_capture, request_release
from humula.wallet.service import refund_to_wallet


def capture_funds(order: Order) -> None:
    """Take the total of a delivered order."""
    if order.payment_method is PaymentMethod.WALLET:
        order.payment_status = OrderPaymentStatus.CAPTURED
    elif order.payment_status is OrderPaymentStatus.HELD:
        request_capture(lock_row(Payment, order.payment_id), order.total_halalas)


def return_funds(order: Order, fee_halalas: int) -> None:
    """Keep `fee_halalas` of an order that will not be delivered, and return the remainder."""
    if order.payment_status is not OrderPaymentStatus.HELD:
        # The provider has already ended the hold, so there is nothing to take a fee from.
        order.payment_status = OrderPaymentStatus.REFUNDED
        return
    order.cancel_fee_halalas = fee_halalas
    if order.payment_method is PaymentMethod.WALLET:
        refund_to_wallet(order.customer_id, order.total_halalas - fee_halalas, order.id)
        order.payment_status = (
            OrderPaymentStatus.CAPTURED if fee_halalas else OrderPaymentStatus.REFUNDED
        )
    elif fee_halalas:
        request_capture(lock_row(Payment, order.payment_id), fee_halalas)
    else:
        request_release(lock_row(Payment, order.payment_id))


def release_undecided_payment(order: Order) -> None:
    """Make sure that an attempt which the provider has not decided yet takes no money."""
    payment = find_live_payment(order.id)
    if payment is not None and payment.status in UNDECIDED_STATUSES:
        request_release(payment)
