"""Sign-in tokens: valid for 90 days and renewed in use."""

from datetime import timedelta
from functools import partial
from uuid import UUID

from sqlalchemy import delete, update

from humula.auth.models import AuthToken
from humula.auth.signing import Role, sign_token
from humula.core.clock import get_current_time
from humula.core.database import db, run_after_commit
from humula.core.errors import InvalidTokenError
from humula.core.realtime import disconnect_token

TOKEN_LIFETIME = timedelta(days=90)
RENEWAL_INTERVAL = timedelta(days=1)


def issue_token(auth_user_id: UUID) -> str:
    """Add a token row and return its JWT. The caller commits."""
    row = AuthToken(auth_user_id=auth_user_id, expires_at=get_current_time() + TOKEN_LIFETIME)
    db.session.add(row)
    db.session.flush()
    return sign_token(row.id, Role.CUSTOMER)


def verify_and_renew_token(row: AuthToken | None) -> AuthToken:
    """Refuse a revoked or expired token, and extend any other at most once a day."""
    now = get_current_time()
    if row is None or row.expires_at <= now:
        raise InvalidTokenError
    if row.expires_at <= now + TOKEN_LIFETIME - RENEWAL_INTERVAL:
        db.session.execute(
            update(AuthToken).where(AuthToken.id == row.id).values(expires_at=now + TOKEN_LIFETIME)
        )
        db.session.commit()
    return row


def revoke_token(token_id: UUID) -> None:
    """Delete the token row, and close its sockets once the caller commits."""
    db.session.execute(delete(AuthToken).where(AuthToken.id == token_id))
    run_after_commit(partial(disconnect_token, token_id))
