"""Checks within the database. Each is one query, so it sees a consistent snapshot."""

from collections.abc import Iterator

from sqlalchemy import case, func, select

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.customers.models import Customer
from humula.payments.models import IS_UNSETTLED, UNDECIDED_STATUSES, Payment, RefundStatus
from humula.payments.settlement import SETTLEMENT_DEADLINE
from humula.wallet.models import TransactionStatus, Wallet, WalletTransaction

IS_SUCCEEDED = WalletTransaction.status == TransactionStatus.SUCCEEDED


def check_balances() -> Iterator[str]:
    sums = (
        select(
            WalletTransaction.customer_id, func.sum(WalletTransaction.amount_halalas).label("total")
        )
        .where(IS_SUCCEEDED)
        .group_by(WalletTransaction.customer_id)
        .subquery()
    )
    balance, total = func.coalesce(Wallet.balance_halalas, 0), func.coalesce(sums.c.total, 0)
    statement = (
        select(func.coalesce(Wallet.customer_id, sums.c.customer_id), balance, total)
        .join_from(Wallet, sums, sums.c.customer_id == Wallet.customer_id, full=True)
        .where(balance != total)
    )
    for customer_id, balance_halalas, total_halalas in db.session.execute(statement):
        yield (
            f"Customer {customer_id}: the balance is {balance_halalas} halalas,"
            f" and the transactions sum to {total_halalas}"
        )


def check_deleted_accounts() -> Iterator[str]:
    """A top-up can succeed after its account is deleted, and its refund can be refused."""
    statement = (
        select(Wallet.customer_id, Wallet.balance_halalas)
        .join(Customer, Customer.id == Wallet.customer_id)
        .where(Customer.auth_user_id.is_(None), Wallet.balance_halalas > 0)
    )
    for customer_id, balance_halalas in db.session.execute(statement):
        yield f"Customer {customer_id} is deleted and is owed {balance_halalas} halalas"


def check_top_ups() -> Iterator[str]:
    """A wallet has gained from a top-up what the card was charged, less its refund."""
    credited = func.coalesce(func.sum(WalletTransaction.amount_halalas).filter(IS_SUCCEEDED), 0)
    charged = Payment.captured_halalas - case(
        (Payment.refund_status == RefundStatus.FAILED, 0), else_=Payment.refund_halalas
    )
    statement = (
        select(Payment.id, charged, credited)
        .outerjoin(WalletTransaction, WalletTransaction.payment_id == Payment.id)
        .where(Payment.order_id.is_(None))
        .group_by(Payment.id)
        .having(charged != credited)
    )
    for payment_id, charged_halalas, credited_halalas in db.session.execute(statement):
        yield (
            f"Payment {payment_id}: the card paid {charged_halalas} halalas,"
            f" and the wallet received {credited_halalas}"
        )


def check_pending_transactions() -> Iterator[str]:
    statement = (
        select(WalletTransaction.id, Payment.status)
        .join(Payment, Payment.id == WalletTransaction.payment_id)
        .where(
            WalletTransaction.status == TransactionStatus.PENDING,
            Payment.status.not_in(UNDECIDED_STATUSES),
        )
    )
    for transaction_id, payment_status in db.session.execute(statement):
        yield f"Transaction {transaction_id} is pending, and its payment is {payment_status}"


def check_overdue_settlements() -> Iterator[str]:
    statement = select(Payment.id, Payment.unsettled_since).where(
        IS_UNSETTLED, Payment.unsettled_since < get_current_time() - SETTLEMENT_DEADLINE
    )
    for payment_id, unsettled_since in db.session.execute(statement):
        yield f"Payment {payment_id} is unsettled since {unsettled_since:%Y-%m-%d %H:%M} UTC"
