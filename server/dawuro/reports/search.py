"""Interprets the text of a report search."""

import re
import unicodedata
from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import ColumnElement, cast, false, func, or_
from sqlalchemy.dialects.postgresql import TSQUERY

from dawuro.reports.models import Report

REPORT_ID = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
# Nine digits always fit the integer column.
REPORT_NUMBER_PATTERN = "[0-9]{1,9}"
BARE_NUMBER = re.compile(REPORT_NUMBER_PATTERN)
# "Report 4821" or "#4821".
LABELLED_NUMBER = re.compile(rf"(?:report\s*#?|#)\s*({REPORT_NUMBER_PATTERN})", re.IGNORECASE)
SHARED_LINK = re.compile(rf"/r/({REPORT_NUMBER_PATTERN})\b")
# PostgreSQL raises an error for a longer word.
MAX_LEXEME_BYTES = 2046


def matches_search_text(text: str, *facets: Sequence[str]) -> ColumnElement[bool]:
    """Build the condition for `text`.

    Each of `facets` repeats the categories or statuses by which the caller filters. The search
    vector holds those as lexemes too, so that one index scan rules out the other reports.
    """
    if REPORT_ID.fullmatch(text):
        return Report.id == UUID(text)
    if match := LABELLED_NUMBER.fullmatch(text) or SHARED_LINK.search(text):
        return Report.report_number == int(match[1])
    # The length of the normalized `text` is an upper bound for each of its lexemes.
    if len(unicodedata.normalize("NFKD", text).lower().encode()) > MAX_LEXEME_BYTES:
        return false()

    search_query: ColumnElement[str] = func.build_search_query(text)
    for values in filter(None, facets):
        any_value = " | ".join(f"={value}" for value in set(values))
        search_query = search_query.op("&&")(cast(any_value, TSQUERY))
    matches_words = Report.search_vector.bool_op("@@")(search_query)
    if BARE_NUMBER.fullmatch(text):
        # A number can also be part of a name, as in "37 Station".
        return or_(Report.report_number == int(text), matches_words)
    return matches_words
