"""Flags, decisions and a suspension for the sample reports.

Rows are written directly, because the services would stamp the current time and send alerts.
"""

from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dawuro.activity.models import ReportUpdate, UpdateKind
from dawuro.activity.status import apply_status
from dawuro.moderation.action_log import log_action
from dawuro.moderation.cases import close_case, open_case
from dawuro.moderation.models import (
    Flag,
    FlagReason,
    FlagState,
    ModerationAction,
    ModerationActionKind,
    Suspension,
)
from dawuro.moderation.targets import Target, build_target_columns
from dawuro.reports.models import Report, ReportStatus
from dawuro.users.models import User

COMMENT_DELAY = timedelta(hours=1)
ACTION_DELAY = timedelta(hours=2)


def seed_moderation(session: Session) -> None:
    seed_waiting_items(session)
    seed_handled_items(session)
    session.flush()


def seed_waiting_items(session: Session) -> None:
    photo_report = Target(get_report(session, "Fallen tree blocking half the road"))
    add_flags(session, photo_report, [FlagReason.FALSE_INFO] * 3)

    comment = add_comment(
        session,
        get_report(session, "Refuse heap behind the clinic"),
        get_user(session, "kwame"),
        "The man in the blue house dumps here every night. Call him on 024 000 0000.",
    )
    add_flags(session, comment, [FlagReason.PERSONAL_DATA])

    video_report = Target(get_report(session, "Estate road cut off by flood water"))
    add_flags(session, video_report, [FlagReason.OTHER, FlagReason.OTHER, FlagReason.SPAM])

    voice_report = Target(get_report(session, "Waste water running to the beach"))
    add_flags(session, voice_report, [FlagReason.OFFENSIVE])


def seed_handled_items(session: Session) -> None:
    dismissed = Target(get_report(session, "Burst pipe at the junction"))
    add_flags(session, dismissed, [FlagReason.FALSE_INFO])
    action = add_action(session, ModerationActionKind.DISMISS, dismissed)
    close_case(session, dismissed, FlagState.DISMISSED, action)

    hidden = Target(get_report(session, "Rubbish piled at the market entrance"))
    add_flags(session, hidden, [FlagReason.PERSONAL_DATA] * 2)
    action = add_action(session, ModerationActionKind.HIDE, hidden)
    session.add(apply_status(hidden.report, ReportStatus.HIDDEN, action.created_at))
    close_case(session, hidden, FlagState.ACTIONED, action)

    spammer = get_user(session, "ekow")
    advert = add_comment(
        session,
        get_report(session, "Public toilet overflowing into the lane"),
        spammer,
        "Quick loans with no guarantor! Send your MoMo number today.",
        hidden=True,
    )
    add_flags(session, advert, [FlagReason.SPAM] * 4)
    action = add_action(session, ModerationActionKind.HIDE, advert)
    close_case(session, advert, FlagState.ACTIONED, action)

    suspended_at = add_action(session, ModerationActionKind.SUSPEND, advert).created_at
    columns = build_target_columns(advert)
    session.add(Suspension(user_id=spammer.id, created_at=suspended_at, **columns))
    spammer.is_suspended = True


def get_report(session: Session, title: str) -> Report:
    return session.scalars(select(Report).where(Report.title == title)).one()


def get_user(session: Session, login: str) -> User:
    return session.scalars(select(User).where(User.email == f"{login}@example.com")).one()


def add_comment(
    session: Session, report: Report, author: User, text: str, *, hidden: bool = False
) -> Target:
    comment = ReportUpdate(
        report=report,
        author=author,
        kind=UpdateKind.COMMENT,
        text=text,
        hidden=hidden,
        created_at=report.updated_at + COMMENT_DELAY,
    )
    session.add(comment)
    session.flush()
    return Target(report, comment)


def add_flags(session: Session, target: Target, reasons: list[FlagReason]) -> None:
    case = open_case(session, target)
    reporter_ids = session.scalars(
        select(User.id).where(User.id != target.author_id).order_by(User.email.desc())
    )
    for reporter_id, reason in zip(reporter_ids, reasons, strict=False):
        session.add(Flag(case=case, reporter_id=reporter_id, reason=reason))


def add_action(session: Session, kind: ModerationActionKind, target: Target) -> ModerationAction:
    action = log_action(session, kind, target, get_user(session, "moderator"))
    action.created_at = target.report.updated_at + ACTION_DELAY
    return action
