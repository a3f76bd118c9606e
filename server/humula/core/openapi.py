"""Completes the OpenAPI document from which the app's types and endpoints are generated."""

import json
import re
from collections.abc import Iterator
from typing import Any

from apiflask import APIFlask
from pydantic.alias_generators import to_camel
from pydantic.json_schema import models_json_schema

from humula.core.errors import ErrorResponse
from humula.core.realtime import ServerEvent, SocketSchema
from humula.core.schemas import Schema

JsonObject = dict[str, Any]

SCHEMA_REFERENCE = "#/components/schemas/{model}"


def configure_openapi(app: APIFlask) -> None:
    app.config.update(
        OPENAPI_VERSION="3.1.0",
        AUTO_OPERATION_ID=True,
        AUTO_SERVERS=False,
        AUTO_VALIDATION_ERROR_RESPONSE=False,
        AUTO_AUTH_ERROR_RESPONSE=False,
        AUTO_404_RESPONSE=False,
    )
    app.spec_processor(lambda spec: _complete_spec(app, spec))


def _complete_spec(app: APIFlask, spec: Any) -> JsonObject:
    # APIFlask names a nested schema `Parent.Child`, once per parent.
    document: JsonObject = json.loads(re.sub(r'(/schemas/)\w+\.(\w+")', r"\1\2", json.dumps(spec)))
    schemas = document["components"].get("schemas", {})
    schemas = {name.split(".")[-1]: schema for name, schema in schemas.items()}
    document["components"]["schemas"] = schemas | _build_unreferenced_schemas()

    view_names = {
        endpoint.replace(".", "_"): view.__name__ for endpoint, view in app.view_functions.items()
    }
    for path in document["paths"].values():
        for operation in path.values():
            _, endpoint = operation["operationId"].split("_", 1)
            operation["operationId"] = to_camel(view_names[endpoint])
            operation["responses"]["default"] = {
                "description": "A refusal or failure",
                "content": {"application/json": {"schema": _build_reference(ErrorResponse)}},
            }
    document["paths"]["/socket.io/"] = {"get": _describe_socket()}
    return document


def _describe_socket() -> JsonObject:
    """Describe the socket as an operation, because generators omit unreferenced schemas."""
    references = [_build_reference(model) for model in _list_socket_schemas()]
    payload = {"anyOf": [{"$ref": SCHEMA_REFERENCE.format(model="ServerEvents")}, *references]}
    return {
        "operationId": "openSocket",
        "summary": "Open a Socket.IO connection, with the token in the handshake's `auth.token`.",
        "tags": ["Socket"],
        "responses": {
            "101": {
                "description": "The payloads of the events",
                "content": {"application/json": {"schema": payload}},
            }
        },
    }


def _build_unreferenced_schemas() -> JsonObject:
    """Build the error and socket schemas, which no route declares."""
    payloads = _list_socket_schemas()
    models: list[type[Schema]] = [ErrorResponse, *payloads]
    _, definitions = models_json_schema(
        [(model, "validation") for model in models],
        ref_template=SCHEMA_REFERENCE,
    )
    events = {
        model.event_name: _build_reference(model)
        for model in payloads
        if issubclass(model, ServerEvent)
    }
    event_map = {"type": "object", "properties": events, "required": sorted(events)}
    return {**definitions["$defs"], "ServerEvents": event_map}


def _list_socket_schemas() -> list[type[SocketSchema]]:
    models = {model for model in _iterate_subclasses(SocketSchema) if model is not ServerEvent}
    return sorted(models, key=lambda model: model.__name__)


def _iterate_subclasses(parent: type[SocketSchema]) -> Iterator[type[SocketSchema]]:
    for child in parent.__subclasses__():
        yield child
        yield from _iterate_subclasses(child)


def _build_reference(model: type) -> JsonObject:
    return {"$ref": SCHEMA_REFERENCE.format(model=model.__name__)}
