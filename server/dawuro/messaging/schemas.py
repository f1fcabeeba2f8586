from typing import Self

from pydantic import Field

from dawuro.messaging.channels import Channel
from dawuro.schemas import Schema


class ChannelAvailability(Schema):
    email: bool
    sms: bool
    whatsapp: bool

    @classmethod
    def from_channels(cls, channels: set[Channel]) -> Self:
        return cls(
            email=Channel.EMAIL in channels,
            sms=Channel.SMS in channels,
            whatsapp=Channel.WHATSAPP in channels,
        )


class ServerConfig(Schema):
    channels: ChannelAvailability = Field(
        description="The available channels. Codes are sent only by email and SMS."
    )
    alert_channels: ChannelAvailability = Field(description="Where the server can send alerts.")
    operator_name: str
    operator_email: str | None
