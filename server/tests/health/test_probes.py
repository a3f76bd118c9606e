import pytest

from tests.support.production import find_closed_port, run_production_server


@pytest.fixture(scope="module")
def server_without_storage(app):
    with run_production_server(
        DATABASE_URL=f"postgresql://postgres@127.0.0.1:{find_closed_port()}/humula"
    ) as server:
        yield server


def test_server_with_storage_is_ready(anonymous_client):
    assert anonymous_client.get("/health/ready").json == {"status": "ok"}


def test_server_without_database_is_not_ready(server_without_storage):
    response = server_without_storage.http.get("/health/ready")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_server_without_database_is_alive(server_without_storage):
    assert server_without_storage.http.get("/health/live").status_code == 200
