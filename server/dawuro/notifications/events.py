from sqlalchemy.orm import Session

from dawuro.activity.models import ReportUpdate
from dawuro.background import enqueue_after_commit
from dawuro.notifications.models import EventKind, ReportEvent
from dawuro.notifications.tasks import fan_out_events
from dawuro.reports.models import MODERATED_STATUSES, Report, ReportStatus
from dawuro.users.models import User

EVENT_KIND_BY_STATUS = {
    ReportStatus.OPEN: EventKind.REOPENED,
    ReportStatus.ACKNOWLEDGED_BY_COMMUNITY: EventKind.ACKNOWLEDGED,
    ReportStatus.RESOLVED: EventKind.RESOLVED,
    ReportStatus.HIDDEN: EventKind.HIDDEN,
    ReportStatus.DUPLICATE: EventKind.DUPLICATE,
}


def record_report_event(
    session: Session, report: Report, actor: User | None, update: ReportUpdate | None = None
) -> None:
    """Alert every subscriber but `actor` to `update`, or to `report` itself if it is new.

    The worker finds the subscribers after the commit, so their number does not slow the request.
    """
    session.add(
        ReportEvent(
            kind=get_event_kind(update),
            report=report,
            update=update,
            actor_id=actor.id if actor else None,
        )
    )
    enqueue_after_commit(session, fan_out_events)


def get_event_kind(update: ReportUpdate | None) -> EventKind:
    if update is None:
        return EventKind.NEW_REPORT
    if update.new_status is None:
        return EventKind(update.kind)
    if update.previous_status in MODERATED_STATUSES and update.new_status != ReportStatus.HIDDEN:
        return EventKind.RESTORED
    return EVENT_KIND_BY_STATUS[update.new_status]
