import pytest

from dawuro.reports.models import ReportStatus
from tests.activity.helpers import get_timeline, post_action
from tests.factories import create_auth_headers, create_confirmation, create_report, create_user
from tests.helpers import get_error, reload_row, run_concurrent_calls


def test_confirmation_is_counted(client, report, neighbour):
    detail = post_action(client, report, neighbour, "confirm").json()

    assert (detail["confirmCount"], detail["hasConfirmed"]) == (1, True)


@pytest.mark.parametrize(
    ("earlier_count", "expected_status"), [(3, "open"), (4, "acknowledged_by_community")]
)
def test_fifth_confirmation_acknowledges_report(client, neighbour, earlier_count, expected_status):
    report = create_report(confirm_count=earlier_count)

    assert post_action(client, report, neighbour, "confirm").json()["status"] == expected_status


def test_acknowledgement_entry_has_no_author(client, neighbour):
    report = create_report(confirm_count=4)

    post_action(client, report, neighbour, "confirm")

    [entry] = get_timeline(client, report)
    assert (entry["newStatus"], entry["authorName"]) == ("acknowledged_by_community", None)


def test_author_cannot_confirm_own_report(client, report, author):
    assert get_error(post_action(client, report, author, "confirm")) == (403, "own_report")


@pytest.mark.parametrize("status", [ReportStatus.OPEN, ReportStatus.RESOLVED])
def test_second_confirmation_by_one_user_is_refused(client, neighbour, status):
    report = create_report(status=status)
    create_confirmation(report, neighbour)

    response = post_action(client, report, neighbour, "confirm")

    assert get_error(response) == (409, "already_confirmed")


@pytest.mark.parametrize(
    ("status", "expected_error"),
    [
        (ReportStatus.RESOLVED, (409, "invalid_status")),
        (ReportStatus.DUPLICATE, (409, "invalid_status")),
        (ReportStatus.HIDDEN, (404, "not_found")),
    ],
)
def test_only_unresolved_report_accepts_confirmations(client, neighbour, status, expected_error):
    response = post_action(client, create_report(status=status), neighbour, "confirm")

    assert get_error(response) == expected_error


def test_next_confirmation_acknowledges_reopened_report(client, author, neighbour):
    report = create_report(author, status=ReportStatus.RESOLVED, confirm_count=7)
    post_action(client, report, author, "reopen")

    detail = post_action(client, report, neighbour, "confirm").json()

    assert (detail["status"], detail["confirmCount"]) == ("acknowledged_by_community", 8)


def test_20_simultaneous_confirmations_by_one_user_count_once(client, report, neighbour):
    responses = run_concurrent_calls(
        lambda headers: client.post(f"/reports/{report.id}/confirm", headers=headers),
        [create_auth_headers(neighbour)] * 20,
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 19
    assert reload_row(report).confirm_count == 1


def test_simultaneous_confirmations_by_many_users_acknowledge_once(client, report):
    run_concurrent_calls(
        lambda headers: client.post(f"/reports/{report.id}/confirm", headers=headers),
        [create_auth_headers(create_user()) for _ in range(10)],
    )

    assert reload_row(report).confirm_count == 10
    assert len(get_timeline(client, report)) == 1
