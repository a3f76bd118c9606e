from uuid import UUID

from apiflask import APIBlueprint

from humula.core.settings import get_settings
from humula.customers.guards import customer_auth, get_current_customer
from humula.support import service
from humula.support.schemas import ProblemReport, ProblemReportList, ReportRequest, SupportContact

blueprint = APIBlueprint("support", __name__, tag="Support")


@blueprint.get("/support/contact")
@blueprint.auth_required(customer_auth)
@blueprint.output(SupportContact)
def get_support_contact() -> SupportContact:
    """Get support's phone number and email address."""
    settings = get_settings()
    return SupportContact(phone=settings.support_phone, email=settings.support_email)


@blueprint.get("/orders/<uuid:order_id>/reports")
@blueprint.auth_required(customer_auth)
@blueprint.output(ProblemReportList)
def list_reports(order_id: UUID) -> ProblemReportList:
    """List the order's reports, newest first."""
    reports = service.list_order_reports(get_current_customer().id, order_id)
    return ProblemReportList(items=[service.describe_report(report) for report in reports])


@blueprint.post("/orders/<uuid:order_id>/reports")
@blueprint.auth_required(customer_auth)
@blueprint.input(ReportRequest, arg_name="body")
@blueprint.output(ProblemReport, status_code=201)
def create_report(order_id: UUID, body: ReportRequest) -> ProblemReport:
    """Report damage or another problem. An order takes at most 5 reports."""
    return service.describe_report(service.create_report(get_current_customer().id, order_id, body))
