from datetime import timedelta
from uuid import UUID

import click
from apiflask import APIBlueprint

from humula.core.commands import report_refusals
from humula.core.money import format_amount
from humula.orders.cancellation import cancel_by_operations
from humula.orders.delivery import write_off_order
from humula.orders.stalled import list_stalled_orders

blueprint = APIBlueprint("order_commands", __name__, enable_openapi=False, cli_group="orders")
blueprint.cli.help = "Cancel, write off and find orders."


@blueprint.cli.command("cancel")
@click.argument("order_id", type=click.UUID)
@click.option("--reason", required=True, help="Shown to the customer.")
@report_refusals()
def cancel_order(order_id: UUID, reason: str) -> None:
    """Cancel an order that is not delivered yet, and refund it in full."""
    order = cancel_by_operations(order_id, reason)
    click.echo(f"Cancelled order {order.id}. Refund: {format_amount(order.refunded_halalas)}")


@blueprint.cli.command("write-off")
@click.argument("order_id", type=click.UUID)
@report_refusals()
def write_off(order_id: UUID) -> None:
    """Complete a delivered order whose capture failed or is overdue, without its money."""
    order = write_off_order(order_id)
    click.echo(f"Wrote off order {order.id}: {format_amount(order.total_halalas)}")


@blueprint.cli.command("list-stalled")
@click.option("--minutes", type=click.IntRange(0, 525_600), default=120, show_default=True)
def list_stalled(minutes: int) -> None:
    """List the active orders whose status has not changed for MINUTES, oldest first."""
    click.echo("order_id\tstatus\tpayment_status\tsince\tcustomer_id\tdriver_id")
    for order, changed_at in list_stalled_orders(timedelta(minutes=minutes)):
        since = changed_at.isoformat(timespec="seconds")
        fields = (order.id, order.status, order.payment_status, since)
        click.echo("\t".join(map(str, (*fields, order.customer_id, order.driver_id or "-"))))
