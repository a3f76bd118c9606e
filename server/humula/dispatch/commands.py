from uuid import UUID

import click
from apiflask import APIBlueprint

from humula.core.commands import report_refusals
from humula.core.database import db
from humula.orders.delivery import deliver_order
from humula.orders.locking import lock_order
from humula.orders.status import OrderStatus

blueprint = APIBlueprint("dispatch_commands", __name__, enable_openapi=False, cli_group="dispatch")
blueprint.cli.help = "Help a driver finish a delivery."


@blueprint.cli.command("override-delivery-code")
@click.argument("order_id", type=click.UUID)
@report_refusals()
def override_delivery_code(order_id: UUID) -> None:
    """Mark an order in transit as delivered without its code, and take its payment."""
    order = lock_order(order_id)
    if order.status is not OrderStatus.IN_TRANSIT:
        raise click.ClickException(f"Order {order_id} is {order.status}, expected in_transit")
    deliver_order(order)
    db.session.commit()
    click.echo(f"Order {order_id} is {order.status}")
