"""The end of a delivered order."""

from uuid import UUID

from humula.core.clock import get_current_time
from humula.core.database import db, lock_row
from humula.orders.errors import PaymentNotDueError
from humula.orders.funds import capture_funds, release_undecided_payment
from humula.orders.locking import lock_order
from humula.orders.models import Order, OrderPaymentStatus
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status
from humula.payments.models import Payment
from humula.payments.settlement import SETTLEMENT_DEADLINE


def deliver_order(order: Order) -> None:
    """Mark a locked order delivered. It completes when its payment is captured. No commit."""
    change_status(order, OrderStatus.DELIVERED)
    capture_funds(order)
    if order.payment_status is OrderPaymentStatus.CAPTURED:
        change_status(order, OrderStatus.COMPLETED)


def is_unpaid(order: Order) -> bool:
    """Tell whether the order is delivered and its capture was refused."""
    return (
        order.status is OrderStatus.DELIVERED and order.payment_status is OrderPaymentStatus.FAILED
    )


def write_off_order(order_id: UUID) -> Order:
    """Complete a delivered order without its money, so that its customer can book again.

    The payment keeps its status, and an overdue capture is still retried.
    """
    order = lock_order(order_id)
    if not (is_unpaid(order) or _is_capture_overdue(order)):
        raise PaymentNotDueError
    release_undecided_payment(order)
    change_status(order, OrderStatus.COMPLETED)
    db.session.commit()
    return order


def _is_capture_overdue(order: Order) -> bool:
    if (order.status, order.payment_status) != (OrderStatus.DELIVERED, OrderPaymentStatus.HELD):
        return False
    requested_at = lock_row(Payment, order.payment_id).unsettled_since
    return get_current_time() > requested_at + SETTLEMENT_DEADLINE
