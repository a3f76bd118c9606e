"""Finds a location in pasted text. Links are only read, never fetched."""

import re
from dataclasses import dataclass
from urllib.parse import unquote_plus

from humula.core.digits import normalize_digits
from humula.core.geo import Coordinates

_LINK = re.compile(
    r"(?:https?://|\bgeo:|\b(?:www\.|maps\.)(?:google|apple|app\.goo)\b|\bgoo\.gl/|\bg\.co/)\S+",
    re.IGNORECASE,
)
_DIRECTION_MARKS = re.compile("[\u200e\u200f\u202a-\u202e\u2066-\u2069]")

_NUMBER = r"-?[0-9]{1,3}(?:\.[0-9]+)?"
_PAIR = rf"(?P<lat>{_NUMBER})\s*,\s*(?P<lng>{_NUMBER})"
_DECIMAL = r"-?[0-9]{1,3}\.[0-9]{2,}"
_BARE_PAIR = re.compile(rf"(?<![0-9.])(?P<lat>{_DECIMAL})[\s,،;]+(?P<lng>{_DECIMAL})")
_ANGLE = r"([0-9]{1,3}(?:\.[0-9]+)?)\s*°\s*(?:([0-9]{1,2}(?:\.[0-9]+)?)\s*['′’]\s*)?"
_SECONDS = r"(?:([0-9]{1,2}(?:\.[0-9]+)?)\s*[\"″”]\s*)?"
_ANGLE_PAIR = re.compile(rf"{_ANGLE}{_SECONDS}([NS])[\s,،]*{_ANGLE}{_SECONDS}([EW])", re.IGNORECASE)

# In order of preference. A leading `.*` selects the last occurrence, which is the destination.
_PIN_PATTERNS = tuple(
    re.compile(pattern, re.IGNORECASE)
    for pattern in (
        rf"^.*!3d(?P<lat>{_NUMBER})!4d(?P<lng>{_NUMBER})",
        rf"[?&](?:q|query|destination|daddr|coordinate)=(?:loc:)?\s*{_PAIR}",
        rf"[?&]ll={_PAIR}",
        rf"/maps/(?:place|search)/{_PAIR}",
        rf"/maps/dir/(?:[^@]*/)?{_PAIR}/?(?:$|@|\?|data=)",
        rf"/maps/dir/.*!1d(?P<lng>{_NUMBER})!2d(?P<lat>{_NUMBER})",
        rf"^geo:(?!0,0\b){_PAIR}",
    )
)
_PLACE_NAME = re.compile(
    r"(?:[?&](?:q|query|destination|daddr|address|name)=|/maps/(?:place|search)/)(?!data=)([^&/@]+)"
)
_MAP_CENTER = re.compile(rf"(?:/@|[?&](?:sll|near|center)=){_PAIR}")


@dataclass(frozen=True)
class PastedText:
    coordinates: Coordinates | None = None
    search_text: str = ""
    # The text has a link that holds neither coordinates nor a name, as short links do.
    link_unresolved: bool = False


def parse_pasted_text(text: str) -> PastedText:
    clean_text = _DIRECTION_MARKS.sub("", normalize_digits(text))
    links = [_parse_link(unquote_plus(link)) for link in _LINK.findall(clean_text)]
    prose = _LINK.sub(" ", clean_text)
    candidates = [*links, PastedText(coordinates=_find_written_coordinates(prose))]
    located = next((candidate for candidate in candidates if candidate.coordinates), None)
    return located or (links[0] if links else PastedText(search_text=prose))


def _parse_link(link: str) -> PastedText:
    for pattern in _PIN_PATTERNS:
        if coordinates := _find_pair(pattern, link):
            return PastedText(coordinates=coordinates)
    if name := _PLACE_NAME.search(link):
        return PastedText(coordinates=_find_written_coordinates(name[1]), search_text=name[1])
    center = _find_pair(_MAP_CENTER, link)
    return PastedText(coordinates=center, link_unresolved=center is None)


def _find_written_coordinates(text: str) -> Coordinates | None:
    if match := _ANGLE_PAIR.search(text):
        parts = match.groups(default="0")
        return _build_coordinates(_convert_angle(*parts[:4]), _convert_angle(*parts[4:]))
    return _find_pair(_BARE_PAIR, text)


def _find_pair(pattern: re.Pattern[str], text: str) -> Coordinates | None:
    match = pattern.search(text)
    return _build_coordinates(float(match["lat"]), float(match["lng"])) if match else None


def _convert_angle(degrees: str, minutes: str, seconds: str, hemisphere: str) -> float:
    angle = round(float(degrees) + float(minutes) / 60 + float(seconds) / 3600, 6)
    return -angle if hemisphere.upper() in "SW" else angle


def _build_coordinates(lat: float, lng: float) -> Coordinates | None:
    return Coordinates(lat=lat, lng=lng) if abs(lat) <= 90 and abs(lng) <= 180 else None
