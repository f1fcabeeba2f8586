from uuid import UUID

from sqlalchemy.orm import Session

from dawuro.activity.models import Confirmation
from dawuro.activity.status import change_report_status, require_status
from dawuro.errors import ApiError, ErrorCode
from dawuro.realtime.publishing import publish_report_changed
from dawuro.reports.models import UNRESOLVED_STATUSES, Report, ReportStatus
from dawuro.reports.visibility import get_visible_report
from dawuro.users.models import User

ACKNOWLEDGEMENT_CONFIRM_COUNT = 5


def confirm_report(session: Session, report_id: UUID, user: User) -> Report:
    report = get_visible_report(session, report_id, user, for_update=True)
    if report.author_id == user.id:
        raise ApiError(ErrorCode.OWN_REPORT, "the author cannot confirm their own report")
    # Checked before the status, so that a retry after a lost response gets `already_confirmed`.
    if session.get(Confirmation, (report.id, user.id)) is not None:
        raise ApiError(ErrorCode.ALREADY_CONFIRMED, f"user already confirmed report {report.id}")
    require_status(report, *UNRESOLVED_STATUSES)

    session.add(Confirmation(report_id=report.id, user_id=user.id))
    report.confirm_count += 1
    session.flush()
    if report.status is ReportStatus.OPEN and report.confirm_count >= ACKNOWLEDGEMENT_CONFIRM_COUNT:
        change_report_status(session, report, ReportStatus.ACKNOWLEDGED_BY_COMMUNITY, actor=user)
    publish_report_changed(session, report.id)
    return report
