import pytest

from dawuro.reports.models import ReportStatus
from tests.activity.helpers import post_action
from tests.factories import create_auth_headers, create_follow, create_report, create_user
from tests.helpers import reload_row, run_concurrent_calls


def list_followed_ids(client, user):
    page = client.get("/me/following", headers=create_auth_headers(user)).json()
    return [item["id"] for item in page["items"]]


@pytest.mark.parametrize("request_count", [1, 2])
def test_follow_counts_once(client, report, neighbour, request_count):
    for _ in range(request_count):
        detail = post_action(client, report, neighbour, "follow").json()

    assert (detail["isFollowing"], detail["followerCount"]) == (True, 1)


@pytest.mark.parametrize("request_count", [1, 2])
def test_unfollow_removes_only_the_caller(client, report, neighbour, request_count):
    create_follow(report, neighbour)
    create_follow(report, create_user())
    headers = create_auth_headers(neighbour)

    for _ in range(request_count):
        detail = client.delete(f"/reports/{report.id}/follow", headers=headers).json()

    assert (detail["isFollowing"], detail["followerCount"]) == (False, 1)


def test_simultaneous_follows_by_one_user_count_once(client, report, neighbour):
    run_concurrent_calls(
        lambda headers: client.post(f"/reports/{report.id}/follow", headers=headers),
        [create_auth_headers(neighbour)] * 10,
    )

    assert reload_row(report).follower_count == 1


def test_following_lists_most_recently_followed_first(client, neighbour):
    older_report, newer_report = create_report(), create_report()
    create_follow(newer_report, neighbour)
    create_follow(older_report, neighbour)

    assert list_followed_ids(client, neighbour) == [str(older_report.id), str(newer_report.id)]


def test_following_omits_follows_of_other_users(client, report, neighbour):
    create_follow(report, create_user())

    assert list_followed_ids(client, neighbour) == []


def test_following_omits_hidden_report(client, neighbour):
    create_follow(create_report(status=ReportStatus.HIDDEN), neighbour)

    assert list_followed_ids(client, neighbour) == []
