from datetime import timedelta

from celery import shared_task
from sqlalchemy import delete, select

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.settings import get_settings
from humula.tracking.models import DriverLocation

DELETE_BATCH_SIZE = 20_000


@shared_task
def delete_expired_locations() -> None:
    cutoff = get_current_time() - timedelta(days=get_settings().position_retention_days)
    expired_ids = (
        select(DriverLocation.id)
        .where(DriverLocation.recorded_at < cutoff)
        .limit(DELETE_BATCH_SIZE)
    )
    statement = delete(DriverLocation).where(DriverLocation.id.in_(expired_ids))
    deleted_count = DELETE_BATCH_SIZE
    while deleted_count == DELETE_BATCH_SIZE:
        deleted_count = db.session.connection().execute(statement).rowcount
        db.session.commit()
