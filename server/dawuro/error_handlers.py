"""Turns every exception into an `ErrorResponse`, or into a page for a browser's 404 or 5xx."""

import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse, Response
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from dawuro.errors import DISK_FULL_ERRNOS, ApiError, ErrorCode, ErrorResponse
from dawuro.pages.rendering import render_page

logger = logging.getLogger(__name__)

CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.REQUEST_TOO_LARGE,
}
TEMPLATE_BY_CODE = {
    ErrorCode.NOT_FOUND: "not_found.html",
    ErrorCode.SERVICE_UNAVAILABLE: "server_error.html",
    ErrorCode.INTERNAL_ERROR: "server_error.html",
}


def build_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse.model_validate(error)
    response = JSONResponse(body.model_dump(exclude_none=True), error.status_code)
    if error.retry_after_s is not None:
        response.headers["Retry-After"] = str(error.retry_after_s)
    if error.status_code == 401:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def get_field_name(location: tuple[str | int, ...]) -> str:
    """Turn ("body", "homePoint", "lat") into "homePoint.lat", omitting list indexes."""
    source, *names = (part for part in location if isinstance(part, str))
    return ".".join(names) or source


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> Response:
        if error.code in TEMPLATE_BY_CODE and "text/html" in request.headers.get("Accept", ""):
            return render_page(TEMPLATE_BY_CODE[error.code], {}, error.status_code)
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(request: Request, error: RequestValidationError) -> JSONResponse:
        field_errors = {
            get_field_name(detail["loc"]): detail["msg"].removeprefix("Value error, ")
            for detail in error.errors()
        }
        message = f"invalid value for {', '.join(field_errors)}"
        return build_error_response(
            ApiError(ErrorCode.VALIDATION_FAILED, message, field_errors=field_errors)
        )

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> Response:
        # FastAPI wraps the error of a multipart body that it cannot spool to disk.
        if isinstance(error.__cause__, OSError):
            return await handle_full_disk(request, error.__cause__)
        # The framework's only other error is a body that it cannot parse.
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.VALIDATION_FAILED)
        response = await handle_api_error(request, ApiError(code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_outage(request: Request, error: Exception) -> Response:
        logger.error("database unavailable: %s", error)
        return await handle_api_error(
            request, ApiError(ErrorCode.SERVICE_UNAVAILABLE, "database unavailable")
        )

    @app.exception_handler(OSError)
    async def handle_full_disk(request: Request, error: OSError) -> Response:
        if error.errno not in DISK_FULL_ERRNOS:
            raise error
        logger.error("storage is full: %s", error)
        return await handle_api_error(
            request, ApiError(ErrorCode.SERVICE_UNAVAILABLE, "storage is full")
        )

    # Starlette re-raises after this handler, so the server still logs the traceback.
    @app.exception_handler(Exception)
    async def handle_unexpected_error(request: Request, error: Exception) -> Response:
        return await handle_api_error(
            request, ApiError(ErrorCode.INTERNAL_ERROR, "internal server error")
        )
