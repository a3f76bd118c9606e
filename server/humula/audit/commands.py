from datetime import timedelta

import click
from apiflask import APIBlueprint

from humula.audit.service import find_differences
from humula.core.clock import get_current_time
from humula.payments.gateway import GatewayRefusedError, GatewayUnavailableError

blueprint = APIBlueprint("audit", __name__, enable_openapi=False, cli_group="payments")
blueprint.cli.help = "Audit payments, wallets and invoices."


@blueprint.cli.command("audit")
@click.option(
    "--days",
    "day_count",
    type=click.IntRange(1, 36_500),
    help="Fetch only the payments that changed in the last DAYS from the provider.",
)
def audit_payments(day_count: int | None) -> None:
    """Compare balances, transactions, orders, invoices and the provider. Exit 1 on a difference."""
    changed_since = get_current_time() - timedelta(days=day_count) if day_count else None
    try:
        differences = find_differences(changed_since)
    except (GatewayRefusedError, GatewayUnavailableError) as error:
        raise click.ClickException(f"The payment provider is unavailable: {error}") from None
    for difference in differences:
        click.echo(difference)
    if differences:
        raise click.ClickException(f"Differences: {len(differences)}")
    click.echo("No differences.")
