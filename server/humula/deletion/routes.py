from apiflask import APIBlueprint

from humula.auth.guards import get_current_token, user_auth
from humula.customers.guards import customer_auth, get_current_customer
from humula.deletion import service
from humula.deletion.schemas import DeletionBlockers

blueprint = APIBlueprint("deletion", __name__, tag="Profile")


@blueprint.get("/me/deletion-blockers")
@blueprint.auth_required(customer_auth)
@blueprint.output(DeletionBlockers)
def get_deletion_blockers() -> DeletionBlockers:
    """Get what must end before the account can be deleted."""
    return service.find_blockers(get_current_customer().id)


@blueprint.delete("/me")
@blueprint.auth_required(user_auth)
@blueprint.output({}, status_code=204)
def delete_account() -> str:
    """Delete the account. An active order, a pending payment or a balance gives 409."""
    service.delete_account(get_current_token().auth_user_id)
    return ""
