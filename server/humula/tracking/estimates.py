"""Arrival estimates, computed on request so that routing never runs on the path of positions."""

from datetime import datetime, timedelta

from humula.core.clock import get_current_time
from humula.core.geo import calculate_distance_meters
from humula.core.redis_client import build_redis_key, get_redis
from humula.core.schemas import Schema
from humula.orders.models import Order
from humula.orders.status import OrderStatus
from humula.routing.service import find_route
from humula.tracking.schemas import ArrivalEstimate, DriverLocationEvent, Stop

# Half of the 30 s and 100 m after which clients ask again, so that they then get a new estimate.
MAX_CACHE_AGE = timedelta(seconds=15)
MAX_CACHE_DISTANCE_METERS = 50

_DESTINATIONS = {OrderStatus.ASSIGNED: Stop.PICKUP, OrderStatus.IN_TRANSIT: Stop.DROPOFF}


class _CacheEntry(Schema):
    estimate: ArrivalEstimate
    origin: DriverLocationEvent
    created_at: datetime

    def is_valid_at(self, position: DriverLocationEvent) -> bool:
        return (
            get_current_time() - self.created_at < MAX_CACHE_AGE
            and calculate_distance_meters(self.origin, position) < MAX_CACHE_DISTANCE_METERS
        )


def estimate_arrival(order: Order, position: DriverLocationEvent) -> ArrivalEstimate | None:
    """Return None while the driver is at a stop. Call outside a database transaction."""
    destination = _DESTINATIONS.get(order.status)
    if destination is None:
        return None
    cache_key = build_redis_key("estimates", order.id, destination)
    if cached_value := get_redis().get(cache_key):
        entry = _CacheEntry.model_validate_json(cached_value)
        if entry.is_valid_at(position):
            return entry.estimate

    route = find_route(position, order.pickup if destination is Stop.PICKUP else order.dropoff)
    estimate = ArrivalEstimate(destination=destination, **dict(route))
    entry = _CacheEntry(estimate=estimate, origin=position, created_at=get_current_time())
    get_redis().set(cache_key, entry.model_dump_json(), ex=MAX_CACHE_AGE)
    return estimate
