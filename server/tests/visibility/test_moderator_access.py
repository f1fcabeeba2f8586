"""Moderators see hidden content, but only while it exists and they hold the role."""

import pytest

from tests.factories import create_block
from tests.helpers import update_row
from tests.moderation.helpers import flag_target, list_handled_items, suspend_author
from tests.visibility.helpers import ANY_CONTENT, DELETIONS, find_exposing_paths, hide_content


@pytest.fixture(params=["report", "comment"])
def content(request, report, reporter, comment, commenter):
    """A (target, author) pair."""
    return (report, reporter) if request.param == "report" else (comment, commenter)


@pytest.fixture
def waiting_markers(client, content, moderator):
    target, _ = content
    flag_target(client, target)
    suspend_author(client, target, moderator)
    paths = ["/moderation/flags", "/moderation/actions", "/moderation/suspensions"]
    text = getattr(target, "title", None) or target.text
    return {**dict.fromkeys(paths, text), "/moderation/flags/count": '"pendingCount":1'}


@pytest.fixture
def hidden_markers(client, content, moderator, report_photo, comment_photo):
    """The Handled list, and the signed URLs of the photo in its preview."""
    hide_content(client, *content)
    [item] = list_handled_items(client, moderator)
    photo_ids = (report_photo["id"], comment_photo["id"])
    [photo] = [media for media in item["preview"]["media"] if media["id"] in photo_ids]
    return {
        "/moderation/flags?state=actioned": item["targetId"],
        photo["remoteUrl"]: ANY_CONTENT,
        photo["thumbUrl"]: ANY_CONTENT,
    }


@pytest.fixture(params=["waiting_markers", "hidden_markers"])
def markers(request, content):
    return request.getfixturevalue(request.param)


def test_moderator_finds_the_content_at_every_path(client, markers, moderator):
    assert find_exposing_paths(client, markers, moderator) == set(markers)


@pytest.mark.parametrize("delete", DELETIONS)
def test_deleted_content_is_absent(client, content, markers, moderator, delete):
    delete(client, *content)

    assert find_exposing_paths(client, markers, moderator) == set()


def test_former_moderator_loses_access(client, hidden_markers, moderator):
    update_row(moderator, is_moderator=False)

    assert find_exposing_paths(client, hidden_markers, moderator) == set()


def test_moderators_own_block_does_not_limit_access(client, content, hidden_markers, moderator):
    _, author = content
    create_block(moderator, blocked_user_id=author.id)

    assert find_exposing_paths(client, hidden_markers, moderator) == set(hidden_markers)
