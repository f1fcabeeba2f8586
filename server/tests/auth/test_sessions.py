from datetime import timedelta

import pytest

from dawuro.auth.models import AuthSession
from dawuro.auth.tasks import delete_expired_sessions
from tests.auth.helpers import refresh_session, sign_out
from tests.factories import build_auth_headers, create_tokens, create_user
from tests.helpers import count_rows, get_error

INVALID_REFRESH_TOKEN = (401, "invalid_refresh_token")


@pytest.fixture
def tokens():
    return create_tokens(create_user())


def call_protected_route(client, access_token):
    return client.get("/me/reports", headers=build_auth_headers(access_token))


@pytest.mark.parametrize(("minutes", "expected_status"), [(14, 200), (15, 401)])
def test_access_token_lasts_15_minutes(client, tokens, time_machine, minutes, expected_status):
    time_machine.move_to(timedelta(minutes=minutes))

    assert call_protected_route(client, tokens.access_token).status_code == expected_status


def test_invalid_token_is_refused_on_a_public_route(client):
    response = client.get("/reports", headers=build_auth_headers("invalid"))

    assert get_error(response) == (401, "unauthenticated")


def test_refresh_token_is_not_an_access_token(client, tokens):
    assert call_protected_route(client, tokens.refresh_token).status_code == 401


def test_access_token_is_not_a_refresh_token(client, tokens):
    assert get_error(refresh_session(client, tokens.access_token)) == INVALID_REFRESH_TOKEN


def test_refresh_returns_a_working_access_token(client, tokens, time_machine):
    time_machine.move_to(timedelta(hours=1))

    access_token = refresh_session(client, tokens.refresh_token).json()["accessToken"]

    assert call_protected_route(client, access_token).status_code == 200


def test_refresh_can_be_repeated_while_its_responses_are_lost(client, tokens):
    responses = [refresh_session(client, tokens.refresh_token) for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 200]


def test_refresh_token_is_invalid_once_its_successor_is_used(client, tokens):
    successor = refresh_session(client, tokens.refresh_token).json()["refreshToken"]
    refresh_session(client, successor)

    assert get_error(refresh_session(client, tokens.refresh_token)) == INVALID_REFRESH_TOKEN


def test_session_expires_after_60_idle_days(client, tokens, time_machine):
    time_machine.move_to(timedelta(days=60))

    assert get_error(refresh_session(client, tokens.refresh_token)) == INVALID_REFRESH_TOKEN


def test_refresh_extends_the_session(client, tokens, time_machine):
    time_machine.move_to(timedelta(days=59))
    refresh_token = refresh_session(client, tokens.refresh_token).json()["refreshToken"]

    time_machine.shift(timedelta(days=59))

    assert refresh_session(client, refresh_token).status_code == 200


def test_sign_out_revokes_both_tokens_at_once(client, tokens):
    sign_out(client, tokens.refresh_token)

    assert call_protected_route(client, tokens.access_token).status_code == 401
    assert refresh_session(client, tokens.refresh_token).status_code == 401


def test_sign_out_leaves_other_devices_signed_in(client):
    user = create_user()
    first_device, second_device = create_tokens(user), create_tokens(user)

    sign_out(client, first_device.refresh_token).raise_for_status()

    assert call_protected_route(client, second_device.access_token).status_code == 200


def test_sign_out_can_be_repeated(client, tokens):
    assert [sign_out(client, tokens.refresh_token).status_code for _ in range(2)] == [204, 204]


def test_cleanup_deletes_only_expired_sessions(tokens, time_machine):
    time_machine.move_to(timedelta(days=60))
    active_user = create_user()
    create_tokens(active_user)

    delete_expired_sessions()

    assert (
        count_rows(AuthSession)
        == count_rows(AuthSession, AuthSession.user_id == active_user.id)
        == 1
    )
