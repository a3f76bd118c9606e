"""Applies the provider's decisions to orders, in the transaction that records them."""

from humula.core.database import lock_row
from humula.orders.delivery import is_unpaid
from humula.orders.funds import capture_funds
from humula.orders.models import Order, OrderPaymentStatus, PaymentMethod
from humula.orders.status import UNDELIVERED_STATUSES, OrderStatus
from humula.orders.transitions import announce_update, change_status
from humula.payments.models import Payment, PaymentStatus, SourceType
from humula.payments.service import request_release
from humula.payments.transitions import payment_status_changed


@payment_status_changed.connect
def apply_payment_status(payment: Payment) -> None:
    if payment.order_id is None:
        return
    order = lock_row(Order, payment.order_id)
    if payment.status is PaymentStatus.AUTHORIZED:
        _apply_hold(order, payment)
    elif payment.id == order.payment_id and payment.status is PaymentStatus.CAPTURED:
        _apply_capture(order)
    elif payment.id == order.payment_id:
        _apply_void(order)


def _apply_hold(order: Order, payment: Payment) -> None:
    if order.status is OrderStatus.PENDING_PAYMENT:
        _attach_hold(order, payment)
        change_status(order, OrderStatus.SEARCHING)
    elif is_unpaid(order):
        _attach_hold(order, payment)
        capture_funds(order)
        announce_update(order)
    else:
        request_release(payment)


def _attach_hold(order: Order, payment: Payment) -> None:
    is_apple_pay = payment.source_type is SourceType.APPLE_PAY
    order.payment_method = PaymentMethod.APPLE_PAY if is_apple_pay else PaymentMethod.CARD
    order.payment_id, order.payment_status = payment.id, OrderPaymentStatus.HELD
    order.card_brand, order.card_last4 = payment.card_brand, payment.card_last4


def _apply_capture(order: Order) -> None:
    order.payment_status = OrderPaymentStatus.CAPTURED
    if order.status is OrderStatus.DELIVERED:
        change_status(order, OrderStatus.COMPLETED)
    else:
        announce_update(order)


def _apply_void(order: Order) -> None:
    """The hold ended with nothing taken: it was released, or its capture was refused."""
    if order.status in UNDELIVERED_STATUSES:
        # A cancellation fee that cannot be captured is waived.
        order.payment_status, order.cancel_fee_halalas = OrderPaymentStatus.REFUNDED, 0
    else:
        order.payment_status = OrderPaymentStatus.FAILED
    announce_update(order)
