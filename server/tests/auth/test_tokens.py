import subprocess
import sys
from uuid import uuid4

import jwt
import pytest
from sqlalchemy import select

from dev.stack.isolation import delete_redis_keys
from humula.auth.models import AuthToken
from humula.auth.signing import Role, sign_token
from humula.auth.tasks import delete_expired_credentials
from humula.core.database import db
from tests.support.factories import create_token
from tests.support.raw_socket import read_refusal_code

INVALID_TOKEN_KINDS = ["malformed", "unsigned", "foreign_key", "unknown_id", "expired", "revoked"]


@pytest.fixture
def token(customer):
    return create_token(customer)


@pytest.fixture
def sign_out(app):
    return lambda token: app.test_client().use_token(token).post("/auth/sign-out")


@pytest.fixture(params=INVALID_TOKEN_KINDS)
def invalid_token(request, token, clock, sign_out):
    claims = jwt.decode(token, options={"verify_signature": False})
    match request.param:
        case "malformed":
            return "not-a-token"
        case "unsigned":
            return jwt.encode(claims, None, "none")
        case "foreign_key":
            return jwt.encode(claims, "k" * 32)
        case "unknown_id":
            return sign_token(uuid4(), Role.CUSTOMER)
        case "expired":
            clock.advance(days=90)
        case "revoked":
            sign_out(token)
    return token


def test_http_refuses_an_invalid_token(anonymous_client, invalid_token):
    response = anonymous_client.use_token(invalid_token).get("/me")

    assert (response.status_code, response.json["code"]) == (401, "invalid_token")


def test_socket_refuses_an_invalid_token(server_url, invalid_token):
    assert read_refusal_code(server_url, invalid_token) == "invalid_token"


def test_use_renews_the_token(client, clock):
    clock.advance(days=89)
    client.get("/me")
    clock.advance(days=89)

    assert client.get("/me").status_code == 200


def test_sign_out_closes_the_socket(connect_socket, token, sign_out):
    socket = connect_socket(token)

    sign_out(token)

    assert socket.wait_for_disconnect()


def test_sign_out_closes_the_socket_after_redis_was_emptied(stack, connect_socket, token, sign_out):
    socket = connect_socket(token)
    delete_redis_keys(stack.redis_namespace)

    sign_out(token)

    assert socket.wait_for_disconnect()


def test_sign_out_in_another_process_closes_the_socket(connect_socket, token):
    socket = connect_socket(token)
    script = (
        "import sys; from humula.wsgi import app;"
        "app.test_client().post('/auth/sign-out', headers={'Authorization': sys.argv[1]})"
    )

    subprocess.run([sys.executable, "-c", script, f"Bearer {token}"], check=True)

    assert socket.wait_for_disconnect()


def test_sign_out_keeps_other_phones_signed_in(client, token, sign_out):
    sign_out(token)

    assert client.get("/me").status_code == 200


def test_cleanup_deletes_only_expired_tokens(customer, token, clock):
    clock.advance(days=90)
    create_token(customer)

    delete_expired_credentials()

    assert db.session.scalars(select(AuthToken.created_at)).all() == [clock()]
