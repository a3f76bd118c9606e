"""Verified drivers in the sample city, and the file that hands their tokens to the simulator."""

from pathlib import Path
from typing import NamedTuple
from uuid import NAMESPACE_OID, uuid5

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert

from dev.stack.driver_simulator.account import DriverAccount
from humula.auth.signing import Role, sign_token
from humula.core.database import db
from humula.drivers.models import Driver, DriverToken
from humula.vehicles.models import VehicleCode


class SampleDriver(NamedTuple):
    full_name: str
    vehicle_code: VehicleCode
    plate: str
    vehicle_model: str
    rating_avg: float | None
    lat: float
    lng: float


SAMPLE_DRIVERS = (
    SampleDriver("Khalid Al-Harbi", VehicleCode.VAN, "4821 DSR", "Toyota Hiace", 4.9, 24.712, 46.688),
    SampleDriver("خالد الحربي", VehicleCode.VAN, "4812 DSR", "Toyota Hiace", 4.9, 24.713, 46.689),
    SampleDriver(
        "Abdulrahman bin Abdulaziz Al-Mutairi",
        VehicleCode.VAN,
        "77 HKZ",
        "Mercedes-Benz Sprinter 316 CDI",
        None,
        24.77,
        46.64,
    ),
    SampleDriver("Fahad Al-Otaibi", VehicleCode.PICKUP, "2093 BTN", "Toyota Hilux", 4.8, 24.703, 46.67),
    SampleDriver("سعد الغامدي", VehicleCode.PICKUP, "6150 AJL", "Nissan Navara", 4.7, 24.76, 46.65),
    SampleDriver("Majed Al-Shehri", VehicleCode.BOX, "9374 XEG", "Isuzu NPR", 4.8, 24.67, 46.705),
    SampleDriver("ناصر الدوسري", VehicleCode.BOX, "518 UVK", "Toyota Dyna", 4.6, 24.75, 46.69),
)  # fmt: skip


def seed_drivers(accounts_path: Path, reserve_count: int) -> None:
    """Insert each sample driver and `reserve_count` offline copies of them, unless they exist."""
    drivers, accounts = [], []
    for sample in SAMPLE_DRIVERS:
        for copy_index in range(1 + reserve_count):
            # The driver's token row has the same id, so seeding again yields a valid token.
            driver_id = uuid5(NAMESPACE_OID, f"{sample.plate} {copy_index}")
            values = sample._asdict()
            token = sign_token(driver_id, Role.DRIVER)
            accounts.append(DriverAccount(id=driver_id, token=token, reserve=copy_index > 0, **values))
            del values["lat"], values["lng"]
            drivers.append({"id": driver_id, "verified": True, **values})

    tokens = [{"id": account.id, "driver_id": account.id} for account in accounts]
    db.session.execute(insert(Driver).on_conflict_do_nothing(), drivers)
    db.session.execute(insert(DriverToken).on_conflict_do_nothing(), tokens)
    db.session.commit()
    accounts_path.write_bytes(TypeAdapter(list[DriverAccount]).dump_json(accounts))
