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
