from sqlalchemy import text

from dev.stack.isolation import delete_redis_keys
from humula.core.database import Base, db
from humula.core.settings import get_settings


def save_vehicle_types():
    """Keep a copy of the migrated tariffs, in a schema that the drift check does not read."""
    db.session.execute(
        text("CREATE SCHEMA saved; CREATE TABLE saved.tariffs AS TABLE vehicle_types")
    )
    db.session.commit()


def reset_storage():
    deletes = "".join(f"DELETE FROM {table.name};" for table in Base.metadata.tables.values())
    # The replica role skips foreign keys and triggers; DELETE is faster than TRUNCATE here.
    db.session.execute(text(f"SET LOCAL session_replication_role = replica; {deletes}"))
    db.session.execute(text("INSERT INTO vehicle_types TABLE saved.tariffs"))
    db.session.commit()
    delete_redis_keys(get_settings().redis_namespace)
