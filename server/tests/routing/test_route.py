import httpx
import polyline
import pytest

from humula.core.database import db

OLAYA_TO_AQIQ = {"from": "24.6951,46.6802", "to": "24.7743,46.6301"}
STRAIGHT_LINE_METERS = 10_157


def get_route(client, **overrides):
    return client.get("/route", query_string=OLAYA_TO_AQIQ | overrides)


def test_route_has_the_road_distance_and_duration(client):
    route = get_route(client).json

    assert (route["distanceMeters"], route["durationSeconds"]) == (12_300, 1_260)
    assert route["estimated"] is False


def test_polyline_has_precision_5(client):
    points = polyline.decode(get_route(client).json["polyline"], 5)

    assert points == [(24.6951, 46.6802), (24.7743, 46.6301)]


@pytest.mark.parametrize(
    "failure",
    [
        httpx.ConnectError("refused"),
        httpx.ReadTimeout("timed out"),
        httpx.Response(400, json={"error_code": 171}),
        httpx.Response(502, text="Bad Gateway"),
        httpx.Response(200, text="<html>"),
    ],
    ids=repr,
)
def test_routing_failure_falls_back_to_the_straight_line(client, valhalla, failure):
    valhalla.respond.side_effect = [failure]

    route = get_route(client).json

    assert route["estimated"] is True
    assert route["distanceMeters"] == pytest.approx(STRAIGHT_LINE_METERS * 1.3, abs=2)


def test_no_transaction_is_open_while_routing(client, valhalla):
    transaction_states = []

    def record_transaction_state(request):
        transaction_states.append(db.session().in_transaction())
        return valhalla.handle_request(request)

    valhalla.respond.side_effect = record_transaction_state

    get_route(client)

    assert transaction_states == [False]


def test_coordinates_may_have_arabic_digits_and_spaces(client, valhalla):
    get_route(client, to=" ٢٤٫٧٧٤٣ ، ٤٦٫٦٣٠١ ")

    assert valhalla.requests[0][1] == (24.7743, 46.6301)


@pytest.mark.parametrize("text", ["", "24.7", "91,46", "nan,46", "24,46,1", "a,b"])
def test_invalid_coordinates_are_refused(client, text):
    assert get_route(client, to=text).status_code == 422


def test_route_needs_a_token(anonymous_client):
    assert get_route(anonymous_client).status_code == 401
