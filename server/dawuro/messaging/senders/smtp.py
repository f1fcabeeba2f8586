import asyncio
from dataclasses import dataclass
from email import policy
from email.header import Header
from email.message import EmailMessage
from email.utils import format_datetime, formataddr, parseaddr

import aiosmtplib

from dawuro.clock import get_current_time
from dawuro.messaging.rendering import Message
from dawuro.messaging.senders.base import SEND_TIMEOUT_S, SendError
from dawuro.settings import Settings

DEFAULT_SENDER_NAME = "Dawuro"
MIN_PERMANENT_REPLY_CODE = 500
# RFC 5322's limit. Folding at the default of 78 turns the unsubscribe URL into encoded words.
MAX_HEADER_LINE_LENGTH = 998
# RFC 2047's limit, which keeps each encoded word within 75 characters.
MAX_SUBJECT_LINE_LENGTH = 76


@dataclass(frozen=True)
class SmtpSender:
    host: str
    from_address: str
    settings: Settings

    def send_message(self, message: Message) -> None:
        try:
            asyncio.run(self.send_email(message))
        except aiosmtplib.SMTPRecipientsRefused as error:
            raise build_reply_error(error.recipients[0].code) from None
        except aiosmtplib.SMTPResponseException as error:
            raise build_reply_error(error.code) from None

    async def send_email(self, message: Message) -> None:
        sender_name, sender_address = parseaddr(self.from_address)
        email = build_email(message, sender_name or DEFAULT_SENDER_NAME, sender_address)
        needs_utf8 = not message.recipient.isascii()
        wire_policy = policy.SMTP.clone(max_line_length=MAX_HEADER_LINE_LENGTH, utf8=needs_utf8)
        password = self.settings.smtp_password
        await aiosmtplib.send(
            encode_subject_header(message.subject or "") + email.as_bytes(policy=wire_policy),
            sender=sender_address,
            recipients=[message.recipient],
            mail_options=["SMTPUTF8"] if needs_utf8 else [],
            hostname=self.host,
            port=self.settings.smtp_port,
            username=self.settings.smtp_username,
            password=password.get_secret_value() if password else None,
            use_tls=self.settings.smtp_security == "tls",
            start_tls=self.settings.smtp_security == "starttls",
            timeout=SEND_TIMEOUT_S,
        )


def build_email(message: Message, sender_name: str, sender_address: str) -> EmailMessage:
    """Build the body and every header but Subject."""
    email = EmailMessage()
    email["From"] = formataddr((sender_name, sender_address))
    email["To"] = message.recipient
    email["Date"] = format_datetime(get_current_time())
    email["Message-ID"] = f"<{message.id}@{sender_address.rpartition('@')[2]}>"
    email["Auto-Submitted"] = "auto-generated"
    if message.unsubscribe_url:
        email["List-Unsubscribe"] = f"<{message.unsubscribe_url}>"
        email["List-Unsubscribe-Post"] = "List-Unsubscribe=One-Click"
    email.set_content(message.text, cte="quoted-printable")
    email.add_alternative(message.html, subtype="html", cte="quoted-printable")
    return email


def encode_subject_header(subject: str) -> bytes:
    """Fold with `Header`, because `EmailMessage` loses spaces between folded encoded words."""
    # A mail client decodes "=?charset?...?=", with which a title could add a line break.
    header = Header(subject.replace("=?", "= ?"), header_name="Subject")
    value = header.encode(maxlinelen=MAX_SUBJECT_LINE_LENGTH, linesep="\r\n")
    return f"Subject: {value}\r\n".encode("ascii")


def build_reply_error(reply_code: int) -> SendError:
    return SendError(
        f"SMTP reply {reply_code}", is_permanent=reply_code >= MIN_PERMANENT_REPLY_CODE
    )
