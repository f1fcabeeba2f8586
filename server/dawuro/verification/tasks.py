from celery.schedules import crontab
from sqlalchemy import delete

from dawuro.background import celery_app, schedule_task
from dawuro.clock import get_current_time
from dawuro.database import open_transaction
from dawuro.verification.codes import ADDRESS_WINDOW
from dawuro.verification.models import VerificationCode


@celery_app.task
def delete_expired_codes() -> None:
    """Delete the rows that no request limit counts any more."""
    cutoff = get_current_time() - ADDRESS_WINDOW
    with open_transaction() as session:
        session.execute(delete(VerificationCode).where(VerificationCode.created_at <= cutoff))


schedule_task(delete_expired_codes, crontab(minute=40))
