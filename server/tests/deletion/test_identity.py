from unittest import mock

import pytest

from humula.auth.errors import ProviderUnavailableError
from humula.auth.tasks import revoke_apple_grants
from humula.core.settings import get_settings
from humula.orders.status import OrderStatus
from tests.support.factories import create_order, create_token


@pytest.fixture
def sign_in_with_apple(app, build_sign_in_body, token_issuer):
    token_issuer.active_refresh_tokens.clear()

    def create_client():
        client = app.test_client()
        result = client.post("/auth/apple", json=build_sign_in_body("apple")).json
        return client.use_token(result["accessToken"])

    return create_client


def test_deletion_revokes_the_tokens_of_other_phones(client, anonymous_client, customer):
    other_client = anonymous_client.sign_in(customer)

    client.delete("/me")

    assert other_client.get("/me").status_code == 401


def test_deletion_closes_the_sockets_of_other_phones(client, customer, connect_socket):
    socket = connect_socket(create_token(customer))

    client.delete("/me")

    assert socket.wait_for_disconnect()


def test_user_without_a_profile_can_delete(sign_in_with_apple):
    assert sign_in_with_apple().delete("/me").status_code == 204


def test_deletion_revokes_the_apple_grant(sign_in_with_apple, token_issuer):
    sign_in_with_apple().delete("/me")
    assert len(token_issuer.active_refresh_tokens) == 1

    revoke_apple_grants()

    assert token_issuer.active_refresh_tokens == set()


def test_revocation_is_repeated_after_a_failure(sign_in_with_apple, token_issuer, monkeypatch):
    sign_in_with_apple().delete("/me")
    with monkeypatch.context() as patch:
        patch.setattr(get_settings(), "apple_team_id", "unknown-team")
        revoke_apple_grants()
    assert len(token_issuer.active_refresh_tokens) == 1

    revoke_apple_grants()

    assert token_issuer.active_refresh_tokens == set()


def test_signing_in_again_gives_an_empty_account(client, anonymous_client, customer, sms_inbox):
    phone = customer.phone
    create_order(customer, status=OrderStatus.CANCELLED)
    client.delete("/me")

    anonymous_client.post("/auth/phone/start", json={"phone": phone})
    body = {"phone": phone, "code": sms_inbox.find_latest_code(phone)}
    result = anonymous_client.post("/auth/phone/verify", json=body).json
    new_client = anonymous_client.use_token(result["accessToken"])
    new_client.put("/me", json={"fullName": "Noura", "language": "en"})

    assert (result["hasProfile"], new_client.get("/orders").json["items"]) == (False, [])


def test_failed_revocation_does_not_block_other_grants(sign_in_with_apple):
    for _ in range(2):
        sign_in_with_apple().delete("/me")

    with mock.patch(
        "humula.auth.apple.revoke_grant", side_effect=ProviderUnavailableError
    ) as revoke:
        revoke_apple_grants()

    assert revoke.call_count == 2
