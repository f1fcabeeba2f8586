"""Prepares the development database: `python -m dev.prepare_database`."""

from ipaddress import ip_address
from typing import Annotated

import psycopg
import typer
from kombu import Connection, Queue
from sqlalchemy import select
from sqlalchemy.exc import DBAPIError

from dawuro.background import CODES_QUEUE, DEFAULT_QUEUE
from dawuro.database import get_engine, open_transaction
from dawuro.users.models import User
from dev.databases import connect_to_server, create_database, drop_database, migrate_database
from dev.seed import seed_database

FIX_BY_ERROR_CLASS: dict[type[BaseException], str] = {
    psycopg.errors.InsufficientPrivilege: "Allow the role to create databases and extensions.",
    psycopg.errors.FeatureNotSupported: "Install PostGIS for this PostgreSQL server.",
    psycopg.OperationalError: "Start PostgreSQL, or set DATABASE_URL to its address.",
}


def prepare_database(
    seed: Annotated[bool, typer.Option(help="Add sample data to an empty local database.")] = True,
    drop: Annotated[bool, typer.Option("--drop", help="Drop the database instead.")] = False,
) -> None:
    """Create and migrate the database at DATABASE_URL."""
    if drop:
        drop_database()
        return
    create_database()
    migrate_database()
    clear_broker_messages()
    if seed and is_server_local():
        with open_transaction() as session:
            if session.scalar(select(User.id).limit(1)) is None:
                seed_database(session)


def is_server_local() -> bool:
    """The sample accounts have a published password, so they must not reach a shared server."""
    with connect_to_server() as connection:
        address = connection.info.hostaddr
    # A Unix socket has no address.
    return not address or ip_address(address).is_loopback


def clear_broker_messages() -> None:
    """Empty the queues of the SQLAlchemy broker, which never deletes consumed messages.

    This also creates the broker's tables, which the worker and beat would race to create.
    """
    broker_url = f"sqla+{get_engine().url.render_as_string(hide_password=False)}"
    with Connection(broker_url) as connection:
        for queue_name in (DEFAULT_QUEUE, CODES_QUEUE):
            Queue(queue_name).bind(connection.channel()).purge()


def main() -> None:
    try:
        typer.run(prepare_database)
    except (DBAPIError, psycopg.Error) as error:
        cause = error.orig if isinstance(error, DBAPIError) else error
        for error_class, fix in FIX_BY_ERROR_CLASS.items():
            if isinstance(cause, error_class):
                reason = str(cause).splitlines()[0]
                raise SystemExit(f"Cannot prepare the database: {reason}. {fix}") from None
        raise


if __name__ == "__main__":
    main()
