import pytest

from tests.privacy.factories import create_active_user


@pytest.fixture
def active_user(client, run_tasks, moderator):
    return create_active_user(client, run_tasks, moderator)
