"""Receives the email, SMS and WhatsApp messages of a development server and lists them."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC, datetime
from email import message_from_bytes, policy

import typer
import uvicorn
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import FastAPI
from fastapi.responses import HTMLResponse
from jinja2 import Environment, PackageLoader
from pydantic import BaseModel, Field

HOST = "127.0.0.1"

templates = Environment(loader=PackageLoader("dev", ""), autoescape=True)


class ReceivedMessage(BaseModel):
    channel: str
    recipient: str
    text: str
    subject: str | None = None
    html: str | None = None
    received_at: datetime = Field(default_factory=lambda: datetime.now(UTC), exclude=True)


def parse_email(envelope: Envelope) -> ReceivedMessage:
    email = message_from_bytes(envelope.original_content or b"", policy=policy.default)
    bodies = {
        part.get_content_subtype(): part.get_content().replace("\r\n", "\n")
        for part in email.walk()
        if part.get_content_maintype() == "text"
    }
    return ReceivedMessage(
        channel="email",
        recipient=envelope.rcpt_tos[0],
        subject=email["Subject"],
        text=bodies.get("plain", ""),
        html=bodies.get("html"),
    )


class Inbox:
    def __init__(self) -> None:
        self.messages: list[ReceivedMessage] = []

    def add_message(self, message: ReceivedMessage) -> None:
        self.messages.append(message)
        summary = " ".join((message.subject or message.text).split())
        print(f"{message.channel} to {message.recipient}: {summary}", flush=True)

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd hook)
        self.add_message(parse_email(envelope))
        return "250 OK"


def create_sink_app(smtp_port: int) -> FastAPI:
    inbox = Inbox()

    @asynccontextmanager
    async def serve_smtp(app: FastAPI) -> AsyncIterator[None]:
        server = await asyncio.get_running_loop().create_server(
            lambda: SMTP(inbox, hostname="localhost", enable_SMTPUTF8=True), HOST, smtp_port
        )
        async with server:
            yield

    app = FastAPI(lifespan=serve_smtp, openapi_url=None)

    @app.post("/webhook", status_code=204)
    async def receive_message(message: ReceivedMessage) -> None:
        inbox.add_message(message)

    @app.get("/messages", response_model_exclude_none=True)
    async def list_messages() -> list[ReceivedMessage]:
        return inbox.messages

    @app.get("/", response_class=HTMLResponse)
    async def show_messages() -> str:
        return templates.get_template("message_sink.html").render(messages=inbox.messages)

    return app


def run_sink(http_port: int = 8025, smtp_port: int = 8026) -> None:
    uvicorn.run(create_sink_app(smtp_port), host=HOST, port=http_port, log_level="warning")


if __name__ == "__main__":
    typer.run(run_sink)
