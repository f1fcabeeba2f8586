from datetime import timedelta
from uuid import uuid4

import pytest

from dawuro.activity.updates import UPDATE_LIMIT
from dawuro.limits.service import consume_limit
from tests.activity.helpers import delete_update, post_action, post_update
from tests.factories import create_auth_headers
from tests.helpers import get_error, run_concurrent_calls

LIMIT_ERROR = (429, "update_limit_reached")


@pytest.fixture(autouse=True)
def consume_49_updates(session, author):
    for _ in range(49):
        consume_limit(session, author, UPDATE_LIMIT)
    session.commit()


def test_51st_update_is_refused(client, report, author):
    post_update(client, report, author).raise_for_status()

    assert get_error(post_update(client, report, author)) == LIMIT_ERROR


def test_limit_expires_after_24_hours(client, report, author, time_machine):
    post_update(client, report, author)
    time_machine.move_to(timedelta(hours=24))

    assert post_update(client, report, author).status_code == 201


def test_repeat_of_50th_update_succeeds(client, report, author):
    update_id = post_update(client, report, author).json()["id"]

    assert post_update(client, report, author, id=update_id).status_code == 201


def test_deleted_update_still_counts(client, report, author):
    update_id = post_update(client, report, author).json()["id"]
    delete_update(client, update_id, author).raise_for_status()

    assert get_error(post_update(client, report, author)) == LIMIT_ERROR


def test_status_changes_by_reporter_count(client, report, author):
    post_action(client, report, author, "resolve")

    assert get_error(post_action(client, report, author, "reopen")) == LIMIT_ERROR


def test_simultaneous_updates_do_not_exceed_limit(client, report, author):
    headers = create_auth_headers(author)

    responses = run_concurrent_calls(
        lambda body: client.post(f"/reports/{report.id}/updates", headers=headers, json=body),
        [{"id": str(uuid4()), "kind": "comment", "text": "Still flooded."} for _ in range(10)],
    )

    assert sorted(response.status_code for response in responses) == [201] + [429] * 9
