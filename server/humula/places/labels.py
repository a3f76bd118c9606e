"""Builds the text that names a point."""

from collections.abc import Iterable

from humula.core.geo import Point
from humula.core.language import Language, LocalizedText
from humula.places.models import PlaceKind
from humula.places.schemas import PlaceMatch
from humula.places.service_area import is_inside_saudi_arabia

SEPARATOR = LocalizedText(ar="، ", en=", ")
UNNAMED_POINT = LocalizedText(ar="موقع على الخريطة", en="Pinned location")


def build_label(names: Iterable[str | None], language: Language) -> str:
    return SEPARATOR.translate(language).join(_list_known_names(names, language))


def describe_point(
    point: Point, kind: PlaceKind | None, names: Iterable[str | None], language: Language
) -> PlaceMatch:
    """`names` run from the most specific to the city, with None for those that are unknown."""
    name, *area_names = _list_known_names(names, language)
    separator = SEPARATOR.translate(language)
    return PlaceMatch(
        lat=point.lat,
        lng=point.lng,
        label=separator.join([name, *area_names]),
        name=name,
        area=separator.join(area_names) or None,
        kind=kind,
        inside_service_area=is_inside_saudi_arabia(point),
    )


def _list_known_names(names: Iterable[str | None], language: Language) -> list[str]:
    return list(dict.fromkeys(filter(None, names))) or [UNNAMED_POINT.translate(language)]
