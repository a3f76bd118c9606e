"""The balance and its transactions. A caller that moves money locks the customer and commits."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, exists, func, select, text, update
from sqlalchemy.dialects.postgresql import insert

from humula.core.database import db
from humula.core.realtime import emit_to_customer
from humula.payments.models import Payment, RefundStatus
from humula.wallet.errors import InsufficientBalanceError
from humula.wallet.events import WalletUpdatedEvent
from humula.wallet.models import TransactionStatus, TransactionType, Wallet, WalletTransaction

_SELECT_TOTALS = select(
    select(Wallet.balance_halalas)
    .where(Wallet.customer_id == bindparam("customer_id"))
    .scalar_subquery(),
    select(func.sum(WalletTransaction.amount_halalas))
    # Literal SQL, so that a prepared statement can use the partial index.
    .where(WalletTransaction.customer_id == bindparam("customer_id"), text("status = 'pending'"))
    .scalar_subquery(),
)


class WalletTotals(NamedTuple):
    balance_halalas: int
    pending_top_up_halalas: int


def get_totals(customer_id: UUID) -> WalletTotals:
    balance, pending = db.session.execute(_SELECT_TOTALS, {"customer_id": customer_id}).one()
    return WalletTotals(balance or 0, pending or 0)


def get_balance(customer_id: UUID) -> int:
    return get_totals(customer_id).balance_halalas


def has_pending_top_up(customer_id: UUID) -> bool:
    return get_totals(customer_id).pending_top_up_halalas > 0


def has_pending_refund(customer_id: UUID) -> bool:
    """Tell whether a refund to a card is unconfirmed, and so could return to the balance."""
    condition = exists().where(
        Payment.customer_id == customer_id, Payment.refund_status == RefundStatus.PENDING
    )
    return bool(db.session.scalar(select(condition)))


def debit_wallet(customer_id: UUID, amount_halalas: int, order_id: UUID) -> None:
    """Pay for an order, or raise `InsufficientBalanceError`."""
    post_transaction(customer_id, TransactionType.PAYMENT, -amount_halalas, order_id=order_id)


def refund_to_wallet(customer_id: UUID, amount_halalas: int, order_id: UUID) -> None:
    """Return an order's payment, or a part of it. The wallet's cap does not apply."""
    if amount_halalas < 0:
        raise ValueError(f"amount_halalas must not be negative, got {amount_halalas}")
    if amount_halalas > 0:
        post_transaction(customer_id, TransactionType.REFUND, amount_halalas, order_id=order_id)


def post_transaction(
    customer_id: UUID,
    transaction_type: TransactionType,
    amount_halalas: int,
    *,
    order_id: UUID | None = None,
    payment_id: UUID | None = None,
    manual_reference: str | None = None,
) -> None:
    """Add a transaction that succeeds at once."""
    transaction = WalletTransaction(
        customer_id=customer_id,
        type=transaction_type,
        amount_halalas=amount_halalas,
        order_id=order_id,
        payment_id=payment_id,
        manual_reference=manual_reference,
    )
    save_transaction(transaction, TransactionStatus.SUCCEEDED)


def save_transaction(transaction: WalletTransaction, status: TransactionStatus) -> None:
    """Store a transaction with a new `status`. The only place where a balance changes."""
    if status is TransactionStatus.SUCCEEDED:
        _change_balance(transaction.customer_id, transaction.amount_halalas)
    transaction.status = status
    db.session.add(transaction)
    db.session.flush()
    emit_to_customer(transaction.customer_id, WalletUpdatedEvent(transaction_id=transaction.id))


def _change_balance(customer_id: UUID, amount_halalas: int) -> None:
    db.session.execute(
        insert(Wallet).values(customer_id=customer_id, balance_halalas=0).on_conflict_do_nothing()
    )
    new_balance = Wallet.balance_halalas + amount_halalas
    statement = (
        update(Wallet)
        .where(Wallet.customer_id == customer_id, new_balance >= 0)
        .values(balance_halalas=new_balance)
        .returning(Wallet.balance_halalas)
    )
    if db.session.scalar(statement) is None:
        raise InsufficientBalanceError(balance_halalas=get_balance(customer_id))
