from uuid import UUID

from apiflask import APIBlueprint

from humula.customers.guards import customer_auth, get_current_customer
from humula.invoices import service
from humula.invoices.schemas import TaxInvoice

blueprint = APIBlueprint("invoices", __name__, tag="Invoices")


@blueprint.get("/orders/<uuid:order_id>/invoice")
@blueprint.auth_required(customer_auth)
@blueprint.output(TaxInvoice)
def get_invoice(order_id: UUID) -> TaxInvoice:
    """Get the tax invoice of a completed order."""
    return TaxInvoice.model_validate(service.get_invoice(get_current_customer().id, order_id))
