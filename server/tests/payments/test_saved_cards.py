import logging

import pytest
from sqlalchemy import select

from humula.core.database import db
from humula.payments.cards import purge_deleted_cards
from humula.payments.erasure import erase_customer_data
from humula.payments.models import SavedCard
from humula.payments.settlement import settle_open_payments
from test.fake_payments import cards
from tests.support.payments import build_card_source, deliver_webhooks, post_top_up


def top_up_and_save(client, provider, number=cards.APPROVED_MADA):
    return post_top_up(client, 10_000, build_card_source(provider, number, save=True))


def list_cards(client):
    return client.get("/cards").json["items"]


@pytest.fixture
def card_id(client, provider):
    top_up_and_save(client, provider)
    return list_cards(client)[0]["id"]


def test_saved_card_is_listed_by_brand_and_last_digits(client, card_id):
    assert list_cards(client) == [{"id": card_id, "brand": "mada", "last4": "0007"}]


def test_card_is_not_saved_unasked(client, provider):
    post_top_up(client, 10_000, build_card_source(provider))

    assert list_cards(client) == []


def test_declined_card_is_not_saved(client, provider):
    top_up_and_save(client, provider, cards.DECLINED)

    assert list_cards(client) == []


def test_card_saved_twice_is_kept_once(client, provider, card_id):
    top_up_and_save(client, provider)

    purge_deleted_cards()

    assert (len(list_cards(client)), len(provider.ledger.saved_cards)) == (1, 1)


def test_saved_card_pays(client, card_id):
    response = post_top_up(client, 5_000, {"type": "saved_card", "cardId": card_id})

    assert response.json["payment"]["status"] == "captured"


def test_another_customer_cannot_pay_with_the_card(other_client, card_id):
    response = post_top_up(other_client, 5_000, {"type": "saved_card", "cardId": card_id})

    assert (response.status_code, response.json["code"]) == (422, "card_unavailable")


def test_another_customer_cannot_delete_the_card(other_client, card_id):
    assert other_client.delete(f"/cards/{card_id}").status_code == 404


def test_deleted_card_cannot_pay_even_before_the_provider_knows(client, card_id):
    client.delete(f"/cards/{card_id}")

    response = post_top_up(client, 5_000, {"type": "saved_card", "cardId": card_id})

    assert response.json["code"] == "card_unavailable"


def test_late_webhook_does_not_restore_a_deleted_card(client, provider, card_id):
    client.delete(f"/cards/{card_id}")

    deliver_webhooks(provider)

    assert list_cards(client) == []


def test_deletion_reaches_the_provider_after_an_outage(client, provider, card_id):
    client.delete(f"/cards/{card_id}")
    provider.add_fault("delete_card", "fail")
    purge_deleted_cards()

    purge_deleted_cards()

    assert (provider.ledger.saved_cards, db.session.scalar(select(SavedCard))) == ({}, None)


def test_erasure_deletes_cards_at_the_provider(customer, provider, card_id):
    erase_customer_data(customer.id)
    db.session.commit()

    purge_deleted_cards()

    assert provider.ledger.saved_cards == {}


def test_no_card_number_or_token_appears_in_replies_or_logs(client, provider, caplog):
    caplog.set_level(logging.DEBUG)
    source = build_card_source(provider, cards.APPROVED_MADA, save=True)
    provider.add_fault("create", "drop_reply")
    responses = [post_top_up(client, 10_000, source, key="attempt-1") for _ in range(2)]
    [saved_token] = provider.ledger.saved_cards
    card_id = list_cards(client)[0]["id"]
    provider.add_fault("delete_card", "fail")

    responses += [
        post_top_up(client, 5_000, {"type": "saved_card", "cardId": card_id}),
        post_top_up(client, 5_000, {**source, "save": "invalid"}),
        client.get(f"/payments/{responses[1].json['payment']['id']}"),
        client.get("/wallet/transactions"),
        client.get("/cards"),
        client.delete(f"/cards/{card_id}"),
    ]
    deliver_webhooks(provider)
    settle_open_payments()
    purge_deleted_cards()

    output = caplog.text + "".join(response.text for response in responses)
    secrets = [cards.APPROVED_MADA, source["token"], saved_token]
    assert "has no answer from the provider" in output
    assert [secret for secret in secrets if secret in output] == []


def test_refused_deletion_does_not_block_other_cards(client, provider, card_id):
    top_up_and_save(client, provider, cards.APPROVED_VISA)
    for card in list_cards(client):
        client.delete(f"/cards/{card['id']}")
    provider.add_fault("delete_card", "refuse")

    purge_deleted_cards()

    assert len(provider.ledger.saved_cards) == 1
