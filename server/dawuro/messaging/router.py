from fastapi import APIRouter

from dawuro.messaging.channels import get_alert_channels, get_available_channels
from dawuro.messaging.schemas import ChannelAvailability, ServerConfig
from dawuro.settings import get_settings

router = APIRouter(tags=["messaging"])


@router.get("/config")
async def get_server_config() -> ServerConfig:
    settings = get_settings()
    return ServerConfig(
        channels=ChannelAvailability.from_channels(get_available_channels(settings)),
        alert_channels=ChannelAvailability.from_channels(get_alert_channels(settings)),
        operator_name=settings.operator_name,
        operator_email=settings.operator_email,
    )
