from pathlib import Path

import click
from apiflask import APIBlueprint

from humula.places.importing.features import UnreadableExtractError, read_features
from humula.places.importing.service import EmptyExtractError, replace_map

blueprint = APIBlueprint("place_commands", __name__, enable_openapi=False, cli_group="places")
blueprint.cli.help = "Import the searchable map."


@blueprint.cli.command("import")
@click.argument("path", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def import_places(path: Path) -> None:
    """Replace the searchable places with those of the OpenStreetMap extract at PATH."""
    try:
        place_count = replace_map(read_features(path))
    except (EmptyExtractError, UnreadableExtractError) as error:
        raise click.ClickException(f"Cannot import {path}: {error}. Nothing changed.") from error
    click.echo(f"Imported {place_count} places.")
