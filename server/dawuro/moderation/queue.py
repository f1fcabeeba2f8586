"""Reads the Waiting and Handled lists."""

from collections import defaultdict
from collections.abc import Sequence

from sqlalchemy import Select, func, or_, select
from sqlalchemy.orm import Session, contains_eager, selectinload

from dawuro.activity.models import ReportUpdate
from dawuro.media.urls import build_media_response
from dawuro.moderation.action_log import build_action_summary
from dawuro.moderation.models import Flag, FlagState, ModerationAction, ModerationCase
from dawuro.moderation.schemas import ContentPreview, QueueItem, QueuePage, QueueQuery, ReasonCount
from dawuro.moderation.targets import Target
from dawuro.paging import select_page
from dawuro.reports.models import Report
from dawuro.reports.responses import build_report_summary
from dawuro.reports.visibility import get_author_name, is_content_available
from dawuro.users.models import User


def list_items(session: Session, query: QueueQuery, moderator: User) -> QueuePage:
    statement = select_cases(query.state).options(
        contains_eager(ModerationCase.report).joinedload(Report.author),
        contains_eager(ModerationCase.report).selectinload(Report.media),
        contains_eager(ModerationCase.update).joinedload(ReportUpdate.author),
        contains_eager(ModerationCase.update).joinedload(ReportUpdate.media),
        selectinload(ModerationCase.last_action).joinedload(ModerationAction.moderator),
    )
    if query.report_number is not None:
        statement = statement.where(Report.report_number == query.report_number)
    if query.state == {FlagState.PENDING}:
        statement = statement.order_by(ModerationCase.state_changed_at, ModerationCase.id)
    else:
        statement = statement.order_by(
            ModerationCase.state_changed_at.desc(), ModerationCase.id.desc()
        )

    cases = session.scalars(select_page(statement, ModerationCase.state_changed_at, query)).all()
    reasons_by_case_id = count_reasons(session, cases)
    items = [build_item(case, reasons_by_case_id[case.id], moderator) for case in cases]
    return QueuePage.from_items(items, query)


def count_pending_items(session: Session) -> int:
    pending_cases = select_cases({FlagState.PENDING}).subquery()
    return session.execute(select(func.count()).select_from(pending_cases)).scalar_one()


def select_cases(states: set[FlagState]) -> Select[tuple[ModerationCase]]:
    return (
        select(ModerationCase)
        .join(ModerationCase.report)
        .outerjoin(ModerationCase.update)
        .where(ModerationCase.state.in_(states), is_content_available())
    )


def count_reasons(
    session: Session, cases: Sequence[ModerationCase]
) -> defaultdict[int, list[ReasonCount]]:
    rows = session.execute(
        select(Flag.case_id, Flag.reason, func.count())
        .join(Flag.case)
        .where(
            Flag.case_id.in_([case.id for case in cases]),
            or_(Flag.state == FlagState.PENDING, ModerationCase.state != FlagState.PENDING),
        )
        .group_by(Flag.case_id, Flag.reason)
        .order_by(func.count().desc(), Flag.reason)
    )
    reasons_by_case_id = defaultdict(list)
    for case_id, reason, flag_count in rows:
        reasons_by_case_id[case_id].append(ReasonCount(reason=reason, flag_count=flag_count))
    return reasons_by_case_id


def build_item(case: ModerationCase, reasons: list[ReasonCount], moderator: User) -> QueueItem:
    target = Target(case.report, case.update)
    return QueueItem(
        target_type=target.type,
        target_id=target.id,
        state=case.state,
        flag_count=sum(reason.flag_count for reason in reasons),
        reasons=reasons,
        report=build_report_summary(case.report, moderator),
        preview=build_preview(target, moderator),
        last_action=build_action_summary(case.last_action) if case.last_action else None,
    )


def build_preview(target: Target, moderator: User) -> ContentPreview:
    report, update = target.report, target.update
    if update is None:
        text, media_rows = report.description, report.media
    else:
        text, media_rows = update.text or "", [update.media] if update.media else []
    content = update or report
    signed_for = moderator if target.is_hidden or not report.is_public else None
    return ContentPreview(
        author_name=get_author_name(report, content.author) if content.author else None,
        is_author=target.author_id == moderator.id,
        text=text,
        media=[build_media_response(media, signed_for) for media in media_rows],
        hidden=target.is_hidden,
        created_at=content.created_at,
    )
