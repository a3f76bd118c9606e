"""The catalogue of common items, and the typical contents of a home."""

from dataclasses import dataclass
from enum import StrEnum

from humula.core.language import LocalizedText


class ItemCode(StrEnum):
    SOFA = "sofa"
    ARMCHAIR = "armchair"
    BED = "bed"
    MATTRESS = "mattress"
    WARDROBE = "wardrobe"
    TABLE = "table"
    CHAIR = "chair"
    CARPET = "carpet"
    FRIDGE = "fridge"
    WASHER = "washer"
    OVEN = "oven"
    AIR_CONDITIONER = "air_conditioner"
    TV = "tv"
    BOX = "box"


@dataclass(frozen=True)
class ItemType:
    """An item as it is loaded: beds, wardrobes and tables are taken apart, carpets rolled."""

    name: LocalizedText
    volume_liters: int
    longest_side_cm: int


@dataclass(frozen=True)
class HomeSize:
    code: str
    name: LocalizedText
    item_counts: dict[ItemCode, int]


ITEM_TYPES = {
    ItemCode.SOFA: ItemType(LocalizedText(ar="كنبة", en="Sofa"), 1_500, 220),
    ItemCode.ARMCHAIR: ItemType(LocalizedText(ar="كنبة مفردة", en="Armchair"), 550, 100),
    ItemCode.BED: ItemType(LocalizedText(ar="سرير", en="Bed"), 700, 210),
    ItemCode.MATTRESS: ItemType(LocalizedText(ar="مرتبة", en="Mattress"), 700, 200),
    ItemCode.WARDROBE: ItemType(LocalizedText(ar="دولاب ملابس", en="Wardrobe"), 1_200, 240),
    ItemCode.TABLE: ItemType(LocalizedText(ar="طاولة", en="Table"), 500, 180),
    ItemCode.CHAIR: ItemType(LocalizedText(ar="كرسي", en="Chair"), 150, 95),
    ItemCode.CARPET: ItemType(LocalizedText(ar="سجادة كبيرة", en="Large carpet"), 200, 300),
    ItemCode.FRIDGE: ItemType(LocalizedText(ar="ثلاجة", en="Fridge"), 1_000, 185),
    ItemCode.WASHER: ItemType(LocalizedText(ar="غسالة", en="Washer"), 400, 90),
    ItemCode.OVEN: ItemType(LocalizedText(ar="فرن", en="Oven"), 450, 90),
    ItemCode.AIR_CONDITIONER: ItemType(LocalizedText(ar="مكيّف", en="Air conditioner"), 250, 110),
    ItemCode.TV: ItemType(LocalizedText(ar="تلفزيون", en="TV"), 150, 145),
    ItemCode.BOX: ItemType(LocalizedText(ar="كرتون", en="Box"), 80, 60),
}

HOME_SIZES = (
    HomeSize(
        "room",
        LocalizedText(ar="غرفة واحدة", en="One room"),
        {
            ItemCode.BED: 1,
            ItemCode.MATTRESS: 1,
            ItemCode.WARDROBE: 1,
            ItemCode.TABLE: 1,
            ItemCode.CHAIR: 1,
            ItemCode.BOX: 8,
        },
    ),
    HomeSize(
        "studio",
        LocalizedText(ar="استوديو", en="Studio"),
        {
            ItemCode.SOFA: 1,
            ItemCode.BED: 1,
            ItemCode.MATTRESS: 1,
            ItemCode.WARDROBE: 1,
            ItemCode.TABLE: 1,
            ItemCode.CHAIR: 2,
            ItemCode.FRIDGE: 1,
            ItemCode.WASHER: 1,
            ItemCode.TV: 1,
            ItemCode.BOX: 12,
        },
    ),
    HomeSize(
        "one_bedroom",
        LocalizedText(ar="غرفة وصالة", en="1 bedroom"),
        {
            ItemCode.SOFA: 2,
            ItemCode.ARMCHAIR: 1,
            ItemCode.BED: 1,
            ItemCode.MATTRESS: 1,
            ItemCode.WARDROBE: 1,
            ItemCode.TABLE: 2,
            ItemCode.CHAIR: 4,
            ItemCode.CARPET: 2,
            ItemCode.FRIDGE: 1,
            ItemCode.WASHER: 1,
            ItemCode.OVEN: 1,
            ItemCode.AIR_CONDITIONER: 2,
            ItemCode.TV: 1,
            ItemCode.BOX: 20,
        },
    ),
    HomeSize(
        "two_bedrooms",
        LocalizedText(ar="غرفتان وصالة", en="2 bedrooms"),
        {
            ItemCode.SOFA: 3,
            ItemCode.ARMCHAIR: 2,
            ItemCode.BED: 3,
            ItemCode.MATTRESS: 3,
            ItemCode.WARDROBE: 2,
            ItemCode.TABLE: 2,
            ItemCode.CHAIR: 6,
            ItemCode.CARPET: 3,
            ItemCode.FRIDGE: 1,
            ItemCode.WASHER: 1,
            ItemCode.OVEN: 1,
            ItemCode.AIR_CONDITIONER: 3,
            ItemCode.TV: 2,
            ItemCode.BOX: 35,
        },
    ),
)
