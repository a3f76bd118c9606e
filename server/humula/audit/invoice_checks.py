"""Checks that each completed order has its invoice, and that the numbers have no gaps."""

from collections.abc import Iterator

from sqlalchemy import func, select, tuple_

from humula.core.database import db
from humula.invoices.models import Invoice, InvoiceCounter
from humula.orders.models import Order
from humula.orders.status import OrderStatus


def check_invoice_presence() -> Iterator[str]:
    statement = (
        select(Order.id, Order.status, Invoice.number)
        .outerjoin(Invoice, Invoice.order_id == Order.id)
        .where((Order.status == OrderStatus.COMPLETED) != Invoice.number.is_not(None))
    )
    for order_id, status, number in db.session.execute(statement):
        invoice = "no invoice" if number is None else f"invoice {number}"
        yield f"Order {order_id} is {status} and has {invoice}"


def check_invoice_amounts() -> Iterator[str]:
    invoiced = tuple_(Invoice.taxable_halalas, Invoice.vat_halalas, Invoice.total_halalas)
    statement = (
        select(Invoice.number, Order.id)
        .join(Order, Order.id == Invoice.order_id)
        .where(invoiced != tuple_(Order.quoted_halalas, Order.vat_halalas, Order.total_halalas))
    )
    for number, order_id in db.session.execute(statement):
        yield f"Invoice {number} and order {order_id} have different amounts"


def check_invoice_numbers() -> Iterator[str]:
    last_issued = select(InvoiceCounter.last_number).scalar_subquery()
    statement = select(
        func.count(Invoice.number),
        func.coalesce(func.max(Invoice.number), 0),
        func.coalesce(last_issued, 0),
    )
    invoice_count, highest_number, last_number = db.session.execute(statement).one()
    if not invoice_count == highest_number == last_number:
        yield (
            f"Invoice numbers have a gap: count {invoice_count},"
            f" highest number {highest_number}, counter {last_number}"
        )
