"""Which writes reach open apps as live events, and which alert followers."""

from uuid import uuid4

import pytest

from dawuro.reports.models import ReportStatus
from tests.activity.helpers import post_action, post_update
from tests.factories import create_auth_headers, create_follow, create_report, create_update
from tests.notifications.factories import create_follower
from tests.notifications.helpers import get_notifications
from tests.realtime.sockets import record_events

COMMENT = {"id": str(uuid4()), "kind": "comment", "text": "Still flooded."}


@pytest.mark.parametrize(
    ("user_fixture", "method", "path", "body"),
    [
        ("neighbour", "POST", "/reports/{report_id}/confirm", None),
        ("neighbour", "POST", "/reports/{report_id}/follow", None),
        ("neighbour", "POST", "/reports/{report_id}/updates", COMMENT),
        ("author", "DELETE", "/reports/{report_id}/follow", None),
        ("author", "DELETE", "/updates/{update_id}", None),
        ("author", "POST", "/reports/{report_id}/resolve", None),
        ("author", "PATCH", "/reports/{report_id}", {"anonymous": True}),
        ("author", "DELETE", "/reports/{report_id}", None),
    ],
)
def test_write_sends_one_live_event(
    client, socket, request, report, author, user_fixture, method, path, body
):
    create_follow(report, author)
    url = path.format(report_id=report.id, update_id=create_update(report, author).id)
    headers = create_auth_headers(request.getfixturevalue(user_fixture))

    with record_events(socket, [report.id]) as events:
        client.request(method, url, headers=headers, json=body).raise_for_status()

    assert events == [{"type": "report_changed", "reportId": str(report.id)}]


def test_repeated_update_alerts_follower_once(client, report, author, run_tasks):
    follower = create_follower(report)

    post_update(client, report, author, **COMMENT)
    post_update(client, report, author, **COMMENT)
    run_tasks()

    assert len(get_notifications(client, follower)) == 1


def test_reopening_alerts_follower(client, author, run_tasks):
    report = create_report(author, status=ReportStatus.RESOLVED)
    follower = create_follower(report)

    post_action(client, report, author, "reopen")
    run_tasks()

    assert len(get_notifications(client, follower)) == 1


@pytest.mark.parametrize(("earlier_count", "expected_alert_count"), [(3, 0), (4, 1)])
def test_only_acknowledging_confirmation_alerts_author(
    client, author, neighbour, run_tasks, earlier_count, expected_alert_count
):
    post_action(client, create_report(author, confirm_count=earlier_count), neighbour, "confirm")
    run_tasks()

    assert len(get_notifications(client, author)) == expected_alert_count


def test_fifth_confirmer_is_not_alerted_to_acknowledgement(client, run_tasks):
    report = create_report(confirm_count=4)
    follower = create_follower(report)

    post_action(client, report, follower, "confirm").raise_for_status()
    run_tasks()

    assert get_notifications(client, follower) == []
