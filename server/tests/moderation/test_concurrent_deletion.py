from functools import partial
from operator import call

import pytest

from tests.factories import create_auth_headers, create_update
from tests.helpers import run_concurrently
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

        response, _ = run_concurrently(call, requests)

        assert response.is_success or response.status_code == 404
