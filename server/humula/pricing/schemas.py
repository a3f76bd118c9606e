from typing import Annotated

from pydantic import AfterValidator, Field

from humula.core.geo import Coordinates
from humula.core.schemas import Schema
from humula.pricing.items import ItemCode
from humula.routing.schemas import Route
from humula.vehicles.models import VehicleCode

MAX_LOADER_COUNT = 2
MAX_ITEM_COUNT = 99


def _drop_zero_counts(item_counts: dict[ItemCode, int]) -> dict[ItemCode, int]:
    return {code: count for code, count in item_counts.items() if count}


LoaderCount = Annotated[int, Field(ge=0, le=MAX_LOADER_COUNT)]
ItemCounts = Annotated[
    dict[ItemCode, Annotated[int, Field(ge=0, le=MAX_ITEM_COUNT)]],
    AfterValidator(_drop_zero_counts),
]


class Price(Schema):
    """The four charges add up to `quoted_halalas`; with VAT they make `total_halalas`."""

    billed_km: int
    base_fare_halalas: int
    distance_fare_halalas: int
    minimum_fare_supplement_halalas: int
    loader_fee_halalas: int
    quoted_halalas: int
    vat_halalas: int
    total_halalas: int


class PricedTrip(Schema):
    route: Route
    price: Price


class QuoteRequest(Schema):
    pickup: Coordinates
    dropoff: Coordinates
    loader_count: LoaderCount = 0


class VehicleQuote(Price):
    code: VehicleCode
    name: str
    capacity_text: str
    fee_per_loader_halalas: int
    pickup_eta_seconds: int | None = Field(description="Null when no driver is available nearby.")


class Quote(Route):
    """The route, and the price of each active vehicle type, smallest first."""

    vehicles: list[VehicleQuote]


class CatalogItem(Schema):
    code: ItemCode
    name: str


class CatalogHomeSize(Schema):
    code: str
    name: str
    item_counts: ItemCounts


class ItemCatalog(Schema):
    items: list[CatalogItem]
    home_sizes: list[CatalogHomeSize]


class CountedItem(CatalogItem):
    count: int


class RecommendationRequest(Schema):
    item_counts: ItemCounts


class VehicleFit(Schema):
    code: VehicleCode
    fill_percent: int = Field(description="The items' share of the cargo volume; may exceed 100.")
    too_short: bool = Field(description="An item is longer than the cargo space.")
    fits: bool


class VehicleRecommendation(Schema):
    vehicle_code: VehicleCode | None = Field(description="The smallest vehicle that fits, if any.")
    vehicles: list[VehicleFit]
