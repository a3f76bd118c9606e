from uuid import uuid4

from humula.core.database import db
from humula.places.erasure import erase_customer_data
from humula.places.saved_places import MAX_NAMED_PLACE_COUNT
from tests.support.factories import AQIQ, OLAYA


def save_place(client, place_id=None, **fields):
    return client.put(f"/saved-places/{place_id or uuid4()}", json=OLAYA | fields)


def list_field(client, field):
    return [place[field] for place in client.get("/saved-places").json["items"]]


def test_home_and_work_are_listed_before_named_places(client):
    save_place(client, kind="other", name="Warehouse")
    save_place(client, kind="work")
    save_place(client, kind="home")

    assert list_field(client, "kind") == ["home", "work", "other"]


def test_place_keeps_its_note(client):
    save_place(client, kind="home", note=" Gate 2 ")

    assert list_field(client, "note") == ["Gate 2"]


def test_new_home_replaces_the_previous_one(client):
    save_place(client, kind="home")
    save_place(client, kind="home", **AQIQ)

    assert list_field(client, "label") == [AQIQ["label"]]


def test_saving_the_same_id_again_edits_the_place(client):
    place_id = save_place(client, kind="other", name="Shop").json["id"]
    save_place(client, place_id, kind="other", name="Warehouse")

    assert list_field(client, "name") == ["Warehouse"]


def test_named_place_needs_a_name(client):
    assert save_place(client, kind="other", name=" ").json["code"] == "saved_place_name_required"


def test_place_abroad_is_refused(client):
    response = save_place(client, kind="home", lat=25.2, lng=55.27)

    assert response.json["code"] == "saved_place_outside_service_area"


def test_named_places_are_limited(client):
    for index in range(MAX_NAMED_PLACE_COUNT):
        save_place(client, kind="other", name=f"Shop {index}")

    assert save_place(client, kind="other", name="One more").json["code"] == "saved_place_limit"


def test_deleted_place_is_not_listed(client):
    client.delete(f"/saved-places/{save_place(client, kind='home').json['id']}")

    assert list_field(client, "id") == []


def test_another_customer_cannot_edit_the_place(client, other_client):
    place_id = save_place(client, kind="home").json["id"]

    assert save_place(other_client, place_id, kind="home").status_code == 404


def test_another_customer_cannot_delete_the_place(client, other_client):
    place_id = save_place(client, kind="home").json["id"]

    other_client.delete(f"/saved-places/{place_id}")

    assert list_field(client, "id") == [place_id]


def test_erasure_deletes_only_that_customers_places(client, customer, other_client):
    save_place(client, kind="home")
    save_place(other_client, kind="work")

    erase_customer_data(customer.id)
    db.session.commit()

    assert (list_field(client, "kind"), list_field(other_client, "kind")) == ([], ["work"])
