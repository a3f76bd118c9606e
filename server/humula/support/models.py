from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base, CreationTime, UuidPrimaryKey
from humula.customers.models import Customer
from humula.orders.models import Order


class ReportCategory(StrEnum):
    DAMAGE = "damage"
    MISSING_ITEM = "missing_item"
    NOT_DELIVERED = "not_delivered"
    EXTRA_CHARGE = "extra_charge"
    OTHER = "other"


class Report(Base):
    """Open until operations set `resolved_at` and `resolution`."""

    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("order_id", "client_report_id"),)

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id))
    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id), index=True)
    client_report_id: Mapped[UUID]
    category: Mapped[ReportCategory]
    description: Mapped[str]
    resolution: Mapped[str | None]
    created_at: Mapped[CreationTime]
    resolved_at: Mapped[datetime | None] = mapped_column(index=True)
