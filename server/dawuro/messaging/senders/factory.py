from dawuro.messaging.channels import Channel
from dawuro.messaging.senders.base import MessageSender, SendError
from dawuro.messaging.senders.http import KannelSender, WebhookSender
from dawuro.messaging.senders.smtp import SmtpSender
from dawuro.settings import Settings


def create_sender(settings: Settings, channel: Channel) -> MessageSender:
    match channel:
        case Channel.EMAIL if settings.smtp_host and settings.email_from:
            return SmtpSender(settings.smtp_host, settings.email_from, settings)
        case Channel.SMS if settings.kannel_url:
            return KannelSender(
                settings.kannel_url,
                settings.kannel_username,
                settings.kannel_password,
                settings.kannel_sender,
            )
        case Channel.SMS if settings.sms_webhook_url:
            return WebhookSender(settings.sms_webhook_url, settings.webhook_token)
        case Channel.WHATSAPP if settings.whatsapp_webhook_url:
            return WebhookSender(settings.whatsapp_webhook_url, settings.webhook_token)
    raise SendError(f"channel {channel} is not configured", is_permanent=True)
