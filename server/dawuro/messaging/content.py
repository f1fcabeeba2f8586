"""What a message says, independent of the channel that carries it."""

from datetime import timedelta

from pydantic import BaseModel

CODE_LIFETIME = timedelta(minutes=10)


class Link(BaseModel):
    label: str
    url: str


class Card(BaseModel):
    """The report that an email is about."""

    title: str
    caption: str


class MessageContent(BaseModel):
    """Plain text only. SMS and WhatsApp use `short_text` and `link`; email omits `short_text`."""

    subject: str
    heading: str
    short_text: str
    paragraphs: list[str] = []
    code: str | None = None
    card: Card | None = None
    quote: str | None = None
    link: Link | None = None
    unsubscribe_url: str | None = None
