"""Prices trips. Each function commits before it routes, so call it before taking any lock."""

from humula.core.database import db
from humula.core.geo import Point
from humula.places.service_area import validate_stops
from humula.pricing.errors import VehicleUnavailableError
from humula.pricing.formula import calculate_price
from humula.pricing.schemas import PricedTrip
from humula.routing.service import find_route
from humula.vehicles.models import VehicleCode, VehicleType


def price_trip(
    pickup: Point, dropoff: Point, vehicle_code: VehicleCode, loader_count: int
) -> PricedTrip:
    validate_stops(pickup, dropoff)
    vehicle_type = db.session.get(VehicleType, vehicle_code)
    if vehicle_type is None or not vehicle_type.active:
        raise VehicleUnavailableError
    db.session.commit()

    route = find_route(pickup, dropoff)
    price = calculate_price(vehicle_type, route.distance_meters, loader_count)
    return PricedTrip(route=route, price=price)
