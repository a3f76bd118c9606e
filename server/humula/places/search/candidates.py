"""Reads the places that may match a query, in one index-only pass over its key ranges."""

from typing import NamedTuple

from sqlalchemy import text

from humula.core.database import db
from humula.places.models import PlaceKind
from humula.places.search.keys import build_key_ranges
from humula.places.search.query import NameQuery

# These two limits keep the cost of a search independent of the number of places.
SCANNED_KEYS_PER_RANGE = 200
CANDIDATES_PER_RANGE = 12

_FIND_CANDIDATES = text(f"""
    SELECT weight, kind, lat, lng, spellings, literal_names, name_ar, name_en,
        district_ar, district_en, city_ar, city_en
    FROM (
        SELECT place_id, max(weight) AS weight
        FROM unnest(CAST(:starts AS text[]), CAST(:ends AS text[]), CAST(:weights AS float8[]))
            AS key_range (start_key, end_key, weight),
        LATERAL (
            SELECT place_id FROM (
                SELECT place_id, lat, lng FROM place_search_keys
                WHERE key >= start_key AND key < end_key
                ORDER BY key LIMIT {SCANNED_KEYS_PER_RANGE}
            ) AS scanned
            ORDER BY point(lng, lat) <-> point(:lng, :lat) LIMIT {CANDIDATES_PER_RANGE}
        ) AS nearest
        GROUP BY place_id
    ) AS candidates
    JOIN map_places ON id = place_id
""")


class Candidate(NamedTuple):
    weight: float
    kind: PlaceKind
    lat: float
    lng: float
    spellings: list[str]
    literal_names: list[str]
    name_ar: str
    name_en: str
    district_ar: str | None
    district_en: str | None
    city_ar: str | None
    city_en: str | None


def find_candidates(query: NameQuery) -> list[Candidate]:
    key_ranges = list(build_key_ranges(query))
    parameters = {
        "starts": [key_range.start for key_range in key_ranges],
        "ends": [key_range.end for key_range in key_ranges],
        "weights": [key_range.weight for key_range in key_ranges],
        "lat": query.proximity.lat,
        "lng": query.proximity.lng,
    }
    return [Candidate(*row) for row in db.session.execute(_FIND_CANDIDATES, parameters).all()]
