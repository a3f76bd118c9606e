"""What it costs the customer to cancel an order."""

from datetime import datetime, timedelta

from humula.orders.models import Order
from humula.orders.status import OrderStatus

CANCELLATION_FEE_HALALAS = 1_500
FREE_CANCELLATION_PERIOD = timedelta(seconds=120)
CUSTOMER_CANCELLABLE_STATUSES = (OrderStatus.SEARCHING, OrderStatus.ASSIGNED)


def calculate_fee_deadline(order: Order) -> datetime | None:
    """Return the last instant of free cancellation, or None while no driver is assigned."""
    return order.assigned_at and order.assigned_at + FREE_CANCELLATION_PERIOD


def calculate_late_fee(order: Order) -> int:
    """Return the fee after the deadline. Only the held total can be charged."""
    return min(CANCELLATION_FEE_HALALAS, order.total_halalas)


def calculate_cancellation_fee(order: Order, now: datetime) -> int:
    deadline = calculate_fee_deadline(order)
    return calculate_late_fee(order) if deadline is not None and now > deadline else 0
