from threading import Barrier

import pytest
from sqlalchemy import update

from humula.core.database import db
from humula.vehicles.models import VehicleCode, VehicleType
from tests.support.factories import AQIQ, OLAYA, create_driver, save_driver_position

DUBAI = {"lat": 25.2048, "lng": 55.2708}
NEAR_OLAYA = (24.70, 46.68)


def request_quote(client, **overrides):
    return client.post("/quotes", json={"pickup": OLAYA, "dropoff": AQIQ} | overrides)


def read_field(response, name):
    return {vehicle["code"]: vehicle[name] for vehicle in response.json["vehicles"]}


def update_van(**values):
    db.session.execute(update(VehicleType).filter_by(code=VehicleCode.VAN).values(values))
    db.session.commit()


def test_every_vehicle_is_priced_smallest_first(client):
    totals = read_field(request_quote(client), "totalHalalas")

    assert list(totals.items()) == [("pickup", 10_005), ("van", 13_225), ("box", 25_760)]


def test_names_are_in_the_request_language(client):
    client.environ_base["HTTP_ACCEPT_LANGUAGE"] = "ar"

    assert read_field(request_quote(client), "name")["box"] == "دينا"


def test_inactive_vehicle_is_hidden(client):
    update_van(active=False)

    assert list(read_field(request_quote(client), "code")) == ["pickup", "box"]


def test_edited_tariff_applies_to_the_next_quote(client):
    request_quote(client)
    update_van(per_km_halalas=600)

    assert read_field(request_quote(client), "quotedHalalas")["van"] == 5_000 + 13 * 600


def test_loaders_are_priced_per_vehicle(client):
    fees = read_field(request_quote(client, loaderCount=2), "loaderFeeHalalas")

    assert fees == {"pickup": 6_000, "van": 8_000, "box": 14_000}


def test_loaders_are_added_before_vat(client):
    totals = read_field(request_quote(client, loaderCount=1), "totalHalalas")

    assert totals["van"] == 17_825


@pytest.mark.parametrize("loader_count", [-1, 3, 1.5])
def test_invalid_loader_count_is_refused(client, loader_count):
    assert request_quote(client, loaderCount=loader_count).status_code == 422


def test_routing_failure_prices_the_straight_line_as_estimated(client, valhalla):
    valhalla.available = False

    response = request_quote(client)

    assert (response.json["estimated"], read_field(response, "billedKm")["van"]) == (True, 14)


def test_dropoff_outside_saudi_arabia_is_refused_before_routing(client, valhalla):
    response = request_quote(client, dropoff=DUBAI)

    assert (response.status_code, valhalla.requests) == (422, [])


def test_only_a_type_with_an_available_verified_driver_has_a_pickup_estimate(client):
    save_driver_position(create_driver(vehicle_code=VehicleCode.VAN), *NEAR_OLAYA)
    save_driver_position(create_driver(vehicle_code=VehicleCode.BOX, verified=False), *NEAR_OLAYA)

    etas = read_field(request_quote(client), "pickupEtaSeconds")

    assert etas == {"pickup": None, "van": 1_260, "box": None}


def test_pickup_estimate_is_routed_from_the_nearest_driver(client, valhalla):
    save_driver_position(create_driver(), 24.72, 46.68)
    save_driver_position(create_driver(), *NEAR_OLAYA)

    request_quote(client)

    pickup = (OLAYA["lat"], OLAYA["lng"])
    assert [origin for origin, target in valhalla.requests if target == pickup] == [NEAR_OLAYA]


def test_trip_and_pickup_routes_are_requested_concurrently(client, valhalla):
    for vehicle_code in VehicleCode:
        save_driver_position(create_driver(vehicle_code=vehicle_code), *NEAR_OLAYA)
    barrier = Barrier(4, timeout=10)

    def respond_when_all_have_arrived(request):
        barrier.wait()
        return valhalla.handle_request(request)

    valhalla.respond.side_effect = respond_when_all_have_arrived

    assert request_quote(client).status_code == 200
