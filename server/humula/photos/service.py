import math
from collections.abc import Sequence
from datetime import timedelta
from typing import IO
from uuid import UUID

from flask import Response, send_file
from sqlalchemy import Select, SQLColumnExpression, bindparam, delete, select

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.errors import NotFoundError, RateLimitedError
from humula.customers.locking import lock_undeleted_customer
from humula.photos.errors import PhotoUnavailableError
from humula.photos.images import convert_to_jpeg
from humula.photos.models import Photo, PhotoAttachment
from humula.photos.storage import build_photo_path, write_photo_file

MAX_UPLOADS_PER_WINDOW = 30
UPLOAD_WINDOW = timedelta(hours=1)
CACHE_DURATION = timedelta(days=1)


def select_photo_ids(
    order_id: SQLColumnExpression[UUID], report_id: SQLColumnExpression[UUID] | None = None
) -> Select[UUID]:
    return (
        select(PhotoAttachment.photo_id)
        .where(
            PhotoAttachment.order_id == order_id,
            PhotoAttachment.report_id.is_not_distinct_from(report_id),
        )
        .order_by(PhotoAttachment.position)
    )


_PHOTO_IDS = select_photo_ids(bindparam("order_id"), bindparam("report_id"))


def save_photo(customer_id: UUID, stream: IO[bytes]) -> Photo:
    # The row comes first: the cleanup finds files only through their rows, and an upload that
    # is refused after it was decoded counts toward the limit too.
    lock_undeleted_customer(customer_id)
    _check_upload_rate(customer_id)
    photo = Photo(customer_id=customer_id)
    db.session.add(photo)
    db.session.commit()
    content = convert_to_jpeg(stream)
    # An account deletion either refuses this upload or waits until it can delete the file.
    lock_undeleted_customer(customer_id)
    write_photo_file(photo.id, content)
    db.session.commit()
    return photo


def attach_photos(
    customer_id: UUID, photo_ids: Sequence[UUID], order_id: UUID, report_id: UUID | None = None
) -> None:
    """Attach the customer's uploads to an order, or to a report about it. Does not commit."""
    unique_ids = list(dict.fromkeys(photo_ids))
    if not unique_ids:
        return
    # The lock keeps the cleanup from deleting an upload that is about to be used.
    owned_ids = db.session.scalars(
        select(Photo.id)
        .where(Photo.id.in_(unique_ids), Photo.customer_id == customer_id)
        .with_for_update(read=True, key_share=True)
    ).all()
    if len(owned_ids) != len(unique_ids):
        raise PhotoUnavailableError
    db.session.add_all(
        PhotoAttachment(photo_id=photo_id, order_id=order_id, report_id=report_id, position=index)
        for index, photo_id in enumerate(unique_ids)
    )


def detach_photos(order_id: UUID) -> None:
    """Make the photos of an order that was never placed count as unused. Does not commit."""
    db.session.execute(delete(PhotoAttachment).where(PhotoAttachment.order_id == order_id))


def list_photo_ids(order_id: UUID, report_id: UUID | None = None) -> list[UUID]:
    """List the order's item photos or, with `report_id`, the photos of that report."""
    return list(db.session.scalars(_PHOTO_IDS, {"order_id": order_id, "report_id": report_id}))


def get_customer_photo(customer_id: UUID, photo_id: UUID) -> Photo:
    photo = db.session.get(Photo, photo_id)
    if photo is None or photo.customer_id != customer_id:
        raise NotFoundError
    return photo


def get_item_photo(order_id: UUID, photo_id: UUID) -> Photo:
    """Get a photo that the order's driver may see: an item photo, never one of a report."""
    if photo_id not in list_photo_ids(order_id):
        raise NotFoundError
    return db.session.get_one(Photo, photo_id)


def send_photo(photo: Photo) -> Response:
    try:
        response = send_file(build_photo_path(photo.id), mimetype="image/jpeg", conditional=False)
    except FileNotFoundError as error:
        raise NotFoundError from error
    response.headers["Cache-Control"] = f"private, max-age={CACHE_DURATION.total_seconds():.0f}"
    response.headers["X-Content-Type-Options"] = "nosniff"
    response.vary.add("Authorization")
    return response


def _check_upload_rate(customer_id: UUID) -> None:
    window_start = get_current_time() - UPLOAD_WINDOW
    oldest_counted_time = db.session.scalar(
        select(Photo.created_at)
        .where(Photo.customer_id == customer_id, Photo.created_at > window_start)
        .order_by(Photo.created_at.desc())
        .offset(MAX_UPLOADS_PER_WINDOW - 1)
        .limit(1)
    )
    if oldest_counted_time is not None:
        delay = oldest_counted_time - window_start
        raise RateLimitedError(retry_after_seconds=math.ceil(delay.total_seconds()))
