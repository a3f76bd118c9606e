from unittest.mock import Mock
from urllib.parse import parse_qs, urlsplit

import httpx
import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import rsa

from humula.core.settings import get_settings
from tests.support.client import get_refusal
from tests.support.concurrency import run_concurrently
from tests.support.production import find_closed_port

for_each_provider = pytest.mark.parametrize("provider", ["apple", "google"])
REJECTION = (401, "provider_token_rejected")


@pytest.fixture
def sign_in(anonymous_client):
    return lambda provider, body: anonymous_client.post(f"/auth/{provider}", json=body)


@pytest.fixture(scope="module")
def foreign_key():
    return rsa.generate_private_key(65537, 2048)


def read_claims(body):
    return jwt.decode(body["idToken"], options={"verify_signature": False})


@for_each_provider
def test_id_token_gives_a_token_that_can_create_the_profile(
    anonymous_client, sign_in, build_sign_in_body, provider
):
    anonymous_client.use_token(sign_in(provider, build_sign_in_body(provider)).json["accessToken"])

    response = anonymous_client.put("/me", json={"fullName": "Noura", "language": "en"})

    assert (response.status_code, response.json["phone"]) == (200, None)


@for_each_provider
def test_concurrent_first_sign_ins_share_one_account(sign_in, build_sign_in_body, provider):
    first, second = run_concurrently(*[lambda: sign_in(provider, build_sign_in_body(provider))] * 2)

    assert first.json["userId"] == second.json["userId"]


def test_equal_subjects_of_two_providers_are_two_accounts(sign_in, build_sign_in_body):
    apple, google = (
        sign_in(name, build_sign_in_body(name, "same")) for name in ("apple", "google")
    )

    assert apple.json["userId"] != google.json["userId"]


def test_google_issuer_without_scheme_is_accepted(sign_in, build_sign_in_body, token_issuer):
    body = build_sign_in_body("google")
    body["idToken"] = token_issuer.sign_claims(read_claims(body) | {"iss": "accounts.google.com"})

    assert sign_in("google", body).status_code == 200


@for_each_provider
@pytest.mark.parametrize(
    ("claim", "value"),
    [
        ("iss", "https://issuer.test"),
        ("aud", "another-app"),
        ("nonce", "another-nonce"),
        ("nonce", ""),
        ("sub", ""),
        ("iat", 9_999_999_999),
    ],
)
def test_wrong_claim_is_rejected(sign_in, build_sign_in_body, token_issuer, provider, claim, value):
    body = build_sign_in_body(provider)
    body["idToken"] = token_issuer.sign_claims(read_claims(body) | {claim: value})

    assert get_refusal(sign_in(provider, body)) == REJECTION


@pytest.mark.parametrize("claim", ["iss", "aud", "sub", "exp", "nonce"])
def test_missing_claim_is_rejected(sign_in, build_sign_in_body, token_issuer, claim):
    body = build_sign_in_body("google")
    claims = {name: value for name, value in read_claims(body).items() if name != claim}

    response = sign_in("google", body | {"idToken": token_issuer.sign_claims(claims)})

    assert get_refusal(response) == REJECTION


@for_each_provider
def test_expired_token_is_rejected(sign_in, build_sign_in_body, clock, provider):
    body = build_sign_in_body(provider)
    clock.advance(minutes=12)

    assert get_refusal(sign_in(provider, body)) == REJECTION


@pytest.mark.parametrize("algorithm", ["RS256", "HS256", "none"])
def test_token_not_signed_by_the_provider_is_rejected(
    sign_in, build_sign_in_body, token_issuer, foreign_key, algorithm
):
    body = build_sign_in_body("google")
    key = {"RS256": foreign_key, "HS256": "k" * 32, "none": None}[algorithm]
    body["idToken"] = jwt.encode(read_claims(body), key, algorithm, {"kid": token_issuer.key.kid})

    assert get_refusal(sign_in("google", body)) == REJECTION


@pytest.mark.parametrize("id_token", ["text", "a.b.c", "W10.W10.W10", "MQ.MQ.MQ", "رمز.رمز.رمز"])
def test_malformed_token_is_rejected(sign_in, build_sign_in_body, id_token):
    response = sign_in("google", build_sign_in_body("google") | {"idToken": id_token})

    assert get_refusal(response) == REJECTION


def test_token_of_the_other_provider_is_rejected(sign_in, build_sign_in_body):
    assert get_refusal(sign_in("google", build_sign_in_body("apple"))) == REJECTION


def test_nonce_copied_from_the_token_is_rejected(sign_in, build_sign_in_body):
    body = build_sign_in_body("google")

    assert get_refusal(sign_in("google", body | {"nonce": read_claims(body)["nonce"]})) == REJECTION


def test_empty_nonce_is_refused(sign_in, build_sign_in_body):
    assert sign_in("google", build_sign_in_body("google") | {"nonce": ""}).status_code == 422


@for_each_provider
def test_replayed_token_is_rejected(sign_in, build_sign_in_body, provider):
    body = build_sign_in_body(provider)
    sign_in(provider, body)

    assert get_refusal(sign_in(provider, body)) == REJECTION


def test_apple_code_of_another_sign_in_is_rejected(sign_in, build_sign_in_body):
    body = build_sign_in_body("apple") | {
        "code": build_sign_in_body("apple", "someone-else")["code"]
    }

    assert get_refusal(sign_in("apple", body)) == REJECTION


def test_rotated_key_is_fetched(sign_in, build_sign_in_body, token_issuer):
    sign_in("google", build_sign_in_body("google"))
    token_issuer.rotate_key()

    assert sign_in("google", build_sign_in_body("google")).status_code == 200


def test_unknown_key_ids_cause_one_refetch(sign_in, build_sign_in_body, foreign_key, monkeypatch):
    body = build_sign_in_body("google")
    sign_in("google", body)
    body["idToken"] = jwt.encode(read_claims(body), foreign_key, "RS256", {"kid": "unknown"})
    fetch = Mock(wraps=httpx.get)
    monkeypatch.setattr(httpx, "get", fetch)

    refusals = [get_refusal(sign_in("google", body)) for _ in range(3)]

    assert (refusals, fetch.call_count) == ([REJECTION] * 3, 1)


def test_unreachable_keys_are_reported(sign_in, build_sign_in_body, monkeypatch):
    monkeypatch.setattr(get_settings(), "google_keys_url", f"http://127.0.0.1:{find_closed_port()}")

    assert get_refusal(sign_in("google", build_sign_in_body("google"))) == (
        503,
        "provider_unavailable",
    )


def test_relay_passes_only_known_fields_to_the_fixed_address(anonymous_client):
    form = {"state": "a&b=c\r\n", "id_token": "token", "redirect_uri": "https://elsewhere.test"}

    response = anonymous_client.post("/auth/callback", data=form)

    assert response.status_code == 303
    assert response.location.startswith(f"{get_settings().sign_in_return_url}?")
    assert parse_qs(urlsplit(response.location).query) == {
        "state": ["a&b=c\r\n"],
        "id_token": ["token"],
    }
