from uuid import UUID

import click
from apiflask import APIBlueprint

from humula.core.database import db
from humula.core.money import format_amount
from humula.customers.models import Customer
from humula.wallet.errors import InsufficientBalanceError
from humula.wallet.refunds import record_manual_payout
from humula.wallet.service import get_balance

blueprint = APIBlueprint("wallet_commands", __name__, enable_openapi=False, cli_group="wallet")
blueprint.cli.help = "Settle balances that the payment provider cannot refund."


@blueprint.cli.command("settle")
@click.argument("customer_id", type=click.UUID)
@click.option("--halalas", "amount_halalas", type=click.IntRange(1, 10**9), required=True)
@click.option("--reference", required=True, help="Identifies the payout, such as a transfer id.")
def settle_balance(customer_id: UUID, amount_halalas: int, reference: str) -> None:
    """Debit an amount that was paid out to the customer by hand."""
    if db.session.get(Customer, customer_id) is None:
        raise click.ClickException(f"No customer has the id {customer_id}")
    try:
        is_recorded = record_manual_payout(customer_id, amount_halalas, reference.strip())
    except InsufficientBalanceError:
        raise click.ClickException(
            f"--halalas {amount_halalas} exceeds the balance of {get_balance(customer_id)} halalas"
        ) from None
    if not is_recorded:
        raise click.ClickException(f"A payout with the reference {reference} is already recorded")
    balance = format_amount(get_balance(customer_id))
    click.echo(f"Debited {format_amount(amount_halalas)}. The balance is {balance}.")
