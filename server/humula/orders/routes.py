from uuid import UUID

from apiflask import APIBlueprint

from humula.core.pagination import PageQuery
from humula.customers.guards import customer_auth, get_current_customer
from humula.orders import cancellation, confirmation, paying, queries
from humula.orders.schemas import (
    ActiveOrder,
    AuthorizationRequest,
    AuthorizationResult,
    CancellationRequest,
    OrderDetail,
    OrderPage,
    OrderReference,
    OrderRequest,
    WalletSource,
)
from humula.payments.schemas import IdempotencyHeaders, PaymentResult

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
    return ActiveOrder(order=queries.find_active_order_detail(get_current_customer().id))


@blueprint.get("/orders/<uuid:order_id>")
@blueprint.auth_required(customer_auth)
@blueprint.output(OrderDetail)
def get_order(order_id: UUID) -> OrderDetail:
    """Get one order."""
    return queries.get_order_detail(get_current_customer().id, order_id)


@blueprint.post("/orders")
@blueprint.auth_required(customer_auth)
@blueprint.input(IdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(OrderRequest, arg_name="body")
@blueprint.output(OrderDetail, status_code=201)
def create_order(headers: IdempotencyHeaders, body: OrderRequest) -> OrderDetail:
    """Confirm an order. The wallet pays at once; a card order waits for `/payments/authorize`.

    Refused with 409 `price_changed` or `active_order_exists`. A repeated key returns the first
    order in its present status.
    """
    customer_id = get_current_customer().id
    order = confirmation.confirm_order(customer_id, headers.idempotency_key, body)
    return queries.get_order_detail(customer_id, order.id)


@blueprint.post("/orders/<uuid:order_id>/cancel")
@blueprint.auth_required(customer_auth)
@blueprint.input(CancellationRequest, arg_name="body")
@blueprint.output(OrderDetail)
def cancel_order(order_id: UUID, body: CancellationRequest) -> OrderDetail:
    """Cancel an order. Refused with 409 `cancellation_fee_changed` or `support_required`."""
    customer_id = get_current_customer().id
    cancellation.cancel_by_customer(customer_id, order_id, body)
    return queries.get_order_detail(customer_id, order_id)


@blueprint.post("/payments/authorize")
@blueprint.auth_required(customer_auth)
@blueprint.input(IdempotencyHeaders, location="headers", arg_name="headers")
@blueprint.input(AuthorizationRequest, arg_name="body")
@blueprint.output(AuthorizationResult)
def authorize_payment(
    headers: IdempotencyHeaders, body: AuthorizationRequest
) -> AuthorizationResult:
    """Hold a new order's total, or pay for a delivered order whose capture was refused.

    After a 503, repeat the request with the same key.
    """
    customer_id, result = get_current_customer().id, None
    if isinstance(body.source, WalletSource):
        paying.pay_from_wallet(customer_id, body.order_id)
    else:
        payment = paying.pay_by_card(
            customer_id, body.order_id, headers.idempotency_key, body.source
        )
        result = PaymentResult.from_payment(payment)
    order = queries.get_order_detail(customer_id, body.order_id)
    return AuthorizationResult(order=order, payment=result)


@blueprint.post("/payments/capture")
@blueprint.auth_required(customer_auth)
@blueprint.input(OrderReference, arg_name="body")
@blueprint.output(OrderDetail)
def capture_payment(body: OrderReference) -> OrderDetail:
    """Capture a delivered order's hold now. The server also does this unasked."""
    customer_id = get_current_customer().id
    paying.capture_hold(customer_id, body.order_id)
    return queries.get_order_detail(customer_id, body.order_id)


@blueprint.post("/payments/release")
@blueprint.auth_required(customer_auth)
@blueprint.input(OrderReference, arg_name="body")
@blueprint.output(OrderDetail)
def release_payment(body: OrderReference) -> OrderDetail:
    """Release a cancelled or expired order's hold now. The server also does this unasked."""
    customer_id = get_current_customer().id
    paying.release_hold(customer_id, body.order_id)
    return queries.get_order_detail(customer_id, body.order_id)
