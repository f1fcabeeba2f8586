import json
from uuid import uuid4

import httpx
import pytest
from pydantic import SecretStr

from dawuro.messaging.channels import Channel
from dawuro.messaging.rendering import Message
from dawuro.messaging.senders.base import SendError
from dawuro.messaging.senders.factory import create_sender
from dawuro.settings import get_settings
from tests.factories import PHONE


class Gateway:
    def __init__(self):
        self.request = None
        self.status_code = 202

    def handle_request(self, request):
        self.request = request
        return httpx.Response(self.status_code)


@pytest.fixture(autouse=True)
def gateway(monkeypatch):
    gateway = Gateway()
    client = httpx.Client(transport=httpx.MockTransport(gateway.handle_request))
    monkeypatch.setattr("dawuro.messaging.senders.http.get_http_client", lambda: client)
    return gateway


def send_message(channel):
    message = Message(uuid4(), channel, PHONE, "Code 482913")
    create_sender(get_settings(), channel).send_message(message)
    return message


def test_webhook_posts_the_message_as_json(gateway):
    message = send_message(Channel.WHATSAPP)

    assert json.loads(gateway.request.content) == {
        "id": str(message.id),
        "channel": "whatsapp",
        "recipient": PHONE,
        "text": "Code 482913",
    }


def test_webhook_sends_its_token(gateway, settings):
    settings.webhook_token = SecretStr("webhook-secret")

    send_message(Channel.SMS)

    assert gateway.request.headers["Authorization"] == "Bearer webhook-secret"


def test_kannel_request_has_nothing_private_in_its_url(gateway, settings):
    settings.kannel_url = "http://kannel.invalid/cgi-bin/sendsms"
    settings.kannel_password = SecretStr("kannel-secret")

    send_message(Channel.SMS)

    assert gateway.request.url == settings.kannel_url
    assert gateway.request.headers["X-Kannel-Password"] == "kannel-secret"
    assert gateway.request.headers["X-Kannel-To"] == PHONE
    assert gateway.request.content == b"Code 482913"


@pytest.mark.parametrize(
    ("status_code", "is_permanent"),
    [(302, True), (400, True), (403, True), (408, False), (429, False), (503, False)],
)
def test_refusal_is_classified_by_status(gateway, status_code, is_permanent):
    gateway.status_code = status_code

    with pytest.raises(SendError) as error:
        send_message(Channel.SMS)

    assert error.value.is_permanent is is_permanent


def test_unconfigured_channel_has_no_sender(settings):
    settings.sms_webhook_url = None

    with pytest.raises(SendError, match="not configured"):
        send_message(Channel.SMS)
