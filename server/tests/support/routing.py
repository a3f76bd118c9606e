"""Replaces Valhalla in every test with a stub whose routes are 12.3 km and 21 minutes long."""

import json
from unittest.mock import Mock

import httpx
import polyline
import pytest

from humula.core.settings import get_settings


class ValhallaStub:
    """Set `distance_meters`, `duration_seconds` or `available` to change the next routes."""

    def __init__(self):
        self.distance_meters = 12_300
        self.duration_seconds = 1_260
        self.available = True
        # The [(lat, lng), (lat, lng)] of each request.
        self.requests = []
        # Its `side_effect` can be replaced with other responses or exceptions.
        self.respond = Mock(side_effect=self.handle_request)

    def handle_request(self, request):
        locations = json.loads(request.content)["locations"]
        points = [(location["lat"], location["lon"]) for location in locations]
        self.requests.append(points)
        if not self.available:
            raise httpx.ConnectError("The stub has available=False")
        summary = {
            "length": self.distance_meters / 1000,
            "time": self.duration_seconds / get_settings().routing_traffic_factor,
        }
        legs = [{"shape": polyline.encode(points, 6)}]
        return httpx.Response(200, json={"trip": {"summary": summary, "legs": legs}})


@pytest.fixture(autouse=True)
def valhalla(app, monkeypatch):
    stub = ValhallaStub()
    transport = httpx.MockTransport(stub.respond)
    client = httpx.Client(base_url="http://valhalla.test", transport=transport, trust_env=False)
    monkeypatch.setitem(app.extensions, "valhalla", client)
    return stub
