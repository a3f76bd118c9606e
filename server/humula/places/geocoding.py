"""Names the place at a point. Distances in SQL are in degrees, of about 105 km in Saudi Arabia."""

from sqlalchemy import text

from humula.core.database import db
from humula.core.geo import Point
from humula.core.language import Language
from humula.places.labels import build_label, describe_point
from humula.places.schemas import PlaceMatch

BUILDING_RADIUS_DEGREES = 0.0003
STREET_RADIUS_DEGREES = 0.0004
DISTRICT_RADIUS_DEGREES = 0.025
VILLAGE_RADIUS_DEGREES = 0.03
CITY_RADIUS_DEGREES = 0.35
# The district whose outline contains a point is among those with the nearest centers.
COMPARED_DISTRICT_COUNT = 8

# Joins the `district` and the `city` of `origin.location`. The import uses it too.
JOIN_AREAS = f"""
    LEFT JOIN LATERAL (
        SELECT name_ar, name_en FROM (
            SELECT name_ar, name_en, point(lng, lat) <-> origin.location AS distance,
                coalesce(CAST(boundary AS polygon) @> origin.location, false) AS is_inside
            FROM map_places WHERE kind = 'district'
            ORDER BY distance LIMIT {COMPARED_DISTRICT_COUNT}
        ) AS nearest
        WHERE is_inside OR distance < {DISTRICT_RADIUS_DEGREES}
        ORDER BY is_inside DESC, distance LIMIT 1
    ) AS district ON true
    LEFT JOIN LATERAL (
        SELECT name_ar, name_en FROM map_places
        WHERE kind = 'city' AND point(lng, lat) <@ circle(origin.location, {CITY_RADIUS_DEGREES})
            OR kind = 'village'
            AND point(lng, lat) <@ circle(origin.location, {VILLAGE_RADIUS_DEGREES})
        ORDER BY point(lng, lat) <-> origin.location LIMIT 1
    ) AS city ON true
"""

_FIND_NAMES = text(f"""
    SELECT coalesce(building.kind, street.kind) AS kind,
        ARRAY[coalesce(building.name_ar, street.name_ar), district.name_ar, city.name_ar] AS ar,
        ARRAY[coalesce(building.name_en, street.name_en), district.name_en, city.name_en] AS en
    FROM (SELECT point(:lng, :lat) AS location) AS origin
    LEFT JOIN LATERAL (
        SELECT kind, name_ar, name_en FROM map_places
        WHERE kind IN ('landmark', 'point_of_interest', 'address')
            AND point(lng, lat) <@ circle(origin.location, {BUILDING_RADIUS_DEGREES})
        ORDER BY point(lng, lat) <-> origin.location LIMIT 1
    ) AS building ON true
    LEFT JOIN LATERAL (
        SELECT kind, name_ar, name_en FROM street_segments JOIN map_places ON id = place_id
        WHERE box(point(west, south), point(east, north))
                && box(circle(origin.location, {STREET_RADIUS_DEGREES * 2}))
            AND origin.location <-> CAST(path AS path) < {STREET_RADIUS_DEGREES}
        ORDER BY origin.location <-> CAST(path AS path) LIMIT 1
    ) AS street ON true
    {JOIN_AREAS}
""")


def reverse_geocode(point: Point, language: Language) -> PlaceMatch:
    """Describe `point` itself by the nearest building or street, its district and its city."""
    row = db.session.execute(_FIND_NAMES, {"lat": point.lat, "lng": point.lng}).one()
    return describe_point(point, row.kind, row.ar if language is Language.AR else row.en, language)


def find_district_label(point: Point, language: Language) -> str:
    """Return the district and city of `point`, and nothing that would reveal its address."""
    row = db.session.execute(_FIND_NAMES, {"lat": point.lat, "lng": point.lng}).one()
    _, district, city = row.ar if language is Language.AR else row.en
    return build_label((district, city), language)
