"""The SMS and WhatsApp senders, which both post to a gateway that the operator runs."""

from dataclasses import dataclass
from functools import cache

import httpx
from pydantic import SecretStr

from dawuro.messaging.rendering import Message
from dawuro.messaging.senders.base import SEND_TIMEOUT_S, SendError

TEMPORARY_CLIENT_ERRORS = (httpx.codes.REQUEST_TIMEOUT, httpx.codes.TOO_MANY_REQUESTS)


@dataclass(frozen=True)
class WebhookSender:
    url: str
    token: SecretStr | None

    def send_message(self, message: Message) -> None:
        headers = {"Authorization": f"Bearer {self.token.get_secret_value()}"} if self.token else {}
        body = {
            "id": str(message.id),
            "channel": message.channel,
            "recipient": message.recipient,
            "text": message.text,
        }
        require_success(get_http_client().post(self.url, headers=headers, json=body))


@dataclass(frozen=True)
class KannelSender:
    """Sends through the `sendsms` interface of Kannel's smsbox."""

    url: str
    username: str | None
    password: SecretStr | None
    sender_id: str

    def send_message(self, message: Message) -> None:
        # The GET form of this call would put the password, number and code in a logged URL.
        headers = {
            "Content-Type": "text/plain; charset=utf-8",
            "X-Kannel-Username": self.username or "",
            "X-Kannel-Password": self.password.get_secret_value() if self.password else "",
            "X-Kannel-From": self.sender_id,
            "X-Kannel-To": message.recipient,
        }
        require_success(get_http_client().post(self.url, headers=headers, content=message.text))


@cache
def get_http_client() -> httpx.Client:
    return httpx.Client(timeout=SEND_TIMEOUT_S)


def require_success(response: httpx.Response) -> None:
    if not response.is_success:
        is_temporary = response.is_server_error or response.status_code in TEMPORARY_CLIENT_ERRORS
        raise SendError(f"HTTP status {response.status_code}", is_permanent=not is_temporary)
