"""The base class and text validation that every request and response schema shares."""

import re
import unicodedata

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")


class Schema(BaseModel):
    """Snake case in Python, camel case in JSON and query strings."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        from_attributes=True,
        allow_inf_nan=False,
    )


def reject_unstorable_text(value: object) -> object:
    if isinstance(value, str) and (match := UNSTORABLE_CHARACTER.search(value)):
        raise ValueError(f"text contains the unsupported code point U+{ord(match.group()):04X}")
    return value


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def get_visible_text(text: str) -> str:
    """Return `text` without format characters, such as U+200B, and with whitespace collapsed."""
    return collapse_whitespace(
        "".join(character for character in text if unicodedata.category(character) != "Cf")
    )


def trim_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    return reject_unstorable_text(value.strip()) if get_visible_text(value) else ""


# Goes last, so that it runs first: Annotated[str, Field(max_length=80), Trimmed].
# Pydantic measures the trimmed text in code points.
Trimmed = BeforeValidator(trim_text)
