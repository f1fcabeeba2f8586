"""The content of the page that a shared report link opens."""

import re

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawuro.activity.timeline import list_latest_entries
from dawuro.reports.models import Report
from dawuro.reports.responses import build_report_detail
from dawuro.reports.search import REPORT_NUMBER_PATTERN
from dawuro.reports.visibility import is_report_visible
from dawuro.settings import get_settings

# Some apps include a sentence's punctuation in a link.
REPORT_NUMBER = re.compile(rf"({REPORT_NUMBER_PATTERN})[.,;:!)]*")
# Keeps a page of ordinary text under 15 KB before compression.
MAX_ENTRY_COUNT = 6


def find_public_report(session: Session, report_number_text: str) -> Report | None:
    match = REPORT_NUMBER.fullmatch(report_number_text)
    if match is None:
        return None
    return session.scalar(
        select(Report).where(Report.report_number == int(match[1]), is_report_visible(viewer=None))
    )


def build_context(session: Session, report: Report) -> dict[str, object]:
    entries = list_latest_entries(session, report, MAX_ENTRY_COUNT + 1)
    return {
        "report": build_report_detail(session, report, viewer=None),
        "entries": entries[-MAX_ENTRY_COUNT:],
        "has_earlier_entries": len(entries) > MAX_ENTRY_COUNT,
        "public_base_url": get_settings().public_base_url,
    }
