from dataclasses import dataclass
from uuid import UUID

from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from dawuro.messaging.channels import Channel
from dawuro.messaging.content import MessageContent
from dawuro.messaging.sms import format_sms
from dawuro.schemas import collapse_whitespace

templates = Environment(
    loader=PackageLoader("dawuro.messaging"),
    autoescape=select_autoescape(),
    undefined=StrictUndefined,
    trim_blocks=True,
    lstrip_blocks=True,
)

# WhatsApp has no escape character, so its formatting marks are replaced with lookalikes.
WHATSAPP_MARKUP_REPLACEMENTS = str.maketrans(
    {
        "*": "\N{ASTERISK OPERATOR}",
        "_": "\N{MODIFIER LETTER LOW MACRON}",
        "~": "\N{TILDE OPERATOR}",
        "`": "'",
    }
)


@dataclass(frozen=True)
class Message:
    """A message that is ready to send. `id` is the same on every attempt."""

    id: UUID
    channel: Channel
    recipient: str
    text: str
    subject: str | None = None
    html: str | None = None
    unsubscribe_url: str | None = None


def render_message(
    message_id: UUID, channel: Channel, recipient: str, content: MessageContent
) -> Message:
    url = content.link.url if content.link else None
    match channel:
        case Channel.SMS:
            return Message(message_id, channel, recipient, format_sms(content.short_text, url))
        case Channel.WHATSAPP:
            text = collapse_whitespace(content.short_text).translate(WHATSAPP_MARKUP_REPLACEMENTS)
            return Message(message_id, channel, recipient, f"{text}\n{url}" if url else text)
        case Channel.EMAIL:
            return Message(
                message_id,
                channel,
                recipient,
                text=templates.get_template("email.txt").render(content=content),
                subject=collapse_whitespace(content.subject),
                html=templates.get_template("email.html").render(content=content),
                unsubscribe_url=content.unsubscribe_url,
            )
