import pytest

from tests.support.orders import book_by_card, post_order
from tests.support.payments import fund_wallet


@pytest.fixture
def funded_client(client, customer, provider):
    """A client whose wallet holds 200 SAR."""
    fund_wallet(provider, customer, 20_000)
    return client


@pytest.fixture
def wallet_order_id(funded_client):
    return post_order(funded_client).json["id"]


@pytest.fixture
def card_order_id(client, provider):
    return book_by_card(client, provider)
