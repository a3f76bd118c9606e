import pytest

from humula.orders.tasks import abandon_unpaid_orders
from humula.payments.settlement import settle_open_payments
from test.fake_payments import cards
from tests.support.orders import (
    book_by_card,
    create_pending_order,
    list_holds,
    post_authorization,
    post_order,
    read_order,
    read_statuses,
)
from tests.support.payments import (
    build_apple_pay_source,
    build_card_source,
    deliver_webhooks,
    post_top_up,
)


@pytest.fixture
def order_id(client):
    return create_pending_order(client)


@pytest.fixture
def unverified_payment_id(client, provider, order_id):
    source = build_card_source(provider, cards.THREE_D_SECURE)
    return post_authorization(client, order_id, source).json["payment"]["id"]


def test_approved_card_is_held_and_starts_the_search(client, provider, order_id):
    order = post_authorization(client, order_id, build_card_source(provider)).json["order"]

    assert (order["status"], order["paymentStatus"]) == ("searching", "held")
    assert list_holds(provider) == [("authorized", 0)]


def test_order_names_the_saved_card_that_paid(client, provider, order_id):
    post_top_up(client, 1_000, build_card_source(provider, cards.APPROVED_MADA, save=True))
    [card] = client.get("/cards").json["items"]

    result = post_authorization(client, order_id, {"type": "saved_card", "cardId": card["id"]}).json

    assert (result["order"]["cardBrand"], result["order"]["cardLast4"]) == ("mada", "0007")


def test_order_takes_the_method_of_its_hold(client, provider, order_id):
    order = post_authorization(client, order_id, build_apple_pay_source()).json["order"]

    assert order["paymentMethod"] == "applepay"


def test_decline_has_the_provider_message_and_starts_no_search(client, provider, order_id):
    source = build_card_source(provider, cards.INSUFFICIENT_FUNDS)

    result = post_authorization(client, order_id, source).json

    assert result["payment"]["failureMessage"] == "The card has insufficient funds."
    assert result["order"]["status"] == "pending_payment"


def test_another_card_can_follow_a_decline(client, provider, order_id):
    post_authorization(client, order_id, build_card_source(provider, cards.DECLINED))

    post_authorization(client, order_id, build_card_source(provider))

    assert read_statuses(client, order_id) == ("searching", "held")


@pytest.mark.usefixtures("unverified_payment_id")
def test_search_waits_for_3d_secure(client, order_id):
    assert read_order(client, order_id)["status"] == "pending_payment"


def test_webhook_after_3d_secure_starts_the_search(
    client, provider, order_id, unverified_payment_id
):
    provider.finish_verification(unverified_payment_id)

    deliver_webhooks(provider)

    assert read_statuses(client, order_id) == ("searching", "held")


@pytest.mark.parametrize("fault", ["fail", "drop_reply"])
def test_retry_after_an_error_ends_in_one_order_and_one_hold(client, provider, fault):
    def confirm_order():
        order_id = post_order(client, key="attempt-1", paymentMethod="card").json["id"]
        return post_authorization(client, order_id, build_card_source(provider), key="attempt-1")

    provider.add_fault("create", fault)
    status_codes = [confirm_order().status_code, confirm_order().status_code]

    assert status_codes == [503, 200]
    assert len(client.get("/orders").json["items"]) == 1
    assert list_holds(provider) == [("authorized", 0)]


def test_hold_whose_reply_was_lost_starts_the_search_unasked(client, provider):
    provider.add_fault("create", "drop_reply")
    order_id = book_by_card(client, provider)

    settle_open_payments()

    assert read_statuses(client, order_id) == ("searching", "held")


def test_paid_order_takes_no_second_hold(client, provider, card_order_id):
    response = post_authorization(client, card_order_id, build_card_source(provider))

    assert (response.json["code"], list_holds(provider)) == ("payment_not_due", [("authorized", 0)])


def test_wallet_order_takes_no_hold(client, provider, wallet_order_id):
    response = post_authorization(client, wallet_order_id, build_card_source(provider))

    assert (response.json["code"], list_holds(provider)) == ("payment_not_due", [])


def test_late_hold_for_a_replaced_order_is_released(
    client, provider, order_id, unverified_payment_id
):
    book_by_card(client, provider)

    provider.finish_verification(unverified_payment_id)
    deliver_webhooks(provider)

    assert read_order(client, order_id)["status"] == "abandoned"
    assert list_holds(provider) == [("voided", 0), ("authorized", 0)]


def test_late_hold_of_a_replaced_attempt_leaves_the_order_held(
    client, provider, order_id, unverified_payment_id
):
    post_authorization(client, order_id, build_card_source(provider))

    provider.finish_verification(unverified_payment_id)
    deliver_webhooks(provider)

    assert read_statuses(client, order_id) == ("searching", "held")
    assert list_holds(provider) == [("voided", 0), ("authorized", 0)]


@pytest.mark.parametrize(("seconds", "status"), [(1_199, "pending_payment"), (1_200, "abandoned")])
def test_unpaid_order_is_abandoned_after_20_minutes(client, clock, order_id, seconds, status):
    clock.advance(seconds=seconds)

    abandon_unpaid_orders()

    assert read_order(client, order_id)["status"] == status


def test_late_hold_for_an_abandoned_order_is_released(provider, clock, unverified_payment_id):
    clock.advance(minutes=20)
    abandon_unpaid_orders()

    provider.finish_verification(unverified_payment_id)
    settle_open_payments()

    assert list_holds(provider) == [("voided", 0)]


def test_another_customers_order_cannot_be_paid_for(other_client, provider, order_id):
    response = post_authorization(other_client, order_id, build_card_source(provider))

    assert (response.status_code, list_holds(provider)) == (404, [])
