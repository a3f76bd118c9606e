from apiflask import APIBlueprint

from humula.core.database import db
from humula.core.rate_limits import limiter
from humula.customers.guards import customer_auth
from humula.routing.schemas import Route, RouteQuery
from humula.routing.service import find_route

blueprint = APIBlueprint("routing", __name__, tag="Routing")


@blueprint.get("/route")
@limiter.limit("300/minute")
@blueprint.auth_required(customer_auth)
@blueprint.input(RouteQuery, location="query", arg_name="query")
@blueprint.output(Route)
def get_route(query: RouteQuery) -> Route:
    """Get the road route between two points."""
    # Returns the connection to the pool for the duration of the routing call.
    db.session.commit()
    return find_route(query.origin, query.destination)
