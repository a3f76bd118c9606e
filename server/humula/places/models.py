from enum import StrEnum
from uuid import UUID

from sqlalchemy import (
    Column,
    Double,
    ForeignKey,
    Index,
    Integer,
    Table,
    Text,
    column,
    text,
)
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from humula.core.database import Base, CreationTime, UuidPrimaryKey
from humula.customers.models import Customer


class PlaceKind(StrEnum):
    CITY = "city"
    VILLAGE = "village"
    DISTRICT = "district"
    MAIN_ROAD = "main_road"
    STREET = "street"
    LANDMARK = "landmark"
    POINT_OF_INTEREST = "point_of_interest"
    ADDRESS = "address"


STREET_KINDS = (PlaceKind.MAIN_ROAD, PlaceKind.STREET)


def _build_location_index(name: str, *kinds: PlaceKind) -> Index:
    return Index(
        f"ix_map_places_{name}_location",
        text("point(lng, lat)"),
        postgresql_using="gist",
        postgresql_where=column("kind", Text).in_(kinds),
    )


class MapPlace(Base):
    """A named feature of the imported map. A name that exists in one language fills both."""

    __tablename__ = "map_places"
    __table_args__ = (
        _build_location_index("city", PlaceKind.CITY),
        _build_location_index("village", PlaceKind.VILLAGE),
        _build_location_index("district", PlaceKind.DISTRICT),
        _build_location_index(
            "building", PlaceKind.LANDMARK, PlaceKind.POINT_OF_INTEREST, PlaceKind.ADDRESS
        ),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    kind: Mapped[PlaceKind]
    lat: Mapped[float]
    lng: Mapped[float]
    name_ar: Mapped[str]
    name_en: Mapped[str]
    # Every known name, normalized by `search.spelling.split_words`.
    spellings: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # The same names letter for letter, from `search.spelling.extract_letters`.
    literal_names: Mapped[list[str]] = mapped_column(ARRAY(Text))
    # A district's outline as a PostgreSQL polygon literal, if the map has one.
    boundary: Mapped[str | None]
    district_ar: Mapped[str | None]
    district_en: Mapped[str | None]
    city_ar: Mapped[str | None]
    city_en: Mapped[str | None]


# The import replaces these two tables together with `map_places`, so they have no foreign keys.
street_segments = Table(
    "street_segments",
    Base.metadata,
    Column("place_id", Integer, nullable=False),
    # A PostgreSQL path literal, and its bounding box.
    Column("path", Text, nullable=False),
    *(Column(side, Double, nullable=False) for side in ("west", "south", "east", "north")),
    Index(
        "ix_street_segments_bounds",
        text("box(point(west, south), point(east, north))"),
        postgresql_using="gist",
    ),
)

place_search_keys = Table(
    "place_search_keys",
    Base.metadata,
    # Byte order makes a prefix a range, whatever the locale of the database.
    Column("key", Text(collation="C"), nullable=False),
    Column("place_id", Integer, nullable=False),
    Column("lat", Double, nullable=False),
    Column("lng", Double, nullable=False),
    Index(None, "key", postgresql_include=["place_id", "lat", "lng"]),
)


class SavedPlaceKind(StrEnum):
    HOME = "home"
    WORK = "work"
    OTHER = "other"


class SavedPlace(Base):
    __tablename__ = "saved_places"
    __table_args__ = (
        Index(
            "uq_saved_places_home_and_work",
            "customer_id",
            "kind",
            unique=True,
            postgresql_where=column("kind", Text) != SavedPlaceKind.OTHER.value,
        ),
    )

    id: Mapped[UuidPrimaryKey]
    customer_id: Mapped[UUID] = mapped_column(ForeignKey(Customer.id), index=True)
    kind: Mapped[SavedPlaceKind]
    # Only a place of kind `other` has a name; the app translates Home and Work.
    name: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]
    label: Mapped[str]
    note: Mapped[str | None]
    created_at: Mapped[CreationTime]
