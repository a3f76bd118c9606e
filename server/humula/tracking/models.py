from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Index
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base


class DriverLocation(Base):
    """One position of a driver during an order.

    It has no foreign keys: each check would lock, and so write to, an order's and a driver's row.
    """

    __tablename__ = "driver_locations"
    __table_args__ = (
        Index(None, "order_id", "recorded_at"),
        # Rows arrive in time order, so a block range index is enough for the retention task.
        Index(
            None, "recorded_at", postgresql_using="brin", postgresql_with={"autosummarize": "on"}
        ),
    )

    id: Mapped[int] = mapped_column(BigInteger, primary_key=True)
    driver_id: Mapped[UUID]
    order_id: Mapped[UUID]
    lat: Mapped[float]
    lng: Mapped[float]
    heading: Mapped[float]
    recorded_at: Mapped[datetime]
