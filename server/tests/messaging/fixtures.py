import re
from datetime import UTC, datetime

import pytest

from dawuro.background import celery_app
from dawuro.messaging.delivery import POLL_INTERVAL


class RecordingSender:
    """A MessageSender that records what it accepts and fails on the channels in `errors`."""

    def __init__(self):
        self.messages = []
        self.errors = {}

    def send_message(self, message):
        if message.channel in self.errors:
            raise self.errors[message.channel]
        self.messages.append(message)


@pytest.fixture(autouse=True)
def sender(monkeypatch, settings):
    """Make every channel available, with a recording fake in place of its gateway."""
    settings.smtp_host = "smtp.invalid"
    settings.email_from = "alerts@dawuro.example"
    settings.sms_webhook_url = settings.whatsapp_webhook_url = "https://gateway.invalid"
    recording_sender = RecordingSender()
    monkeypatch.setattr(
        "dawuro.messaging.delivery.create_sender", lambda settings, channel: recording_sender
    )
    return recording_sender


@pytest.fixture
def sent_messages(sender):
    return sender.messages


@pytest.fixture
def read_code(run_tasks, sent_messages):
    """A function that sends the queued messages and returns the code in the last one."""

    def read_code():
        run_tasks()
        return re.search(r"\b\d{6}\b", sent_messages[-1].text).group()

    return read_code


@pytest.fixture
def clock_at_noon(time_machine):
    time_machine.move_to(datetime(2027, 3, 1, 12, tzinfo=UTC), tick=False)


@pytest.fixture
def run_beat_after(time_machine, run_tasks):
    """A function that advances the clock and runs what beat would: the polling tasks."""

    def run_beat_after(delay):
        time_machine.shift(delay)
        for entry in celery_app.conf.beat_schedule.values():
            if entry["schedule"] == POLL_INTERVAL:
                celery_app.tasks[entry["task"]]()
        run_tasks()

    return run_beat_after
