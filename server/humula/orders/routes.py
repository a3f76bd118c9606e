from uuid import UUID

from apiflask import APIBlueprint

from humula.core.pagination import PageQuery
from humula.customers.guards import customer_auth, get_current_customer
from humula.orders import queries
from humula.orders.schemas import ActiveOrder, OrderDetail, OrderPage

blueprint = APIBlueprint("orders", __name__, tag="Orders")


@blueprint.get("/orders")
@blueprint.auth_required(customer_auth)
@blueprint.input(PageQuery, location="query", arg_name="query")
@blueprint.output(OrderPage)
def list_orders(query: PageQuery) -> OrderPage:
    """List the customer's orders: the active one, then past ones, newest first."""
    return queries.list_orders(get_current_customer().id, query)


@blueprint.get("/orders/active")
@blueprint.auth_required(customer_auth)
@blueprint.output(ActiveOrder)
def get_active_order() -> ActiveOrder:
    """Get the order that is between `searching` and `delivered`, if there is one."""
    order = queries.find_active_order(get_current_customer().id)
    return ActiveOrder(order=queries.build_order_detail(order) if order else None)


@blueprint.get("/orders/<uuid:order_id>")
@blueprint.auth_required(customer_auth)
@blueprint.output(OrderDetail)
def get_order(order_id: UUID) -> OrderDetail:
    """Get one order."""
    return queries.get_order_detail(get_current_customer().id, order_id)
