from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base, UuidPrimaryKey
from humula.drivers.models import Driver
from humula.orders.models import Order


class ChatRole(StrEnum):
    CUSTOMER = "customer"
    DRIVER = "driver"


class ChatMessage(Base):
    __tablename__ = "chat_messages"
    __table_args__ = (
        UniqueConstraint("order_id", "client_message_id"),
        Index(None, "order_id", "sent_at", "id"),
    )

    id: Mapped[UuidPrimaryKey]
    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id))
    # The order's driver when the message was sent. No other driver can read the message.
    driver_id: Mapped[UUID] = mapped_column(ForeignKey(Driver.id))
    sender_role: Mapped[ChatRole]
    client_message_id: Mapped[UUID]
    body: Mapped[str]
    sent_at: Mapped[datetime]
    read_at: Mapped[datetime | None]
