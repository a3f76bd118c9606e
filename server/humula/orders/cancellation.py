"""Ends orders that will not be delivered."""

from uuid import UUID

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.orders.cancellation_fee import CUSTOMER_CANCELLABLE_STATUSES, calculate_cancellation_fee
from humula.orders.errors import (
    CancellationFeeChangedError,
    InvalidTransitionError,
    SupportRequiredError,
)
from humula.orders.funds import return_funds
from humula.orders.locking import lock_customer_order, lock_order
from humula.orders.models import Order
from humula.orders.schemas import CancellationRequest
from humula.orders.status import INTERNAL_STATUSES, UNDELIVERED_STATUSES, OrderStatus
from humula.orders.transitions import change_status


def cancel_by_customer(customer_id: UUID, order_id: UUID, request: CancellationRequest) -> None:
    """Cancel for the fee that the customer saw. A repeated request changes nothing."""
    order = lock_customer_order(customer_id, order_id)
    if order.status not in UNDELIVERED_STATUSES:
        _validate_customer_cancellation(order, request.expected_fee_halalas)
        _cancel_order(order, request.reason or None, request.expected_fee_halalas)
    db.session.commit()


def cancel_by_operations(order_id: UUID, reason: str) -> Order:
    """Cancel at any step before delivery, with a full refund."""
    order = lock_order(order_id)
    _cancel_order(order, reason, fee_halalas=0)
    db.session.commit()
    return order


def expire_order(order: Order) -> None:
    """End the search of a locked order, with a full refund. No commit."""
    change_status(order, OrderStatus.EXPIRED)
    return_funds(order, fee_halalas=0)


def _validate_customer_cancellation(order: Order, expected_fee_halalas: int) -> None:
    if order.status in INTERNAL_STATUSES:
        raise InvalidTransitionError(status=order.status, requested_status=OrderStatus.CANCELLED)
    if order.status not in CUSTOMER_CANCELLABLE_STATUSES:
        raise SupportRequiredError
    fee_halalas = calculate_cancellation_fee(order, get_current_time())
    if fee_halalas != expected_fee_halalas:
        raise CancellationFeeChangedError(fee_halalas=fee_halalas)


def _cancel_order(order: Order, reason: str | None, fee_halalas: int) -> None:
    order.cancel_reason = reason
    change_status(order, OrderStatus.CANCELLED)
    return_funds(order, fee_halalas)
