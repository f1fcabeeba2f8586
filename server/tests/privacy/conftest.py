import pytest

from tests.factories import create_user
from tests.privacy.factories import create_active_user
from tests.verification.fixtures import read_code

__all__ = ["read_code"]


@pytest.fixture
def neighbour():
    return create_user(display_name="Kofi Mensah", is_moderator=True)


@pytest.fixture
def active_user(client, run_tasks, neighbour):
    return create_active_user(client, run_tasks, neighbour)
