from hashlib import sha256
from secrets import token_hex

import pytest

from dev.stack.openid.issuer import TokenIssuer
from dev.stack.openid.server import create_openid_app
from dev.stack.serving import serve_in_thread


@pytest.fixture(scope="session")
def token_issuer(stack, clock):
    """The state of the running OpenID stand-in."""
    issuer = TokenIssuer(clock)
    with serve_in_thread(create_openid_app(issuer), "127.0.0.1", stack.ports.openid):
        yield issuer


@pytest.fixture
def build_sign_in_body(token_issuer):
    """`build_sign_in_body(provider, subject)` returns what the app posts after the browser step."""

    def build_body(provider, subject="subject-of-noura"):
        nonce = token_hex(16)
        fields = token_issuer.authorize(provider, subject, sha256(nonce.encode()).hexdigest())
        return {"idToken": fields.pop("id_token"), "nonce": nonce, **fields}

    return build_body
