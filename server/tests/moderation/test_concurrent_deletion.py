from functools import partial
from operator import call

import pytest

from tests.activity.helpers import post_action
from tests.factories import create_auth_headers, create_report, create_update, create_user
from tests.helpers import run_concurrent_calls
from tests.moderation.helpers import flag_target, moderate_target, suspend_author

ATTEMPT_COUNT = 10


@pytest.mark.parametrize(
    "send_action",
    [flag_target, partial(moderate_target, action="hide"), suspend_author],
    ids=["flag", "hide", "suspend"],
)
def test_action_during_the_deletion_of_its_comment_is_applied_or_not_found(
    client, report, author, moderator, send_action
):
    headers = create_auth_headers(author)
    for _ in range(ATTEMPT_COUNT):
        comment = create_update(report, author)
        requests = [
            partial(send_action, client, comment, moderator),
            partial(client.delete, f"/updates/{comment.id}", headers=headers),
        ]

        response, deletion_response = run_concurrent_calls(call, requests)

        assert deletion_response.status_code == 204
        assert response.is_success or response.status_code == 404


def send_concurrent_deletions(client, *paths_and_users):
    requests = [
        partial(client.delete, path, headers=create_auth_headers(user))
        for path, user in paths_and_users
    ]
    return [response.status_code for response in run_concurrent_calls(call, requests)]


def test_suspension_is_lifted_during_the_deletion_of_its_report(client, author, moderator):
    for _ in range(ATTEMPT_COUNT):
        report = create_report(author)
        suspension_id = suspend_author(client, report, moderator).json()["id"]

        status_codes = send_concurrent_deletions(
            client,
            (f"/moderation/suspensions/{suspension_id}", moderator),
            (f"/reports/{report.id}", author),
        )

        assert status_codes == [204, 204]


def test_moderator_is_deleted_during_the_deletion_of_a_report_that_they_resolved(client, author):
    for _ in range(ATTEMPT_COUNT):
        report, moderator = create_report(author), create_user(is_moderator=True)
        post_action(client, report, moderator, "resolve", text="Drained.").raise_for_status()

        status_codes = send_concurrent_deletions(
            client, ("/me", moderator), (f"/reports/{report.id}", author)
        )

        assert status_codes == [204, 204]
