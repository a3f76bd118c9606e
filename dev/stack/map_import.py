"""Imports a stack's extract into the places tables, once per extract."""

import hashlib
from pathlib import Path

from sqlalchemy import text

from humula.core.database import db
from humula.places.importing.features import UnreadableExtractError, read_features
from humula.places.importing.service import EmptyExtractError, replace_map


def import_extract_if_changed(extract_path: Path) -> None:
    with extract_path.open("rb") as file:
        digest = hashlib.file_digest(file, "sha256").hexdigest()
    # The marker is a comment in the database, so that dropping the database drops it too.
    imported_digest = db.session.scalar(text("SELECT obj_description('alembic_version'::regclass)"))
    db.session.commit()
    if digest == imported_digest:
        return
    try:
        replace_map(read_features(extract_path))
    except (EmptyExtractError, UnreadableExtractError) as error:
        raise SystemExit(f"Cannot import {extract_path}: {error}.") from None
    db.session.execute(text(f"COMMENT ON TABLE alembic_version IS '{digest}'"))
    db.session.commit()
