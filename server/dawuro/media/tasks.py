from datetime import timedelta

from celery.schedules import crontab
from sqlalchemy import delete
from sqlalchemy.orm import Session

from dawuro.background import celery_app, enqueue_after_commit, schedule_task
from dawuro.clock import get_current_time
from dawuro.database import open_transaction
from dawuro.media.file_deletions import process_file_deletions
from dawuro.media.limits import UNATTACHED_LIFETIME
from dawuro.media.models import Media

DELETION_BATCH_SIZE = 500


@celery_app.task
def remove_unreferenced_files() -> None:
    row_count = DELETION_BATCH_SIZE
    while row_count == DELETION_BATCH_SIZE:
        with open_transaction() as session:
            row_count = process_file_deletions(session, DELETION_BATCH_SIZE)


@celery_app.task
def expire_unattached_media() -> None:
    cutoff = get_current_time() - UNATTACHED_LIFETIME
    with open_transaction() as session:
        session.execute(delete(Media).where(Media.report_id.is_(None), Media.created_at <= cutoff))
        enqueue_file_removal(session)


def enqueue_file_removal(session: Session) -> None:
    """Remove the files of the media rows that this transaction deletes, right after its commit."""
    enqueue_after_commit(session, remove_unreferenced_files)


schedule_task(remove_unreferenced_files, timedelta(minutes=1))
schedule_task(expire_unattached_media, crontab(minute=20))
