from apiflask import APIBlueprint

from humula.core.rate_limits import limiter
from humula.customers.guards import customer_auth
from humula.pricing.catalog import build_item_catalog
from humula.pricing.quotes import build_quote
from humula.pricing.recommendation import recommend_vehicle
from humula.pricing.schemas import (
    ItemCatalog,
    Quote,
    QuoteRequest,
    RecommendationRequest,
    VehicleRecommendation,
)

blueprint = APIBlueprint("pricing", __name__, tag="Quotes")


@blueprint.post("/quotes")
@limiter.limit("300/minute")
@blueprint.auth_required(customer_auth)
@blueprint.input(QuoteRequest, arg_name="body")
@blueprint.output(Quote)
def get_quote(body: QuoteRequest) -> Quote:
    """Price a trip for every active vehicle type. Nothing is stored."""
    return build_quote(body.pickup, body.dropoff, body.loader_count)


@blueprint.get("/item-catalog")
@blueprint.auth_required(customer_auth)
@blueprint.output(ItemCatalog)
def get_item_catalog() -> ItemCatalog:
    """List the items that can be counted, and the typical items of each home size."""
    return build_item_catalog()


@blueprint.post("/vehicle-recommendations")
@blueprint.auth_required(customer_auth)
@blueprint.input(RecommendationRequest, arg_name="body")
@blueprint.output(VehicleRecommendation)
def get_vehicle_recommendation(body: RecommendationRequest) -> VehicleRecommendation:
    """Find the smallest vehicle that fits the items. Nothing is stored."""
    return recommend_vehicle(body.item_counts)
