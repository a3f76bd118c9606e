from sqlalchemy import delete, select

from humula.auth.models import AppleRevocation, AuthToken, AuthUser, PhoneCode
from humula.auth.tasks import revoke_apple_grants
from humula.auth.tokens import revoke_token
from humula.core.database import db, run_after_commit


def erase_user(user: AuthUser) -> None:
    """Delete the identity and revoke its tokens and its Apple grant. The caller commits."""
    for token_id in db.session.scalars(select(AuthToken.id).filter_by(auth_user_id=user.id)).all():
        revoke_token(token_id)
    if user.apple_refresh_token:
        db.session.add(AppleRevocation(refresh_token=user.apple_refresh_token))
        run_after_commit(revoke_apple_grants.delay)
    db.session.execute(delete(PhoneCode).where(PhoneCode.phone == user.phone))
    db.session.delete(user)
