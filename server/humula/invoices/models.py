from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base
from humula.orders.models import Order


class Invoice(Base):
    """A snapshot without personal data. A database trigger refuses to update or delete it."""

    __tablename__ = "invoices"

    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id), primary_key=True)
    number: Mapped[int] = mapped_column(BigInteger, unique=True)
    issued_at: Mapped[datetime]
    seller_name_ar: Mapped[str]
    seller_name_en: Mapped[str]
    seller_address_ar: Mapped[str]
    seller_address_en: Mapped[str]
    seller_vat_number: Mapped[str]
    # Each has the fields of `InvoiceLine`.
    lines: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
    taxable_halalas: Mapped[int]
    vat_halalas: Mapped[int]
    total_halalas: Mapped[int]
    qr_code: Mapped[str]


class InvoiceCounter(Base):
    """One row. Unlike a sequence it rolls back with its transaction, so numbers have no gaps."""

    __tablename__ = "invoice_counter"
    __table_args__ = (CheckConstraint("id = 1", name="single_row"),)

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    last_number: Mapped[int] = mapped_column(BigInteger)
