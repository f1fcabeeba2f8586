import pytest

from dawuro.activity.models import UpdateKind
from dawuro.reports.models import ReportStatus
from tests.factories import create_report, create_update
from tests.media.helpers import add_report_media
from tests.visibility.helpers import (
    ANY_CONTENT,
    DELETIONS,
    REMOVALS,
    find_exposing_paths,
    hide_content,
)


@pytest.fixture
def markers(report, comment, commenter, comment_photo, run_tasks):
    run_tasks()
    return {
        f"/reports/{report.id}/updates": comment.text,
        f"/r/{report.report_number}": comment.text,
        comment_photo["remoteUrl"]: ANY_CONTENT,
        comment_photo["thumbUrl"]: ANY_CONTENT,
        "/me/notifications": commenter.display_name,
    }


def test_public_comment_is_found_at_every_path(client, markers, subscriber):
    assert find_exposing_paths(client, markers, subscriber) == set(markers)


@pytest.mark.parametrize("remove", REMOVALS)
def test_removed_comment_is_absent_for_other_viewers(
    client, markers, comment, commenter, subscriber, reporter, remove
):
    remove(client, comment, commenter)

    for viewer in (None, subscriber, reporter):
        assert find_exposing_paths(client, markers, viewer) == set()


@pytest.mark.parametrize("delete", DELETIONS)
def test_deleted_comment_is_absent_for_a_moderator(
    client, markers, comment, commenter, moderator, delete
):
    delete(client, comment, commenter)

    assert find_exposing_paths(client, markers, moderator) == set()


def test_hiding_a_resolution_removes_its_after_photo(client, reporter):
    report = create_report(reporter, status=ReportStatus.RESOLVED)
    statuses = {"previous_status": ReportStatus.OPEN, "new_status": ReportStatus.RESOLVED}
    resolution = create_update(report, reporter, kind=UpdateKind.STATUS_CHANGE, **statuses)
    photo = add_report_media(client, report, reporter, update=resolution)
    markers = dict.fromkeys([f"/reports/{report.id}", f"/r/{report.report_number}"], photo["id"])
    paths_before = find_exposing_paths(client, markers, None)

    hide_content(client, resolution, reporter)

    assert (paths_before, find_exposing_paths(client, markers, None)) == (set(markers), set())
