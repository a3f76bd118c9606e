from uuid import UUID

from apiflask import APIBlueprint, FileSchema
from flask import Response

from humula.core.errors import NotFoundError
from humula.dispatch import assignment, offers, progress
from humula.dispatch.schemas import (
    ActiveDriverOrder,
    AvailabilityRequest,
    DriverOrder,
    DriverOrderState,
    DriverProfile,
    OfferList,
    StatusRequest,
)
from humula.dispatch.serializers import build_driver_order
from humula.drivers.guards import driver_auth, get_current_driver
from humula.orders.status import OrderStatus
from humula.photos.service import get_item_photo, send_photo

blueprint = APIBlueprint("dispatch", __name__, url_prefix="/driver", tag="Driver")


@blueprint.get("/me")
@blueprint.auth_required(driver_auth)
@blueprint.output(DriverProfile)
def get_driver_profile() -> DriverProfile:
    """Get the driver's own record."""
    return DriverProfile.model_validate(get_current_driver())


@blueprint.put("/availability")
@blueprint.auth_required(driver_auth)
@blueprint.input(AvailabilityRequest, arg_name="body")
@blueprint.output(DriverProfile)
def set_availability(body: AvailabilityRequest) -> DriverProfile:
    """Start or stop receiving offers."""
    assignment.set_availability(get_current_driver(), body.available)
    return DriverProfile.model_validate(get_current_driver())


@blueprint.get("/offers")
@blueprint.auth_required(driver_auth)
@blueprint.output(OfferList)
def list_offers() -> OfferList:
    """List the orders near the driver's latest position, nearest first."""
    return OfferList(items=offers.list_offers(get_current_driver()))


@blueprint.get("/orders/active")
@blueprint.auth_required(driver_auth)
@blueprint.output(ActiveDriverOrder)
def get_active_driver_order() -> ActiveDriverOrder:
    """Get the order that the driver works on. Its addresses are not available afterwards."""
    order = offers.find_active_order(get_current_driver())
    return ActiveDriverOrder(order=build_driver_order(order) if order else None)


@blueprint.post("/orders/<uuid:order_id>/accept")
@blueprint.auth_required(driver_auth)
@blueprint.output(DriverOrder)
def accept_order(order_id: UUID) -> DriverOrder:
    """Accept an offer. Of several drivers, the first wins and the others get 409."""
    return build_driver_order(assignment.accept_order(get_current_driver().id, order_id))


@blueprint.post("/orders/<uuid:order_id>/withdraw")
@blueprint.auth_required(driver_auth)
@blueprint.output(DriverOrderState)
def withdraw_from_order(order_id: UUID) -> DriverOrderState:
    """Give the order up before arriving at the pickup. It searches for another driver."""
    order = assignment.withdraw_from_order(get_current_driver().id, order_id)
    return DriverOrderState.model_validate(order)


@blueprint.post("/orders/<uuid:order_id>/status")
@blueprint.auth_required(driver_auth)
@blueprint.input(StatusRequest, arg_name="body")
@blueprint.output(DriverOrderState)
def advance_order(order_id: UUID, body: StatusRequest) -> DriverOrderState:
    """Move the order one step. `delivered` needs `deliveryCode` if the customer asked for one."""
    status = OrderStatus(body.status)
    order = progress.advance_order(get_current_driver().id, order_id, status, body.delivery_code)
    return DriverOrderState.model_validate(order)


@blueprint.get("/orders/<uuid:order_id>/photos/<uuid:photo_id>")
@blueprint.auth_required(driver_auth)
@blueprint.output(FileSchema(), content_type="image/jpeg")
def get_order_photo(order_id: UUID, photo_id: UUID) -> Response:
    """Get an item photo of the order that the driver works on."""
    order = offers.find_active_order(get_current_driver())
    if order is None or order.id != order_id:
        raise NotFoundError
    return send_photo(get_item_photo(order_id, photo_id))
