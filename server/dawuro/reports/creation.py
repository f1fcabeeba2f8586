from datetime import timedelta

from psycopg.errors import UniqueViolation
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from dawuro.errors import ApiError, ErrorCode
from dawuro.limits.service import RateLimit, consume_limit, lock_user
from dawuro.media.attachment import attach_report_media
from dawuro.notifications.events import record_report_event
from dawuro.places.service import find_area
from dawuro.realtime.publishing import publish_report_created
from dawuro.reports.models import Report
from dawuro.reports.schemas import CreateReportRequest
from dawuro.users.models import User

REPORT_LIMIT = RateLimit(
    action="report",
    max_count=10,
    window=timedelta(hours=24),
    error_code=ErrorCode.REPORT_LIMIT_REACHED,
)


def create_report(session: Session, author: User, request: CreateReportRequest) -> Report:
    """Publish a report, or return the one that `author` already published with this id."""
    lock_user(session, author)
    id_conflict = ApiError(ErrorCode.ID_CONFLICT, f"report id {request.id} belongs to another user")
    existing_report = session.get(Report, request.id)
    if existing_report is not None:
        if existing_report.author_id != author.id:
            raise id_conflict
        return existing_report

    area = find_area(session, request.lat, request.lng)
    consume_limit(session, author, REPORT_LIMIT)
    report = Report(
        **request.model_dump(by_alias=False, exclude={"media_ids"}),
        author_id=author.id,
        area_name=area.area_name,
    )
    try:
        attach_report_media(session, report, request.media_ids)
    except IntegrityError as error:
        # Another user inserted the same id after the check above.
        if isinstance(error.orig, UniqueViolation):
            raise id_conflict from None
        raise
    record_report_event(session, report, author)
    publish_report_created(session)
    return report
