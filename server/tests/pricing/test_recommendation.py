import pytest

from humula.core.database import db
from humula.pricing.catalog import describe_items
from humula.vehicles.models import VehicleCode, VehicleType


def request_recommendation(client, **item_counts):
    return client.post("/vehicle-recommendations", json={"itemCounts": item_counts})


@pytest.mark.parametrize(
    ("item_counts", "expected_code"),
    [
        ({"fridge": 1}, "pickup"),
        ({"sofa": 2}, "pickup"),
        ({"sofa": 2, "box": 1}, "van"),
        ({"sofa": 6}, "box"),
        ({"sofa": 17}, None),
    ],
)
def test_smallest_vehicle_that_holds_the_volume_is_recommended(client, item_counts, expected_code):
    assert request_recommendation(client, **item_counts).json["vehicleCode"] == expected_code


def test_long_item_rules_out_a_vehicle_that_has_the_volume(client):
    pickup = request_recommendation(client, wardrobe=1).json["vehicles"][0]

    assert pickup == {"code": "pickup", "fillPercent": 40, "tooShort": True, "fits": False}


def test_item_with_count_zero_is_ignored(client):
    assert request_recommendation(client, wardrobe=0, box=1).json["vehicleCode"] == "pickup"


def test_fill_is_rounded_up_for_every_vehicle(client):
    vehicles = request_recommendation(client, sofa=1, fridge=1).json["vehicles"]

    assert [vehicle["fillPercent"] for vehicle in vehicles] == [84, 32, 11]


def test_inactive_vehicle_is_not_recommended(client):
    db.session.get_one(VehicleType, VehicleCode.PICKUP).active = False
    db.session.commit()

    assert request_recommendation(client, box=1).json["vehicleCode"] == "van"


@pytest.mark.parametrize("item_counts", [{"piano": 1}, {"box": 100}, {"box": -1}])
def test_invalid_item_counts_are_refused(client, item_counts):
    assert request_recommendation(client, **item_counts).status_code == 422


def test_each_home_size_fits_a_vehicle(client):
    home_sizes = client.get("/item-catalog").json["homeSizes"]

    codes = [
        request_recommendation(client, **size["itemCounts"]).json["vehicleCode"]
        for size in home_sizes
    ]

    assert codes == ["van", "van", "box", "box"]


def test_catalog_is_in_the_request_language(client):
    catalog = client.get("/item-catalog", headers={"Accept-Language": "ar"}).json

    assert catalog["items"][0] == {"code": "sofa", "name": "كنبة"}


def test_stored_counts_are_described_in_the_catalog_order():
    items = describe_items({"box": 4, "sofa": 1})

    assert [(item.name, item.count) for item in items] == [("Sofa", 1), ("Box", 4)]
