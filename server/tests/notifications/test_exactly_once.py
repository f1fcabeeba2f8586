from datetime import timedelta

import pytest
from sqlalchemy import update

from dawuro.messaging.delivery import POLL_INTERVAL
from dawuro.notifications import tasks
from dawuro.notifications.models import ReportEvent
from tests.factories import create_report
from tests.helpers import run_concurrent_calls
from tests.notifications.factories import (
    create_comment_with_event,
    create_follower,
)

pytestmark = pytest.mark.usefixtures("clock_at_noon")


def create_comment_for_followers(follower_count):
    """Return the sorted addresses at which one email each is expected."""
    report = create_report()
    followers = [create_follower(report, email=True) for _ in range(follower_count)]
    create_comment_with_event(report)
    return sorted(follower.email for follower in followers)


def run_worker(channel):
    tasks.fan_out_events()
    tasks.send_alerts(channel)


def get_recipients(messages):
    return sorted(message.recipient for message in messages)


def test_tasks_run_twice_send_once(sent_messages):
    expected = create_comment_for_followers(2)

    run_worker("email")
    run_worker("email")

    assert get_recipients(sent_messages) == expected


def test_event_fanned_out_twice_sends_once(session, sent_messages):
    expected = create_comment_for_followers(2)
    run_worker("email")
    session.execute(update(ReportEvent).values(is_fanned_out=False))
    session.commit()

    run_worker("email")

    assert get_recipients(sent_messages) == expected


def test_concurrent_workers_send_once(sent_messages, run_beat_after):
    expected = create_comment_for_followers(12)

    run_concurrent_calls(run_worker, ["email"] * 4)
    run_beat_after(POLL_INTERVAL)

    assert get_recipients(sent_messages) == expected


def test_broker_outage_before_the_fan_out_loses_nothing(
    enqueued_tasks, run_beat_after, sent_messages
):
    expected = create_comment_for_followers(2)
    enqueued_tasks.clear()

    run_beat_after(POLL_INTERVAL)

    assert get_recipients(sent_messages) == expected


def test_broker_outage_after_the_fan_out_loses_nothing(
    enqueued_tasks, run_beat_after, sent_messages
):
    expected = create_comment_for_followers(2)
    tasks.fan_out_events()
    enqueued_tasks.clear()

    run_beat_after(POLL_INTERVAL)

    assert get_recipients(sent_messages) == expected


def test_gateway_outage_loses_nothing(sender, run_tasks, run_beat_after):
    sender.errors["email"] = ConnectionRefusedError()
    expected = create_comment_for_followers(2)
    run_tasks()
    sender.errors.clear()

    run_beat_after(timedelta(minutes=1))

    assert get_recipients(sender.messages) == expected


def test_crash_between_sending_and_recording_repeats_the_message_id(
    sender, monkeypatch, run_beat_after
):
    def send_message_and_crash(message):
        sender.messages.append(message)
        raise SystemExit

    create_comment_for_followers(1)
    with monkeypatch.context() as patch:
        patch.setattr(sender, "send_message", send_message_and_crash)
        with pytest.raises(SystemExit):
            run_worker("email")

    run_beat_after(POLL_INTERVAL)

    first, second = sender.messages
    assert first.id == second.id
