from uuid import UUID

from apiflask import APIBlueprint

from humula.chat import service
from humula.chat.models import ChatRole
from humula.chat.participants import Participant
from humula.chat.schemas import MessagePage
from humula.core.pagination import PageQuery
from humula.customers.guards import customer_auth, get_current_customer
from humula.drivers.guards import driver_auth, get_current_driver

blueprint = APIBlueprint("chat", __name__, tag="Chat")


@blueprint.get("/orders/<uuid:order_id>/messages")
@blueprint.auth_required(customer_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(MessagePage)
def list_messages(order_id: UUID, query: PageQuery) -> MessagePage:
    """List the order's messages, newest first."""
    reader = Participant(ChatRole.CUSTOMER, get_current_customer().id)
    return service.list_messages(reader, order_id, query)


@blueprint.get("/driver/orders/<uuid:order_id>/messages")
@blueprint.auth_required(driver_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(MessagePage)
def list_driver_messages(order_id: UUID, query: PageQuery) -> MessagePage:
    """List the messages between this driver and the customer, newest first."""
    reader = Participant(ChatRole.DRIVER, get_current_driver().id)
    return service.list_messages(reader, order_id, query)
