"""The client against the real Valhalla engine, on the sample city."""

import os
from unittest import mock

import httpx
import polyline
import pytest

from dev.stack.map_extract import prepare_extract
from dev.stack.processes import define_valhalla
from dev.stack.sample_city import AL_AQIQ, AL_OLAYA
from dev.stack.supervisor import Supervisor, is_port_open
from humula.core.geo import Coordinates
from humula.core.settings import get_settings
from humula.routing.service import find_route, find_routes
from humula.routing.valhalla import configure_valhalla

DESERT = Coordinates(lat=24.95, lng=47.12)


@pytest.fixture(scope="module")
def valhalla_process(stack):
    with mock.patch.dict(os.environ, OSM_EXTRACT_PATH=""):
        prepare_extract(stack)
        spec = define_valhalla(stack)
    supervisor = Supervisor([spec])
    supervisor.start_process(spec.name)
    supervisor.wait_until(lambda: is_port_open(spec.port), "Valhalla to listen")
    yield
    supervisor.stop_all_processes()


@pytest.fixture(autouse=True)
def _use_real_valhalla(app, valhalla, valhalla_process):
    configure_client(app, timeout_seconds=30)
    yield
    set_faults()


def configure_client(app, timeout_seconds):
    update = {"routing_timeout_seconds": timeout_seconds}
    configure_valhalla(app, get_settings().model_copy(update=update))


def set_faults(**faults):
    httpx.put(f"{get_settings().valhalla_url}/faults", json=faults, trust_env=False)


def test_olaya_to_aqiq_is_12_3_km_by_road():
    route = find_route(AL_OLAYA, AL_AQIQ)

    assert (route.distance_meters, route.estimated) == (12_300, False)


def test_polyline_starts_at_the_origin():
    first_point = polyline.decode(find_route(AL_OLAYA, AL_AQIQ).polyline)[0]

    assert first_point == pytest.approx((AL_OLAYA.lat, AL_OLAYA.lng), abs=1e-4)


def test_point_far_from_any_road_is_estimated_without_affecting_other_routes():
    routes = find_routes([(DESERT, AL_OLAYA), (AL_OLAYA, AL_AQIQ)])

    assert [route.estimated for route in routes] == [True, False]


def test_failing_service_gives_an_estimate():
    set_faults(failing=True)

    assert find_route(AL_OLAYA, AL_AQIQ).estimated


def test_slow_service_gives_an_estimate(app):
    configure_client(app, timeout_seconds=0.05)
    set_faults(delaySeconds=60)

    assert find_route(AL_OLAYA, AL_AQIQ).estimated
