"""A report and a comment on it, each with a photo, and a subscriber who is alerted to both."""

import pytest

from tests.factories import create_confirmation, create_follow, create_user
from tests.media.helpers import add_report_media
from tests.notifications.factories import (
    create_comment_with_event,
    create_report_with_event,
    create_subscriber,
)


@pytest.fixture
def subscriber():
    return create_subscriber(nearby_radius_km=5, email=True, sms=True)


@pytest.fixture
def reporter():
    return create_user()


@pytest.fixture
def commenter():
    return create_user(display_name="Kwabena Frimpong")


@pytest.fixture
def report(reporter, subscriber):
    report = create_report_with_event(reporter, title="Culvert has collapsed", category="drainage")
    create_follow(report, subscriber)
    create_confirmation(report, subscriber)
    return report


@pytest.fixture
def comment(report, commenter):
    return create_comment_with_event(report, commenter, text="A taxi fell into it.")


@pytest.fixture
def report_photo(client, report, reporter):
    return add_report_media(client, report, reporter)


@pytest.fixture
def comment_photo(client, report, comment, commenter):
    return add_report_media(client, report, commenter, update=comment)
