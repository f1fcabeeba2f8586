"""Content that is removed between being posted and the worker's run is announced to nobody."""

import pytest

from tests.realtime.sockets import record_events, register_for_push
from tests.visibility.helpers import REMOVALS


@pytest.fixture(params=["report", "comment"])
def unannounced_content(request, report, reporter, commenter, run_tasks, sent_messages):
    """A (target, author) pair whose alerts are the only queued work."""
    if request.param == "report":
        return report, reporter
    run_tasks()
    sent_messages.clear()
    return request.getfixturevalue("comment"), commenter


@pytest.fixture
def collect_alerts(client, socket, subscriber, run_tasks, sent_messages):
    """A function that runs the worker and returns how it reached the subscriber."""
    register_for_push(client, socket, subscriber)

    def collect_alerts():
        with record_events(socket) as events:
            run_tasks()
        addresses = (subscriber.email, subscriber.phone_e164)
        channels = {message.channel for message in sent_messages if message.recipient in addresses}
        return channels | {event["type"] for event in events}

    return collect_alerts


def test_public_content_is_announced_on_every_channel(unannounced_content, collect_alerts):
    assert collect_alerts() == {"email", "sms", "notification"}


@pytest.mark.parametrize("remove", REMOVALS)
def test_removed_content_is_not_announced(client, unannounced_content, collect_alerts, remove):
    remove(client, *unannounced_content)

    assert collect_alerts() == set()


@pytest.mark.parametrize("remove", REMOVALS)
def test_removal_sends_subscribers_only_a_change_event(
    client, socket, report, unannounced_content, remove
):
    with record_events(socket, [report.id], new_reports=True) as events:
        remove(client, *unannounced_content)

    assert events == [{"type": "report_changed", "reportId": str(report.id)}]
