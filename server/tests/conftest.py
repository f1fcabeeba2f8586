"""Each pytest process has its own migrated database.

Tests commit for real, so that concurrent transactions behave as in production. Every row
except the bundled places is deleted after each test.
"""

import os
import secrets
from collections import deque

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from dawuro import background
from dawuro.database import create_session, open_transaction
from dawuro.main import create_app
from dawuro.models import Base
from dawuro.settings import Settings, get_settings
from dev import databases
from tests.factories import create_report, create_user

pytest_plugins = ["tests.messaging.fixtures"]


@pytest.fixture(scope="session", autouse=True)
def database():
    database_url = databases.build_sibling_database_url(f"dawuro_test_{secrets.token_hex(6)}")
    for setting_name in Settings.model_fields:
        os.environ.pop(setting_name.upper(), None)
    os.environ.update(
        DATABASE_URL=database_url,
        DATABASE_POOL_SIZE="6",
        JWT_SECRET=secrets.token_hex(32),
        PUBLIC_BASE_URL="https://dawuro.example",
        CELERY_BROKER_URL="memory://",
    )
    databases.create_database()
    try:
        with databases.connect_to_server() as connection:
            name = databases.get_database_name()
            connection.execute(f"ALTER DATABASE {name} SET synchronous_commit = off")
        databases.migrate_database()
        yield
    finally:
        databases.drop_database()


@pytest.fixture(autouse=True)
def empty_tables():
    yield
    statements = [
        f"DELETE FROM {table.name}"
        for table in reversed(Base.metadata.sorted_tables)
        if table.name != "places"
    ]
    with open_transaction() as session:
        # These go first, because their cascades fire triggers that write to other tables. As in
        # a purge, reports precede users: one cascade through both can fail on `moderation_actions`.
        session.execute(text("DELETE FROM reports; DELETE FROM users"))
        session.execute(text("; ".join(statements)))
        session.execute(text("DELETE FROM places WHERE geonames_id IS NOT NULL"))


@pytest.fixture(autouse=True)
def settings(monkeypatch, tmp_path):
    """The settings that the server uses. A change to them lasts for one test."""
    monkeypatch.setenv("MEDIA_DIRECTORY", str(tmp_path / "media"))
    get_settings.cache_clear()
    return get_settings()


@pytest.fixture(scope="session")
def client(database):
    with TestClient(create_app()) as client:
        yield client


@pytest.fixture
def session():
    with create_session() as session:
        yield session


@pytest.fixture(autouse=True)
def enqueued_tasks(monkeypatch):
    """The (task name, args) pairs that would have gone to the broker."""
    tasks = deque()
    monkeypatch.setattr(background.publisher, "submit", lambda publish, *task: tasks.append(task))
    return tasks


@pytest.fixture
def run_tasks(enqueued_tasks):
    """A function that runs the enqueued tasks, and those that they enqueue, in this process."""

    def run_tasks():
        while enqueued_tasks:
            task_name, args = enqueued_tasks.popleft()
            background.celery_app.tasks[task_name](*args)

    return run_tasks


@pytest.fixture
def socket(client, monkeypatch):
    """A guest's WebSocket. Events are not throttled, so that each one arrives at once."""
    monkeypatch.setattr("dawuro.realtime.hub.REPORT_EVENT_INTERVAL_S", 0)
    monkeypatch.setattr("dawuro.realtime.hub.NEW_REPORTS_EVENT_INTERVAL_S", 0)
    with client.websocket_connect("/realtime") as socket:
        yield socket


@pytest.fixture
def author():
    return create_user(display_name="Abena Owusu")


@pytest.fixture
def neighbour():
    return create_user(display_name="Kofi Annor")


@pytest.fixture
def moderator():
    return create_user(display_name="Nana Adjei", is_moderator=True)


@pytest.fixture
def report(author):
    return create_report(author)
