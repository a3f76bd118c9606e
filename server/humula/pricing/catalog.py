"""Item names in the request's language."""

from collections.abc import Mapping

from humula.pricing.items import HOME_SIZES, ITEM_TYPES
from humula.pricing.schemas import CatalogHomeSize, CatalogItem, CountedItem, ItemCatalog


def build_item_catalog() -> ItemCatalog:
    return ItemCatalog(
        items=[
            CatalogItem(code=code, name=item_type.name.translate())
            for code, item_type in ITEM_TYPES.items()
        ],
        home_sizes=[
            CatalogHomeSize(
                code=size.code, name=size.name.translate(), item_counts=size.item_counts
            )
            for size in HOME_SIZES
        ],
    )


def describe_items(item_counts: Mapping[str, int]) -> list[CountedItem]:
    """List an order's `item_counts` by name, in the catalogue's order."""
    return [
        CountedItem(code=code, name=item_type.name.translate(), count=item_counts[code])
        for code, item_type in ITEM_TYPES.items()
        if code in item_counts
    ]
