"""A customer's Home, Work and named places."""

from uuid import UUID

from sqlalchemy import delete, func, select

from humula.core.database import db
from humula.core.errors import NotFoundError
from humula.customers.locking import lock_undeleted_customer
from humula.places.errors import (
    SavedPlaceLimitError,
    SavedPlaceNameRequiredError,
    SavedPlaceOutsideServiceAreaError,
)
from humula.places.models import SavedPlace, SavedPlaceKind
from humula.places.schemas import SavedPlaceRequest
from humula.places.service_area import is_inside_saudi_arabia

MAX_NAMED_PLACE_COUNT = 20


def list_saved_places(customer_id: UUID) -> list[SavedPlace]:
    """Return Home, then Work, then the named places from the oldest."""
    places = db.session.scalars(select(SavedPlace).where(SavedPlace.customer_id == customer_id))
    kinds = list(SavedPlaceKind)
    return sorted(places, key=lambda place: (kinds.index(place.kind), place.created_at, place.id))


def save_place(customer_id: UUID, place_id: UUID, request: SavedPlaceRequest) -> SavedPlace:
    """Create or update a place. A new Home or Work replaces the previous one."""
    is_named = request.kind is SavedPlaceKind.OTHER
    if is_named and not request.name:
        raise SavedPlaceNameRequiredError
    if not is_inside_saudi_arabia(request):
        raise SavedPlaceOutsideServiceAreaError

    lock_undeleted_customer(customer_id)
    place = db.session.get(SavedPlace, place_id) or SavedPlace(id=place_id, customer_id=customer_id)
    if place.customer_id != customer_id:
        raise NotFoundError
    _enforce_count_limit(place, request.kind)

    place.kind = request.kind
    place.name = request.name if is_named else None
    place.lat, place.lng = request.lat, request.lng
    place.label, place.note = request.label, request.note or None
    db.session.add(place)
    db.session.commit()
    return place


def delete_saved_place(customer_id: UUID, place_id: UUID) -> None:
    """Delete the place if the customer has it, so that a repeated request also succeeds."""
    db.session.execute(
        delete(SavedPlace).where(SavedPlace.id == place_id, SavedPlace.customer_id == customer_id)
    )
    db.session.commit()


def _enforce_count_limit(place: SavedPlace, kind: SavedPlaceKind) -> None:
    is_other_of_kind = (
        (SavedPlace.customer_id == place.customer_id)
        & (SavedPlace.kind == kind)
        & (SavedPlace.id != place.id)
    )
    if kind is not SavedPlaceKind.OTHER:
        db.session.execute(delete(SavedPlace).where(is_other_of_kind))
    elif (
        db.session.scalars(select(func.count()).where(is_other_of_kind)).one()
        >= MAX_NAMED_PLACE_COUNT
    ):
        raise SavedPlaceLimitError(max_count=MAX_NAMED_PLACE_COUNT)
