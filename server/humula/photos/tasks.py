from datetime import timedelta

from celery import shared_task
from sqlalchemy import exists, select

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.photos.erasure import delete_photos
from humula.photos.models import Photo, PhotoAttachment

# Long enough for a customer to come back to a saved draft.
UNUSED_PHOTO_RETENTION = timedelta(days=7)
DELETION_BATCH_SIZE = 5_000


@shared_task
def delete_unused_photos() -> None:
    unused_ids = (
        select(Photo.id)
        .where(
            Photo.created_at < get_current_time() - UNUSED_PHOTO_RETENTION,
            ~exists().where(PhotoAttachment.photo_id == Photo.id),
        )
        .limit(DELETION_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    delete_photos(Photo.id.in_(unused_ids))
    db.session.commit()
