from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base, CreationTime, UuidPrimaryKey


class AuthUser(Base):
    """Someone who has signed in. They become a Customer at profile setup."""

    __tablename__ = "auth_users"

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str | None] = mapped_column(unique=True)
    # The `sub` claims of the providers' ID tokens.
    apple_subject: Mapped[str | None] = mapped_column(unique=True)
    google_subject: Mapped[str | None] = mapped_column(unique=True)
    apple_refresh_token: Mapped[str | None]
    created_at: Mapped[CreationTime]


class AuthToken(Base):
    """The row behind a sign-in JWT. Deleting it revokes the JWT."""

    __tablename__ = "auth_tokens"

    id: Mapped[UuidPrimaryKey]
    auth_user_id: Mapped[UUID] = mapped_column(
        ForeignKey(AuthUser.id, ondelete="CASCADE"), index=True
    )
    created_at: Mapped[CreationTime]
    expires_at: Mapped[datetime]


class PhoneCode(Base):
    """A code sent by SMS. Only the latest of a phone is valid; the others count toward limits."""

    __tablename__ = "phone_codes"

    id: Mapped[UuidPrimaryKey]
    phone: Mapped[str] = mapped_column(index=True)
    # Empty until the gateway accepts the message, so that an unsent code cannot be guessed.
    code_hash: Mapped[str] = mapped_column(default="")
    wrong_attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreationTime]


class UsedNonce(Base):
    """The nonce of an accepted ID token, kept until the token expires."""

    __tablename__ = "used_nonces"

    nonce_hash: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]


class AppleRevocation(Base):
    """The grant of a deleted account, kept until Apple confirms its revocation."""

    __tablename__ = "apple_revocations"

    id: Mapped[UuidPrimaryKey]
    refresh_token: Mapped[str]
