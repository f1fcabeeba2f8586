"""The one LISTEN connection of an API process."""

import asyncio
import logging
from uuid import UUID

import psycopg
from psycopg import sql

from dawuro.database import CONNECT_TIMEOUT_S
from dawuro.realtime.hub import Hub
from dawuro.realtime.publishing import NotifyChannel
from dawuro.settings import get_settings

logger = logging.getLogger(__name__)

APPLICATION_NAME = "dawuro-realtime"
RECONNECT_DELAY_S = 1.0
# The connection only reads, so it needs keepalives to detect a half-open connection.
KEEPALIVE_INTERVAL_S = 10


async def run_listener(hub: Hub) -> None:
    """Forward notifications until cancelled, reconnecting whenever the connection is lost."""
    while True:
        try:
            await forward_notifications(hub)
        except psycopg.Error as error:
            logger.warning("LISTEN connection failed: %s", error)
        hub.is_listening.clear()
        await asyncio.sleep(RECONNECT_DELAY_S)


async def forward_notifications(hub: Hub) -> None:
    async with await psycopg.AsyncConnection.connect(
        get_settings().database_url,
        application_name=APPLICATION_NAME,
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_S,
        keepalives_idle=KEEPALIVE_INTERVAL_S,
        keepalives_interval=KEEPALIVE_INTERVAL_S,
    ) as connection:
        for channel in NotifyChannel:
            await connection.execute(sql.SQL("LISTEN {}").format(sql.Identifier(channel)))
        hub.send_resync()
        hub.is_listening.set()
        async for notification in connection.notifies():
            dispatch_payload(hub, NotifyChannel(notification.channel), notification.payload)


def dispatch_payload(hub: Hub, channel: NotifyChannel, payload: str) -> None:
    match channel:
        case NotifyChannel.REPORT_CHANGED:
            hub.send_report_changed(UUID(payload))
        case NotifyChannel.REPORT_CREATED:
            hub.send_reports_created()
        case NotifyChannel.NOTIFICATION_CREATED:
            user_id, notification_id = payload.split()
            hub.send_notification(UUID(user_id), UUID(notification_id))
