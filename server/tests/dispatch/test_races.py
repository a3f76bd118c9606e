"""Each race runs twice: without its lock to show that it exists, then with it."""

from contextlib import suppress
from functools import partial
from threading import Barrier, BrokenBarrierError

import pytest
from sqlalchemy.exc import IntegrityError

from humula.core.database import db
from humula.core.errors import ApiError
from humula.dispatch import assignment, progress
from humula.orders.models import Order
from humula.orders.status import OrderStatus
from tests.support.concurrency import run_concurrently
from tests.support.drivers import create_driver_order, create_searching_order
from tests.support.factories import create_customer, create_driver

# Behind a lock the second caller never arrives, so the first goes on after this timeout.
LOCKED_TIMEOUT_SECONDS = 0.2
UNLOCKED_TIMEOUT_SECONDS = 10


@pytest.fixture
def synchronize_at(monkeypatch):
    """Holds the first caller of a function until a second one calls it too."""

    def patch_function(module, name, timeout_seconds):
        barrier, function = Barrier(2, timeout=timeout_seconds), getattr(module, name)

        def wait_and_call(*arguments):
            with suppress(BrokenBarrierError):
                barrier.wait()
            return function(*arguments)

        monkeypatch.setattr(module, name, wait_and_call)

    return patch_function


def remove_order_lock(monkeypatch):
    monkeypatch.setattr(assignment, "lock_order", lambda order_id: db.session.get(Order, order_id))


def run_race(function, *argument_lists):
    def get_outcome(arguments):
        try:
            function(*arguments)
        except ApiError as error:
            return error.code
        except IntegrityError:
            return "integrity_error"
        return "success"

    calls = [partial(get_outcome, arguments) for arguments in argument_lists]
    return sorted(run_concurrently(*calls))


def race_two_drivers():
    order = create_searching_order(create_customer())
    return run_race(assignment.accept_order, *((create_driver().id, order.id) for _ in range(2)))


def race_two_orders():
    driver, orders = create_driver(), [create_searching_order(create_customer()) for _ in range(2)]
    return run_race(assignment.accept_order, *((driver.id, order.id) for order in orders))


def race_two_wrong_codes():
    driver = create_driver()
    order = create_driver_order(
        create_customer(), driver, OrderStatus.IN_TRANSIT, delivery_code="7391"
    )
    arguments = (driver.id, order.id, OrderStatus.DELIVERED, "0000")
    run_race(progress.advance_order, arguments, arguments)
    return order.delivery_code_attempt_count


def test_without_the_order_lock_two_drivers_both_win(monkeypatch, synchronize_at):
    remove_order_lock(monkeypatch)
    synchronize_at(assignment, "change_status", UNLOCKED_TIMEOUT_SECONDS)

    assert race_two_drivers() == ["success", "success"]


def test_one_of_two_simultaneous_drivers_wins(synchronize_at):
    synchronize_at(assignment, "change_status", LOCKED_TIMEOUT_SECONDS)

    assert race_two_drivers() == ["offer_unavailable", "success"]


def test_without_the_driver_lock_a_second_order_reaches_the_index(monkeypatch, synchronize_at):
    monkeypatch.setattr(assignment, "lock_row", lambda model, key: db.session.get(model, key))
    synchronize_at(assignment, "change_status", UNLOCKED_TIMEOUT_SECONDS)

    assert race_two_orders() == ["integrity_error", "success"]


def test_driver_gets_one_of_two_simultaneous_orders(synchronize_at):
    synchronize_at(assignment, "change_status", LOCKED_TIMEOUT_SECONDS)

    assert race_two_orders() == ["driver_busy", "success"]


def test_without_the_order_lock_simultaneous_wrong_codes_count_once(monkeypatch, synchronize_at):
    remove_order_lock(monkeypatch)
    synchronize_at(progress, "compare_digest", UNLOCKED_TIMEOUT_SECONDS)

    assert race_two_wrong_codes() == 1


def test_simultaneous_wrong_codes_both_count(synchronize_at):
    synchronize_at(progress, "compare_digest", LOCKED_TIMEOUT_SECONDS)

    assert race_two_wrong_codes() == 2
