from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from humula.auth.models import AuthUser
from humula.core.database import Base, CreationTime, UuidPrimaryKey
from humula.core.language import Language


class Customer(Base):
    """A profile. After account deletion the row stays, without `auth_user_id` or name."""

    __tablename__ = "customers"

    id: Mapped[UuidPrimaryKey]
    auth_user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey(AuthUser.id, ondelete="SET NULL"), unique=True
    )
    full_name: Mapped[str]
    phone: Mapped[str | None]
    language: Mapped[Language]
    push_enabled: Mapped[bool] = mapped_column(default=True)
    created_at: Mapped[CreationTime]
