from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base, CreationTime
from humula.orders.models import Order


class ShareLink(Base):
    """Deleting the row revokes the link."""

    __tablename__ = "share_links"

    order_id: Mapped[UUID] = mapped_column(ForeignKey(Order.id), primary_key=True)
    token: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[CreationTime]
