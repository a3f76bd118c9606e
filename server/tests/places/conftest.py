import pytest

from tests.support.maps import build_name_tags, run_import, write_extract

OLAYA_STREET = build_name_tags("Olaya Street", "شارع العليا", highway="secondary")

SMALL_MAP = [
    (build_name_tags("Riyadh", "الرياض", place="city"), (24.68, 46.70)),
    (build_name_tags("Jeddah", "جدة", place="city"), (21.54, 39.17)),
    (build_name_tags("Al Olaya", "حي العليا", place="neighbourhood"), (24.695, 46.68)),
    (build_name_tags("Al Aqiq", "حي العقيق", place="neighbourhood"), (24.765, 46.617)),
    (build_name_tags("Ar Rawdah", "حي الروضة", place="neighbourhood"), (24.735, 46.768)),
    (build_name_tags("Ar Rawdah", "حي الروضة", place="neighbourhood"), (21.56, 39.16)),
    (build_name_tags("Kingdom Centre", "مركز المملكة", shop="mall"), (24.7113, 46.6744)),
    (OLAYA_STREET, (24.690, 46.683), (24.700, 46.678)),
    (OLAYA_STREET, (24.700, 46.678), (24.710, 46.673)),
    ({"name": "Olaya St", "highway": "secondary"}, (24.710, 46.673), (24.720, 46.668)),
    (
        build_name_tags("King Abdulaziz Road", "طريق الملك عبدالعزيز", highway="primary"),
        *((24.70, 46.70), (24.72, 46.69)),
    ),
    ({"name": "شارع الخزامى", "highway": "residential"}, (24.760, 46.620), (24.762, 46.620)),
    ({"addr:housenumber": "7120", "addr:street": "Olaya Street"}, (24.6930, 46.6822)),
]


@pytest.fixture
def import_features(tmp_path):
    return lambda features: run_import(write_extract(tmp_path / "map.osm", features))


@pytest.fixture
def small_map(import_features):
    result = import_features(SMALL_MAP)
    assert result.exit_code == 0, result.exception


@pytest.fixture
def search_places(client):
    """Returns the labels that `GET /places/search` finds."""

    def search_labels(query, language="en", **parameters):
        response = client.get(
            "/places/search",
            query_string={"q": query, **parameters},
            headers={"Accept-Language": language},
        )
        return [item["label"] for item in response.json["items"]]

    return search_labels
