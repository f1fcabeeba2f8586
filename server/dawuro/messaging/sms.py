"""Fits text into one GSM-7 segment, because each further segment is billed as another SMS."""

import string
import unicodedata

from dawuro.schemas import collapse_whitespace

MAX_SEGMENT_LENGTH = 160
ELLIPSIS = "..."

# The basic table of GSM 03.38. Characters of its extension table take two positions each.
GSM7_CHARACTERS = frozenset(
    string.ascii_letters
    + string.digits
    + " !\"#$%&'()*+,-./:;<=>?@_"
    + "£¥èéùìòÇØøÅåΔΦΓΛΩΠΨΣΘΞÆæßÉ¤¡ÄÖÑÜ§¿äöñüà"
)

TRANSLITERATIONS = (
    str.maketrans("ɛƐɔƆŋŊɖƉƒƑɣƔʋƲ", "eEoOnNdDfFgGvV")
    | str.maketrans("\u2018’`“”–—~[]{}|\\", "'''\"\"---()()//")
    # Keyboards without an open e commonly offer the Greek epsilon in its place.
    | str.maketrans({"\u03b5": "e", "₵": "C", "¢": "C", "€": "EUR"})
)


def convert_to_gsm7(text: str) -> str:
    """Transliterate `text` to one line of GSM-7, dropping characters that have no equivalent."""
    single_line = collapse_whitespace(text)
    decomposed = "".join(
        character if character in GSM7_CHARACTERS else unicodedata.normalize("NFKD", character)
        for character in single_line
    )
    supported = "".join(
        character
        for character in decomposed.translate(TRANSLITERATIONS)
        if character in GSM7_CHARACTERS
    )
    return collapse_whitespace(supported)


def format_sms(text: str, url: str | None) -> str:
    """Join `text` and `url` in one segment. Only `text` is ever truncated."""
    suffix = f" {url}" if url else ""
    max_length = MAX_SEGMENT_LENGTH - len(suffix)
    converted = convert_to_gsm7(text)
    if len(converted) > max_length:
        converted = converted[: max_length - len(ELLIPSIS)].rstrip() + ELLIPSIS
    return converted + suffix
