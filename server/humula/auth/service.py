from uuid import UUID

from sqlalchemy import column, exists, select, table

from humula.auth.models import AuthUser
from humula.auth.phone_codes import consume_code
from humula.auth.schemas import SignInResult
from humula.auth.tokens import issue_token, revoke_token
from humula.core.database import db

# `customers` is a higher layer, so its table is named and not imported.
_customers = table("customers", column("auth_user_id"))


def sign_in_with_phone(phone: str, code: str) -> SignInResult:
    consume_code(phone, code)
    user = db.session.scalar(select(AuthUser).where(AuthUser.phone == phone))
    if user is None:
        user = AuthUser(phone=phone)
        db.session.add(user)
        db.session.flush()
    return _complete_sign_in(user.id)


def sign_out(token_id: UUID) -> None:
    revoke_token(token_id)
    db.session.commit()


def _complete_sign_in(user_id: UUID) -> SignInResult:
    has_profile = db.session.scalar(select(exists().where(_customers.c.auth_user_id == user_id)))
    access_token = issue_token(user_id)
    db.session.commit()
    return SignInResult(access_token=access_token, user_id=user_id, has_profile=bool(has_profile))
