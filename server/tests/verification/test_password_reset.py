import pytest

from dawuro.clock import get_current_time
from dawuro.verification.codes import RESEND_INTERVAL
from tests.auth.helpers import lock_account, sign_in
from tests.factories import PASSWORD, PHONE, build_auth_headers, create_auth_headers, create_user
from tests.helpers import get_error, update_row
from tests.verification.helpers import build_wrong_code

NEW_PASSWORD = "a brand new password"


def request_reset(client, email):
    return client.post("/auth/password/request", json={"email": email})


def submit_reset(client, user, code, password=NEW_PASSWORD):
    body = {"email": user.email, "code": code, "password": password}
    return client.post("/auth/password/reset", json=body)


@pytest.fixture
def user():
    return create_user()


@pytest.fixture
def code(client, user, read_code):
    request_reset(client, user.email)
    return read_code()


def test_reset_replaces_the_password(client, user, code):
    submit_reset(client, user, code)

    assert sign_in(client, user.email, NEW_PASSWORD).status_code == 200
    assert sign_in(client, user.email, PASSWORD).status_code == 401


def test_reset_verifies_the_email(client, user, code):
    assert submit_reset(client, user, code).json()["user"]["emailVerified"] is True


def test_reset_ends_earlier_sessions(client, user, code):
    headers = create_auth_headers(user)

    submit_reset(client, user, code)

    assert get_error(client.get("/me", headers=headers)) == (401, "unauthenticated")


def test_reset_starts_a_session(client, user, code):
    access_token = submit_reset(client, user, code).json()["accessToken"]

    assert client.get("/me", headers=build_auth_headers(access_token)).status_code == 200


def test_reset_clears_the_failed_password_lock(client, user, code):
    lock_account(client, user)

    submit_reset(client, user, code)

    assert sign_in(client, user.email, NEW_PASSWORD).status_code == 200


def test_wrong_code_keeps_the_password(client, user, code):
    response = submit_reset(client, user, build_wrong_code(code))

    assert get_error(response) == (400, "invalid_code")
    assert sign_in(client, user.email, PASSWORD).status_code == 200


def test_short_password_does_not_consume_the_code(client, user, code):
    assert submit_reset(client, user, code, "short").status_code == 422
    assert submit_reset(client, user, code).status_code == 200


def test_unknown_email_answers_204_and_gets_no_message(client, run_tasks, sent_messages):
    response = request_reset(client, "nobody@example.com")
    run_tasks()

    assert (response.status_code, sent_messages) == (204, [])


def test_unknown_email_has_the_same_resend_limit(client):
    request_reset(client, "nobody@example.com")

    assert get_error(request_reset(client, "nobody@example.com")) == (429, "code_resend_too_soon")


@pytest.mark.parametrize(("email_verified", "expected_message_count"), [(False, 0), (True, 1)])
def test_account_with_a_phone_gets_a_code_only_at_a_verified_email(
    client, run_tasks, sent_messages, email_verified, expected_message_count
):
    user = create_user(phone_e164=PHONE, email_verified=email_verified)

    request_reset(client, user.email)
    run_tasks()

    assert len(sent_messages) == expected_message_count


def test_code_at_an_unverified_email_is_invalid_once_a_phone_is_added(client, user, code):
    update_row(user, phone_e164=PHONE)

    assert get_error(submit_reset(client, user, code)) == (400, "invalid_code")


def test_deleted_account_cannot_be_reset(client, user, code):
    update_row(user, deletion_requested_at=get_current_time())

    assert get_error(submit_reset(client, user, code)) == (403, "account_deleted")


def test_unsent_reset_code_cancels_the_pending_code_message(
    client, run_tasks, sent_messages, time_machine
):
    user = create_user(phone_e164=PHONE, email_verified=False)
    body = {"email": user.email}
    client.post(
        "/me/email/request", json=body, headers=create_auth_headers(user)
    ).raise_for_status()
    time_machine.move_to(get_current_time() + RESEND_INTERVAL)

    request_reset(client, user.email).raise_for_status()
    run_tasks()

    assert sent_messages == []
