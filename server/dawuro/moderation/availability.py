from sqlalchemy import ColumnElement, and_, exists

from dawuro.activity.models import ReportUpdate
from dawuro.reports.models import Report
from dawuro.reports.visibility import UpdateAuthor


def is_content_available() -> ColumnElement[bool]:
    is_author_deleted = exists().where(
        UpdateAuthor.id == ReportUpdate.author_id, UpdateAuthor.deletion_requested_at.is_not(None)
    )
    return and_(~Report.is_author_deleted, ~is_author_deleted.correlate_except(UpdateAuthor))
