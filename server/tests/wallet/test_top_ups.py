import pytest

from humula.payments.settlement import settle_open_payments
from test.fake_payments import cards
from tests.support.factories import create_token
from tests.support.payments import (
    build_apple_pay_source,
    build_card_source,
    deliver_webhooks,
    fund_wallet,
    post_top_up,
    read_wallet,
)


def start_unverified_top_up(client, provider, number=cards.THREE_D_SECURE, amount_halalas=10_000):
    return post_top_up(client, amount_halalas, build_card_source(provider, number)).json["payment"]


def test_new_wallet_is_empty(client):
    assert read_wallet(client) == (0, [])


def test_approved_card_credits_the_balance(client, provider):
    post_top_up(client, 10_000, build_card_source(provider))

    assert read_wallet(client) == (10_000, ["succeeded"])


def test_apple_pay_credits_the_balance(client, provider):
    post_top_up(client, 10_000, build_apple_pay_source())

    assert read_wallet(client) == (10_000, ["succeeded"])


def test_declined_card_leaves_a_failed_entry(client, provider):
    post_top_up(client, 10_000, build_card_source(provider, cards.DECLINED))

    assert read_wallet(client) == (0, ["failed"])


def test_unknown_card_token_leaves_a_failed_entry(client, provider):
    post_top_up(client, 10_000, {"type": "new_card", "token": "tok_unknown"})

    assert read_wallet(client) == (0, ["failed"])


@pytest.mark.parametrize(
    ("number", "language", "expected_message"),
    [
        (cards.INSUFFICIENT_FUNDS, "en", "The card has insufficient funds."),
        (cards.INSUFFICIENT_FUNDS, "ar", "رصيد البطاقة لا يكفي."),
        (cards.STOLEN, "ar", "The card was reported stolen."),
    ],
)
def test_decline_has_the_provider_message(client, provider, number, language, expected_message):
    client.environ_base["HTTP_ACCEPT_LANGUAGE"] = language

    response = post_top_up(client, 10_000, build_card_source(provider, number))

    assert response.json["payment"]["failureMessage"] == expected_message


@pytest.mark.parametrize("amount_halalas", [1_000, 200_000])
def test_amount_at_a_limit_is_accepted(client, provider, amount_halalas):
    post_top_up(client, amount_halalas, build_card_source(provider))

    assert read_wallet(client) == (amount_halalas, ["succeeded"])


@pytest.mark.parametrize("amount_halalas", [999, 200_001, -1_000, 1_000.5, 10**30])
def test_amount_past_a_limit_never_reaches_the_provider(client, provider, amount_halalas):
    response = post_top_up(client, amount_halalas, build_card_source(provider))

    assert (response.status_code, provider.request_counts["create"]) == (422, 0)


def test_cap_counts_pending_top_ups(client, customer, provider):
    fund_wallet(provider, customer, 200_000)
    start_unverified_top_up(client, provider, amount_halalas=200_000)

    response = post_top_up(client, 100_001, build_card_source(provider))

    assert response.json["message"] == (
        "Your wallet can hold 5,000.00 SAR. You can add up to 1,000.00 SAR."
    )


def test_top_up_stays_pending_until_verified(client, provider):
    payment = start_unverified_top_up(client, provider)

    assert payment["verificationUrl"].startswith(provider.public_url)
    assert read_wallet(client) == (0, ["pending"])


def test_return_url_does_not_decide_a_payment(client, provider):
    payment = start_unverified_top_up(client, provider)

    page = client.get(f"/webhooks/payments/return?id={payment['id']}&status=captured")

    assert (page.status_code, read_wallet(client)) == (200, (0, ["pending"]))


def test_reading_a_verified_payment_credits_it(client, provider):
    payment = start_unverified_top_up(client, provider)
    provider.finish_verification(payment["id"])

    client.get(f"/payments/{payment['id']}")

    assert read_wallet(client) == (10_000, ["succeeded"])


def test_decline_after_verification_fails_the_top_up(client, provider):
    payment = start_unverified_top_up(client, provider, cards.THREE_D_SECURE_DECLINED)
    provider.finish_verification(payment["id"])

    deliver_webhooks(provider)

    assert read_wallet(client) == (0, ["failed"])


def test_abandoned_verification_fails_without_a_webhook(client, provider):
    start_unverified_top_up(client, provider)
    provider.expire_verifications()

    settle_open_payments()

    assert read_wallet(client) == (0, ["failed"])


@pytest.mark.parametrize("fault", ["fail", "drop_reply"])
def test_retry_with_the_same_key_charges_once(client, provider, fault):
    source = build_card_source(provider)
    provider.add_fault("create", fault)
    first_response = post_top_up(client, 10_000, source, key="attempt-1")

    post_top_up(client, 10_000, source, key="attempt-1")

    assert (first_response.status_code, first_response.json["code"]) == (503, "payment_unconfirmed")
    assert (len(provider.ledger.payments), read_wallet(client)) == (1, (10_000, ["succeeded"]))


def test_retry_with_a_new_card_token_charges_once(client, provider):
    post_top_up(client, 10_000, build_card_source(provider), key="attempt-1")

    response = post_top_up(client, 10_000, build_card_source(provider), key="attempt-1")

    assert (response.json["repeated"], read_wallet(client)) == (True, (10_000, ["succeeded"]))


def test_same_key_with_another_amount_is_refused(client, provider):
    post_top_up(client, 10_000, build_card_source(provider), key="attempt-1")

    response = post_top_up(client, 20_000, build_card_source(provider), key="attempt-1")

    assert (response.status_code, response.json["code"]) == (409, "idempotency_key_reused")


def test_same_key_with_another_method_is_refused(client, provider):
    post_top_up(client, 10_000, build_card_source(provider), key="attempt-1")

    response = post_top_up(client, 10_000, build_apple_pay_source(), key="attempt-1")

    assert response.status_code == 409


def test_keys_of_different_customers_do_not_collide(other_client, client, provider):
    post_top_up(other_client, 5_000, build_card_source(provider), key="attempt-1")

    post_top_up(client, 10_000, build_card_source(provider), key="attempt-1")

    assert read_wallet(client) == (10_000, ["succeeded"])


def test_top_up_without_a_key_is_refused(client, provider):
    body = {"amountHalalas": 10_000, "source": build_card_source(provider)}

    assert client.post("/wallet/topup", json=body).status_code == 422


def test_settlement_credits_a_top_up_whose_reply_was_lost(client, provider):
    provider.add_fault("create", "drop_reply")
    post_top_up(client, 10_000, build_card_source(provider))

    settle_open_payments()

    assert read_wallet(client) == (10_000, ["succeeded"])


def test_settlement_fails_a_top_up_that_the_provider_never_received(client, provider, clock):
    provider.add_fault("create", "fail")
    post_top_up(client, 10_000, build_card_source(provider))
    clock.advance(minutes=10)

    settle_open_payments()

    assert read_wallet(client) == (0, ["failed"])


@pytest.mark.parametrize(("minutes_later", "expected_status_code"), [(59, 429), (60, 200)])
def test_repeated_declines_block_cards_for_an_hour(
    client, provider, clock, monkeypatch, minutes_later, expected_status_code
):
    monkeypatch.setattr("humula.payments.limits.MAX_FAILED_PAYMENT_COUNT", 2)
    for _ in range(2):
        post_top_up(client, 1_000, build_card_source(provider, cards.DECLINED))
    clock.advance(minutes=minutes_later)

    response = post_top_up(client, 1_000, build_card_source(provider))

    assert response.status_code == expected_status_code


def test_transactions_are_paged_newest_first(client, customer, provider, clock):
    for amount_halalas in (1_000, 2_000, 3_000):
        fund_wallet(provider, customer, amount_halalas)
        clock.advance(seconds=1)

    first_page = client.get("/wallet/transactions?limit=2").json
    second_page = client.get(f"/wallet/transactions?cursor={first_page['nextCursor']}").json

    entries = first_page["items"] + second_page["items"]
    assert [entry["amountHalalas"] for entry in entries] == [3_000, 2_000, 1_000]


def test_confirmation_reaches_the_socket(client, customer, provider, connect_socket):
    payment = start_unverified_top_up(client, provider)
    socket = connect_socket(create_token(customer))
    provider.finish_verification(payment["id"])

    deliver_webhooks(provider)

    [entry] = client.get("/wallet/transactions").json["items"]
    assert socket.receive_event("wallet:updated") == {"transactionId": entry["id"]}


def test_unfinished_verifications_count_toward_the_failure_limit(client, provider, monkeypatch):
    monkeypatch.setattr("humula.payments.limits.MAX_FAILED_PAYMENT_COUNT", 2)
    for _ in range(2):
        start_unverified_top_up(client, provider)

    assert post_top_up(client, 1_000, build_card_source(provider)).status_code == 429


def test_verification_that_the_provider_lost_fails_the_top_up(client, provider, clock):
    start_unverified_top_up(client, provider)
    provider.ledger.payments.clear()
    clock.advance(minutes=10)

    settle_open_payments()

    assert read_wallet(client) == (0, ["failed"])


def test_top_up_that_succeeds_after_being_given_up_is_credited(client, provider, clock):
    provider.add_fault("create", "drop_reply")
    post_top_up(client, 10_000, build_card_source(provider))
    _, late_payment = provider.ledger.payments.popitem()
    clock.advance(minutes=10)
    settle_open_payments()
    provider.ledger.payments[late_payment.id] = late_payment

    deliver_webhooks(provider)

    assert read_wallet(client) == (10_000, ["succeeded"])
