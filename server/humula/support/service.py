from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from humula.core.clock import get_current_time
from humula.core.database import db
from humula.core.errors import NotFoundError
from humula.customers.locking import lock_undeleted_customer
from humula.orders.access import get_customer_order
from humula.orders.locking import lock_customer_order
from humula.orders.status import INTERNAL_STATUSES
from humula.photos.service import attach_photos, list_photo_ids
from humula.support.errors import ReportResolvedError, TooManyReportsError
from humula.support.models import Report
from humula.support.schemas import ProblemReport, ReportRequest

MAX_REPORTS_PER_ORDER = 5


def create_report(customer_id: UUID, order_id: UUID, request: ReportRequest) -> Report:
    lock_undeleted_customer(customer_id)
    if lock_customer_order(customer_id, order_id).status in INTERNAL_STATUSES:
        raise NotFoundError
    reports = list_order_reports(customer_id, order_id)
    for report in reports:
        if report.client_report_id == request.client_report_id:
            return report
    if len(reports) >= MAX_REPORTS_PER_ORDER:
        raise TooManyReportsError

    report = Report(
        order_id=order_id,
        customer_id=customer_id,
        client_report_id=request.client_report_id,
        category=request.category,
        description=request.description,
    )
    db.session.add(report)
    db.session.flush()
    attach_photos(customer_id, request.photo_ids, order_id, report.id)
    db.session.commit()
    return report


def list_order_reports(customer_id: UUID, order_id: UUID) -> Sequence[Report]:
    order = get_customer_order(customer_id, order_id)
    statement = select(Report).where(Report.order_id == order.id).order_by(Report.created_at.desc())
    return db.session.scalars(statement).all()


def list_open_reports() -> Sequence[Report]:
    statement = select(Report).where(Report.resolved_at.is_(None)).order_by(Report.created_at)
    return db.session.scalars(statement).all()


def resolve_report(report_id: UUID, resolution: str) -> None:
    report = db.session.get(Report, report_id, with_for_update=True)
    if report is None:
        raise NotFoundError
    if report.resolved_at is not None:
        raise ReportResolvedError
    report.resolution, report.resolved_at = resolution, get_current_time()
    db.session.commit()


def describe_report(report: Report) -> ProblemReport:
    return ProblemReport(
        id=report.id,
        category=report.category,
        description=report.description,
        photo_ids=list_photo_ids(report.order_id, report.id),
        resolution=report.resolution,
        created_at=report.created_at,
        resolved_at=report.resolved_at,
    )
