import pytest

from tests.factories import create_report, create_update


@pytest.fixture
def comment(author):
    return create_update(create_report(), author)


@pytest.fixture(params=["report", "comment"])
def target(request):
    """Runs the test once with a report and once with a comment, both by `author`."""
    return request.getfixturevalue(request.param)
