"""The fake payment provider on loopback, and helpers that pay through it.

Its webhooks are held until `deliver_webhooks`. No Celery worker runs in these tests, so a test
calls `run_settlement` in place of the queued jobs.
"""

from uuid import uuid4

import pytest
from flask import current_app

from dev.stack.serving import serve_in_thread
from humula.core.database import db, lock_row
from humula.core.settings import get_settings, load_settings
from humula.customers.models import Customer
from humula.payments.schemas import NewCardSource
from humula.payments.service import create_payment, submit_payment
from humula.payments.settlement import settle_open_payments
from humula.wallet.schemas import TopUpRequest
from humula.wallet.top_ups import top_up_wallet
from test.fake_payments import cards
from test.fake_payments.app import create_fake_app
from test.fake_payments.ledger import APPLE_PAY_PREFIX
from test.fake_payments.provider import FakeProvider
from test.fake_payments.webhooks import WebhookSender, build_webhook


@pytest.fixture(scope="session")
def running_provider(stack):
    settings = load_settings()
    webhooks = WebhookSender(
        f"{settings.public_url}/webhooks/payments",
        settings.payment_webhook_secret.get_secret_value(),
        hold=True,
    )
    secret_key = settings.payment_gateway_secret_key.get_secret_value()
    provider = FakeProvider(settings.payment_gateway_url, secret_key, webhooks)
    with serve_in_thread(create_fake_app(provider), "127.0.0.1", stack.ports.payments):
        yield provider


@pytest.fixture
def provider(running_provider):
    """The `FakeProvider`, without payments or faults."""
    running_provider.reset()
    return running_provider


def build_card_source(provider, number=cards.APPROVED_VISA, *, save=False):
    """Return the JSON `source` of a newly tokenized card."""
    return {"type": "new_card", "token": provider.ledger.create_token(number), "save": save}


def build_apple_pay_source(number=cards.APPROVED_MADA):
    return {"type": "apple_pay", "paymentData": APPLE_PAY_PREFIX + number}


def build_idempotency_headers(key=None):
    return {"Idempotency-Key": key or str(uuid4())}


def post_top_up(client, amount_halalas, source, key=None):
    body = {"amountHalalas": amount_halalas, "source": source}
    return client.post("/wallet/topup", json=body, headers=build_idempotency_headers(key))


def fund_wallet(provider, customer, amount_halalas):
    """Top up with an approved card, and return the payment."""
    body = TopUpRequest(amount_halalas=amount_halalas, source=build_card_source(provider))
    payment, _ = top_up_wallet(customer.id, str(uuid4()), body.amount_halalas, body.source)
    return payment


def post_webhook(payment_id):
    secret = get_settings().payment_webhook_secret.get_secret_value()
    body, headers = build_webhook(str(payment_id), secret)
    return current_app.test_client().post("/webhooks/payments", data=body, headers=headers)


def deliver_webhooks(provider):
    for payment_id in provider.webhooks.take_held_payment_ids():
        post_webhook(payment_id)


def start_order_payment(provider, order, number=cards.APPROVED_VISA):
    """Submit a payment of the order's total, without the checks of the orders package."""
    source = NewCardSource.model_validate(build_card_source(provider, number))
    lock_row(Customer, order.customer_id)
    payment = create_payment(order.customer_id, str(uuid4()), order.total_halalas, source, order.id)
    submit_payment(payment, source)
    return payment


def get_provider_payment(provider, payment):
    return provider.ledger.payments[str(payment.id)]


def read_wallet(client):
    """Return the balance and the status of each transaction, newest first."""
    entries = client.get("/wallet/transactions").json["items"]
    return client.get("/wallet").json["balanceHalalas"], [entry["status"] for entry in entries]


def run_settlement():
    """Commit, and run the periodic task, which has a session of its own."""
    db.session.commit()
    settle_open_payments()
    db.session.expire_all()
