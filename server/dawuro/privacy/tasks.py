from uuid import UUID

from celery.schedules import crontab
from sqlalchemy import select

from dawuro.background import celery_app, enqueue_after_commit, schedule_task
from dawuro.clock import get_current_time
from dawuro.database import open_transaction
from dawuro.privacy.deletion import PURGE_DELAY, purge_report, purge_user
from dawuro.reports.models import Report
from dawuro.users.models import User


@celery_app.task
def enqueue_due_purges() -> None:
    """Enqueue one task an account, so that a failure does not block the other accounts."""
    cutoff = get_current_time() - PURGE_DELAY
    with open_transaction() as session:
        for user_id in session.scalars(select(User.id).where(User.deletion_requested_at <= cutoff)):
            enqueue_after_commit(session, purge_account, str(user_id))


@celery_app.task
def purge_account(user_id: str) -> None:
    """Erase the account. After an interruption, the next run continues with what is left."""
    with open_transaction() as session:
        own_report_ids = select(Report.id).where(Report.author_id == UUID(user_id))
        report_ids = session.scalars(own_report_ids).all()
    # One report can cascade to thousands of notifications, so each has its own transaction.
    for report_id in report_ids:
        with open_transaction() as session:
            purge_report(session, report_id)
    with open_transaction() as session:
        purge_user(session, UUID(user_id))


schedule_task(enqueue_due_purges, crontab(minute=50))
