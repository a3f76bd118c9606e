"""Verification of the ID tokens of Apple and Google."""

from dataclasses import dataclass
from datetime import UTC, datetime
from hashlib import sha256

from authlib.oidc.core import HybridIDToken
from joserfc import jwt
from joserfc.errors import JoseError
from sqlalchemy.dialects.postgresql import insert

from humula.auth.errors import ProviderTokenRejectedError
from humula.auth.models import UsedNonce
from humula.auth.provider_keys import find_provider_key
from humula.auth.providers import Provider, get_provider_config
from humula.core.clock import get_current_time
from humula.core.database import db

CLOCK_LEEWAY_SECONDS = 60


@dataclass(frozen=True, kw_only=True)
class VerifiedIdToken:
    subject: str
    nonce_hash: str
    accepted_until: datetime


def verify_id_token(
    provider: Provider, id_token: str, nonce: str, code: str | None = None
) -> VerifiedIdToken:
    """Check the signature, issuer, audience, expiry and nonce, and that `code` belongs to it.

    The token carries only the hash of `nonce`, so a token caught in the redirect is useless.
    """
    config = get_provider_config(provider)
    nonce_hash = sha256(nonce.encode()).hexdigest()
    try:
        token = jwt.decode(
            id_token,
            lambda unverified: find_provider_key(provider, unverified.headers().get("kid")),
            algorithms=["RS256"],
        )
        claims = HybridIDToken(
            token.claims,
            token.header,
            options={
                "iss": {"essential": True, "values": list(config.issuers)},
                "aud": {"essential": True, "value": config.client_id},
                "sub": {"essential": True},
            },
            params={"nonce": nonce_hash, "code": code},
        )
        claims.validate(int(get_current_time().timestamp()), CLOCK_LEEWAY_SECONDS)
    # joserfc raises the built-in errors for a token whose parts are not the expected JSON.
    except (JoseError, TypeError, ValueError):
        raise ProviderTokenRejectedError from None
    return VerifiedIdToken(
        subject=claims["sub"],
        nonce_hash=nonce_hash,
        accepted_until=datetime.fromtimestamp(claims["exp"] + CLOCK_LEEWAY_SECONDS, UTC),
    )


def consume_nonce(token: VerifiedIdToken) -> None:
    """Record the nonce in the caller's transaction, or refuse a token that was used before."""
    statement = (
        insert(UsedNonce)
        .values(nonce_hash=token.nonce_hash, expires_at=token.accepted_until)
        .on_conflict_do_nothing()
        .returning(UsedNonce.nonce_hash)
    )
    if db.session.scalar(statement) is None:
        raise ProviderTokenRejectedError
