from uuid import UUID, uuid4

import pytest
from sqlalchemy import update

from humula.audit.service import find_differences
from humula.core.database import db
from humula.customers.models import Customer
from humula.invoices.models import InvoiceCounter
from humula.orders.delivery import write_off_order
from humula.orders.models import Order
from humula.payments.gateway import GatewaySource, GatewaySourceType, get_gateway
from humula.payments.models import Payment
from humula.wallet.models import Wallet, WalletTransaction
from test.fake_payments import cards
from tests.support.commands import run_command
from tests.support.orders import (
    assign_driver,
    book_by_card,
    create_unpaid_order,
    deliver_searching_order,
    post_cancellation,
    post_order,
)
from tests.support.payments import (
    build_card_source,
    fund_wallet,
    get_provider_payment,
    post_top_up,
    run_settlement,
)


@pytest.fixture
def top_up(provider, customer):
    return fund_wallet(provider, customer, 20_000)


@pytest.fixture(params=["wallet", "card"])
def order_id(request, client, provider, top_up):
    if request.param == "wallet":
        return post_order(client).json["id"]
    return book_by_card(client, provider)


@pytest.fixture
def completed_order_id(client, top_up):
    order_id = post_order(client).json["id"]
    deliver_searching_order(order_id)
    return order_id


def corrupt_rows(model, **values):
    db.session.execute(update(model).values(**values))
    db.session.commit()


def create_provider_only_payment(provider, *, capture):
    token = provider.ledger.create_token(cards.APPROVED_VISA)
    source = GatewaySource(GatewaySourceType.CARD_TOKEN, token)
    return get_gateway().create_payment(uuid4(), 5_000, source, capture=capture)


def test_running_order_is_clean(order_id):
    assert find_differences() == []


def test_completed_order_is_clean(order_id):
    deliver_searching_order(order_id)
    run_settlement()

    assert find_differences() == []


def test_capture_in_progress_is_clean(order_id):
    deliver_searching_order(order_id)

    assert find_differences() == []


def test_cancellation_with_a_fee_is_clean(client, order_id, clock):
    assign_driver(order_id)
    clock.advance(minutes=5)
    post_cancellation(client, order_id, fee_halalas=1_500)
    run_settlement()

    assert find_differences() == []


def test_written_off_order_is_clean(client, provider):
    write_off_order(UUID(create_unpaid_order(client, provider)))

    assert find_differences() == []


@pytest.mark.parametrize("fault", ["delay", "refuse", "fail"])
def test_balance_refund_is_clean(client, provider, top_up, fault):
    provider.add_fault("refund", fault)
    client.post("/wallet/refund")

    assert find_differences() == []


def test_balance_that_differs_from_its_transactions_is_reported(customer, top_up):
    corrupt_rows(Wallet, balance_halalas=20_001)

    assert find_differences() == [
        f"Customer {customer.id}: the balance is 20001 halalas, and the transactions sum to 20000"
    ]


def test_balance_of_a_deleted_account_is_reported(customer, top_up):
    corrupt_rows(Customer, auth_user_id=None)

    assert find_differences() == [f"Customer {customer.id} is deleted and is owed 20000 halalas"]


def test_credit_that_differs_from_its_charge_is_reported(top_up):
    corrupt_rows(Wallet, balance_halalas=30_000)
    corrupt_rows(WalletTransaction, amount_halalas=30_000)

    assert find_differences() == [
        f"Payment {top_up.id}: the card paid 20000 halalas, and the wallet received 30000"
    ]


def test_pending_transaction_of_a_failed_payment_is_reported(client, provider):
    post_top_up(client, 10_000, build_card_source(provider, cards.DECLINED))
    corrupt_rows(WalletTransaction, status="pending")

    [difference] = find_differences()
    assert difference.endswith("is pending, and its payment is failed")


def test_order_marked_refunded_without_a_refund_is_reported(order_id):
    corrupt_rows(Order, status="cancelled", payment_status="refunded")

    assert find_differences()[0] == (
        f"Order {order_id} (cancelled, payment refunded):"
        " expected 0 halalas held or charged, found 13225"
    )


def test_ended_order_that_keeps_its_hold_is_reported(order_id):
    corrupt_rows(Order, status="expired")

    [difference] = find_differences()
    assert order_id in difference


def test_completed_order_without_an_invoice_is_reported(client, top_up):
    order_id = post_order(client).json["id"]
    corrupt_rows(Order, status="completed", payment_status="captured")

    assert find_differences() == [f"Order {order_id} is completed and has no invoice"]


def test_invoice_with_other_amounts_is_reported(completed_order_id):
    corrupt_rows(Order, base_fare_halalas=5_001, quoted_halalas=11_501, vat_halalas=1_724)

    assert find_differences() == [
        f"Invoice 1 and order {completed_order_id} have different amounts"
    ]


def test_gap_in_invoice_numbers_is_reported(completed_order_id):
    corrupt_rows(InvoiceCounter, last_number=2)

    assert find_differences() == [
        "Invoice numbers have a gap: count 1, highest number 1, counter 2"
    ]


def test_overdue_settlement_is_reported(client, provider, clock):
    post_cancellation(client, book_by_card(client, provider))
    clock.advance(minutes=31)

    [difference] = find_differences()
    assert "is unsettled since" in difference


def test_refund_made_only_at_the_provider_is_reported(provider, top_up):
    get_provider_payment(provider, top_up).refunded_halalas = 500

    [difference] = find_differences()
    assert difference.endswith("the provider captured (amount 20000, captured 20000, refunded 500)")


def test_payment_unknown_to_the_provider_is_reported(provider, top_up):
    provider.ledger.payments.clear()

    [difference] = find_differences()
    assert difference.startswith(f"Payment {top_up.id} is captured")


@pytest.mark.parametrize("capture", [True, False], ids=["charge", "hold"])
def test_payment_known_only_to_the_provider_is_reported(provider, capture):
    payment = create_provider_only_payment(provider, capture=capture)

    [difference] = find_differences()
    assert difference.startswith(f"Payment {payment.id} is not in the database")


def test_payment_known_only_to_the_provider_is_clean_once_refunded(provider):
    payment = create_provider_only_payment(provider, capture=True)
    get_gateway().refund_payment(payment.id, payment.amount_halalas)

    assert find_differences() == []


def test_audit_changes_nothing(client, provider):
    source = build_card_source(provider, cards.THREE_D_SECURE)
    payment_id = post_top_up(client, 10_000, source).json["payment"]["id"]
    provider.finish_verification(payment_id)

    find_differences()

    assert db.session.get_one(Payment, payment_id).status == "requires_action"


def test_command_succeeds_without_differences(top_up):
    result = run_command("payments", "audit")

    assert (result.exit_code, result.output) == (0, "No differences.\n")


def test_command_fails_on_a_difference(top_up):
    corrupt_rows(Wallet, balance_halalas=0)

    assert run_command("payments", "audit").exit_code == 1


def test_command_fails_if_the_provider_cannot_be_checked(provider, top_up):
    provider.add_fault("fetch", "fail")

    result = run_command("payments", "audit")

    assert (result.exit_code, "unavailable" in result.output) == (1, True)


def test_days_option_skips_older_payments(provider, top_up, clock):
    clock.advance(days=2)

    run_command("payments", "audit", "--days", "1")

    assert provider.request_counts["fetch"] == 0
