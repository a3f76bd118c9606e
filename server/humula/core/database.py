"""The SQLAlchemy session, the base class of the models, and transaction helpers."""

import enum
import logging
from collections.abc import Callable
from contextlib import suppress
from datetime import datetime
from typing import Annotated, Any, ClassVar, TypeVar
from uuid import UUID, uuid4

from flask import Flask
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, MetaData, Text, event, make_url
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, mapped_column

from humula.core.clock import get_current_time
from humula.core.settings import Settings

CONNECT_TIMEOUT_SECONDS = 3
STATEMENT_TIMEOUT_MILLISECONDS = 10_000
LOCK_TIMEOUT_MILLISECONDS = 5_000

logger = logging.getLogger(__name__)

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar[dict[Any, Any]] = {
        str: Text,
        datetime: DateTime(timezone=True),
        enum.Enum: Enum(
            enum.Enum,
            native_enum=False,
            create_constraint=True,
            length=32,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


ModelT = TypeVar("ModelT", bound=Base)

# Without expiry, reading a committed row starts no transaction during a call to a provider.
db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def configure_database(app: Flask, settings: Settings) -> None:
    url = make_url(settings.database_url.get_secret_value())
    app.config["SQLALCHEMY_DATABASE_URI"] = url.set(drivername="postgresql+psycopg")
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "pool_timeout": CONNECT_TIMEOUT_SECONDS,
        "pool_pre_ping": True,
        "hide_parameters": True,
        "connect_args": {
            "connect_timeout": CONNECT_TIMEOUT_SECONDS,
            "options": (
                f"-c timezone=UTC -c statement_timeout={STATEMENT_TIMEOUT_MILLISECONDS}"
                f" -c lock_timeout={LOCK_TIMEOUT_MILLISECONDS}"
            ),
        },
    }
    db.init_app(app)
    # Teardown functions run in reverse order, so this precedes Flask-SQLAlchemy's.
    app.teardown_appcontext(_close_session)


def lock_row(model: type[ModelT], primary_key: object) -> ModelT:
    """Lock a row until the transaction ends, and reread it even if the session has it loaded."""
    db.session.flush()
    return db.session.get_one(
        model, primary_key, with_for_update={"of": model, "key_share": True}, populate_existing=True
    )


def get_transaction_state() -> dict[str, Any]:
    """Return a dictionary that is discarded when the transaction ends."""
    state: dict[str, Any] = db.session.info.setdefault("transaction_state", {})
    return state


def run_after_commit(callback: Callable[[], object]) -> None:
    """Run `callback` once the transaction commits, and never if it rolls back.

    The callback cannot use the session. Its failure is logged and does not fail the request,
    because the change is already durable.
    """
    get_transaction_state().setdefault("commit_callbacks", []).append(callback)


@event.listens_for(Session, "after_commit")
def _record_commit(session: Session) -> None:
    if not session.in_nested_transaction():
        session.info["is_committed"] = True


@event.listens_for(Session, "after_transaction_end")
def _run_commit_callbacks(session: Session, transaction: SessionTransaction) -> None:
    """Unlike in `after_commit`, the connection is back in the pool while a callback waits."""
    if transaction.parent is not None:
        return
    state = session.info.pop("transaction_state", {})
    if not session.info.pop("is_committed", False):
        return
    for callback in state.get("commit_callbacks", []):
        try:
            callback()
        except Exception:
            logger.exception("An after-commit callback failed")


def _close_session(_error: BaseException | None) -> None:
    """A ROLLBACK that fails on a lost connection must not replace the response with a 500."""
    with suppress(OperationalError):
        db.session.remove()
