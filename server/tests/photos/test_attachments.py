from uuid import uuid4

import pytest

from humula.core.database import db
from humula.core.errors import NotFoundError
from humula.orders.status import OrderStatus
from humula.photos.erasure import erase_customer_data
from humula.photos.errors import PhotoUnavailableError
from humula.photos.service import attach_photos, detach_photos, get_item_photo, list_photo_ids
from humula.photos.storage import build_photo_path
from humula.photos.tasks import delete_unused_photos
from tests.support.factories import create_customer, create_order
from tests.support.photos import create_photo


@pytest.fixture
def order(customer):
    return create_order(customer)


@pytest.fixture
def photo_id(customer):
    return create_photo(customer).id


def attach_and_commit(order, photo_ids, report_id=None):
    attach_photos(order.customer_id, photo_ids, order.id, report_id)
    db.session.commit()


def test_photos_keep_their_order(customer, order):
    photo_ids = [create_photo(customer).id for _ in range(3)][::-1]

    attach_and_commit(order, photo_ids)

    assert list_photo_ids(order.id) == photo_ids


def test_repeated_id_is_attached_once(order, photo_id):
    attach_and_commit(order, [photo_id, photo_id])

    assert list_photo_ids(order.id) == [photo_id]


def test_retried_booking_shares_the_photo_with_the_expired_order(customer, order, photo_id):
    expired_order = create_order(customer, status=OrderStatus.EXPIRED)
    attach_and_commit(expired_order, [photo_id])

    attach_and_commit(order, [photo_id])

    assert list_photo_ids(expired_order.id) == list_photo_ids(order.id) == [photo_id]


def test_another_customers_photo_cannot_be_attached(order):
    with pytest.raises(PhotoUnavailableError):
        attach_and_commit(order, [create_photo(create_customer()).id])


def test_another_customers_photo_is_not_found(client):
    assert client.get(f"/photos/{create_photo(create_customer()).id}").status_code == 404


def test_photo_needs_a_token(anonymous_client, photo_id):
    assert anonymous_client.get(f"/photos/{photo_id}").status_code == 401


def test_shared_caches_may_not_store_a_photo(client, photo_id):
    assert client.get(f"/photos/{photo_id}").cache_control.private


def test_report_photo_is_not_an_item_photo(order, photo_id):
    attach_and_commit(order, [photo_id], report_id=uuid4())

    with pytest.raises(NotFoundError):
        get_item_photo(order.id, photo_id)


@pytest.mark.parametrize(("age_days", "expected_to_exist"), [(7, True), (8, False)])
def test_unused_upload_is_deleted_after_seven_days(clock, photo_id, age_days, expected_to_exist):
    clock.advance(days=age_days)

    delete_unused_photos()

    assert build_photo_path(photo_id).exists() is expected_to_exist


def test_attached_photo_is_kept(clock, order, photo_id):
    attach_and_commit(order, [photo_id])
    clock.advance(days=8)

    delete_unused_photos()

    assert build_photo_path(photo_id).exists()


def test_detached_photo_is_deleted_as_unused(clock, order, photo_id):
    attach_and_commit(order, [photo_id])
    detach_photos(order.id)
    db.session.commit()
    clock.advance(days=8)

    delete_unused_photos()

    assert not build_photo_path(photo_id).exists()


def test_erasure_deletes_attached_photos_and_their_files(customer, order, photo_id):
    attach_and_commit(order, [photo_id])

    erase_customer_data(customer.id)
    db.session.commit()

    assert (list_photo_ids(order.id), build_photo_path(photo_id).exists()) == ([], False)
