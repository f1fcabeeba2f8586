from datetime import UTC, datetime

import pytest

from dawuro.users.models import ContactKind
from tests.activity.helpers import get_timeline, post_action
from tests.auth.helpers import refresh_session, sign_in
from tests.factories import PHONE, create_auth_headers, create_report, create_update, create_user
from tests.helpers import get_error, reload_row, run_concurrent_calls
from tests.media.helpers import add_report_media, post_media
from tests.privacy.helpers import delete_account


def test_sign_in_fails_as_deleted(client):
    user = create_user()
    delete_account(client, user)

    response = sign_in(client, user.email)

    assert get_error(response) == (403, "account_deleted")


def test_deletion_ends_the_sessions_of_other_phones(client):
    user = create_user()
    other_phone_headers = create_auth_headers(user)

    delete_account(client, user)

    assert get_error(client.get("/me", headers=other_phone_headers)) == (401, "unauthenticated")


def test_refresh_on_another_phone_fails_as_deleted(client):
    user = create_user()
    tokens = sign_in(client, user.email).json()
    delete_account(client, user)

    response = refresh_session(client, tokens["refreshToken"])

    assert get_error(response) == (403, "account_deleted")


def test_deletion_hides_only_the_reports_of_that_account(client):
    user = create_user()
    create_report(user)
    other_report = create_report()

    delete_account(client, user)

    listed_ids = [report["id"] for report in client.get("/reports").json()["items"]]
    assert listed_ids == [str(other_report.id)]


def test_deletion_hides_comments_on_other_reports(client):
    user, report = create_user(), create_report()
    create_update(report, user)

    delete_account(client, user)

    assert get_timeline(client, report) == []


def test_deletion_hides_the_media_of_reports(client):
    user = create_user()
    media = add_report_media(client, create_report(user), user)

    delete_account(client, user)

    assert client.get(media["remoteUrl"]).status_code == 404


def test_deletion_hides_the_photos_of_comments(client):
    user, report = create_user(), create_report()
    media = add_report_media(client, report, user, update=create_update(report, user))

    delete_account(client, user)

    assert client.get(media["remoteUrl"]).status_code == 404


def test_deletion_erases_the_note_and_photo_of_a_moderator_resolution(client):
    moderator, report = create_user(is_moderator=True), create_report()
    media_id = post_media(client, moderator, reportId=report.id).json()["id"]
    post_action(
        client, report, moderator, "resolve", text="Cleared today.", mediaId=media_id
    ).raise_for_status()

    delete_account(client, moderator)

    [entry] = get_timeline(client, report)
    assert (entry["newStatus"], entry["text"], entry["media"]) == ("resolved", None, None)


def test_deletion_restores_the_duplicates_of_its_reports(client):
    user = create_user()
    original = create_report(user)
    duplicate = create_report(
        status="duplicate", previous_status="open", duplicate_of_id=original.id
    )

    delete_account(client, user)

    assert client.get(f"/reports/{duplicate.id}").json()["status"] == "open"


def test_deletion_unlinks_a_hidden_duplicate(client, report, author):
    duplicate = create_report(status="hidden", previous_status="open", duplicate_of_id=report.id)

    delete_account(client, author)

    assert reload_row(duplicate).duplicate_of_id is None


@pytest.mark.parametrize(
    ("sign_up_contact", "expected_recipient"),
    [(ContactKind.EMAIL, "ama@example.com"), (ContactKind.PHONE, PHONE)],
)
def test_confirmation_goes_to_the_sign_up_contact(
    client, run_tasks, sent_messages, sign_up_contact, expected_recipient
):
    user = create_user(email="ama@example.com", phone_e164=PHONE, sign_up_contact=sign_up_contact)

    delete_account(client, user)
    run_tasks()

    assert [message.recipient for message in sent_messages] == [expected_recipient]


def test_confirmation_sms_states_the_purge_date(client, run_tasks, sent_messages, time_machine):
    time_machine.move_to(datetime(2027, 9, 20, tzinfo=UTC))

    delete_account(client, create_user(phone_e164=PHONE, sign_up_contact=ContactKind.PHONE))
    run_tasks()

    assert sent_messages[0].text.endswith("erased on 27 September 2027.")


def test_parallel_requests_send_one_confirmation(client, run_tasks, sent_messages):
    headers = create_auth_headers(create_user())

    run_concurrent_calls(lambda headers: client.delete("/me", headers=headers), [headers] * 5)
    run_tasks()

    assert len(sent_messages) == 1


def test_deletion_needs_no_message_gateway(client, settings):
    settings.smtp_host = None

    assert delete_account(client, create_user()).status_code == 204


def test_suspended_user_can_delete_their_account(client):
    assert delete_account(client, create_user(is_suspended=True)).status_code == 204
