"""Driver tokens: issued by operations and valid until revoked."""

from uuid import UUID

from sqlalchemy import delete

from humula.auth.signing import Role, sign_token
from humula.core.database import db
from humula.core.realtime import disconnect_driver
from humula.drivers.models import DriverToken


def issue_driver_token(driver_id: UUID) -> str:
    row = DriverToken(driver_id=driver_id)
    db.session.add(row)
    db.session.commit()
    return sign_token(row.id, Role.DRIVER)


def revoke_driver_tokens(driver_id: UUID) -> int:
    """Revoke all of the driver's tokens and return their count."""
    statement = delete(DriverToken).where(DriverToken.driver_id == driver_id)
    token_ids = db.session.scalars(statement.returning(DriverToken.id)).all()
    db.session.commit()
    disconnect_driver(driver_id)
    return len(token_ids)
