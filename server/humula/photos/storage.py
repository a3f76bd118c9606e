"""The photo files. A path derives from the photo's id only, never from the uploaded name."""

from collections.abc import Iterable
from pathlib import Path
from uuid import UUID

from humula.core.settings import get_settings


def build_photo_path(photo_id: UUID) -> Path:
    return get_settings().photo_directory.absolute() / photo_id.hex[:2] / f"{photo_id.hex}.jpg"


def write_photo_file(photo_id: UUID, content: bytes) -> None:
    path = build_photo_path(photo_id)
    path.parent.mkdir(parents=True, exist_ok=True)
    path.write_bytes(content)


def delete_photo_files(photo_ids: Iterable[UUID]) -> None:
    for photo_id in photo_ids:
        build_photo_path(photo_id).unlink(missing_ok=True)
