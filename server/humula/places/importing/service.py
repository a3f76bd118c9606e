"""Replaces the map in one transaction, during which searches read the previous map."""

from collections.abc import Iterable, Iterator, Sequence
from itertools import groupby, islice
from typing import Any, cast

import psycopg
from psycopg import sql
from psycopg.rows import class_row
from psycopg.types.json import Json
from tqdm import tqdm

from humula.core.database import db
from humula.places.geocoding import JOIN_AREAS
from humula.places.importing.features import Feature
from humula.places.importing.merging import (
    build_place,
    calculate_bounds,
    cluster_features,
    format_vertices,
)
from humula.places.models import STREET_KINDS, MapPlace, PlaceKind
from humula.places.search.keys import build_place_keys
from humula.places.search.spelling import split_words

BATCH_SIZE = 5_000
MAP_TABLES = ("map_places", "street_segments", "place_search_keys")
PLACE_COLUMNS = (
    "id",
    "kind",
    "lat",
    "lng",
    "name_ar",
    "name_en",
    "spellings",
    "literal_names",
    "boundary",
)

# A feature with only an English name joins the features that also have its Arabic name.
READ_STAGED_FEATURES = """
    SELECT merge_kind || coalesce(
        arabic_key, min(arabic_key) OVER (PARTITION BY merge_kind, english_key), english_key
    ) AS merge_key, feature
    FROM staged_features ORDER BY merge_key, position
"""

ASSIGN_AREAS = f"""
    UPDATE map_places SET (district_ar, district_en, city_ar, city_en) = (
        SELECT
            CASE WHEN origin.kind <> 'district' THEN district.name_ar END,
            CASE WHEN origin.kind <> 'district' THEN district.name_en END,
            city.name_ar, city.name_en
        FROM (SELECT map_places.kind, point(map_places.lng, map_places.lat) AS location) AS origin
        {JOIN_AREAS}
    )
    WHERE kind NOT IN ('city', 'village')
"""


class EmptyExtractError(Exception):
    pass


def replace_map(features: Iterable[Feature]) -> int:
    """Return the number of places imported. On any failure the previous map stays."""
    with db.engine.connect() as pooled_connection:
        connection = cast(psycopg.Connection, pooled_connection.connection.driver_connection)
        # The session's settings change, so the connection must not return to the pool.
        pooled_connection.detach()
        connection.autocommit = True
        connection.execute("SET statement_timeout = 0; SET jit = off")
        with connection.transaction():
            place_count = _load_map(connection, features)
        # Search reads the index alone only from pages that VACUUM has marked as visible.
        connection.execute(f"VACUUM ANALYZE {', '.join(MAP_TABLES)}")
    return place_count


def _load_map(connection: psycopg.Connection, features: Iterable[Feature]) -> int:
    # This mode excludes a second import and admits readers.
    connection.execute("LOCK TABLE map_places IN EXCLUSIVE MODE")
    _stage_features(connection, features)
    for table_name in MAP_TABLES:
        connection.execute(sql.SQL("DELETE FROM {}").format(sql.Identifier(table_name)))
    place_count = _insert_places(connection)
    if place_count == 0:
        raise EmptyExtractError("the extract has no named places")
    connection.execute("ANALYZE map_places")
    connection.execute(ASSIGN_AREAS)
    _insert_search_keys(connection, place_count)
    return place_count


def _stage_features(connection: psycopg.Connection, features: Iterable[Feature]) -> None:
    connection.execute("""
        CREATE TEMPORARY TABLE staged_features (
            position int, merge_kind text, arabic_key text, english_key text, feature json
        ) ON COMMIT DROP
    """)
    rows = (
        (
            position,
            PlaceKind.STREET if feature.kind in STREET_KINDS else feature.kind,
            feature.name_ar and "".join(split_words(feature.name_ar)),
            feature.name_en and "".join(split_words(feature.name_en)),
            Json(feature),
        )
        for position, feature in enumerate(tqdm(features, "Reading", unit=" features"))
    )
    _copy_rows(connection, "staged_features", rows)


def _iterate_clusters(connection: psycopg.Connection) -> Iterator[list[Feature]]:
    with connection.cursor("staged_features") as cursor:
        cursor.itersize = BATCH_SIZE
        for _, rows in groupby(cursor.execute(READ_STAGED_FEATURES), key=lambda row: row[0]):
            yield from cluster_features(_decode_feature(*values) for _, values in rows)


def _decode_feature(
    kind: str, name_ar: str | None, name_en: str | None, all_names: list[str], vertices: list[Any]
) -> Feature:
    return Feature(PlaceKind(kind), name_ar, name_en, all_names, list(map(tuple, vertices)))


def _insert_places(connection: psycopg.Connection) -> int:
    clusters = enumerate(tqdm(_iterate_clusters(connection), "Merging", unit=" places"))
    place_count = 0
    while batch := list(islice(clusters, BATCH_SIZE)):
        places = (build_place(place_id, features) for place_id, features in batch)
        place_rows = ([getattr(place, name) for name in PLACE_COLUMNS] for place in places)
        _copy_rows(connection, f"map_places ({', '.join(PLACE_COLUMNS)})", place_rows)
        segment_rows = (
            (
                place_id,
                f"[{format_vertices(feature.vertices)}]",
                *calculate_bounds(feature.vertices),
            )
            for place_id, features in batch
            for feature in features
            if feature.kind in STREET_KINDS and len(feature.vertices) > 1
        )
        _copy_rows(
            connection, "street_segments (place_id, path, west, south, east, north)", segment_rows
        )
        place_count += len(batch)
    return place_count


def _insert_search_keys(connection: psycopg.Connection, place_count: int) -> None:
    with (
        connection.cursor("map_places", row_factory=class_row(MapPlace)) as cursor,
        tqdm(desc="Indexing", total=place_count, unit=" places") as progress,
    ):
        cursor.execute("SELECT * FROM map_places")
        while places := cursor.fetchmany(BATCH_SIZE):
            rows: list[tuple[str, int, float, float]] = []
            for place in places:
                position = (place.id, place.lat, place.lng)
                rows.extend((key, *position) for key in build_place_keys(place))
            _copy_rows(connection, "place_search_keys (key, place_id, lat, lng)", sorted(rows))
            progress.update(len(places))


def _copy_rows(
    connection: psycopg.Connection, target: str, rows: Iterable[Sequence[object]]
) -> None:
    with connection.cursor().copy(f"COPY {target} FROM STDIN") as copy:
        for row in rows:
            copy.write_row(row)
