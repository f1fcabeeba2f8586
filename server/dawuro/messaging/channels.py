from enum import StrEnum, auto

from dawuro.errors import ApiError, ErrorCode
from dawuro.settings import Settings


class Channel(StrEnum):
    EMAIL = auto()
    SMS = auto()
    WHATSAPP = auto()


PAID_CHANNELS = (Channel.WHATSAPP, Channel.SMS)


def get_available_channels(settings: Settings) -> set[Channel]:
    """Return the channels for which the operator has configured a gateway."""
    sms_gateway_url = settings.kannel_url or settings.sms_webhook_url
    configuration = {
        Channel.EMAIL: settings.smtp_host and settings.email_from,
        Channel.SMS: sms_gateway_url,
        # WhatsApp alerts require a verified phone, and phone codes are sent only by SMS.
        Channel.WHATSAPP: sms_gateway_url and settings.whatsapp_webhook_url,
    }
    return {channel for channel, address in configuration.items() if address}


def get_alert_channels(settings: Settings) -> set[Channel]:
    """Return the channels for alerts. A `daily_paid_alert_limit` of 0 excludes the paid ones."""
    channels = get_available_channels(settings)
    return channels if settings.daily_paid_alert_limit > 0 else channels - set(PAID_CHANNELS)


def require_available_channel(settings: Settings, channel: Channel) -> None:
    if channel not in get_available_channels(settings):
        raise ApiError(ErrorCode.CHANNEL_UNAVAILABLE, f"channel {channel} is not configured")
