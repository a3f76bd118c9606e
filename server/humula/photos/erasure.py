from uuid import UUID

from sqlalchemy import ColumnElement, delete, select

from humula.core.database import db, run_after_commit
from humula.photos.models import Photo, PhotoAttachment
from humula.photos.storage import delete_photo_files


def erase_customer_data(customer_id: UUID) -> None:
    photo_ids = select(Photo.id).where(Photo.customer_id == customer_id)
    db.session.execute(delete(PhotoAttachment).where(PhotoAttachment.photo_id.in_(photo_ids)))
    delete_photos(Photo.customer_id == customer_id)


def delete_photos(condition: ColumnElement[bool]) -> None:
    """Delete the matching rows, and their files once the transaction commits."""
    photo_ids = db.session.scalars(delete(Photo).where(condition).returning(Photo.id)).all()
    run_after_commit(lambda: delete_photo_files(photo_ids))
