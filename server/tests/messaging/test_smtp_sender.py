"""Runs the production sender against an SMTP server on loopback."""

import re
import socket
from email import message_from_bytes, policy
from uuid import uuid4

import aiosmtplib
import pytest
from aiosmtpd.controller import Controller

from dawuro.messaging.channels import Channel
from dawuro.messaging.content import MessageContent
from dawuro.messaging.rendering import render_message
from dawuro.messaging.senders.base import SendError
from dawuro.messaging.senders.factory import create_sender
from dawuro.settings import get_settings

UNSUBSCRIBE_URL = f"https://dawuro.example/unsubscribe?token={'t' * 200}"
LONG_TWI_SUBJECT = " ".join(["Ɛkwan no asɛe wɔ Ɔdɔ"] * 5)


class SmtpHandler:
    """aiosmtpd finds the handle_ methods by name."""

    def __init__(self):
        self.envelopes = []
        self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802 (aiosmtpd hook)
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 (aiosmtpd hook)
        self.envelopes.append(envelope)
        return "250 OK"

    def parse_email(self):
        return message_from_bytes(self.envelopes[0].original_content, policy=policy.default)


@pytest.fixture
def smtp_server(settings, sender):
    with socket.create_server(("127.0.0.1", 0)) as probe:
        settings.smtp_host, settings.smtp_port = probe.getsockname()
    settings.smtp_security = "none"
    controller = Controller(SmtpHandler(), hostname=settings.smtp_host, port=settings.smtp_port)
    controller.start()
    yield controller.handler
    controller.stop()


def send_email(subject="Market road under water", recipient="ama@example.com"):
    content = MessageContent(
        subject=subject, heading=subject, short_text=subject, unsubscribe_url=UNSUBSCRIBE_URL
    )
    message = render_message(uuid4(), Channel.EMAIL, recipient, content)
    create_sender(get_settings(), Channel.EMAIL).send_message(message)
    return message


@pytest.mark.parametrize("subtype", ["plain", "html"])
def test_email_has_text_and_html_bodies(smtp_server, subtype):
    send_email("Ɛkwan no asɛe 🌊")

    assert "Ɛkwan no asɛe 🌊" in smtp_server.parse_email().get_body((subtype,)).get_content()


def test_unsubscribe_headers_are_not_encoded(smtp_server):
    send_email()

    lines = smtp_server.envelopes[0].original_content.decode().splitlines()
    assert f"List-Unsubscribe: <{UNSUBSCRIBE_URL}>" in lines
    assert "List-Unsubscribe-Post: List-Unsubscribe=One-Click" in lines


def test_message_id_header_is_derived_from_the_message(smtp_server):
    message = send_email()

    assert smtp_server.parse_email()["Message-ID"] == f"<{message.id}@dawuro.example>"


@pytest.mark.parametrize(
    ("subject", "expected"),
    [
        ("Ɛkwan no asɛe 🌊", "Ɛkwan no asɛe 🌊"),
        ("🌊" * 120, "🌊" * 120),
        ("Flood\r\nBcc: kofi@example.com", "Flood Bcc: kofi@example.com"),
        ("Flood\u2028here", "Flood here"),
        ("=?utf-8?q?x=0D=0ABcc:_kofi?=", "= ?utf-8?q?x=0D=0ABcc:_kofi?="),
    ],
    ids=["twi", "longest", "line break", "line separator", "encoded word"],
)
def test_subject_stays_one_line_of_text(smtp_server, subject, expected):
    send_email(subject)

    assert smtp_server.parse_email()["Subject"] == expected


@pytest.mark.parametrize("subject", [LONG_TWI_SUBJECT, "🌊" * 120], ids=["twi", "longest"])
def test_encoded_words_have_at_most_75_characters(smtp_server, subject):
    send_email(subject)

    encoded_words = re.findall(rb"=\?utf-8\?\S+", smtp_server.envelopes[0].original_content)
    assert max(map(len, encoded_words)) <= 75


def test_folded_subject_keeps_its_spaces(smtp_server):
    send_email(LONG_TWI_SUBJECT)

    assert smtp_server.parse_email()["Subject"] == LONG_TWI_SUBJECT


def test_address_with_ghanaian_letters_is_delivered(smtp_server):
    send_email(recipient="ɔdɔ@example.com")

    assert smtp_server.envelopes[0].rcpt_tos == ["ɔdɔ@example.com"]


@pytest.mark.parametrize(("reply_code", "is_permanent"), [(450, False), (550, True)])
def test_refusal_is_classified_without_its_text(smtp_server, reply_code, is_permanent):
    smtp_server.recipient_reply = f"{reply_code} ama@example.com refused"

    with pytest.raises(SendError, match=f"^SMTP reply {reply_code}$") as error:
        send_email()

    assert error.value.is_permanent is is_permanent


def test_starttls_does_not_fall_back_to_plain_text(smtp_server, settings):
    settings.smtp_security = "starttls"

    with pytest.raises(aiosmtplib.SMTPException, match="STARTTLS"):
        send_email()

    assert smtp_server.envelopes == []
