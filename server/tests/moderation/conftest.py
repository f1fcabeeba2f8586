import pytest

from tests.factories import create_report, create_update, create_user


@pytest.fixture
def author():
    return create_user(display_name="Abena Owusu")


@pytest.fixture
def moderator():
    return create_user(display_name="Nana Adjei", is_moderator=True)


@pytest.fixture
def report(author):
    return create_report(author)


@pytest.fixture
def comment(author):
    return create_update(create_report(), author)


@pytest.fixture(params=["report", "comment"])
def target(request):
    """Runs the test once with a report and once with a comment, both by `author`."""
    return request.getfixturevalue(request.param)
