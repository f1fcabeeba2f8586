from datetime import timedelta

import pytest

from dawuro.activity.models import ReportUpdate
from dawuro.moderation.models import Flag, ModerationAction
from dawuro.reports.models import ReportStatus
from tests.activity.helpers import get_timeline
from tests.factories import create_block, create_report, create_update
from tests.helpers import count_rows, get_error, reload_row, run_concurrent_calls
from tests.moderation.helpers import (
    flag_target,
    list_handled_items,
    list_items,
    list_waiting_items,
    moderate_target,
)


@pytest.mark.parametrize(("action", "state"), [("hide", "actioned"), ("dismiss", "dismissed")])
def test_decision_moves_the_item_to_handled(client, target, moderator, action, state):
    flag_target(client, target)

    moderate_target(client, target, moderator, action)

    assert list_waiting_items(client, moderator) == []
    assert [item["state"] for item in list_handled_items(client, moderator)] == [state]
    assert count_rows(Flag, Flag.state == state) == 1


def test_author_finds_a_hidden_report_in_their_own_list(client, report, author, moderator):
    moderate_target(client, report, moderator, "hide")

    assert [item["status"] for item in list_items(client, "/me/reports", author)] == ["hidden"]


def test_author_is_notified_of_hiding_and_restoring(client, report, author, moderator, run_tasks):
    for action in ("hide", "restore"):
        moderate_target(client, report, moderator, action)
        run_tasks()

    kinds = [item["kind"] for item in list_items(client, "/me/notifications", author)]
    assert kinds == ["restored", "hidden"]


def test_timeline_does_not_name_the_moderator(client, report, author, moderator):
    moderate_target(client, report, moderator, "hide")

    [entry] = get_timeline(client, report, author)
    assert (entry["newStatus"], entry["authorName"]) == ("hidden", None)


def test_concurrent_hides_take_effect_once(client, report, moderator):
    responses = run_concurrent_calls(
        lambda _: moderate_target(client, report, moderator, "hide"), range(3)
    )

    assert [response.status_code for response in responses] == [204, 204, 204]
    assert (count_rows(ModerationAction), count_rows(ReportUpdate)) == (1, 1)


def test_moderator_can_hide_content_of_a_blocked_author(client, target, author, moderator):
    create_block(moderator, blocked_user_id=author.id)

    assert moderate_target(client, target, moderator, "hide").status_code == 204


@pytest.mark.parametrize("status", ["open", "acknowledged_by_community", "resolved"])
def test_report_hidden_last_week_is_restored_to_its_status(client, moderator, time_machine, status):
    report = create_report(status=ReportStatus(status))
    moderate_target(client, report, moderator, "hide").raise_for_status()
    time_machine.move_to(timedelta(days=7))

    moderate_target(client, report, moderator, "restore")

    assert client.get(f"/reports/{report.id}").json()["status"] == status


def test_restored_comment_returns_to_the_timeline(client, report, moderator):
    comment = create_update(report)
    moderate_target(client, comment, moderator, "hide")
    count_while_hidden = len(get_timeline(client, report))

    moderate_target(client, comment, moderator, "restore")

    assert (count_while_hidden, len(get_timeline(client, report))) == (0, 1)


def test_visible_content_cannot_be_restored(client, target, moderator):
    response = moderate_target(client, target, moderator, "restore")

    assert get_error(response) == (409, "invalid_status")


def test_dismissal_leaves_the_report_open(client, report, moderator):
    flag_target(client, report)

    moderate_target(client, report, moderator, "dismiss").raise_for_status()

    assert reload_row(report).status == "open"


def test_repeated_dismissal_is_logged_once(client, report, moderator):
    flag_target(client, report)
    moderate_target(client, report, moderator, "dismiss")

    response = moderate_target(client, report, moderator, "dismiss")

    assert (response.status_code, count_rows(ModerationAction)) == (204, 1)


def test_dismissal_is_refused_after_another_moderator_hid_the_target(client, target, moderator):
    flag_target(client, target)
    moderate_target(client, target, moderator, "hide")

    response = moderate_target(client, target, moderator, "dismiss")

    assert get_error(response) == (409, "invalid_status")
