"""The customer's list of transactions."""

from uuid import UUID

from sqlalchemy import Text, bindparam, column, select, table

from humula.core.pagination import PageQuery, Paginator
from humula.payments.failures import translate_failure
from humula.payments.models import Payment
from humula.wallet.models import WalletTransaction
from humula.wallet.schemas import WalletEntryPage

_orders = table("orders", column("id"), column("vehicle_code", Text))

_ENTRIES = Paginator(
    select(
        WalletTransaction.id,
        WalletTransaction.type,
        WalletTransaction.status,
        WalletTransaction.amount_halalas,
        WalletTransaction.order_id,
        WalletTransaction.created_at,
        _orders.c.vehicle_code,
        Payment.source_type,
        Payment.card_brand,
        Payment.card_last4,
        Payment.failure_code,
        Payment.failure_message,
    )
    .select_from(WalletTransaction)
    .outerjoin(Payment, Payment.id == WalletTransaction.payment_id)
    .outerjoin(_orders, _orders.c.id == WalletTransaction.order_id)
    .where(WalletTransaction.customer_id == bindparam("customer_id")),
    WalletTransaction.created_at,
    WalletTransaction.id,
)


def list_entries(customer_id: UUID, query: PageQuery) -> WalletEntryPage:
    rows, next_cursor = _ENTRIES.fetch_page(query, customer_id=customer_id)
    for row in rows:
        row["failure_message"] = translate_failure(row["failure_code"], row["failure_message"])
    return WalletEntryPage.model_validate({"items": rows, "next_cursor": next_cursor})
