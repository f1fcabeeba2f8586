"""Keeps tokens, codes, contacts and coordinates out of every log.

They would arrive in query strings and in exception messages, which quote their input. The
redaction is in the record factory, so it covers the handlers of uvicorn and Celery too.
"""

import logging
import os
import re
import traceback
from collections.abc import Mapping
from typing import Any

import psycopg
from pydantic import ValidationError
from sqlalchemy.exc import StatementError

QUERY_STRING = re.compile(r"\?\S+")
# httpx logs each request's URL as an object, and a gateway URL can hold a credential.
SILENCED_LOGGER_NAMES = ("httpx", "httpcore")
# Celery puts these preformatted texts in the arguments of its task records.
CELERY_TEXT_FIELDS = {"args", "exc", "kwargs", "return_value", "traceback"}


def install_log_redaction() -> None:
    logging.setLogRecordFactory(create_redacted_record)
    for logger_name in SILENCED_LOGGER_NAMES:
        logging.getLogger(logger_name).setLevel(logging.WARNING)


def create_redacted_record(*args: Any, **kwargs: Any) -> logging.LogRecord:
    record = logging.LogRecord(*args, **kwargs)
    if isinstance(record.msg, BaseException):
        record.msg = describe_exception(record.msg)
    if isinstance(record.args, Mapping):
        record.args = {
            name: "[redacted]" if name in CELERY_TEXT_FIELDS else redact_argument(value)
            for name, value in record.args.items()
        }
    elif record.args:
        record.args = tuple(redact_argument(argument) for argument in record.args)
    if record.exc_info and record.exc_info[1]:
        record.exc_text = format_traceback(record.exc_info[1])
        record.exc_info = None
    return record


def redact_argument(argument: object) -> object:
    if isinstance(argument, BaseException):
        return describe_exception(argument)
    if isinstance(argument, str):
        return QUERY_STRING.sub("", argument)
    return argument


def describe_exception(error: BaseException) -> str:
    """Return the exception's type, with only those details that cannot quote input."""
    name = type(error).__name__
    match error:
        case StatementError(orig=BaseException() as cause):
            return describe_exception(cause)
        case psycopg.OperationalError() | psycopg.IntegrityError() | psycopg.ProgrammingError():
            # The following lines (DETAIL, CONTEXT) hold the row's values.
            first_line, _, _ = str(error).partition("\n")
            return f"{name}: {first_line}"
        case ValidationError():
            fields = [(detail["loc"], detail["type"]) for detail in error.errors()]
            return f"{name}: {error.title} {fields}"
        case OSError(errno=int() as error_number):
            return f"{name}: {os.strerror(error_number)}"
    return name


def format_traceback(error: BaseException) -> str:
    causes = error.exceptions if isinstance(error, BaseExceptionGroup) else [error.__cause__]
    frames = "".join(traceback.format_tb(error.__traceback__))
    sections = [format_traceback(cause) for cause in causes if cause and cause is not error]
    sections.append(f"Traceback (most recent call last):\n{frames}{describe_exception(error)}")
    return "\n\n".join(sections)
