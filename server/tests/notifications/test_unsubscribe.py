import pytest

from tests.factories import create_auth_headers, create_report, create_tokens
from tests.notifications.factories import create_comment_with_event, create_subscriber


@pytest.fixture
def subscriber():
    return create_subscriber(email=True)


@pytest.fixture
def unsubscribe_url(subscriber, run_tasks, sent_messages):
    create_comment_with_event(create_report(subscriber))
    run_tasks()
    return sent_messages[0].unsubscribe_url


def get_preferences(client, user):
    return client.get("/me/alerts", headers=create_auth_headers(user)).json()


def test_get_asks_for_confirmation(client, unsubscribe_url):
    assert "Stop email alerts?" in client.get(unsubscribe_url).text


def test_get_leaves_email_alerts_on(client, subscriber, unsubscribe_url):
    client.get(unsubscribe_url).raise_for_status()

    assert get_preferences(client, subscriber)["email"] is True


def test_post_turns_off_only_email(client, subscriber, unsubscribe_url):
    expected = get_preferences(client, subscriber) | {"email": False}

    client.post(unsubscribe_url, data={"List-Unsubscribe": "One-Click"})

    assert get_preferences(client, subscriber) == expected


def test_get_after_unsubscribing_says_that_alerts_are_off(client, unsubscribe_url):
    client.post(unsubscribe_url)

    assert "Email alerts are off" in client.get(unsubscribe_url).text


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_truncated_link_is_explained(client, unsubscribe_url, method):
    response = client.request(method, unsubscribe_url[:-8])

    assert response.status_code == 404
    assert "This link does not work" in response.text


def test_access_token_does_not_unsubscribe(client, subscriber):
    response = client.post("/unsubscribe", params={"token": create_tokens(subscriber).access_token})

    assert response.status_code == 404
