from pathlib import Path
from typing import Annotated

import typer

from dawuro.database import open_transaction
from dawuro.places.geonames import InvalidDumpError, import_settlements, read_settlements

commands = typer.Typer()


@commands.command()
def import_places(file: Annotated[Path, typer.Argument(exists=True, dir_okay=False)]) -> None:
    """Add the towns and villages of a GeoNames dump (GH.txt). Safe to repeat."""
    try:
        settlements = read_settlements(file)
    except InvalidDumpError as error:
        typer.echo(f"Cannot import {file}: {error}", err=True)
        raise typer.Exit(1) from None
    with open_transaction() as session:
        imported_count = import_settlements(session, settlements)
    skipped_count = len(settlements) - imported_count
    typer.echo(f"Places imported: {imported_count}. Already bundled: {skipped_count}.")
