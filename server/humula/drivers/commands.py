from uuid import UUID

import click
from apiflask import APIBlueprint

from humula.core.database import db
from humula.drivers.models import Driver
from humula.drivers.tokens import issue_driver_token, revoke_driver_tokens

blueprint = APIBlueprint("drivers", __name__, enable_openapi=False, cli_group="drivers")
blueprint.cli.help = "Issue and revoke driver tokens."


@blueprint.cli.command("issue-token")
@click.argument("driver_id", type=click.UUID)
def issue_token(driver_id: UUID) -> None:
    """Print a new token for the driver app."""
    _require_driver(driver_id)
    click.echo(issue_driver_token(driver_id))


@blueprint.cli.command("revoke-tokens")
@click.argument("driver_id", type=click.UUID)
def revoke_tokens(driver_id: UUID) -> None:
    """Revoke all of a driver's tokens."""
    _require_driver(driver_id)
    click.echo(f"Revoked tokens: {revoke_driver_tokens(driver_id)}")


def _require_driver(driver_id: UUID) -> None:
    if db.session.get(Driver, driver_id) is None:
        raise click.ClickException(f"No driver has the id {driver_id}")
