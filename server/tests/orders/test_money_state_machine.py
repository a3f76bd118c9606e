"""Random sequences of payments, orders and provider faults. Each must end with a clean audit."""

from functools import partial
from uuid import uuid4

from hypothesis import HealthCheck, Phase, seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import (
    RuleBasedStateMachine,
    initialize,
    precondition,
    rule,
    run_state_machine_as_test,
)

from humula.audit.service import find_differences
from humula.orders.status import OrderStatus
from humula.orders.tasks import abandon_unpaid_orders, expire_overdue_searches
from test.fake_payments import cards
from tests.support import orders
from tests.support.factories import create_customer
from tests.support.payments import (
    build_card_source,
    deliver_webhooks,
    post_top_up,
    post_webhook,
    run_settlement,
)
from tests.support.storage import reset_storage

CARD_NUMBERS = st.sampled_from(
    [cards.APPROVED_VISA, cards.THREE_D_SECURE, cards.CAPTURE_REFUSED, cards.DECLINED]
)
# None stands for the wallet.
CARD_NUMBERS_OR_WALLET = st.none() | CARD_NUMBERS
APPROVED_CARD_NUMBERS_OR_WALLET = st.sampled_from(
    [None, cards.APPROVED_VISA, cards.CAPTURE_REFUSED]
)
FAULTS = st.sampled_from([None, "drop_reply", "fail"])


class MoneyMachine(RuleBasedStateMachine):
    def __init__(self, app, clock, provider):
        super().__init__()
        reset_storage()
        provider.reset()
        self.clock, self.provider = clock, provider
        self.client = app.test_client().sign_in(create_customer())
        self.active_order = None
        self.last_request = None

    def get_active_status(self):
        return self.active_order and self.active_order["status"]

    def read_active_order(self):
        self.active_order = self.client.get("/orders/active").json["order"]

    def add_fault(self, fault, *operations):
        for operation in operations if fault else ():
            self.provider.add_fault(operation, fault)

    def send_request(self, request):
        self.last_request = request
        request()
        self.read_active_order()

    def pay_for_order(self, order_id, number, key):
        source = build_card_source(self.provider, number) if number else {"type": "wallet"}
        orders.post_authorization(self.client, order_id, source, key)

    def book_order(self, number, key):
        method = "card" if number else "wallet"
        response = orders.post_order(self.client, key, paymentMethod=method)
        if number and response.status_code == 201:
            self.pay_for_order(response.json["id"], number, key)

    def prepare_order(self, number, *, assign):
        """Try to have an order that can be cancelled or delivered, and tell whether there is one.

        Hypothesis turns rules off at random, so a rule cannot rely on others to come first.
        """
        if self.get_active_status() == "delivered":
            self.pay_another_way(number, fault=None)
        if self.active_order is None:
            self.confirm_order(number, fault=None)
        if assign and self.get_active_status() == "searching":
            orders.assign_driver(self.active_order["id"])
            self.clock.advance(minutes=5)
            self.read_active_order()
        return self.get_active_status() in ("searching", "assigned")

    @initialize(number=CARD_NUMBERS_OR_WALLET, fault=FAULTS)
    def start_with_an_order(self, number, fault):
        post_top_up(self.client, 40_000, build_card_source(self.provider))
        self.confirm_order(number, fault)

    @rule(amount_halalas=st.integers(1_000, 200_000), number=CARD_NUMBERS, fault=FAULTS)
    def top_up(self, amount_halalas, number, fault):
        self.add_fault(fault, "create")
        source = build_card_source(self.provider, number)
        self.send_request(partial(post_top_up, self.client, amount_halalas, source, str(uuid4())))

    @rule(number=CARD_NUMBERS_OR_WALLET, fault=FAULTS)
    def confirm_order(self, number, fault):
        self.add_fault(number and fault, "create")
        self.send_request(partial(self.book_order, number, str(uuid4())))

    @precondition(lambda machine: machine.last_request)
    @rule()
    def repeat_last_request(self):
        self.send_request(self.last_request)

    @rule(number=APPROVED_CARD_NUMBERS_OR_WALLET, is_withdrawn=st.booleans())
    def accept_order(self, number, is_withdrawn):
        if self.prepare_order(number, assign=True) and is_withdrawn:
            orders.advance_order(self.active_order["id"], OrderStatus.SEARCHING)
            self.read_active_order()

    @rule(number=APPROVED_CARD_NUMBERS_OR_WALLET, is_assigned=st.booleans())
    def cancel_order(self, number, is_assigned):
        if self.prepare_order(number, assign=is_assigned):
            order_id, terms = self.active_order["id"], self.active_order["cancellation"]
            self.send_request(
                partial(orders.post_cancellation, self.client, order_id, terms["feeHalalas"])
            )

    @rule(number=APPROVED_CARD_NUMBERS_OR_WALLET, fault=FAULTS)
    def deliver_order(self, number, fault):
        if self.prepare_order(number, assign=True):
            orders.deliver_assigned_order(self.active_order["id"])
            self.settle_payments(fault)

    @precondition(lambda machine: machine.get_active_status() == "delivered")
    @rule(number=CARD_NUMBERS_OR_WALLET, fault=FAULTS)
    def pay_another_way(self, number, fault):
        self.add_fault(number and fault, "create")
        order_id = self.active_order["id"]
        self.send_request(partial(self.pay_for_order, order_id, number, str(uuid4())))

    @rule(minutes=st.sampled_from([10, 20]))
    def apply_deadlines(self, minutes):
        self.clock.advance(minutes=minutes)
        expire_overdue_searches()
        abandon_unpaid_orders()
        self.read_active_order()

    @rule(fault=st.sampled_from([None, "drop_reply", "fail", "refuse"]))
    def refund_balance(self, fault):
        self.add_fault(fault, "refund")
        self.client.post("/wallet/refund")

    @rule(is_approved=st.booleans(), is_announced=st.booleans())
    def finish_verifications(self, is_approved, is_announced):
        for payment_id in self.provider.ledger.payments:
            self.provider.finish_verification(payment_id, approve=is_approved)
        if is_announced:
            deliver_webhooks(self.provider)
        self.read_active_order()

    @rule()
    def repeat_latest_webhooks(self):
        for payment_id in list(self.provider.ledger.payments)[-3:]:
            post_webhook(payment_id)
        self.read_active_order()

    @rule(fault=FAULTS)
    def settle_payments(self, fault):
        self.add_fault(fault, "capture", "void")
        run_settlement()
        self.read_active_order()

    def teardown(self):
        self.provider.faults.clear()
        self.provider.expire_verifications()
        self.apply_deadlines(minutes=20)
        run_settlement()

        assert find_differences() == []
        assert self.sum_provider_funds() == orders.read_balance(self.client) + self.sum_charges()

    def sum_provider_funds(self):
        """Return what the provider holds or has taken from the customer's cards."""
        return sum(
            row.amount_halalas
            if row.status == "authorized"
            else row.captured_halalas - row.refunded_halalas
            for row in self.provider.ledger.payments.values()
        )

    def sum_charges(self):
        """Return what the app tells the customer that their orders hold or have cost."""
        return sum(
            order["cancelFeeHalalas"] or order["totalHalalas"]
            for order in self.client.get("/orders?limit=100").json["items"]
            if order["paymentStatus"] in ("held", "captured")
        )


def test_every_sequence_ends_with_a_clean_audit(app, clock, provider):
    @seed(20_270_111)
    def create_machine():
        return MoneyMachine(app, clock, provider)

    run_state_machine_as_test(
        create_machine,
        settings=settings(
            max_examples=12,
            stateful_step_count=20,
            deadline=None,
            # Shrinking a failure would take minutes.
            phases=[Phase.generate],
            database=None,
            suppress_health_check=[HealthCheck.too_slow],
        ),
    )
