from datetime import timedelta

import pytest

from dawuro.clock import get_current_time
from dawuro.notifications import tasks
from tests.factories import create_auth_headers, create_block, create_report
from tests.helpers import get_error, update_row
from tests.notifications.factories import create_comment_with_event, create_follower
from tests.notifications.helpers import get_headlines, get_notifications


@pytest.fixture
def follower(report):
    return create_follower(report)


@pytest.fixture(autouse=True)
def comment(report, author, follower, run_tasks):
    update = create_comment_with_event(report, author)
    run_tasks()
    return update


def get_unread_count(client, user):
    response = client.get("/me/notifications/unread-count", headers=create_auth_headers(user))
    return response.json()["unreadCount"]


def test_notification_describes_its_report(client, report, follower):
    [notification] = get_notifications(client, follower)

    assert notification["headline"] == "Abena Owusu commented"
    assert notification["reportId"] == str(report.id)
    assert notification["reportTitle"] == report.title
    assert notification["thumbUrl"] == f"/media/{report.cover_media_id}/thumb.jpg"


def test_name_hidden_later_is_omitted_from_earlier_notifications(client, report, follower):
    update_row(report, anonymous=True)

    assert get_headlines(client, follower) == ["Community member commented"]


def test_hidden_report_is_omitted_from_list_and_count(client, report, follower):
    update_row(report, status="hidden")

    assert (get_notifications(client, follower), get_unread_count(client, follower)) == ([], 0)


def test_hidden_comment_is_omitted(client, comment, follower):
    update_row(comment, hidden=True)

    assert get_notifications(client, follower) == []


def test_comment_of_a_blocked_author_is_omitted(client, author, follower):
    create_block(follower, blocked_user_id=author.id)

    assert get_notifications(client, follower) == []


def test_comment_of_a_deleted_account_is_omitted(client, author, follower):
    update_row(author, deletion_requested_at=get_current_time())

    assert get_notifications(client, follower) == []


def test_list_is_paged_newest_first(client, report, follower, run_tasks):
    for _ in range(20):
        create_comment_with_event(report)
    run_tasks()

    response = client.get("/me/notifications?page=2", headers=create_auth_headers(follower))

    assert [item["headline"] for item in response.json()["items"]] == ["Abena Owusu commented"]


def test_notification_is_fetched_by_id(client, follower):
    [expected] = get_notifications(client, follower)

    response = client.get(
        f"/me/notifications/{expected['id']}", headers=create_auth_headers(follower)
    )

    assert response.json() == expected


def test_notification_of_another_user_is_not_found(client, author, follower):
    [notification] = get_notifications(client, follower)

    response = client.get(
        f"/me/notifications/{notification['id']}", headers=create_auth_headers(author)
    )

    assert get_error(response) == (404, "not_found")


def test_marking_all_read_clears_the_unread_count(client, follower):
    client.post("/me/notifications/read", headers=create_auth_headers(follower))

    assert get_unread_count(client, follower) == 0


def test_marking_all_read_leaves_other_users_unread(client, author, follower):
    client.post("/me/notifications/read", headers=create_auth_headers(author)).raise_for_status()

    assert get_unread_count(client, follower) == 1


def test_marking_one_report_read_leaves_other_reports_unread(client, report, follower, run_tasks):
    create_comment_with_event(create_report(follower))
    run_tasks()

    client.post(
        "/me/notifications/read",
        json={"reportId": str(report.id)},
        headers=create_auth_headers(follower),
    )

    assert [item["isRead"] for item in get_notifications(client, follower)] == [False, True]


@pytest.mark.parametrize(("age_days", "expected_count"), [(89, 1), (91, 0)])
def test_notifications_are_kept_for_90_days(
    client, follower, time_machine, age_days, expected_count
):
    time_machine.move_to(timedelta(days=age_days))

    tasks.delete_old_notifications()

    assert len(get_notifications(client, follower)) == expected_count
