"""The quote behind Vehicle choice."""

from humula.core.database import db
from humula.core.geo import Point
from humula.drivers.positions import find_nearest_available_drivers
from humula.places.service_area import validate_stops
from humula.pricing.formula import calculate_price
from humula.pricing.schemas import Quote, VehicleQuote
from humula.routing.service import find_routes
from humula.vehicles.service import list_active_vehicle_types


def build_quote(pickup: Point, dropoff: Point, loader_count: int) -> Quote:
    validate_stops(pickup, dropoff)
    vehicle_types = list_active_vehicle_types()
    nearest_drivers = {
        vehicle_type.code: driver
        for vehicle_type in vehicle_types
        for driver in find_nearest_available_drivers(pickup, vehicle_type.code, limit=1)
    }
    # Returns the connection to the pool for the duration of the routing calls.
    db.session.commit()

    route, *pickup_routes = find_routes(
        [(pickup, dropoff), *((driver, pickup) for driver in nearest_drivers.values())]
    )
    pickup_etas = {
        code: pickup_route.duration_seconds
        for code, pickup_route in zip(nearest_drivers, pickup_routes, strict=True)
    }
    vehicles = [
        VehicleQuote(
            code=vehicle_type.code,
            name=vehicle_type.name.translate(),
            capacity_text=vehicle_type.capacity_text.translate(),
            fee_per_loader_halalas=vehicle_type.loader_fee_halalas,
            pickup_eta_seconds=pickup_etas.get(vehicle_type.code),
            **dict(calculate_price(vehicle_type, route.distance_meters, loader_count)),
        )
        for vehicle_type in vehicle_types
    ]
    return Quote(vehicles=vehicles, **dict(route))
