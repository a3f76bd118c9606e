"""The balance and its transactions. A caller that moves money locks the customer and commits."""

from uuid import UUID

from sqlalchemy import ColumnElement, column, exists, func, literal, select, table, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import joinedload, with_expression

from humula.core.database import db
from humula.core.pagination import PageQuery, fetch_page
from humula.core.realtime import emit_to_customer
from humula.payments.models import Payment, RefundStatus
from humula.wallet.errors import InsufficientBalanceError
from humula.wallet.events import WalletUpdatedEvent
from humula.wallet.models import TransactionStatus, TransactionType, Wallet, WalletTransaction

_orders = table("orders", column("id"), column("vehicle_code"))

_SELECT_ENTRIES = select(WalletTransaction).options(
    joinedload(WalletTransaction.payment).load_only(
        Payment.source_type,
        Payment.card_brand,
        Payment.card_last4,
        Payment.failure_code,
        Payment.failure_message,
    ),
    with_expression(
        WalletTransaction.vehicle_code,
        select(_orders.c.vehicle_code)
        .where(_orders.c.id == WalletTransaction.order_id)
        .scalar_subquery(),
    ),
)


def get_balance(customer_id: UUID) -> int:
    statement = select(Wallet.balance_halalas).where(Wallet.customer_id == customer_id)
    return db.session.scalar(statement) or 0


def sum_pending_top_ups(customer_id: UUID) -> int:
    statement = select(func.sum(WalletTransaction.amount_halalas)).where(
        WalletTransaction.customer_id == customer_id, _is_pending()
    )
    return db.session.scalar(statement) or 0


def has_pending_top_up(customer_id: UUID) -> bool:
    return sum_pending_top_ups(customer_id) > 0


def has_pending_refund(customer_id: UUID) -> bool:
    """Tell whether a refund to a card is unconfirmed, and so could return to the balance."""
    condition = exists().where(
        Payment.customer_id == customer_id, Payment.refund_status == RefundStatus.PENDING
    )
    return bool(db.session.scalar(select(condition)))


def list_transactions(
    customer_id: UUID, query: PageQuery
) -> tuple[list[WalletTransaction], str | None]:
    statement = _SELECT_ENTRIES.where(WalletTransaction.customer_id == customer_id)
    return fetch_page(statement, WalletTransaction.created_at, WalletTransaction.id, query)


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


def _is_pending() -> ColumnElement[bool]:
    # Inlined, so that a prepared statement can use the partial index.
    return WalletTransaction.status == literal(TransactionStatus.PENDING, literal_execute=True)
