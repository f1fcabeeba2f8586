"""The protocol of one WebSocket connection."""

from contextlib import suppress
from uuid import UUID

import anyio
from fastapi import WebSocket, WebSocketDisconnect, status
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from dawuro.auth.models import AuthSession
from dawuro.auth.sessions import authenticate_user, get_auth_session_id
from dawuro.database import run_in_transaction
from dawuro.errors import ApiError
from dawuro.realtime.hub import NEW_REPORTS_TOPIC, Hub, Subscriber, get_report_topic, get_user_topic
from dawuro.realtime.schemas import (
    AuthenticateMessage,
    NotificationEvent,
    PingMessage,
    RealtimeMessage,
    SignalEvent,
    SubscribeMessage,
)


def is_session_active(session: Session, auth_session_id: UUID | None) -> bool:
    return auth_session_id is not None and session.get(AuthSession, auth_session_id) is not None


class Connection:
    def __init__(self, websocket: WebSocket, hub: Hub) -> None:
        self._websocket = websocket
        self._hub = hub
        self._subscriber = Subscriber()
        self._report_topics: set[str] = set()
        self._user_topics: set[str] = set()
        self._auth_session_id: UUID | None = None

    async def exchange_messages(self) -> None:
        """Run until the client disconnects or sends an invalid message, or a query fails."""
        try:
            async with anyio.create_task_group() as tasks:
                tasks.start_soon(self._send_events)
                await self._receive_messages()
        except* WebSocketDisconnect:
            pass
        except* ValidationError:
            await self._close_socket(status.WS_1008_POLICY_VIOLATION, "invalid message")
        except* OperationalError:
            await self._close_socket(status.WS_1013_TRY_AGAIN_LATER, "database unavailable")
        finally:
            self._hub.set_topics(self._subscriber, ())

    async def _receive_messages(self) -> None:
        while True:
            frame = await self._websocket.receive()
            if frame["type"] == "websocket.disconnect":
                raise WebSocketDisconnect
            # A binary frame has no text, and so fails validation.
            match RealtimeMessage.model_validate_json(frame.get("text") or "").root:
                case AuthenticateMessage(access_token=access_token):
                    await self._subscribe_to_user(access_token)
                case SubscribeMessage() as message:
                    self._subscribe_to_reports(message)
                case PingMessage():
                    self._subscriber.enqueue_event(SignalEvent(type="pong"))

    async def _subscribe_to_user(self, access_token: str) -> None:
        try:
            self._auth_session_id = get_auth_session_id(access_token)
            user = await run_in_transaction(authenticate_user, access_token)
            self._user_topics = {get_user_topic(user.id)}
        except ApiError:
            self._user_topics = set()
            self._subscriber.enqueue_event(SignalEvent(type="unauthenticated"))
        self._update_topics()

    def _subscribe_to_reports(self, message: SubscribeMessage) -> None:
        self._report_topics = {get_report_topic(report_id) for report_id in message.report_ids}
        if message.new_reports:
            self._report_topics.add(NEW_REPORTS_TOPIC)
        self._update_topics()

    def _update_topics(self) -> None:
        self._hub.set_topics(self._subscriber, self._report_topics | self._user_topics)

    async def _send_events(self) -> None:
        while True:
            event = await self._subscriber.events.get()
            if isinstance(event, NotificationEvent) and not await self._has_active_session():
                continue
            await self._websocket.send_text(event.model_dump_json())

    async def _has_active_session(self) -> bool:
        return await run_in_transaction(is_session_active, self._auth_session_id)

    async def _close_socket(self, code: int, reason: str) -> None:
        with suppress(WebSocketDisconnect):
            await self._websocket.close(code, reason)
