"""The HTTP API through which tests and the console control the drivers."""

from typing import Annotated, Literal, cast

from apiflask import APIBlueprint
from flask import current_app
from pydantic import Field

from dev.stack.driver_simulator.connection import JsonObject, RefusalError
from dev.stack.driver_simulator.driver import STEPS, SimulatedDriver
from dev.stack.driver_simulator.fleet import Fleet
from humula.core.schemas import Schema

blueprint = APIBlueprint("control", __name__)


class ModeRequest(Schema):
    automatic: bool


class OnlineRequest(Schema):
    online: bool


class AcceptRequest(Schema):
    driver_name: str | None = None


class AdvanceRequest(Schema):
    """Without `status`, one step."""

    status: Literal["arrived_pickup", "loading", "in_transit", "delivered"] | None = None
    delivery_code: str | None = None


class StepRequest(Schema):
    meters: Annotated[float, Field(ge=0)] = 150


class ReplyRequest(Schema):
    body: str


@blueprint.errorhandler(RefusalError)
def handle_refusal(error: RefusalError) -> tuple[JsonObject, int]:
    return error.body, error.status_code


@blueprint.get("/fleet")
def get_fleet_state() -> JsonObject:
    fleet = _get_fleet()
    drivers = [driver for driver in fleet.drivers if driver.online or not driver.account.reserve]
    return {"automatic": fleet.automatic, "drivers": list(map(_describe_driver, drivers))}


@blueprint.put("/fleet/mode")
@blueprint.input(ModeRequest, arg_name="body")
def set_mode(body: ModeRequest) -> JsonObject:
    _get_fleet().automatic = body.automatic
    return get_fleet_state()


@blueprint.put("/fleet/online")
@blueprint.input(OnlineRequest, arg_name="body")
def set_fleet_online(body: OnlineRequest) -> JsonObject:
    """Going online also refreshes the idle drivers' positions, as after advancing the clock."""
    _get_fleet().set_regular_drivers_online(body.online)
    return get_fleet_state()


@blueprint.get("/offers")
def list_offers() -> JsonObject:
    offers: dict[str, JsonObject] = {}
    for driver in _get_fleet().drivers:
        if driver.online and not driver.is_busy:
            offers |= {offer["id"]: offer for offer in driver.list_offers()}
    return {"items": list(offers.values())}


@blueprint.post("/orders/<order_id>/accept")
@blueprint.input(AcceptRequest, arg_name="body")
def accept_order(order_id: str, body: AcceptRequest) -> JsonObject:
    return _describe_driver(_get_fleet().assign_driver(order_id, body.driver_name))


@blueprint.post("/orders/<order_id>/advance")
@blueprint.input(AdvanceRequest, arg_name="body")
def advance_order(order_id: str, body: AdvanceRequest) -> JsonObject:
    with _get_fleet().lock_order_driver(order_id) as driver:
        if not driver.is_busy:
            message = f"Order {order_id} is {driver.order['status']}"
            raise RefusalError(409, {"code": "invalid_transition", "message": message})
        step_index = STEPS.index(driver.order["status"])
        for _ in range(STEPS.index(body.status) - step_index if body.status else 1):
            driver.advance_order(body.delivery_code)
        return _describe_driver(driver)


@blueprint.post("/orders/<order_id>/step")
@blueprint.input(StepRequest, arg_name="body")
def drive_forward(order_id: str, body: StepRequest) -> JsonObject:
    """Move along the route and send one position, even while paused."""
    with _get_fleet().lock_order_driver(order_id) as driver:
        driver.drive_forward(body.meters)
        return _describe_driver(driver)


@blueprint.post("/orders/<order_id>/<any(pause, resume, offline, online, read, withdraw):action>")
def run_action(order_id: str, action: str) -> JsonObject:
    with _get_fleet().lock_order_driver(order_id) as driver:
        actions = {
            "pause": driver.pause_positions,
            "resume": driver.resume_positions,
            "offline": driver.go_offline,
            "online": driver.go_online,
            "read": driver.mark_messages_read,
            "withdraw": driver.withdraw_from_order,
        }
        actions[action]()
        return _describe_driver(driver)


@blueprint.post("/orders/<order_id>/messages")
@blueprint.input(ReplyRequest, arg_name="body")
def send_reply(order_id: str, body: ReplyRequest) -> JsonObject:
    with _get_fleet().lock_order_driver(order_id) as driver:
        return driver.send_message(body.body)


@blueprint.get("/orders/<order_id>/messages")
def list_received_messages(order_id: str) -> JsonObject:
    """List every customer message that reached the order's driver, repeats included."""
    with _get_fleet().lock_order_driver(order_id) as driver:
        driver.reconnect_if_needed()
        return {"items": driver.received_messages}


def _get_fleet() -> Fleet:
    return cast(Fleet, current_app.extensions["fleet"])


def _describe_driver(driver: SimulatedDriver) -> JsonObject:
    return {
        **driver.account.model_dump(mode="json", include={"id", "full_name", "vehicle_code"}),
        **driver.vehicle.position.model_dump(),
        "online": driver.online,
        "paused": driver.paused,
        "busy": driver.is_busy,
        "order": driver.order or None,
    }
