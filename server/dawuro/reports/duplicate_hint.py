"""Finds the reports that a new one may repeat."""

from datetime import timedelta

from sqlalchemy import bindparam
from sqlalchemy.orm import Session

from dawuro.clock import get_current_time
from dawuro.geometry import is_within_radius, measure_distance_m
from dawuro.reports.listing import NEWEST_FIRST
from dawuro.reports.models import UNRESOLVED_STATUSES, Report
from dawuro.reports.responses import build_report_summary, select_summaries
from dawuro.reports.schemas import DuplicateCandidate, DuplicateCandidatesQuery
from dawuro.reports.visibility import is_report_listed
from dawuro.users.models import User

RADIUS_M = 100
MAX_AGE = timedelta(days=14)
MAX_CANDIDATE_COUNT = 3

# Built once, because spatial expressions take longer to build than to run.
SELECT_CANDIDATES = (
    select_summaries()
    .add_columns(Report.author_id)
    .where(
        is_within_radius(Report.point, bindparam("lat"), bindparam("lng"), RADIUS_M),
        Report.category == bindparam("category"),
        Report.status.in_(UNRESOLVED_STATUSES),
        Report.created_at >= bindparam("created_after"),
    )
    .order_by(measure_distance_m(Report.point, bindparam("lat"), bindparam("lng")), *NEWEST_FIRST)
    .limit(MAX_CANDIDATE_COUNT)
)


def list_candidates(
    session: Session, query: DuplicateCandidatesQuery, viewer: User | None
) -> list[DuplicateCandidate]:
    parameters = dict(query, created_after=get_current_time() - MAX_AGE)
    rows = session.execute(SELECT_CANDIDATES.where(is_report_listed(viewer)), parameters)
    return [
        DuplicateCandidate(
            **dict(build_report_summary(row, viewer)),
            is_author=viewer is not None and viewer.id == row.author_id,
        )
        for row in rows
    ]
