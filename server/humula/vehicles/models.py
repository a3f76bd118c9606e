from enum import StrEnum

from sqlalchemy import CheckConstraint, true
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base
from humula.core.language import LocalizedText


class VehicleCode(StrEnum):
    PICKUP = "pickup"
    VAN = "van"
    BOX = "box"


class VehicleType(Base):
    """A vehicle type and its tariff. Operations edit these rows in the database."""

    __tablename__ = "vehicle_types"
    __table_args__ = (
        CheckConstraint(
            "base_fare_halalas >= 0 AND per_km_halalas >= 0 AND min_fare_halalas > 0"
            " AND loader_fee_halalas >= 0",
            name="tariff",
        ),
        CheckConstraint("cargo_volume_liters > 0 AND cargo_length_cm > 0", name="cargo_size"),
    )

    code: Mapped[VehicleCode] = mapped_column(primary_key=True)
    name_ar: Mapped[str]
    name_en: Mapped[str]
    capacity_text_ar: Mapped[str]
    capacity_text_en: Mapped[str]
    base_fare_halalas: Mapped[int]
    per_km_halalas: Mapped[int]
    min_fare_halalas: Mapped[int]
    loader_fee_halalas: Mapped[int]
    cargo_volume_liters: Mapped[int]
    cargo_length_cm: Mapped[int]
    active: Mapped[bool] = mapped_column(server_default=true())

    @property
    def name(self) -> LocalizedText:
        return LocalizedText(ar=self.name_ar, en=self.name_en)

    @property
    def capacity_text(self) -> LocalizedText:
        return LocalizedText(ar=self.capacity_text_ar, en=self.capacity_text_en)
