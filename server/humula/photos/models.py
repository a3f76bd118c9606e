from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base, CreationTime, UuidPrimaryKey
from humula.customers.models import Customer


class Photo(Base):
    """An upload. Its file is named after `id`."""

    __tablename__ = "photos"
    __table_args__ = (Index(None, "customer_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id))
    created_at: Mapped[CreationTime]


class PhotoAttachment(Base):
    """One use of a photo. A retried or repeated booking attaches the same photo again."""

    __tablename__ = "photo_attachments"

    id: Mapped[UuidPrimaryKey]
    photo_id: Mapped[UUID] = mapped_column(ForeignKey(Photo.id), index=True)
    order_id: Mapped[UUID] = mapped_column(ForeignKey("orders.id"), index=True)
    # Null for an item photo. The driver never sees the photos of a report.
    report_id: Mapped[UUID | None]
    position: Mapped[int]
