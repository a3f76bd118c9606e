"""Each driver's latest position, in Redis, and the search for idle drivers near a point."""

from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import cast
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Text, column, exists, select, table

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.geo import Point
from humula.core.redis_client import build_redis_key, get_redis
from humula.core.settings import get_settings
from humula.drivers.models import Driver
from humula.vehicles.models import VehicleCode

FRESH_POSITION_AGE = timedelta(seconds=60)
# The index may still hold drivers who fell silent or took an order moments ago.
EXTRA_CANDIDATE_COUNT = 4
# Redis refuses to index a point nearer to a pole.
MAX_INDEXED_LATITUDE = 85

# `orders` imports this package, so its table and statuses are named here, not imported.
_orders = table("orders", column("driver_id"), column("status", Text))
_HAS_ACTIVE_ORDER = exists().where(
    _orders.c.driver_id == Driver.id,
    _orders.c.status.in_(("assigned", "arrived_pickup", "loading", "in_transit")),
)


@dataclass(frozen=True, kw_only=True, slots=True)
class Position:
    lat: float
    lng: float
    heading: float
    # The time of the fix by the server's clock.
    recorded_at: datetime
    # The same by the driver's clock, which only orders that driver's fixes.
    device_time: datetime

    def is_fresh(self) -> bool:
        return get_current_time() - self.recorded_at <= FRESH_POSITION_AGE


@dataclass(frozen=True, kw_only=True)
class NearbyDriver:
    """A `Point`, so it can be the origin of a route."""

    driver_id: UUID
    lat: float
    lng: float


_position_adapter = TypeAdapter(Position)


def read_positions(driver_ids: Sequence[UUID]) -> dict[UUID, Position]:
    if not driver_ids:
        return {}
    values = get_redis().hmget(_build_latest_key(), [str(driver_id) for driver_id in driver_ids])
    return {
        driver_id: _position_adapter.validate_json(value)
        for driver_id, value in zip(driver_ids, values, strict=True)
        if value is not None
    }


def save_positions(
    positions: Mapping[UUID, Position], idle_vehicle_codes: Mapping[UUID, VehicleCode]
) -> None:
    """Store `positions` by driver id, and index the drivers in `idle_vehicle_codes` for search."""
    index_values: dict[VehicleCode, list[float | str]] = defaultdict(list)
    for driver_id, vehicle_code in idle_vehicle_codes.items():
        position = positions[driver_id]
        index_values[vehicle_code] += (position.lng, position.lat, str(driver_id))

    pipeline = get_redis().pipeline(transaction=False)
    pipeline.hset(
        _build_latest_key(),
        mapping={str(key): _position_adapter.dump_json(value) for key, value in positions.items()},
    )
    for vehicle_code, values in index_values.items():
        pipeline.geoadd(_build_index_key(vehicle_code), values)
    pipeline.execute()


def delete_position(driver_id: UUID) -> None:
    get_redis().hdel(_build_latest_key(), str(driver_id))


def _remove_from_index(driver_ids: Sequence[UUID], vehicle_code: VehicleCode) -> None:
    if driver_ids:
        get_redis().zrem(_build_index_key(vehicle_code), *map(str, driver_ids))


def find_nearest_available_drivers(
    point: Point, vehicle_code: VehicleCode, limit: int
) -> list[NearbyDriver]:
    """List verified, available drivers with a fresh position and no order, nearest first."""
    candidate_count = limit + EXTRA_CANDIDATE_COUNT
    while True:
        candidate_ids = _search_index(point, vehicle_code, candidate_count)
        drivers = _select_idle_drivers(candidate_ids, vehicle_code)
        # A driver returns to the index with their next position while idle.
        idle_ids = {driver.driver_id for driver in drivers}
        _remove_from_index(list(set(candidate_ids) - idle_ids), vehicle_code)
        if len(drivers) >= limit or len(candidate_ids) < candidate_count:
            return drivers[:limit]


def _search_index(point: Point, vehicle_code: VehicleCode, count: int) -> list[UUID]:
    members = get_redis().geosearch(
        _build_index_key(vehicle_code),
        longitude=point.lng,
        latitude=point.lat,
        radius=get_settings().offer_radius_meters,
        sort="ASC",
        count=count,
    )
    return [UUID(member) for member in cast(list[str], members)]


def _select_idle_drivers(driver_ids: list[UUID], vehicle_code: VehicleCode) -> list[NearbyDriver]:
    positions = {
        key: value for key, value in read_positions(driver_ids).items() if value.is_fresh()
    }
    if not positions:
        return []
    statement = select(Driver.id).where(
        Driver.id.in_(positions),
        Driver.verified,
        Driver.available,
        Driver.vehicle_code == vehicle_code,
        ~_HAS_ACTIVE_ORDER,
    )
    idle_ids = set(db.session.scalars(statement))
    return [
        NearbyDriver(driver_id=driver_id, lat=position.lat, lng=position.lng)
        for driver_id, position in positions.items()
        if driver_id in idle_ids
    ]


def _build_latest_key() -> str:
    return build_redis_key("positions", "latest")


def _build_index_key(vehicle_code: VehicleCode) -> str:
    return build_redis_key("positions", "idle", vehicle_code)
