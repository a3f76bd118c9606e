from uuid import UUID

from apiflask import APIBlueprint

from humula.customers.guards import customer_auth, get_current_customer
from humula.orders.access import get_customer_order
from humula.sharing import service
from humula.sharing.schemas import SharedLink, SharingState

blueprint = APIBlueprint("sharing", __name__, tag="Sharing")


@blueprint.get("/orders/<uuid:order_id>/share-link")
@blueprint.auth_required(customer_auth)
@blueprint.output(SharingState)
def get_share_link(order_id: UUID) -> SharingState:
    """Get the move's link, if it is shared."""
    order = get_customer_order(get_current_customer().id, order_id)
    return SharingState(url=service.find_share_url(order))


@blueprint.put("/orders/<uuid:order_id>/share-link")
@blueprint.auth_required(customer_auth)
@blueprint.output(SharedLink)
def create_share_link(order_id: UUID) -> SharedLink:
    """Share the move. The link stays the same until it is revoked."""
    order = get_customer_order(get_current_customer().id, order_id)
    return SharedLink(url=service.share_order(order.id))


@blueprint.delete("/orders/<uuid:order_id>/share-link")
@blueprint.auth_required(customer_auth)
@blueprint.output(SharingState)
def revoke_share_link(order_id: UUID) -> SharingState:
    """Stop sharing. The link never works again."""
    service.revoke_link(get_customer_order(get_current_customer().id, order_id).id)
    return SharingState(url=None)
