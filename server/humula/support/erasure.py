from uuid import UUID

from sqlalchemy import delete

from humula.core.database import db
from humula.support.models import Report


def erase_customer_data(customer_id: UUID) -> None:
    db.session.execute(delete(Report).where(Report.customer_id == customer_id))
