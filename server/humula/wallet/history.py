"""The customer's list of transactions."""

from typing import Any
from uuid import UUID

from sqlalchemy import Row, Text, column, select, table
from sqlalchemy.orm import Bundle

from humula.core.pagination import PageQuery, fetch_page
from humula.payments.failures import translate_failure
from humula.payments.models import Payment
from humula.wallet.models import WalletTransaction
from humula.wallet.schemas import WalletEntry, WalletEntryPage

_orders = table("orders", column("id"), column("vehicle_code", Text))

# Columns, not entities, because building ORM objects would dominate the request's time.
_SELECT_ENTRIES = (
    select(
        Bundle[Any](
            "entry",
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
    )
    .select_from(WalletTransaction)
    .outerjoin(Payment, Payment.id == WalletTransaction.payment_id)
    .outerjoin(_orders, _orders.c.id == WalletTransaction.order_id)
)


def list_entries(customer_id: UUID, query: PageQuery) -> WalletEntryPage:
    rows, next_cursor = fetch_page(
        _SELECT_ENTRIES.where(WalletTransaction.customer_id == customer_id),
        WalletTransaction.created_at,
        WalletTransaction.id,
        query,
    )
    return WalletEntryPage(items=[_build_entry(row) for row in rows], next_cursor=next_cursor)


def _build_entry(row: Row[Any]) -> WalletEntry:
    failure_message = translate_failure(row.failure_code, row.failure_message)
    return WalletEntry.model_validate(row._asdict() | {"failure_message": failure_message})
