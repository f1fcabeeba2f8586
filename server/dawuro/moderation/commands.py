from typing import NoReturn

import typer
from sqlalchemy.orm import Session

from dawuro.database import open_transaction
from dawuro.users.contacts import find_contact_holder, parse_contact
from dawuro.users.models import ContactKind, User

commands = typer.Typer()


@commands.command()
def grant_moderator(email_or_phone: str) -> None:
    """Give an account the moderator role."""
    with open_transaction() as session:
        user = get_account(session, email_or_phone)
        user.is_moderator = True
    typer.echo(f"{user.display_name} is now a moderator.")
    if parse_contact(email_or_phone).kind is ContactKind.EMAIL and not user.email_verified:
        typer.echo(f"Warning: {user.email} is not verified; check who holds the account.", err=True)


@commands.command()
def revoke_moderator(email_or_phone: str) -> None:
    """Remove an account's moderator role. It applies from the account's next request."""
    with open_transaction() as session:
        user = get_account(session, email_or_phone)
        user.is_moderator = False
    typer.echo(f"{user.display_name} is no longer a moderator.")


def get_account(session: Session, email_or_phone: str) -> User:
    try:
        contact = parse_contact(email_or_phone)
    except ValueError:
        exit_with_error(f"{email_or_phone!r} is not an email address or a Ghana mobile number.")
    user = find_contact_holder(session, contact)
    if user is None or user.deletion_requested_at is not None:
        exit_with_error(f"No account has the {contact.kind} {contact.address}.")
    return user


def exit_with_error(message: str) -> NoReturn:
    typer.echo(message, err=True)
    raise typer.Exit(1)
