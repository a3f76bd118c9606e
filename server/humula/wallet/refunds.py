"""Pays a balance back to the cards that it came from."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import exists, select

from humula.core.database import db, lock_row
from humula.customers.models import Customer
from humula.payments.gateway import MIN_AMOUNT_HALALAS
from humula.payments.models import Payment, PaymentStatus, RefundStatus
from humula.payments.service import request_refund
from humula.payments.settlement import settle_payment
from humula.payments.transitions import refund_status_changed
from humula.wallet.models import TransactionType, WalletTransaction
from humula.wallet.service import get_balance, post_transaction

# Bounds the duration of the request; jobs send the other refunds.
MAX_INLINE_REFUND_COUNT = 3


@dataclass(frozen=True, kw_only=True)
class BalanceRefund:
    refunded_halalas: int
    pending_halalas: int
    balance_halalas: int


def refund_balance(customer_id: UUID) -> BalanceRefund:
    """Refund the top-ups, newest first. What none of them can take stays in the balance."""
    lock_row(Customer, customer_id)
    payments = debit_refundable_balance(customer_id)
    db.session.commit()
    for payment in payments[:MAX_INLINE_REFUND_COUNT]:
        if not settle_payment(payment.id):
            break
    return BalanceRefund(
        refunded_halalas=_sum_refunds(payments, RefundStatus.SUCCEEDED),
        pending_halalas=_sum_refunds(payments, RefundStatus.PENDING),
        balance_halalas=get_balance(customer_id),
    )


def record_manual_payout(customer_id: UUID, amount_halalas: int, reference: str) -> bool:
    """Debit what support paid out by other means. Return False if `reference` is repeated."""
    lock_row(Customer, customer_id)
    is_repeated = exists().where(
        WalletTransaction.customer_id == customer_id,
        WalletTransaction.manual_reference == reference,
    )
    if db.session.scalar(select(is_repeated)):
        return False
    post_transaction(
        customer_id, TransactionType.REFUND, -amount_halalas, manual_reference=reference
    )
    db.session.commit()
    return True


def debit_refundable_balance(customer_id: UUID) -> list[Payment]:
    """Request the refunds and return their payments. The caller locks the customer and commits."""
    statement = (
        select(Payment)
        .where(
            Payment.customer_id == customer_id,
            Payment.order_id.is_(None),
            Payment.status == PaymentStatus.CAPTURED,
            Payment.refund_status.is_(None),
        )
        .order_by(Payment.created_at.desc())
        .execution_options(populate_existing=True)
    )
    remaining_halalas = get_balance(customer_id)
    payments = []
    for payment in db.session.scalars(statement).all():
        if remaining_halalas < MIN_AMOUNT_HALALAS:
            break
        amount_halalas = _choose_refund_amount(remaining_halalas, payment.captured_halalas)
        post_transaction(
            customer_id, TransactionType.REFUND, -amount_halalas, payment_id=payment.id
        )
        request_refund(payment, amount_halalas)
        remaining_halalas -= amount_halalas
        payments.append(payment)
    return payments


def _choose_refund_amount(remaining_halalas: int, captured_halalas: int) -> int:
    """Take as much as possible, without leaving less than the provider's minimum for the next."""
    if remaining_halalas <= captured_halalas:
        return remaining_halalas
    return min(captured_halalas, remaining_halalas - MIN_AMOUNT_HALALAS)


def _sum_refunds(payments: list[Payment], status: RefundStatus) -> int:
    return sum(payment.refund_halalas for payment in payments if payment.refund_status is status)


@refund_status_changed.connect
def _credit_failed_refund(payment: Payment) -> None:
    if payment.order_id is None and payment.refund_status is RefundStatus.FAILED:
        post_transaction(
            payment.customer_id,
            TransactionType.REFUND,
            payment.refund_halalas,
            payment_id=payment.id,
        )
