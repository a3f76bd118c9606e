"""Positions in PostgreSQL, which outlast the latest position in Redis."""

from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select, text

from humula.core.database import db
from humula.tracking.models import DriverLocation
from humula.tracking.schemas import DriverLocationEvent

# One JSON parameter costs a fraction of the CPU of six parameters per row.
_INSERT_LOCATIONS = text("""
    INSERT INTO driver_locations (driver_id, order_id, lat, lng, heading, recorded_at)
    SELECT driver_id, order_id, lat, lng, heading, recorded_at
    FROM json_populate_recordset(NULL::driver_locations, CAST(:rows AS json))
""")

_events_adapter = TypeAdapter(list[DriverLocationEvent])


def insert_locations(events: list[DriverLocationEvent]) -> None:
    rows = _events_adapter.dump_json(events, by_alias=False).decode()
    db.session.execute(_INSERT_LOCATIONS, {"rows": rows})


def find_latest_location(order_id: UUID, driver_id: UUID) -> DriverLocation | None:
    return db.session.scalar(
        select(DriverLocation)
        .where(DriverLocation.order_id == order_id, DriverLocation.driver_id == driver_id)
        .order_by(DriverLocation.recorded_at.desc())
        .limit(1)
    )
