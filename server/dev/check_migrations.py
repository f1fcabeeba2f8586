"""Fails if the models differ from what the migrations create: `python -m dev.check_migrations`."""

import os
import secrets

from alembic import command
from alembic.config import Config

from dev import databases


def check_migrations() -> None:
    database_name = f"dawuro_check_{secrets.token_hex(6)}"
    os.environ["DATABASE_URL"] = databases.build_sibling_database_url(database_name)
    databases.create_database()
    try:
        databases.migrate_database()
        command.check(Config(databases.ALEMBIC_CONFIG_PATH))
    finally:
        databases.drop_database()


if __name__ == "__main__":
    check_migrations()
