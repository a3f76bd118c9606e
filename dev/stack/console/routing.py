"""Makes the routing service slow or fail."""

from typing import Annotated

import httpx
from apiflask import APIBlueprint
from pydantic import Field

from dev.stack.console.context import get_context
from dev.stack.environment import LOOPBACK_HOST
from humula.core.schemas import Schema

blueprint = APIBlueprint("routing", __name__)


class RoutingFaults(Schema):
    delay_seconds: Annotated[float, Field(ge=0, le=600)] = 0
    failing: bool = False


@blueprint.post("/routing/faults")
@blueprint.input(RoutingFaults, arg_name="body")
@blueprint.output(RoutingFaults)
def set_routing_faults(body: RoutingFaults) -> RoutingFaults:
    """Replace the faults. An empty object restores routing."""
    url = f"http://{LOOPBACK_HOST}:{get_context().stack.ports.valhalla}/faults"
    httpx.put(url, json=body.model_dump(), trust_env=False).raise_for_status()
    return body
