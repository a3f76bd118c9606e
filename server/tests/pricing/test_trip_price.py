import pytest

from humula.core.database import db
from humula.core.geo import Coordinates
from humula.pricing.errors import VehicleUnavailableError
from humula.pricing.service import price_trip
from humula.vehicles.models import VehicleCode, VehicleType
from tests.support.factories import AQIQ, OLAYA

STOPS = (Coordinates(**OLAYA), Coordinates(**AQIQ))


def test_van_costs_132_25_sar_for_12_3_km():
    price = price_trip(*STOPS, VehicleCode.VAN, 0).price

    assert (price.quoted_halalas, price.total_halalas) == (11_500, 13_225)


def test_inactive_vehicle_is_refused():
    db.session.get_one(VehicleType, VehicleCode.VAN).active = False
    db.session.commit()

    with pytest.raises(VehicleUnavailableError):
        price_trip(*STOPS, VehicleCode.VAN, 0)
