"""Hypothesis sends arbitrary JSON, and valid payloads with one field replaced, to every event."""

from typing import NamedTuple
from uuid import uuid4

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from humula.chat.schemas import SendMessageAcknowledgement
from humula.core.errors import ErrorResponse
from humula.core.realtime import CUSTOMER_NAMESPACE, DRIVER_NAMESPACE, socketio
from humula.core.schemas import Schema
from humula.tracking.schemas import PositionAcknowledgement
from tests.support.fuzzing import BOUNDARY_TEXTS, EXAMPLE_COUNT, FUZZ_SETTINGS, iterate_mutations
from tests.support.raw_socket import open_raw_socket, send_handshake


class Event(NamedTuple):
    namespace: str
    name: str
    acknowledgement: type[Schema]
    valid_fields: dict


MESSAGE_ID = str(uuid4())
MESSAGE_FIELDS = {"clientMessageId": MESSAGE_ID, "body": "Third floor"}
POSITION_FIELDS = {
    "lat": 24.7,
    "lng": 46.7,
    "heading": 90,
    "recordedAt": "2027-01-01T00:00:00Z",
    "ageSeconds": 0,
}
EVENTS = [
    Event(CUSTOMER_NAMESPACE, "chat:send", SendMessageAcknowledgement, MESSAGE_FIELDS),
    Event(CUSTOMER_NAMESPACE, "chat:read", Schema, {}),
    Event(CUSTOMER_NAMESPACE, "order:received", Schema, {"version": 1}),
    Event(DRIVER_NAMESPACE, "chat:send", SendMessageAcknowledgement, MESSAGE_FIELDS),
    Event(DRIVER_NAMESPACE, "chat:read", Schema, {}),
    Event(DRIVER_NAMESPACE, "driver:location", PositionAcknowledgement, POSITION_FIELDS),
]

JSON_VALUES = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda values: st.lists(values, max_size=3) | st.dictionaries(st.text(), values, max_size=3),
    max_leaves=5,
)

for_each_event = pytest.mark.parametrize(
    "event", EVENTS, ids=lambda event: f"{event.namespace} {event.name}"
)


@pytest.fixture
def send_payload(event, connect_socket, customer_token, driver_token, clock):
    token = driver_token if event.namespace == DRIVER_NAMESPACE else customer_token
    socket = connect_socket(token, event.namespace)

    def send_within_rate_limits(payload):
        clock.advance(seconds=2)
        # With a repeated id the server would not store the message.
        if isinstance(payload, dict) and payload.get("clientMessageId") == MESSAGE_ID:
            payload = {**payload, "clientMessageId": str(uuid4())}
        return socket.send_event(event.name, payload)

    return send_within_rate_limits


@pytest.fixture
def valid_payload(event, assigned_order):
    return {"orderId": str(assigned_order.id), **event.valid_fields}


def assert_reply_is_in_schema(event, reply, payload):
    if "error" in reply:
        error = ErrorResponse.model_validate(reply["error"])
        assert error.code not in ("internal_error", "service_unavailable"), ascii(payload)
    else:
        assert event.acknowledgement.model_validate(reply).model_dump(mode="json") == reply


def test_every_handled_event_is_listed():
    handled_events = {
        (namespace, name)
        for namespace, handlers in socketio.server.handlers.items()
        for name in handlers.keys() - {"connect", "disconnect"}
    }

    assert {(event.namespace, event.name) for event in EVENTS} == handled_events


@for_each_event
def test_valid_payload_is_accepted(event, send_payload, valid_payload):
    assert "error" not in send_payload(valid_payload)


@for_each_event
def test_boundary_value_in_any_field_is_answered(event, send_payload, valid_payload):
    for payload in iterate_mutations(valid_payload):
        assert_reply_is_in_schema(event, send_payload(payload), payload)


@for_each_event
@settings(FUZZ_SETTINGS, max_examples=3 * EXAMPLE_COUNT)
@given(data=st.data())
def test_arbitrary_payload_is_answered(event, send_payload, valid_payload, data):
    changes = st.dictionaries(st.sampled_from(list(valid_payload)), JSON_VALUES, max_size=1)
    payload = data.draw(JSON_VALUES | changes.map(lambda fields: valid_payload | fields))

    assert_reply_is_in_schema(event, send_payload(payload), payload)


@for_each_event
def test_extra_argument_is_refused_as_invalid_input(event, send_payload, valid_payload):
    reply = send_payload((valid_payload, valid_payload))

    assert reply["error"]["code"] == "invalid_input"


@pytest.mark.parametrize("namespace", [CUSTOMER_NAMESPACE, DRIVER_NAMESPACE])
def test_malformed_token_is_refused_as_invalid(server_url, namespace):
    connection = open_raw_socket(server_url)
    for token in [*BOUNDARY_TEXTS, "a.b.c", 1, None, []]:
        reply = send_handshake(connection, token, namespace)

        assert reply["data"] == {"code": "invalid_token"}, ascii(token)
    connection.shutdown()
