from celery.schedules import crontab
from sqlalchemy import delete

from dawuro.auth.models import AuthSession
from dawuro.background import celery_app, schedule_task
from dawuro.clock import get_current_time
from dawuro.database import open_transaction


@celery_app.task
def delete_expired_sessions() -> None:
    with open_transaction() as session:
        session.execute(delete(AuthSession).where(AuthSession.expires_at <= get_current_time()))


schedule_task(delete_expired_sessions, crontab(minute=20))
