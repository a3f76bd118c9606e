from uuid import UUID

from sqlalchemy import column, exists, select, table
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.exc import NoResultFound
from sqlalchemy.orm import InstrumentedAttribute

from humula.auth import apple
from humula.auth.id_tokens import consume_nonce, verify_id_token
from humula.auth.models import AuthUser
from humula.auth.phone_codes import consume_code
from humula.auth.providers import Provider
from humula.auth.schemas import SignInResult
from humula.auth.tokens import issue_token, revoke_token
from humula.core.database import db, lock_row
from humula.core.errors import InvalidTokenError

# `customers` is a higher layer, so its table is named and not imported.
_customers = table("customers", column("auth_user_id"))


def sign_in_with_phone(phone: str, code: str) -> SignInResult:
    consume_code(phone, code)
    return _complete_sign_in(_get_or_create_user(AuthUser.phone, phone))


def sign_in_with_google(id_token: str, nonce: str) -> SignInResult:
    token = verify_id_token(Provider.GOOGLE, id_token, nonce)
    consume_nonce(token)
    return _complete_sign_in(_get_or_create_user(AuthUser.google_subject, token.subject))


def sign_in_with_apple(id_token: str, nonce: str, code: str) -> SignInResult:
    token = verify_id_token(Provider.APPLE, id_token, nonce, code)
    refresh_token = apple.exchange_code(code)
    consume_nonce(token)
    user = _get_or_create_user(AuthUser.apple_subject, token.subject)
    user.apple_refresh_token = refresh_token
    return _complete_sign_in(user)


def sign_out(token_id: UUID) -> None:
    revoke_token(token_id)
    db.session.commit()


def lock_user(user_id: UUID | None) -> AuthUser:
    """Lock the signed-in user, whose account another request may have just deleted."""
    try:
        return lock_row(AuthUser, user_id)
    except NoResultFound:
        raise InvalidTokenError from None


def _get_or_create_user(identity: InstrumentedAttribute[str | None], value: str) -> AuthUser:
    """Return the user, locked. The update changes nothing, but makes the statement return it."""
    statement = (
        insert(AuthUser)
        .values({identity: value})
        .on_conflict_do_update(index_elements=[identity], set_={identity: value})
    )
    return db.session.scalars(statement.returning(AuthUser)).one()


def _complete_sign_in(user: AuthUser) -> SignInResult:
    has_profile = db.session.scalar(select(exists().where(_customers.c.auth_user_id == user.id)))
    access_token = issue_token(user.id)
    db.session.commit()
    return SignInResult(access_token=access_token, user_id=user.id, has_profile=bool(has_profile))
