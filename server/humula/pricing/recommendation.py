"""Which vehicle a list of items needs."""

import math

from humula.pricing.items import ITEM_TYPES
from humula.pricing.schemas import ItemCounts, VehicleFit, VehicleRecommendation
from humula.vehicles.models import VehicleType
from humula.vehicles.service import list_active_vehicle_types


def recommend_vehicle(item_counts: ItemCounts) -> VehicleRecommendation:
    """Recommend the smallest active vehicle that fits the items by volume and longest side."""
    vehicles = [_calculate_fit(vehicle, item_counts) for vehicle in list_active_vehicle_types()]
    smallest_code = next((vehicle.code for vehicle in vehicles if vehicle.fits), None)
    return VehicleRecommendation(vehicle_code=smallest_code, vehicles=vehicles)


def _calculate_fit(vehicle_type: VehicleType, item_counts: ItemCounts) -> VehicleFit:
    volume_liters = sum(
        ITEM_TYPES[code].volume_liters * count for code, count in item_counts.items()
    )
    # Rounded up, so that a load over the capacity never reads as 100%.
    fill_percent = math.ceil(100 * volume_liters / vehicle_type.cargo_volume_liters)
    too_short = any(
        ITEM_TYPES[code].longest_side_cm > vehicle_type.cargo_length_cm for code in item_counts
    )
    return VehicleFit(
        code=vehicle_type.code,
        fill_percent=fill_percent,
        too_short=too_short,
        fits=fill_percent <= 100 and not too_short,
    )
