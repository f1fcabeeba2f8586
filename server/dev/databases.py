"""Creates, migrates and drops the database at DATABASE_URL."""

import os
from pathlib import Path

import psycopg
from alembic import command
from alembic.config import Config
from psycopg import sql
from psycopg.rows import TupleRow
from sqlalchemy import make_url

from dawuro.database import CONNECT_TIMEOUT_S, get_engine
from dawuro.settings import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql:///dawuro"
ALEMBIC_CONFIG_PATH = Path(__file__).parent.parent / "alembic.ini"


def build_sibling_database_url(database_name: str) -> str:
    """Return the address of `database_name` on the server that DATABASE_URL names."""
    url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL)
    return url.set(database=database_name).render_as_string(hide_password=False)


def create_database() -> None:
    """Create the database unless it exists."""
    with connect_to_server() as connection:
        name = get_database_name()
        if connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            return
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE template0 ENCODING 'UTF8'")
        connection.execute(statement.format(sql.Identifier(name)))


def migrate_database() -> None:
    command.upgrade(Config(ALEMBIC_CONFIG_PATH), "head")


def drop_database() -> None:
    get_engine().dispose()
    with connect_to_server() as connection:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        connection.execute(statement.format(sql.Identifier(get_database_name())))


def get_database_name() -> str:
    name = get_engine().url.database
    if not name:
        raise SystemExit(f"DATABASE_URL names no database; an example is {DEFAULT_DATABASE_URL}")
    return name


def connect_to_server() -> psycopg.Connection[TupleRow]:
    return psycopg.connect(
        DatabaseSettings().database_url,
        dbname="postgres",
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_S,
    )
