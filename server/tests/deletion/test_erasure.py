"""Fills every feature with one customer's details, deletes the account, and searches for them."""

from pathlib import Path
from unittest import mock
from uuid import uuid4

import pytest
from sqlalchemy import text

import humula
from humula.auth.models import AuthUser
from humula.auth.tasks import revoke_apple_grants
from humula.chat.errors import ChatClosedError
from humula.core.clock import get_current_time
from humula.core.database import Base, db
from humula.core.errors import InvalidTokenError
from humula.core.settings import get_settings
from humula.deletion.service import ERASURE_MODULES
from humula.invoices.models import Invoice
from humula.orders.delivery import deliver_order
from humula.orders.locking import lock_order
from humula.orders.status import OrderStatus
from humula.payments.cards import purge_deleted_cards
from humula.photos.service import attach_photos
from humula.photos.storage import build_photo_path
from humula.places.saved_places import save_place
from humula.places.schemas import SavedPlaceRequest
from tests.support.chat import send_as_customer, send_as_driver
from tests.support.drivers import send_position
from tests.support.factories import create_driver, create_order
from tests.support.payments import build_card_source, post_top_up
from tests.support.photos import create_photo


def dump_tables():
    """Return each table's rows as JSON text."""
    return {
        name: db.session.scalar(text(f"SELECT coalesce(json_agg(t), '[]')::text FROM {name} t"))
        for name in Base.metadata.tables
    }


def find_details(details):
    """Map each detail that the database holds to the tables that hold it."""
    tables = dump_tables()
    matches = {
        detail: [name for name, rows in tables.items() if detail in rows] for detail in details
    }
    return {detail: names for detail, names in matches.items() if names}


@pytest.fixture
def order(customer):
    return create_order(
        customer,
        status=OrderStatus.IN_TRANSIT,
        driver=create_driver(),
        assigned_at=get_current_time(),
        pickup_label="7 Palm Court",
        item_description="Grandmother's piano",
        item_counts={"wardrobe": 2},
    )


@pytest.fixture
def photo(customer, order):
    photo = create_photo(customer)
    attach_photos(customer.id, [photo.id], order.id)
    db.session.commit()
    return photo


@pytest.fixture
def identity_details(client, customer, build_sign_in_body, sms_inbox):
    user = db.session.get_one(AuthUser, customer.auth_user_id)
    user.apple_subject, user.google_subject = "apple-subject", "google-subject"
    db.session.commit()
    client.post("/auth/apple", json=build_sign_in_body("apple", user.apple_subject))
    client.post("/auth/phone/start", json={"phone": customer.phone})
    subjects = [user.apple_subject, user.google_subject]
    return [customer.full_name, customer.phone, str(user.id), user.apple_refresh_token, *subjects]


@pytest.fixture
def card_details(client, provider):
    post_top_up(client, 10_000, build_card_source(provider, save=True))
    client.post("/wallet/refund")
    return ['"1111"', '"visa"', *provider.ledger.saved_cards]


@pytest.fixture
def saved_place_details(client):
    place = {"lat": 24.61234, "lng": 46.71234, "label": "Al Malaz", "note": "Blue door"}
    client.put(f"/saved-places/{uuid4()}", json=place | {"kind": "other", "name": "Mum's house"})
    return [*map(str, place.values()), "Mum's house"]


@pytest.fixture
def live_order_details(client, order, photo):
    messages = [send_as_customer(order, "Gate code 8841"), send_as_driver(order, "Hello Mrs Q")]
    send_position(order.driver, orderId=str(order.id), lat=24.72345, lng=46.68765)
    share_url = client.put(f"/orders/{order.id}/share-link").json["url"]
    return [
        *map(str, [*dict(order.pickup).values(), *dict(order.dropoff).values(), photo.id]),
        *(message.body for message in messages),
        *("24.72345", "46.68765", "wardrobe"),
        share_url.rpartition("/")[2],
        order.polyline,
        order.item_description,
    ]


@pytest.fixture
def order_details(client, customer, order, live_order_details):
    deliver_order(lock_order(order.id))
    db.session.commit()
    review, description = "Careful with my piano", "A scratch on the lid"
    photo_id = str(create_photo(customer).id)
    client.put(f"/orders/{order.id}/rating", json={"stars": 4, "review": review})
    report = {"category": "damage", "description": description, "photoIds": [photo_id]}
    client.post(f"/orders/{order.id}/reports", json=report | {"clientReportId": str(uuid4())})
    return [*live_order_details, review, description, photo_id]


@pytest.fixture
def details(identity_details, card_details, saved_place_details, order_details):
    return [*identity_details, *card_details, *saved_place_details, *order_details]


@pytest.fixture
def delete_account(client):
    def delete_and_run_jobs():
        assert client.delete("/me").status_code == 204
        purge_deleted_cards()
        revoke_apple_grants()

    return delete_and_run_jobs


def test_search_finds_every_detail_before_deletion(details):
    assert set(find_details(details)) == set(details)


def test_no_table_holds_a_detail_after_deletion(details, delete_account):
    delete_account()

    assert find_details(details) == {}


def test_details_of_other_customers_stay(other_client, details):
    other_client.delete("/me")
    purge_deleted_cards()

    assert set(find_details(details)) == set(details)


def test_order_keeps_its_amounts(order, order_details, delete_account):
    delete_account()

    assert (order.status, order.total_halalas) == (OrderStatus.COMPLETED, 13_225)


def test_invoice_stays(order, order_details, delete_account):
    delete_account()

    assert db.session.get_one(Invoice, order.id).total_halalas == 13_225


def test_driver_cannot_write_to_the_erased_chat(order, order_details, delete_account):
    delete_account()

    with pytest.raises(ChatClosedError):
        send_as_driver(order)


def test_request_that_waited_for_the_deletion_stores_nothing(customer, delete_account):
    request = SavedPlaceRequest(kind="home", lat=24.6, lng=46.7, label="Al Malaz")
    delete_account()

    with pytest.raises(InvalidTokenError):
        save_place(customer.id, uuid4(), request)


def test_upload_in_progress_during_the_deletion_stores_no_file(customer, delete_account):
    photo_directory = get_settings().photo_directory
    earlier_paths = set(photo_directory.rglob("*.jpg"))

    def delete_during_conversion(_stream):
        delete_account()
        return b"photo"

    with (
        mock.patch("humula.photos.service.convert_to_jpeg", delete_during_conversion),
        pytest.raises(InvalidTokenError),
    ):
        create_photo(customer)

    assert set(photo_directory.rglob("*.jpg")) == earlier_paths


def test_photo_file_is_deleted(photo, order_details, delete_account):
    path = build_photo_path(photo.id)

    delete_account()

    assert not path.exists()


def test_card_is_deleted_at_the_provider(card_details, provider, delete_account):
    delete_account()

    assert provider.ledger.saved_cards == {}


def test_every_feature_with_an_erasure_module_takes_part():
    features = {path.parent.name for path in Path(humula.__file__).parent.glob("*/erasure.py")}

    assert features == {"auth", *(module.__name__.split(".")[1] for module in ERASURE_MODULES)}
