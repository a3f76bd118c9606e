import pytest
from sqlalchemy import func, select

from humula.core.database import db
from humula.orders.status import OrderStatus
from humula.ratings.models import Rating
from tests.support.concurrency import run_concurrently
from tests.support.factories import create_order


@pytest.fixture
def order(customer, driver):
    return create_order(customer, status=OrderStatus.COMPLETED, driver_id=driver.id)


def rate_order(client, order_id, stars, review=None):
    return client.put(f"/orders/{order_id}/rating", json={"stars": stars, "review": review})


def count_ratings():
    return db.session.scalar(select(func.count()).select_from(Rating))


def test_rating_appears_on_the_order(client, order):
    rate_order(client, order.id, 4, " شغل ممتاز ")

    rating = client.get(f"/orders/{order.id}").json["rating"]
    assert (rating["stars"], rating["review"]) == (4, "شغل ممتاز")


def test_second_rating_edits_the_first(client, order):
    rate_order(client, order.id, 4)

    response = rate_order(client, order.id, 2)

    assert (response.json["rating"]["stars"], count_ratings()) == (2, 1)


def test_concurrent_ratings_make_one_record(client, order):
    order_id = order.id

    responses = run_concurrently(*[lambda: rate_order(client, order_id, 5)] * 4)

    assert ({response.status_code for response in responses}, count_ratings()) == ({200}, 1)


def test_rating_is_editable_for_7_days(client, order, clock):
    rate_order(client, order.id, 4)
    clock.advance(days=7)

    assert rate_order(client, order.id, 5).status_code == 200


def test_an_edit_does_not_extend_the_7_days(client, order, clock):
    rate_order(client, order.id, 4)
    clock.advance(days=6)
    rate_order(client, order.id, 3)
    clock.advance(days=1, seconds=1)

    assert rate_order(client, order.id, 5).json["code"] == "rating_locked"


def test_order_that_is_not_completed_cannot_be_rated(client, customer, driver):
    order = create_order(customer, status=OrderStatus.DELIVERED, driver_id=driver.id)

    assert rate_order(client, order.id, 5).json["code"] == "rating_not_allowed"


def test_another_customers_order_cannot_be_rated(other_client, order):
    assert rate_order(other_client, order.id, 1).status_code == 404


@pytest.mark.parametrize(("stars", "review_length"), [(0, 0), (6, 0), (None, 0), (5, 501)])
def test_rating_outside_the_limits_is_refused(client, order, stars, review_length):
    assert rate_order(client, order.id, stars, "a" * review_length).status_code == 422


def test_driver_average_covers_all_their_ratings(client, customer, driver, order):
    second_order = create_order(customer, status=OrderStatus.COMPLETED, driver_id=driver.id)

    rate_order(client, order.id, 5)
    rate_order(client, second_order.id, 2)

    assert driver.rating_avg == 3.5


def test_recorded_prompt_is_listed(client, order):
    client.put(f"/orders/{order.id}/rating-prompt")

    assert client.get("/orders").json["items"][0]["ratingPrompted"] is True
