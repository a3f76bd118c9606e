"""Checks that each order has taken the money that its status says."""

from collections.abc import Iterator

from sqlalchemy import ColumnElement, case, func, select

from humula.audit.ledger_checks import IS_SUCCEEDED
from humula.core.database import db
from humula.orders.models import Order, OrderPaymentStatus, PaymentMethod
from humula.orders.status import DRIVER_ACTIVE_STATUSES, OrderStatus
from humula.payments.models import Payment, PaymentStatus
from humula.wallet.models import WalletTransaction

STATUSES_WITH_OPEN_HOLD = (OrderStatus.SEARCHING, *DRIVER_ACTIVE_STATUSES)


def check_order_amounts() -> Iterator[str]:
    """Compare with the wallet's debit less its refund, plus what cards hold or were charged."""
    wallet_sums = (
        select(WalletTransaction.order_id, func.sum(WalletTransaction.amount_halalas).label("sum"))
        .where(IS_SUCCEEDED)
        .group_by(WalletTransaction.order_id)
        .subquery()
    )
    card_sums = (
        select(Payment.order_id, func.sum(_build_card_amount()).label("sum"))
        .join(Order, Order.id == Payment.order_id)
        .group_by(Payment.order_id)
        .subquery()
    )
    taken = func.coalesce(card_sums.c.sum, 0) - func.coalesce(wallet_sums.c.sum, 0)
    expected = _build_expected_amount()
    statement = (
        select(Order.id, Order.status, Order.payment_status, expected, taken)
        .outerjoin(wallet_sums, wallet_sums.c.order_id == Order.id)
        .outerjoin(card_sums, card_sums.c.order_id == Order.id)
        .where(expected != taken)
    )
    for row in db.session.execute(statement):
        order_id, status, payment_status, expected_halalas, taken_halalas = row
        yield (
            f"Order {order_id} ({status}, payment {payment_status}): expected"
            f" {expected_halalas} halalas held or charged, found {taken_halalas}"
        )


def check_forgotten_holds() -> Iterator[str]:
    statement = (
        select(Payment.id, Order.id, Order.status)
        .join(Order, Order.id == Payment.order_id)
        .where(
            Payment.status == PaymentStatus.AUTHORIZED,
            ~Payment.release_requested,
            Payment.requested_capture_halalas.is_(None),
            Order.status.not_in(STATUSES_WITH_OPEN_HOLD),
        )
    )
    for payment_id, order_id, status in db.session.execute(statement):
        yield f"Payment {payment_id} still holds money for order {order_id}, which is {status}"


def check_payment_statuses() -> Iterator[str]:
    is_running = Order.status.in_(STATUSES_WITH_OPEN_HOLD)
    is_held = Order.payment_status == OrderPaymentStatus.HELD
    # `FAILED` is possible in both: the provider ended the hold, or operations wrote the order off.
    is_running_unfunded = is_running & ~is_held
    is_completed_unpaid = (Order.status == OrderStatus.COMPLETED) & (
        Order.payment_status != OrderPaymentStatus.CAPTURED
    )
    # Wallet money moves in the transaction that ends the order.
    is_wallet_left_held = ~is_running & is_held & (Order.payment_method == PaymentMethod.WALLET)
    statement = select(Order.id, Order.status, Order.payment_status).where(
        Order.payment_status != OrderPaymentStatus.FAILED,
        is_running_unfunded | is_completed_unpaid | is_wallet_left_held,
    )
    for order_id, status, payment_status in db.session.execute(statement):
        yield f"Order {order_id} is {status}, and its payment is {payment_status}"


def _build_card_amount() -> ColumnElement[int]:
    """A replaced attempt that awaits its release does not count for the order."""
    is_hold_of_order = (Payment.status == PaymentStatus.AUTHORIZED) & (
        (Payment.id == Order.payment_id) | ~Payment.release_requested
    )
    return case((is_hold_of_order, Payment.amount_halalas), else_=Payment.captured_halalas)


def _build_expected_amount() -> ColumnElement[int]:
    is_captured = Order.payment_status == OrderPaymentStatus.CAPTURED
    is_undelivered = Order.status.in_((OrderStatus.CANCELLED, OrderStatus.EXPIRED))
    return case(
        (is_captured & is_undelivered, Order.cancel_fee_halalas),
        (is_captured | (Order.payment_status == OrderPaymentStatus.HELD), Order.total_halalas),
        else_=0,
    )
