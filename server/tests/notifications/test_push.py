import pytest

from dawuro.notifications.models import PushToken
from tests.auth.helpers import sign_out
from tests.factories import (
    build_auth_headers,
    create_auth_headers,
    create_report,
    create_tokens,
    create_user,
)
from tests.helpers import count_rows
from tests.notifications.factories import create_comment_with_event, create_subscriber
from tests.notifications.helpers import PUSH_TOKEN_BODY, get_notifications, register_device


@pytest.fixture
def pushed_user_ids(monkeypatch):
    user_ids = []
    monkeypatch.setattr(
        "dawuro.notifications.fan_out.publish_notifications",
        lambda session, id_pairs: user_ids.extend(user_id for user_id, _ in id_pairs),
    )
    return user_ids


def test_user_with_two_devices_is_pushed_to_once(client, run_tasks, pushed_user_ids):
    user = create_user()
    register_device(client, user)
    register_device(client, user)
    create_comment_with_event(create_report(user))

    run_tasks()

    assert pushed_user_ids == [user.id]


def test_push_turned_off_still_lists_the_notification(client, run_tasks, pushed_user_ids):
    user = create_subscriber(push=False)
    register_device(client, user)
    create_comment_with_event(create_report(user))

    run_tasks()

    assert pushed_user_ids == []
    assert len(get_notifications(client, user)) == 1


def test_deleted_token_gets_no_push(client, run_tasks, pushed_user_ids):
    user = create_user()
    client.request(
        "DELETE", "/me/push-token", json=PUSH_TOKEN_BODY, headers=register_device(client, user)
    )
    create_comment_with_event(create_report(user))

    run_tasks()

    assert pushed_user_ids == []


def test_device_keeps_one_token(client):
    headers = register_device(client, create_user())

    client.post("/me/push-token", json=PUSH_TOKEN_BODY | {"token": "new-token"}, headers=headers)

    assert count_rows(PushToken) == count_rows(PushToken, PushToken.token == "new-token") == 1


def test_user_cannot_delete_the_token_of_another_user(client):
    register_device(client, create_user())

    client.request(
        "DELETE", "/me/push-token", json=PUSH_TOKEN_BODY, headers=create_auth_headers(create_user())
    ).raise_for_status()

    assert count_rows(PushToken) == 1


def test_sign_out_removes_the_token(client):
    tokens = create_tokens(create_user())
    headers = build_auth_headers(tokens.access_token)
    client.post("/me/push-token", json=PUSH_TOKEN_BODY, headers=headers).raise_for_status()

    sign_out(client, tokens.refresh_token)

    assert count_rows(PushToken) == 0
