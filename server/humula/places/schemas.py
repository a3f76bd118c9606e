from typing import Annotated
from uuid import UUID

from pydantic import Field

from humula.core.geo import CoordinatesText, Place
from humula.core.schemas import Schema, Text
from humula.places.models import PlaceKind, SavedPlaceKind


class PlaceSearchQuery(Schema):
    q: Annotated[Text, Field(max_length=1000, description="A name, coordinates or a map link.")]
    proximity: CoordinatesText | None = Field(None, description="Defaults to central Riyadh.")


class ReverseGeocodeQuery(Schema):
    coordinates: CoordinatesText


class PlaceMatch(Schema):
    """`label` is `name` followed by `area`, in the language of the request."""

    lat: float
    lng: float
    label: str
    name: str
    area: str | None
    kind: PlaceKind | None
    inside_service_area: bool


class PlaceSearchResults(Schema):
    items: list[PlaceMatch]
    link_unresolved: bool = Field(description="The query is a link that holds no location.")


class SavedPlaceRequest(Place):
    kind: SavedPlaceKind
    name: Annotated[Text, Field(max_length=40)] | None = None


class SavedPlaceEntry(Schema):
    id: UUID
    kind: SavedPlaceKind
    name: str | None
    lat: float
    lng: float
    label: str
    note: str | None


class SavedPlaceList(Schema):
    items: list[SavedPlaceEntry]
