from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.clock import get_current_time
from humula.core.database import Base, CreationTime
from humula.customers.models import Customer
from humula.drivers.models import Driver

EDIT_WINDOW = timedelta(days=7)


class Rating(Base):
    __tablename__ = "ratings"
    __table_args__ = (CheckConstraint("stars BETWEEN 1 AND 5", name="stars"),)

    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), primary_key=True)
    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id), index=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey(Driver.id), index=True)
    stars: Mapped[int]
    review: Mapped[str | None]
    created_at: Mapped[CreationTime]

    @property
    def editable_until(self) -> datetime:
        return self.created_at + EDIT_WINDOW

    @property
    def editable(self) -> bool:
        return get_current_time() <= self.editable_until
