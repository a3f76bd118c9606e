from contextlib import suppress
from uuid import UUID

from celery import shared_task
from sqlalchemy import delete, func, select

from humula.auth import apple
from humula.auth.errors import ProviderTokenRejectedError
from humula.auth.models import AppleRevocation, AuthToken, PhoneCode, UsedNonce
from humula.auth.phone_codes import SEND_LIMIT_WINDOW
from humula.core.batches import process_batch
from humula.core.clock import get_current_time
from humula.core.database import db


@shared_task
def revoke_apple_grants() -> None:
    """Revoke the grants of deleted accounts. The next run repeats what Apple did not confirm."""
    statement = select(AppleRevocation.id).order_by(func.random())
    process_batch(db.session.scalars(statement).all(), _revoke_apple_grant)


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(PhoneCode).where(PhoneCode.created_at <= now - SEND_LIMIT_WINDOW))
    db.session.execute(delete(UsedNonce).where(UsedNonce.expires_at < now))
    db.session.execute(delete(AuthToken).where(AuthToken.expires_at <= now))
    db.session.commit()


def _revoke_apple_grant(revocation_id: UUID) -> None:
    refresh_token = db.session.scalar(
        select(AppleRevocation.refresh_token).filter_by(id=revocation_id)
    )
    db.session.commit()
    # None if another worker was first.
    if refresh_token is not None:
        # Apple rejects a grant that is already invalid.
        with suppress(ProviderTokenRejectedError):
            apple.revoke_grant(refresh_token)
        db.session.execute(delete(AppleRevocation).filter_by(id=revocation_id))
