import pytest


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
def sender(monkeypatch):
    """Replace every gateway, so that no test sends a message by accident."""
    recording_sender = RecordingSender()
    monkeypatch.setattr(
        "dawuro.messaging.delivery.create_sender", lambda settings, channel: recording_sender
    )
    return recording_sender


@pytest.fixture
def sent_messages(sender):
    return sender.messages
