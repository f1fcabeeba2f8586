"""Writes openapi.json: `python -m dev.export_openapi`."""

import json
import os
import secrets
from pathlib import Path

from dawuro.main import create_app
from dev.databases import DEFAULT_DATABASE_URL

OUTPUT_PATH = Path(__file__).parent.parent / "openapi.json"


def export_openapi() -> None:
    # The application refuses to start without these, but the document depends on none of them.
    os.environ.update(
        DATABASE_URL=DEFAULT_DATABASE_URL,
        JWT_SECRET=secrets.token_hex(32),
        PUBLIC_BASE_URL="http://localhost",
        CELERY_BROKER_URL="memory://",
    )
    document = json.dumps(create_app().openapi(), indent=2, ensure_ascii=False)
    OUTPUT_PATH.write_text(f"{document}\n", encoding="utf-8")


if __name__ == "__main__":
    export_openapi()
