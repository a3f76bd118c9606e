"""The end of a delivered order."""

from uuid import UUID

from humula.core.database import db
from humula.orders.errors import PaymentNotDueError
from humula.orders.funds import capture_funds, release_undecided_payment
from humula.orders.locking import lock_order
from humula.orders.models import Order, OrderPaymentStatus
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status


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
    """Complete an unpaid order, so that its customer can book again. Its payment stays `failed`."""
    order = lock_order(order_id)
    if not is_unpaid(order):
        raise PaymentNotDueError
    release_undecided_payment(order)
    change_status(order, OrderStatus.COMPLETED)
    db.session.commit()
    return order
