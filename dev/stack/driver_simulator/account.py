from uuid import UUID

from humula.core.geo import Coordinates
from humula.vehicles.models import VehicleCode


class DriverAccount(Coordinates):
    """A driver's token and starting point."""

    id: UUID
    token: str
    full_name: str
    vehicle_code: VehicleCode
    # A reserve driver stays offline until a test needs a driver for an order.
    reserve: bool
