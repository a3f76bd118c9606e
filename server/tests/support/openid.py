from hashlib import sha256
from secrets import token_hex
from threading import Thread

import pytest
from werkzeug.serving import make_server

from dev.stack.openid.issuer import TokenIssuer
from dev.stack.openid.server import create_openid_app


@pytest.fixture(scope="session")
def token_issuer(stack, clock):
    """The state of the running OpenID stand-in."""
    issuer = TokenIssuer(clock)
    server = make_server("127.0.0.1", stack.ports.openid, create_openid_app(issuer), threaded=True)
    Thread(target=server.serve_forever, daemon=True).start()
    yield issuer
    server.shutdown()


@pytest.fixture
def authorize(token_issuer):
    """`authorize(provider, subject)` returns the body that the app posts after the browser step."""

    def build_body(provider, subject="subject-of-noura"):
        nonce = token_hex(16)
        fields = token_issuer.authorize(provider, subject, sha256(nonce.encode()).hexdigest())
        return {"idToken": fields.pop("id_token"), "nonce": nonce, **fields}

    return build_body
