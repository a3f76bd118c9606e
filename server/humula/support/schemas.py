from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from humula.core.schemas import Schema, Text
from humula.photos.schemas import PhotoIds
from humula.support.models import ReportCategory


class SupportContact(Schema):
    phone: str
    email: str


class ReportRequest(Schema):
    client_report_id: UUID = Field(description="A repeated id returns the first report.")
    category: ReportCategory
    description: Annotated[Text, Field(min_length=1, max_length=1000)]
    photo_ids: PhotoIds = Field(default_factory=list)


class ProblemReport(Schema):
    id: UUID
    category: ReportCategory
    description: str
    photo_ids: list[UUID]
    resolution: str | None
    created_at: datetime
    resolved_at: datetime | None


class ProblemReportList(Schema):
    items: list[ProblemReport]
