"""Interprets the text of a report search."""

import re
from uuid import UUID

from sqlalchemy import ColumnElement, func, or_

from dawuro.reports.models import Report

REPORT_ID = re.compile(r"[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}", re.IGNORECASE)
# Nine digits always fit the integer column.
BARE_NUMBER = re.compile(r"[0-9]{1,9}")
# "Report 4821", "#4821" or "https://dawuro.example/r/4821".
LABELLED_NUMBER = re.compile(r"(?:report\s*#?|#|\S*/r/)\s*([0-9]{1,9})/?", re.IGNORECASE)


def matches_search_text(text: str) -> ColumnElement[bool]:
    if REPORT_ID.fullmatch(text):
        return Report.id == UUID(text)
    if match := LABELLED_NUMBER.fullmatch(text):
        return Report.report_number == int(match[1])

    matches_words = Report.search_vector.bool_op("@@")(func.build_search_query(text))
    if BARE_NUMBER.fullmatch(text):
        # A number can also be part of a name, as in "37 Station".
        return or_(Report.report_number == int(text), matches_words)
    return matches_words
