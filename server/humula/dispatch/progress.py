"""The driver's steps from arrival at the pickup to delivery."""

import re
from hmac import compare_digest
from uuid import UUID

from humula.core.database import db
from humula.core.digits import normalize_digits
from humula.dispatch.assignment import lock_driver_order
from humula.dispatch.errors import (
    DeliveryCodeLockedError,
    DeliveryCodeRequiredError,
    WrongDeliveryCodeError,
)
from humula.orders.confirmation import DELIVERY_CODE_LENGTH
from humula.orders.delivery import deliver_order
from humula.orders.models import Order
from humula.orders.status import OrderStatus
from humula.orders.transitions import change_status

MAX_DELIVERY_CODE_ATTEMPTS = 5


def advance_order(
    driver_id: UUID, order_id: UUID, status: OrderStatus, delivery_code: str | None
) -> Order:
    """Move the order one step to `status`. Repeating the latest step changes nothing."""
    order = lock_driver_order(driver_id, order_id)
    latest_step = OrderStatus.DELIVERED if order.status is OrderStatus.COMPLETED else order.status
    if status is OrderStatus.DELIVERED and latest_step is OrderStatus.IN_TRANSIT:
        _check_delivery_code(order, delivery_code or "")
        deliver_order(order)
    elif status is not latest_step:
        change_status(order, status)
    db.session.commit()
    return order


def _check_delivery_code(order: Order, typed_code: str) -> None:
    if order.delivery_code is None:
        return
    if order.delivery_code_attempt_count >= MAX_DELIVERY_CODE_ATTEMPTS:
        raise DeliveryCodeLockedError
    digits = re.sub("[^0-9]", "", normalize_digits(typed_code))
    if len(digits) != DELIVERY_CODE_LENGTH:
        raise DeliveryCodeRequiredError
    if compare_digest(digits, order.delivery_code):
        return

    order.delivery_code_attempt_count += 1
    remaining_attempt_count = MAX_DELIVERY_CODE_ATTEMPTS - order.delivery_code_attempt_count
    # The refusal below would otherwise roll the count back.
    db.session.commit()
    if remaining_attempt_count == 0:
        raise DeliveryCodeLockedError
    raise WrongDeliveryCodeError(remaining_attempt_count=remaining_attempt_count)
