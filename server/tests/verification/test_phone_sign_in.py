import pytest

from dawuro.clock import get_current_time
from tests.factories import PHONE, build_auth_headers, create_user
from tests.helpers import get_error
from tests.verification.helpers import request_sign_in_code, submit_sign_in_code


def test_code_is_sent_by_sms(client, run_tasks, sent_messages):
    request_sign_in_code(client, "024 123 4567")
    run_tasks()

    assert [(message.channel, message.recipient) for message in sent_messages] == [("sms", PHONE)]


def test_first_sign_in_creates_an_account_named_resident(client, read_code):
    request_sign_in_code(client)

    body = submit_sign_in_code(client, read_code()).json()

    assert body["isNewUser"] is True
    assert body["user"]["displayName"] == "Resident"


def test_sign_in_returns_a_working_access_token(client, read_code):
    request_sign_in_code(client)
    access_token = submit_sign_in_code(client, read_code()).json()["accessToken"]

    profile = client.get("/me", headers=build_auth_headers(access_token)).json()

    assert (profile["phoneE164"], profile["phoneVerified"]) == (PHONE, True)


@pytest.mark.parametrize(
    "spelling",
    [
        "024 123 4567",
        "0241234567",
        "+233 (0)24 123 4567",
        "233241234567",
        "00233241234567",
        "241234567",
        " 024-123-4567 ",
        pytest.param("\u202a+233\u00a024\u00a0123\u00a04567\u202c", id="copied from contacts"),
    ],
)
def test_each_spelling_of_a_number_is_one_account(client, read_code, spelling):
    user = create_user(phone_e164=PHONE)
    request_sign_in_code(client, spelling)

    body = submit_sign_in_code(client, read_code(), spelling).json()

    assert (body["user"]["id"], body["isNewUser"]) == (str(user.id), False)


@pytest.mark.parametrize(
    "phone",
    [
        pytest.param("030 222 1234", id="landline"),
        pytest.param("+234 803 123 4567", id="Nigerian mobile"),
        pytest.param("024 123 456", id="too short"),
        pytest.param("024 123 45678", id="too long"),
        pytest.param("9" * 1000, id="1000 digits"),
        pytest.param("", id="empty"),
    ],
)
def test_number_must_be_a_ghana_mobile(client, phone):
    response = request_sign_in_code(client, phone)

    assert get_error(response) == (422, "validation_failed")
    assert list(response.json()["fieldErrors"]) == ["phone"]


def test_request_is_refused_without_an_sms_gateway(client, settings):
    settings.sms_webhook_url = None

    assert get_error(request_sign_in_code(client)) == (409, "channel_unavailable")


def test_correct_code_for_a_deleted_account_answers_account_deleted(client, read_code):
    create_user(phone_e164=PHONE, deletion_requested_at=get_current_time())
    request_sign_in_code(client)

    assert get_error(submit_sign_in_code(client, read_code())) == (403, "account_deleted")
