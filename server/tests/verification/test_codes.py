from collections import Counter
from datetime import timedelta

import pytest
from sqlalchemy import select

from dawuro.clock import get_current_time
from dawuro.verification.codes import hash_text
from dawuro.verification.models import VerificationCode
from dawuro.verification.tasks import delete_expired_codes
from tests.factories import PHONE
from tests.helpers import count_rows, get_error, run_concurrent_calls
from tests.verification.helpers import (
    build_wrong_code,
    request_sign_in_code,
    submit_sign_in_code,
)

TEST_CLIENT_IP = "testclient"
INVALID_CODE = (400, "invalid_code")
CODE_LOCKED = (429, "code_locked")


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(get_current_time().replace(microsecond=0), tick=False)


@pytest.fixture
def code(client, read_code):
    request_sign_in_code(client)
    return read_code()


def submit_wrong_codes(client, code, attempt_count):
    return [submit_sign_in_code(client, build_wrong_code(code)) for _ in range(attempt_count)]


def insert_requests(session, client_ip, request_count):
    session.add_all(
        VerificationCode(address_hash=b"", ip_hash=hash_text(client_ip), failure_count=0)
        for _ in range(request_count)
    )
    session.commit()


def test_code_works_once(client, code):
    submit_sign_in_code(client, code)

    assert get_error(submit_sign_in_code(client, code)) == INVALID_CODE


@pytest.mark.parametrize(("elapsed_s", "expected_status"), [(599, 200), (600, 400)])
def test_code_lasts_ten_minutes(client, code, time_machine, elapsed_s, expected_status):
    time_machine.shift(elapsed_s)

    assert submit_sign_in_code(client, code).status_code == expected_status


def test_code_is_refused_for_another_number(client, code):
    request_sign_in_code(client, "0551234567")

    assert get_error(submit_sign_in_code(client, code, "0551234567")) == INVALID_CODE


def test_new_code_replaces_the_previous_one(client, code, time_machine):
    time_machine.shift(60)
    request_sign_in_code(client)

    assert get_error(submit_sign_in_code(client, code)) == INVALID_CODE


def test_code_may_contain_spaces(client, code):
    assert submit_sign_in_code(client, f" {code[:3]} {code[3:]}\n").status_code == 200


def test_malformed_code_is_not_an_attempt(client, code):
    for _ in range(3):
        submit_sign_in_code(client, "12345")

    assert submit_sign_in_code(client, code).status_code == 200


def test_table_holds_no_code_number_or_ip_address(code, session):
    stored_row = repr(session.execute(select(VerificationCode.__table__)).one()._asdict())

    assert code not in stored_row
    assert PHONE[4:] not in stored_row
    assert TEST_CLIENT_IP not in stored_row


def test_third_wrong_code_locks_the_number_for_ten_minutes(client, code):
    responses = submit_wrong_codes(client, code, 3)

    assert list(map(get_error, responses)) == [INVALID_CODE, INVALID_CODE, CODE_LOCKED]
    assert responses[-1].json()["retryAfterS"] == 600


def test_lock_refuses_the_correct_code_with_the_remaining_time(client, code, time_machine):
    submit_wrong_codes(client, code, 3)
    time_machine.shift(timedelta(minutes=4))

    response = submit_sign_in_code(client, code)

    assert get_error(response) == CODE_LOCKED
    assert response.json()["retryAfterS"] == 360


def test_lock_refuses_a_new_code(client, code, time_machine):
    submit_wrong_codes(client, code, 3)
    time_machine.shift(60)

    assert get_error(request_sign_in_code(client)) == CODE_LOCKED


def test_new_code_keeps_the_failure_count(client, code, read_code, time_machine):
    submit_wrong_codes(client, code, 2)
    time_machine.shift(60)
    request_sign_in_code(client)

    assert get_error(submit_sign_in_code(client, build_wrong_code(read_code()))) == CODE_LOCKED


def test_number_has_three_attempts_again_after_the_lock(client, code, read_code, time_machine):
    submit_wrong_codes(client, code, 3)
    time_machine.shift(timedelta(minutes=10))
    request_sign_in_code(client)
    new_code = read_code()
    submit_wrong_codes(client, new_code, 2)

    assert submit_sign_in_code(client, new_code).status_code == 200


def test_parallel_wrong_codes_get_three_attempts(client, code):
    responses = run_concurrent_calls(
        lambda guess: submit_sign_in_code(client, guess), [build_wrong_code(code)] * 20
    )

    assert Counter(map(get_error, responses)) == {INVALID_CODE: 2, CODE_LOCKED: 18}


def test_parallel_uses_of_one_code_sign_in_once(client, code):
    responses = run_concurrent_calls(lambda guess: submit_sign_in_code(client, guess), [code] * 10)

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 9}


def test_resend_waits_sixty_seconds(client, time_machine):
    request_sign_in_code(client)
    time_machine.shift(45)

    response = request_sign_in_code(client)

    assert get_error(response) == (429, "code_resend_too_soon")
    assert response.json()["retryAfterS"] == 15


def test_used_code_does_not_delay_the_next_one(client, code):
    submit_sign_in_code(client, code).raise_for_status()

    assert request_sign_in_code(client).status_code == 204


def test_parallel_requests_issue_one_code(client):
    responses = run_concurrent_calls(
        lambda phone: request_sign_in_code(client, phone), [PHONE] * 10
    )

    assert Counter(response.status_code for response in responses) == {204: 1, 429: 9}


def test_number_gets_ten_codes_a_day(client, time_machine):
    for _ in range(10):
        assert request_sign_in_code(client).status_code == 204
        time_machine.shift(timedelta(hours=1))

    response = request_sign_in_code(client)

    assert get_error(response) == (429, "code_limit_reached")
    assert response.json()["retryAfterS"] == timedelta(hours=14).total_seconds()


def test_ip_address_gets_one_hundred_codes_an_hour(client, session):
    insert_requests(session, TEST_CLIENT_IP, 99)

    assert request_sign_in_code(client).status_code == 204
    assert get_error(request_sign_in_code(client, "0551234567")) == (429, "code_limit_reached")


def test_limit_of_one_ip_address_does_not_affect_another(client, session):
    insert_requests(session, "192.0.2.1", 100)

    assert request_sign_in_code(client).status_code == 204


@pytest.mark.parametrize(("elapsed_hours", "expected_row_count"), [(23, 1), (24, 0)])
def test_rows_are_deleted_after_a_day(client, time_machine, elapsed_hours, expected_row_count):
    request_sign_in_code(client)
    time_machine.shift(timedelta(hours=elapsed_hours))

    delete_expired_codes()

    assert count_rows(VerificationCode) == expected_row_count
