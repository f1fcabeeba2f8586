from datetime import timedelta

import pytest

from dawuro.clock import get_current_time
from tests.factories import PHONE, create_user
from tests.helpers import reload_row, run_concurrent_calls
from tests.verification.helpers import build_wrong_code, request_sign_in_code


def request_code(client, contact):
    return client.post("/delete-account", data={"contact": contact})


def submit_code(client, contact, code):
    return client.post("/delete-account/confirm", data={"contact": contact, "code": code})


def has_invalid_field(response):
    return ' aria-invalid="true"' in response.text


def is_deleted(user):
    return reload_row(user).deletion_requested_at is not None


@pytest.mark.parametrize(
    "path", ["/", "/privacy", "/terms", "/delete-account", "/delete-account/confirm"]
)
def test_page_names_the_operator(client, settings, path):
    settings.operator_name = "Kaneshie Residents"
    settings.operator_email = "help@dawuro.example"

    html = client.get(path).text

    assert "Kaneshie Residents" in html
    assert 'href="mailto:help@dawuro.example"' in html


@pytest.mark.parametrize("contact", [" Ama@Example.com ", "024 123 4567"])
def test_code_deletes_the_account(client, read_code, contact):
    user = create_user(email="ama@example.com", email_verified=True, phone_e164=PHONE)
    request_code(client, contact)

    response = submit_code(client, contact, read_code())

    assert "Your account has been deleted" in response.text
    assert is_deleted(user)


@pytest.mark.parametrize(("contact", "expected"), [("ama@example.com", True), (PHONE, False)])
def test_spam_advice_is_shown_only_for_an_email(client, contact, expected):
    assert ("Look in spam" in request_code(client, contact).text) == expected


def test_invalid_contact_marks_its_field(client):
    assert has_invalid_field(request_code(client, "024"))


def test_malformed_code_marks_its_field(client):
    assert has_invalid_field(submit_code(client, "ama@example.com", "1"))


def test_early_resend_does_not_mark_the_code(client):
    request_code(client, "ama@example.com")

    response = request_code(client, "ama@example.com")

    assert response.status_code == 429
    assert not has_invalid_field(response)


def test_unavailable_channel_does_not_mark_the_contact(client, settings):
    settings.smtp_host = None

    response = request_code(client, "ama@example.com")

    assert response.status_code == 409
    assert not has_invalid_field(response)


def test_repeated_submission_shows_that_the_account_is_deleted(client, read_code):
    user = create_user()
    request_code(client, user.email)
    code = read_code()

    responses = run_concurrent_calls(
        lambda code: submit_code(client, user.email, code), [code, code]
    )

    assert ["Your account has been deleted" in item.text for item in responses] == [True, True]


def test_wrong_code_keeps_the_account(client, read_code):
    user = create_user()
    request_code(client, user.email)

    response = submit_code(client, user.email, build_wrong_code(read_code()))

    assert "That code is wrong or has expired." in response.text
    assert not is_deleted(user)


def test_third_wrong_code_shows_the_lock(client, read_code):
    user = create_user()
    request_code(client, user.email)
    wrong_code = build_wrong_code(read_code())

    responses = [submit_code(client, user.email, wrong_code) for _ in range(3)]

    assert "Ask for a new one in 10 min." in responses[-1].text


def test_sign_in_code_cannot_delete_the_account(client, read_code):
    user = create_user(phone_e164=PHONE)
    request_sign_in_code(client)

    submit_code(client, PHONE, read_code())

    assert not is_deleted(user)


def test_second_deletion_keeps_the_purge_date(client, read_code):
    user = create_user(deletion_requested_at=get_current_time())
    request_code(client, user.email)

    response = submit_code(client, user.email, read_code())

    assert response.status_code == 200
    assert reload_row(user).deletion_requested_at == user.deletion_requested_at


def test_page_does_not_reveal_whether_an_account_exists(client):
    create_user(email="known@example.com")

    known_html = request_code(client, "known@example.com").text
    unknown_html = request_code(client, "unknown@example.com").text

    assert unknown_html == known_html.replace("known@", "unknown@")


def test_daily_code_limit_does_not_reveal_whether_an_account_exists(client, settings):
    settings.daily_code_limit = 0
    create_user(phone_e164=PHONE)

    responses = [request_code(client, phone) for phone in (PHONE, "0551234567")]

    assert [response.status_code for response in responses] == [429, 429]


def test_unverified_email_of_an_account_with_a_phone_gets_no_code(client, run_tasks, sent_messages):
    request_code(client, create_user(phone_e164=PHONE).email)
    run_tasks()

    assert sent_messages == []


def test_repeated_request_still_shows_the_code_field(client):
    request_code(client, PHONE)

    assert 'name="code"' in request_code(client, PHONE).text


def test_request_past_a_limit_still_shows_the_code_field(client, settings):
    settings.daily_code_limit = 0

    response = request_code(client, PHONE)

    assert response.status_code == 429
    assert 'name="code"' in response.text


def test_address_limit_states_the_time_left(client, time_machine):
    time_machine.move_to(get_current_time(), tick=False)
    for _ in range(10):
        request_code(client, PHONE).raise_for_status()
        time_machine.shift(timedelta(hours=1))

    assert "Try again in 14 hours." in request_code(client, PHONE).text


@pytest.mark.parametrize("contact", ["", "024 123", "ama@", "ama\x00@example.com"])
def test_invalid_contact_is_explained(client, contact):
    response = request_code(client, contact)

    assert response.status_code == 422
    assert "Enter a Ghana mobile number" in response.text


def test_unavailable_channel_is_explained(client, settings):
    settings.sms_webhook_url = None

    assert "We cannot send a code this way" in request_code(client, PHONE).text


def test_markup_in_the_contact_stays_text(client):
    assert 'value="&#34;&gt;&lt;b&gt;"' in request_code(client, '"><b>').text
