from urllib.parse import urlencode

import pytest

from dawuro.reports.models import ReportStatus
from tests.factories import KANESHIE, create_report
from tests.visibility.helpers import (
    ANY_CONTENT,
    DELETIONS,
    REMOVALS,
    find_exposing_paths,
    hide_content,
)

POINT = urlencode(KANESHIE)
MAP_PATH = "/reports/map?bbox=-0.3,5.5,-0.2,5.6&zoom=12"
EVERY_STATUS = urlencode({"status": list(ReportStatus)}, doseq=True)


@pytest.fixture
def duplicate(report):
    return create_report(status=ReportStatus.DUPLICATE, duplicate_of_id=report.id)


@pytest.fixture
def collection_markers(report, duplicate):
    """The paths at which `report` is listed or counted. `duplicate` makes a cluster with it."""
    title_paths = [
        "/reports",
        "/reports?sort=most_confirmed",
        f"/reports?sort=nearest&{POINT}",
        f"/reports?{EVERY_STATUS}",
        f"/reports?q=culvert&{EVERY_STATUS}",
        f"/reports?q={report.report_number}&{EVERY_STATUS}",
        f"/reports?q={report.id}&{EVERY_STATUS}",
        f"/reports/duplicate-candidates?category={report.category}&{POINT}",
        f"/reports/export.csv?{EVERY_STATUS}",
        f"/reports/export.geojson?{EVERY_STATUS}",
        f"/statistics?{POINT}",
    ]
    return {
        **dict.fromkeys(title_paths, report.title),
        f"/statistics?days=7&{POINT}": f'"category":"{report.category}"',
        MAP_PATH: str(report.id),
        f"{MAP_PATH}&days=7": str(report.id),
        f"{MAP_PATH}&{EVERY_STATUS}": '"reportCount":2',
        f"{MAP_PATH}&days=7&{EVERY_STATUS}": '"reportCount":2',
    }


@pytest.fixture
def public_markers(collection_markers, report, duplicate, report_photo, comment_photo):
    own_paths = [
        f"/reports/{report.id}",
        f"/reports/{report.id}/updates",
        f"/r/{report.report_number}",
        report_photo["remoteUrl"],
        report_photo["thumbUrl"],
        comment_photo["remoteUrl"],
        comment_photo["thumbUrl"],
    ]
    return {
        **collection_markers,
        **dict.fromkeys(own_paths, ANY_CONTENT),
        f"/reports/{duplicate.id}": report.title,
        f"/r/{duplicate.report_number}": f"/r/{report.report_number}",
    }


@pytest.fixture
def subscriber_markers(public_markers, report, run_tasks):
    run_tasks()
    return {
        **public_markers,
        "/me/following": report.title,
        "/me/notifications": report.title,
        "/me/notifications/unread-count": '"unreadCount":2',
    }


def test_public_report_is_found_at_every_path(client, subscriber_markers, subscriber):
    assert find_exposing_paths(client, subscriber_markers, subscriber) == set(subscriber_markers)


@pytest.mark.parametrize("remove", REMOVALS)
def test_removed_report_is_absent_for_a_guest(client, public_markers, report, reporter, remove):
    remove(client, report, reporter)

    assert find_exposing_paths(client, public_markers, None) == set()


@pytest.mark.parametrize("remove", REMOVALS)
def test_removed_report_is_absent_for_a_subscriber(
    client, subscriber_markers, report, reporter, subscriber, remove
):
    remove(client, report, reporter)

    assert find_exposing_paths(client, subscriber_markers, subscriber) == set()


@pytest.mark.parametrize("delete", DELETIONS)
def test_deleted_report_is_absent_for_a_moderator(
    client, public_markers, report, reporter, moderator, delete
):
    delete(client, report, reporter)

    assert find_exposing_paths(client, public_markers, moderator) == set()


@pytest.mark.parametrize("role", ["reporter", "moderator"])
def test_hidden_report_is_in_no_collection_for_those_who_can_open_it(
    client, request, collection_markers, report, reporter, role
):
    hide_content(client, report, reporter)

    assert find_exposing_paths(client, collection_markers, request.getfixturevalue(role)) == set()
