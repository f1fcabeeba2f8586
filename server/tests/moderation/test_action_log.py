from tests.activity.helpers import delete_report, post_action
from tests.factories import create_report, create_user
from tests.moderation.helpers import (
    flag_target,
    lift_suspension,
    list_items,
    mark_duplicate,
    moderate_target,
    suspend_author,
)
from tests.privacy.helpers import delete_account


def list_actions(client, moderator):
    return list_items(client, "/moderation/actions", moderator)


def test_every_action_is_logged_with_its_moderator(client, report, moderator):
    flag_target(client, report)
    for action in ("dismiss", "hide", "restore"):
        moderate_target(client, report, moderator, action)
    post_action(client, report, moderator, "resolve")
    mark_duplicate(client, report, create_report(), moderator)
    suspension = suspend_author(client, report, moderator).json()
    lift_suspension(client, suspension, moderator)

    entries = list_actions(client, moderator)

    assert {entry["moderatorName"] for entry in entries} == {"Nana Adjei"}
    assert [entry["kind"] for entry in reversed(entries)] == [
        "dismiss",
        "hide",
        "restore",
        "resolve",
        "mark_duplicate",
        "suspend",
        "lift_suspension",
    ]


def test_refused_action_is_not_logged(client, report, moderator):
    response = moderate_target(client, report, moderator, "restore")

    assert response.status_code == 409
    assert list_actions(client, moderator) == []


def test_entry_keeps_only_the_number_of_a_deleted_report(client, report, author, moderator):
    moderate_target(client, report, moderator, "hide")

    delete_report(client, report, author)

    [entry] = list_actions(client, moderator)
    assert entry["reportNumber"] == report.report_number
    assert (entry["reportId"], entry["text"]) == (None, None)


def test_entry_does_not_name_a_deleted_moderator(client, report, moderator):
    moderate_target(client, report, moderator, "hide")

    delete_account(client, moderator)

    [entry] = list_actions(client, create_user(is_moderator=True))
    assert entry["moderatorName"] is None
