from uuid import uuid4

import pytest

from humula.orders.status import OrderStatus
from tests.support.commands import run_command
from tests.support.orders import (
    advance_order,
    assign_driver,
    create_unpaid_order,
    deliver_searching_order,
    post_order,
    read_balance,
    read_statuses,
)
from tests.support.payments import run_settlement


def test_cancel_after_arrival_refunds_in_full(client, clock, wallet_order_id):
    assign_driver(wallet_order_id)
    clock.advance(minutes=30)
    advance_order(wallet_order_id, OrderStatus.ARRIVED_PICKUP, OrderStatus.LOADING)

    result = run_command("orders", "cancel", wallet_order_id, "--reason", "The vehicle broke down")

    assert "Refund: 132.25 SAR" in result.output
    assert read_balance(client) == 20_000


def test_cancel_of_a_completed_order_is_refused(wallet_order_id):
    deliver_searching_order(wallet_order_id)

    result = run_command("orders", "cancel", wallet_order_id, "--reason", "A mistake")

    assert result.exit_code == 1
    assert result.output == "Error: The order's status does not allow this.\n"


def test_unknown_order_is_reported():
    assert (
        run_command("orders", "write-off", str(uuid4())).output
        == "Error: We could not find that.\n"
    )


def test_write_off_lets_the_customer_book_again(client, provider):
    order_id = create_unpaid_order(client, provider)

    run_command("orders", "write-off", order_id)

    assert read_statuses(client, order_id) == ("completed", "failed")
    assert post_order(client, paymentMethod="card").status_code == 201


def test_write_off_is_refused_while_the_capture_is_open(client, card_order_id):
    deliver_searching_order(card_order_id)

    result = run_command("orders", "write-off", card_order_id)

    assert (result.exit_code, read_statuses(client, card_order_id)) == (1, ("delivered", "held"))


def test_write_off_ends_an_order_whose_capture_is_overdue(client, provider, clock, card_order_id):
    deliver_searching_order(card_order_id)
    provider.ledger.payments.clear()
    clock.advance(minutes=31)
    run_settlement()

    run_command("orders", "write-off", card_order_id)

    assert read_statuses(client, card_order_id) == ("completed", "held")


def test_capture_after_a_write_off_still_pays_the_order(client, clock, card_order_id):
    deliver_searching_order(card_order_id)
    clock.advance(minutes=31)
    run_command("orders", "write-off", card_order_id)

    run_settlement()

    assert read_statuses(client, card_order_id) == ("completed", "captured")


@pytest.mark.parametrize(("minutes", "is_listed"), [(119, False), (120, True)])
def test_stalled_time_counts_from_the_last_status_change(
    clock, wallet_order_id, minutes, is_listed
):
    assign_driver(wallet_order_id)
    clock.advance(minutes=30)
    advance_order(wallet_order_id, OrderStatus.ARRIVED_PICKUP)
    clock.advance(minutes=minutes)

    assert (wallet_order_id in run_command("orders", "list-stalled").output) is is_listed
