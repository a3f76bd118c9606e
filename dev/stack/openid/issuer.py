"""Issues the stand-in's ID tokens, codes and refresh tokens."""

from base64 import urlsafe_b64encode
from hashlib import sha256
from secrets import token_urlsafe
from typing import Any

from joserfc import jwt
from joserfc.jwk import RSAKey

from dev.stack.openid.credentials import APPLE_CLIENT_ID, GOOGLE_CLIENT_ID
from humula.core.clock import Clock

ID_TOKEN_LIFETIME_SECONDS = 600
CLIENT_IDS = {"apple": APPLE_CLIENT_ID, "google": GOOGLE_CLIENT_ID}
ISSUERS = {"apple": "https://appleid.apple.com", "google": "https://accounts.google.com"}


class TokenIssuer:
    def __init__(self, clock: Clock) -> None:
        self.clock = clock
        self.unused_codes: set[str] = set()
        self.active_refresh_tokens: set[str] = set()
        self.rotate_key()

    def rotate_key(self) -> None:
        self.key = RSAKey.generate_key(2048, auto_kid=True)

    def authorize(self, provider: str, subject: str, nonce: str) -> dict[str, str]:
        """Return the fields that the provider posts after the user agrees."""
        now = int(self.clock().timestamp())
        claims = {
            "iss": ISSUERS[provider],
            "aud": CLIENT_IDS[provider],
            "sub": subject,
            "nonce": nonce,
            "iat": now,
            "exp": now + ID_TOKEN_LIFETIME_SECONDS,
        }
        if provider == "google":
            return {"id_token": self.sign_claims(claims)}
        code = token_urlsafe()
        self.unused_codes.add(code)
        half_hash = sha256(code.encode()).digest()[:16]
        claims["c_hash"] = urlsafe_b64encode(half_hash).decode().rstrip("=")
        return {"id_token": self.sign_claims(claims), "code": code}

    def sign_claims(self, claims: dict[str, Any]) -> str:
        return jwt.encode({"alg": "RS256", "kid": self.key.kid}, claims, self.key)

    def exchange_code(self, code: str) -> str | None:
        """Return a refresh token, or None for an unknown or used code."""
        if code not in self.unused_codes:
            return None
        self.unused_codes.remove(code)
        refresh_token = token_urlsafe()
        self.active_refresh_tokens.add(refresh_token)
        return refresh_token
