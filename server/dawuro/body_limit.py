from starlette.datastructures import Headers
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Receive, Scope, Send

from dawuro.error_handlers import build_error_response
from dawuro.errors import ApiError, ErrorCode

UPLOAD_PATH = "/media"
MAX_UPLOAD_BODY_BYTES = 26 * 1024 * 1024
MAX_BODY_BYTES = 64 * 1024


class BodyLimitMiddleware:
    """Applies Starlette's body limit by path, and answers in JSON where it would use plain text."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        handler = self.select_handler(scope) if scope["type"] == "http" else self.app
        await handler(scope, receive, send)

    def select_handler(self, scope: Scope) -> ASGIApp:
        max_bytes = MAX_UPLOAD_BODY_BYTES if scope["path"] == UPLOAD_PATH else MAX_BODY_BYTES
        content_length = int(Headers(scope=scope).get("content-length", 0))
        if content_length > max_bytes:
            message = f"request body of {content_length} bytes exceeds limit {max_bytes}"
            return build_error_response(ApiError(ErrorCode.REQUEST_TOO_LARGE, message))
        return RequestBodyLimitMiddleware(self.app, max_bytes)
