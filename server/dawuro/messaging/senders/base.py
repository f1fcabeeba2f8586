from typing import Protocol

from dawuro.messaging.rendering import Message

SEND_TIMEOUT_S = 10


class SendError(Exception):
    """A gateway did not accept a message.

    `reason` is logged, so it never includes the gateway's reply, which may quote the recipient.
    """

    def __init__(self, reason: str, *, is_permanent: bool) -> None:
        super().__init__(reason)
        self.is_permanent = is_permanent


class MessageSender(Protocol):
    def send_message(self, message: Message) -> None:
        """Return once the gateway has accepted `message`.

        Raises `SendError` for a refusal. Any other exception counts as a temporary failure.
        """
