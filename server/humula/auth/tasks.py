from celery import shared_task
from sqlalchemy import delete, select

from humula.auth import apple
from humula.auth.errors import ProviderTokenRejectedError, ProviderUnavailableError
from humula.auth.models import AppleRevocation, AuthToken, PhoneCode, UsedNonce
from humula.auth.phone_codes import SEND_LIMIT_WINDOW
from humula.core.clock import get_current_time
from humula.core.database import db


@shared_task
def revoke_apple_grants() -> None:
    """Revoke the grants of deleted accounts. The next run repeats what Apple did not confirm."""
    revocations = db.session.scalars(select(AppleRevocation)).all()
    db.session.commit()
    for revocation in revocations:
        try:
            apple.revoke_grant(revocation.refresh_token)
        except ProviderUnavailableError:
            return
        except ProviderTokenRejectedError:
            pass  # The grant is already invalid.
        db.session.execute(delete(AppleRevocation).where(AppleRevocation.id == revocation.id))
        db.session.commit()


@shared_task
def delete_expired_credentials() -> None:
    now = get_current_time()
    db.session.execute(delete(PhoneCode).where(PhoneCode.created_at <= now - SEND_LIMIT_WINDOW))
    db.session.execute(delete(UsedNonce).where(UsedNonce.expires_at < now))
    db.session.execute(delete(AuthToken).where(AuthToken.expires_at <= now))
    db.session.commit()
