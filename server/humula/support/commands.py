import json
from uuid import UUID

import click
from apiflask import APIBlueprint

from humula.core.commands import report_refusals
from humula.core.database import db
from humula.customers.models import Customer
from humula.photos.service import list_photo_ids
from humula.photos.storage import build_photo_path
from humula.support import service

blueprint = APIBlueprint("report_commands", __name__, enable_openapi=False, cli_group="reports")
blueprint.cli.help = "List and resolve the problems that customers report."


@blueprint.cli.command("list")
def list_reports() -> None:
    """List the open reports, oldest first, as one JSON object per line."""
    for report in service.list_open_reports():
        photo_ids = list_photo_ids(report.order_id, report.id)
        fields = {
            "id": report.id,
            "order_id": report.order_id,
            "created_at": report.created_at,
            "phone": db.session.get_one(Customer, report.customer_id).phone,
            "category": report.category,
            "description": report.description,
            "photos": [build_photo_path(photo_id) for photo_id in photo_ids],
        }
        # JSON escapes the control characters that a description could send to the terminal.
        click.echo(json.dumps(fields, default=str, ensure_ascii=False))


@blueprint.cli.command("resolve")
@click.argument("report_id", type=click.UUID)
@click.option("--resolution", required=True, help="Shown to the customer.")
@report_refusals()
def resolve_report(report_id: UUID, resolution: str) -> None:
    """Close a report with an answer."""
    service.resolve_report(report_id, resolution)
    click.echo(f"Resolved report {report_id}")
