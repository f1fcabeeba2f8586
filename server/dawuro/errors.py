"""The API's error codes. The app maps each one to text for the user."""

import errno
import math
from datetime import timedelta
from enum import StrEnum, auto

from dawuro.schemas import Schema

DISK_FULL_ERRNOS = {errno.ENOSPC, errno.EDQUOT}


class ErrorCode(StrEnum):
    VALIDATION_FAILED = auto()
    UNAUTHENTICATED = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_REFRESH_TOKEN = auto()
    SIGN_IN_LOCKED = auto()
    ACCOUNT_DELETED = auto()
    ACCOUNT_SUSPENDED = auto()
    EMAIL_TAKEN = auto()
    PHONE_TAKEN = auto()
    INVALID_CODE = auto()
    CODE_LOCKED = auto()
    CODE_RESEND_TOO_SOON = auto()
    CODE_LIMIT_REACHED = auto()
    CHANNEL_UNAVAILABLE = auto()
    CONTACT_NOT_VERIFIED = auto()
    FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    ID_CONFLICT = auto()
    OUTSIDE_GHANA = auto()
    REPORT_LIMIT_REACHED = auto()
    UPDATE_LIMIT_REACHED = auto()
    UPLOAD_LIMIT_REACHED = auto()
    FLAG_LIMIT_REACHED = auto()
    EDIT_WINDOW_CLOSED = auto()
    OWN_REPORT = auto()
    OWN_CONTENT = auto()
    ALREADY_CONFIRMED = auto()
    INVALID_STATUS = auto()
    INVALID_DUPLICATE_TARGET = auto()
    MEDIA_TOO_LARGE = auto()
    MEDIA_TOO_LONG = auto()
    IMAGE_TOO_MANY_PIXELS = auto()
    UNSUPPORTED_MEDIA = auto()
    MEDIA_NOT_FOUND = auto()
    INVALID_MEDIA_SET = auto()
    REQUEST_TOO_LARGE = auto()
    EXPORT_TOO_LARGE = auto()
    SERVICE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()


HTTP_STATUS_BY_CODE = {
    ErrorCode.INVALID_CODE: 400,
    ErrorCode.UNAUTHENTICATED: 401,
    ErrorCode.INVALID_CREDENTIALS: 401,
    ErrorCode.INVALID_REFRESH_TOKEN: 401,
    ErrorCode.ACCOUNT_DELETED: 403,
    ErrorCode.ACCOUNT_SUSPENDED: 403,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.EDIT_WINDOW_CLOSED: 403,
    ErrorCode.OWN_REPORT: 403,
    ErrorCode.OWN_CONTENT: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.EMAIL_TAKEN: 409,
    ErrorCode.PHONE_TAKEN: 409,
    ErrorCode.CHANNEL_UNAVAILABLE: 409,
    ErrorCode.CONTACT_NOT_VERIFIED: 409,
    ErrorCode.ID_CONFLICT: 409,
    ErrorCode.ALREADY_CONFIRMED: 409,
    ErrorCode.INVALID_STATUS: 409,
    ErrorCode.MEDIA_TOO_LARGE: 413,
    ErrorCode.REQUEST_TOO_LARGE: 413,
    ErrorCode.UNSUPPORTED_MEDIA: 415,
    ErrorCode.VALIDATION_FAILED: 422,
    ErrorCode.OUTSIDE_GHANA: 422,
    ErrorCode.INVALID_DUPLICATE_TARGET: 422,
    ErrorCode.MEDIA_TOO_LONG: 422,
    ErrorCode.IMAGE_TOO_MANY_PIXELS: 422,
    ErrorCode.MEDIA_NOT_FOUND: 422,
    ErrorCode.INVALID_MEDIA_SET: 422,
    ErrorCode.EXPORT_TOO_LARGE: 422,
    ErrorCode.SIGN_IN_LOCKED: 429,
    ErrorCode.CODE_LOCKED: 429,
    ErrorCode.CODE_RESEND_TOO_SOON: 429,
    ErrorCode.CODE_LIMIT_REACHED: 429,
    ErrorCode.REPORT_LIMIT_REACHED: 429,
    ErrorCode.UPDATE_LIMIT_REACHED: 429,
    ErrorCode.UPLOAD_LIMIT_REACHED: 429,
    ErrorCode.FLAG_LIMIT_REACHED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVICE_UNAVAILABLE: 503,
}


class ErrorResponse(Schema):
    code: ErrorCode
    message: str
    field_errors: dict[str, str] | None = None
    retry_after_s: int | None = None


class ApiError(Exception):
    """Rolls back the request's transaction and answers with the HTTP status of `code`."""

    def __init__(
        self,
        code: ErrorCode,
        message: str,
        *,
        field_errors: dict[str, str] | None = None,
        retry_after: timedelta | None = None,
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.status_code = HTTP_STATUS_BY_CODE[code]
        self.field_errors = field_errors
        self.retry_after_s = None if retry_after is None else math.ceil(retry_after.total_seconds())
