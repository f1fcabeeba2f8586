"""Entry point of the `dawuro` command."""

import typer

from dawuro.moderation.commands import commands as moderation_commands
from dawuro.places.commands import commands as place_commands

app = typer.Typer(
    help="Operator commands. They connect to DATABASE_URL.",
    no_args_is_help=True,
    add_completion=False,
    pretty_exceptions_enable=False,
)
app.add_typer(moderation_commands)
app.add_typer(place_commands)
