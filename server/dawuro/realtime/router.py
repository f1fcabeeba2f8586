from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

import anyio
from fastapi import APIRouter, FastAPI, WebSocket, WebSocketException, status

from dawuro.realtime.connection import Connection
from dawuro.realtime.hub import Hub
from dawuro.realtime.listener import run_listener
from dawuro.realtime.schemas import RealtimeEvent, RealtimeMessage

LISTENER_TIMEOUT_S = 5


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[dict[str, Hub]]:
    hub = Hub()
    async with anyio.create_task_group() as tasks:
        tasks.start_soon(run_listener, hub)
        yield {"hub": hub}
        tasks.cancel_scope.cancel()


router = APIRouter(tags=["realtime"], lifespan=lifespan)

# OpenAPI cannot describe a WebSocket. A webhook entry puts its messages in the document.
webhooks = APIRouter(tags=["realtime"])


@router.websocket("/realtime")
async def serve_realtime(websocket: WebSocket) -> None:
    hub: Hub = websocket.state.hub
    with anyio.move_on_after(LISTENER_TIMEOUT_S):
        await hub.is_listening.wait()
    if not hub.is_listening.is_set():
        raise WebSocketException(status.WS_1013_TRY_AGAIN_LATER, "database unavailable")
    await websocket.accept()
    await Connection(websocket, hub).exchange_messages()


@webhooks.post("realtime", response_model=RealtimeEvent)
def describe_realtime_messages(message: RealtimeMessage) -> None:
    """The JSON text messages on the WebSocket at `/realtime`. This is not an HTTP call."""
