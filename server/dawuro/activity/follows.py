from uuid import UUID

from sqlalchemy.orm import Session

from dawuro.activity.models import Follow
from dawuro.paging import PageQuery, select_page
from dawuro.realtime.publishing import publish_report_changed
from dawuro.reports.models import Report
from dawuro.reports.responses import load_summaries, select_summaries
from dawuro.reports.schemas import ReportPage
from dawuro.reports.visibility import get_visible_report, is_report_listed
from dawuro.users.models import User


def follow_report(session: Session, report_id: UUID, user: User) -> Report:
    report = get_visible_report(session, report_id, user, for_update=True)
    if session.get(Follow, (report.id, user.id)) is None:
        session.add(Follow(report_id=report.id, user_id=user.id))
        report.follower_count += 1
        session.flush()
        publish_report_changed(session, report.id)
    return report


def unfollow_report(session: Session, report_id: UUID, user: User) -> Report:
    report = get_visible_report(session, report_id, user, for_update=True)
    follow = session.get(Follow, (report.id, user.id))
    if follow is not None:
        session.delete(follow)
        report.follower_count -= 1
        session.flush()
        publish_report_changed(session, report.id)
    return report


def list_followed_reports(session: Session, user: User, paging: PageQuery) -> ReportPage:
    statement = (
        select_summaries()
        .join(Follow, Follow.report_id == Report.id)
        .where(Follow.user_id == user.id, is_report_listed(user))
        .order_by(Follow.created_at.desc(), Follow.report_id)
    )
    summaries = load_summaries(session, select_page(statement, Follow.created_at, paging))
    return ReportPage.from_items(summaries, paging)
