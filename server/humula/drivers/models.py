from uuid import UUID

from sqlalchemy import ForeignKey, false
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base, CreationTime, UuidPrimaryKey
from humula.drivers.plates import PlateParts, parse_plate
from humula.vehicles.models import VehicleCode, VehicleType


class Driver(Base):
    """Operations create and verify drivers in the database."""

    __tablename__ = "drivers"

    id: Mapped[UuidPrimaryKey]
    full_name: Mapped[str]
    photo_url: Mapped[str | None]
    verified: Mapped[bool] = mapped_column(server_default=false())
    available: Mapped[bool] = mapped_column(server_default=false())
    vehicle_code: Mapped[VehicleCode] = mapped_column(ForeignKey(VehicleType.code))
    plate: Mapped[str]
    vehicle_model: Mapped[str]
    rating_avg: Mapped[float | None]

    @property
    def plate_parts(self) -> PlateParts | None:
        return parse_plate(self.plate)


class DriverToken(Base):
    """The row behind a driver's JWT. Deleting it revokes the JWT."""

    __tablename__ = "driver_tokens"

    id: Mapped[UuidPrimaryKey]
    driver_id: Mapped[UUID] = mapped_column(ForeignKey(Driver.id, ondelete="CASCADE"), index=True)
    created_at: Mapped[CreationTime]
