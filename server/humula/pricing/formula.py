"""The price formula, in integer halalas."""

import math

from humula.pricing.schemas import Price
from humula.vehicles.models import VehicleType

VAT_PERCENT = 15


def calculate_price(vehicle_type: VehicleType, distance_meters: int, loader_count: int) -> Price:
    """Price a trip. The minimum fare applies to the transport; loaders are added on top of it."""
    billed_km = math.ceil(distance_meters / 1000)
    distance_fare = vehicle_type.per_km_halalas * billed_km
    metered_fare = vehicle_type.base_fare_halalas + distance_fare
    supplement = max(0, vehicle_type.min_fare_halalas - metered_fare)
    loader_fee = vehicle_type.loader_fee_halalas * loader_count
    quoted = metered_fare + supplement + loader_fee
    vat = calculate_vat(quoted)
    return Price(
        billed_km=billed_km,
        base_fare_halalas=vehicle_type.base_fare_halalas,
        distance_fare_halalas=distance_fare,
        minimum_fare_supplement_halalas=supplement,
        loader_fee_halalas=loader_fee,
        quoted_halalas=quoted,
        vat_halalas=vat,
        total_halalas=quoted + vat,
    )


def calculate_vat(quoted_halalas: int) -> int:
    """Round half up. Python's `round` rounds half to even."""
    return (quoted_halalas * VAT_PERCENT + 50) // 100
