from uuid import UUID

from apiflask import APIBlueprint

from humula.core.geo import Coordinates
from humula.core.language import get_request_language
from humula.customers.guards import customer_auth, get_current_customer
from humula.places import geocoding, saved_places
from humula.places.schemas import (
    PlaceMatch,
    PlaceSearchQuery,
    PlaceSearchResults,
    ReverseGeocodeQuery,
    SavedPlaceEntry,
    SavedPlaceList,
    SavedPlaceRequest,
)
from humula.places.search import service as search

CENTRAL_RIYADH = Coordinates(lat=24.7136, lng=46.6753)

blueprint = APIBlueprint("places", __name__, tag="Places")


@blueprint.get("/places/search")
@blueprint.auth_required(customer_auth)
@blueprint.input(PlaceSearchQuery, location="query", arg_name="query")
@blueprint.output(PlaceSearchResults)
def search_places(query: PlaceSearchQuery) -> PlaceSearchResults:
    """Find places by name, or the point in pasted coordinates or a map link."""
    return search.search_places(query.q, query.proximity or CENTRAL_RIYADH, get_request_language())


@blueprint.get("/places/reverse-geocode")
@blueprint.auth_required(customer_auth)
@blueprint.input(ReverseGeocodeQuery, location="query", arg_name="query")
@blueprint.output(PlaceMatch)
def reverse_geocode(query: ReverseGeocodeQuery) -> PlaceMatch:
    """Name a point, and tell whether it is inside Saudi Arabia."""
    return geocoding.reverse_geocode(query.coordinates, get_request_language())


@blueprint.get("/saved-places")
@blueprint.auth_required(customer_auth)
@blueprint.output(SavedPlaceList)
def list_saved_places() -> SavedPlaceList:
    """List Home, Work and the named places."""
    places = saved_places.list_saved_places(get_current_customer().id)
    return SavedPlaceList.model_validate({"items": places})


@blueprint.put("/saved-places/<uuid:place_id>")
@blueprint.auth_required(customer_auth)
@blueprint.input(SavedPlaceRequest, arg_name="body")
@blueprint.output(SavedPlaceEntry)
def save_place(place_id: UUID, body: SavedPlaceRequest) -> SavedPlaceEntry:
    """Create or update a place under an id that the client chooses."""
    place = saved_places.save_place(get_current_customer().id, place_id, body)
    return SavedPlaceEntry.model_validate(place)


@blueprint.delete("/saved-places/<uuid:place_id>")
@blueprint.auth_required(customer_auth)
@blueprint.output({}, status_code=204)
def delete_saved_place(place_id: UUID) -> str:
    """Delete a saved place."""
    saved_places.delete_saved_place(get_current_customer().id, place_id)
    return ""
