"""Forwards `/drivers/…` to the driver simulator's control API."""

import httpx
from apiflask import APIBlueprint
from flask import Response, request

from dev.stack.console.context import get_context
from dev.stack.environment import LOOPBACK_HOST

TIMEOUT_SECONDS = 60

blueprint = APIBlueprint("drivers", __name__)


@blueprint.route("/drivers/<path:path>", methods=["GET", "POST", "PUT"])
def forward_to_simulator(path: str) -> Response:
    url = f"http://{LOOPBACK_HOST}:{get_context().stack.ports.drivers}/{path}"
    body = request.get_json(silent=True) or {}
    reply = httpx.request(request.method, url, json=body, timeout=TIMEOUT_SECONDS, trust_env=False)
    return Response(reply.content, reply.status_code, content_type="application/json")
