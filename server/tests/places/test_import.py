import pytest

from humula.places.importing import service
from tests.support.maps import build_name_tags, run_import

pytestmark = pytest.mark.usefixtures("small_map")

ABHA = [(build_name_tags("Abha", "أبها", place="city"), (18.21, 42.50))]


def test_import_replaces_the_previous_places(import_features, search_places):
    import_features(ABHA)

    assert (search_places("Abha"), search_places("Jeddah")) == (["Abha"], [])


def test_search_reads_the_previous_places_during_an_import(
    import_features, search_places, monkeypatch
):
    labels_during_import = []
    monkeypatch.setattr(
        service,
        "_insert_search_keys",
        lambda *_: labels_during_import.extend(search_places("Jeddah")),
    )

    import_features(ABHA)

    assert labels_during_import == ["Jeddah"]


def test_corrupt_file_keeps_the_previous_places(tmp_path, search_places):
    path = tmp_path / "corrupt.osm.pbf"
    path.write_bytes(b"not a map")

    result = run_import(path)

    assert "Cannot import" in result.output
    assert search_places("Jeddah") == ["Jeddah"]


def test_extract_without_places_keeps_the_previous_places(import_features, search_places):
    result = import_features([({"highway": "residential"}, (24.7, 46.6), (24.8, 46.6))])

    assert "no named places" in result.output
    assert search_places("Jeddah") == ["Jeddah"]


def test_distant_streets_of_one_name_stay_separate(import_features, search_places):
    tags = build_name_tags("Ibn Sina", "ابن سينا", highway="residential")

    import_features(
        [*ABHA, (tags, (24.7, 46.6), (24.71, 46.6)), (tags, (18.2, 42.5), (18.2, 42.51))]
    )

    assert search_places("Ibn Sina") == ["Ibn Sina", "Ibn Sina, Abha"]
