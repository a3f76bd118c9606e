import pytest

from humula.core.database import db
from humula.payments.settlement import settle_open_payments
from humula.wallet.service import debit_wallet, get_balance, has_pending_refund, refund_to_wallet
from tests.support.commands import run_command
from tests.support.factories import create_order
from tests.support.payments import deliver_webhooks, fund_wallet


@pytest.fixture
def add_top_ups(provider, customer, clock):
    def add_amounts(*amounts):
        for amount_halalas in amounts:
            fund_wallet(provider, customer, amount_halalas)
            clock.advance(seconds=1)

    return add_amounts


@pytest.fixture
def run_settle_command(customer):
    def run_settle_command(amount_halalas, reference="transfer-1"):
        options = ["--halalas", amount_halalas, "--reference", reference]
        return run_command("wallet", "settle", customer.id, *options)

    return run_settle_command


def spend_balance(customer, amount_halalas):
    order = create_order(customer)
    debit_wallet(customer.id, amount_halalas, order.id)
    db.session.commit()
    return order


def list_provider_refunds(provider):
    """Return the refunded amount of each payment, oldest first."""
    return [payment.refunded_halalas for payment in provider.ledger.payments.values()]


def test_balance_is_refunded_to_the_newest_top_ups(client, customer, provider, add_top_ups):
    add_top_ups(10_000, 10_000, 5_000)
    spend_balance(customer, 13_225)

    response = client.post("/wallet/refund")

    assert response.json == {"refundedHalalas": 11_775, "pendingHalalas": 0, "balanceHalalas": 0}
    assert list_provider_refunds(provider) == [0, 6_775, 5_000]


def test_refunds_are_split_so_that_none_is_below_the_provider_minimum(
    client, customer, provider, add_top_ups
):
    add_top_ups(10_000, 5_000)
    spend_balance(customer, 9_950)

    client.post("/wallet/refund")

    assert list_provider_refunds(provider) == [100, 4_950]


def test_balance_below_the_provider_minimum_stays(client, customer, add_top_ups):
    add_top_ups(10_000)
    spend_balance(customer, 9_901)

    response = client.post("/wallet/refund")

    assert response.json == {"refundedHalalas": 0, "pendingHalalas": 0, "balanceHalalas": 99}


def test_top_up_is_refunded_only_once(client, customer, provider, add_top_ups):
    add_top_ups(20_000)
    order = spend_balance(customer, 13_225)
    client.post("/wallet/refund")
    refund_to_wallet(customer.id, 13_225, order.id)
    db.session.commit()

    response = client.post("/wallet/refund")

    assert (response.json["balanceHalalas"], list_provider_refunds(provider)) == (13_225, [6_775])


def test_refused_refund_returns_to_the_balance(client, provider, add_top_ups):
    add_top_ups(10_000)
    provider.add_fault("refund", "refuse")

    response = client.post("/wallet/refund")

    assert response.json == {"refundedHalalas": 0, "pendingHalalas": 0, "balanceHalalas": 10_000}


@pytest.mark.parametrize("fault", ["fail", "drop_reply"])
def test_interrupted_refund_is_finished_later(client, customer, provider, add_top_ups, fault):
    add_top_ups(10_000)
    provider.add_fault("refund", fault)
    response = client.post("/wallet/refund")

    settle_open_payments()

    assert response.json["pendingHalalas"] == 10_000
    assert (get_balance(customer.id), has_pending_refund(customer.id)) == (0, False)
    assert list_provider_refunds(provider) == [10_000]


def test_success_webhook_after_the_refund_started_returns_money_once(
    client, customer, provider, add_top_ups
):
    add_top_ups(10_000)
    provider.add_fault("refund", "fail")
    client.post("/wallet/refund")

    deliver_webhooks(provider)
    deliver_webhooks(provider)

    assert (get_balance(customer.id), list_provider_refunds(provider)) == (0, [10_000])


def test_order_refund_may_exceed_the_cap(customer, add_top_ups):
    add_top_ups(200_000)
    order = spend_balance(customer, 100_000)
    add_top_ups(200_000, 200_000)

    refund_to_wallet(customer.id, 100_000, order.id)

    assert get_balance(customer.id) == 600_000


def test_order_payment_names_its_vehicle(client, customer, add_top_ups):
    add_top_ups(20_000)
    spend_balance(customer, 13_225)

    entries = client.get("/wallet/transactions").json["items"]

    assert [entry["vehicleCode"] for entry in entries] == ["van", None]


def test_settle_command_debits_the_payout(customer, add_top_ups, run_settle_command):
    add_top_ups(10_000)

    result = run_settle_command(9_950)

    assert result.output == "Debited 99.50 SAR. The balance is 0.50 SAR.\n"


def test_settle_command_refuses_more_than_the_balance(customer, add_top_ups, run_settle_command):
    add_top_ups(10_000)

    result = run_settle_command(10_001)

    assert (result.exit_code, get_balance(customer.id)) == (1, 10_000)


def test_settle_command_refuses_a_repeated_reference(customer, add_top_ups, run_settle_command):
    add_top_ups(10_000)
    run_settle_command(1_000)

    result = run_settle_command(1_000)

    assert (result.exit_code, get_balance(customer.id)) == (1, 9_000)
