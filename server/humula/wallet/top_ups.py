"""Top-ups. The balance changes only when the provider confirms the payment."""

from uuid import UUID

from sqlalchemy import select

from humula.core.database import db
from humula.core.money import format_amount
from humula.customers.locking import lock_undeleted_customer
from humula.customers.models import Customer
from humula.payments.models import Payment, PaymentStatus
from humula.payments.schemas import PaymentSource
from humula.payments.service import create_payment, find_repeated_payment, submit_payment
from humula.payments.transitions import payment_status_changed
from humula.wallet.errors import TopUpAmountError, WalletCapError
from humula.wallet.models import TransactionStatus, TransactionType, WalletTransaction
from humula.wallet.refunds import debit_refundable_balance
from humula.wallet.service import get_totals, save_transaction

MIN_TOP_UP_HALALAS = 1_000
MAX_TOP_UP_HALALAS = 200_000
WALLET_CAP_HALALAS = 500_000

_TRANSACTION_STATUSES = {
    PaymentStatus.CAPTURED: TransactionStatus.SUCCEEDED,
    PaymentStatus.FAILED: TransactionStatus.FAILED,
}


def top_up_wallet(
    customer_id: UUID, idempotency_key: str, amount_halalas: int, source: PaymentSource
) -> tuple[Payment, bool]:
    """Return the top-up's payment, and whether an earlier request with the key created it."""
    lock_undeleted_customer(customer_id)
    repeated_payment = find_repeated_payment(customer_id, idempotency_key, amount_halalas, source)
    payment = repeated_payment or _create_top_up(
        customer_id, idempotency_key, amount_halalas, source
    )
    submit_payment(payment, source)
    return payment, repeated_payment is not None


def _create_top_up(
    customer_id: UUID, idempotency_key: str, amount_halalas: int, source: PaymentSource
) -> Payment:
    _validate_amount(customer_id, amount_halalas)
    payment = create_payment(customer_id, idempotency_key, amount_halalas, source)
    transaction = WalletTransaction(
        customer_id=customer_id,
        type=TransactionType.TOP_UP,
        amount_halalas=amount_halalas,
        payment_id=payment.id,
    )
    save_transaction(transaction, TransactionStatus.PENDING)
    return payment


def _validate_amount(customer_id: UUID, amount_halalas: int) -> None:
    if not MIN_TOP_UP_HALALAS <= amount_halalas <= MAX_TOP_UP_HALALAS:
        raise TopUpAmountError(
            minimum=format_amount(MIN_TOP_UP_HALALAS), maximum=format_amount(MAX_TOP_UP_HALALAS)
        )
    totals = get_totals(customer_id)
    available = WALLET_CAP_HALALAS - totals.balance_halalas - totals.pending_top_up_halalas
    if amount_halalas > available:
        raise WalletCapError(
            cap=format_amount(WALLET_CAP_HALALAS), available=format_amount(max(available, 0))
        )


@payment_status_changed.connect
def _apply_top_up_result(payment: Payment) -> None:
    if payment.order_id is not None or payment.status not in _TRANSACTION_STATUSES:
        return
    statement = select(WalletTransaction).where(
        WalletTransaction.payment_id == payment.id, WalletTransaction.type == TransactionType.TOP_UP
    )
    transaction = db.session.scalars(statement.execution_options(populate_existing=True)).one()
    save_transaction(transaction, _TRANSACTION_STATUSES[payment.status])
    # A top-up that was given up as lost can succeed after its account was deleted.
    if db.session.get_one(Customer, payment.customer_id).auth_user_id is None:
        debit_refundable_balance(payment.customer_id)
