import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from humula.pricing.formula import calculate_price, calculate_vat
from humula.vehicles.models import VehicleType

VAN = VehicleType(
    base_fare_halalas=5_000, per_km_halalas=500, min_fare_halalas=6_000, loader_fee_halalas=4_000
)


@pytest.mark.parametrize(("distance_meters", "expected_km"), [(12_000, 12), (12_001, 13)])
def test_started_kilometer_is_billed_in_full(distance_meters, expected_km):
    assert calculate_price(VAN, distance_meters, 0).billed_km == expected_km


def test_short_trip_is_raised_to_the_minimum_fare():
    price = calculate_price(VAN, 400, 0)

    assert (price.minimum_fare_supplement_halalas, price.quoted_halalas) == (500, 6_000)


def test_loaders_are_added_on_top_of_the_minimum_fare():
    assert calculate_price(VAN, 400, 2).quoted_halalas == 6_000 + 8_000


def test_vat_rounds_half_up():
    assert calculate_vat(6_030) == 905


@given(distance_meters=st.integers(0, 3_000_000), loader_count=st.integers(0, 2))
@settings(deadline=None, suppress_health_check=[HealthCheck.function_scoped_fixture])
def test_breakdown_adds_up_to_the_total(distance_meters, loader_count):
    price = calculate_price(VAN, distance_meters, loader_count)

    assert price.total_halalas == (
        price.base_fare_halalas
        + price.distance_fare_halalas
        + price.minimum_fare_supplement_halalas
        + price.loader_fee_halalas
        + price.vat_halalas
    )
