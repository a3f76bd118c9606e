from sqlalchemy import select

from humula.core.database import db
from humula.vehicles.models import VehicleType

_ACTIVE_VEHICLE_TYPES = (
    select(VehicleType)
    .where(VehicleType.active)
    .order_by(VehicleType.cargo_volume_liters, VehicleType.code)
)


def list_active_vehicle_types() -> list[VehicleType]:
    """List the types smallest first. Never cached: an edited tariff applies to the next quote."""
    return list(db.session.scalars(_ACTIVE_VEHICLE_TYPES))
