from collections import Counter
from datetime import timedelta

import pytest

from dawuro.clock import get_current_time
from tests.auth.helpers import lock_account, sign_in, sign_up
from tests.factories import PASSWORD, create_user
from tests.helpers import get_error, run_concurrent_calls


def test_sign_up_returns_the_new_account(client):
    response = sign_up(client, displayName="  Ama Ɔwusu ")

    assert response.status_code == 201
    assert response.json()["user"]["displayName"] == "Ama Ɔwusu"


def test_email_is_compared_without_case_or_surrounding_spaces(client):
    user_id = sign_up(client, email=" Ama@Example.com ").json()["user"]["id"]

    assert sign_in(client, "ama@example.com").json()["user"]["id"] == user_id


def test_sign_up_refuses_a_taken_email(client):
    create_user(email="ama@example.com")

    assert get_error(sign_up(client, email="AMA@example.com")) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "ama.example.com"),
        ("password", "x" * 7),
        ("password", "x" * 129),
        ("displayName", " A "),
        ("displayName", "x" * 41),
        ("displayName", "Ama\x00"),
    ],
)
def test_sign_up_names_the_invalid_field(client, field, value):
    response = sign_up(client, **{field: value})

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == [field]


def test_wrong_password_is_refused(client):
    response = sign_in(client, create_user().email, "wrong")

    assert get_error(response) == (401, "invalid_credentials")


def test_unknown_email_is_refused_like_a_wrong_password(client):
    assert get_error(sign_in(client, "nobody@example.com")) == (401, "invalid_credentials")


def test_account_without_a_password_cannot_sign_in_with_one(client):
    user = create_user(password_hash=None)

    assert get_error(sign_in(client, user.email)) == (401, "invalid_credentials")


@pytest.mark.parametrize(
    ("password", "expected"),
    [(PASSWORD, (403, "account_deleted")), ("wrong", (401, "invalid_credentials"))],
)
def test_deletion_is_revealed_only_to_the_correct_password(client, password, expected):
    user = create_user(deletion_requested_at=get_current_time())

    assert get_error(sign_in(client, user.email, password)) == expected


def test_ten_wrong_passwords_lock_the_account(client, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    user = create_user()
    lock_account(client, user)

    response = sign_in(client, user.email)

    assert get_error(response) == (429, "sign_in_locked")
    assert response.json()["retryAfterS"] == int(response.headers["Retry-After"]) == 600


def test_lock_ends_after_ten_minutes(client, time_machine):
    user = create_user()
    lock_account(client, user)

    time_machine.move_to(timedelta(minutes=10))

    assert sign_in(client, user.email).status_code == 200


def test_successful_sign_ins_do_not_count_toward_the_lock(client):
    user = create_user()

    assert {sign_in(client, user.email).status_code for _ in range(11)} == {200}


def test_parallel_wrong_passwords_get_ten_attempts(client):
    user = create_user()

    responses = run_concurrent_calls(
        lambda guess: sign_in(client, user.email, guess), ["wrong"] * 14
    )

    assert Counter(response.status_code for response in responses) == {401: 10, 429: 4}
