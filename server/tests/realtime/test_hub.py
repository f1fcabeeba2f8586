from functools import partial
from types import SimpleNamespace
from uuid import uuid4

import pytest

from dawuro.realtime.hub import (
    MAX_QUEUED_EVENTS,
    NEW_REPORTS_TOPIC,
    Hub,
    Subscriber,
    get_user_topic,
)


@pytest.fixture
def timers(monkeypatch):
    """The callbacks that the hub has scheduled. Calling one ends its interval."""
    timers = []
    loop = SimpleNamespace(call_later=lambda delay_s, *call: timers.append(partial(*call)))
    monkeypatch.setattr("dawuro.realtime.hub.get_running_loop", lambda: loop)
    return timers


def create_subscribed_hub(topic):
    hub, subscriber = Hub(), Subscriber()
    hub.set_topics(subscriber, [topic])
    return hub, subscriber


def test_burst_of_new_reports_sends_one_event_at_once(timers):
    hub, subscriber = create_subscribed_hub(NEW_REPORTS_TOPIC)

    for _ in range(50):
        hub.send_reports_created()

    assert subscriber.events.qsize() == 1


@pytest.mark.parametrize(("report_count", "expected_event_count"), [(1, 1), (2, 2), (50, 2)])
def test_rest_of_a_burst_becomes_one_later_event(timers, report_count, expected_event_count):
    hub, subscriber = create_subscribed_hub(NEW_REPORTS_TOPIC)
    for _ in range(report_count):
        hub.send_reports_created()

    while timers:
        timers.pop()()

    assert subscriber.events.qsize() == expected_event_count


def test_queue_of_a_client_that_stops_reading_is_bounded():
    user_id = uuid4()
    hub, subscriber = create_subscribed_hub(get_user_topic(user_id))

    for _ in range(MAX_QUEUED_EVENTS + 1):
        hub.send_notification(user_id, uuid4())

    assert subscriber.events.qsize() == MAX_QUEUED_EVENTS
