from typing import Annotated
from uuid import UUID

from apiflask.fields import UploadFile
from pydantic import Field

from humula.core.schemas import Schema

MAX_PHOTO_COUNT = 3

PhotoIds = Annotated[list[UUID], Field(max_length=MAX_PHOTO_COUNT)]


class PhotoUploadRequest(Schema):
    file: UploadFile


class UploadedPhoto(Schema):
    id: UUID
