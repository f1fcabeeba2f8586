"""The base class and text validation that every request and response schema shares."""

import re
import unicodedata

from pydantic import BaseModel, BeforeValidator, ConfigDict
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate.
UNSTORABLE_CHARACTER = re.compile(r"[\x00\ud800-\udfff]")
# Control and format characters, and marks without a base character.
INVISIBLE_CATEGORIES = ("Cc", "Cf", "Mn")
# The Hangul fillers and the empty Braille pattern.
BLANK_GLYPHS = "\u115f\u1160\u3164\uffa0\u2800"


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


def is_blank(text: str) -> bool:
    """Return whether `text` has no visible character."""
    return all(
        character.isspace()
        or character in BLANK_GLYPHS
        or unicodedata.category(character) in INVISIBLE_CATEGORIES
        for character in text
    )


def trim_text(value: object) -> object:
    if not isinstance(value, str):
        return value
    reject_unstorable_text(value)
    return "" if is_blank(value) else value.strip()


# Goes last, so that it runs first: Annotated[str, Field(max_length=80), Trimmed].
# Pydantic measures the trimmed text in code points.
Trimmed = BeforeValidator(trim_text)
