"""Entry point of the `dawuro` command."""

import typer
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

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


def main() -> None:
    try:
        app()
    except ValidationError:
        raise SystemExit("Set DATABASE_URL to the database's postgresql:// address.") from None
    except OperationalError as error:
        raise SystemExit(f"Cannot use the database at DATABASE_URL: {error.orig}") from None
