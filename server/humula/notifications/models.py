from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base, CreationTime
from humula.customers.models import Customer
from humula.orders.models import Order
from humula.orders.status import OrderStatus


class NotificationPermission(Base):
    """The system permission that the customer's app last reported."""

    __tablename__ = "notification_permissions"

    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id), primary_key=True)
    granted: Mapped[bool]


class PendingAlert(Base):
    """An order's latest status change, until the app acknowledges it or its SMS is sent."""

    __tablename__ = "pending_alerts"

    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id), primary_key=True)
    order_version: Mapped[int] = mapped_column(primary_key=True)
    status: Mapped[OrderStatus]
    created_at: Mapped[CreationTime]
    due_at: Mapped[datetime] = mapped_column(index=True)
