"""Verified drivers in the sample city, and the file that hands their tokens to the simulator."""

from typing import NamedTuple
from uuid import NAMESPACE_OID, uuid5

from pydantic import TypeAdapter
from sqlalchemy.dialects.postgresql import insert

from dev.stack.driver_simulator.account import DriverAccount
from dev.stack.environment import Stack
from humula.auth.signing import Role, sign_token
from humula.core.database import db
from humula.drivers.models import Driver, DriverToken


class SampleDriver(NamedTuple):
    full_name: str
    vehicle_code: str
    plate: str
    vehicle_model: str
    rating_avg: float | None
    lat: float
    lng: float


SAMPLE_DRIVERS = (
    SampleDriver("Khalid Al-Harbi", "van", "4821 DSR", "Toyota Hiace", 4.9, 24.712, 46.688),
    SampleDriver("خالد الحربي", "van", "4812 DSR", "Toyota Hiace", 4.9, 24.713, 46.689),
    SampleDriver(
        "Abdulrahman bin Abdulaziz Al-Mutairi",
        "van",
        "77 HKZ",
        "Mercedes-Benz Sprinter 316 CDI",
        None,
        24.77,
        46.64,
    ),
    SampleDriver("Fahad Al-Otaibi", "pickup", "2093 BTN", "Toyota Hilux", 4.8, 24.703, 46.67),
    SampleDriver("سعد الغامدي", "pickup", "6150 AJL", "Nissan Navara", 4.7, 24.76, 46.65),
    SampleDriver("Majed Al-Shehri", "box", "9374 XEG", "Isuzu NPR", 4.8, 24.67, 46.705),
    SampleDriver("ناصر الدوسري", "box", "518 UVK", "Toyota Dyna", 4.6, 24.75, 46.69),
)


# Tests leave orders unfinished, and each of those keeps a driver busy.
RESERVE_COPY_COUNT = 100


def seed_drivers(stack: Stack) -> None:
    """Insert the sample drivers unless they exist, and for tests offline copies of each."""
    reserve_count = 0 if stack.automatic_drivers else RESERVE_COPY_COUNT
    drivers, accounts = [], []
    for sample in SAMPLE_DRIVERS:
        for copy_index in range(1 + reserve_count):
            # The driver's token row has the same id, so seeding again yields a valid token.
            driver_id = uuid5(NAMESPACE_OID, f"{sample.plate} {copy_index}")
            values = sample._asdict()
            token = sign_token(driver_id, Role.DRIVER)
            accounts.append(
                DriverAccount(id=driver_id, token=token, reserve=copy_index > 0, **values)
            )
            del values["lat"], values["lng"]
            drivers.append({"id": driver_id, "verified": True, **values})

    tokens = [{"id": account.id, "driver_id": account.id} for account in accounts]
    db.session.execute(insert(Driver).on_conflict_do_nothing(), drivers)
    db.session.execute(insert(DriverToken).on_conflict_do_nothing(), tokens)
    db.session.commit()
    stack.driver_accounts_path.write_bytes(TypeAdapter(list[DriverAccount]).dump_json(accounts))
