"""Fills the Notifications screen from the seeded activity. It queues no message."""

from datetime import timedelta

from sqlalchemy import select, update
from sqlalchemy.orm import Session

from dawuro.activity.models import ReportUpdate
from dawuro.clock import get_current_time
from dawuro.notifications.events import get_event_kind
from dawuro.notifications.fan_out import create_notifications
from dawuro.notifications.models import Notification, ReportEvent
from dawuro.notifications.preferences import update_preferences
from dawuro.notifications.schemas import UpdateAlertPreferencesRequest
from dawuro.reports.models import Report
from dawuro.users.models import User

UNREAD_PERIOD = timedelta(hours=2)


def seed_notifications(session: Session) -> None:
    ama = session.scalars(select(User).where(User.email == "ama@example.com")).one()
    update_preferences(session, ama, UpdateAlertPreferencesRequest(nearby_radius_km=5))

    for report in session.scalars(select(Report)).all():
        seed_event(session, report, None)
    for report_update in session.scalars(select(ReportUpdate)).all():
        seed_event(session, report_update.report, report_update)

    is_old = Notification.created_at < get_current_time() - UNREAD_PERIOD
    session.execute(update(Notification).where(is_old).values(is_read=True))


def seed_event(session: Session, report: Report, report_update: ReportUpdate | None) -> None:
    source = report_update or report
    event = ReportEvent(
        kind=get_event_kind(report_update),
        report=report,
        update=report_update,
        actor_id=source.author_id,
        created_at=source.created_at,
        is_fanned_out=True,
    )
    session.add(event)
    session.flush()
    create_notifications(session, event)
    event.actor_id = None
