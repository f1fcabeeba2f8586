from uuid import uuid4

import pytest

from dawuro.activity.models import ReportUpdate, UpdateKind
from dawuro.activity.updates import erase_note_and_photo
from dawuro.database import open_transaction
from dawuro.reports.models import ReportStatus
from tests.activity.helpers import delete_update, get_timeline, post_action, post_update
from tests.factories import (
    create_auth_headers,
    create_block,
    create_media,
    create_report,
    create_update,
)
from tests.helpers import get_error, reload_row, run_concurrent_calls, update_row
from tests.media.helpers import add_report_media, list_stored_files


@pytest.mark.parametrize("kind", ["comment", "progress"])
def test_update_appears_in_timeline(client, report, neighbour, kind):
    post_update(client, report, neighbour, kind=kind, text=" Ɛkwan no asɛe 🌊\n")

    [entry] = get_timeline(client, report)
    assert (entry["kind"], entry["text"]) == (kind, "Ɛkwan no asɛe 🌊")


def test_text_length_is_measured_in_code_points(client, report, neighbour):
    assert post_update(client, report, neighbour, text="🌊" * 500).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [("text", " \n"), ("text", "x" * 501), ("text", "a\x00b"), ("kind", "status_change")],
    ids=["blank", "too long", "NUL", "reserved kind"],
)
def test_invalid_field_is_named_in_error(client, report, neighbour, field, value):
    response = post_update(client, report, neighbour, **{field: value})

    assert list(response.json()["fieldErrors"]) == [field]


def test_anyone_can_comment_on_resolved_report(client, neighbour):
    report = create_report(status=ReportStatus.RESOLVED)

    assert post_update(client, report, neighbour).status_code == 201


def test_author_cannot_comment_on_hidden_report(client, author):
    report = create_report(author, status=ReportStatus.HIDDEN)

    assert get_error(post_update(client, report, author)) == (409, "invalid_status")


def test_simultaneous_repeats_post_once(client, report, neighbour):
    body = {"id": str(uuid4()), "kind": "comment", "text": "Still flooded."}

    responses = run_concurrent_calls(
        lambda headers: client.post(f"/reports/{report.id}/updates", headers=headers, json=body),
        [create_auth_headers(neighbour)] * 5,
    )

    assert {response.status_code for response in responses} == {201}
    assert len(get_timeline(client, report)) == 1


def test_id_of_another_users_update_is_refused(client, report, neighbour):
    response = post_update(client, report, neighbour, id=str(create_update(report).id))

    assert get_error(response) == (409, "id_conflict")


def test_id_of_update_on_another_report_is_refused(client, report, neighbour):
    other_update = create_update(create_report(), neighbour)

    response = post_update(client, report, neighbour, id=str(other_update.id))

    assert get_error(response) == (409, "id_conflict")


def test_update_carries_photo(client, report, neighbour):
    media_id = str(create_media(neighbour, report.id).id)

    entry = post_update(client, report, neighbour, mediaId=media_id).json()

    assert entry["media"]["id"] == media_id


def test_update_with_another_users_photo_is_not_posted(client, report, author, neighbour):
    media_id = str(create_media(author, report.id).id)

    response = post_update(client, report, neighbour, mediaId=media_id)

    assert get_error(response) == (422, "media_not_found")
    assert get_timeline(client, report) == []


def test_author_reads_own_update(client, report, neighbour):
    update = create_update(report, neighbour)

    response = client.get(f"/updates/{update.id}", headers=create_auth_headers(neighbour))

    assert response.json()["text"] == update.text


def test_update_that_never_posted_is_not_found(client, neighbour):
    response = client.get(f"/updates/{uuid4()}", headers=create_auth_headers(neighbour))

    assert get_error(response) == (404, "not_found")


def test_deleted_comment_is_removed_from_timeline(client, report, neighbour):
    delete_update(client, create_update(report, neighbour).id, neighbour)

    assert get_timeline(client, report) == []


def test_deleting_comment_removes_its_photo_files(client, report, neighbour, settings, run_tasks):
    update = create_update(report, neighbour)
    add_report_media(client, report, neighbour, update=update)

    delete_update(client, update.id, neighbour)
    run_tasks()

    assert list_stored_files(settings) == []


def test_own_comment_is_found_after_blocking_reporter(client, report, author, neighbour):
    update = create_update(report, neighbour)
    create_block(neighbour, blocked_user_id=author.id)

    response = client.get(f"/updates/{update.id}", headers=create_auth_headers(neighbour))

    assert response.json()["text"] == update.text


def test_own_comment_is_deleted_after_blocking_reporter(client, report, author, neighbour):
    update = create_update(report, neighbour)
    create_block(neighbour, blocked_user_id=author.id)

    delete_update(client, update.id, neighbour)

    assert get_timeline(client, report) == []


def test_own_comment_on_hidden_report_is_deleted(client, neighbour):
    update = create_update(create_report(status=ReportStatus.HIDDEN), neighbour)

    delete_update(client, update.id, neighbour)

    assert reload_row(update) is None


def test_deleting_another_users_hidden_comment_is_not_found(client, report, author, neighbour):
    response = delete_update(client, create_update(report, neighbour, hidden=True).id, author)

    assert get_error(response) == (404, "not_found")


def test_reporter_cannot_delete_another_users_comment(client, report, author, neighbour):
    response = delete_update(client, create_update(report, neighbour).id, author)

    assert get_error(response) == (403, "forbidden")


def test_deleting_status_change_removes_only_its_note_and_photo(client, report, author):
    media_id = str(create_media(author, report.id).id)
    post_action(client, report, author, "resolve", text="Drained.", mediaId=media_id)

    delete_update(client, get_timeline(client, report)[0]["id"], author).raise_for_status()

    [entry] = get_timeline(client, report)
    assert (entry["newStatus"], entry["text"], entry["media"]) == ("resolved", None, None)


def test_note_hidden_during_its_deletion_leaves_a_visible_status_change(report, author):
    status_change = create_update(
        report, author, kind=UpdateKind.STATUS_CHANGE, new_status=ReportStatus.RESOLVED
    )

    with open_transaction() as session:
        stale_update = session.get(ReportUpdate, status_change.id)
        update_row(status_change, hidden=True)
        erase_note_and_photo(session, stale_update)

    assert not reload_row(status_change).hidden
