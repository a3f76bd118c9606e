"""The customer's requests to pay for an order and to settle its hold."""

from collections.abc import Container
from uuid import UUID

from humula.core.database import db
from humula.orders.access import get_customer_order
from humula.orders.delivery import is_unpaid
from humula.orders.errors import InvalidTransitionError, PaymentNotDueError
from humula.orders.funds import release_undecided_payment
from humula.orders.locking import lock_customer_order
from humula.orders.models import Order, OrderPaymentStatus, PaymentMethod
from humula.orders.status import UNDELIVERED_STATUSES, OrderStatus
from humula.orders.transitions import change_status
from humula.payments.errors import PaymentUnconfirmedError
from humula.payments.models import Payment
from humula.payments.schemas import PaymentSource
from humula.payments.service import create_payment, find_repeated_payment, submit_payment
from humula.payments.settlement import settle_payment
from humula.wallet.service import debit_wallet


def pay_by_card(
    customer_id: UUID, order_id: UUID, idempotency_key: str, source: PaymentSource
) -> Payment:
    """Ask the provider to hold the total. `payment_results` applies its answer to the order."""
    order = lock_customer_order(customer_id, order_id)
    attempt = (customer_id, idempotency_key, order.total_halalas, source, order.id)
    payment = find_repeated_payment(*attempt)
    if payment is None:
        if order.status is not OrderStatus.PENDING_PAYMENT and not is_unpaid(order):
            raise PaymentNotDueError
        payment = create_payment(*attempt)
    submit_payment(payment, source)
    return payment


def pay_from_wallet(customer_id: UUID, order_id: UUID) -> None:
    """Pay for a delivered order whose capture was refused. A repeated request changes nothing."""
    order = lock_customer_order(customer_id, order_id)
    if is_unpaid(order):
        release_undecided_payment(order)
        debit_wallet(customer_id, order.total_halalas, order.id)
        order.payment_method = PaymentMethod.WALLET
        order.payment_id, order.card_brand, order.card_last4 = None, None, None
        order.payment_status = OrderPaymentStatus.CAPTURED
        change_status(order, OrderStatus.COMPLETED)
    elif (order.status, order.payment_method) != (OrderStatus.COMPLETED, PaymentMethod.WALLET):
        raise PaymentNotDueError
    db.session.commit()


def capture_hold(customer_id: UUID, order_id: UUID) -> None:
    order = get_customer_order(customer_id, order_id)
    _settle_hold(order, allowed_statuses=(OrderStatus.DELIVERED, OrderStatus.COMPLETED))


def release_hold(customer_id: UUID, order_id: UUID) -> None:
    """Release the hold, less a cancellation fee."""
    order = get_customer_order(customer_id, order_id)
    _settle_hold(order, allowed_statuses=UNDELIVERED_STATUSES)


def _settle_hold(order: Order, allowed_statuses: Container[OrderStatus]) -> None:
    """Carry out now what the order's status change has already decided."""
    if order.status not in allowed_statuses:
        raise InvalidTransitionError(status=order.status)
    if order.payment_id is None or order.payment_status is not OrderPaymentStatus.HELD:
        return
    if not settle_payment(order.payment_id):
        raise PaymentUnconfirmedError
